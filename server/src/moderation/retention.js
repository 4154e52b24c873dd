import { DAY_MS } from '@sevenish/core/common/durations';
import { CLOSED_REPORT_RETENTION_DAYS } from '@sevenish/core/moderation/schemas';
import { sql } from 'kysely';
import { runInTransaction } from '../platform/database/transactions.js';
import { deleteEvidence } from './evidenceFiles.js';

/**
 * Removes from closed reports everything of members who have been erased, which shows as a null foreign key.
 * An open report keeps its evidence until it is decided.
 */
export async function purgeErasedMembers(tx) {
    await deleteEvidence(
        tx,
        sql`author_id IS NULL AND report_id IN (SELECT id FROM reports WHERE closed_at IS NOT NULL)`,
    );
    await tx.db
        .updateTable('reports')
        .set({ details: '', targetId: null })
        .where('closedAt', 'is not', null)
        .where('targetId', 'is not', null)
        .where((eb) => eb.or([eb('reporterId', 'is', null), eb('subjectId', 'is', null)]))
        .execute();
}

export function deleteExpiredReports(context) {
    const isExpired = sql`closed_at <= ${context.clock.getNowPlus(-CLOSED_REPORT_RETENTION_DAYS * DAY_MS)}`;
    return runInTransaction(context, async (tx) => {
        await deleteEvidence(tx, sql`report_id IN (SELECT id FROM reports WHERE ${isExpired})`);
        await tx.db.deleteFrom('reports').where(isExpired).execute();
    });
}
