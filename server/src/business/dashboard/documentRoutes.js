import { documentChangeSchema, documentInputSchema, documentSchema } from '@sevenish/core/business/documentSchemas';
import { createPageSchema, emptySchema, idParamsSchema, pageQuerySchema } from '@sevenish/core/common/schemas';
import { runInTransaction } from '../../platform/database/transactions.js';
import {
    createDocument,
    deleteDocument,
    listDocuments,
    loadManagedDocument,
    setDocumentAudience,
} from './documents.js';

export function registerDocumentRoutes(app) {
    app.get(
        '/groups/:id/documents',
        {
            schema: {
                summary: "List the business group's documents that the caller may read",
                params: idParamsSchema,
                querystring: pageQuerySchema,
                response: { 200: createPageSchema(documentSchema) },
            },
        },
        ({ context, user, params, query }) => listDocuments(context, user.id, params.id, query),
    );

    app.post(
        '/groups/:id/documents',
        {
            schema: {
                summary: 'Share a file that was uploaded with the purpose "document"',
                params: idParamsSchema,
                body: documentInputSchema,
                response: { 200: documentSchema },
            },
        },
        ({ context, user, params, body }) =>
            runInTransaction(context, (tx) => createDocument(tx, user.id, params.id, body)),
    );

    app.patch(
        '/documents/:id',
        {
            schema: {
                summary: 'Change who can read a document',
                params: idParamsSchema,
                body: documentChangeSchema,
                response: { 200: documentSchema },
            },
        },
        async ({ context, user, params, body }) => {
            const document = await loadManagedDocument(context, user.id, params.id);
            return runInTransaction(context, (tx) => setDocumentAudience(tx, user.id, document, body.visibleTo));
        },
    );

    app.delete(
        '/documents/:id',
        { schema: { summary: 'Delete a document', params: idParamsSchema, response: { 200: emptySchema } } },
        async ({ context, user, params }) => {
            const document = await loadManagedDocument(context, user.id, params.id);
            await runInTransaction(context, (tx) => deleteDocument(tx, user.id, document));
            return {};
        },
    );
}
