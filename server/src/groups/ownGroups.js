import { idSchema } from '@sevenish/core/common/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { fetchPage } from '../platform/database/pagination.js';
import { selectGroups } from './groupAccess.js';
import { matchesSearch } from './groupSearch.js';
import { selectInvitesTo } from './invites/openInvites.js';
import { selectGroupIds } from './memberships.js';
import { presentGroups } from './presentGroups.js';

const GROUP_ORDER = {
    columns: [sql`own.status IS NOT DISTINCT FROM 'active'`, 'groups.searchText', 'groups.id'],
    getPosition: (group) => [group.role !== null, group.searchText, group.id],
    positionSchemas: [z.boolean(), z.string(), idSchema],
};

/** Lists the groups that `user` is invited to or has asked to join, and then those they are in, each by name. */
export async function listOwnGroups(context, user, { query, ...pageQuery }) {
    const groupIds = selectGroupIds(context, user.id, ['active', 'requested']).unionAll(
        selectInvitesTo(context, user.id).select('groupId'),
    );
    const groups = selectGroups(context, user.id).where('groups.id', 'in', groupIds).where(matchesSearch(query));
    const page = await fetchPage(groups, GROUP_ORDER, pageQuery);
    return { ...page, items: await presentGroups(context, user, page.items) };
}
