import { ROLES_BY_PERMISSION } from '@sevenish/core/groups/permissions';
import { sql } from 'kysely';
import { isUserAdult } from '../accounts/ageConditions.js';
import { isBlockedWith } from '../accounts/blockConditions.js';

/**
 * The SQL condition for who may see whom in a group, for a query that has `groups`, `memberships` and `users`.
 * Organisers see everyone, other members see listed members, and outsiders see the adults of a public group.
 */
export function isMemberVisibleTo(context, viewerId) {
    const hasViewerPermission = (permission) => sql`groups.id IN (
        SELECT group_id FROM memberships
        WHERE user_id = ${viewerId} AND status = 'active' AND role = ANY(${ROLES_BY_PERMISSION[permission]})
    )`;
    return sql`(users.is_active AND (
        users.id = ${viewerId}
        OR ${hasViewerPermission('viewAllMembers')}
        OR (
            memberships.is_listed
            AND (${hasViewerPermission('participate')} OR (groups.type = 'public' AND ${isUserAdult(context)}))
            AND NOT ${isBlockedWith(viewerId, 'users.id')}
        )
    ))`;
}
