import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPlainText, toMentionToken } from '@sevenish/core/chat/mentions';
import { markThreadRead, sendMessage } from '@sevenish/dev/client/messages';
import {
    createConnectedMembers,
    createGroupThread,
    createPrivateThread,
    listMessages,
    waitForMessage,
} from '@sevenish/test/scenarios/chat';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { postLine } from '../../src/chat/posts.js';
import { removeThreadMember, setThreadMember } from '../../src/chat/threads.js';
import { runInTransaction } from '../../src/platform/database/transactions.js';
import { runHooks } from '../../src/platform/registry.js';

const server = await startSuiteServer();
const [leader, member, customer] = await createConnectedMembers(server, ['Lena', 'Max', 'Cora']);

server.context.registry.getEntries('lineKinds')['test.left'] = ({ personName }) => `${personName} left`;

const getNames = (page) => page.items.map((item) => item.person.displayName);
const silenceMember = (threadId, userId) =>
    leader.put(`/threads/${threadId}/members/${userId}/silence`, { isSilenced: true });

/** Returns a thread in which `customer` is unlisted, with one delivered message from `member`. */
async function createClub() {
    const threadId = await createGroupThread(server, {
        moderator: leader,
        members: [member],
        unlistedMembers: [customer],
    });
    const message = await sendMessage(member.socket, threadId, 'Hello');
    await waitForMessage(leader.socket, message);
    return { threadId, message };
}

/** Returns, as JSON, every event that `member` has been sent up to now. */
async function getMemberEventsJson(threadId) {
    await waitForMessage(member.socket, await sendMessage(leader.socket, threadId, toMentionToken(member.id)));
    return JSON.stringify(member.socket.events);
}

test("a moderator deletes a member's message", async () => {
    const { message } = await createClub();
    const deleted = await leader.delete(`/messages/${message.id}`);
    assert.deepEqual([deleted.body, deleted.deletedAt !== null], ['', true]);
});

test('a silenced member cannot post, edit or react', async () => {
    const { threadId, message } = await createClub();
    await silenceMember(threadId, member.id);
    await assert.rejects(sendMessage(member.socket, threadId, 'But'), { code: 'silenced' });
    await assert.rejects(member.patch(`/messages/${message.id}`, { body: 'But' }), { code: 'silenced' });
    await assert.rejects(member.put(`/messages/${message.id}/reaction`, { emoji: '👎' }), { code: 'silenced' });
});

test('leaving and joining again does not end a silence', async () => {
    const { threadId } = await createClub();
    await silenceMember(threadId, member.id);
    await runInTransaction(server.context, async (tx) => {
        await removeThreadMember(tx, { threadId, userId: member.id });
        await setThreadMember(tx, { threadId, userId: member.id });
    });
    assert.equal((await member.get(`/threads/${threadId}`)).canPost, false);
});

test('a moderator cannot be silenced', async () => {
    const { threadId } = await createClub();
    await assert.rejects(silenceMember(threadId, leader.id), { code: 'moderator_not_silenceable' });
});

test('with announcements only, just moderators post', async () => {
    const { threadId } = await createClub();
    await leader.put(`/threads/${threadId}/announcements-only`, { isAnnouncementsOnly: true });
    await assert.rejects(sendMessage(member.socket, threadId, 'Me too'), { code: 'announcements_only' });
    assert.equal((await sendMessage(leader.socket, threadId, 'Courts are closed')).seq, 2);
});

test('a member cannot moderate', async () => {
    const { threadId, message } = await createClub();
    const requests = [
        member.put(`/threads/${threadId}/announcements-only`, { isAnnouncementsOnly: true }),
        member.put(`/threads/${threadId}/members/${customer.id}/silence`, { isSilenced: true }),
        member.put(`/messages/${message.id}/pin`, { isPinned: true }),
    ];
    await Promise.all(requests.map((request) => assert.rejects(request, { status: 403 })));
});

