import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../contexts/ConfirmContext';
import { invalidatePaths } from '../services/queryCache';
import { showErrorToast, showSuccessToast } from '../utils/toasts';

/**
 * Wraps a service's write. A refusal is shown as a toast unless `onError` handles it. On success, reads
 * under the API paths in `invalidates` are refetched, and `isPending` stays true until they arrive.
 * `confirmAndMutate(question, input)` first asks `question` (see useConfirm), unless it is null.
 */
export function useApiMutation(write, { invalidates = [], successMessage, onSuccess, onError = showErrorToast } = {}) {
    const queryClient = useQueryClient();
    const confirm = useConfirm();
    const mutation = useMutation({
        mutationFn: (input) => write(input),
        onError(error, input) {
            // A conflict means that the screen was showing outdated data.
            if (error.status === 409) {
                invalidatePaths(queryClient, invalidates);
            }
            onError(error, input);
        },
        async onSuccess(result, input) {
            if (successMessage) {
                showSuccessToast(successMessage);
            }
            await Promise.all([onSuccess?.(result, input), invalidatePaths(queryClient, invalidates)]);
        },
    });

    const confirmAndMutate = async (question, input) => {
        if (!question || (await confirm(question))) {
            mutation.mutate(input);
        }
    };
    return { ...mutation, confirmAndMutate };
}
