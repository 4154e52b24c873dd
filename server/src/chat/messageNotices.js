import { sql } from 'kysely';
import { sendNotice, withdrawNotices } from '../notices/sendNotice.js';
import { IS_UNREAD_FOR_VIEWER, MENTIONS_VIEWER } from './conditions.js';

// In a larger thread, each member is alerted once until they read it.
const MAX_SMALL_THREAD_RECIPIENTS = 10;

const getMessageKey = (threadId) => `thread:${threadId}`;
const getMentionKey = (threadId) => `thread-mention:${threadId}`;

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

/** Sends the notices for the messages after `thread.noticedSeq`. Returns `{ isLargeThread }`. */
export async function sendThreadNotices(tx, thread) {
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
