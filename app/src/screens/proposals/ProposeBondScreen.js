import { MAX_BOND_NOTE_LENGTH } from '@sevenish/core/people/schemas';
import { Banner } from '../../components/common/Banner';
import { FormField } from '../../components/common/FormField';
import { QueryScreen } from '../../components/common/QueryScreen';
import { TextField } from '../../components/common/TextField';
import { ProposalForm } from '../../components/proposals/form/ProposalForm';
import { useMe } from '../../contexts/MeContext';
import { useSuggestions } from '../../hooks/proposals/useSuggestions';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { PEOPLE_PATHS, peopleQueries } from '../../services/peopleService';
import { proposalQueries, sendBondProposal } from '../../services/proposalService';

const TITLE = 'Suggest a plan';

/** A bond request with a proposal. The optional param `note` is what was typed in the request sheet. */
export const ProposeBondScreen = ({ navigation, route }) => {
    const { userId, note } = route.params;
    const memberName = useApiQuery(peopleQueries.member(userId)).data?.displayName ?? 'someone';
    const safetyAdvice = useMe().isMinor
        ? 'Pick a public place, and tell a parent or guardian.'
        : 'Pick a public place.';
    const suggestionsRequest = proposalQueries.memberSuggestions(userId);
    const suggestionsQuery = useSuggestions(suggestionsRequest);
    const request = useApiMutation((input) => sendBondProposal(userId, input), {
        invalidates: PEOPLE_PATHS,
        successMessage: 'Bond request sent with your plan.',
        onSuccess: () => navigation.goBack(),
    });
    return (
        <QueryScreen title={TITLE} query={suggestionsQuery}>
            {(suggestions) => (
                <ProposalForm
                    title={TITLE}
                    submitLabel="Send request"
                    suggestions={suggestions}
                    suggestionsRequest={suggestionsRequest}
                    note={note}
                    mutation={request}
                    header={
                        <Banner
                            icon="shield-checkmark-outline"
                            message={`Meeting ${memberName} for the first time? ${safetyAdvice}`}
                        />
                    }
                >
                    <FormField
                        as={TextField}
                        name="note"
                        label="Note (optional)"
                        placeholder="Say hello"
                        counterLimit={MAX_BOND_NOTE_LENGTH}
                        multiline
                    />
                </ProposalForm>
            )}
        </QueryScreen>
    );
};
