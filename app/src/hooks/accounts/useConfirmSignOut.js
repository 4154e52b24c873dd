import { useSession } from '../../contexts/SessionContext';
import { useApiMutation } from '../useApiMutation';

/** Returns a function that signs this device out after asking. `message` says what would be lost. */
export function useConfirmSignOut(message = 'Drafts and unsent messages on this device will be removed.') {
    const signOut = useApiMutation(useSession().signOut);
    return () =>
        signOut.confirmAndMutate({
            title: 'Sign out?',
            message,
            confirmLabel: 'Sign out',
        });
}
