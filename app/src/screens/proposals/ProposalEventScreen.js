import { Banner } from '../../components/common/Banner';
import { QueryScreen } from '../../components/common/QueryScreen';
import { EventForm } from '../../components/events/form/EventForm';
import { buildNewEventValues } from '../../components/events/form/eventFormValues';
import { useMe } from '../../contexts/MeContext';
import { useEventMutation } from '../../hooks/events/useEventMutation';
import { useProposal } from '../../hooks/proposals/useProposal';
import { useShowProposal } from '../../hooks/proposals/useShowProposal';
import { useApiQuery } from '../../hooks/useApiQuery';
import { proposalQueries, publishOption } from '../../services/proposalService';
import { getFetchOnceStaleTime, UNCACHED_QUERY_OPTIONS } from '../../services/queryCache';

const TITLE = 'Event draft';

/** The event form, filled in from the option that was picked. */
export const ProposalEventScreen = ({ route: { params } }) => {
    const me = useMe();
    const showProposal = useShowProposal();
    const proposalQuery = useProposal(params.proposalId);
    const draftQuery = useApiQuery(proposalQueries.eventDraft(params), {
        ...UNCACHED_QUERY_OPTIONS,
        staleTime: getFetchOnceStaleTime,
    });
    const publication = useEventMutation((input) => publishOption(params, input), {
        successMessage: "It's on. Everyone has been told.",
        onSuccess: () => showProposal(proposalQuery.data),
    });
    return (
        <QueryScreen title={TITLE} query={proposalQuery.data ? draftQuery : proposalQuery}>
            {(draft) => (
                <EventForm
                    title={TITLE}
                    submitLabel="Publish event"
                    defaultValues={buildNewEventValues(me, null, draft)}
                    mutation={publication}
                >
                    <Banner
                        icon="people-outline"
                        message="Everyone who said yes is going, in the order they answered. If it fills up, the rest join the waitlist."
                    />
                </EventForm>
            )}
        </QueryScreen>
    );
};
