import { isOnlyForMinors } from '@sevenish/core/groups/ageRange';
import { canTransferLeadership } from '@sevenish/core/groups/permissions';
import { sql } from 'kysely';
import { isUserAdult } from '../accounts/ageConditions.js';
import { closeGroup } from './groups.js';
import { transferLeadership } from './roles.js';

/** Prefers `chosenUserId`, then the longest-serving adult. In a group for under-18s, minors precede any adult. */
function findSuccessor(tx, group, chosenUserId = null) {
    return tx.db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select('users.id')
        .where((eb) => eb.and({ groupId: group.id, status: 'active', isActive: true }))
        .where('role', '<>', 'leader')
        .$if(isOnlyForMinors(group), (query) => query.orderBy(isUserAdult(tx)))
        .orderBy(sql`users.id IS NOT DISTINCT FROM ${chosenUserId}`, 'desc')
        .orderBy(isUserAdult(tx), 'desc')
        .orderBy('joinedAt')
        .limit(1)
        .executeTakeFirst();
}

/** `group` is locked, and loaded as its leader. It is closed if it has no successor. Returns `{ isClosed }`. */
export async function transferOrCloseGroup(tx, group, chosenUserId) {
    const successor = canTransferLeadership(group) ? await findSuccessor(tx, group, chosenUserId) : null;
    if (successor) {
        await transferLeadership(tx, { actorId: group.leaderId, groupId: group.id, userId: successor.id });
    } else {
        await closeGroup(tx, group, group.leaderId);
    }
    return { isClosed: !successor };
}
