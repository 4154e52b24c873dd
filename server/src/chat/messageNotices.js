import { MINUTE_MS, SECOND_MS } from '@sevenish/core/common/durations';
import { sql } from 'kysely';
import { sendNotice, withdrawNotices } from '../notices/sendNotice.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { enqueueJob } from '../platform/jobs.js';
import { IS_UNREAD_FOR_VIEWER, MENTIONS_VIEWER } from './conditions.js';

// A thread's `noticed_seq` records which messages still need notices, so a job sends them after the ack.

// Lets a member who has the thread open read the message first, and merges a burst into one notice.
const NOTICE_DELAY_MS = SECOND_MS;
// In a larger thread, each member is alerted once until they read it, and only mentions skip the interval.
const MAX_SMALL_THREAD_RECIPIENTS = 10;
const LARGE_THREAD_INTERVAL_MS = MINUTE_MS;

const getMessageKey = (threadId) => `thread:${threadId}`;
const getMentionKey = (threadId) => `thread-mention:${threadId}`;

function enqueueNoticeJob(context, threadId, { delayMs = NOTICE_DELAY_MS, jobKeyMode = 'preserve_run_at' } = {}) {
    const options = { runAt: context.clock.getNowPlus(delayMs), jobKey: `message-notices:${threadId}`, jobKeyMode };
    return enqueueJob(context, 'sendMessageNotices', { threadId }, options);
}

/** Makes sure that the thread has a notice job. One that is already waiting keeps its time. */
export const enqueueMessageNotices = (context, threadId) => enqueueNoticeJob(context, threadId);

export const enqueueMentionNotices = (context, threadId) =>
    enqueueNoticeJob(context, threadId, { jobKeyMode: 'replace' });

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

/** Returns `{ isLargeThread }`. */
async function sendThreadNotices(tx, thread) {
    const sendAbout = ({ messageId, senderId, userIds }, options) =>
        sendNotice(tx, { userIds, actorId: senderId, data: { threadId: thread.id, messageId }, ...options });

    const mentions = await listRecipients(tx, thread, MENTIONS_VIEWER);
    for (const mention of mentions) {
        await sendAbout(mention, { kind: 'chat.mention', collapseKey: getMentionKey(thread.id) });
    }
    const mentionedIds = mentions.flatMap((mention) => mention.userIds);
    const needsMessageNotice = sql`NOT viewer.is_muted AND viewer.user_id <> ALL(${mentionedIds})`;
    const messages = await listRecipients(tx, thread, needsMessageNotice);
    const isLargeThread = messages.some(({ userIds }) => userIds.length > MAX_SMALL_THREAD_RECIPIENTS);
    for (const message of messages) {
        await sendAbout(message, {
            kind: 'chat.message',
            collapseKey: getMessageKey(thread.id),
            skipIfUnread: isLargeThread,
        });
    }
    return { isLargeThread };
}

export async function sendMessageNotices(context, { threadId }) {
    const thread = await context.db.selectFrom('threads').selectAll().where('id', '=', threadId).executeTakeFirst();
    if (!thread) {
        return;
    }
    const { isLargeThread } = thread.closedAt
        ? {}
        : await runInTransaction(context, (tx) => sendThreadNotices(tx, thread));
    // Outside the transaction, so that senders never wait for the notices to be written.
    const { lastSeq } = await context.db
        .updateTable('threads')
        .set({ noticedSeq: sql`greatest(noticed_seq, ${thread.lastSeq})` })
        .where('id', '=', threadId)
        .returning('lastSeq')
        .executeTakeFirstOrThrow();
    if (isLargeThread) {
        await enqueueNoticeJob(context, threadId, { delayMs: LARGE_THREAD_INTERVAL_MS });
    } else if (lastSeq > thread.lastSeq) {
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
