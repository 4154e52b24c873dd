import { canCreateEvents } from '@sevenish/core/groups/permissions';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Screen } from '../../components/common/Screen';
import { Tabs } from '../../components/common/Tabs';
import { EventList } from '../../components/events/EventList';
import { useGroup } from '../../hooks/groups/useGroup';
import { useApiList } from '../../hooks/useApiList';
import { eventQueries } from '../../services/eventService';

const TABS = [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'past', label: 'Past' },
];

const EMPTY_TITLES = { upcoming: 'Nothing is planned yet', past: 'No past events' };

export const GroupEventsScreen = ({ navigation, route }) => {
    const { groupId } = route.params;
    const group = useGroup(groupId).data;
    const view = route.params.tab === 'past' ? 'past' : 'upcoming';
    const eventsQuery = useApiList(eventQueries.groupEvents(groupId, { view }));
    const canCreate = Boolean(group) && canCreateEvents(group);
    return (
        <Screen title={group?.name ?? 'Events'}>
            <Tabs tabs={TABS} value={view} onChange={(tab) => navigation.setParams({ tab })} />
            <EventList
                key={view}
                query={eventsQuery}
                hasFloatingButton={canCreate}
                empty={
                    <EmptyState
                        icon="calendar-outline"
                        title={EMPTY_TITLES[view]}
                        message={canCreate ? 'Tap the plus to plan one.' : 'Events that you can join appear here.'}
                    />
                }
            />
            {canCreate ? (
                <FloatingButton label="New event" onPress={() => navigation.navigate('CreateEvent', { groupId })} />
            ) : null}
        </Screen>
    );
};
