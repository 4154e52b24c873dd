import { optionFormSchema } from '@sevenish/core/proposals/formSchemas';
import { useProposalMutation } from '../../../hooks/proposals/useProposalMutation';
import { useShowProposal } from '../../../hooks/proposals/useShowProposal';
import { useSuggestions } from '../../../hooks/proposals/useSuggestions';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { proposalQueries } from '../../../services/proposalService';
import { FormScreen } from '../../common/FormScreen';
import { OptionTimeFields } from './OptionTimeFields';
import { PlaceFields } from './PlaceFields';

/** The screen for one option, which starts as `initialOption` and is saved with `saveOption(values)`. */
export const OptionForm = ({ proposal, initialOption: { label, point, at }, saveOption, children, ...screenProps }) => {
    const hobbyName = proposal.hobby.name;
    const form = useSchemaForm(optionFormSchema, { label, point, at });
    const mutation = useProposalMutation(proposal.id, saveOption, { onSuccess: useShowProposal() });
    const { data: suggestions } = useSuggestions(proposalQueries.threadSuggestions(proposal.threadId, hobbyName));
    const isUnusedTime = (time) => proposal.options.every((option) => option.at !== time.at);
    return (
        <FormScreen form={form} mutation={mutation} {...screenProps}>
            {children}
            <OptionTimeFields
                suggestions={suggestions && { ...suggestions, times: suggestions.times.filter(isUnusedTime) }}
            />
            <PlaceFields places={suggestions?.places ?? []} hobbyName={hobbyName} />
        </FormScreen>
    );
};
