import { isBracketMatch, isUnplayed } from './matches.js';
import { assignQualifiers, isQualifierSource } from './qualifiers.js';
import { createForfeit, getWinnerIndex, SIDE_NAMES } from './scoring.js';
import { computePoolStandings } from './standings.js';

/** A side that is not known yet. A side of null is known to be empty. */
const PENDING = Symbol('pending');

/** Returns null after a double forfeit, which eliminates both sides. */
export const getLoserId = (match) => match.winnerId && match.entrantIds.find((id) => id !== match.winnerId);

function resolveSource(source, { resolvedMatches, qualifierIds }) {
    if (source === null) {
        return null;
    }
    if (source.kind === 'entrant') {
        return source.entrantId;
    }
    if (source.kind === 'pending') {
        return PENDING;
    }
    if (isQualifierSource(source)) {
        return qualifierIds ? qualifierIds.get(source) : PENDING;
    }
    const feeder = resolvedMatches.get(source.matchNumber);
    if (isUnplayed(feeder)) {
        return PENDING;
    }
    return source.kind === 'winner' ? feeder.winnerId : getLoserId(feeder);
}

/** The second grand final is needed only after the unbeaten home side loses the first. */
function isUnneeded(match, { resolvedMatches }) {
    if (match.stage !== 'grand_final' || match.round === 1) {
        return false;
    }
    const firstFinal = resolvedMatches.get(match.sources[0].matchNumber);
    return firstFinal.status !== 'played' || firstFinal.winnerId !== firstFinal.entrantIds[1];
}

function createWithdrawalResult(entrantIds, withdrawnIds) {
    const absentSides = SIDE_NAMES.filter((_, index) => withdrawnIds.has(entrantIds[index]));
    if (absentSides.length === 0) {
        return null;
    }
    return { ...createForfeit(absentSides.length === 2 ? 'both' : absentSides[0]), isWithdrawal: true };
}

const hasEntrants = (match, entrantIds) => entrantIds.every((id, index) => id === match.entrantIds[index]);

function computeOutcome(match, state) {
    if (isUnneeded(match, state)) {
        return { entrantIds: [null, null], status: 'unneeded', result: null, winnerId: null };
    }
    const sides = match.sources.map((source) => resolveSource(source, state));
    const entrantIds = sides.map((side) => (side === PENDING ? null : side));
    if (sides.includes(PENDING)) {
        return { entrantIds, status: 'waiting', result: null, winnerId: null };
    }
    if (sides.includes(null)) {
        return { entrantIds, status: 'walkover', result: null, winnerId: entrantIds[0] ?? entrantIds[1] };
    }
    const keptResult = hasEntrants(match, entrantIds) ? match.result : null;
    const result = keptResult ?? createWithdrawalResult(entrantIds, state.withdrawnIds);
    if (!result) {
        return { entrantIds, status: 'ready', result: null, winnerId: null };
    }
    const winnerIndex = getWinnerIndex(result, state.scoring);
    return { entrantIds, status: 'played', result, winnerId: winnerIndex === null ? null : entrantIds[winnerIndex] };
}

function resolveMatch(match, state) {
    const outcome = computeOutcome(match, state);
    const isUnchanged =
        hasEntrants(match, outcome.entrantIds) &&
        ['status', 'result', 'winnerId'].every((field) => match[field] === outcome[field]);
    return isUnchanged ? match : { ...match, ...outcome, reports: [null, null] };
}

/**
 * Derives the entrants, status and winner of `matches`, which are ordered by number, from their sources and
 * results. A result is cleared when its entrants change. An unchanged match is returned as the same object.
 */
export function resolveMatches({ matches, entrants, scoring }) {
    const withdrawnIds = new Set(entrants.filter(({ status }) => status === 'withdrawn').map(({ id }) => id));
    const state = { scoring, withdrawnIds, resolvedMatches: new Map(), qualifierIds: null };
    const tableMatches = matches.filter((match) => !isBracketMatch(match)).map((match) => resolveMatch(match, state));
    const bracketMatches = matches.filter(isBracketMatch);

    if (bracketMatches.length > 0 && !tableMatches.some(isUnplayed)) {
        const tables = computePoolStandings({ entrants, matches: tableMatches, scoring });
        state.qualifierIds = assignQualifiers({ matches: bracketMatches, tables, entrants, scoring });
    }
    for (const match of bracketMatches) {
        state.resolvedMatches.set(match.number, resolveMatch(match, state));
    }
    return [...tableMatches, ...state.resolvedMatches.values()];
}

/** Returns the matches after `result`, or null for no result, is set on the match with `matchNumber`. */
export function applyResult({ matches, entrants, scoring }, matchNumber, result) {
    const editedMatches = matches.map((match) => (match.number === matchNumber ? { ...match, result } : match));
    return resolveMatches({ matches: editedMatches, entrants, scoring });
}

/** Returns those of `previousMatches` whose entered result is replaced or missing in `matches`. */
export const listClearedMatches = (previousMatches, matches) =>
    previousMatches.filter(({ result }, index) => result && !result.isWithdrawal && result !== matches[index].result);
