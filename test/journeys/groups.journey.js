import { findButton, findField, findText, openTab, pressButton } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { tapPointField } from '../browser/mapActions.js';
import { delayResponses } from '../browser/network.js';
import { createGroupWithMembers, readGroup } from '../scenarios/groups.js';
import { createMember } from '../scenarios/members.js';

test('check 4: a third user cannot join a full group', async ({ server, openApp }) => {
    const { group } = await createGroupWithMembers(server, 1, { maxMembers: 2 });
    const page = await openApp(await createMember(server), `/groups/${group.id}`);

    await pressButton(page, 'Join');

    await expect(findText(page, 'Group is full')).toBeVisible();
});

test('check 5: a 16-year-old cannot join a group for ages 18–30', async ({ server, openApp }) => {
    const { group } = await createGroupWithMembers(server, 0, { minAge: 18, maxAge: 30 });
    const minor = await createMember(server, { age: 16 });
    const page = await openApp(minor, `/groups/${group.id}`);

    await pressButton(page, 'Join');

    await expect(findText(page, 'This group is for ages 18–30.')).toBeVisible();
    expect((await readGroup(minor, group)).membershipStatus).toBeNull();
});

test('a leader creates a private group and approves a request to join', async ({ server, openApp }) => {
    const leaderPage = await openApp(await createMember(server), '/groups');
    await pressButton(leaderPage, 'Create');
    await pressButton(leaderPage, /^New group/);
    await findField(leaderPage, 'Name').fill('Net Gains');
    await findField(leaderPage, 'Meeting area').fill('Castle Park');
    await tapPointField(leaderPage);
    await leaderPage.getByRole('radio', { name: 'Private' }).click();
    await pressButton(leaderPage, 'Create group');
    await expect(findText(leaderPage, 'Leads this group')).toBeVisible();

    const requesterPage = await openApp(await createMember(server), '/groups');
    await openTab(requesterPage, 'Nearby groups');
    await pressButton(requesterPage, /Net Gains/);
    await pressButton(requesterPage, 'Request to join');
    await findField(requesterPage, 'Note (optional)').fill('I have a spare racket.');
    await pressButton(requesterPage, 'Send request');

    await pressButton(leaderPage, 'Review');
    await expect(findText(leaderPage, 'I have a spare racket.')).toBeVisible();
    await pressButton(leaderPage, 'Approve');
    await expect(findButton(requesterPage, 'Open chat')).toBeVisible();
});

test('on a slow connection, a reopened edit form starts from the saved group', async ({ server, openApp }) => {
    const { group, leader } = await createGroupWithMembers(server, 0);
    const page = await openApp(leader, `/groups/${group.id}`);
    await pressButton(page, 'Group options');
    await pressButton(page, 'Edit group');
    await findField(page, 'Name').fill('Net Gains');
    await delayResponses(page, `**/groups/${group.id}`);
    await pressButton(page, 'Save');

    await pressButton(page, 'Group options');
    await pressButton(page, 'Edit group');

    await expect(findField(page, 'Name')).toHaveValue('Net Gains');
});
