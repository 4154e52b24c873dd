import { formatDay } from '@sevenish/core/time/format';
import { DEMO_CITY, getDemoTime } from '@sevenish/dev/demo/city';
import { confirmDialog, findButton, findField, findText, openTab, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { fillScore, openMatch } from '../browser/tournamentActions.js';
import { createMembers } from '../scenarios/members.js';
import { createTournament, enterTournament, generateNames, saveScore } from '../scenarios/tournaments.js';

test('24-team weekend', async ({ server, openApp }) => {
    const [host, captain, rivalCaptain] = await createMembers(server, 3);
    const tournament = await createTournament(host, {
        startsAt: getDemoTime(1, '09:00'),
        endsAt: getDemoTime(2, '13:00'),
    });
    const captainPage = await openApp(captain, `/events/${tournament.event.id}`);
    const page = await openApp(host, tournament.path);

    await test.step('a captain enters a team, and the host pastes the others', async () => {
        await pressButton(captainPage, 'Enter a team');
        await findField(captainPage, 'Team name').fill('Hornets');
        await pressButton(captainPage, 'Enter');
        await expect(findText(page, '1 team entered')).toBeVisible();

        await pressButton(page, 'Paste names');
        await findField(page, 'Names').fill(['Team', ...generateNames(22), 'HORNETS'].join('\n'));
        await expect(findText(page, 'Already entered')).toBeVisible();
        await pressButton(page, 'Add 22 teams');
        await expect(findText(page, '23 teams entered')).toBeVisible();
        await enterTournament(tournament, rivalCaptain, 'Rivals');
    });

    await test.step('the host checks teams in, plans for four pitches and draws', async () => {
        await pressButton(page, 'Start check-in');
        await pressButton(page, 'Check everyone in');
        await pressButton(page, 'Choose a format');
        await pressButton(page, /^Venues and hours/);
        await findField(page, 'Number of pitches').fill('4');
        await pressButton(page, 'Save');
        await expect(page.getByRole('radio', { name: 'Round robin' })).toContainText('too long');
        await page.getByRole('radio', { name: '6 groups. The top 2 and 4 best 3rd places' }).click();
        await pressButton(page, 'Make the draw');
    });

    await test.step("running late moves the captain's next match", async () => {
        await pressButton(page, 'Running late');
        await pressButton(page, 'Move the matches');
        await pressButton(captainPage, 'Back');
        // "Tomorrow" becomes "Today" when midnight passes during the journey.
        const day = formatDay(tournament.event.startsAt, { timeZone: DEMO_CITY.timeZone });
        await expect(findButton(captainPage, new RegExp(`^Your next match: ${day}, 09:15, pitch 1`))).toBeVisible();
    });

    await test.step('one captain reports and the other confirms', async () => {
        await pressButton(captainPage, /^Your next match/);
        await saveScore(tournament.withMember(rivalCaptain), 1, [3, 1]);
        await pressButton(captainPage, 'Confirm 3–1');
        await expect(findText(page, '50 matches to play')).toBeVisible();
        await captainPage.close();
    });

    await test.step('moving a match shows its clash', async () => {
        await pressButton(page, 'Enter results');
        await openMatch(page, 2);
        await pressButton(page, 'Move this match');
        await findField(page, 'Pitch').fill('3');
        await expect(findText(page, 'Pitch 3 has match 3 then.')).toBeVisible();
        await pressButton(page, 'Move anyway');
    });

    await test.step('a score typed without signal stays for a retry', async () => {
        await fillScore(page, 'Score', [2, 2]);
        await page.context().setOffline(true);
        await pressButton(page, 'Save result');
        await expect(findText(page, "You're offline. Your score is still here.")).toBeVisible();
        await page.context().setOffline(false);
        await pressButton(page, 'Save result');
        await openTab(page, 'Groups');
        await expect(findButton(page, /^2nd, Side 11, .*Points 1, Tie-break: Seeding/)).toBeVisible();
    });

    await test.step('the final goes to a shoot-out', async () => {
        await tournament.playMatches({ predicate: (match) => match.label !== 'Final' });
        await openTab(page, 'Bracket');
        await openMatch(page, 51);
        await fillScore(page, 'Score', [1, 1]);
        await fillScore(page, 'Shoot-out', [4, 3]);
        await pressButton(page, 'Save result');
    });

    await test.step('correcting a semi-final first shows that it clears the final', async () => {
        await openMatch(page, 50);
        await pressButton(page, 'Correct the result');
        await fillScore(page, 'Score', [0, 2]);
        await pressButton(page, 'Save result');
        await expect(page.getByRole('alertdialog')).toContainText('Final: Hornets v');
        await confirmDialog(page, 'Correct and clear');
    });

    await test.step('the replayed final gives a champion', async () => {
        await openMatch(page, 51);
        await fillScore(page, 'Score', [2, 0]);
        await pressButton(page, 'Save result');
        await openTab(page, 'Overview');
        await expect(findText(page, 'Champion: Hornets')).toBeVisible();
    });
});
