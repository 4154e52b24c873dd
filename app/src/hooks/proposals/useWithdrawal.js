import { withdrawProposal } from '../../services/proposalService';
import { useProposalMutation } from './useProposalMutation';

/** Returns the `isBusy` and `onPress` props of a button that withdraws a proposal after a confirmation. */
export function useWithdrawal(proposalId) {
    const withdrawal = useProposalMutation(proposalId, withdrawProposal);

    const confirmWithdrawal = () => {
        const question = {
            title: 'Withdraw this proposal?',
            message: 'Nobody will be able to answer it any more.',
            confirmLabel: 'Withdraw',
            cancelLabel: 'Keep it',
        };
        withdrawal.confirmAndMutate(question, proposalId);
    };

    return { isBusy: withdrawal.isPending, onPress: confirmWithdrawal };
}
