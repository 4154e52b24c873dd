import { useConfirm } from '../../contexts/ConfirmContext';
import { useEventMutation } from '../../hooks/events/useEventMutation';
import { removeAttendee } from '../../services/eventService';
import { ActionSheet } from '../common/ActionSheet';

export const AttendeeMenuSheet = ({ event, person, ...sheetProps }) => {
    const confirm = useConfirm();
    const removal = useEventMutation((scope) => removeAttendee(event.id, { userId: person.id, scope }), {
        successMessage: `${person.displayName} was removed.`,
    });

    const confirmRemoval = async (scope) => {
        const message = "They lose their place and can't answer again unless you invite them back.";
        if (await confirm({ title: `Remove ${person.displayName}?`, message, confirmLabel: 'Remove' })) {
            removal.mutate(scope);
        }
    };

    const actions = [
        {
            icon: 'person-remove-outline',
            title: event.series ? 'Remove from this date' : 'Remove from event',
            isDestructive: true,
            onPress: () => confirmRemoval('single'),
        },
        event.series && {
            icon: 'repeat',
            title: 'Remove from this and later dates',
            isDestructive: true,
            onPress: () => confirmRemoval('following'),
        },
    ];
    return <ActionSheet title={person.displayName} actions={actions} {...sheetProps} />;
};
