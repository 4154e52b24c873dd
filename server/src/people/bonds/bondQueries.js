import { sql } from 'kysely';

const OPEN_STATUSES = ['pending', 'accepted'];

export const getOtherUserId = (bond, userId) => (bond.requesterId === userId ? bond.addresseeId : bond.requesterId);

export const involvesUser = (userId) => sql`(bonds.requester_id = ${userId} OR bonds.addressee_id = ${userId})`;

/** Selects the bonds of any status between `userId` and any of `otherUserIds`. */
export const selectBondsWith = (context, userId, otherUserIds) =>
    context.db
        .selectFrom('bonds')
        .selectAll()
        .where(
            sql`((requester_id = ${userId} AND addressee_id = ANY(${otherUserIds}))
                OR (addressee_id = ${userId} AND requester_id = ANY(${otherUserIds})))`,
        );

/** Like selectBondsWith, for pending and accepted bonds. A pair of members has at most one. */
export const selectOpenBondsWith = (context, userId, otherUserIds) =>
    selectBondsWith(context, userId, otherUserIds).where('status', 'in', OPEN_STATUSES);

/** Selects from the pending and accepted bonds of `userId`, joined to the other member's row of `users`. */
export const selectVisibleBonds = (context, userId) =>
    context.db
        .selectFrom('bonds')
        .innerJoin('users', (join) =>
            join.on('users.id', '=', sql`CASE WHEN requester_id = ${userId} THEN addressee_id ELSE requester_id END`),
        )
        .where(involvesUser(userId))
        .where('bonds.status', 'in', OPEN_STATUSES)
        .where('users.isActive', '=', true);

export async function listBondedUserIds(context, userId) {
    const users = await selectVisibleBonds(context, userId)
        .select('users.id')
        .where('bonds.status', '=', 'accepted')
        .execute();
    return users.map((user) => user.id);
}
