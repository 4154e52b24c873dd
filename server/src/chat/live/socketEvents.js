import { counterSchema, messageInputSchema } from '@sevenish/core/chat/schemas';
import { idSchema } from '@sevenish/core/common/schemas';
import { z } from 'zod';
import { publishToBus } from '../../platform/live/bus.js';
import { markThreadRead } from '../readMarks.js';
import { assertCanPost, loadMemberThread } from '../threadAccess.js';

async function sendMessage(context, connection, input) {
    const message = await context.services.messageWriter.writeMessage(connection.userId, input);
    connection.sendEvent({ type: 'message.ack', clientId: input.clientId, message });
}

async function announceTyping(context, { userId }, { threadId }) {
    assertCanPost(await loadMemberThread(context, userId, threadId));
    await publishToBus(context, 'chat.typing', { threadId, userId });
}

export const chatSocketEvents = {
    'message.send': { schema: messageInputSchema, handle: sendMessage, isPipelined: true },
    'thread.read': {
        schema: z.object({ threadId: idSchema, seq: counterSchema.optional() }),
        handle: (context, connection, input) => markThreadRead(context, connection.userId, input),
    },
    'thread.typing': { schema: z.object({ threadId: idSchema }), handle: announceTyping },
};
