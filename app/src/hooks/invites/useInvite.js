import { useEffect } from 'react';
import { usePendingLink } from '../../contexts/PendingLinkContext';
import { acceptInvite, INVITE_QUERY_OPTIONS, inviteQueries } from '../../services/inviteService';
import { skipErrorToast } from '../../utils/toasts';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

// The target may belong to any feature, so every cached read is refetched.
const ALL_PATHS = ['/'];

const isPermanentRefusal = (error) => [404, 409, 422].includes(error?.status);

/** Reads the invite `code`. A code that was opened before sign-in is accepted without another tap. */
export function useInvite(code) {
    const { pendingInviteCode, setPendingInviteCode } = usePendingLink();
    const query = useApiQuery(inviteQueries.invite(code), INVITE_QUERY_OPTIONS);
    const acceptance = useApiMutation(acceptInvite, {
        invalidates: ALL_PATHS,
        successMessage: 'Invite accepted.',
        onError: skipErrorToast,
    });
    const { mutate: acceptCode } = acceptance;

    const isPendingCode = code === pendingInviteCode;
    const isOpen = query.data?.status === 'open';
    const isSettled =
        (query.isSuccess && !isOpen) || isPermanentRefusal(query.error) || isPermanentRefusal(acceptance.error);

    useEffect(() => {
        if (isPendingCode && isOpen) {
            acceptCode(code);
        }
    }, [isPendingCode, isOpen, acceptCode, code]);

    // After a network failure the code stays stored, so the next start tries again.
    useEffect(() => {
        if (isPendingCode && isSettled) {
            setPendingInviteCode(null);
        }
    }, [isPendingCode, isSettled, setPendingInviteCode]);

    return { query, acceptance };
}
