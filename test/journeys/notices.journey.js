import { findButton, findText, openTab, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { createBond } from '../scenarios/bonds.js';
import { createMember } from '../scenarios/members.js';
import { listNotices, sendTestNotice } from '../scenarios/notices.js';

const findSwitch = (page, name) => page.getByRole('switch', { name });

const waitForSocket = (server, member) =>
    expect.poll(() => server.context.connections.getByUserId(member.id).size).toBe(1);

test('the bell counts a new notice, and tapping the notice opens its screen', async ({ server, openApp }) => {
    const member = await createMember(server);
    const page = await openApp(member, '/profile');
    await waitForSocket(server, member);

    await sendTestNotice(server, [member], { text: 'Sunday Doubles moved', path: '/settings/notices' });
    await pressButton(page, 'Notices, 1');
    await pressButton(page, /^Unread. Sunday Doubles moved/);

    await expect(page).toHaveURL('/app/settings/notices');
    await pressButton(page, 'Back');
    await expect(findButton(page, /^Sunday Doubles moved/)).toBeVisible();
});

test('opening a thread marks the notice that leads to it as read', async ({ server, openApp }) => {
    const member = await createMember(server);
    const { threadId } = await createBond(member, await createMember(server));

    await openApp(member, `/threads/${threadId}`);

    await expect.poll(() => listNotices(member, 'bond.accepted')).toMatchObject([{ isRead: true }]);
});

test('Mark all as read empties the Unread tab', async ({ server, openApp }) => {
    const member = await createMember(server);
    await sendTestNotice(server, [member]);
    await sendTestNotice(server, [member]);
    const page = await openApp(member, '/notices');

    await openTab(page, 'Unread (2)');
    await pressButton(page, 'Mark all as read');

    await expect(findText(page, "You're all caught up")).toBeVisible();
});

test('a toggle that the member turns off stops that category on the server', async ({ server, openApp }) => {
    const member = await createMember(server);
    const page = await openApp(member, '/notices');
    await pressButton(page, 'Notification settings');

    const saveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
    await findSwitch(page, /^Groups/).click();
    await saveResponse;
    await sendTestNotice(server, [member], { category: 'groups' });

    await expect(findSwitch(page, /^Groups/)).not.toBeChecked();
    expect(await listNotices(member)).toEqual([]);
});

test("a mail's unsubscribe link turns its e-mail toggle off", async ({ server, openApp }) => {
    const member = await createMember(server);
    await sendTestNotice(server, [member], { category: 'events', isUrgent: true });
    const page = await openApp(member, '/profile');
    await expect.poll(() => server.mailbox.listMailsTo(member.email)).toHaveLength(1);
    const [mail] = server.mailbox.listMailsTo(member.email);

    await page.goto(mail.text.match(/Unsubscribe: (\S+)/)[1]);
    await pressButton(page, 'Unsubscribe');
    await expect(findText(page, "You're unsubscribed")).toBeVisible();
    await page.getByRole('link', { name: 'Notification settings' }).click();
    await openTab(page, 'By e-mail');

    await expect(findSwitch(page, /^Events and meetups/)).not.toBeChecked();
});
