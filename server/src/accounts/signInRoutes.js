import { codeRequestSchema, codeVerificationSchema, signInResultSchema } from '@sevenish/core/accounts/schemas';
import { emptySchema } from '@sevenish/core/common/schemas';
import { z } from 'zod';
import { createSocketTicket, endSessions } from './sessions.js';
import { sendSignInCode, signInWithCode } from './signIn.js';

export function registerSignInRoutes(app) {
    app.post(
        '/auth/code',
        {
            config: { access: 'public' },
            schema: { summary: 'E-mail a sign-in code', body: codeRequestSchema, response: { 200: emptySchema } },
        },
        async ({ context, body, ip }) => {
            await sendSignInCode(context, { email: body.email, ip });
            return {};
        },
    );

    app.post(
        '/auth/verify',
        {
            config: { access: 'public' },
            schema: {
                summary: 'Exchange a code for a session token',
                body: codeVerificationSchema,
                response: { 200: signInResultSchema },
            },
        },
        ({ context, body, ip }) => signInWithCode(context, { ...body, ip }),
    );

    app.post(
        '/auth/sign-out',
        {
            config: { access: 'session', allowsSuspended: true },
            schema: { summary: 'End this session', response: { 200: emptySchema } },
        },
        async ({ context, user, sessionId }) => {
            await endSessions(context, { userId: user.id, sessionId });
            return {};
        },
    );

    app.post(
        '/auth/socket-ticket',
        {
            // A stored response would hold the ticket in plain text.
            config: { idempotency: false },
            schema: {
                summary: 'Create a single-use ticket for /socket?ticket=',
                response: { 200: z.object({ ticket: z.string() }) },
            },
        },
        ({ context, sessionId }) => createSocketTicket(context, sessionId),
    );
}
