import { useEffect } from 'react';
import { useChatEngine } from '../../contexts/ChatContext';
import { hasNewerMessages, hasOlderMessages } from '../../services/chat/timeline';
import { useStoreValue } from './useStoreValue';

/** Keeps a thread's timeline current while mounted. `sync` is its TimelineSync. */
export function useTimeline(threadId) {
    const { timelines } = useChatEngine();
    const sync = timelines.getSync(threadId);
    const { timeline, error } = useStoreValue(sync);

    useEffect(() => timelines.openThread(threadId), [threadId, timelines]);

    return {
        sync,
        timeline,
        error,
        hasOlder: timeline !== null && hasOlderMessages(timeline),
        hasNewer: timeline !== null && hasNewerMessages(timeline),
    };
}
