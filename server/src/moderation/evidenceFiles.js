import { randomUUID } from 'node:crypto';
import { deleteFiles } from '../files/files.js';
import { linkStoredFile } from '../files/storage.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { isModerator } from './moderators.js';
import { selectReviewableReports } from './reportAccess.js';

async function canDownloadEvidence(context, user, fileId) {
    if (!isModerator(context, user)) {
        return false;
    }
    const report = await selectReviewableReports(context, user)
        .innerJoin('reportEvidence', 'reportEvidence.reportId', 'reports.id')
        .where('reportEvidence.fileId', '=', fileId)
        .executeTakeFirst();
    return report !== undefined;
}

export const evidencePurpose = { maxImageSize: 1600, allowsDocuments: false, canDownload: canDownloadEvidence };

/** Makes ownerless copies of `fileIds`, which outlive the originals. Returns a Map from original id to copy id. */
export async function copyEvidenceFiles(tx, fileIds) {
    // The lock delays a concurrent deletion until the bytes are linked.
    const originals = await tx.db.selectFrom('files').selectAll().where(isAnyOf('id', fileIds)).forKeyShare().execute();
    const copyIdsByFileId = new Map(originals.map((file) => [file.id, randomUUID()]));
    if (originals.length > 0) {
        const copies = originals.map((file) => ({
            ...file,
            id: copyIdsByFileId.get(file.id),
            ownerId: null,
            purpose: 'evidence',
        }));
        await tx.db.insertInto('files').values(copies).execute();
    }
    for (const [fileId, copyId] of copyIdsByFileId) {
        await linkStoredFile(tx, fileId, copyId);
    }
    return copyIdsByFileId;
}

/** Deletes the rows of `report_evidence` that satisfy the SQL `condition`, with their files. */
export async function deleteEvidence(tx, condition) {
    const rows = await tx.db.deleteFrom('reportEvidence').where(condition).returning('fileId').execute();
    await deleteFiles(tx, rows.map((row) => row.fileId).filter(Boolean));
}