test('a member who asked for deletion reads Deleted user and cannot be written to', async () => {
    const [leaver] = await createConnectedMembers(server, ['Leaver']);
    const threadId = await createPrivateThread(server, member, leaver);
    await waitForMessage(leaver.socket, await sendMessage(member.socket, threadId, 'Hello'));
    await runInTransaction(server.context, async (tx) => {
        await tx.db.updateTable('users').set({ deletionRequestedAt: new Date() }).where('id', '=', leaver.id).execute();
        await runHooks(tx, 'user.changed', { userId: leaver.id });
    });
    assert.equal((await member.get(`/threads/${threadId}`)).title, 'Deleted user');
    await assert.rejects(sendMessage(member.socket, threadId, 'Hello?'), { code: 'partner_gone' });
});

test('only moderators see an unlisted member in the member list', async () => {
    const { threadId } = await createClub();
    assert.deepEqual(getNames(await member.get(`/threads/${threadId}/members`)), ['Lena', 'Max']);
    assert.deepEqual(getNames(await leader.get(`/threads/${threadId}/members`)), ['Lena', 'Cora', 'Max']);
});

test('the member list leaves out someone who has blocked the viewer', async () => {
    const [blocker] = await createConnectedMembers(server, ['Blocker']);
    const threadId = await createGroupThread(server, { moderator: leader, members: [member, blocker] });
    await blocker.post('/blocks', { blockedId: member.id });
    assert.deepEqual(getNames(await member.get(`/threads/${threadId}/members`)), ['Lena', 'Max']);
});

test('the member list continues on the next page', async () => {
    const { threadId } = await createClub();
    const { nextCursor } = await leader.get(`/threads/${threadId}/members`, { limit: 2 });
    assert.deepEqual(getNames(await leader.get(`/threads/${threadId}/members`, { cursor: nextCursor })), ['Max']);
});

test("only moderators see an unlisted member's read mark", async () => {
    const { threadId, message } = await createClub();
    await markThreadRead(customer.socket, threadId);
    assert.deepEqual(getNames(await leader.get(`/messages/${message.id}/readers`)), ['Cora']);
    assert.deepEqual(getNames(await member.get(`/messages/${message.id}/readers`)), []);
    assert.equal((await member.get(`/threads/${threadId}`)).othersReadSeq, 0);
    assert.ok(!(await getMemberEventsJson(threadId)).includes(customer.id));
});

test("only moderators see an unlisted member's reaction", async () => {
    const { threadId, message } = await createClub();
    await customer.put(`/messages/${message.id}/reaction`, { emoji: '👍' });
    const event = await leader.socket.waitForEvent('message.changed', (changed) => changed.message.id === message.id);
    assert.deepEqual(event.message.reactions, [{ emoji: '👍', userIds: [customer.id] }]);
    assert.deepEqual((await listMessages(member, threadId))[0].reactions, []);
    assert.ok(!(await getMemberEventsJson(threadId)).includes(customer.id));
});

test('only moderators see an unlisted member typing', async () => {
    const { threadId } = await createClub();
    customer.socket.send({ type: 'thread.typing', threadId });
    const { person } = await leader.socket.waitForEvent('thread.typing', (event) => event.threadId === threadId);
    assert.equal(person.displayName, 'Cora');
    assert.ok(!(await getMemberEventsJson(threadId)).includes(customer.id));
});

test('a mention of an unlisted member names them only to themselves and moderators', async () => {
    const { threadId } = await createClub();
    const message = await sendMessage(leader.socket, threadId, `Thanks ${toMentionToken(customer.id)}`);
    assert.equal(getPlainText((await waitForMessage(customer.socket, message)).message), 'Thanks @Cora');
    assert.equal((await waitForMessage(member.socket, message)).message.body, 'Thanks @member');
});

test('only moderators see a line about an unlisted member, even after they left', async () => {
    const { threadId } = await createClub();
    await runInTransaction(server.context, async (tx) => {
        await removeThreadMember(tx, { threadId, userId: customer.id });
        await postLine(tx, { threadId, kind: 'test.left', userId: customer.id });
    });
    const { kind, body, senderId } = (await listMessages(member, threadId)).at(-1);
    assert.deepEqual({ kind, body, senderId }, { kind: 'hidden', body: '', senderId: null });
    assert.equal((await listMessages(leader, threadId)).at(-1).body, 'Cora left');
});
