import { balanceSchema, creditEntrySchema } from '@sevenish/core/business/creditSchemas';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@sevenish/core/common/schemas';
import { createSinglePage } from '../../platform/database/pagination.js';
import { listCreditEntries, listCustomerBalances, loadBalance } from './creditLists.js';

export function registerCreditRoutes(app) {
    app.get(
        '/credits',
        {
            schema: {
                summary: "List the caller's credit balances",
                response: { 200: createPageSchema(balanceSchema) },
            },
        },
        async ({ context, user }) => createSinglePage(await listCustomerBalances(context, user.id)),
    );

    app.get(
        '/credits/:id',
        { schema: { summary: 'Get a credit balance', params: idParamsSchema, response: { 200: balanceSchema } } },
        ({ context, user, params }) => loadBalance(context, user.id, params.id),
    );

    app.get(
        '/credits/:id/entries',
        {
            schema: {
                summary: "List a balance's ledger",
                params: idParamsSchema,
                querystring: pageQuerySchema,
                response: { 200: createPageSchema(creditEntrySchema) },
            },
        },
        async ({ context, user, params, query }) => {
            const balance = await loadBalance(context, user.id, params.id);
            return listCreditEntries(context, { balanceId: balance.id }, query);
        },
    );
}
