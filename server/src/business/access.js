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

/** Like loadBusinessGroup, and also admits the owner of a closed group, who still needs its records. */
export async function loadExportableGroup(context, userId, groupId, permission) {
    const closedGroup = await context.db
        .selectFrom('groups')
        .innerJoin('businesses', 'businesses.id', 'groups.businessId')
        .select(['groups.id', 'groups.businessId'])
        .where('groups.id', '=', groupId)
        .where('groups.closedAt', 'is not', null)
        .where('businesses.ownerId', '=', userId)
        .executeTakeFirst();
    return closedGroup ? { ...closedGroup, role: 'leader' } : loadBusinessGroup(context, userId, groupId, permission);
}

export function assertNotSuspended(business) {
    if (business.status === 'suspended') {
        throw businessRefusals.suspended();
    }
}
