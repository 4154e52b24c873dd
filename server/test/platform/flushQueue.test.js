import assert from 'node:assert/strict';
import { Writable } from 'node:stream';
import { test } from 'node:test';
import { waitUntil } from '@sevenish/test/support/waitUntil';
import { corkSocket, flushSocket } from '../../src/platform/live/flushQueue.js';

/** Returns a stream whose `writes` hold the text of each system call that a TCP socket would make. */
function createRecordingSocket() {
    const writes = [];
    const socket = new Writable({
        writev(chunks, callback) {
            writes.push(chunks.map(({ chunk }) => chunk).join(''));
            callback();
        },
    });
    return Object.assign(socket, { writes });
}

function queueText(socket, text) {
    corkSocket(socket);
    socket.write(text);
}

test('each of more sockets than one slice holds gets its queued output in one write', async () => {
    const sockets = Array.from({ length: 1000 }, createRecordingSocket);
    sockets.forEach((socket) => queueText(socket, 'a'));
    sockets.forEach((socket) => queueText(socket, 'b'));
    await waitUntil(() => sockets.at(-1).writes.length > 0);
    assert.deepEqual(
        sockets.map((socket) => socket.writes),
        sockets.map(() => ['ab']),
    );
});

test('flushSocket writes one socket ahead of the queue', () => {
    const [waitingSocket, flushedSocket] = [createRecordingSocket(), createRecordingSocket()];
    queueText(waitingSocket, 'a');
    queueText(flushedSocket, 'b');
    flushSocket(flushedSocket);
    assert.deepEqual([waitingSocket.writes, flushedSocket.writes], [[], ['b']]);
});
