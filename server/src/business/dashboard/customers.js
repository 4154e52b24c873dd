import { hasPermission } from '@sevenish/core/groups/permissions';
import { listMembers } from '../../groups/memberLists.js';
import { selectActiveMembers } from '../../groups/memberships.js';
import { isAnyOf } from '../../platform/database/expressions.js';
import { loadBusinessGroup } from '../access.js';

export const selectCustomers = (context, groupId) => selectActiveMembers(context, groupId, ['customer']);

const listBalances = (context, businessId, customerIds) =>
    context.db
        .selectFrom('creditBalances')
        .selectAll()
        .where('businessId', '=', businessId)
        .where(isAnyOf('customerId', customerIds))
        .orderBy('currency')
        .execute();

/** Lists the active members with their privacy settings and, for the owner, their balances. */
export async function listCustomers(context, viewerId, groupId, search) {
    const group = await loadBusinessGroup(context, viewerId, groupId, 'viewDashboard');
    const page = await listMembers(context, viewerId, groupId, { ...search, status: 'active' });
    const memberIds = page.items.map((member) => member.id);
    const canSeeMoney = hasPermission(group.role, 'manageMoney');
    const balances = canSeeMoney ? await listBalances(context, group.businessId, memberIds) : [];
    const items = page.items.map((member) => ({
        ...member,
        balances: balances.filter((balance) => balance.customerId === member.id),
    }));
    return { ...page, items };
}
