import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBond } from '@sevenish/test/scenarios/bonds';
import { listMessages } from '@sevenish/test/scenarios/chat';
import {
    answerEvent,
    answerEventForAll,
    cancelEvent,
    createEvent,
    editEvent,
    getEvent,
    listAttendeeNames,
} from '@sevenish/test/scenarios/events';
import { addMembers, createGroup, createGroupWithMembers, manageMember } from '@sevenish/test/scenarios/groups';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const host = await createMember(server, { displayName: 'Hana Host' });
const stranger = await createMember(server, { displayName: 'Stan Stranger' });
const teen = await createMember(server, { displayName: 'Tia Teen', age: 16 });

const assertHidden = (member, event) => assert.rejects(getEvent(member, event), { status: 404 });

const blockMember = (blocker, blocked) => blocker.post('/blocks', { blockedId: blocked.id });

const createInviteLink = (inviter, event) => inviter.post('/invites', { targetKind: 'event', targetId: event.id });

const acceptInvite = (member, { code }) => member.post(`/invites/${code}/accept`);

async function listThreadMemberNames(member, threadId) {
    const { items } = await member.get(`/threads/${threadId}/members`);
    return items.map(({ person }) => person.displayName).toSorted();
}

async function createBusinessEvent() {
    const owner = await createMember(server, { displayName: 'Olga Owner' });
    await owner.put('/me/business', { name: 'Harbour Coaching', category: 'Sports coaching', country: 'GB' });
    const group = await createGroup(owner, { type: 'business' });
    const customers = await createMembers(server, 2);
    await addMembers(owner, group, customers);
    const event = await createEvent(owner, { groupId: group.id, visibility: 'public', isHostGoing: true });
    await answerEventForAll([...customers, stranger], event, 'going');
    return { owner, customers, event };
}

test('an event is not public unless the host chooses it', async () => {
    await assertHidden(stranger, await createEvent(host, { visibility: undefined }));
});

test('only a host edits or cancels', async () => {
    const event = await createEvent(host);
    await assert.rejects(editEvent(stranger, event, { title: 'Mine' }), { status: 403 });
    await assert.rejects(cancelEvent(stranger, event), { status: 403 });
});

test("a group's event takes the group's hobby and ages", async () => {
    const { group, members } = await createGroupWithMembers(server, 1, { hobby: 'Chess', minAge: 21, maxAge: 40 });
    const { hobby, minAge, maxAge } = await createEvent(members[0], { groupId: group.id, minAge: 13 });
    assert.deepEqual([hobby.name, minAge, maxAge], ['Chess', 21, 40]);
});

test('a leader can restrict creating events to organisers', async () => {
    const { group, members } = await createGroupWithMembers(server, 1, { membersCreateEvents: false });
    await assert.rejects(createEvent(members[0], { groupId: group.id }), { status: 403 });
});

test("a group's page lists only the events that the viewer may see", async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 1);
    for (const visibility of ['public', 'group', 'invited']) {
        await createEvent(leader, { groupId: group.id, title: visibility, visibility });
    }
    const listTitles = async (viewer) =>
        (await viewer.get(`/groups/${group.id}/events`)).items.map(({ title }) => title).toSorted();
    assert.deepEqual(await listTitles(stranger), ['public']);
    assert.deepEqual(await listTitles(members[0]), ['group', 'public']);
});

test('a member removed from the group loses their place and their access', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 1);
    const event = await createEvent(leader, { groupId: group.id });
    await answerEvent(members[0], event);
    await manageMember(leader, group, members[0], 'remove');
    await assertHidden(members[0], event);
    assert.equal((await getEvent(leader, event)).goingCount, 0);
});

test("a change to a group's ages reaches its events", async () => {
    const group = await createGroup(host);
    const event = await createEvent(host, { groupId: group.id, frequency: 'weekly' });
    await host.patch(`/groups/${group.id}`, { minAge: 25 });
    assert.equal((await getEvent(host, event.series.occurrences.at(-1))).minAge, 25);
});

test('closing a group cancels its events', async () => {
    const group = await createGroup(host);
    const event = await createEvent(host, { groupId: group.id });
    await host.post(`/groups/${group.id}/close`);
    assert.equal((await getEvent(host, event)).status, 'cancelled');
});

test('a stranger cannot be invited by id', async () => {
    await assert.rejects(createEvent(host, { inviteeIds: [stranger.id] }), { code: 'cannot_invite' });
});

test('an outsider can answer after accepting an invite link', async () => {
    const event = await createEvent(host, { visibility: 'invited' });
    await acceptInvite(stranger, await createInviteLink(host, event));
    assert.equal((await answerEvent(stranger, event)).myAnswer, 'going');
});

test("an invite link to a series still works after that week's date", async () => {
    const event = await createEvent(host, { visibility: 'invited', frequency: 'weekly' });
    const link = await createInviteLink(host, event);
    server.clock.setNow(event.endsAt);
    await acceptInvite(stranger, link);
    assert.equal((await answerEvent(stranger, event.series.occurrences[1])).myAnswer, 'going');
});

