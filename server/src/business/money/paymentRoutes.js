import { returnTargetSchema } from '@sevenish/core/business/businessSchemas';
import { checkoutSchema } from '@sevenish/core/business/chargeSchemas';
import { emptySchema, idParamsSchema } from '@sevenish/core/common/schemas';
import { z } from 'zod';
import { startCheckout } from './checkout.js';
import { handleConfirmation } from './confirmations.js';
import { RETURN_SCREENS, sendReturnPage } from './returnPage.js';

export function registerCheckoutRoutes(app) {
    app.post(
        '/charges/:id/pay',
        {
            config: { idempotency: false },
            schema: {
                summary: "Start paying a charge, and get the payment service's checkout address",
                params: idParamsSchema,
                body: returnTargetSchema,
                response: { 200: checkoutSchema },
            },
        },
        ({ context, user, params, body }) => startCheckout(context, user.id, params.id, body.client),
    );

    app.get(
        '/payments/return',
        {
            config: { access: 'public' },
            schema: {
                summary: 'Get the page that leads from the payment service back to the phone app',
                querystring: z.object({ screen: z.enum(RETURN_SCREENS).default('payments') }),
            },
        },
        ({ query }, reply) => sendReturnPage(reply, query.screen),
    );
}

export function registerConfirmationRoute(app) {
    // A signature covers the exact bytes, so the body is not parsed here.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => body);

    app.post(
        '/payments/confirmations',
        {
            config: { access: 'public' },
            schema: {
                summary: 'Receive a signed confirmation from the payment service',
                response: { 200: emptySchema },
            },
        },
        async ({ context, headers, body = Buffer.alloc(0) }) => {
            await handleConfirmation(context, { headers, body });
            return {};
        },
    );
}
