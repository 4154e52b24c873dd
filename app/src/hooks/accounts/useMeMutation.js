import { useQueryClient } from '@tanstack/react-query';
import { accountQueries } from '../../services/accountService';
import { getQueryKey } from '../../services/queryCache';
import { useApiMutation } from '../useApiMutation';

/** Like useApiMutation, for a write that resolves to the member's own record. It updates useMe at once. */
export function useMeMutation(write, { onSuccess, ...options } = {}) {
    const queryClient = useQueryClient();
    return useApiMutation(write, {
        ...options,
        async onSuccess(me) {
            const queryKey = getQueryKey(accountQueries.me);
            // A read that started before the write would overwrite its result.
            await queryClient.cancelQueries({ queryKey, exact: true });
            queryClient.setQueryData(queryKey, me);
            onSuccess?.(me);
        },
    });
}
