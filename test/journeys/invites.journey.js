import { DAY_MS } from '@sevenish/core/common/durations';
import { formatInviteCode } from '@sevenish/core/invites/codes';
import { findButton, findField, findText, pressButton, signInByMail } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { completeProfileSetup } from '../browser/setupActions.js';
import { createGroupInvite, createGroupWithMembers } from '../scenarios/groups.js';
import { createMember, generateEmail } from '../scenarios/members.js';

async function createPrivateGroupInvite(server) {
    const { group, leader } = await createGroupWithMembers(server, 0, { type: 'private' });
    return createGroupInvite(leader, group);
}

const continueInBrowser = (page) => page.getByRole('link', { name: 'Continue in the browser' }).click();

test('check 6: an invite that is 8 days old has expired', async ({ server, openApp }) => {
    const invite = await createPrivateGroupInvite(server);
    server.clock.advanceBy(8 * DAY_MS);
    const page = await openApp(await createMember(server));

    await page.goto(invite.url);
    await expect(findText(page, 'Invite expired — ask for a new one.')).toBeVisible();

    await continueInBrowser(page);
    await expect(page.getByRole('heading', { name: 'Invitation' })).toBeVisible();
    await expect(findText(page, 'Invite expired — ask for a new one.')).toBeVisible();
});

test('invitee lands in the group, after quitting at the code screen and signing up the next day', async ({
    server,
    openApp,
}) => {
    const invite = await createPrivateGroupInvite(server);
    const email = generateEmail();
    const page = await openApp(null);
    await page.goto(invite.url);
    await continueInBrowser(page);
    await findField(page, 'E-mail').fill(email);
    await pressButton(page, 'Send me a code');
    await findField(page, 'Six-digit code').waitFor();

    server.clock.advanceBy(DAY_MS);
    await page.goto('/app');
    await signInByMail(page, server, email);
    await completeProfileSetup(page);

    await expect(page.getByRole('heading', { name: 'Harbour Tennis' })).toBeVisible();
    await expect(findButton(page, 'Open chat')).toBeVisible();
});

test('a code typed on Welcome is applied after sign-in', async ({ server, openApp }) => {
    const invite = await createPrivateGroupInvite(server);
    const member = await createMember(server);
    const page = await openApp(null);

    await pressButton(page, 'Have a code?');
    await findField(page, 'Invite code').fill(formatInviteCode(invite.code).toLowerCase());
    await pressButton(page, 'Use code');
    await expect(findText(page, 'Lena Leader invited you to Harbour Tennis')).toBeVisible();
    await signInByMail(page, server, member.email);

    await expect(findButton(page, 'Open chat')).toBeVisible();
});

test('a deep link opened while signed out opens its screen after sign-in', async ({ server, openApp }) => {
    const { group, leader } = await createGroupWithMembers(server, 0);
    const page = await openApp(null, `/groups/${group.id}/members?tab=requested`);

    await signInByMail(page, server, leader.email);

    await expect(findText(page, 'No requests waiting')).toBeVisible();
});
