import { QueryScreen } from '../../components/common/QueryScreen';
import { OptionForm } from '../../components/proposals/form/OptionForm';
import { useProposal } from '../../hooks/proposals/useProposal';
import { addOption } from '../../services/proposalService';

const TITLE = 'Another option';

/** A counter-option usually changes only the time, so it starts with the proposal's first place. */
export const AddOptionScreen = ({ route }) => (
    <QueryScreen title={TITLE} query={useProposal(route.params.proposalId)}>
        {(proposal) => (
            <OptionForm
                title={TITLE}
                submitLabel="Add to proposal"
                submitIcon="add"
                proposal={proposal}
                initialOption={{ ...proposal.options[0], at: null }}
                saveOption={(option) => addOption(proposal.id, option)}
            />
        )}
    </QueryScreen>
);
