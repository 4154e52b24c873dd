import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Screen } from '../../components/common/Screen';
import { Slot } from '../../components/common/Slot';
import { Tabs } from '../../components/common/Tabs';
import { CalendarFeedSheet } from '../../components/events/CalendarFeedSheet';
import { EventList } from '../../components/events/EventList';
import { useApiList } from '../../hooks/useApiList';
import { useDisclosure } from '../../hooks/useDisclosure';
import { eventQueries } from '../../services/eventService';

const VIEWS = {
    upcoming: { label: 'Upcoming', emptyTitle: 'Nothing planned yet' },
    invited: { label: 'Invited', emptyTitle: 'No invitations to answer' },
    hosting: { label: 'Hosting', emptyTitle: "You're not hosting anything" },
    past: { label: 'Past', emptyTitle: 'No past events yet' },
};

const TABS = Object.entries(VIEWS).map(([value, { label }]) => ({ value, label }));

export const PlansScreen = ({ navigation, route }) => {
    const view = Object.hasOwn(VIEWS, route.params?.tab) ? route.params.tab : 'upcoming';
    const plansQuery = useApiList(eventQueries.plans(view));
    const feedSheet = useDisclosure();
    return (
        <Screen
            title="My plans"
            actions={[{ icon: 'calendar-outline', label: 'Calendar feed', onPress: feedSheet.open }]}
        >
            <Tabs tabs={TABS} value={view} onChange={(tab) => navigation.setParams({ tab })} />
            <EventList
                key={view}
                query={plansQuery}
                hasFloatingButton
                header={view === 'upcoming' ? <Slot name="plans.top" /> : null}
                empty={
                    <EmptyState
                        icon="calendar-outline"
                        title={VIEWS[view].emptyTitle}
                        message="Find something on the map, or tap the plus to host your own."
                        action={{
                            label: 'Open the map',
                            icon: 'map',
                            onPress: () => navigation.popTo('Home', { screen: 'Map' }),
                        }}
                    />
                }
            />
            <FloatingButton label="New event" onPress={() => navigation.navigate('CreateEvent')} />
            <CalendarFeedSheet isOpen={feedSheet.isOpen} onClose={feedSheet.close} />
        </Screen>
    );
};
