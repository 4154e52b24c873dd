import { sql } from 'kysely';
import { deleteFiles } from '../files/files.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { selectMemberThreads } from './threadAccess.js';

async function canDownloadAttachment(context, user, fileId) {
    const thread = await selectMemberThreads(context, user.id)
        .where('threads.id', 'in', context.db.selectFrom('messages').select('threadId').where('fileId', '=', fileId))
        .executeTakeFirst();
    return user.isActive && thread !== undefined;
}

export const attachmentPurpose = { maxImageSize: 1600, allowsDocuments: true, canDownload: canDownloadAttachment };

/** Deletes those of `fileIds` to which no message or revision refers any more. */
export async function deleteUnusedAttachments(tx, fileIds) {
    const files = await tx.db
        .selectFrom('files')
        .select('id')
        .where(isAnyOf('id', fileIds))
        .where(sql`NOT EXISTS (SELECT FROM messages WHERE file_id = files.id)`)
        .where(sql`NOT EXISTS (SELECT FROM message_revisions WHERE file_id = files.id)`)
        .execute();
    const unusedFileIds = files.map((file) => file.id);
    await deleteFiles(tx, unusedFileIds);
}
