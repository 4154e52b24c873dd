import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@sevenish/core/events/status';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useEvent } from '../../hooks/events/useEvent';
import { Card } from '../common/Card';
import { SettingsRow } from '../common/SettingsRow';
import { Slot } from '../common/Slot';
import { Touchable } from '../common/Touchable';
import { RsvpPanel } from './attendance/RsvpPanel';
import { EventSummary } from './EventSummary';

/** An event's live card in a thread. Until the event has loaded, it shows the message's own text. */
export const ThreadEventCard = ({ id, message }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { data: event, error } = useEvent(id);
    const isHidden = error?.status === 404;
    const openEvent = () => navigation.navigate('Event', { eventId: id });

    if (!event || isHidden) {
        return (
            <Card style={styles.card}>
                <SettingsRow
                    icon="calendar-outline"
                    title={message.body}
                    description={isHidden ? 'Not available to you' : null}
                    onPress={openEvent}
                />
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            <Touchable onPress={openEvent}>
                <EventSummary event={event} />
            </Touchable>
            {isOpenStatus(event.status) ? <RsvpPanel event={event} /> : null}
            <Slot name="event.threadCard" event={event} />
        </Card>
    );
};

const useStyles = createThemedStyles((colors) => ({
    card: { padding: 12, borderWidth: 1, borderColor: colors.outline },
}));
