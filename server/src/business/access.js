import { businessRefusals } from '@sevenish/core/business/refusals';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { loadGroup, lockGroup } from '../groups/groupAccess.js';

async function attachBusiness(context, group) {
    const business = await context.db
        .selectFrom('businesses')
        .selectAll()
        .where('id', '=', group.businessId)
        .executeTakeFirst();
    if (!business) {
        throw commonRefusals.notFound();
    }
    return { ...group, business };
}

/** Like loadGroup, with the group's `business`. Any other type of group is not found. */
export const loadBusinessGroup = async (context, userId, groupId, permission) =>
    attachBusiness(context, await loadGroup(context, userId, groupId, permission));

/** Like loadBusinessGroup, and keeps the memberships unchanged until commit. */
export const lockBusinessGroup = async (tx, userId, groupId, permission) =>
    attachBusiness(tx, await lockGroup(tx, userId, groupId, permission));

export function assertNotSuspended(business) {
    if (business.status === 'suspended') {
        throw businessRefusals.suspended();
    }
}
