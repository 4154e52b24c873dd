import { SECOND_MS } from '@sevenish/core/common/durations';
import { LRUCache } from 'lru-cache';
import { loadPublicResults } from './publicResults.js';
import { renderResults } from './renderResults.js';

// Bounds the delay of a change that is no write to the tournament, such as a player's new display name.
const TIME_TO_LIVE_MS = 15 * SECOND_MS;
const MAX_CHARACTER_COUNT = 16_000_000;

/** Caches the bodies of public results pages in this process. Simultaneous requests share one rendering. */
export function createResultsPageCache(context) {
    const cache = new LRUCache({
        ttl: TIME_TO_LIVE_MS,
        ttlAutopurge: true,
        maxSize: MAX_CHARACTER_COUNT,
        sizeCalculation: (bodyHtml) => bodyHtml.length,
        // Without this, evicting an entry that is still being rendered rejects its requests.
        ignoreFetchAbort: true,
        fetchMethod: async (key, staleBodyHtml, { context: tournament }) =>
            renderResults(await loadPublicResults(context, tournament)),
    });
    return {
        loadBodyHtml: (tournament) =>
            cache.fetch(`${tournament.eventId}:${tournament.revision}`, { context: tournament }),
    };
}
