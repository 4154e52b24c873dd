import { useNavigation } from '@react-navigation/native';
import { POSITION_INTERVAL_MS } from '@sevenish/core/business/positionSchemas';
import { useState } from 'react';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { businessQueries } from '../../../services/businessService';
import { UNCACHED_QUERY_OPTIONS } from '../../../services/queryCache';
import { Column } from '../../common/Column';
import { EmptyState } from '../../common/EmptyState';
import { QueryView } from '../../common/QueryView';
import { ChipScroller } from '../ChipScroller';
import { Toolbar } from '../Toolbar';
import { LiveEventMap } from './LiveEventMap';

// Positions are never written to the device's storage. Polling notices an event that starts or ends.
const QUERY_OPTIONS = { ...UNCACHED_QUERY_OPTIONS, refetchInterval: POSITION_INTERVAL_MS };

export const LiveMapTab = ({ dashboard: { groupId, hobbyName } }) => {
    const navigation = useNavigation();
    const query = useApiQuery(businessQueries.positions(groupId), QUERY_OPTIONS);
    const [chosenEventId, setChosenEventId] = useState(null);

    const renderEvents = ({ items: events }) => {
        if (events.length === 0) {
            return (
                <EmptyState
                    icon="map-outline"
                    title="No event is live"
                    message="During an event, members who choose to share their location appear here."
                    action={{
                        label: 'Create an event',
                        icon: 'calendar-outline',
                        onPress: () => navigation.navigate('CreateEvent', { groupId }),
                    }}
                />
            );
        }
        const event = events.find(({ id }) => id === chosenEventId) ?? events[0];
        const options = events.map(({ id, title }) => ({ value: id, label: title }));
        return (
            <Column gap={0} fills>
                {events.length > 1 ? (
                    <Toolbar>
                        <ChipScroller label="Event" options={options} value={event.id} onChange={setChosenEventId} />
                    </Toolbar>
                ) : null}
                <LiveEventMap key={event.id} event={event} hobbyName={hobbyName} />
            </Column>
        );
    };

    return <QueryView query={query}>{renderEvents}</QueryView>;
};