test('the age range refuses an answer', async () => {
    const event = await createEvent(host, { minAge: 18, maxAge: 30 });
    await assert.rejects(answerEvent(teen, event), { message: 'This event is for ages 18–30.' });
});

test('the age range refuses an invite link without spending it', async () => {
    const event = await createEvent(host, { visibility: 'invited' });
    const link = await createInviteLink(host, event);
    await assert.rejects(acceptInvite(teen, link), { code: 'age_range' });
    await acceptInvite(stranger, link);
    assert.equal((await getEvent(stranger, event)).id, event.id);
});

test('an adult cannot host an event only for under-18s', async () => {
    await assert.rejects(createEvent(host, { minAge: 13, maxAge: 17 }), { code: 'only_for_minors' });
});

test('a public event only for under-18s is hidden from adults', async () => {
    await assertHidden(stranger, await createEvent(teen));
});

test('an invite link does not tell its reader when or where under-18s meet', async () => {
    const { code } = await createInviteLink(teen, await createEvent(teen));
    const page = await (await server.anonymous.fetchResponse(`/i/${code}`)).text();
    assert.match(page, /Evening doubles/);
    assert.doesNotMatch(page, /Harbour courts/);
});

test('an under-18 is listed to the host but not to a stranger who also attends', async () => {
    const event = await createEvent(host, { minAge: 13 });
    await answerEventForAll([teen, stranger], event, 'going');
    assert.deepEqual(await listAttendeeNames(host, event), ['Tia Teen', 'Stan Stranger']);
    assert.deepEqual(await listAttendeeNames(stranger, event), ['Stan Stranger']);
    assert.deepEqual(await listThreadMemberNames(stranger, event.threadId), ['Hana Host', 'Stan Stranger']);
});

test('a blocked person does not see the blocker among attendees', async () => {
    const [blocker, blocked] = await createMembers(server, 2);
    const event = await createEvent(host);
    await answerEventForAll([blocker, blocked], event, 'going');
    await blockMember(blocker, blocked);
    assert.deepEqual(await listAttendeeNames(blocked, event), ['Member 2']);
    assert.equal((await getEvent(blocked, event)).previewAttendees.length, 1);
});

test("a blocked person loses their place at the blocker's event and cannot see it", async () => {
    const blocked = await createMember(server);
    const event = await createEvent(host);
    await answerEvent(blocked, event);
    await blockMember(host, blocked);
    await assertHidden(blocked, event);
    assert.equal((await getEvent(host, event)).goingCount, 0);
});

test("a blocked person still sees the blocker's event in a shared group", async () => {
    const { group, members } = await createGroupWithMembers(server, 2);
    const [blocker, blocked] = members;
    await blockMember(blocker, blocked);
    const event = await createEvent(blocker, { groupId: group.id });
    assert.deepEqual((await getEvent(blocked, event)).hosts, []);
});

test('a blocked person cannot invite the blocker', async () => {
    const { members } = await createGroupWithMembers(server, 2);
    const [blocker, blocked] = members;
    await blockMember(blocker, blocked);
    await assert.rejects(createEvent(blocked, { inviteeIds: [blocker.id] }), { code: 'cannot_invite' });
});

test('customers do not see one another among attendees, and the owner sees all', async () => {
    const { owner, customers, event } = await createBusinessEvent();
    assert.deepEqual(await listAttendeeNames(customers[0], event), ['Olga Owner', 'Member 1']);
    assert.equal((await listAttendeeNames(owner, event)).length, 4);
});

test("customers do not see one another in the event's thread", async () => {
    const { customers, event } = await createBusinessEvent();
    assert.deepEqual(await listThreadMemberNames(customers[0], event.threadId), ['Member 1', 'Olga Owner']);
});

test("a group's event appears in the group's thread as a card, and its changes as quiet lines", async () => {
    const group = await createGroup(host);
    const event = await createEvent(host, { groupId: group.id });
    await cancelEvent(host, event, { reason: 'Rain' });
    const [cardMessage, line] = (await listMessages(host, group.threadId)).slice(-2);
    assert.deepEqual(cardMessage.card, { kind: 'event', id: event.id });
    assert.match(line.body, /^Evening doubles .* is cancelled: Rain$/);
});

test('an event outside a group has a thread for those taking part', async () => {
    const event = await createEvent(host);
    assert.equal((await getEvent(stranger, event)).threadId, null);
    assert.equal((await answerEvent(stranger, event, 'maybe')).threadId, event.threadId);
    await answerEvent(stranger, event, 'no');
    await assert.rejects(listMessages(stranger, event.threadId), { status: 404 });
});

test("a group's event gets its own thread once an outsider is invited", async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 1);
    const event = await createEvent(leader, { groupId: group.id });
    await answerEvent(members[0], event);
    await createBond(leader, stranger);
    await leader.post(`/events/${event.id}/invitees`, { userIds: [stranger.id] });
    const { threadId } = await answerEvent(stranger, event);
    assert.notEqual(threadId, group.threadId);
    assert.deepEqual(await listThreadMemberNames(stranger, threadId), ['Lena Leader', 'Member 1', 'Stan Stranger']);
});
