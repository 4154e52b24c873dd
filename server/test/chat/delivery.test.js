import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { ApiClient } from '@sevenish/dev/client/ApiClient';
import { sendMessage } from '@sevenish/dev/client/messages';
import { startLocalServer } from '@sevenish/dev/server/localServer';
import { createBond } from '@sevenish/test/scenarios/bonds';
import {
    createConnectedMembers,
    createGroupThread,
    listMessages,
    listReceivedMessages,
    sendNumberedMessages,
    waitForMessage,
} from '@sevenish/test/scenarios/chat';
import { CITY_CENTER, generateEmail } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { LARGE_AUDIENCE_SIZE } from '../../src/chat/live/ThreadChannel.js';
import { lockThread } from '../../src/chat/threadAccess.js';
import { closeThread, removeThreadMember, updateThread } from '../../src/chat/threads.js';
import { runInTransaction } from '../../src/platform/database/transactions.js';
import { MAX_FRAMES_PER_WINDOW, MAX_PENDING_FRAME_COUNT } from '../../src/platform/live/FloodGuard.js';
import { FLOOD_CLOSE_CODE } from '../../src/platform/live/socketFrames.js';

const server = await startSuiteServer();
const [ana, ben, cleo] = await createConnectedMembers(server, ['Ana', 'Ben', 'Cleo']);

const createRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const getSeqs = (messages) => messages.map((message) => message.seq);
const getBodies = (messages) => messages.map((message) => message.body);

/** After its first message the server has cached the thread's members, so later text goes through batches. */
async function createActiveThread() {
    const threadId = await createGroupThread(server, { moderator: ana, members: [ben, cleo] });
    await waitForMessage(cleo.socket, await sendMessage(ana.socket, threadId, 'Hello'));
    return threadId;
}

test('the ack, the broadcast and the history hold the same message', async () => {
    const threadId = await createActiveThread();
    const acked = await sendMessage(ana.socket, threadId, 'Court 3 at seven');
    const { message: broadcast } = await waitForMessage(ben.socket, acked);
    const stored = (await listMessages(ben, threadId)).at(-1);
    assert.equal(stored.body, 'Court 3 at seven');
    assert.deepEqual([acked, broadcast], [stored, stored]);
});

test('a message sent again after a lost ack is stored once and acked again', async () => {
    const threadId = await createActiveThread();
    const first = await sendMessage(ana.socket, threadId, 'Once');
    const repeat = await sendMessage(ana.socket, threadId, 'Once', { clientId: first.clientId });
    await waitForMessage(ben.socket, await sendMessage(ana.socket, threadId, 'Next'));
    assert.deepEqual(repeat, first);
    assert.deepEqual(getBodies(await listMessages(ben, threadId)), ['Hello', 'Once', 'Next']);
    assert.deepEqual(getBodies(listReceivedMessages(ben.socket, threadId)), ['Hello', 'Once', 'Next']);
});

test('repeats that arrive together are stored once', async () => {
    const threadId = await createActiveThread();
    const clientId = randomUUID();
    await Promise.all([
        sendMessage(ana.socket, threadId, 'Before'),
        ...createRange(1, 3).map(() => sendMessage(ana.socket, threadId, 'Once', { clientId })),
        sendMessage(ana.socket, threadId, 'After'),
    ]);
    assert.deepEqual(getBodies(await listMessages(ben, threadId)), ['Hello', 'Before', 'Once', 'After']);
});

test('concurrent senders produce gapless seqs, delivered in order', async () => {
    const threadId = await createActiveThread();
    await Promise.all([ana, ben].map(({ socket }) => sendNumberedMessages(socket, threadId, 100)));
    await cleo.socket.waitForEvent(
        'message.new',
        ({ message }) => message.threadId === threadId && message.seq === 201,
    );
    assert.deepEqual(getSeqs(listReceivedMessages(cleo.socket, threadId)), createRange(1, 201));
});

