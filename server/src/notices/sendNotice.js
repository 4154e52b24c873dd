import { randomUUID } from 'node:crypto';
import { groupItems } from '@sevenish/core/common/collections';
import { DAY_MS, HOUR_MS } from '@sevenish/core/common/durations';
import { sql } from 'kysely';
import { isAnyOf } from '../platform/database/expressions.js';
import { enqueueJob } from '../platform/jobs.js';
import { invalidateForUsers, publishToUsers } from '../platform/live/liveUpdates.js';
import { getNoticeKind } from './noticeKinds.js';
import { buildNotification } from './push.js';

const NOTICE_LIFETIME_MS = 60 * DAY_MS;
const DIGEST_DELAY_MS = HOUR_MS;

async function insertNotices(tx, notice, { userIds, skipIfUnread }) {
    const { id, kind, actorId, data, collapseKey, createdAt } = notice;
    const { category, isUrgent = false, isDigested = false } = getNoticeKind(tx, kind);
    const digestDueAt = isDigested ? tx.clock.getNowPlus(DIGEST_DELAY_MS) : null;
    const isMuted = sql`EXISTS (
        SELECT FROM notice_mutes WHERE user_id = users.id AND channel = 'app' AND category = ${category}
    )`;
    const hasBlockedActor = sql`EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = ${actorId})`;
    const recipientIds = sql`
        SELECT unnest(${userIds}::uuid[])
        EXCEPT
        SELECT user_id FROM notices WHERE ${skipIfUnread} AND collapse_key = ${collapseKey} AND read_at IS NULL`;
    // ORDER BY gives concurrent calls one lock order, so they cannot deadlock.
    const { rows } = await sql`
        INSERT INTO notices (id, user_id, kind, actor_id, data, collapse_key, is_listed,
            created_at, digest_due_at, expires_at, viewer_time_zone)
        SELECT ${id}, users.id, ${kind}, ${actorId}, ${JSON.stringify(data)}, ${collapseKey}, NOT ${isMuted},
            ${createdAt}, ${digestDueAt}, ${tx.clock.getNowPlus(NOTICE_LIFETIME_MS)}, users.time_zone
        FROM users
        WHERE users.id IN (${recipientIds}) AND users.is_active AND (${isUrgent} OR NOT ${hasBlockedActor})
        ORDER BY users.id
        ON CONFLICT (collapse_key, user_id) WHERE collapse_key IS NOT NULL DO UPDATE SET
            id = excluded.id, kind = excluded.kind, actor_id = excluded.actor_id, data = excluded.data,
            is_listed = excluded.is_listed, created_at = excluded.created_at, expires_at = excluded.expires_at,
            read_at = NULL,
            digest_due_at = CASE WHEN ${isDigested} THEN least(notices.digest_due_at, excluded.digest_due_at) END
        RETURNING user_id, is_listed, viewer_time_zone`.execute(tx.db);
    return rows;
}

async function announceNotice(tx, notice, recipients) {
    for (const [viewerTimeZone, zoneRecipients] of groupItems(recipients, (recipient) => recipient.viewerTimeZone)) {
        const notification = await buildNotification(tx, { ...notice, viewerTimeZone });
        const userIds = zoneRecipients.map((recipient) => recipient.userId);
        await publishToUsers(tx, userIds, { type: 'notice.created', notification });
    }
    if (tx.pushSender) {
        await enqueueJob(tx, 'pushNotice', { noticeId: notice.id });
    }
}

/**
 * Notifies `userIds`, except `actorId`, in the caller's transaction: inbox, socket, push and e-mail.
 * A notice replaces a recipient's earlier one with the same `collapseKey`. With `skipIfUnread`, recipients who
 * have not read the earlier one are skipped instead, so a busy thread writes one row per member until they read it.
 */
export async function sendNotice(
    tx,
    { userIds, kind, actorId = null, data = {}, collapseKey = null, skipIfUnread = false },
) {
    const { isUrgent } = getNoticeKind(tx, kind);
    const recipientIds = userIds.filter((userId) => userId !== actorId);
    if (recipientIds.length === 0) {
        return;
    }
    const notice = { id: randomUUID(), kind, actorId, data, collapseKey, createdAt: tx.clock.getNow() };
    const rows = await insertNotices(tx, notice, { userIds: recipientIds, skipIfUnread });
    const listedRows = rows.filter((row) => row.isListed);
    if (listedRows.length > 0) {
        await announceNotice(tx, notice, listedRows);
    }
    if (isUrgent && rows.length > 0) {
        await enqueueJob(tx, 'enqueueUrgentMails', { noticeId: notice.id });
    }
}

/** Deletes the notices with `collapseKey`, for `userIds` or, without it, for every recipient. */
export async function withdrawNotices(tx, { userIds, collapseKey }) {
    const rows = await tx.db
        .deleteFrom('notices')
        .where('collapseKey', '=', collapseKey)
        .$if(userIds !== undefined, (query) => query.where(isAnyOf('userId', userIds)))
        .returning('userId')
        .execute();
    const affectedUserIds = rows.map((row) => row.userId);
    await invalidateForUsers(tx, affectedUserIds, ['/notices']);
}
