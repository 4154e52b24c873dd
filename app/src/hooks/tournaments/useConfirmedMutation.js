import { useConfirm } from '../../contexts/ConfirmContext';
import { useTournamentMutation } from './useTournamentMutation';

/** Like useTournamentMutation, with `confirmAndMutate(question, input)`, where `question` is for useConfirm. */
export function useConfirmedMutation(tournament, write, options) {
    const confirm = useConfirm();
    const mutation = useTournamentMutation(tournament, write, options);
    const confirmAndMutate = async (question, input) => {
        if (await confirm(question)) {
            mutation.mutate(input);
        }
    };
    return { ...mutation, confirmAndMutate };
}