test('a reply between text messages keeps its position', async () => {
    const threadId = await createActiveThread();
    const [original] = await listMessages(ana, threadId);
    const sent = await Promise.all([
        sendMessage(ana.socket, threadId, 'One'),
        sendMessage(ana.socket, threadId, 'Two', { replyToId: original.id }),
        sendMessage(ana.socket, threadId, 'Three'),
    ]);
    await waitForMessage(ben.socket, sent.at(-1));
    assert.deepEqual(getBodies(listReceivedMessages(ben.socket, threadId)), ['Hello', 'One', 'Two', 'Three']);
});

test('a refused message does not fail the messages around it', async () => {
    const threadId = await createActiveThread();
    const results = await Promise.allSettled([
        sendMessage(ana.socket, threadId, 'One'),
        sendMessage(ana.socket, randomUUID(), 'Unknown thread'),
        sendMessage(ana.socket, threadId, 'x'.repeat(2001)),
        sendMessage(ana.socket, threadId, ' \n '),
        sendMessage(ana.socket, threadId, 'Unknown original', { replyToId: randomUUID() }),
        sendMessage(ana.socket, threadId, 'Two'),
    ]);
    const outcomes = results.map((result) => result.value?.seq ?? result.reason.code);
    assert.deepEqual(outcomes, [2, 'not_found', 'invalid_input', 'invalid_input', 'invalid_input', 3]);
});

test('a locked thread does not hold up other threads', async () => {
    const [lockedThreadId, otherThreadId] = [await createActiveThread(), await createActiveThread()];
    const { waitingSend, otherMessage } = await runInTransaction(server.context, async (tx) => {
        await lockThread(tx, lockedThreadId);
        return {
            waitingSend: sendMessage(ana.socket, lockedThreadId, 'Waits'),
            otherMessage: await sendMessage(ana.socket, otherThreadId, 'Passes'),
        };
    });
    assert.deepEqual(getSeqs([otherMessage, await waitingSend]), [2, 2]);
});

test('a message keeps its meetup', async () => {
    const { threadId } = await createBond(ana, ben);
    const meetup = { point: CITY_CENTER, label: 'Redland Green', at: new Date(Date.now() + 1e8).toISOString() };
    const { message } = await waitForMessage(ben.socket, await sendMessage(ana.socket, threadId, '', { meetup }));
    assert.deepEqual(message.meetup, meetup);
});

test('a member who is removed while connected cannot send', async () => {
    const threadId = await createActiveThread();
    await runInTransaction(server.context, (tx) => removeThreadMember(tx, { threadId, userId: ben.id }));
    await assert.rejects(sendMessage(ben.socket, threadId, 'Still here?'), { status: 404 });
});

test('a member who is removed while connected receives nothing more', async () => {
    const threadId = await createActiveThread();
    await runInTransaction(server.context, (tx) => removeThreadMember(tx, { threadId, userId: ben.id }));
    await waitForMessage(cleo.socket, await sendMessage(ana.socket, threadId, 'After the removal'));
    await ben.socket.waitForRoundTrip();
    assert.deepEqual(getBodies(listReceivedMessages(ben.socket, threadId)), ['Hello']);
});

test('a closed thread is hidden and refuses messages', async () => {
    const threadId = await createActiveThread();
    await runInTransaction(server.context, (tx) => closeThread(tx, threadId));
    await assert.rejects(sendMessage(ana.socket, threadId, 'Anyone?'), { status: 404 });
    await assert.rejects(listMessages(ana, threadId), { status: 404 });
    assert.ok((await ana.get('/threads')).items.every((thread) => thread.id !== threadId));
});

async function insertThreadMembers(threadId, count) {
    const { db, clock } = server.context;
    const profile = { displayName: 'Member', termsAcceptedAt: clock.getNow(), createdAt: clock.getNow() };
    const users = createRange(1, count).map(() => ({ ...profile, id: randomUUID(), email: generateEmail() }));
    await db.insertInto('users').values(users).execute();
    await db
        .insertInto('threadMemberships')
        .values(users.map((user) => ({ threadId, userId: user.id })))
        .execute();
}

