import { messageBodySchema, messageReaderSchema, messageSchema, REACTION_EMOJIS } from '@sevenish/core/chat/schemas';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@sevenish/core/common/schemas';
import { z } from 'zod';
import { listReaders } from './members.js';
import { deleteMessage, editMessage, loadMessageRow, setMessagePinned, setReaction } from './messageChanges.js';
import { loadMemberThread } from './threadAccess.js';

const CHANGE_SCHEMA = { params: idParamsSchema, response: { 200: messageSchema } };

export function registerMessageRoutes(app) {
    app.patch(
        '/messages/:id',
        { schema: { ...CHANGE_SCHEMA, summary: 'Edit your message', body: z.object({ body: messageBodySchema }) } },
        ({ context, user, params, body }) => editMessage(context, user.id, { messageId: params.id, ...body }),
    );

    app.delete(
        '/messages/:id',
        { schema: { ...CHANGE_SCHEMA, summary: "Delete your message or, as a moderator, anyone's" } },
        ({ context, user, params }) => deleteMessage(context, user.id, params.id),
    );

    app.put(
        '/messages/:id/reaction',
        {
            schema: {
                ...CHANGE_SCHEMA,
                summary: 'Set or remove your reaction',
                body: z.object({ emoji: z.enum(REACTION_EMOJIS).nullable() }),
            },
        },
        ({ context, user, params, body }) => setReaction(context, user.id, { messageId: params.id, ...body }),
    );

    app.put(
        '/messages/:id/pin',
        { schema: { ...CHANGE_SCHEMA, summary: 'Pin or unpin a message', body: z.object({ isPinned: z.boolean() }) } },
        ({ context, user, params, body }) => setMessagePinned(context, user.id, { messageId: params.id, ...body }),
    );

    app.get(
        '/messages/:id/readers',
        {
            schema: {
                summary: 'List who has read or reacted to a message',
                params: idParamsSchema,
                querystring: pageQuerySchema,
                response: { 200: createPageSchema(messageReaderSchema) },
            },
        },
        async ({ context, user, params, query }) => {
            const message = await loadMessageRow(context, params.id);
            return listReaders(context, await loadMemberThread(context, user.id, message.threadId), message, query);
        },
    );
}
