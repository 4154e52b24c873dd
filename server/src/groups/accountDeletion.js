import { isOnlyForMinors } from '@sevenish/core/groups/ageRange';
import { canTransferLeadership } from '@sevenish/core/groups/permissions';
import { sql } from 'kysely';
import { isUserAdult } from '../accounts/ageConditions.js';
import { findUser } from '../accounts/users.js';
import { findGroup } from './groupAccess.js';
import { closeGroup } from './groups.js';
import { deleteUserInvites } from './invites/invites.js';
import { leaveGroup } from './leaving.js';
import { selectGroupIds } from './memberships.js';
import { transferLeadership } from './roles.js';

/** Prefers `chosenUserId`, then the longest-serving adult or, in a group for under-18s, the longest-serving minor. */
function findSuccessor(tx, group, chosenUserId = null) {
    return tx.db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select('users.id')
        .where((eb) => eb.and({ groupId: group.id, status: 'active', isActive: true }))
        .where('role', '<>', 'leader')
        .orderBy(sql`users.id IS NOT DISTINCT FROM ${chosenUserId}`, 'desc')
        .orderBy(isUserAdult(tx), isOnlyForMinors(group) ? 'asc' : 'desc')
        .orderBy('joinedAt')
        .limit(1)
        .executeTakeFirst();
}

async function leaveLedGroup(tx, group, chosenUserId) {
    const successor = canTransferLeadership(group) ? await findSuccessor(tx, group, chosenUserId) : null;
    if (!successor) {
        await closeGroup(tx, group, group.leaderId);
        return;
    }
    await transferLeadership(tx, { actorId: group.leaderId, groupId: group.id, userId: successor.id });
    await leaveGroup(tx, group.leaderId, group.id);
}

/** Frees the user's places, passes on or closes the groups they lead, and voids their invites. */
export async function removeUserFromGroups(tx, { userId, successorIdsByGroupId = {} }) {
    // One lock order for all callers, so simultaneous requests of two members cannot deadlock.
    const lockedGroups = await tx.db
        .selectFrom('groups')
        .select('id')
        .where('id', 'in', selectGroupIds(tx, userId, ['active', 'requested']))
        .where('closedAt', 'is', null)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
    for (const { id: groupId } of lockedGroups) {
        const group = await findGroup(tx, userId, groupId);
        if (group.role === 'leader') {
            await leaveLedGroup(tx, group, successorIdsByGroupId[groupId]);
        } else {
            await leaveGroup(tx, userId, groupId);
        }
    }
    await deleteUserInvites(tx, await findUser(tx, userId));
}
