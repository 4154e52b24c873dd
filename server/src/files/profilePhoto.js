import { updateUser } from '../accounts/profile.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { claimFile, deleteFiles } from './files.js';

async function canDownloadPhoto(context, user, fileId) {
    const owner = await context.db
        .selectFrom('users')
        .select(['id', 'isActive'])
        .where('photoFileId', '=', fileId)
        .executeTakeFirst();
    return owner !== undefined && (owner.isActive || owner.id === user.id);
}

export const avatarPurpose = { maxImageSize: 512, allowsDocuments: false, canDownload: canDownloadPhoto };

/** Replaces the member's photo with the upload `fileId`, or removes it when `fileId` is null. */
export function setProfilePhoto(context, userId, fileId) {
    return runInTransaction(context, async (tx) => {
        const { photoFileId: previousFileId } = await tx.db
            .selectFrom('users')
            .select('photoFileId')
            .where('id', '=', userId)
            .forNoKeyUpdate()
            .executeTakeFirstOrThrow();
        if (fileId) {
            await claimFile(tx, { fileId, ownerId: userId, purpose: 'avatar' });
        }
        const user = await updateUser(tx, userId, { photoFileId: fileId });
        if (previousFileId && previousFileId !== fileId) {
            await deleteFiles(tx, [previousFileId]);
        }
        return user;
    });
}
