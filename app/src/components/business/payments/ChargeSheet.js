import { listChargeDetails } from '@sevenish/core/business/chargeDetails';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useChargeActions } from '../../../hooks/business/useChargeActions';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { ChargeHeadline } from './ChargeHeadline';

/** A charge's details, which are its receipt once it is paid, and the viewer's actions. */
export const ChargeSheet = ({ charge, isOpen, onClose }) => {
    const styles = useStyles();
    const actions = useChargeActions(charge);

    const renderAction = ({ onPress, ...buttonProps }) => {
        const runAction = () => {
            onClose();
            onPress();
        };
        return <Button key={buttonProps.label} {...buttonProps} onPress={runAction} />;
    };

    return (
        <Sheet
            title={charge.paidAt ? 'Receipt' : 'Charge'}
            footer={actions.length > 0 ? actions.map(renderAction) : null}
            isOpen={isOpen}
            onClose={onClose}
        >
            <ChargeHeadline charge={charge} />
            <Column gap={0}>
                {listChargeDetails(charge).map(({ label, value }) => (
                    <Row key={label} gap={16} style={styles.detail}>
                        <AppText variant="small" color="quiet">
                            {label}
                        </AppText>
                        <AppText variant="small" isBold selectable style={styles.value}>
                            {value}
                        </AppText>
                    </Row>
                ))}
            </Column>
        </Sheet>
    );
};

const useStyles = createThemedStyles((colors) => ({
    detail: { alignItems: 'flex-start', paddingVertical: 10, borderTopWidth: 1, borderColor: colors.outline },
    value: { flex: 1, minWidth: 0, textAlign: 'right' },
}));
