import { idParamsSchema } from '@sevenish/core/common/schemas';
import { inviteCountSchema, inviteeListInputSchema, inviteLinkSchema } from '@sevenish/core/invites/schemas';
import { z } from 'zod';
import { runInTransaction } from '../platform/database/transactions.js';
import { inviteBonds } from './groupInvites.js';
import { findReusableLink, setReusableLinkEnabled } from './reusableLink.js';

const LINK_ROUTE_SCHEMA = {
    params: idParamsSchema,
    response: { 200: z.object({ link: inviteLinkSchema.nullable() }) },
};

export function registerGroupInviteRoutes(app) {
    app.post(
        '/groups/:id/invites',
        {
            schema: {
                summary: 'Invite bonds to a group',
                params: idParamsSchema,
                body: inviteeListInputSchema,
                response: { 200: inviteCountSchema },
            },
        },
        async ({ context, user, params, body }) => {
            const request = { actorId: user.id, groupId: params.id, userIds: body.userIds };
            return { invitedCount: await runInTransaction(context, (tx) => inviteBonds(tx, request)) };
        },
    );

    app.get(
        '/groups/:id/link',
        { schema: { ...LINK_ROUTE_SCHEMA, summary: "Read a group's reusable link" } },
        async ({ context, user, params }) => ({ link: await findReusableLink(context, user.id, params.id) }),
    );

    app.put(
        '/groups/:id/link',
        {
            schema: {
                ...LINK_ROUTE_SCHEMA,
                summary: "Create or revoke a group's reusable link",
                body: z.object({ isEnabled: z.boolean() }),
            },
        },
        async ({ context, user, params, body }) => {
            await runInTransaction(context, (tx) => setReusableLinkEnabled(tx, user.id, params.id, body.isEnabled));
            return { link: await findReusableLink(context, user.id, params.id) };
        },
    );
}
