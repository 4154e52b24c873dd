import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SESSION_ENDED_CLOSE_CODE } from '@sevenish/core/accounts/socketCloseCodes';
import { createMember } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { sql } from 'kysely';
import { runInTransaction } from '../../src/platform/database/transactions.js';
import { invalidateForUsers, invalidateForWatchers, publishToUsers } from '../../src/platform/live/liveUpdates.js';

const server = await startSuiteServer();
const { context } = server;

const FORBIDDEN_RECORD_ID = randomUUID();

context.registry.getEntries('watchableResources').records = (serverContext, userId, id) => id !== FORBIDDEN_RECORD_ID;

async function connectMember() {
    const member = await createMember(server);
    const socket = await member.openSocket();
    // The sign-up's own update may still be on the bus when the socket opens.
    await publishToUsers(context, [member.id], { type: 'setupMarker' });
    await socket.waitForEvent('setupMarker');
    return { userId: member.id, socket, setupEventCount: socket.listEvents('resource.changed').length };
}

async function watchRecord(socket, id = randomUUID()) {
    socket.send({ type: 'resource.watch', resource: 'records', id });
    await socket.waitForEvent('resource.watching', (event) => event.id === id);
    return id;
}

/** The bus preserves order, so every earlier event has arrived once a marker event has. */
async function listChangedPaths({ userId, socket, setupEventCount }) {
    await publishToUsers(context, [userId], { type: 'marker' });
    await socket.waitForEvent('marker');
    return socket
        .listEvents('resource.changed')
        .slice(setupEventCount)
        .flatMap((event) => event.paths);
}

const terminateBusConnection = () =>
    sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND query = 'LISTEN sevenish'`.execute(context.db);

test('an update reaches only the listed users', async () => {
    const [recipient, otherClient] = [await connectMember(), await connectMember()];
    await invalidateForUsers(context, [recipient.userId], ['/records']);
    assert.deepEqual(await listChangedPaths(recipient), ['/records']);
    assert.deepEqual(await listChangedPaths(otherClient), []);
});

for (const characterCount of [1, 100, 20_000]) {
    test(`an event with ${characterCount} four-byte characters arrives whole`, async () => {
        const { userId, socket } = await connectMember();
        const event = { type: 'sample', text: '🎾'.repeat(characterCount) };
        context.connections.getByUserId(userId).forEach((connection) => connection.sendEvent(event));
        assert.deepEqual(await socket.waitForEvent('sample'), event);
    });
}

test('an update reaches the last of more users than one bus payload holds', async () => {
    const client = await connectMember();
    const otherUserIds = Array.from({ length: 500 }, () => randomUUID());
    await invalidateForUsers(context, [...otherUserIds, client.userId], ['/records']);
    assert.deepEqual(await listChangedPaths(client), ['/records']);
});

test('a rolled-back transaction sends no update', async () => {
    const client = await connectMember();
    const transaction = runInTransaction(context, async (tx) => {
        await invalidateForUsers(tx, [client.userId], ['/records']);
        throw new Error('rollback');
    });
    await assert.rejects(transaction, /rollback/);
    assert.deepEqual(await listChangedPaths(client), []);
});

test('a watcher gets updates for the watched record only', async () => {
    const client = await connectMember();
    const id = await watchRecord(client.socket);
    await invalidateForWatchers(context, `/records/${id}`);
    await invalidateForWatchers(context, `/records/${randomUUID()}`);
    assert.deepEqual(await listChangedPaths(client), [`/records/${id}`]);
});

test('unwatching stops the updates', async () => {
    const client = await connectMember();
    const id = await watchRecord(client.socket);
    client.socket.send({ type: 'resource.unwatch', resource: 'records', id });
    client.socket.send({ type: 'ping' });
    await client.socket.waitForEvent('pong');
    await invalidateForWatchers(context, `/records/${id}`);
    assert.deepEqual(await listChangedPaths(client), []);
});

test('a watch without access is refused with 404', async () => {
    const { socket } = await connectMember();
    socket.send({ type: 'resource.watch', resource: 'records', id: FORBIDDEN_RECORD_ID });
    assert.equal((await socket.waitForEvent('error')).status, 404);
});

test('a socket can watch at most 100 records', async () => {
    const { socket } = await connectMember();
    await Promise.all(Array.from({ length: 100 }, () => watchRecord(socket)));
    socket.send({ type: 'resource.watch', resource: 'records', id: randomUUID() });
    assert.equal((await socket.waitForEvent('error')).status, 429);
});

for (const frame of ['not JSON', 'null', '{"type":"unknown"}', '{"type":"resource.watch"}']) {
    test(`the invalid frame ${frame} is refused without closing the socket`, async () => {
        const { socket } = await connectMember();
        socket.webSocket.send(frame);
        socket.send({ type: 'ping' });
        await socket.waitForEvent('pong');
        assert.equal((await socket.waitForEvent('error')).status, 422);
    });
}

test('after a bus outage, sockets are told to resynchronise and updates resume', async () => {
    const client = await connectMember();
    await terminateBusConnection();
    await client.socket.waitForEvent('sync.required');
    await invalidateForUsers(context, [client.userId], ['/records']);
    assert.deepEqual(await listChangedPaths(client), ['/records']);
});

test('after a bus outage, the socket of a session that ended meanwhile is closed', async () => {
    const { userId, socket } = await connectMember();
    await context.db.deleteFrom('sessions').where('userId', '=', userId).execute();
    await terminateBusConnection();
    assert.equal(await socket.closed, SESSION_ENDED_CLOSE_CODE);
});
