import { useChatEngine } from '../../contexts/ChatContext';
import { useApiMutation } from '../useApiMutation';

/** Wraps a write that returns the changed message, and shows that message without waiting for the socket. */
export function useMessageMutation(write) {
    const engine = useChatEngine();
    return useApiMutation(write, { onSuccess: (message) => engine.receiveMessage(message) });
}

/** Wraps a write to a thread's settings. `mutate` takes the write's input without `threadId`. */
export function useThreadMutation(write, threadId) {
    const { threadList } = useChatEngine();
    return useApiMutation((input) => write({ threadId, ...input }), {
        invalidates: [`/threads/${threadId}`],
        onSuccess: () => threadList.refreshThread(threadId),
    });
}
