import { logEntrySchema, logFilterSchema } from '@sevenish/core/business/dashboardSchemas';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@sevenish/core/common/schemas';
import { timeZoneQuerySchema } from '@sevenish/core/time/schemas';
import { loadBusinessGroup, loadExportableGroup } from '../access.js';
import { createCsvTimeFormatter } from '../csvCells.js';
import { sendCsv } from '../csvExport.js';
import { listLogEntries } from './log.js';

const getCsvColumns = (formatTime) => ({
    Date: (entry) => formatTime(entry.at),
    Action: (entry) => entry.action,
    Entry: (entry) => entry.text,
});

export function registerLogRoutes(app) {
    app.get(
        '/groups/:id/log',
        {
            schema: {
                summary: "List a business group's log. Only the owner gets entries about money",
                params: idParamsSchema,
                querystring: pageQuerySchema.extend(logFilterSchema.shape),
                response: { 200: createPageSchema(logEntrySchema) },
            },
        },
        async ({ context, user, params, query }) =>
            listLogEntries(context, await loadBusinessGroup(context, user.id, params.id, 'viewLog'), query),
    );

    app.get(
        '/groups/:id/log.csv',
        {
            schema: {
                summary: "Export a business group's log",
                params: idParamsSchema,
                querystring: timeZoneQuerySchema.extend(logFilterSchema.shape),
            },
        },
        async ({ context, user, params, query: { timeZone, ...filters } }, reply) => {
            const group = await loadExportableGroup(context, user.id, params.id, 'viewLog');
            return sendCsv(reply, {
                name: 'log.csv',
                columns: getCsvColumns(createCsvTimeFormatter(timeZone)),
                fetchPage: (pageQuery) => listLogEntries(context, group, { ...filters, ...pageQuery }),
            });
        },
    );
}
