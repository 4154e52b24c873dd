import { idSchema } from '@sevenish/core/common/schemas';
import { foldText } from '@sevenish/core/common/text';
import { sql } from 'kysely';
import { z } from 'zod';
import { listUserHobbies } from '../accounts/hobbies.js';
import { getHomePoint } from '../accounts/users.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { createPage, decodeCursor } from '../platform/database/pagination.js';
import { buildProximity } from '../platform/database/proximity.js';
import { selectGroups } from './groupAccess.js';
import { selectInvitesTo } from './invites/openInvites.js';
import { selectGroupIds } from './memberships.js';
import { presentGroups } from './presentGroups.js';

const ownPositionSchema = z.tuple([z.boolean(), z.string().regex(/^[^\0]*$/), idSchema]);
const nearbyPositionSchema = z.tuple([z.number(), idSchema]);

/** Requires every word of `query`, in any order. LIKE is the form that the trigram index serves. */
function matchesSearch(query) {
    const words = foldText(query).split(' ').filter(Boolean);
    const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
    return (eb) => eb.and(patterns.map((pattern) => eb('groups.searchText', 'like', pattern)));
}

/** Lists the groups that `user` is invited to or has asked to join, and then those they are in, each by name. */
export async function listOwnGroups(context, user, { query, cursor, limit }) {
    const position = decodeCursor(cursor, ownPositionSchema);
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

/** Lists the groups within `radiusKm` of home that `user` is not in, nearest first. */
export async function listNearbyGroups(context, user, { query, radiusKm, onlyMyHobbies, cursor, limit }) {
    const position = decodeCursor(cursor, nearbyPositionSchema);
    const { chordLength, isWithinKm } = buildProximity('groups', getHomePoint(user));
    const hobbies = onlyMyHobbies ? await listUserHobbies(context, user.id) : [];
    const hobbyIds = hobbies.map((hobby) => hobby.id);
    // A second sort column would rule out the nearest-first index scan, so ties are fetched and ordered outside.
    const nearest = context.db
        .selectFrom('groups')
        .select(['id', chordLength.as('chordLength')])
        .where('closedAt', 'is', null)
        .where(isWithinKm(radiusKm))
        .where(matchesSearch(query))
        .where('id', 'not in', selectGroupIds(context, user.id, ['active']))
        .$if(onlyMyHobbies, (builder) => builder.where(isAnyOf('hobbyId', hobbyIds)))
        .$if(position !== null, (builder) => builder.where(sql`(${chordLength}, id) > (${sql.join(position)})`))
        .orderBy('chordLength')
        .fetch(limit + 1, 'with ties');
    const rows = await selectGroups(context, user.id)
        .innerJoin(nearest.as('nearest'), 'nearest.id', 'groups.id')
        .select('nearest.chordLength')
        .orderBy('nearest.chordLength')
        .orderBy('groups.id')
        .limit(limit + 1)
        .execute();
    const page = createPage(rows, limit, (group) => [group.chordLength, group.id]);
    return { ...page, items: await presentGroups(context, user, page.items) };
}
