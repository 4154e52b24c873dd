import { QueryScreen } from '../../components/common/QueryScreen';
import { ProposalSettingsForm } from '../../components/proposals/form/ProposalSettingsForm';
import { useProposal } from '../../hooks/proposals/useProposal';

const TITLE = 'Edit proposal';

export const EditProposalScreen = ({ route }) => (
    <QueryScreen title={TITLE} query={useProposal(route.params.proposalId)} waitsForRefetch>
        {(proposal) => <ProposalSettingsForm title={TITLE} proposal={proposal} />}
    </QueryScreen>
);
