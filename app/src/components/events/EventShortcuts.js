import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { isOpenStatus } from '@sevenish/core/events/status';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useShareFile } from '../../hooks/useShareFile';
import { getCalendarFile } from '../../services/eventService';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { GuestsSheet } from './attendance/GuestsSheet';

/** The viewer's next steps: the chat, their calendar and their guests. */
export const EventShortcuts = ({ event }) => {
    const navigation = useNavigation();
    const calendarExport = useShareFile();
    const guestsSheet = useDisclosure();
    const { threadId, myGuestNames } = event;
    const isOpen = isOpenStatus(event.status);
    const allowsGuests = event.maxGuests > 0 || myGuestNames.length > 0;
    const canEditGuests = isOpen && allowsGuests && ['going', 'waiting'].includes(event.myAnswer);
    if (!threadId && !isOpen) {
        return null;
    }

    const buttons = [
        threadId && {
            label: 'Chat',
            icon: 'chatbubbles-outline',
            onPress: () => navigation.navigate('Thread', { threadId }),
        },
        isOpen && {
            label: 'Add to calendar',
            icon: 'calendar-outline',
            isBusy: calendarExport.isPending,
            onPress: () => calendarExport.mutate(getCalendarFile(event)),
        },
        canEditGuests && {
            label: myGuestNames.length > 0 ? `Bringing ${formatCount(myGuestNames.length, 'guest')}` : 'Bring a guest',
            icon: 'person-add-outline',
            onPress: guestsSheet.open,
        },
    ];
    return (
        <Row wraps>
            {buttons.filter(Boolean).map((button) => (
                <Button key={button.icon} variant="tinted" isCompact style={styles.button} {...button} />
            ))}
            {canEditGuests ? (
                <GuestsSheet event={event} isOpen={guestsSheet.isOpen} onClose={guestsSheet.close} />
            ) : null}
        </Row>
    );
};

const styles = StyleSheet.create({
    button: { flexGrow: 1, maxWidth: '100%' },
});
