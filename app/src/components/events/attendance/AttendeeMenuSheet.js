import { useEventMutation } from '../../../hooks/events/useEventMutation';
import { removeAttendee } from '../../../services/eventService';
import { ActionSheet } from '../../common/ActionSheet';

export const AttendeeMenuSheet = ({ event, person, ...sheetProps }) => {
    const removal = useEventMutation((scope) => removeAttendee(event.id, { userId: person.id, scope }), {
        successMessage: `${person.displayName} was removed.`,
    });

    const confirmRemoval = (scope) => {
        const question = {
            title: `Remove ${person.displayName}?`,
            message: "They lose their place and can't answer again unless you invite them back.",
            confirmLabel: 'Remove',
        };
        removal.confirmAndMutate(question, scope);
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
