import { useState } from 'react';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { Sheet } from '../../common/Sheet';
import { SwitchRow } from '../../common/SwitchRow';

const REMOVAL_OPTIONS = {
    user: { title: 'Clear the profile', description: 'Removes their name, photo and bio.' },
    message: { title: 'Remove the message', description: 'Deletes it for everyone in the chat.' },
    group: { title: 'Close the group', description: 'Ends it for good, with its chat and events.' },
    event: { title: 'Remove the event', description: 'Cancels every date and removes its text.' },
    document: { title: 'Remove the document', description: 'Deletes it for everyone in the group.' },
};

const getOptionsByAction = (report) => ({
    remove_content: { icon: 'trash-outline', ...REMOVAL_OPTIONS[report.targetKind] },
    suspend_business: {
        icon: 'briefcase-outline',
        title: `Suspend ${report.businessName}`,
        description: "The business can't take payments or share documents.",
    },
    suspend_member: {
        icon: 'person-remove-outline',
        title: `Suspend ${report.subject.displayName}`,
        description: 'Hides them, takes away their events and leadership, and suspends any business they own.',
    },
});

/** `decision` is the mutation that takes the chosen actions. */
export const DecisionSheet = ({ report, decision, isOpen, onClose }) => {
    const [selection, setSelection] = useState({});
    const optionsByAction = getOptionsByAction(report);
    const selectedActions = report.availableActions.filter((action) => selection[action]);
    const footer = (
        <Button
            label="Apply and close report"
            disabled={selectedActions.length === 0}
            isBusy={decision.isPending}
            onPress={() => decision.mutate(selectedActions)}
        />
    );
    return (
        <Sheet title="Take action" footer={footer} isOpen={isOpen} onClose={onClose}>
            <Column gap={0}>
                {report.availableActions.map((action) => (
                    <SwitchRow
                        key={action}
                        {...optionsByAction[action]}
                        value={selection[action]}
                        onChange={(isSelected) => setSelection({ ...selection, [action]: isSelected })}
                    />
                ))}
            </Column>
        </Sheet>
    );
};
