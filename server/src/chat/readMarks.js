import { canSeeMember } from '@sevenish/core/chat/permissions';
import { runInTransaction } from '../platform/database/transactions.js';
import { publishToUsers } from '../platform/live/liveUpdates.js';
import { withdrawThreadNotices } from './messageNotices.js';
import { loadMemberThread } from './threadAccess.js';

/** Only the authors of the newly read messages are told, or a thread of 500 would send 250,000 events a message. */
async function listAuthorIds(tx, thread, lastReadSeq) {
    const senderIds = tx.db
        .selectFrom('messages')
        .select('senderId')
        .where('threadId', '=', thread.id)
        .where('seq', '>', thread.lastReadSeq)
        .where('seq', '<=', lastReadSeq);
    const authors = await tx.db
        .selectFrom('threadMembers')
        .select(['userId', 'isModerator'])
        .where('threadId', '=', thread.id)
        .where('userId', '<>', thread.userId)
        .where('userId', 'in', senderIds)
        .execute();
    return authors.filter((author) => canSeeMember(author, thread)).map((author) => author.userId);
}

/** Moves the member's read mark forward to `seq` or, without it, to the thread's last message. */
export function markThreadRead(context, userId, { threadId, seq }) {
    return runInTransaction(context, async (tx) => {
        const thread = await loadMemberThread(tx, userId, threadId);
        const lastReadSeq = Math.min(seq ?? thread.lastSeq, thread.lastSeq);
        const updated = await tx.db
            .updateTable('threadMembers')
            .set({ lastReadSeq, lastReadAt: tx.clock.getNow() })
            .where((eb) => eb.and({ threadId, userId }))
            .where('lastReadSeq', '<', lastReadSeq)
            .returning('userId')
            .executeTakeFirst();
        if (!updated) {
            return;
        }
        if (lastReadSeq >= thread.noticedSeq) {
            await withdrawThreadNotices(tx, threadId, [userId]);
        }
        const authorIds = await listAuthorIds(tx, thread, lastReadSeq);
        await publishToUsers(tx, [userId, ...authorIds], { type: 'thread.read', threadId, userId, seq: lastReadSeq });
    });
}
