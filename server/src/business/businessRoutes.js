import {
    businessInputSchema,
    businessSchema,
    payoutConnectionSchema,
    returnTargetSchema,
} from '@sevenish/core/business/businessSchemas';
import { runInTransaction } from '../platform/database/transactions.js';
import { loadOwnBusiness, presentOwnBusiness, saveBusiness } from './businesses.js';
import { connectPayout } from './money/payouts.js';

export function registerBusinessRoutes(app) {
    app.get(
        '/me/business',
        { schema: { summary: "Get the caller's business", response: { 200: businessSchema } } },
        async ({ context, user }) => presentOwnBusiness(context, await loadOwnBusiness(context, user.id)),
    );

    app.put(
        '/me/business',
        {
            schema: {
                summary: "Set up or edit the caller's business",
                body: businessInputSchema,
                response: { 200: businessSchema },
            },
        },
        ({ context, user, body }) => runInTransaction(context, (tx) => saveBusiness(tx, user, body)),
    );

    app.post(
        '/me/business/payout',
        {
            config: { idempotency: false },
            schema: {
                summary: 'Connect a payout method through the payment service',
                body: returnTargetSchema,
                response: { 200: payoutConnectionSchema },
            },
        },
        ({ context, user, body }) => connectPayout(context, user.id, body.client),
    );
}
