import { isDeepStrictEqual } from 'node:util';
import { resolveMatches } from '@sevenish/core/tournaments/progression';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { generateToken } from '../platform/secrets.js';
import { acceptsEntries, assertResultsOpen, updateTournament } from './access.js';
import { isEntered, listEntrants } from './entries/entrantStore.js';
import { promoteWaitingEntrants } from './entries/withdrawal.js';
import { recordHistory } from './history.js';
import { loadPlayState } from './play/matchStore.js';
import { assertNoResults, assertNothingCleared, saveProgress } from './play/progress.js';

/** New tie-breaks can change the qualifiers and the podium, so the matches are resolved again. */
async function applyScoringChange(tx, tournament, host, scoring) {
    assertResultsOpen(tournament);
    if (scoring.preset !== tournament.scoring.preset || scoring.setsToWin !== tournament.scoring.setsToWin) {
        await assertNoResults(tx, tournament);
    }
    const state = { ...(await loadPlayState(tx, tournament)), scoring };
    const matches = resolveMatches(state);
    assertNothingCleared(state, matches);
    await recordHistory(tx, tournament, host.id, [{ action: 'scoring_changed' }]);
    await saveProgress(tx, tournament, state, matches);
}

/** Applies a settingsInputSchema value. Switching the public page off and on gives it a new address. */
export async function changeSettings(tx, tournament, host, input) {
    const { hasPublicPage = tournament.publicToken !== null, ...changes } = input;
    const changed = { ...tournament, ...changes };
    const entrants = await listEntrants(tx, tournament);
    const enteredCount = entrants.filter(isEntered).length;
    if (changed.entrantKind !== tournament.entrantKind && entrants.length > 0) {
        throw tournamentRefusals.hasEntrants();
    }
    if (changed.maxEntrants < Math.min(enteredCount, tournament.maxEntrants)) {
        throw tournamentRefusals.limitBelowEntrants(enteredCount);
    }
    if (tournament.format && !isDeepStrictEqual(changed.scoring, tournament.scoring)) {
        await applyScoringChange(tx, tournament, host, changed.scoring);
    }
    const publicToken = hasPublicPage ? (tournament.publicToken ?? generateToken()) : null;
    await updateTournament(tx, tournament, { ...changes, publicToken });
    if (acceptsEntries(tournament)) {
        await promoteWaitingEntrants(tx, changed);
    }
}

export async function setResultsClosed(tx, tournament, host, isClosed) {
    if (!tournament.format) {
        throw tournamentRefusals.notDrawn();
    }
    if (isClosed !== tournament.isClosed) {
        await updateTournament(tx, tournament, { isClosed });
        await recordHistory(tx, tournament, host.id, [{ action: isClosed ? 'closed' : 'reopened' }]);
    }
}
