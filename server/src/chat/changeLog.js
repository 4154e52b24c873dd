import { sql } from 'kysely';
import { isAnyOf } from '../platform/database/expressions.js';
import { publishToBus } from '../platform/live/bus.js';

/** Gives each of `messageIds` the thread's next change number, so that connected and returning apps get it again. */
export async function recordMessageChanges(tx, threadId, messageIds) {
    const { lastSeq, changeNumber } = await tx.db
        .updateTable('threads')
        .set((eb) => ({ changeNumber: eb('changeNumber', '+', messageIds.length) }))
        .where('id', '=', threadId)
        .returning(['lastSeq', 'changeNumber'])
        .executeTakeFirstOrThrow();
    const afterChangeNumber = changeNumber - messageIds.length;
    await tx.db
        .updateTable('messages')
        .set({ changeNumber: sql`${afterChangeNumber} + array_position(${messageIds}::uuid[], id)` })
        .where(isAnyOf('id', messageIds))
        .execute();
    await publishToBus(tx, 'chat.changes', { threadId, afterSeq: lastSeq, afterChangeNumber });
}

/** Records a change to a message's text, which also changes every reply that quotes it. */
export async function recordTextChange(tx, threadId, messageId) {
    const replies = await tx.db.selectFrom('messages').select('id').where('replyToId', '=', messageId).execute();
    await recordMessageChanges(tx, threadId, [messageId, ...replies.map((reply) => reply.id)]);
}
