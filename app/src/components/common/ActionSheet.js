import { Column } from './Column';
import { SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';

/** A menu. `actions` are SettingsRow props; falsy entries are skipped. `children` appear above them. */
export const ActionSheet = ({ actions, onClose, children, ...sheetProps }) => {
    const runAction = (action) => {
        onClose();
        action.onPress();
    };
    return (
        <Sheet onClose={onClose} {...sheetProps}>
            {children}
            <Column gap={0}>
                {actions.filter(Boolean).map((action) => (
                    <SettingsRow key={action.title} {...action} trailing={null} onPress={() => runAction(action)} />
                ))}
            </Column>
        </Sheet>
    );
};
