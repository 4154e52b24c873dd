import {
    addressListInputSchema,
    inviteCodeInputSchema,
    inviteCountSchema,
    inviteLinkSchema,
    invitePreviewSchema,
    inviteTargetSchema,
} from '@sevenish/core/invites/schemas';
import { z } from 'zod';
import { runInTransaction } from '../../platform/database/transactions.js';
import { HOBBY_FONT_PATH, sendHobbyFont } from './hobbyCover.js';
import { inviteByEmail } from './inviteMails.js';
import { createInviteLink } from './invites.js';
import { sendLandingPage } from './landingPage.js';
import { loadInvitePreview, redeemInvite } from './redemption.js';

const CODE_ROUTE_SCHEMA = { params: inviteCodeInputSchema, response: { 200: invitePreviewSchema } };

export function registerInviteRoutes(app) {
    app.post(
        '/invites',
        {
            schema: {
                summary: 'Create a single-use invite link',
                body: inviteTargetSchema,
                response: { 200: inviteLinkSchema },
            },
        },
        ({ context, user, body }) => runInTransaction(context, (tx) => createInviteLink(tx, user, body)),
    );

    app.post(
        '/invites/emails',
        {
            schema: {
                summary: 'E-mail an invite to each pasted address',
                body: inviteTargetSchema.extend(addressListInputSchema.shape),
                response: { 200: inviteCountSchema },
            },
        },
        async ({ context, user, body }) => ({
            invitedCount: await runInTransaction(context, (tx) => inviteByEmail(tx, user, body)),
        }),
    );

    app.get(
        '/invites/:code',
        { schema: { ...CODE_ROUTE_SCHEMA, summary: 'Read an invite as a member' } },
        ({ context, user, params }) => loadInvitePreview(context, params.code, user.id),
    );

    app.get(
        '/invites/:code/preview',
        { config: { access: 'public' }, schema: { ...CODE_ROUTE_SCHEMA, summary: 'Read an invite before sign-in' } },
        ({ context, params }) => loadInvitePreview(context, params.code, null),
    );

    app.post(
        '/invites/:code/accept',
        { schema: { ...CODE_ROUTE_SCHEMA, summary: 'Redeem an invite' } },
        async ({ context, user, params }) => {
            await runInTransaction(context, (tx) => redeemInvite(tx, user, params.code));
            return loadInvitePreview(context, params.code, user.id);
        },
    );

    app.get(
        '/i/:code',
        {
            config: { access: 'public' },
            schema: {
                summary: 'The HTML page that an invite link opens',
                params: z.object({ code: z.string().max(100) }),
            },
        },
        ({ context, params }, reply) => sendLandingPage(context, reply, params.code),
    );

    app.get(
        HOBBY_FONT_PATH,
        { config: { access: 'public' }, schema: { summary: "The icon font of the invite page's cover" } },
        (request, reply) => sendHobbyFont(reply),
    );
}
