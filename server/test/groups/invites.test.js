import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { findLinkedInviteCode, formatInviteCode } from '@sevenish/core/invites/codes';
import { createBond } from '@sevenish/test/scenarios/bonds';
import {
    acceptInvite,
    addMembers,
    createGroup,
    createGroupInvite,
    joinGroup,
    listMemberIds,
    manageMember,
    readGroup,
} from '@sevenish/test/scenarios/groups';
import { createMember, createMembers, generateEmail } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const [leader, friend, stranger] = await createMembers(server, 3);
await createBond(leader, friend);

const createPrivateGroup = (overrides) => createGroup(leader, { type: 'private', ...overrides });

async function createInvitedGroup(overrides) {
    const group = await createPrivateGroup(overrides);
    return { group, invite: await createGroupInvite(leader, group) };
}

const inviteBond = (group, member) => leader.post(`/groups/${group.id}/invites`, { userIds: [member.id] });

const setLinkEnabled = async (group, isEnabled) => (await leader.put(`/groups/${group.id}/link`, { isEnabled })).link;

const readStatus = async (member, group) => (await readGroup(member, group)).membershipStatus;

async function inviteByEmail(group, addresses) {
    await leader.post('/invites/emails', { targetKind: 'group', targetId: group.id, addresses });
    await server.runDueJobs();
}

async function banFriend(group) {
    await addMembers(leader, group, [friend]);
    await manageMember(leader, group, friend, 'ban');
}

test('link previews do not spend a code', async () => {
    const { group, invite } = await createInvitedGroup();
    await Promise.all([fetch(invite.url), fetch(invite.url), fetch(invite.url)]);
    await acceptInvite(stranger, invite);
    assert.equal(await readStatus(stranger, group), 'active');
});

test('the landing page shows the code and the escaped group name', async () => {
    const { invite } = await createInvitedGroup({ name: '<b>Bold</b> Club', areaLabel: '<i>Quay</i>' });
    const pageHtml = await (await fetch(invite.url)).text();
    assert.ok(pageHtml.includes(formatInviteCode(invite.code)));
    assert.match(pageHtml, /Bold.* Club/);
    assert.doesNotMatch(pageHtml, /<[bi]>/);
});

test('the icon font of the landing page needs no session', async () => {
    const { invite } = await createInvitedGroup();
    const pageHtml = await (await fetch(invite.url)).text();
    const response = await server.anonymous.fetchResponse(pageHtml.match(/src: url\((.+?)\)/)[1]);
    assert.equal(response.headers.get('content-type'), 'font/ttf');
});

test('a code works on its seventh day', async () => {
    const { invite } = await createInvitedGroup();
    server.clock.advanceBy(6.9 * DAY_MS);
    assert.equal((await acceptInvite(stranger, invite)).status, 'joined');
});

test('a code expires after seven days', async () => {
    const { invite } = await createInvitedGroup();
    server.clock.advanceBy(7 * DAY_MS);
    await assert.rejects(acceptInvite(stranger, invite), { message: 'Invite expired — ask for a new one.' });
});

test('a second person reads that a code is used and can ask to join', async () => {
    const { group, invite } = await createInvitedGroup();
    await acceptInvite(friend, invite);
    await assert.rejects(acceptInvite(stranger, invite), { code: 'invite_used' });
    assert.equal((await joinGroup(stranger, group)).membershipStatus, 'requested');
});

test('the person who used a code is sent to the group when they open it again', async () => {
    const { group, invite } = await createInvitedGroup();
    await acceptInvite(friend, invite);
    const { status, targetId } = await friend.get(`/invites/${invite.code}`);
    assert.deepEqual({ status, targetId }, { status: 'joined', targetId: group.id });
});

test('a removed member cannot use their code again', async () => {
    const { group, invite } = await createInvitedGroup();
    await acceptInvite(friend, invite);
    await manageMember(leader, group, friend, 'remove');
    await assert.rejects(acceptInvite(friend, invite), { code: 'invite_used' });
});

test('simultaneous redemptions of one code admit one person', async () => {
    const { group, invite } = await createInvitedGroup();
    const invitees = await createMembers(server, 5);
    await Promise.allSettled(invitees.map((invitee) => acceptInvite(invitee, invite)));
    assert.equal((await listMemberIds(leader, group)).length, 2);
});

test('an age refusal does not spend the code', async () => {
    const { invite } = await createInvitedGroup();
    await assert.rejects(acceptInvite(await createMember(server, { age: 16 }), invite), { code: 'age_range' });
    assert.equal((await acceptInvite(stranger, invite)).status, 'joined');
});

test('a member who opens a code does not spend it', async () => {
    const { invite } = await createInvitedGroup();
    await acceptInvite(leader, invite);
    assert.equal((await server.anonymous.get(`/invites/${invite.code}/preview`)).status, 'open');
});

