import { sql } from 'kysely';

/** A SQL condition: the row of `messages` is unread for the row of `thread_members` aliased `viewer`. */
export const IS_UNREAD_FOR_VIEWER = sql`(
    messages.thread_id = viewer.thread_id AND messages.seq > viewer.last_read_seq
    AND messages.line_kind IS NULL AND messages.deleted_at IS NULL
    AND messages.sender_id IS DISTINCT FROM viewer.user_id
    AND (messages.sender_id = ANY(ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = viewer.user_id))) IS NOT TRUE
)`;

/** A SQL condition on the same two rows. Its first term lets PostgreSQL use the partial index of mentions. */
export const MENTIONS_VIEWER = sql`(messages.mentioned_ids <> '{}' AND viewer.user_id = ANY(messages.mentioned_ids))`;

/**
 * A SQL condition on `thread_members`: canSeeMember from core, which here also hides members who have blocked the
 * viewer. `isModerator` is a value or a SQL expression.
 */
export const isVisibleMember = ({ userId, isModerator }) => sql`(
    ${isModerator} OR thread_members.user_id = ${userId} OR thread_members.is_listed
        AND thread_members.user_id NOT IN (SELECT blocker_id FROM blocks WHERE blocked_id = ${userId})
)`;
