import { createPageSchema, emptySchema, idParamsSchema, pageQuerySchema } from '@sevenish/core/common/schemas';
import { blockedPersonSchema, blockInputSchema } from '@sevenish/core/people/schemas';
import { blockMember, listBlockedPeople, unblockMember } from './blocks.js';

export function registerBlockRoutes(app) {
    app.get(
        '/blocks',
        {
            schema: {
                summary: 'List the members that the caller has blocked',
                querystring: pageQuerySchema,
                response: { 200: createPageSchema(blockedPersonSchema) },
            },
        },
        ({ context, user, query }) => listBlockedPeople(context, user.id, query),
    );

    app.post(
        '/blocks',
        { schema: { summary: 'Block a member', body: blockInputSchema, response: { 200: emptySchema } } },
        async ({ context, user, body }) => {
            await blockMember(context, user.id, body.blockedId);
            return {};
        },
    );

    app.delete(
        '/blocks/:id',
        {
            schema: {
                summary: 'Unblock the member with this id',
                params: idParamsSchema,
                response: { 200: emptySchema },
            },
        },
        async ({ context, user, params }) => {
            await unblockMember(context, user.id, params.id);
            return {};
        },
    );
}
