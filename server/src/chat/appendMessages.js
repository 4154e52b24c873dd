import { randomUUID } from 'node:crypto';
import { executePrepared } from '../platform/database/preparedStatements.js';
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
export async function appendMessages(context, drafts, { sentAt, originId = null }) {
    const json = JSON.stringify(drafts.map(toDraftColumns));
    const { rows } = await executePrepared(
        context.db,
        'SELECT thread_id, after_seq, after_change_number, needs_notice_job FROM append_messages($1, $2, $3)',
        [json, sentAt, originId],
    );
    return rows;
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
