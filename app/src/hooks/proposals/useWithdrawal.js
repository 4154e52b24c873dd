import { useConfirm } from '../../contexts/ConfirmContext';
import { withdrawProposal } from '../../services/proposalService';
import { useProposalMutation } from './useProposalMutation';

/** Returns the `isBusy` and `onPress` props of a button that withdraws a proposal after a confirmation. */
export function useWithdrawal(proposalId) {
    const confirm = useConfirm();
    const withdrawal = useProposalMutation(proposalId, withdrawProposal);

    const confirmWithdrawal = async () => {
        const isConfirmed = await confirm({
            title: 'Withdraw this proposal?',
            message: 'Nobody will be able to answer it any more.',
            confirmLabel: 'Withdraw',
            cancelLabel: 'Keep it',
        });
        if (isConfirmed) {
            withdrawal.mutate(proposalId);
        }
    };

    return { isBusy: withdrawal.isPending, onPress: confirmWithdrawal };
}
