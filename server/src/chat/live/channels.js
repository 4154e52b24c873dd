import { LRUCache } from 'lru-cache';
import { ThreadChannel } from './ThreadChannel.js';

const MAX_CHANNEL_COUNT = 5000;

/** The channels of the most recently active threads. `memo(threadId)` returns one, creating it if needed. */
export const createThreadChannels = (context) =>
    new LRUCache({ max: MAX_CHANNEL_COUNT, memoMethod: (threadId) => new ThreadChannel(context, threadId) });

export const getThreadChannel = (context, threadId) => context.services.threadChannels.memo(threadId);

export const findBatchAudience = (context, threadId) => context.services.threadChannels.get(threadId)?.batchAudience;

export const chatBusTopics = {
    async 'chat.changes'(context, { threadId, originId, ...counters }) {
        if (originId !== context.services.messageWriter.originId) {
            await getThreadChannel(context, threadId).deliverChanges(counters);
        }
    },
    'chat.thread': (context, { threadId }) => getThreadChannel(context, threadId).deliverThreadChange(),
    'chat.typing': (context, { threadId, userId }) => getThreadChannel(context, threadId).deliverTyping(userId),
};
