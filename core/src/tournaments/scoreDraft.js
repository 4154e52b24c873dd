import { createForfeit, getTotals } from './scoring.js';

// A draft is a result while it is being typed: `{ scores, shootout, forfeit }`, with every score as text.

const EMPTY_PAIR = ['', ''];

const isPairComplete = (pair) => !pair.includes('');

const parsePair = (pair) => pair.map(Number);

export const createDraft = (result) => ({
    scores: result?.scores.map((pair) => pair.map(String)) ?? [],
    shootout: result?.shootout?.map(String) ?? EMPTY_PAIR,
    forfeit: result?.forfeit ?? null,
});

/** Lists the pairs of fields to show. A further set appears while the sets before it leave the match undecided. */
export function listDraftPairs(draft, scoring) {
    const getPair = (index) => draft.scores[index] ?? EMPTY_PAIR;
    if (scoring.preset !== 'sets') {
        return [getPair(0)];
    }
    const pairs = Array.from({ length: scoring.setsToWin }, (_, index) => getPair(index));
    const isDecided = () => getTotals({ scores: pairs.map(parsePair) }, scoring).includes(scoring.setsToWin);
    while (pairs.every(isPairComplete) && !isDecided()) {
        pairs.push(getPair(pairs.length));
    }
    return pairs;
}

export function needsShootout(draft, scoring, { needsWinner }) {
    const [pair] = listDraftPairs(draft, scoring);
    const [home, away] = parsePair(pair);
    return needsWinner && scoring.preset !== 'sets' && isPairComplete(pair) && home === away;
}

/** Returns the result that `draft` shows, or null while one of its scores is empty. */
export function parseDraft(draft, scoring, { needsWinner }) {
    if (draft.forfeit) {
        return createForfeit(draft.forfeit);
    }
    const pairs = listDraftPairs(draft, scoring);
    if (!pairs.every(isPairComplete)) {
        return null;
    }
    const hasShootout = needsShootout(draft, scoring, { needsWinner }) && isPairComplete(draft.shootout);
    return { scores: pairs.map(parsePair), shootout: hasShootout ? parsePair(draft.shootout) : null, forfeit: null };
}
