import { QueryScreen } from '../../components/common/QueryScreen';
import { ProposalForm } from '../../components/proposals/form/ProposalForm';
import { useShowProposal } from '../../hooks/proposals/useShowProposal';
import { useSuggestions } from '../../hooks/proposals/useSuggestions';
import { useApiMutation } from '../../hooks/useApiMutation';
import { createProposal, proposalQueries } from '../../services/proposalService';

const TITLE = 'Propose meetup';

export const ProposeMeetupScreen = ({ route }) => {
    const { threadId } = route.params;
    const suggestionsRequest = proposalQueries.threadSuggestions(threadId);
    const suggestionsQuery = useSuggestions(suggestionsRequest);
    const creation = useApiMutation((input) => createProposal(threadId, input), { onSuccess: useShowProposal() });
    return (
        <QueryScreen title={TITLE} query={suggestionsQuery}>
            {(suggestions) => (
                <ProposalForm
                    title={TITLE}
                    submitLabel="Send proposal"
                    suggestions={suggestions}
                    suggestionsRequest={suggestionsRequest}
                    mutation={creation}
                />
            )}
        </QueryScreen>
    );
};
