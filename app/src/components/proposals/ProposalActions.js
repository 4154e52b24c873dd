import { useNavigation } from '@react-navigation/native';
import { useWithdrawal } from '../../hooks/proposals/useWithdrawal';
import { IconButton } from '../common/IconButton';

/** The proposer's and the moderators' buttons in a card's header. */
export const ProposalActions = ({ proposal }) => {
    const navigation = useNavigation();
    const withdrawalProps = useWithdrawal(proposal.id);
    return (
        <>
            {proposal.canEdit ? (
                <IconButton
                    icon="create-outline"
                    label="Edit proposal"
                    color="onGradient"
                    onPress={() => navigation.navigate('EditProposal', { proposalId: proposal.id })}
                />
            ) : null}
            {proposal.canWithdraw ? (
                <IconButton icon="trash-outline" label="Withdraw proposal" color="onGradient" {...withdrawalProps} />
            ) : null}
        </>
    );
};
