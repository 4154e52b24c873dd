import { LEVELS } from '@sevenish/core/hobbies/schemas';
import { confirmDialog, findButton, findField, findText, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { tapPointField } from '../browser/mapActions.js';
import { answerEvent, answerEventForAll } from '../scenarios/events.js';
import { addMembers, createGroup } from '../scenarios/groups.js';
import { createMember } from '../scenarios/members.js';

const findRadio = (page, name) => page.getByRole('radio', { name, exact: true });

test('check 7: an end before the start disables Save and shows an error', async ({ server, openApp }) => {
    const page = await openApp(await createMember(server), '/events/new');

    await findField(page, 'End time').fill('18:00');
    await expect(findText(page, 'The end must be after the start.')).toBeVisible();
    await expect(findButton(page, 'Save')).toBeDisabled();

    await findField(page, 'End time').fill('21:00');
    await findField(page, 'Title').fill('Coffee and a rally');
    await findField(page, 'Venue').fill('Harbour courts');
    await tapPointField(page);
    await pressButton(page, 'Save');
    await expect(findText(page, '19:00–21:00')).toBeVisible();
});

async function createClub(server) {
    const names = [
        'Hana Host',
        'Dora Dropout',
        'Wes Waiting',
        ...Array.from('ABCDEFGH', (letter) => `Player ${letter}`),
    ];
    const [host, ...players] = await Promise.all(
        names.map((displayName, index) =>
            createMember(server, {
                displayName,
                hobbies: [{ name: 'Football', level: LEVELS[index % LEVELS.length] }],
            }),
        ),
    );
    const group = await createGroup(host, { name: 'Harbour Kickers', hobby: 'Football' });
    await addMembers(host, group, players);
    const [dropout, waiter, ...regulars] = players;
    return { group, host, dropout, waiter, regulars };
}

test('weekly five-a-side', async ({ server, openApp }) => {
    const { group, host, dropout, waiter, regulars } = await createClub(server);
    const [hostPage, dropoutPage, waiterPage] = await Promise.all([
        openApp(host, `/groups/${group.id}`),
        openApp(dropout, `/threads/${group.threadId}`),
        openApp(waiter, '/plans'),
    ]);

    await test.step('the host creates a weekly team match', async () => {
        await pressButton(hostPage, 'New event');
        await findField(hostPage, 'Title').fill('Five-a-side');
        await findRadio(hostPage, 'Team match').click();
        await pressButton(hostPage, /^More options/);
        await findRadio(hostPage, 'Weekly').click();
        await pressButton(hostPage, 'Save');
        await expect(hostPage.getByRole('heading', { name: /^Every \w+day$/ })).toBeVisible();
    });
    const [thisWeek, nextWeek] = (await host.get(`/groups/${group.id}/events`)).items;

    await test.step('the game fills, with one answer from the card in the chat', async () => {
        await findRadio(dropoutPage, 'Going').click();
        await answerEventForAll(regulars, thisWeek, 'going');
        await expect(findText(hostPage, '10 of 10 going')).toBeVisible();
    });

    await test.step('the eleventh player is refused and joins the waitlist', async () => {
        await pressButton(waiterPage, /Five-a-side/);
        await findRadio(waiterPage, 'Going').click();
        await expect(findText(waiterPage, 'Event full', { exact: true })).toBeVisible();
        await pressButton(waiterPage, 'Join waitlist');
        await expect(findText(waiterPage, "You're number 1 on the waitlist")).toBeVisible();
    });

    await test.step('a drop-out passes the place on', async () => {
        await expect(findText(dropoutPage, '1 waiting')).toBeVisible();
        await findRadio(dropoutPage, 'Not going').click();
        await confirmDialog(dropoutPage, 'Give up place');
        await expect(findRadio(waiterPage, 'Going')).toBeChecked();
    });

    await test.step('the host balances the teams', async () => {
        await pressButton(hostPage, 'Balance teams');
        await expect(findText(waiterPage, 'Your team of 5')).toBeVisible();
        await expect(findText(waiterPage, '5 players')).toBeVisible();
    });

    await test.step('the host records the result', async () => {
        server.clock.setNow(thisWeek.endsAt);
        await server.runJob('sendDueEventNotices');
        await pressButton(hostPage, 'Record result');
        await findField(hostPage, 'Reds score').fill('6');
        await findField(hostPage, 'Blues score').fill('4');
        await pressButton(hostPage, 'Save result');
        await expect(findText(waiterPage.getByRole('group', { name: 'Reds' }), '6', { exact: true })).toBeVisible();
        await expect(findText(dropoutPage, 'Result of Five-a-side: Reds 6, Blues 4')).toBeVisible();
    });

    await test.step("next week's cancellation reaches those going", async () => {
        await answerEvent(waiter, nextWeek);
        await hostPage.getByRole('radiogroup', { name: 'Dates' }).getByRole('radio').first().click();
        await expect(findText(hostPage, '2 of 10 going')).toBeVisible();
        await pressButton(hostPage, 'Event options');
        await pressButton(hostPage, 'Cancel event');
        await findField(hostPage, 'Reason (optional)').fill('Frozen pitch');
        await pressButton(hostPage, 'Cancel and tell everyone');
        await expect(findText(hostPage, 'This event was cancelled. Frozen pitch')).toBeVisible();

        await waiterPage.goto('/app/notices');
        await expect(findText(waiterPage, 'is cancelled: Frozen pitch')).toBeVisible();
        await expect.poll(() => server.mailbox.listMailsTo(waiter.email).at(-1)?.text).toContain('Frozen pitch');
    });
});
