import { chargeBatchInputSchema, chargeInputSchema, chargeSchema } from '@sevenish/core/business/chargeSchemas';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@sevenish/core/common/schemas';
import { timeZoneQuerySchema } from '@sevenish/core/time/schemas';
import { z } from 'zod';
import { createSinglePage } from '../../platform/database/pagination.js';
import { runInTransaction } from '../../platform/database/transactions.js';
import { listCustomerCharges } from './chargeLists.js';
import { assertChargeStatus, attachCustomers, loadCharge, presentCharge } from './chargeRecords.js';
import { cancelCharge, createCharges, resendCharge } from './charges.js';
import { sendReceipt } from './receipt.js';
import { refundCharge } from './refunds.js';

const OWNER_ACTIONS = {
    resend: { summary: 'Send an unpaid charge to its customer again', applyAction: resendCharge },
    cancel: { summary: 'Cancel an unpaid charge', applyAction: cancelCharge },
    refund: { summary: 'Refund a paid charge in full', applyAction: refundCharge },
};

const createAndPresentCharges = (context, ownerId, input) =>
    runInTransaction(context, async (tx) => attachCustomers(tx, await createCharges(tx, ownerId, input)));

export function registerChargeRoutes(app) {
    app.post(
        '/charges',
        { schema: { summary: 'Charge a customer', body: chargeInputSchema, response: { 200: chargeSchema } } },
        async ({ context, user, body: { customerId, ...fields } }) => {
            const [charge] = await createAndPresentCharges(context, user.id, { ...fields, customerIds: [customerId] });
            return charge;
        },
    );

    app.post(
        '/charges/batch',
        {
            schema: {
                summary: 'Charge several customers the same amount',
                body: chargeBatchInputSchema,
                response: { 200: createPageSchema(chargeSchema) },
            },
        },
        async ({ context, user, body }) => createSinglePage(await createAndPresentCharges(context, user.id, body)),
    );

    app.get(
        '/charges',
        {
            schema: {
                summary: 'List the charges sent to the caller',
                querystring: pageQuerySchema.extend({ isUnpaid: z.stringbool().optional() }),
                response: { 200: createPageSchema(chargeSchema) },
            },
        },
        ({ context, user, query }) => listCustomerCharges(context, user.id, query),
    );

    app.get(
        '/charges/:id',
        { schema: { summary: 'Get a charge', params: idParamsSchema, response: { 200: chargeSchema } } },
        async ({ context, user, params }) => presentCharge(context, await loadCharge(context, user.id, params.id)),
    );

    app.get(
        '/charges/:id/receipt',
        {
            schema: {
                summary: "Get a paid charge's receipt as HTML",
                params: idParamsSchema,
                querystring: timeZoneQuerySchema,
            },
        },
        async ({ context, user, params, query }, reply) => {
            const charge = await loadCharge(context, user.id, params.id);
            assertChargeStatus(charge, ['paid', 'refunded']);
            return sendReceipt(reply, await presentCharge(context, charge), query.timeZone);
        },
    );

    for (const [actionName, { summary, applyAction }] of Object.entries(OWNER_ACTIONS)) {
        app.post(
            `/charges/:id/${actionName}`,
            { schema: { summary, params: idParamsSchema, response: { 200: chargeSchema } } },
            ({ context, user, params }) =>
                runInTransaction(context, async (tx) => presentCharge(tx, await applyAction(tx, user.id, params.id))),
        );
    }
}
