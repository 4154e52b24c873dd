import { ADULT_AGE, getLatestBirthDate } from '@sevenish/core/accounts/age';
import { ROLES_BY_PERMISSION } from '@sevenish/core/groups/permissions';
import { sql } from 'kysely';
import { isBlockedWith } from '../accounts/blockConditions.js';

/**
 * The SQL condition for who may see whom in a group, for a query that has `groups`, `memberships` and `users`.
 * Organisers see everyone, other members see listed members, and outsiders see the adults of a public group.
 */
export function isMemberVisibleTo(context, viewerId) {
    const viewerRole = sql`(
        SELECT viewer.role FROM memberships viewer
        WHERE viewer.group_id = groups.id AND viewer.user_id = ${viewerId} AND viewer.status = 'active'
    )`;
    const isAdult = sql`users.birth_date <= ${getLatestBirthDate(ADULT_AGE, context.clock.getNow())}`;
    return sql`(users.is_active AND (
        users.id = ${viewerId}
        OR ${viewerRole} = ANY(${ROLES_BY_PERMISSION.viewAllMembers})
        OR (
            memberships.is_listed
            AND (${viewerRole} IS NOT NULL OR (groups.type = 'public' AND ${isAdult}))
            AND NOT ${isBlockedWith(viewerId, 'users.id')}
        )
    ))`;
}
