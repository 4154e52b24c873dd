import { useState } from 'react';
import { EventSpendForm } from '../../components/business/credits/EventSpendForm';
import { EventSpendResult } from '../../components/business/credits/EventSpendResult';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { businessQueries } from '../../services/businessService';
import { paymentQueries } from '../../services/paymentService';
import { UNCACHED_QUERY_OPTIONS } from '../../services/queryCache';

const TITLE = 'Spend for event';

export const EventSpendScreen = ({ navigation, route }) => {
    const { groupId, eventId } = route.params;
    const dashboardQuery = useApiQuery(businessQueries.dashboard(groupId));
    const eventsQuery = useApiQuery(paymentQueries.attendedEvents(groupId), UNCACHED_QUERY_OPTIONS);
    const [result, setResult] = useState(null);

    if (result) {
        return (
            <Screen title={TITLE}>
                <EventSpendResult result={result} onDone={() => navigation.goBack()} />
            </Screen>
        );
    }
    if (eventsQuery.data?.items.length === 0) {
        return (
            <Screen title={TITLE}>
                <EmptyState
                    icon="calendar-outline"
                    title="Nobody is checked in yet"
                    message="Check customers in from an event's list of attendees, then spend their credit here."
                    action={{
                        label: "See the group's events",
                        onPress: () => navigation.navigate('GroupEvents', { groupId }),
                    }}
                />
            </Screen>
        );
    }
    return (
        <QueryScreen title={TITLE} query={dashboardQuery}>
            {(dashboard) => (
                <QueryScreen title={TITLE} query={eventsQuery}>
                    {({ items }) => (
                        <EventSpendForm
                            title={TITLE}
                            dashboard={dashboard}
                            events={items}
                            initialEventId={eventId}
                            onSpent={setResult}
                        />
                    )}
                </QueryScreen>
            )}
        </QueryScreen>
    );
};
