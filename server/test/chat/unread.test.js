import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toMentionToken } from '@sevenish/core/chat/mentions';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@sevenish/core/common/durations';
import { markThreadRead, sendMessage } from '@sevenish/dev/client/messages';
import {
    createConnectedMembers,
    createGroupThread,
    createPrivateThread,
    listMessages,
    sendNumberedMessages,
} from '@sevenish/test/scenarios/chat';
import { createMembers } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { sql } from 'kysely';
import { setThreadMember } from '../../src/chat/threads.js';
import { runInTransaction } from '../../src/platform/database/transactions.js';

const server = await startSuiteServer();

async function createClub() {
    const [ana, ben] = await createConnectedMembers(server, ['Ana', 'Ben']);
    return { ana, ben, threadId: await createGroupThread(server, { moderator: ana, members: [ben] }) };
}

const getUnreadCount = async (member, threadId) => (await member.get(`/threads/${threadId}`)).unreadCount;

async function runNoticeJobs() {
    server.clock.advanceBy(5 * SECOND_MS);
    await server.runDueJobs();
}

async function listNoticeTexts(member) {
    await runNoticeJobs();
    return (await listNotices(member)).map((notice) => notice.text);
}

test('threads are listed by their latest message, across pages', async () => {
    const { ana, ben, threadId } = await createClub();
    await createPrivateThread(server, ana, ben);
    await sendMessage(ana.socket, threadId, 'Latest');
    const firstPage = await ben.get('/threads', { limit: 1 });
    const secondPage = await ben.get('/threads', { limit: 1, cursor: firstPage.nextCursor });
    assert.deepEqual([firstPage.items[0].title, secondPage.items[0].title], ['Redland Tennis', 'Ana']);
});

test('with three unread and the newest deleted, two are unread, and none after opening', async () => {
    const { ana, ben, threadId } = await createClub();
    const messages = await sendNumberedMessages(ana.socket, threadId, 3);
    await ana.delete(`/messages/${messages[2].id}`);
    assert.equal(await getUnreadCount(ben, threadId), 2);
    await markThreadRead(ben.socket, threadId);
    assert.equal(await getUnreadCount(ben, threadId), 0);
});

test("a member's own messages are not unread", async () => {
    const { ana, threadId } = await createClub();
    await sendMessage(ana.socket, threadId, 'Mine');
    assert.equal(await getUnreadCount(ana, threadId), 0);
});

test('a read mark never moves back', async () => {
    const { ana, ben, threadId } = await createClub();
    await sendNumberedMessages(ana.socket, threadId, 3);
    await markThreadRead(ben.socket, threadId, 2);
    await markThreadRead(ben.socket, threadId, 1);
    assert.equal(await getUnreadCount(ben, threadId), 1);
});

test('a read mark cannot cover future messages', async () => {
    const { ana, ben, threadId } = await createClub();
    await markThreadRead(ben.socket, threadId, 1000);
    await sendMessage(ana.socket, threadId, 'New');
    assert.equal(await getUnreadCount(ben, threadId), 1);
});

test('the author learns who has read a message', async () => {
    const { ana, ben, threadId } = await createClub();
    const message = await sendMessage(ana.socket, threadId, 'Seen?');
    await markThreadRead(ben.socket, threadId);
    const event = await ana.socket.waitForEvent('thread.read');
    const { items: readers } = await ana.get(`/messages/${message.id}/readers`);
    assert.deepEqual(event, { type: 'thread.read', threadId, userId: ben.id, seq: 1 });
    assert.deepEqual(
        readers.map((reader) => reader.id),
        [ben.id],
    );
});

test('a new member sees the history with nothing unread', async () => {
    const { ana, threadId } = await createClub();
    const [newcomer] = await createConnectedMembers(server, ['Newcomer']);
    await sendNumberedMessages(ana.socket, threadId, 3);
    await runInTransaction(server.context, (tx) => setThreadMember(tx, { threadId, userId: newcomer.id }));
    assert.equal((await listMessages(newcomer, threadId)).length, 3);
    assert.equal(await getUnreadCount(newcomer, threadId), 0);
});

