import { createPageSchema, idParamsSchema } from '@sevenish/core/common/schemas';
import { discoverQuerySchema, memberDetailSchema, memberSchema } from '@sevenish/core/people/schemas';
import { discoverMembers } from './discover/discoverMembers.js';
import { loadMember } from './members.js';

export function registerMemberRoutes(app) {
    app.get(
        '/discover',
        {
            schema: {
                summary: 'List nearby members by number of shared hobbies, then by distance',
                querystring: discoverQuerySchema,
                response: { 200: createPageSchema(memberSchema) },
            },
        },
        ({ context, user, query }) => discoverMembers(context, user, query),
    );

    app.get(
        '/members/:id',
        {
            schema: {
                summary: "Get a member's profile",
                params: idParamsSchema,
                response: { 200: memberDetailSchema },
            },
        },
        ({ context, user, params }) => loadMember(context, user, params.id),
    );
}
