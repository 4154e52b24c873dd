import { getBaseRole, ROLES_BY_PERMISSION } from '@sevenish/core/groups/permissions';
import { PERSON_COLUMNS } from '../accounts/users.js';
import { invalidateForUsers, invalidateForWatchers } from '../platform/live/liveUpdates.js';
import { runHooks } from '../platform/registry.js';
import { lockGroup } from './groupAccess.js';
import { syncThreadMember } from './groupThread.js';
import { writeLogEntry } from './logEntries.js';

/** Returns the membership row with the user's `birthDate` and `isUserActive`, or undefined. */
export const findMembership = (context, groupId, userId) =>
    context.db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .selectAll('memberships')
        .select(['users.birthDate', 'users.isActive as isUserActive'])
        .where((eb) => eb.and({ groupId, userId }))
        .executeTakeFirst();

/** Returns the ids of the active members who hold `permission`. */
export async function listMemberIds(context, groupId, permission = 'participate') {
    const rows = await context.db
        .selectFrom('memberships')
        .select('userId')
        .where((eb) => eb.and({ groupId, status: 'active' }))
        .where('role', 'in', ROLES_BY_PERMISSION[permission])
        .execute();
    return rows.map((row) => row.userId);
}

/** Selects the visible users who are active in the group with one of `roles`. */
export const selectActiveMembers = (context, groupId, roles) =>
    context.db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select([...PERSON_COLUMNS, 'users.birthDate'])
        .where('memberships.groupId', '=', groupId)
        .where('memberships.status', '=', 'active')
        .where('memberships.role', 'in', roles)
        .where('users.isActive', '=', true);

export const selectGroupIds = (context, userId, statuses) =>
    context.db.selectFrom('memberships').select('groupId').where('userId', '=', userId).where('status', 'in', statuses);

async function updateMemberCount(tx, groupId) {
    const memberCount = tx.db
        .selectFrom('memberships')
        .select((eb) => eb.fn.countAll().as('count'))
        .where((eb) => eb.and({ groupId, status: 'active' }));
    await tx.db.updateTable('groups').set({ memberCount }).where('id', '=', groupId).execute();
}

/**
 * Writes `changes` to one membership and updates all that follows from it: the member count, the log (as
 * `action`), the thread, later features and open apps. The caller holds the lock on `group`.
 */
export async function saveMembership(tx, group, { userId, actorId, action, changes, logData }) {
    const groupId = group.id;
    const previous = await findMembership(tx, groupId, userId);
    const membership = await tx.db
        .insertInto('memberships')
        .values({ groupId, userId, role: getBaseRole(group), status: 'removed', ...changes })
        .onConflict((conflict) => conflict.columns(['groupId', 'userId']).doUpdateSet(changes))
        .returningAll()
        .executeTakeFirstOrThrow();

    await updateMemberCount(tx, groupId);
    await writeLogEntry(tx, { groupId, actorId, action, targetId: userId, data: logData });
    await syncThreadMember(tx, group, membership, previous);
    await runHooks(tx, 'membership.changed', { groupId, userId, role: membership.role, status: membership.status });
    await invalidateForUsers(tx, [userId, ...(await listMemberIds(tx, groupId, 'manageMembers'))], ['/groups']);
    await invalidateForWatchers(tx, `/groups/${groupId}`);
}

/** Saves a member's own `privacy`: `isListed`, `shareLocation` or both. Only a customer can be unlisted. */
export async function setMemberPrivacy(tx, { groupId, userId, ...privacy }) {
    const group = await lockGroup(tx, userId, groupId, 'participate');
    const changes = group.role === 'customer' ? privacy : { ...privacy, isListed: true };
    await saveMembership(tx, group, {
        userId,
        actorId: userId,
        action: 'member.privacyChanged',
        changes,
        logData: privacy,
    });
}
