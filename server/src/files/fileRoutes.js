import { createReadStream } from 'node:fs';
import multipart from '@fastify/multipart';
import { ownUserSchema } from '@sevenish/core/accounts/schemas';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { idParamsSchema, idSchema } from '@sevenish/core/common/schemas';
import { fileRefusals } from '@sevenish/core/files/refusals';
import { fileSchema, MAX_FILE_BYTES } from '@sevenish/core/files/schemas';
import { z } from 'zod';
import { sendDownload } from '../platform/http/download.js';
import { loadDownloadableFile, storeUpload } from './files.js';
import { setProfilePhoto } from './profilePhoto.js';
import { getStoragePath } from './storage.js';

// Setup uploads the profile photo before the profile is complete.
const config = { access: 'session' };

async function readFilePart(request) {
    try {
        const part = await request.file({ throwFileSizeLimit: false });
        const bytes = await part.toBuffer();
        return { name: part.filename ?? '', bytes, isTruncated: part.file.truncated };
    } catch {
        throw commonRefusals.invalidInput('Expected a multipart/form-data body with one file.');
    }
}

async function readUpload(request) {
    // The plugin's own size error is not raised when the limit falls on a chunk boundary.
    const { isTruncated, ...upload } = await readFilePart(request);
    if (isTruncated) {
        throw fileRefusals.tooLarge();
    }
    return upload;
}

export async function registerFileRoutes(app) {
    await app.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5 } });

    app.post(
        '/files',
        {
            // A transaction would hold a pooled connection for as long as the upload takes.
            config: { ...config, idempotency: false },
            schema: {
                summary: 'Upload one file as multipart/form-data',
                querystring: z.object({ purpose: z.string().max(40) }),
                response: { 200: fileSchema },
            },
        },
        async (request) =>
            storeUpload(request.context, request.user.id, request.query.purpose, await readUpload(request)),
    );

    app.get(
        '/files/:id',
        { config, schema: { summary: 'Download a file', params: idParamsSchema } },
        async ({ context, user, params }, reply) => {
            const file = await loadDownloadableFile(context, user, params.id);
            reply.header('content-length', file.sizeBytes);
            return sendDownload(reply, {
                name: file.name,
                mimeType: file.mimeType,
                body: createReadStream(getStoragePath(context, file.id)),
                isCacheable: file.type === 'image',
            });
        },
    );

    app.put(
        '/me/photo',
        {
            config,
            schema: {
                summary: 'Set or remove the profile photo',
                body: z.object({ fileId: idSchema.nullable() }),
                response: { 200: ownUserSchema },
            },
        },
        ({ context, user, body }) => setProfilePhoto(context, user.id, body.fileId),
    );
}
