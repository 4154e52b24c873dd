import {
    createEntrantSource,
    isBracketMatch,
    isUnplayed,
    listFeederNumbers,
    PENDING_SOURCE,
    UNPLAYED_STATUSES,
} from '@sevenish/core/tournaments/matches';
import { applyResult } from '@sevenish/core/tournaments/progression';
import { isAnyOf } from '../../platform/database/expressions.js';
import { listDrawnEntrants } from '../entries/entrantStore.js';
import { loadPlayState, selectMatches } from './matchStore.js';
import { listEntrantIds } from './progress.js';

const selectUnplayedMatches = (context, tournament) =>
    selectMatches(context, tournament).where(isAnyOf('status', UNPLAYED_STATUSES));

const findOtherUnplayedMatchInRound = (context, tournament, { stage, round, number }) =>
    selectUnplayedMatches(context, tournament)
        .where((eb) => eb.and({ stage, round }))
        .where('number', '<>', number)
        .limit(1)
        .executeTakeFirst();

const listDependentMatches = (context, tournament, matchNumber) =>
    selectMatches(context, tournament)
        .where('sources', '@>', JSON.stringify([{ matchNumber }]))
        .orderBy('number')
        .execute();

/** Replaces each source that lies outside `matches` with its current value, so that they resolve on their own. */
async function replaceExternalSources(context, tournament, matches) {
    const unplayedFeeders = await selectUnplayedMatches(context, tournament)
        .where(isAnyOf('number', matches.flatMap(listFeederNumbers)))
        .execute();
    const replaceSource = (source, entrantId) => {
        const isFeeder = ({ number }) => number === source?.matchNumber;
        if (matches.some(isFeeder)) {
            return source;
        }
        return unplayedFeeders.some(isFeeder) ? PENDING_SOURCE : createEntrantSource(entrantId);
    };
    return matches.map((match) => ({
        ...match,
        sources: match.sources.map((source, index) => replaceSource(source, match.entrantIds[index])),
    }));
}

/**
 * Like loadPlayState, but only with `match`, the matches that it feeds, and another unplayed match of its round,
 * which shows that the round and the tournament go on. Returns null if the round has no such match.
 */
async function loadPartialState(context, tournament, match) {
    const unplayedMatch = await findOtherUnplayedMatchInRound(context, tournament, match);
    if (!unplayedMatch) {
        return null;
    }
    let matches = [match, unplayedMatch];
    if (isBracketMatch(match)) {
        const dependentMatches = await listDependentMatches(context, tournament, match.number);
        matches = await replaceExternalSources(context, tournament, [...matches, ...dependentMatches]);
    }
    const entrants = await listDrawnEntrants(context, tournament, listEntrantIds(matches));
    return { matches, entrants, scoring: tournament.scoring, format: tournament.format };
}

/** A change stops at a match that is unplayed both before and after it. */
function coversResult(partialState, matchNumber, result) {
    return [...partialState.matches, ...applyResult(partialState, matchNumber, result)]
        .filter(({ number }) => number !== matchNumber)
        .every(isUnplayed);
}

/** Loads a play state with everything that setting `result` on `match` affects, which is rarely the whole draw. */
export async function loadStateForResult(context, tournament, match, result) {
    const partialState = await loadPartialState(context, tournament, match);
    if (partialState && coversResult(partialState, match.number, result)) {
        return partialState;
    }
    return loadPlayState(context, tournament);
}
