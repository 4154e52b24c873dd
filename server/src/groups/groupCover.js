import { claimFile, deleteFiles } from '../files/files.js';

async function isCoverInUse(context, fileId) {
    const group = await context.db
        .selectFrom('groups')
        .select('id')
        .where('coverFileId', '=', fileId)
        .executeTakeFirst();
    return group !== undefined;
}

export const groupCoverPurpose = {
    maxImageSize: 1280,
    allowsDocuments: false,
    canDownload: (context, user, fileId) => isCoverInUse(context, fileId),
};

/** Replaces the cover with the upload `fileId`. Null removes the cover, and undefined keeps it. */
export async function setGroupCover(tx, group, { fileId, ownerId }) {
    if (fileId === undefined || fileId === group.coverFileId) {
        return;
    }
    if (fileId) {
        await claimFile(tx, { fileId, ownerId, purpose: 'groupCover' });
    }
    await tx.db.updateTable('groups').set({ coverFileId: fileId }).where('id', '=', group.id).execute();
    if (group.coverFileId && !(await isCoverInUse(tx, group.coverFileId))) {
        await deleteFiles(tx, [group.coverFileId]);
    }
}
