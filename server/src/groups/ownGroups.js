import { idSchema } from '@sevenish/core/common/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { createPage, decodeCursor } from '../platform/database/pagination.js';
import { selectGroups } from './groupAccess.js';
import { matchesSearch } from './groupSearch.js';
import { selectInvitesTo } from './invites/openInvites.js';
import { selectGroupIds } from './memberships.js';
import { presentGroups } from './presentGroups.js';

const positionSchema = z.tuple([z.boolean(), z.string(), idSchema]);

/** Lists the groups that `user` is invited to or has asked to join, and then those they are in, each by name. */
export async function listOwnGroups(context, user, { query, cursor, limit }) {
    const position = decodeCursor(cursor, positionSchema);
    const groupIds = selectGroupIds(context, user.id, ['active', 'requested']).unionAll(
        selectInvitesTo(context, user.id).select('groupId'),
    );
    const sortKey = sql`(own.status IS NOT DISTINCT FROM 'active', groups.search_text, groups.id)`;
    const rows = await selectGroups(context, user.id)
        .where('groups.id', 'in', groupIds)
        .where(matchesSearch(query))
        .$if(position !== null, (builder) => builder.where(sortKey, '>', sql`(${sql.join(position)})`))
        .orderBy(sortKey)
        .limit(limit + 1)
        .execute();
    const page = createPage(rows, limit, (group) => [group.role !== null, group.searchText, group.id]);
    return { ...page, items: await presentGroups(context, user, page.items) };
}
