import { isDeepStrictEqual } from 'node:util';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { isBracketMatch } from '@sevenish/core/tournaments/matches';
import { applyResult, listClearedMatches } from '@sevenish/core/tournaments/progression';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { getResultError } from '@sevenish/core/tournaments/scoring';
import { listHostIds } from '../../events/audience.js';
import { withdrawNotices } from '../../notices/sendNotice.js';
import { assertResultsOpen } from '../access.js';
import { loadEntrant } from '../entries/entrantStore.js';
import { createMatchEntry, recordHistory } from '../history.js';
import { getReportCollapseKey, notifyPlayers, sendTournamentNotice } from '../notices.js';
import { loadMatch, saveOutcomes } from './matchStore.js';
import { listEntrantIds, saveProgress } from './progress.js';
import { loadStateForResult } from './resultScope.js';

const createScoringRefusal = () => commonRefusals.forbidden('Only a host or a scorer can enter this result.');

/** Loads the match that a resultInputSchema value is for, and checks the value against it. */
async function loadMatchForResult(context, tournament, number, { result, version }) {
    assertResultsOpen(tournament);
    const match = await loadMatch(context, tournament, number);
    if (match.version !== version) {
        throw tournamentRefusals.matchChanged();
    }
    if (match.entrantIds.includes(null)) {
        throw tournamentRefusals.matchNotReady();
    }
    const error = result && getResultError(result, tournament.scoring, { needsWinner: isBracketMatch(match) });
    if (error) {
        throw commonRefusals.invalidInput(error);
    }
    return match;
}

async function simulateResult(context, tournament, match, result) {
    const state = await loadStateForResult(context, tournament, match, result);
    const matches = applyResult(state, match.number, result);
    const clearedMatches = listClearedMatches(state.matches, matches).filter(({ number }) => number !== match.number);
    return { state, matches, clearedMatches };
}

/** Returns the later matches whose results would be cleared by saving `input`. */
export async function previewResult(context, tournament, number, input) {
    if (!tournament.canScore) {
        throw createScoringRefusal();
    }
    const match = await loadMatchForResult(context, tournament, number, input);
    const { clearedMatches } = await simulateResult(context, tournament, match, input.result);
    return clearedMatches;
}

function assertClearingConfirmed(tournament, clearedMatches, confirmedNumbers) {
    if (clearedMatches.length > 0 && !tournament.isHost) {
        throw commonRefusals.forbidden('Only a host can make a correction that clears later results.');
    }
    if (!clearedMatches.every(({ number }) => confirmedNumbers.includes(number))) {
        throw tournamentRefusals.clearsResults(clearedMatches.length);
    }
}

async function commitResult(tx, tournament, user, match, { result, action, clearedMatchNumbers = [] }) {
    const { state, matches, clearedMatches } = await simulateResult(tx, tournament, match, result);
    assertClearingConfirmed(tournament, clearedMatches, clearedMatchNumbers);
    await recordHistory(tx, tournament, user.id, [
        createMatchEntry(action, match, { result }),
        ...clearedMatches.map((cleared) => createMatchEntry('result_cleared', cleared)),
    ]);
    await saveProgress(tx, tournament, state, matches);
    if (match.result) {
        const hasNewSides = (_, index) =>
            !isDeepStrictEqual(matches[index].entrantIds, state.matches[index].entrantIds);
        const affectedMatches = [match, ...state.matches.filter(hasNewSides), ...matches.filter(hasNewSides)];
        await notifyPlayers(tx, tournament, listEntrantIds(affectedMatches), {
            kind: 'tournament.corrected',
            actorId: user.id,
            data: { matchNumber: match.number },
        });
    }
}

/** Returns the entrants of `match` and the index of the one that `user` captains, if `user` may report its result. */
async function loadReportingSides(tx, tournament, user, match) {
    const sides = [];
    for (const entrantId of match.entrantIds) {
        sides.push(await loadEntrant(tx, tournament, entrantId));
    }
    const sideIndex = sides.findIndex((entrant) => entrant.captainId === user.id);
    if (sideIndex < 0 || match.status !== 'ready') {
        throw createScoringRefusal();
    }
    return { sides, sideIndex };
}

/** Two equal reports make the result. Two different reports are a dispute, which a host or scorer settles. */
async function reportResult(tx, tournament, user, match, result) {
    const { sides, sideIndex } = await loadReportingSides(tx, tournament, user, match);
    const opposingReport = match.reports[1 - sideIndex];
    if (isDeepStrictEqual(opposingReport, result)) {
        await commitResult(tx, tournament, user, match, { result, action: 'result_confirmed' });
        return;
    }
    await saveOutcomes(tx, tournament, [{ ...match, reports: match.reports.with(sideIndex, result) }]);
    const action = opposingReport ? 'result_disputed' : 'result_reported';
    await recordHistory(tx, tournament, user.id, [createMatchEntry(action, match, { result })]);

    const { captainId } = sides[1 - sideIndex];
    const hostIds = opposingReport || !captainId ? await listHostIds(tx, tournament.eventId) : [];
    const collapseKey = getReportCollapseKey(tournament, match);
    await withdrawNotices(tx, { collapseKey });
    await sendTournamentNotice(tx, tournament, {
        kind: opposingReport ? 'tournament.disputed' : 'tournament.reported',
        userIds: [captainId, ...hostIds].filter((userId) => userId && userId !== user.id),
        data: { matchNumber: match.number },
        collapseKey,
    });
}

/** Saves a resultInputSchema value from a host or scorer, or records it as a captain's report. */
export async function submitResult(tx, tournament, user, number, input) {
    const canReport = tournament.allowsReports && tournament.myEntrantId !== null && input.result !== null;
    if (!tournament.canScore && !canReport) {
        throw createScoringRefusal();
    }
    const match = await loadMatchForResult(tx, tournament, number, input);
    if (!tournament.canScore) {
        await reportResult(tx, tournament, user, match, input.result);
    } else if (!isDeepStrictEqual(match.result, input.result)) {
        const changeAction = input.result ? 'result_corrected' : 'result_cleared';
        await commitResult(tx, tournament, user, match, {
            ...input,
            action: match.result ? changeAction : 'result_entered',
        });
    }
}
