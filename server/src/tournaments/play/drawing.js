import { ENTRANT_NOUNS } from '@sevenish/core/tournaments/labels';
import { isUnplayed } from '@sevenish/core/tournaments/matches';
import { resolveMatches } from '@sevenish/core/tournaments/progression';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { scheduleMatches } from '@sevenish/core/tournaments/timetable';
import { withdrawNotices } from '../../notices/sendNotice.js';
import { assertNotDrawn, assertResultsOpen, updateTournament } from '../access.js';
import { isEntered, listDrawnEntrants, listEntrants, saveSeedOrder } from '../entries/entrantStore.js';
import { promoteWaitingEntrants } from '../entries/withdrawal.js';
import { recordHistory } from '../history.js';
import { getScheduleCollapseKey, notifyPlayers } from '../notices.js';
import { createDraw } from '../rules/draw.js';
import { pairSwissRound } from '../rules/swiss.js';
import { postTournamentLine } from '../threadLines.js';
import { insertMatches, loadPlayState } from './matchStore.js';
import { assertNoResults, listEntrantIds, saveProgress } from './progress.js';
import { getSchedulingOptions } from './scheduling.js';

/** Draws and schedules the checked-in entrants under a drawInputSchema value. */
export async function makeDraw(tx, tournament, host, options) {
    assertNotDrawn(tournament);
    const allEntrants = await listEntrants(tx, tournament);
    await saveSeedOrder(
        tx,
        allEntrants.toSorted((first, second) => second.isCheckedIn - first.isCheckedIn),
    );
    const entrants = await listDrawnEntrants(tx, tournament);
    if (entrants.length < 2) {
        throw tournamentRefusals.tooFewEntrants(ENTRANT_NOUNS[tournament.entrantKind]);
    }
    const { format, matches } = createDraw({ ...tournament, entrants }, options);
    await insertMatches(tx, tournament, scheduleMatches(matches, getSchedulingOptions(tx, tournament)));
    await updateTournament(tx, tournament, { status: 'running', format });

    await recordHistory(tx, tournament, host.id, [{ action: 'drawn' }]);
    await postTournamentLine(tx, tournament, { kind: 'tournament.drawn' });
    const notice = { kind: 'tournament.drawn', actorId: host.id, collapseKey: getScheduleCollapseKey(tournament) };
    await notifyPlayers(tx, tournament, listEntrantIds(matches), notice);
}

/** Returns to check-in. Entrants who withdrew after the draw are removed. */
export async function undoDraw(tx, tournament, host) {
    assertResultsOpen(tournament);
    await assertNoResults(tx, tournament);
    const { eventId } = tournament;
    await tx.db.deleteFrom('matches').where('eventId', '=', eventId).execute();
    await tx.db
        .deleteFrom('entrants')
        .where((eb) => eb.and({ eventId, status: 'withdrawn' }))
        .execute();
    await saveSeedOrder(tx, await listEntrants(tx, tournament));
    await promoteWaitingEntrants(tx, tournament);
    await updateTournament(tx, tournament, { status: 'check_in', format: null, podium: '[]' });
    // The next draw reuses the match numbers.
    await tx.db.updateTable('tournamentHistory').set({ matchNumber: null }).where('eventId', '=', eventId).execute();
    await recordHistory(tx, tournament, host.id, [{ action: 'draw_undone' }]);
    await withdrawNotices(tx, { collapseKey: getScheduleCollapseKey(tournament) });
}

async function loadStateBetweenRounds(tx, tournament) {
    assertResultsOpen(tournament);
    if (tournament.format.kind !== 'swiss' || tournament.status !== 'running') {
        throw tournamentRefusals.noRoundsLeft();
    }
    const state = await loadPlayState(tx, tournament);
    if (state.matches.some(isUnplayed)) {
        throw tournamentRefusals.roundUnfinished();
    }
    return state;
}

export async function pairNextRound(tx, tournament, host, { allowsRematches }) {
    const state = await loadStateBetweenRounds(tx, tournament);
    if (state.entrants.filter(isEntered).length < 2) {
        throw tournamentRefusals.noRoundsLeft();
    }
    const pairings = pairSwissRound(state, { allowsRematches });
    if (!pairings) {
        throw tournamentRefusals.rematchNeeded();
    }
    const allMatches = [...state.matches, ...resolveMatches({ ...state, matches: pairings })];
    const matches = scheduleMatches(allMatches, getSchedulingOptions(tx, tournament)).slice(state.matches.length);
    await insertMatches(tx, tournament, matches);

    const [{ round }] = matches;
    await recordHistory(tx, tournament, host.id, [{ action: 'round_paired', round }]);
    await postTournamentLine(tx, tournament, { kind: 'tournament.roundPaired', data: { round } });
    const notice = { kind: 'tournament.roundReady', actorId: host.id, collapseKey: getScheduleCollapseKey(tournament) };
    await notifyPlayers(tx, tournament, listEntrantIds(matches), notice);
}

/** Ends a Swiss after the rounds that have been played. */
export async function finishSwiss(tx, tournament, host) {
    const state = await loadStateBetweenRounds(tx, tournament);
    const format = { ...tournament.format, roundCount: state.matches.at(-1).round };
    await updateTournament(tx, tournament, { format });
    await recordHistory(tx, tournament, host.id, [{ action: 'finished_early', round: format.roundCount }]);
    await saveProgress(tx, tournament, { ...state, format }, state.matches);
}