test('demoting a co-organiser voids their codes', async () => {
    const group = await createPrivateGroup();
    await addMembers(leader, group, [friend]);
    await manageMember(leader, group, friend, 'promote');
    const invite = await createGroupInvite(friend, group);
    await manageMember(leader, group, friend, 'demote');
    await assert.rejects(acceptInvite(stranger, invite), { code: 'invite_not_found' });
});

test('the reusable link grants nothing', async () => {
    const group = await createPrivateGroup();
    assert.equal((await acceptInvite(stranger, await setLinkEnabled(group, true))).status, 'reusable');
    assert.equal(await readStatus(stranger, group), null);
});

test('a revoked link stays invalid after a new one is created', async () => {
    const group = await createPrivateGroup();
    const revokedLink = await setLinkEnabled(group, true);
    await setLinkEnabled(group, false);
    const newLink = await setLinkEnabled(group, true);
    assert.deepEqual([(await fetch(revokedLink.url)).status, (await fetch(newLink.url)).status], [404, 200]);
});

test('a banned member who follows the reusable link is refused', async () => {
    const group = await createGroup(leader);
    await banFriend(group);
    const { targetId } = await acceptInvite(friend, await setLinkEnabled(group, true));
    await assert.rejects(joinGroup(friend, { id: targetId }), { code: 'banned' });
});

test('a code from before a ban does not lift it', async () => {
    const { group, invite } = await createInvitedGroup();
    await banFriend(group);
    await assert.rejects(acceptInvite(friend, invite), { code: 'banned' });
});

test('a co-organiser’s code does not lift a ban', async () => {
    const group = await createGroup(leader);
    await banFriend(group);
    await joinGroup(stranger, group);
    await manageMember(leader, group, stranger, 'promote');
    await assert.rejects(acceptInvite(friend, await createGroupInvite(stranger, group)), { code: 'banned' });
});

test('a new personal invite from the leader lifts a ban', async () => {
    const group = await createPrivateGroup();
    await banFriend(group);
    await inviteBond(group, friend);
    assert.equal((await joinGroup(friend, group)).membershipStatus, 'active');
});

test('an invited bond gets a notice that opens the invite', async () => {
    const group = await createPrivateGroup();
    await inviteBond(group, friend);
    const [notice] = await listNotices(friend, 'group.invited');
    assert.equal((await friend.get(`/${notice.path}`)).targetId, group.id);
});

test('organisers list the invited until the invite expires', async () => {
    const group = await createPrivateGroup();
    await inviteBond(group, friend);
    assert.deepEqual(await listMemberIds(leader, group, { status: 'invited' }), [friend.id]);
    server.clock.advanceBy(8 * DAY_MS);
    assert.deepEqual(await listMemberIds(leader, group, { status: 'invited' }), []);
});

test('a withdrawn invite no longer admits the bond', async () => {
    const group = await createPrivateGroup();
    await inviteBond(group, friend);
    await manageMember(leader, group, friend, 'uninvite');
    assert.equal((await joinGroup(friend, group)).membershipStatus, 'requested');
});

test('only bonds can be invited by id', async () => {
    await assert.rejects(inviteBond(await createPrivateGroup(), stranger), { code: 'not_bonded' });
});

test('leadership cannot pass to someone who is only invited', async () => {
    const group = await createPrivateGroup();
    await inviteBond(group, friend);
    await assert.rejects(manageMember(leader, group, friend, 'make-leader'), { code: 'not_active_member' });
});

test('each pasted address gets one mail with a code of its own', async () => {
    const emails = [generateEmail(), generateEmail()];
    await inviteByEmail(await createPrivateGroup(), `Ann <${emails[0]}>; ${emails[1]}\n${emails[0].toUpperCase()}`);
    const codes = emails.flatMap(server.mailbox.listMailsTo).map((mail) => findLinkedInviteCode(mail.text));
    assert.equal(codes.length, 2);
    assert.equal((await acceptInvite(friend, { code: codes[0] })).status, 'joined');
    assert.equal((await acceptInvite(stranger, { code: codes[1] })).status, 'joined');
});

test('an address is not kept after its mail is sent', async () => {
    await inviteByEmail(await createPrivateGroup(), generateEmail());
    assert.deepEqual(
        await server.context.db.selectFrom('invites').select('id').where('pendingEmail', 'is not', null).execute(),
        [],
    );
});

test('a member who blocked the inviter gets no mail', async () => {
    const blocker = await createMember(server);
    await blocker.post('/blocks', { blockedId: leader.id });
    await inviteByEmail(await createPrivateGroup(), blocker.email);
    assert.deepEqual(server.mailbox.listMailsTo(blocker.email), []);
});

test('invite mails stop at the daily cap', async () => {
    const sender = await createMember(server);
    const group = await createGroup(sender);
    const sendInvites = (count) =>
        sender.post('/invites/emails', {
            targetKind: 'group',
            targetId: group.id,
            addresses: Array.from({ length: count }, generateEmail).join(),
        });
    await sendInvites(100);
    await sendInvites(100);
    await assert.rejects(sendInvites(1), { status: 429 });
});
