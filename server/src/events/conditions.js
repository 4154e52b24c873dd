import { sql } from 'kysely';

// SQL conditions on the tables `events` and `users`. A `userId` is a value or a column reference.

/** The table `tableName` has a row with the `event_id` of the event and `userId`. */
export const hasEventRow = (tableName, userId) =>
    sql`EXISTS (SELECT FROM ${sql.table(tableName)} AS link WHERE link.event_id = events.id AND link.user_id = ${userId})`;

export const isHostedBy = (userId) => hasEventRow('event_hosts', userId);

export const isUserHostOf = (eventId) => sql`users.id IN (SELECT user_id FROM event_hosts WHERE event_id = ${eventId})`;

export const hasInvitee = (userId) => hasEventRow('event_invitees', userId);

export const hasRemoved = (userId) => hasEventRow('event_removals', userId);

export const hasOfferTo = (userId) => hasEventRow('event_offers', userId);

export const hasAnswerFrom = (userId) => hasEventRow('rsvps', userId);

/** The user is an active member of the event's group whose row, aliased `membership`, satisfies `condition`. */
export const hasGroupMember = (userId, condition = sql`true`) => sql`EXISTS (
    SELECT FROM memberships AS membership
    WHERE membership.group_id = events.group_id AND membership.user_id = ${userId} AND membership.status = 'active'
        AND ${condition}
)`;

/** The user was removed by a host, is banned from the group, or is blocked by a host outside a shared group. */
export const excludesUser = (userId) => sql`(
    ${hasRemoved(userId)}
    OR EXISTS (
        SELECT FROM memberships AS ban
        WHERE ban.group_id = events.group_id AND ban.user_id = ${userId} AND ban.banned_at IS NOT NULL
    )
    OR (
        events.id IN (
            SELECT host.event_id FROM blocks JOIN event_hosts AS host ON host.user_id = blocks.blocker_id
            WHERE blocks.blocked_id = ${userId}
        )
        AND NOT ${hasGroupMember(userId)}
    )
)`;

export const isEventOpen = (context) =>
    sql`(events.cancelled_at IS NULL AND events.ends_at > ${context.clock.getNow()})`;

/** A cancelled occurrence that a new frequency or last date left out. It has no index in its series. */
export const IS_DROPPED_OCCURRENCE = sql`(events.series_id IS NOT NULL AND events.series_index IS NULL)`;

export const hasBondWith = (userId, statuses = ['accepted']) => sql`users.id IN (
    SELECT addressee_id FROM bonds WHERE requester_id = ${userId} AND status = ANY(${statuses})
    UNION ALL
    SELECT requester_id FROM bonds WHERE addressee_id = ${userId} AND status = ANY(${statuses})
)`;

export const USER_ID_COLUMN = sql.ref('users.id');
