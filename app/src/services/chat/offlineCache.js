import { MESSAGE_PAGE_SIZE } from '@sevenish/core/chat/schemas';
import { hasNewerMessages, trimTimeline } from './timeline';

// Android's AsyncStorage holds 6 MB in all and about 2 MB an entry, and a character can take three bytes.
export const MAX_THREAD_CHARACTERS = 200_000;
export const MAX_TIMELINE_CHARACTERS = 450_000;

const STORAGE_KEY = 'chat.cache';

/** Returns the leading `items` whose JSON fits in `maxCharacters`. */
function takeWithinSize(items, maxCharacters) {
    let characterCount = 0;
    return items.filter((item) => {
        characterCount += JSON.stringify(item).length;
        return characterCount <= maxCharacters;
    });
}

/** Stores the most recent `threads` and the last page of the most recent `timelines` (`{ threadId, timeline }`). */
export function saveOfflineCache(storage, { threads, timelines }) {
    const lastPages = timelines
        .filter(({ threadId, timeline }) => !hasNewerMessages(timeline) && threads.some(({ id }) => id === threadId))
        .map(({ threadId, timeline }) => ({ threadId, timeline: trimTimeline(timeline, MESSAGE_PAGE_SIZE) }));
    return storage.save(STORAGE_KEY, {
        threads: takeWithinSize(threads, MAX_THREAD_CHARACTERS),
        timelines: takeWithinSize(lastPages, MAX_TIMELINE_CHARACTERS),
    });
}

export const loadOfflineCache = async (storage) =>
    (await storage.load(STORAGE_KEY)) ?? { threads: null, timelines: [] };
