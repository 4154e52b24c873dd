import { confirmDialog, findButton, findField, findText, openTab, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { createMember } from '../scenarios/members.js';
import { createTournament, generateNames } from '../scenarios/tournaments.js';

test('swiss night', async ({ server, openApp }) => {
    const host = await createMember(server, { displayName: 'Vera Host' });
    const tournament = await createTournament(host, { hobby: 'Chess' });
    const page = await openApp(host, `/events/${tournament.event.id}`);

    await test.step('13 players enter and are drawn for 5 rounds', async () => {
        await pressButton(page, 'Enter the tournament');
        await pressButton(page, 'Run the tournament');
        await pressButton(page, 'Paste names');
        await findField(page, 'Names').fill(generateNames(12, 'Guest').join(', '));
        await pressButton(page, 'Add 12 players');
        await pressButton(page, 'Start check-in');
        await pressButton(page, 'Check everyone in');
        await pressButton(page, 'Choose a format');
        await page.getByRole('radio', { name: 'Swiss 5 rounds' }).click();
        await pressButton(page, 'Make the draw');
    });

    await test.step('round 1 has a win and a forfeit', async () => {
        await pressButton(page, /^Your next match.*board 1 v Guest 6 Round 1 · You have White/);
        await page.getByRole('radio', { name: '1–0' }).click();
        await pressButton(page, 'Save result');
        await pressButton(page, /^Match 2,/);
        await pressButton(page, 'Record a forfeit');
        await pressButton(page, 'Guest 7 forfeited');
        await pressButton(page, 'Save result');
        await expect(findText(page, 'Round 1: 4 matches to play')).toBeVisible();
        await tournament.playMatches();
    });

    await test.step('a player withdraws', async () => {
        await openTab(page, 'Players');
        await findField(page, 'Search players').fill('guest 7');
        await pressButton(page, /Guest 7$/);
        await pressButton(page, 'Withdraw');
        await confirmDialog(page, 'Withdraw');
        await openTab(page, 'Overview');
    });

    for (const round of [2, 3, 4, 5]) {
        await test.step(`round ${round} is paired and played`, async () => {
            await pressButton(page, `Pair round ${round}`);
            await expect(findText(page, `Round ${round}: 6 matches to play`)).toBeVisible();
            await tournament.playMatches();
        });
    }

    await expect(findText(page, 'Champion: Vera Host')).toBeVisible();
    await openTab(page, 'Standings');
    await expect(findButton(page, /^1st, Vera Host, Played 5, .*Points 5/)).toBeVisible();
});
