import { sql } from 'kysely';

/** A SQL subquery of the ids of users who have blocked `userId` or are blocked by them. */
export const selectBlockedIds = (userId) => sql`
    SELECT blocked_id FROM blocks WHERE blocker_id = ${userId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${userId}`;

/** A SQL condition: `userId` and the user in `column` have a block between them, in either direction. */
export const isBlockedWith = (userId, column) => sql`${sql.ref(column)} IN (${selectBlockedIds(userId)})`;
