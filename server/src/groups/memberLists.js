import { idSchema } from '@sevenish/core/common/schemas';
import { canListMembers, ROLES } from '@sevenish/core/groups/permissions';
import { groupRefusals } from '@sevenish/core/groups/refusals';
import { sql } from 'kysely';
import { z } from 'zod';
import { PERSON_COLUMNS, presentPerson } from '../accounts/users.js';
import { containsText } from '../platform/database/expressions.js';
import { fetchPage } from '../platform/database/pagination.js';
import { loadGroup } from './groupAccess.js';
import { isInviteOpen } from './invites/openInvites.js';
import { isMemberVisibleTo } from './memberVisibility.js';

const ROLE_RANK = sql`array_position(${ROLES}::text[], memberships.role)`;
const SORT_NAME = sql`lower(users.display_name)`;

const MEMBER_ORDER = {
    columns: [ROLE_RANK, SORT_NAME, 'users.id'],
    getPosition: (member) => [member.roleRank, member.sortName, member.id],
    positionSchemas: [z.int32(), z.string(), idSchema],
};

const SINCE_COLUMNS_BY_STATUS = { active: 'joinedAt', requested: 'requestedAt', banned: 'bannedAt' };

/** Selects the rows of one list, all in the shape of a membership. */
function selectMemberships(context, status) {
    if (status === 'invited') {
        return context.db
            .selectFrom('invites')
            .select(['groupId', 'inviteeUserId as userId', 'createdAt as since'])
            .select([
                sql`'member'`.as('role'),
                sql`'invited'`.as('status'),
                sql`''`.as('requestNote'),
                sql`false`.as('isListed'),
            ])
            .where(isInviteOpen(context));
    }
    const memberships = context.db
        .selectFrom('memberships')
        .selectAll()
        .select(`${SINCE_COLUMNS_BY_STATUS[status]} as since`);
    return status === 'banned'
        ? memberships.where('bannedAt', 'is not', null)
        : memberships.where('status', '=', status);
}

/** Lists the people whom `viewerId` may see, by role and then by name. Any other `status` than active is for organisers. */
export async function listMembers(context, viewerId, groupId, { status, query, ...pageQuery }) {
    const group = await loadGroup(context, viewerId, groupId, status === 'active' ? null : 'manageMembers');
    if (!canListMembers(group)) {
        throw groupRefusals.notFound();
    }
    const members = context.db
        .selectFrom('groups')
        .innerJoin(selectMemberships(context, status).as('memberships'), 'memberships.groupId', 'groups.id')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .selectAll('memberships')
        .select([...PERSON_COLUMNS, ROLE_RANK.as('roleRank'), SORT_NAME.as('sortName')])
        .where('groups.id', '=', groupId)
        .where(isMemberVisibleTo(context, viewerId))
        .$if(query !== '', (builder) => builder.where(containsText('users.displayName', query)));
    const page = await fetchPage(members, MEMBER_ORDER, pageQuery);
    return { ...page, items: page.items.map((row) => ({ ...row, person: presentPerson(row) })) };
}
