import { chargeSchema, chargeStatusSchema, chargeTotalsSchema } from '@sevenish/core/business/chargeSchemas';
import { createPageSchema, idParamsSchema, searchQuerySchema } from '@sevenish/core/common/schemas';
import { timeZoneQuerySchema } from '@sevenish/core/time/schemas';
import { createSinglePage } from '../../platform/database/pagination.js';
import { loadBusinessGroup, loadExportableGroup } from '../access.js';
import { createCsvTimeFormatter, formatCsvAmount } from '../csvCells.js';
import { sendCsv } from '../csvExport.js';
import { listChargeTotals, listGroupCharges } from './chargeLists.js';

const getCsvColumns = (formatTime) => ({
    'Requested on': (charge) => formatTime(charge.createdAt),
    Customer: (charge) => charge.customer.displayName,
    Description: (charge) => charge.description,
    Amount: (charge) => formatCsvAmount(charge.amountMinor, charge.currency),
    Currency: (charge) => charge.currency,
    Status: (charge) => charge.status,
    'Paid on': (charge) => formatTime(charge.paidAt),
    'Refunded on': (charge) => formatTime(charge.refundedAt),
    Reference: (charge) => charge.providerOrderId,
});

export function registerGroupChargeRoutes(app) {
    app.get(
        '/groups/:id/charges',
        {
            schema: {
                summary: "List a business group's charges",
                params: idParamsSchema,
                querystring: searchQuerySchema.extend({ status: chargeStatusSchema.optional() }),
                response: { 200: createPageSchema(chargeSchema) },
            },
        },
        async ({ context, user, params, query }) => {
            const group = await loadBusinessGroup(context, user.id, params.id, 'manageMoney');
            return listGroupCharges(context, group.id, query);
        },
    );

    app.get(
        '/groups/:id/charge-totals',
        {
            schema: {
                summary: 'Get totals by status and takings by month, for each currency',
                params: idParamsSchema,
                querystring: timeZoneQuerySchema,
                response: { 200: createPageSchema(chargeTotalsSchema) },
            },
        },
        async ({ context, user, params, query }) => {
            const group = await loadBusinessGroup(context, user.id, params.id, 'manageMoney');
            return createSinglePage(await listChargeTotals(context, group.id, query.timeZone));
        },
    );

    app.get(
        '/groups/:id/charges.csv',
        {
            schema: {
                summary: "Export a business group's charges",
                params: idParamsSchema,
                querystring: timeZoneQuerySchema,
            },
        },
        async ({ context, user, params, query }, reply) => {
            const group = await loadExportableGroup(context, user.id, params.id, 'manageMoney');
            return sendCsv(reply, {
                name: 'charges.csv',
                columns: getCsvColumns(createCsvTimeFormatter(query.timeZone)),
                fetchPage: (pageQuery) => listGroupCharges(context, group.id, pageQuery),
            });
        },
    );
}
