import { ROLES_BY_PERMISSION } from '@sevenish/core/groups/permissions';
import { sql } from 'kysely';
import { presentPerson } from '../../accounts/users.js';
import { selectActiveMembers } from '../../groups/memberships.js';
import { loadBusinessGroup } from '../access.js';
import { presentBusiness } from '../businesses.js';
import { countOverdueTasks } from './taskLists.js';

const countMemberships = (context, groupId) =>
    context.db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select([
            sql`count(*) FILTER (WHERE status = 'active' AND role = 'customer')`.as('customerCount'),
            sql`count(*) FILTER (WHERE status = 'requested')`.as('requestCount'),
        ])
        .where((eb) => eb.and({ groupId, isActive: true }))
        .executeTakeFirstOrThrow();

export async function loadDashboard(context, userId, groupId) {
    const group = await loadBusinessGroup(context, userId, groupId, 'viewDashboard');
    const [team, membershipCounts, overdueTaskCount] = await Promise.all([
        selectActiveMembers(context, groupId, ROLES_BY_PERMISSION.manageTasks).orderBy('users.displayName').execute(),
        countMemberships(context, groupId),
        countOverdueTasks(context, groupId),
    ]);
    return {
        groupId,
        groupName: group.name,
        hobbyName: group.hobbyName,
        threadId: group.threadId,
        role: group.role,
        business: presentBusiness(context, group.business),
        team: team.map(presentPerson),
        ...membershipCounts,
        overdueTaskCount,
    };
}
