import { useNavigation } from '@react-navigation/native';
import { canCreateEvents } from '@sevenish/core/groups/permissions';
import { useApiQuery } from '../../hooks/useApiQuery';
import { eventQueries } from '../../services/eventService';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { QueryView } from '../common/QueryView';
import { Section } from '../common/Section';
import { EventCard } from './EventCard';

const PREVIEW_PARAMS = { limit: 3 };

export const GroupEventsSection = ({ group }) => {
    const navigation = useNavigation();
    const params = { groupId: group.id };
    const eventsQuery = useApiQuery(eventQueries.groupEvents(group.id, PREVIEW_PARAMS));
    const emptyMessage = group.role ? 'Nothing is planned yet.' : 'No public events are planned.';
    return (
        <Section
            title="Upcoming events"
            action={{ label: 'All events', onPress: () => navigation.navigate('GroupEvents', params) }}
        >
            <QueryView query={eventsQuery}>
                {({ items }) =>
                    items.length > 0 ? (
                        items.map((event) => <EventCard key={event.id} event={event} />)
                    ) : (
                        <Banner icon="calendar-outline" color="quiet" message={emptyMessage} />
                    )
                }
            </QueryView>
            {canCreateEvents(group) ? (
                <Button
                    label="New event"
                    icon="add"
                    variant="tinted"
                    onPress={() => navigation.navigate('CreateEvent', params)}
                />
            ) : null}
        </Section>
    );
};
