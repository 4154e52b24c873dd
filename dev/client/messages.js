import { randomUUID } from 'node:crypto';
import { Refusal } from '@sevenish/core/common/Refusal';

/**
 * Sends a message over a SocketClient and resolves to the stored message, or rejects with a Refusal.
 * `fields` may hold `clientId`, `fileId`, `replyToId` and `meetup`.
 */
export async function sendMessage(socket, threadId, body, { clientId = randomUUID(), ...fields } = {}) {
    socket.send({ type: 'message.send', threadId, clientId, body, ...fields });
    const reply = await socket.waitForNextMatch((event) => event.clientId === clientId);
    if (reply.type === 'error') {
        throw new Refusal(reply.status, reply.code, reply.message);
    }
    return reply.message;
}

/** Like sendMessage, over a socket that it opens and closes for `member` (an ApiClient). */
export async function sendMessageAs(member, threadId, body, fields) {
    const socket = await member.openSocket();
    try {
        return await sendMessage(socket, threadId, body, fields);
    } finally {
        await socket.close();
    }
}

/** Marks a thread as read up to `seq` or, without it, up to its last message. */
export function markThreadRead(socket, threadId, seq) {
    socket.send({ type: 'thread.read', threadId, seq });
    return socket.waitForRoundTrip();
}
