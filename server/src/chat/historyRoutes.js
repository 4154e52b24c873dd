import {
    counterSchema,
    MAX_MESSAGE_PAGE_SIZE,
    MESSAGE_PAGE_SIZE,
    messagePageSchema,
    MIN_SEARCH_LENGTH,
} from '@sevenish/core/chat/schemas';
import {
    createLineSchema,
    emptySchema,
    idParamsSchema,
    MAX_SEARCH_LENGTH,
    pageQuerySchema,
} from '@sevenish/core/common/schemas';
import { fileSchema } from '@sevenish/core/files/schemas';
import { z } from 'zod';
import { listAttachments, listChanges, listMessages, listPinnedMessages, searchMessages } from './history.js';
import { loadMemberThread } from './threadAccess.js';

const counterParamSchema = z.coerce.number().pipe(counterSchema);

const pagingSchema = pageQuerySchema.extend({
    limit: z.coerce.number().int().min(1).max(MAX_MESSAGE_PAGE_SIZE).default(MESSAGE_PAGE_SIZE),
});

const MESSAGE_LISTS = [
    {
        url: '/threads/:id/messages',
        summary: 'List the messages of a thread, newest first',
        querystring: pagingSchema.extend({ beforeSeq: counterParamSchema.optional() }),
        loadPage: listMessages,
    },
    {
        url: '/threads/:id/changes',
        summary: 'List the messages added or changed since a change number',
        querystring: pagingSchema.extend({ since: counterParamSchema }),
        loadPage: listChanges,
    },
    {
        url: '/threads/:id/search',
        summary: 'Search a thread, ignoring case and accents',
        querystring: pagingSchema.extend({
            query: createLineSchema({ label: 'A search', min: MIN_SEARCH_LENGTH, max: MAX_SEARCH_LENGTH }),
        }),
        loadPage: searchMessages,
    },
    {
        url: '/threads/:id/attachments',
        summary: 'List the messages of a thread that hold a photo or a document',
        querystring: pagingSchema.extend({ type: fileSchema.shape.type }),
        loadPage: listAttachments,
    },
    {
        url: '/threads/:id/pins',
        summary: 'List the pinned messages of a thread',
        querystring: emptySchema,
        loadPage: listPinnedMessages,
    },
];

export function registerHistoryRoutes(app) {
    for (const { url, summary, querystring, loadPage } of MESSAGE_LISTS) {
        app.get(
            url,
            { schema: { summary, params: idParamsSchema, querystring, response: { 200: messagePageSchema } } },
            async ({ context, user, params, query }) =>
                loadPage(context, await loadMemberThread(context, user.id, params.id), query),
        );
    }
}
