import { confirmDialog, findButton, findField, findText, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { delayResponses } from '../browser/network.js';
import { answerEvent } from '../scenarios/events.js';
import { createMembers } from '../scenarios/members.js';
import { createTournament, enterTournament } from '../scenarios/tournaments.js';

test('an entrant who answers Maybe can keep the entry', async ({ server, openApp }) => {
    const [host, player] = await createMembers(server, 2);
    const tournament = await createTournament(host, { hobby: 'Chess' });
    await enterTournament(tournament, player);
    const page = await openApp(player, `/events/${tournament.event.id}`);

    await page.getByRole('radio', { name: 'Maybe' }).click();
    await confirmDialog(page, 'Keep playing');

    await expect(page.getByRole('radio', { name: 'Going', exact: true })).toBeChecked();
    expect((await tournament.get()).counts.entered).toBe(1);
});

test('the host enters someone who only answered Going', async ({ server, openApp }) => {
    const [host, attendee] = await createMembers(server, 2);
    const tournament = await createTournament(host, { hobby: 'Chess' });
    await answerEvent(attendee, tournament.event);
    const page = await openApp(host, tournament.path);

    await expect(findText(page, '1 person is going, but not entered')).toBeVisible();
    await pressButton(page, 'Review');
    await pressButton(page, 'Add Member 2');

    await expect(findText(page, '1 player entered')).toBeVisible();
    await expect(findButton(page, 'Review')).toHaveCount(0);
});

test('on a slow connection, reopened settings start from what was just saved', async ({ server, openApp }) => {
    const [host] = await createMembers(server, 1);
    const tournament = await createTournament(host);
    const page = await openApp(host, tournament.path);
    await pressButton(page, /^Entries and scoring/);
    await findField(page, 'Maximum teams').fill('12');

    await delayResponses(page, `**${tournament.path}`);
    await pressButton(page, 'Save');
    await pressButton(page, /^Entries and scoring/);

    await expect(findField(page, 'Maximum teams')).toHaveValue('12');
});
