import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@sevenish/core/events/status';
import { StyleSheet } from 'react-native';
import { useEvent } from '../../hooks/events/useEvent';
import { Card } from '../common/Card';
import { SettingsRow } from '../common/SettingsRow';
import { Touchable } from '../common/Touchable';
import { EventSummary } from './EventSummary';
import { RsvpPanel } from './RsvpPanel';

/** An event's live card in a thread. Until the event has loaded, the message's own text stands in for it. */
export const ThreadEventCard = ({ id, message }) => {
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
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: 12 },
});
