import { SECOND_MS } from '@sevenish/core/common/durations';
import { sql } from 'kysely';
import { sendNotice, withdrawNotices } from '../notices/sendNotice.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { enqueueJob } from '../platform/jobs.js';
import { IS_UNREAD_FOR_VIEWER, MENTIONS_VIEWER } from './conditions.js';

// A thread's `noticed_seq` records which messages still need notices, so a job sends them after the ack.

// Lets a member who has the thread open read the message first, and merges a burst into one notice.
const NOTICE_DELAY_MS = SECOND_MS;
// With more recipients than this, each is alerted once until they read the thread.
const MAX_REPEAT_ALERT_RECIPIENTS = 10;

const getMessageKey = (threadId) => `thread:${threadId}`;
const getMentionKey = (threadId) => `thread-mention:${threadId}`;

export const enqueueMessageNotices = (context, threadId) =>
    enqueueJob(
        context,
        'sendMessageNotices',
        { threadId },
        { runAt: context.clock.getNowPlus(NOTICE_DELAY_MS), jobKey: `message-notices:${threadId}` },
    );

/** Finds each member's newest unread message that needs a notice and meets `condition`, grouped by message. */
async function listRecipients(tx, thread, condition) {
    // FOR SHARE makes a concurrent read mark wait, so that it withdraws the notices that this transaction writes.
    const { rows } = await sql`
        SELECT newest.id AS message_id, newest.sender_id, array_agg(viewer.user_id) AS user_ids
        FROM (SELECT * FROM thread_members WHERE thread_id = ${thread.id} FOR SHARE) AS viewer, LATERAL (
            SELECT id, sender_id FROM messages
            WHERE ${IS_UNREAD_FOR_VIEWER} AND seq > ${thread.noticedSeq} AND seq <= ${thread.lastSeq} AND ${condition}
            ORDER BY seq DESC LIMIT 1
        ) AS newest
        GROUP BY newest.id, newest.sender_id`.execute(tx.db);
    return rows;
}

async function sendThreadNotices(tx, thread) {
    const sendAbout = ({ messageId, senderId, userIds }, options) =>
        sendNotice(tx, { userIds, actorId: senderId, data: { threadId: thread.id, messageId }, ...options });

    const mentions = await listRecipients(tx, thread, MENTIONS_VIEWER);
    for (const mention of mentions) {
        await sendAbout(mention, { kind: 'chat.mention', collapseKey: getMentionKey(thread.id) });
    }
    const mentionedIds = mentions.flatMap((mention) => mention.userIds);
    const needsMessageNotice = sql`NOT viewer.is_muted AND viewer.user_id <> ALL(${mentionedIds})`;
    for (const message of await listRecipients(tx, thread, needsMessageNotice)) {
        const skipIfUnread = message.userIds.length > MAX_REPEAT_ALERT_RECIPIENTS;
        await sendAbout(message, { kind: 'chat.message', collapseKey: getMessageKey(thread.id), skipIfUnread });
    }
}

export async function sendMessageNotices(context, { threadId }) {
    const thread = await context.db.selectFrom('threads').selectAll().where('id', '=', threadId).executeTakeFirst();
    if (!thread) {
        return;
    }
    if (!thread.closedAt) {
        await runInTransaction(context, (tx) => sendThreadNotices(tx, thread));
    }
    // Outside the transaction, so that senders never wait for the notices to be written.
    const { lastSeq } = await context.db
        .updateTable('threads')
        .set({ noticedSeq: sql`greatest(noticed_seq, ${thread.lastSeq})` })
        .where('id', '=', threadId)
        .returning('lastSeq')
        .executeTakeFirstOrThrow();
    if (lastSeq > thread.lastSeq) {
        await enqueueMessageNotices(context, threadId);
    }
}

/** Covers a process that stopped between committing a batch and enqueueing its job. */
export async function enqueueMissedMessageNotices(context) {
    const threads = await context.db
        .selectFrom('threads')
        .select('id')
        .whereRef('noticedSeq', '<', 'lastSeq')
        .execute();
    for (const thread of threads) {
        await enqueueMessageNotices(context, thread.id);
    }
}

/** Withdraws a thread's notices from `userIds` or, without it, from everyone. */
export async function withdrawThreadNotices(tx, threadId, userIds) {
    await withdrawNotices(tx, { userIds, collapseKey: getMentionKey(threadId) });
    await withdrawNotices(tx, { userIds, collapseKey: getMessageKey(threadId) });
}

async function listMemberIdsWithoutUnread(tx, threadId, condition) {
    const members = await tx.db
        .selectFrom('threadMembers as viewer')
        .select('userId')
        .where('threadId', '=', threadId)
        .where(
            sql`(SELECT seq FROM messages WHERE ${IS_UNREAD_FOR_VIEWER} AND ${condition} ORDER BY seq LIMIT 1) IS NULL`,
        )
        .execute();
    return members.map((member) => member.userId);
}

/** After a deletion, withdraws the notices of members who have no unread mention or message left. */
export async function withdrawStaleNotices(tx, threadId) {
    const withoutMentionIds = await listMemberIdsWithoutUnread(tx, threadId, MENTIONS_VIEWER);
    await withdrawNotices(tx, { userIds: withoutMentionIds, collapseKey: getMentionKey(threadId) });
    const withoutMessageIds = await listMemberIdsWithoutUnread(tx, threadId, true);
    await withdrawNotices(tx, { userIds: withoutMessageIds, collapseKey: getMessageKey(threadId) });
}
