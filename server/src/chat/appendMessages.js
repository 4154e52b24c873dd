import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { markAsPrepared } from '../platform/database/preparedStatements.js';
import { enqueueMentionProcessing, enqueueMessageProcessing } from './messageProcessing.js';
import { lockThread } from './threadAccess.js';

const toDraftColumns = (draft) => ({
    id: draft.id,
    thread_id: draft.threadId,
    audience_version: draft.audienceVersion,
    sender_id: draft.senderId,
    client_id: draft.clientId,
    body: draft.body,
    mentioned_ids: draft.mentionedIds,
    file_id: draft.fileId,
    reply_to_id: draft.replyToId,
    meetup: draft.meetup,
    card_kind: draft.card?.kind,
    card_id: draft.card?.id,
    line_kind: draft.lineKind,
    line_data: draft.lineData,
});

/**
 * Calls append_messages (see the chat migration) and returns `{ threadId, afterSeq, afterChangeNumber,
 * needsNoticeJob }` for each thread that it wrote. The process named by `originId` ignores the bus notification.
 */
export function appendMessages(context, drafts, { sentAt, originId = null }) {
    const json = JSON.stringify(drafts.map(toDraftColumns));
    return context.db
        .selectFrom(sql`append_messages(${json}, ${sentAt}, ${originId})`.as('written'))
        .select(['threadId', 'afterSeq', 'afterChangeNumber', 'needsNoticeJob'])
        .$call(markAsPrepared)
        .execute();
}

/** Appends one message in the caller's transaction, without checking any rights. Returns `{ id, seq }`. */
export async function appendMessage(tx, { clientId, body = '', ...fields }) {
    await lockThread(tx, fields.threadId);
    const draft = { ...fields, id: randomUUID(), clientId: clientId ?? randomUUID(), body };
    const [{ afterSeq, needsNoticeJob }] = await appendMessages(tx, [draft], { sentAt: tx.clock.getNow() });
    if (draft.mentionedIds?.length > 0) {
        await enqueueMentionProcessing(tx, draft.threadId);
    } else if (needsNoticeJob) {
        await enqueueMessageProcessing(tx, draft.threadId);
    }
    return { id: draft.id, seq: afterSeq + 1 };
}
