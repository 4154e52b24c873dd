import { useNavigation } from '@react-navigation/native';
import { useApiMutation } from '../../hooks/useApiMutation';
import { EVENT_PATHS, leaveEventThread } from '../../services/eventService';
import { SettingsRow } from '../common/SettingsRow';

const LEAVE_QUESTION = {
    title: 'Leave this chat?',
    message: 'Your answers stay as they are. To come back, tap Going or Maybe on a coming date.',
    confirmLabel: 'Leave chat',
};

export const LeaveThreadRow = ({ thread }) => {
    const navigation = useNavigation();
    const departure = useApiMutation(leaveEventThread, {
        invalidates: EVENT_PATHS,
        successMessage: 'You left the chat.',
        onSuccess: () => navigation.popTo('Home', { screen: 'Chats' }),
    });
    if (thread.kind !== 'event' || thread.isModerator) {
        return null;
    }
    return (
        <SettingsRow
            icon="exit-outline"
            title="Leave chat"
            isDestructive
            trailing={null}
            disabled={departure.isPending}
            onPress={() => departure.confirmAndMutate(LEAVE_QUESTION, thread.id)}
        />
    );
};
