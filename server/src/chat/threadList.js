import { chatRefusals } from '@sevenish/core/chat/refusals';
import { MAX_UNREAD_COUNT } from '@sevenish/core/chat/schemas';
import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { sql } from 'kysely';
import { loadPersonLookup } from '../accounts/users.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { createTimeOrder, fetchPage } from '../platform/database/pagination.js';
import { IS_UNREAD_FOR_VIEWER, isVisibleMember, MENTIONS_VIEWER } from './conditions.js';
import { createMessagePresenter, selectMessages } from './presentMessages.js';
import { findPostingRefusal, selectMemberThreads } from './threadAccess.js';

const THREAD_ORDER = createTimeOrder('threads.lastMessageAt', 'threads.id');

const SUMMARY_COLUMNS = [
    sql`(
        SELECT id FROM messages WHERE thread_id = threads.id AND line_kind IS NULL ORDER BY seq DESC LIMIT 1
    )`.as('lastMessageId'),
    sql`CASE WHEN viewer.last_read_seq = threads.last_seq THEN 0 ELSE (
        SELECT count(*)
        FROM (SELECT FROM messages WHERE ${IS_UNREAD_FOR_VIEWER} ORDER BY seq LIMIT ${MAX_UNREAD_COUNT}) AS unread
    ) END`.as('unreadCount'),
    sql`EXISTS (SELECT FROM messages WHERE ${IS_UNREAD_FOR_VIEWER} AND ${MENTIONS_VIEWER})`.as('hasUnreadMention'),
    'totals.memberCount',
    'totals.othersReadSeq',
    sql`ARRAY(
        SELECT blocked_id FROM blocks JOIN thread_memberships ON user_id = blocked_id AND thread_id = threads.id
        WHERE blocker_id = viewer.user_id ORDER BY blocked_id
    )`.as('blockedUserIds'),
];

function selectThreadSummaries(context, userId) {
    const memberTotals = sql`(
        SELECT count(*) AS member_count, max(last_read_seq) FILTER (
            WHERE user_id <> ${userId} AND last_read_at IS NOT NULL
                AND ${isVisibleMember({ userId, isModerator: sql`viewer.is_moderator` })}
        ) AS others_read_seq
        FROM thread_members WHERE thread_id = threads.id
    )`;
    return selectMemberThreads(context, userId).crossJoinLateral(memberTotals.as('totals')).select(SUMMARY_COLUMNS);
}

function presentThread(row, { partner, lastMessage }) {
    const postingRefusal = findPostingRefusal(row);
    return {
        id: row.id,
        kind: row.kind,
        groupId: row.groupId,
        eventId: row.eventId,
        title: partner ? partner.displayName : (row.title ?? ''),
        hobbyName: row.hobbyName,
        photoUrl: partner ? partner.photoUrl : getFileUrl(row.photoFileId),
        partner,
        memberCount: row.memberCount,
        blockedUserIds: row.blockedUserIds,
        lastMessage,
        lastMessageAt: row.lastMessageAt,
        lastSeq: row.lastSeq,
        changeNumber: row.changeNumber,
        audienceVersion: row.audienceVersion,
        lastReadSeq: row.lastReadSeq,
        othersReadSeq: row.othersReadSeq ?? 0,
        unreadCount: row.unreadCount,
        hasUnreadMention: row.hasUnreadMention,
        isMuted: row.isMuted,
        isModerator: row.isModerator,
        isAnnouncementsOnly: row.isAnnouncementsOnly,
        canPost: postingRefusal === null,
        postingRestriction: postingRefusal?.message ?? null,
    };
}

async function presentThreads(context, rows) {
    const lastMessageIds = rows.map((row) => row.lastMessageId).filter(Boolean);
    const messageRows = await selectMessages(context).where(isAnyOf('messages.id', lastMessageIds)).execute();
    const messageRowsById = new Map(messageRows.map((row) => [row.id, row]));
    const { present } = await createMessagePresenter(context, messageRows);
    const getPerson = await loadPersonLookup(context, rows.map((row) => row.partnerId).filter(Boolean));

    return rows.map((row) =>
        presentThread(row, {
            partner: row.kind === 'private' ? getPerson(row.partnerId) : null,
            lastMessage: row.lastMessageId && present(messageRowsById.get(row.lastMessageId), row),
        }),
    );
}

/** Returns a page of threadSchema records, the most recently active first. */
export async function listThreads(context, userId, pageQuery) {
    const page = await fetchPage(selectThreadSummaries(context, userId), THREAD_ORDER, pageQuery);
    return { ...page, items: await presentThreads(context, page.items) };
}

export async function loadThreadSummary(context, userId, threadId) {
    const rows = await selectThreadSummaries(context, userId).where('threads.id', '=', threadId).execute();
    if (rows.length === 0) {
        throw chatRefusals.threadNotFound();
    }
    const [thread] = await presentThreads(context, rows);
    return thread;
}
