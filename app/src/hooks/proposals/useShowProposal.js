import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to a proposal's thread and scrolls to its card. */
export function useShowProposal() {
    const navigation = useNavigation();
    return ({ threadId, seq }) => navigation.popTo('Thread', { threadId, seq });
}
