import { isUnplayed } from '@sevenish/core/tournaments/matches';
import { resolveMatches } from '@sevenish/core/tournaments/progression';
import { acceptsEntries, assertResultsOpen } from '../access.js';
import { recordHistory } from '../history.js';
import { notifyPlayers } from '../notices.js';
import { loadPlayState } from '../play/matchStore.js';
import { assertNothingCleared, saveProgress } from '../play/progress.js';
import { isEntered, listEntrants, saveSeedOrder, updateEntrants } from './entrantStore.js';

/** Gives free places to the first entrants on the waitlist and notifies them. */
export async function promoteWaitingEntrants(tx, tournament) {
    const entrants = await listEntrants(tx, tournament);
    const freeCount = Math.max(0, tournament.maxEntrants - entrants.filter(isEntered).length);
    const waitingIds = entrants.filter(({ status }) => status === 'waiting').map(({ id }) => id);
    const promotedIds = waitingIds.slice(0, freeCount);
    await updateEntrants(tx, promotedIds, { status: 'entered' });
    await notifyPlayers(tx, tournament, promotedIds, { kind: 'tournament.entered' });
}

async function deleteEntrant(tx, tournament, entrant) {
    await tx.db.deleteFrom('entrants').where('id', '=', entrant.id).execute();
    await saveSeedOrder(tx, await listEntrants(tx, tournament));
}

async function forfeitRemainingMatches(tx, tournament, entrant, actorId) {
    assertResultsOpen(tournament);
    const state = await loadPlayState(tx, tournament);
    const withdrewDuringPools = state.matches.some((match) => match.stage === 'pool' && isUnplayed(match));
    const columns = { status: 'withdrawn', withdrewDuringPools };
    const entrants = state.entrants.map((other) => (other.id === entrant.id ? { ...other, ...columns } : other));
    await updateEntrants(tx, [entrant.id], columns);
    await recordHistory(tx, tournament, actorId, [{ action: 'withdrawn', entrantIds: [entrant.id] }]);
    await saveProgress(tx, tournament, state, resolveMatches({ ...state, entrants }));
}

/** Deletes an entry that is not in the draw. A drawn one keeps its results and forfeits its other matches. */
export async function withdrawEntrant(tx, tournament, entrant, actorId) {
    if (entrant.status === 'withdrawn') {
        return;
    }
    await notifyPlayers(tx, tournament, [entrant.id], { kind: 'tournament.withdrawn', actorId });
    if (tournament.format && entrant.isCheckedIn) {
        await forfeitRemainingMatches(tx, tournament, entrant, actorId);
    } else {
        await deleteEntrant(tx, tournament, entrant);
    }
    if (acceptsEntries(tournament)) {
        await promoteWaitingEntrants(tx, tournament);
    }
}

/** Undoes a withdrawal and its forfeits, except those of earlier Swiss rounds. */
export async function reinstateEntrant(tx, tournament, host, entrant) {
    assertResultsOpen(tournament);
    if (entrant.status !== 'withdrawn') {
        return;
    }
    await updateEntrants(tx, [entrant.id], { status: 'entered', withdrewDuringPools: false });
    const state = await loadPlayState(tx, tournament);
    const isUndone = (match) =>
        match.result?.isWithdrawal &&
        match.entrantIds.includes(entrant.id) &&
        (match.stage !== 'swiss' || match.round === state.matches.at(-1).round);
    const reopenedMatches = state.matches.map((match) => (isUndone(match) ? { ...match, result: null } : match));
    const matches = resolveMatches({ ...state, matches: reopenedMatches });
    assertNothingCleared(state, matches);
    await recordHistory(tx, tournament, host.id, [{ action: 'reinstated', entrantIds: [entrant.id] }]);
    await saveProgress(tx, tournament, state, matches);
}
