import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendMessage, sendMessageAs } from '@sevenish/dev/client/messages';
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
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const [leader, ann, bo, cy, dee] = await Promise.all(
    ['Lena', 'Ann', 'Bo', 'Cy', 'Dee'].map((displayName) => createMember(server, { displayName })),
);

async function createGroupOf(members, overrides) {
    const group = await createGroup(leader, overrides);
    await addMembers(leader, group, members);
    return group;
}

const leaveGroup = (member, group) => member.post(`/groups/${group.id}/leave`);

const listGroupNotices = async (member, group, kind) =>
    (await listNotices(member, kind)).filter((notice) => notice.path.includes(group.id));

/** Each prepares one way into `group` and returns the function that completes it. */
const ADMISSIONS = {
    join: { type: 'public', prepare: async (group, member) => () => joinGroup(member, group) },
    approval: {
        type: 'private',
        async prepare(group, member) {
            await joinGroup(member, group);
            return () => manageMember(leader, group, member, 'approve');
        },
    },
    invite: {
        type: 'private',
        async prepare(group, member) {
            const invite = await createGroupInvite(leader, group);
            return () => acceptInvite(member, invite);
        },
    },
};

async function runSimultaneously(operations) {
    const results = await Promise.allSettled(operations.map((operation) => operation()));
    return results.map((result) => result.reason?.code ?? 'success').sort();
}

for (const [name, { type, prepare }] of Object.entries(ADMISSIONS)) {
    test(`${name}: simultaneous admissions fill the last place once`, async () => {
        const group = await createGroup(leader, { type, maxMembers: 2 });
        const admissions = await Promise.all([ann, bo, cy, dee].map((member) => prepare(group, member)));
        assert.deepEqual(await runSimultaneously(admissions), ['group_full', 'group_full', 'group_full', 'success']);
    });

    test(`${name}: the age range at the time of admission applies`, async () => {
        const group = await createGroup(leader, { type });
        const admit = await prepare(group, ann);
        await leader.patch(`/groups/${group.id}`, { maxAge: 25 });
        await assert.rejects(admit(), { message: 'This group is for ages 18–25.' });
    });
}

test('simultaneous joins, approvals and invites share one size limit', async () => {
    const group = await createGroup(leader, { type: 'private', maxMembers: 3 });
    const members = await createMembers(server, 6);
    const ways = Object.values(ADMISSIONS);
    const admissions = await Promise.all(
        members.map((member, index) => ways[index % ways.length].prepare(group, member)),
    );
    await leader.patch(`/groups/${group.id}`, { type: 'public' });
    await runSimultaneously(admissions);
    assert.equal((await listMemberIds(leader, group)).length, 3);
});

test('a repeated join succeeds and takes one place', async () => {
    const group = await createGroup(leader, { maxMembers: 2 });
    const join = () => joinGroup(ann, group);
    assert.deepEqual(await runSimultaneously([join, join]), ['success', 'success']);
});

test('a request reaches the leader with its note', async () => {
    const group = await createGroup(leader, { type: 'private' });
    await joinGroup(ann, group, { note: 'I have a net.' });
    const { items } = await leader.get(`/groups/${group.id}/members`, { status: 'requested' });
    assert.equal(items[0].requestNote, 'I have a net.');
});

test('withdrawing a request withdraws its notice', async () => {
    const group = await createGroup(leader, { type: 'private' });
    await joinGroup(ann, group);
    assert.equal((await listGroupNotices(leader, group, 'group.requested')).length, 1);
    await leaveGroup(ann, group);
    assert.deepEqual(await listGroupNotices(leader, group, 'group.requested'), []);
});

test('an approved member is notified', async () => {
    const group = await createGroupOf([ann], { type: 'private' });
    const [notice] = await listGroupNotices(ann, group, 'group.approved');
    assert.equal(notice.text, "You're in! Welcome to Harbour Tennis");
});

test('the leader can leave only after handing over', async () => {
    const group = await createGroupOf([ann]);
    await assert.rejects(leaveGroup(leader, group), { code: 'leader_must_hand_over' });
    await manageMember(leader, group, ann, 'make-leader');
    assert.equal((await leaveGroup(leader, group)).leaderId, ann.id);
});

