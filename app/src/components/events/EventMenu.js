import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@sevenish/core/events/status';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ActionSheet } from '../common/ActionSheet';
import { CancelEventSheet } from './CancelEventSheet';

export const EventMenu = ({ event, isOpen, onClose }) => {
    const navigation = useNavigation();
    const cancelSheet = useDisclosure();
    const canManage = event.isHost && isOpenStatus(event.status);
    const actions = [
        canManage && {
            icon: 'create-outline',
            title: 'Edit event',
            onPress: () => navigation.navigate('EditEvent', { eventId: event.id }),
        },
        { icon: 'calendar-outline', title: 'My plans', onPress: () => navigation.navigate('Plans') },
        !event.isHost && {
            icon: 'flag-outline',
            title: 'Report',
            onPress: () => navigation.navigate('Report', { targetKind: 'event', targetId: event.id }),
        },
        canManage && {
            icon: 'close-circle-outline',
            title: 'Cancel event',
            isDestructive: true,
            onPress: cancelSheet.open,
        },
    ];
    return (
        <>
            <ActionSheet title={event.title} actions={actions} isOpen={isOpen} onClose={onClose} />
            <CancelEventSheet event={event} isOpen={cancelSheet.isOpen} onClose={cancelSheet.close} />
        </>
    );
};
