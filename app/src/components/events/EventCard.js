import { useNavigation } from '@react-navigation/native';
import { Card } from '../common/Card';
import { EventSummary } from './EventSummary';

/** A card for an eventSummarySchema value that opens the event. */
export const EventCard = ({ event, showsDay }) => {
    const navigation = useNavigation();
    return (
        <Card onPress={() => navigation.navigate('Event', { eventId: event.id })}>
            <EventSummary event={event} showsDay={showsDay} />
        </Card>
    );
};