test('a group only for under-18s cannot be handed over to an adult', async () => {
    const minor = await createMember(server, { age: 16 });
    const group = await createGroup(minor, { minAge: 13 });
    await joinGroup(ann, group);
    await minor.patch(`/groups/${group.id}`, { maxAge: 17 });
    await assert.rejects(manageMember(minor, group, ann, 'make-leader'), { code: 'only_for_minors' });
});

test('a handover and the successor’s departure cannot both succeed', async () => {
    const group = await createGroupOf([ann]);
    const outcomes = await runSimultaneously([
        () => manageMember(leader, group, ann, 'make-leader'),
        () => leaveGroup(ann, group),
    ]);
    assert.equal(outcomes.filter((outcome) => outcome === 'success').length, 1);
});

test('a co-organiser removes members, but neither the leader nor another co-organiser', async () => {
    const group = await createGroupOf([ann, bo, cy]);
    await manageMember(leader, group, ann, 'promote');
    await manageMember(leader, group, bo, 'promote');
    await runSimultaneously([leader, bo, cy].map((target) => () => manageMember(ann, group, target, 'remove')));
    assert.deepEqual(await listMemberIds(leader, group), [leader.id, ann.id, bo.id]);
});

test('an ordinary member cannot approve a request', async () => {
    const group = await createGroupOf([ann], { type: 'private' });
    await joinGroup(bo, group);
    await assert.rejects(manageMember(ann, group, bo, 'approve'), { status: 403 });
});

test('a co-organiser who leaves and rejoins is an ordinary member', async () => {
    const group = await createGroupOf([ann]);
    await manageMember(leader, group, ann, 'promote');
    await leaveGroup(ann, group);
    assert.equal((await joinGroup(ann, group)).role, 'member');
});

test('a banned member can join once the ban is lifted', async () => {
    const group = await createGroupOf([ann]);
    await manageMember(leader, group, ann, 'ban');
    assert.equal((await readGroup(ann, group)).isBanned, true);
    await manageMember(leader, group, ann, 'unban');
    assert.equal((await joinGroup(ann, group)).role, 'member');
});

test('each membership change writes a log entry', async () => {
    const group = await createGroupOf([ann], { type: 'private' });
    await manageMember(leader, group, ann, 'promote');
    await manageMember(leader, group, ann, 'ban');
    const entries = await server.context.db
        .selectFrom('logEntries')
        .select(['action', 'actorId'])
        .where((eb) => eb.and({ groupId: group.id, targetId: ann.id }))
        .orderBy('seq')
        .execute();
    assert.deepEqual(entries, [
        { action: 'member.requested', actorId: ann.id },
        { action: 'member.approved', actorId: leader.id },
        { action: 'member.roleChanged', actorId: leader.id },
        { action: 'member.banned', actorId: leader.id },
    ]);
});

test('a new member can post in the group’s thread', async () => {
    const { threadId } = await joinGroup(ann, await createGroup(leader));
    assert.equal((await sendMessageAs(ann, threadId, 'Hello')).body, 'Hello');
});

test('joining and leaving add quiet lines to the thread', async () => {
    const group = await createGroupOf([ann]);
    await leaveGroup(ann, group);
    const { items } = await leader.get(`/threads/${group.threadId}/messages`);
    const lines = items.toSorted((left, right) => left.seq - right.seq).map((message) => message.body);
    assert.deepEqual(lines, ['Lena started the group', 'Ann joined', 'Ann left']);
});

test('a removed member’s open socket can no longer post', async (t) => {
    const group = await createGroupOf([ann]);
    const socket = await ann.openSocket();
    t.after(() => socket.close());
    await sendMessage(socket, group.threadId, 'Before');
    await manageMember(leader, group, ann, 'remove');
    await assert.rejects(sendMessage(socket, group.threadId, 'After'), { status: 404 });
});

test('renaming a group renames its thread', async () => {
    const group = await createGroup(leader);
    await leader.patch(`/groups/${group.id}`, { name: 'Net Gains' });
    assert.equal((await leader.get(`/threads/${group.threadId}`)).title, 'Net Gains');
});

test('closing a group closes its thread', async () => {
    const group = await createGroupOf([ann]);
    await leader.post(`/groups/${group.id}/close`);
    await assert.rejects(ann.get(`/threads/${group.threadId}`), { status: 404 });
});
