import { createPageSchema, idParamsSchema, pageQuerySchema } from '@sevenish/core/common/schemas';
import {
    pastContactSchema,
    reportInputSchema,
    targetPreviewSchema,
    targetReferenceSchema,
} from '@sevenish/core/moderation/schemas';
import { listPastContacts } from './pastContacts.js';
import { createReport, loadTargetPreview } from './reporting.js';

export function registerReportRoutes(app) {
    app.get(
        '/reports/preview',
        {
            schema: {
                summary: 'Describe a target that the caller can report',
                querystring: targetReferenceSchema,
                response: { 200: targetPreviewSchema },
            },
        },
        ({ context, user, query }) => loadTargetPreview(context, user, query),
    );

    app.get(
        '/reports/past-contacts',
        {
            schema: {
                summary: 'List the former bonds and requesters that the caller can report',
                querystring: pageQuerySchema,
                response: { 200: createPageSchema(pastContactSchema) },
            },
        },
        ({ context, user, query }) => listPastContacts(context, user.id, query),
    );

    app.post(
        '/reports',
        {
            schema: {
                summary: 'Report a person, message, group, event or document',
                body: reportInputSchema,
                response: { 200: idParamsSchema },
            },
        },
        ({ context, user, body }) => createReport(context, user, body),
    );
}