test('a burst of changes to a large thread is announced once', async () => {
    const threadId = await createActiveThread();
    await insertThreadMembers(threadId, LARGE_AUDIENCE_SIZE);
    await updateThread(server.context, { threadId });
    await waitForMessage(ben.socket, await sendMessage(ana.socket, threadId, 'Welcome, all'));
    const socket = await ben.openSocket();

    await Promise.all(['One', 'Two', 'Three'].map((title) => updateThread(server.context, { threadId, title })));

    await socket.waitForEvent('thread.changed');
    await socket.waitForRoundTrip();
    assert.deepEqual(socket.listEvents('thread.changed'), [{ type: 'thread.changed', threadId }]);
});

test('a client at 10 that missed 120 messages gets 11 to 130 in pages of 50', async () => {
    const threadId = await createActiveThread();
    await sendNumberedMessages(ana.socket, threadId, 129);
    const pages = [];
    do {
        pages.push(await ben.get(`/threads/${threadId}/changes`, { since: 10, cursor: pages.at(-1)?.nextCursor }));
    } while (pages.at(-1).nextCursor);
    const pageSeqs = pages.map((page) => getSeqs(page.items));
    assert.deepEqual(pageSeqs, [createRange(11, 60), createRange(61, 110), createRange(111, 130)]);
});

test('two server processes deliver one thread in one order', async (testContext) => {
    const { databaseUrl, filesDirectory } = server.context.settings;
    const secondServer = await startLocalServer({
        variables: { DATABASE_URL: databaseUrl, FILES_DIR: filesDirectory },
    });
    testContext.after(() => secondServer.close());
    const sockets = [ana.socket, await new ApiClient(secondServer.url, ben.token).openSocket()];
    const threadId = await createActiveThread();

    await Promise.all(sockets.map((socket) => sendNumberedMessages(socket, threadId, 60)));

    for (const socket of sockets) {
        await socket.waitForEvent('message.new', ({ message }) => message.threadId === threadId && message.seq === 121);
        assert.deepEqual(getSeqs(listReceivedMessages(socket, threadId)), createRange(1, 121));
    }
});

test('a socket that floods is refused and dropped, and others carry on', async () => {
    const threadId = await createActiveThread();
    const floodingSocket = await ben.openSocket();
    createRange(0, MAX_FRAMES_PER_WINDOW + MAX_PENDING_FRAME_COUNT).forEach(() =>
        floodingSocket.send({ type: 'ping' }),
    );

    assert.equal((await sendMessage(ana.socket, threadId, 'Unaffected')).seq, 2);
    assert.equal(await floodingSocket.closed, FLOOD_CLOSE_CODE);
    assert.equal(floodingSocket.listEvents('error').at(-1).code, 'rate_limited');
});

test('an oversized frame closes only its own socket', async () => {
    const socket = await ben.openSocket();
    socket.send({ type: 'ping', padding: 'x'.repeat(100_000) });
    await socket.closed;
    await assert.doesNotReject(ben.socket.waitForRoundTrip());
});

test('a socket that stops reading is dropped', async () => {
    const [member] = await createConnectedMembers(server, ['Stalled']);
    member.socket.webSocket.pause();
    const [connection] = server.context.connections.getByUserId(member.id);
    for (let sentMegabytes = 0; sentMegabytes < 64 && connection.isOpen; sentMegabytes += 1) {
        connection.sendEvent({ type: 'pong', padding: 'x'.repeat(1024 * 1024) });
        await setImmediate();
    }
    assert.equal(connection.isOpen, false);
    member.socket.webSocket.terminate();
});

test('a socket that waits for its acks may send any number of messages', async () => {
    const threadId = await createGroupThread(server, { moderator: ana });
    const socket = await ana.openSocket();
    for (let sentCount = 0; sentCount <= MAX_FRAMES_PER_WINDOW; sentCount += 100) {
        await sendNumberedMessages(socket, threadId, 100);
    }
    assert.equal((await ana.get(`/threads/${threadId}`)).lastSeq, MAX_FRAMES_PER_WINDOW + 100);
});
