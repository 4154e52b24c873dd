import { foldText } from '@sevenish/core/common/text';
import { sql } from 'kysely';

// The expression of the trigram index. The space lets a pattern match the start of the first word.
const INDEXED_SEARCH_TEXT = sql`(' ' || groups.search_text)`;

/** One or two letters form a trigram only at the start of a word, so they are matched only there. */
function buildLikePattern(word) {
    return /^[a-z0-9]{1,2}$/.test(word) ? `% ${word}%` : `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Requires every word of `query`, in any order. */
export function matchesSearch(query) {
    const patterns = foldText(query).split(' ').filter(Boolean).map(buildLikePattern);
    return (eb) => eb.and(patterns.map((pattern) => eb(INDEXED_SEARCH_TEXT, 'like', pattern)));
}
