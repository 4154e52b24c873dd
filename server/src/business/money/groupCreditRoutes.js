import {
    attendedEventSchema,
    balanceSchema,
    CREDIT_KIND_LABELS,
    creditEntrySchema,
    creditInputSchema,
    creditTotalsSchema,
    eventSpendInputSchema,
    eventSpendResultSchema,
} from '@sevenish/core/business/creditSchemas';
import { createPageSchema, idParamsSchema, searchQuerySchema } from '@sevenish/core/common/schemas';
import { timeZoneQuerySchema } from '@sevenish/core/time/schemas';
import { createSinglePage } from '../../platform/database/pagination.js';
import { runInTransaction } from '../../platform/database/transactions.js';
import { loadBusinessGroup, loadExportableGroup } from '../access.js';
import { createCsvTimeFormatter, formatCsvAmount } from '../csvCells.js';
import { sendCsv } from '../csvExport.js';
import { listBusinessBalances, listCreditEntries, listCreditTotals } from './creditLists.js';
import { changeCredit } from './credits.js';
import { listAttendedEvents, spendForEvent } from './eventSpends.js';

// Separate In and Out columns avoid a leading minus sign, which would be escaped as a formula.
const getCsvColumns = (formatTime) => ({
    Date: (entry) => formatTime(entry.createdAt),
    Customer: (entry) => entry.customer.displayName,
    Type: (entry) => CREDIT_KIND_LABELS[entry.kind],
    Reason: (entry) => entry.reason,
    In: ({ deltaMinor, currency }) => (deltaMinor > 0 ? formatCsvAmount(deltaMinor, currency) : ''),
    Out: ({ deltaMinor, currency }) => (deltaMinor < 0 ? formatCsvAmount(-deltaMinor, currency) : ''),
    Balance: (entry) => formatCsvAmount(entry.balanceAfterMinor, entry.currency),
    Currency: (entry) => entry.currency,
});

export function registerGroupCreditRoutes(app) {
    app.get(
        '/groups/:id/credits',
        {
            schema: {
                summary: "List the credit balances of a group's business",
                params: idParamsSchema,
                querystring: searchQuerySchema,
                response: { 200: createPageSchema(balanceSchema) },
            },
        },
        async ({ context, user, params, query }) => {
            const { businessId } = await loadBusinessGroup(context, user.id, params.id, 'manageMoney');
            return listBusinessBalances(context, businessId, query);
        },
    );

    app.get(
        '/groups/:id/credit-totals',
        {
            schema: {
                summary: "Get the credit totals of a group's business, for each currency",
                params: idParamsSchema,
                response: { 200: createPageSchema(creditTotalsSchema) },
            },
        },
        async ({ context, user, params }) => {
            const { businessId } = await loadBusinessGroup(context, user.id, params.id, 'manageMoney');
            return createSinglePage(await listCreditTotals(context, businessId));
        },
    );

    app.get(
        '/groups/:id/credits.csv',
        {
            schema: {
                summary: "Export the credit ledger of a group's business",
                params: idParamsSchema,
                querystring: timeZoneQuerySchema,
            },
        },
        async ({ context, user, params, query }, reply) => {
            const { businessId } = await loadExportableGroup(context, user.id, params.id, 'manageMoney');
            return sendCsv(reply, {
                name: 'credits.csv',
                columns: getCsvColumns(createCsvTimeFormatter(query.timeZone)),
                fetchPage: (pageQuery) => listCreditEntries(context, { businessId }, pageQuery),
            });
        },
    );

    app.post(
        '/groups/:id/credits',
        {
            schema: {
                summary: "Add to a customer's credit for cash, or spend from it",
                params: idParamsSchema,
                body: creditInputSchema,
                response: { 200: creditEntrySchema },
            },
        },
        ({ context, user, params, body }) =>
            runInTransaction(context, (tx) => changeCredit(tx, user.id, params.id, body)),
    );

    app.get(
        '/groups/:id/event-spends',
        {
            schema: {
                summary: 'List the latest events with checked-in customers, and how many have spent credit on each',
                params: idParamsSchema,
                response: { 200: createPageSchema(attendedEventSchema) },
            },
        },
        async ({ context, user, params }) => {
            const group = await loadBusinessGroup(context, user.id, params.id, 'manageMoney');
            return createSinglePage(await listAttendedEvents(context, group.id));
        },
    );

    app.post(
        '/groups/:id/event-spends',
        {
            schema: {
                summary: 'Spend credit, once each, for the customers checked in at an event',
                params: idParamsSchema,
                body: eventSpendInputSchema,
                response: { 200: eventSpendResultSchema },
            },
        },
        ({ context, user, params, body }) =>
            runInTransaction(context, (tx) => spendForEvent(tx, user.id, params.id, body)),
    );
}
