import { codeRequestSchema, emailChangeSchema, ownUserSchema } from '@sevenish/core/accounts/schemas';
import { emptySchema } from '@sevenish/core/common/schemas';
import { changeEmail, sendEmailChangeCode } from './emailChange.js';

// A code and a failed try are each committed before the request ends.
const config = { idempotency: false };

export function registerEmailChangeRoutes(app) {
    app.post(
        '/me/email/code',
        {
            config,
            schema: {
                summary: 'E-mail a confirmation code to a new address',
                body: codeRequestSchema,
                response: { 200: emptySchema },
            },
        },
        async ({ context, user, body, ip }) => {
            await sendEmailChangeCode(context, user, { ...body, ip });
            return {};
        },
    );

    app.post(
        '/me/email',
        {
            config,
            schema: {
                summary: 'Confirm a new e-mail address',
                body: emailChangeSchema,
                response: { 200: ownUserSchema },
            },
        },
        ({ context, user, body, ip }) => changeEmail(context, user, { ...body, ip }),
    );
}
