import { createPageSchema, emptySchema, idParamsSchema, searchQuerySchema } from '@sevenish/core/common/schemas';
import {
    groupChangesSchema,
    groupInputSchema,
    groupSchema,
    joinInputSchema,
    nearbyGroupSearchSchema,
} from '@sevenish/core/groups/schemas';
import { runInTransaction } from '../platform/database/transactions.js';
import { lockGroup } from './groupAccess.js';
import { closeGroup, createGroup, updateGroup } from './groups.js';
import { joinGroup } from './joining.js';
import { leaveGroup } from './leaving.js';
import { listNearbyGroups } from './nearbyGroups.js';
import { listOwnGroups } from './ownGroups.js';
import { loadPresentedGroup } from './presentGroups.js';

const PAGE_RESPONSE = { 200: createPageSchema(groupSchema) };
const GROUP_ROUTE_SCHEMA = { params: idParamsSchema, response: { 200: groupSchema } };

export function registerGroupRoutes(app) {
    app.get(
        '/groups',
        {
            schema: {
                summary: 'List my groups, invitations and requests',
                querystring: searchQuerySchema,
                response: PAGE_RESPONSE,
            },
        },
        ({ context, user, query }) => listOwnGroups(context, user, query),
    );

    app.get(
        '/groups/nearby',
        {
            schema: {
                summary: 'Search the groups near my home',
                querystring: nearbyGroupSearchSchema,
                response: PAGE_RESPONSE,
            },
        },
        ({ context, user, query }) => listNearbyGroups(context, user, query),
    );

    app.post(
        '/groups',
        { schema: { summary: 'Create a group and lead it', body: groupInputSchema, response: { 200: groupSchema } } },
        async ({ context, user, body }) => {
            const groupId = await runInTransaction(context, (tx) => createGroup(tx, user, body));
            return loadPresentedGroup(context, user, groupId);
        },
    );

    app.get(
        '/groups/:id',
        { schema: { ...GROUP_ROUTE_SCHEMA, summary: 'Read a group' } },
        ({ context, user, params }) => loadPresentedGroup(context, user, params.id),
    );

    app.patch(
        '/groups/:id',
        { schema: { ...GROUP_ROUTE_SCHEMA, summary: 'Edit a group', body: groupChangesSchema } },
        async ({ context, user, params, body }) => {
            await runInTransaction(context, (tx) => updateGroup(tx, user, params.id, body));
            return loadPresentedGroup(context, user, params.id);
        },
    );

    app.post(
        '/groups/:id/join',
        { schema: { ...GROUP_ROUTE_SCHEMA, summary: 'Join a group, or ask to join it', body: joinInputSchema } },
        async ({ context, user, params, body }) => {
            await runInTransaction(context, (tx) => joinGroup(tx, user, params.id, { note: body.note }));
            return loadPresentedGroup(context, user, params.id);
        },
    );

    app.post(
        '/groups/:id/leave',
        { schema: { ...GROUP_ROUTE_SCHEMA, summary: 'Leave a group, or withdraw a request to join it' } },
        async ({ context, user, params }) => {
            await runInTransaction(context, (tx) => leaveGroup(tx, user.id, params.id));
            return loadPresentedGroup(context, user, params.id);
        },
    );

    app.post(
        '/groups/:id/close',
        { schema: { summary: 'Close a group permanently', params: idParamsSchema, response: { 200: emptySchema } } },
        ({ context, user, params }) =>
            runInTransaction(context, async (tx) => {
                await closeGroup(tx, await lockGroup(tx, user.id, params.id, 'closeGroup'), user.id);
                return {};
            }),
    );
}