test('a burst of messages leaves one notice, with the newest text', async () => {
    const { ana, ben, threadId } = await createClub();
    await sendNumberedMessages(ana.socket, threadId, 3);
    assert.deepEqual(await listNoticeTexts(ben), ['Ana in Redland Tennis: 3']);
});

/** Returns a thread of twelve in which `ben` was notified of a message and has read it. */
async function createLargeClub() {
    const [ana, ben] = await createConnectedMembers(server, ['Ana', 'Ben']);
    const threadId = await createGroupThread(server, {
        moderator: ana,
        members: [ben, ...(await createMembers(server, 10))],
    });
    await sendMessage(ana.socket, threadId, 'First');
    await runNoticeJobs();
    await markThreadRead(ben.socket, threadId);
    return { ana, ben, threadId };
}

test('a large thread notifies at most once a minute', async () => {
    const { ana, ben, threadId } = await createLargeClub();
    await sendMessage(ana.socket, threadId, 'Second');
    assert.deepEqual(await listNoticeTexts(ben), []);
    server.clock.advanceBy(MINUTE_MS);
    assert.deepEqual(await listNoticeTexts(ben), ['Ana in Redland Tennis: Second']);
});

test('a mention in a large thread does not wait for that minute', async () => {
    const { ana, ben, threadId } = await createLargeClub();
    await sendMessage(ana.socket, threadId, toMentionToken(ben.id));
    assert.deepEqual(await listNoticeTexts(ben), ['Ana mentioned you in Redland Tennis: @Ben']);
});

test('a message whose notice job was lost still gets its notice', async () => {
    const { ana, ben, threadId } = await createClub();
    await sendMessage(ana.socket, threadId, 'Tonight?');
    await sql`SELECT graphile_worker.remove_job(${`new-messages:${threadId}`})`.execute(server.context.db);
    await server.runJob('enqueueMissedMessageProcessing');
    assert.deepEqual(await listNoticeTexts(ben), ['Ana in Redland Tennis: Tonight?']);
});

test('reading a thread withdraws its notice', async () => {
    const { ana, ben, threadId } = await createClub();
    await sendMessage(ana.socket, threadId, 'Tonight?');
    await runNoticeJobs();
    await markThreadRead(ben.socket, threadId);
    assert.deepEqual(await listNoticeTexts(ben), []);
});

test('deleting the only unread message withdraws its notice', async () => {
    const { ana, ben, threadId } = await createClub();
    const message = await sendMessage(ana.socket, threadId, 'Wrong chat');
    await runNoticeJobs();
    await ana.delete(`/messages/${message.id}`);
    assert.deepEqual(await listNoticeTexts(ben), []);
});

test('a muted thread notifies of mentions only', async () => {
    const { ana, ben, threadId } = await createClub();
    await ben.put(`/threads/${threadId}/mute`, { isMuted: true });
    await sendMessage(ana.socket, threadId, `${toMentionToken(ben.id)} can you play?`);
    await sendMessage(ana.socket, threadId, 'Anyone else?');
    assert.deepEqual(await listNoticeTexts(ben), ['Ana mentioned you in Redland Tennis: @Ben can you play?']);
});

test("a blocked person's messages and mentions are silent", async () => {
    const { ana, ben, threadId } = await createClub();
    await ben.post('/blocks', { blockedId: ana.id });
    await sendMessage(ana.socket, threadId, `${toMentionToken(ben.id)} hello`);
    const { unreadCount, hasUnreadMention, blockedUserIds } = await ben.get(`/threads/${threadId}`);
    assert.deepEqual([unreadCount, hasUnreadMention, blockedUserIds], [0, false, [ana.id]]);
    assert.deepEqual(await listNoticeTexts(ben), []);
});

test('a message left unread goes into the e-mail digest', async () => {
    const { ana, ben, threadId } = await createClub();
    await sendMessage(ana.socket, threadId, 'Tonight?');
    await runNoticeJobs();
    server.clock.advanceBy(2 * HOUR_MS);
    await server.runJob('enqueueDigestMails');
    await server.runDueJobs();
    assert.match(server.mailbox.listMailsTo(ben.email).at(-1).text, /Ana in Redland Tennis/);
});
