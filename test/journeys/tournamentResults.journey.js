import { findText, openTab, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { delayResponses } from '../browser/network.js';
import { fillScore, openMatch } from '../browser/tournamentActions.js';
import { createMembers } from '../scenarios/members.js';
import { createDrawnTournament, saveScore } from '../scenarios/tournaments.js';

test('on a slow connection, a reopened match takes a score for its current sides', async ({ server, openApp }) => {
    const [host, ...captains] = await createMembers(server, 5);
    const tournament = await createDrawnTournament(host, captains);
    await saveScore(tournament, 1, [1, 0]);
    await saveScore(tournament, 2, [1, 0]);
    const page = await openApp(host, tournament.path);
    await openTab(page, 'Bracket');
    await openMatch(page, 3);
    await findText(page, 'Save result').waitFor();
    await pressButton(page, 'Back');
    await saveScore(tournament, 2, [0, 1]);
    await page.getByRole('button', { name: /^Match 3,.*Side 3/ }).waitFor();
    await delayResponses(page, '**/tournament/matches/3');

    await openMatch(page, 3);
    await fillScore(page, 'Score', [0, 2]);
    await pressButton(page, 'Save result');

    await openTab(page, 'Overview');
    await expect(findText(page, 'Champion: Side 3')).toBeVisible();
});
