import { createSettingsFormSchema } from '@sevenish/core/proposals/formSchemas';
import { useProposalMutation } from '../../../hooks/proposals/useProposalMutation';
import { useShowProposal } from '../../../hooks/proposals/useShowProposal';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { updateProposal } from '../../../services/proposalService';
import { Banner } from '../../common/Banner';
import { FormScreen } from '../../common/FormScreen';
import { SettingsFields } from './SettingsFields';
import { ThresholdFields } from './ThresholdFields';

export const ProposalSettingsForm = ({ proposal, ...screenProps }) => {
    const { id, options, title, durationMinutes, capacity, threshold } = proposal;
    const form = useSchemaForm(createSettingsFormSchema(options), { title, durationMinutes, capacity, threshold });
    const mutation = useProposalMutation(id, (values) => updateProposal(id, values), { onSuccess: useShowProposal() });
    return (
        <FormScreen form={form} mutation={mutation} submitLabel="Save" submitIcon="checkmark" {...screenProps}>
            <Banner message="Answers are kept. To change a time or place, tap it on the card." />
            <SettingsFields isPrivate={proposal.isPrivate} />
            {proposal.canPick || threshold ? <ThresholdFields getOptions={() => options} /> : null}
        </FormScreen>
    );
};
