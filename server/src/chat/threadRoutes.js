import { threadMemberSchema, threadSchema } from '@sevenish/core/chat/schemas';
import {
    createPageSchema,
    emptySchema,
    idParamsSchema,
    idSchema,
    pageQuerySchema,
    searchQuerySchema,
} from '@sevenish/core/common/schemas';
import { z } from 'zod';
import { listMembers, setAnnouncementsOnly, setMemberSilenced, setThreadMuted } from './members.js';
import { loadMemberThread } from './threadAccess.js';
import { listThreads, loadThreadSummary } from './threadList.js';

// The app needs every thread for its unread badge, so pages are large.
const THREAD_PAGE_SIZE = 200;

export function registerThreadRoutes(app) {
    app.get(
        '/threads',
        {
            schema: {
                summary: 'List your threads, the most recently active first',
                querystring: pageQuerySchema.extend({
                    limit: z.coerce.number().int().min(1).max(THREAD_PAGE_SIZE).default(THREAD_PAGE_SIZE),
                }),
                response: { 200: createPageSchema(threadSchema) },
            },
        },
        ({ context, user, query }) => listThreads(context, user.id, query),
    );

    app.get(
        '/threads/:id',
        { schema: { summary: 'Get a thread', params: idParamsSchema, response: { 200: threadSchema } } },
        ({ context, user, params }) => loadThreadSummary(context, user.id, params.id),
    );

    app.get(
        '/threads/:id/members',
        {
            schema: {
                summary: 'List the members of a thread that you may see',
                params: idParamsSchema,
                querystring: searchQuerySchema,
                response: { 200: createPageSchema(threadMemberSchema) },
            },
        },
        async ({ context, user, params, query }) =>
            listMembers(context, await loadMemberThread(context, user.id, params.id), query),
    );

    app.put(
        '/threads/:id/mute',
        {
            schema: {
                summary: 'Mute or unmute a thread; mentions still notify',
                params: idParamsSchema,
                body: z.object({ isMuted: z.boolean() }),
                response: { 200: emptySchema },
            },
        },
        async ({ context, user, params, body }) => {
            await setThreadMuted(context, user.id, { threadId: params.id, ...body });
            return {};
        },
    );

    app.put(
        '/threads/:id/announcements-only',
        {
            schema: {
                summary: 'Let only moderators post, or everyone',
                params: idParamsSchema,
                body: z.object({ isAnnouncementsOnly: z.boolean() }),
                response: { 200: emptySchema },
            },
        },
        async ({ context, user, params, body }) => {
            await setAnnouncementsOnly(context, user.id, { threadId: params.id, ...body });
            return {};
        },
    );

    app.put(
        '/threads/:id/members/:userId/silence',
        {
            schema: {
                summary: 'Stop a member from posting, or let them post again',
                params: idParamsSchema.extend({ userId: idSchema }),
                body: z.object({ isSilenced: z.boolean() }),
                response: { 200: emptySchema },
            },
        },
        async ({ context, user, params, body }) => {
            await setMemberSilenced(context, user.id, { threadId: params.id, userId: params.userId, ...body });
            return {};
        },
    );
}
