import { commonRefusals } from '@sevenish/core/common/refusals';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { groupRefusals } from '@sevenish/core/groups/refusals';
import { sql } from 'kysely';
import { HOBBY_COLUMNS } from '../accounts/hobbies.js';

/** Selects open groups with their hobby and the relation of `userId`. `role` is null unless the user is active. */
export const selectGroups = (context, userId) =>
    context.db
        .selectFrom('groups')
        .innerJoin('hobbies', 'hobbies.id', 'groups.hobbyId')
        .leftJoin('memberships as own', (join) =>
            join.onRef('own.groupId', '=', 'groups.id').on('own.userId', '=', userId),
        )
        .selectAll('groups')
        .select([
            ...HOBBY_COLUMNS,
            'own.status as membershipStatus',
            'own.bannedAt',
            sql`CASE WHEN own.status = 'active' THEN own.role END`.as('role'),
        ])
        .where('groups.closedAt', 'is', null);

export const findGroup = (context, userId, groupId) =>
    selectGroups(context, userId).where('groups.id', '=', groupId).executeTakeFirst();

/**
 * Loads an open group through the relation of `userId`. With a `permission`, an outsider gets 404
 * and a member whose role lacks it gets 403.
 */
export async function loadGroup(context, userId, groupId, permission = null) {
    const group = await findGroup(context, userId, groupId);
    if (!group || (permission && !group.role)) {
        throw groupRefusals.notFound();
    }
    if (permission && !hasPermission(group.role, permission)) {
        throw commonRefusals.forbidden();
    }
    return group;
}

/** Takes the row lock that serialises every change to a group and its memberships. */
export const lockGroupRow = (tx, groupId) =>
    tx.db.selectFrom('groups').select('id').where('id', '=', groupId).forNoKeyUpdate().execute();

/** Like loadGroup, and holds the group's row lock. */
export async function lockGroup(tx, userId, groupId, permission = null) {
    // A separate statement, so that the caller's membership is read after any wait for the lock.
    await lockGroupRow(tx, groupId);
    return loadGroup(tx, userId, groupId, permission);
}

/** Makes a concurrent deletion request wait, so that it sees the new membership. Call it before lockGroup. */
export async function lockActiveUser(tx, userId) {
    const user = await tx.db
        .selectFrom('users')
        .select('isActive')
        .where('id', '=', userId)
        .forShare()
        .executeTakeFirst();
    if (!user?.isActive) {
        throw commonRefusals.signedOut();
    }
}
