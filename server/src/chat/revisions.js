import { DAY_MS } from '@sevenish/core/common/durations';
import { runInTransaction } from '../platform/database/transactions.js';
import { deleteUnusedAttachments } from './attachments.js';

const REVISION_LIFETIME_MS = 30 * DAY_MS;

/** Keeps the current text and attachment of `message` as evidence for moderators. */
export async function saveRevision(tx, { id, body, fileId }) {
    await tx.db
        .insertInto('messageRevisions')
        .values({ messageId: id, body, fileId, replacedAt: tx.clock.getNow() })
        .execute();
}

export function deleteExpiredRevisions(context) {
    return runInTransaction(context, async (tx) => {
        const revisions = await tx.db
            .deleteFrom('messageRevisions')
            .where('replacedAt', '<=', tx.clock.getNowPlus(-REVISION_LIFETIME_MS))
            .returning('fileId')
            .execute();
        await deleteUnusedAttachments(tx, revisions.map((revision) => revision.fileId).filter(Boolean));
    });
}
