import { randomUUID } from 'node:crypto';
import { Refusal } from '@sevenish/core/common/Refusal';

/**
 * Sends a message over a SocketClient and resolves to the stored message, or rejects with a Refusal.
 * `fields` may hold `clientId`, `fileId`, `replyToId` and `meetup`.
 */
export async function sendMessage(socket, threadId, body, { clientId = randomUUID(), ...fields } = {}) {
    const earlierReplies = socket.events.filter((event) => event.clientId === clientId);
    socket.send({ type: 'message.send', threadId, clientId, body, ...fields });
    const reply = await socket.waitForMatch((event) => event.clientId === clientId && !earlierReplies.includes(event));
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
