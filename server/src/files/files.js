import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sevenish/core/common/durations';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { isAnyOf } from '../platform/database/expressions.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { enqueueJob } from '../platform/jobs.js';
import { consumeQuota } from '../platform/quotas.js';
import { prepareContent } from './content.js';
import { writeStoredFile } from './storage.js';

const UNCLAIMED_LIFETIME_MS = 7 * DAY_MS;

export const UPLOAD_QUOTA = {
    name: 'uploads',
    limit: 300,
    windowMs: DAY_MS,
    message: "You've reached today's limit of 300 uploads. Try again tomorrow.",
};

/** Features declare `filePurposes: { name: { maxImageSize, allowsDocuments, canDownload(context, user, fileId) } }`. */
const findPurpose = (context, purposeName) => context.registry.getEntries('filePurposes')[purposeName];

export const presentFile = (file) => ({ ...file, url: getFileUrl(file.id) });

/** Stores `upload` (`{ name, bytes }`). Only its owner can download it until claimFile is called. */
export async function storeUpload(context, ownerId, purposeName, upload) {
    const purpose = findPurpose(context, purposeName);
    if (!purpose) {
        throw commonRefusals.invalidInput('purpose: unknown file purpose.');
    }
    await consumeQuota(context, UPLOAD_QUOTA, ownerId);
    const { bytes, ...content } = await prepareContent(upload, purpose);
    // The row is written first, so the expiry job also finds the bytes of an interrupted upload.
    const file = await context.db
        .insertInto('files')
        .values({
            ...content,
            id: randomUUID(),
            ownerId,
            purpose: purposeName,
            sizeBytes: bytes.length,
            createdAt: context.clock.getNow(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    try {
        await writeStoredFile(context, file.id, bytes);
    } catch (error) {
        await deleteFiles(context, [file.id]);
        throw error;
    }
    return presentFile(file);
}

/** Marks the owner's upload as used by a record and returns its row. */
export async function claimFile(tx, { fileId, ownerId, purpose }) {
    const file = await tx.db
        .updateTable('files')
        .set({ isClaimed: true })
        .where((eb) => eb.and({ id: fileId, ownerId, purpose }))
        .returningAll()
        .executeTakeFirst();
    if (!file) {
        throw commonRefusals.notFound('That upload is no longer available. Please add the file again.');
    }
    return file;
}

async function canDownloadFile(context, user, file) {
    if (!file.isClaimed) {
        return file.ownerId === user.id;
    }
    return findPurpose(context, file.purpose).canDownload(context, user, file.id);
}

export async function loadDownloadableFile(context, user, fileId) {
    const file = await context.db.selectFrom('files').selectAll().where('id', '=', fileId).executeTakeFirst();
    if (!file || !(await canDownloadFile(context, user, file))) {
        throw commonRefusals.notFound();
    }
    return file;
}

/** Deletes the rows now, and the bytes in a job, which runs only if the transaction commits. */
export async function deleteFiles(context, fileIds) {
    if (fileIds.length === 0) {
        return;
    }
    await runInTransaction(context, async (tx) => {
        await tx.db.deleteFrom('files').where(isAnyOf('id', fileIds)).execute();
        await enqueueJob(tx, 'removeStoredFiles', { fileIds });
    });
}

export function deleteUnclaimedFiles(context) {
    return runInTransaction(context, async (tx) => {
        const files = await tx.db
            .selectFrom('files')
            .select('id')
            .where('isClaimed', '=', false)
            .where('createdAt', '<', tx.clock.getNowPlus(-UNCLAIMED_LIFETIME_MS))
            .forUpdate()
            .execute();
        const fileIds = files.map((file) => file.id);
        await deleteFiles(tx, fileIds);
    });
}
