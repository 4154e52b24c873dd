import { sql } from 'kysely';
import { loadPersonLookup } from '../../accounts/users.js';
import { containsText } from '../../platform/database/expressions.js';
import { createTimeOrder, fetchPage } from '../../platform/database/pagination.js';
import { loadHobbyComparison } from '../hobbyComparison.js';
import { getOtherUserId, selectVisibleBonds } from './bondQueries.js';

const USER_COLUMN_BY_DIRECTION = { incoming: 'bonds.addresseeId', outgoing: 'bonds.requesterId' };

const BOND_ORDER = createTimeOrder('bonds.createdAt', 'bonds.id');

export const presentBondSummary = (bond, viewerId) => ({
    ...bond,
    direction: bond.requesterId === viewerId ? 'outgoing' : 'incoming',
    threadId: bond.status === 'accepted' ? bond.threadId : null,
});

/** Converts rows of `bonds` to bondSchema. */
export async function presentBonds(context, viewerId, bonds) {
    const userIds = bonds.map((bond) => getOtherUserId(bond, viewerId));
    const getPerson = await loadPersonLookup(context, userIds);
    const compareHobbies = await loadHobbyComparison(context, viewerId, userIds);
    return bonds.map((bond, index) => ({
        ...presentBondSummary(bond, viewerId),
        person: getPerson(userIds[index]),
        sharedHobbies: compareHobbies(userIds[index]).sharedHobbies,
    }));
}

/** Lists pending and accepted bonds, newest first. */
export async function listBonds(context, userId, { status, direction, query, ...pageQuery }) {
    const matchingBonds = selectVisibleBonds(context, userId)
        .selectAll('bonds')
        .$if(Boolean(status), (bonds) => bonds.where('bonds.status', '=', status))
        .$if(Boolean(direction), (bonds) => bonds.where(USER_COLUMN_BY_DIRECTION[direction], '=', userId))
        .$if(Boolean(query), (bonds) => bonds.where(containsText('users.displayName', query)));
    const page = await fetchPage(matchingBonds, BOND_ORDER, pageQuery);
    return { ...page, items: await presentBonds(context, userId, page.items) };
}

export const countBonds = (context, userId) =>
    selectVisibleBonds(context, userId)
        .select([
            sql`count(*) FILTER (WHERE status = 'pending' AND addressee_id = ${userId})`.as('incoming'),
            sql`count(*) FILTER (WHERE status = 'pending' AND requester_id = ${userId})`.as('outgoing'),
            sql`count(*) FILTER (WHERE status = 'accepted')`.as('accepted'),
        ])
        .executeTakeFirstOrThrow();
