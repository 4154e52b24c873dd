import { chatRefusals } from '@sevenish/core/chat/refusals';
import { useEffect, useState } from 'react';
import { useChatEngine } from '../../contexts/ChatContext';
import { useStoreValue } from './useStoreValue';

/** Returns one thread (threadSchema), as a query that QueryView accepts. */
export function useThread(threadId) {
    const engine = useChatEngine();
    const { threadList } = engine;
    const thread = useStoreValue(threadList, () => threadList.findThread(threadId));
    const listError = useStoreValue(threadList, () => threadList.state.error);
    const [checkedThreadId, setCheckedThreadId] = useState(null);
    const isMissing = !thread;

    // A thread that was created a moment ago may not be in the list yet.
    useEffect(() => {
        if (isMissing) {
            engine.catchUp().then(() => setCheckedThreadId(threadId));
        }
    }, [engine, isMissing, threadId]);

    const hasFailed = isMissing && checkedThreadId === threadId;
    return {
        data: thread,
        error: hasFailed ? (listError ?? chatRefusals.threadNotFound()) : null,
        refetch: () => engine.catchUp(),
    };
}
