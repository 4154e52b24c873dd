import { ownUserSchema } from '@sevenish/core/accounts/schemas';
import { createPageSchema } from '@sevenish/core/common/schemas';
import { deletionReceiptSchema, deletionRequestSchema, ledGroupSchema } from '@sevenish/core/dataRights/deletion';
import { EXPORT_FILE } from '@sevenish/core/dataRights/exportFile';
import { createSinglePage } from '../platform/database/pagination.js';
import { sendDownload } from '../platform/http/download.js';
import { cancelDeletion, listLedGroups, requestDeletion } from './deletionRequests.js';
import { createExportArchive } from './exportData.js';

// These rights also hold before setup is complete, while a deletion is pending and during a suspension.
const config = { access: 'session', allowsSuspended: true };

export function registerDataRightsRoutes(app) {
    app.get(
        '/me/export',
        { config, schema: { summary: 'Download my data as a ZIP archive' } },
        async ({ context, user }, reply) =>
            sendDownload(reply, { ...EXPORT_FILE, body: await createExportArchive(context, user) }),
    );

    app.get(
        '/me/deletion/groups',
        {
            config,
            schema: {
                summary: 'List the groups that deleting my account would pass on or close',
                response: { 200: createPageSchema(ledGroupSchema) },
            },
        },
        async ({ context, user }) => createSinglePage(await listLedGroups(context, user.id)),
    );

    app.post(
        '/me/deletion',
        {
            config,
            schema: {
                summary: 'Request the deletion of my account',
                body: deletionRequestSchema,
                response: { 200: deletionReceiptSchema },
            },
        },
        ({ context, user, body }) => requestDeletion(context, user.id, body),
    );

    app.delete(
        '/me/deletion',
        { config, schema: { summary: 'Withdraw my deletion request', response: { 200: ownUserSchema } } },
        ({ context, user }) => cancelDeletion(context, user.id),
    );
}
