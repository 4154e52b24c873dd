import { confirmDialog, findButton, findText, openTab, pressButton, signInByMail } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { createGroupWithMembers, readGroup } from '../scenarios/groups.js';
import { createMember } from '../scenarios/members.js';

async function submitDeletion(page) {
    await pressButton(page, 'Request account deletion');
    await confirmDialog(page, 'Delete account');
    await expect(findButton(page, 'Send me a code')).toBeVisible();
}

test('check 12: a member who requests deletion disappears from Discover at once', async ({ server, openApp }) => {
    const leaver = await createMember(server, { displayName: 'Lena Leaver' });
    const viewerPage = await openApp(await createMember(server));
    await expect(findText(viewerPage, 'Lena Leaver')).toBeVisible();

    const page = await openApp(leaver, '/settings');
    await pressButton(page, 'Request account deletion');
    await expect(findText(page, 'What happens')).toBeVisible();
    await submitDeletion(page);

    await viewerPage.reload();
    await expect(findText(viewerPage, 'No one nearby yet — widen your radius.')).toBeVisible();
});

test('a leader names a successor, deletes the account, then signs in and keeps it', async ({ server, openApp }) => {
    const { group, leader, members } = await createGroupWithMembers(server, 2);
    const page = await openApp(leader, '/settings/delete-account');
    await pressButton(page, /Passes to/);
    await pressButton(page.getByRole('dialog'), 'Member 2');
    await submitDeletion(page);
    expect((await readGroup(members[1], group)).leaderId).toBe(members[1].id);

    await signInByMail(page, server, leader.email);
    await pressButton(page, 'Keep my account');

    await openTab(page, 'Profile');
    await expect(findText(page, 'Lena Leader')).toBeVisible();
});

test('a member downloads their data', async ({ server, openApp }) => {
    const page = await openApp(await createMember(server), '/settings');
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /^Export data/)]);
    expect(download.suggestedFilename()).toBe('sevenish-data.zip');
});
