import { createPageSchema, emptySchema, idParamsSchema, pageQuerySchema } from '@sevenish/core/common/schemas';
import {
    decisionInputSchema,
    evidenceSchema,
    moderatorStatusSchema,
    reportListQuerySchema,
    reportSchema,
    reportSummarySchema,
    suspensionReferenceSchema,
    suspensionSchema,
} from '@sevenish/core/moderation/schemas';
import { decideReport } from './decisions.js';
import { listConversation } from './evidence.js';
import { assertModerator } from './moderators.js';
import { listReports, loadModeratorStatus, loadReportDetails } from './queue.js';
import { loadReport } from './reportAccess.js';
import { endSuspension, listSuspensions } from './suspensions.js';

const buildModeratorOptions = (schema) => ({
    schema,
    preValidation: async ({ context, user }) => assertModerator(context, user),
});

export function registerQueueRoutes(app) {
    app.get(
        '/moderation/status',
        {
            schema: {
                summary: 'Say whether the caller is a moderator, and how many reports are open',
                response: { 200: moderatorStatusSchema },
            },
        },
        ({ context, user }) => loadModeratorStatus(context, user),
    );

    app.get(
        '/moderation/reports',
        buildModeratorOptions({
            summary: 'List open reports, child safety first, or closed reports',
            querystring: reportListQuerySchema,
            response: { 200: createPageSchema(reportSummarySchema) },
        }),
        ({ context, user, query }) => listReports(context, user, query),
    );

    app.get(
        '/moderation/reports/:id',
        buildModeratorOptions({
            summary: 'Get a report with its evidence',
            params: idParamsSchema,
            response: { 200: reportSchema },
        }),
        ({ context, user, params }) => loadReportDetails(context, user, params.id),
    );

    app.get(
        '/moderation/reports/:id/conversation',
        buildModeratorOptions({
            summary: 'List the messages kept with a report, with their original text',
            params: idParamsSchema,
            querystring: pageQuerySchema,
            response: { 200: createPageSchema(evidenceSchema) },
        }),
        async ({ context, user, params, query }) => {
            const report = await loadReport(context, user, params.id);
            return listConversation(context, report.id, query);
        },
    );

    app.post(
        '/moderation/reports/:id/decision',
        buildModeratorOptions({
            summary: 'Dismiss a report, or act on it',
            params: idParamsSchema,
            body: decisionInputSchema,
            response: { 200: emptySchema },
        }),
        async ({ context, user, params, body }) => {
            await decideReport(context, user, params.id, body.actions);
            return {};
        },
    );
}

export function registerSuspensionRoutes(app) {
    app.get(
        '/moderation/suspensions',
        buildModeratorOptions({
            summary: 'List suspended members and businesses',
            querystring: pageQuerySchema,
            response: { 200: createPageSchema(suspensionSchema) },
        }),
        ({ context, user, query }) => listSuspensions(context, user, query),
    );

    app.delete(
        '/moderation/suspensions/:kind/:id',
        buildModeratorOptions({
            summary: 'Reinstate a member or a business',
            params: suspensionReferenceSchema,
            response: { 200: emptySchema },
        }),
        async ({ context, user, params }) => {
            await endSuspension(context, user, params);
            return {};
        },
    );
}
