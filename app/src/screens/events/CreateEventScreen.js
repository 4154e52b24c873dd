import { eventDraftSchema } from '@sevenish/core/events/inputSchemas';
import { Banner } from '../../components/common/Banner';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { EventForm } from '../../components/events/form/EventForm';
import { buildNewEventValues } from '../../components/events/form/eventFormValues';
import { useMe } from '../../contexts/MeContext';
import { useEventMutation } from '../../hooks/events/useEventMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { createEvent } from '../../services/eventService';
import { groupQueries } from '../../services/groupService';

const TITLE = 'New event';

/** The route's params are an optional `groupId` and any fields of eventDraftSchema. */
export const CreateEventScreen = ({ navigation, route }) => {
    const me = useMe();
    const groupId = route.params?.groupId;
    const groupQuery = useApiQuery(groupQueries.group(groupId), { enabled: Boolean(groupId) });
    const creation = useEventMutation(createEvent, {
        successMessage: 'Your event is on.',
        onSuccess: (event) => navigation.replace('Event', { eventId: event.id }),
    });

    if (groupId && !groupQuery.data) {
        return (
            <Screen title={TITLE}>
                <QueryView query={groupQuery} />
            </Screen>
        );
    }
    const draft = eventDraftSchema.safeParse(route.params).data;
    return (
        <EventForm
            title={TITLE}
            defaultValues={buildNewEventValues(me, groupQuery.data, draft)}
            canChooseGroup={!groupId}
            mutation={creation}
        >
            {groupId ? <Banner icon="people-outline" message={`An event of ${groupQuery.data.name}`} /> : null}
        </EventForm>
    );
};
