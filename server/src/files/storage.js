import { link, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileRefusals } from '@sevenish/core/files/refusals';

/** Files are sharded by the first two hex digits of their id, to keep directories small. */
export const getStoragePath = (context, fileId) =>
    path.join(context.settings.filesDirectory, fileId.slice(0, 2), fileId);

export async function writeStoredFile(context, fileId, bytes) {
    const storagePath = getStoragePath(context, fileId);
    try {
        await mkdir(path.dirname(storagePath), { recursive: true });
        await writeFile(storagePath, bytes, { flush: true, mode: 0o600 });
    } catch (error) {
        context.log.error({ err: error }, 'Cannot write to FILES_DIR');
        throw fileRefusals.storageUnavailable();
    }
}

/** Stores the bytes of `sourceFileId` under `fileId` too. A hard link takes no space and outlives the source. */
export async function linkStoredFile(context, sourceFileId, fileId) {
    const storagePath = getStoragePath(context, fileId);
    await mkdir(path.dirname(storagePath), { recursive: true });
    await link(getStoragePath(context, sourceFileId), storagePath);
}

export async function removeStoredFiles(context, { fileIds }) {
    for (const fileId of fileIds) {
        await rm(getStoragePath(context, fileId), { force: true });
    }
}
