import { idSchema } from '@sevenish/core/common/schemas';
import { getCappedAge } from '@sevenish/core/groups/ageRange';
import { sql } from 'kysely';
import { z } from 'zod';
import { listUserHobbies } from '../accounts/hobbies.js';
import { getHomePoint } from '../accounts/users.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { createPage, decodeCursor } from '../platform/database/pagination.js';
import { buildProximity } from '../platform/database/proximity.js';
import { selectGroups } from './groupAccess.js';
import { matchesSearch } from './groupSearch.js';
import { selectGroupIds } from './memberships.js';
import { presentGroups } from './presentGroups.js';

const MAX_NEAREST_CANDIDATE_COUNT = 1000;

const positionSchema = z.tuple([z.number(), idSchema]);

function selectCandidates(context, chordLength, position) {
    return context.db
        .selectFrom('groups')
        .select(['id', 'hobbyId', 'searchText', 'minAge', 'maxAge', chordLength.as('chordLength')])
        .where('closedAt', 'is', null)
        .$if(position !== null, (builder) => builder.where(sql`(${chordLength}, id) > (${sql.join(position)})`));
}

/** Returns the nearest `rowCount` of `candidates` that match the search and that `userId` is not in. */
function listMatches(context, candidates, { userId, query, hobbyIds, age, distanceKm, rowCount }) {
    // A second sort column here would prevent the scan from stopping early, so the outer query resolves ties.
    const matches = context.db
        .selectFrom(candidates.as('groups'))
        .select(['id', 'chordLength'])
        .where(matchesSearch(query))
        .where('id', 'not in', selectGroupIds(context, userId, ['active']))
        .$if(hobbyIds !== null, (builder) => builder.where(isAnyOf('hobbyId', hobbyIds)))
        .$if(age !== null, (builder) => builder.where('minAge', '<=', age).where('maxAge', '>=', age))
        .orderBy('chordLength')
        .fetch(rowCount, 'with ties');
    return selectGroups(context, userId)
        .innerJoin(matches.as('matches'), 'matches.id', 'groups.id')
        .select(['matches.chordLength', distanceKm.as('distanceKm')])
        .orderBy('matches.chordLength')
        .orderBy('groups.id')
        .limit(rowCount)
        .execute();
}

/**
 * Lists the groups within `radiusKm` of home that `user` is not in, nearest first. A broad search fills its page
 * from the nearest groups; a selective one falls back to the trigram or hobby index. The radius is applied last,
 * because the planner expects any radius to hold 0.1% of the rows and would sort a whole city.
 */
export async function listNearbyGroups(context, user, { query, radiusKm, onlyMyHobbies, onlyMyAge, cursor, limit }) {
    const position = decodeCursor(cursor, positionSchema);
    const { chordLength, distanceKm } = buildProximity('groups', getHomePoint(user));
    const hobbyIds = onlyMyHobbies ? (await listUserHobbies(context, user.id)).map((hobby) => hobby.id) : null;
    const age = onlyMyAge ? getCappedAge(user.birthDate, context.clock.getNow()) : null;
    const search = { userId: user.id, query, hobbyIds, age, distanceKm, rowCount: limit + 1 };

    const nearestCandidates = selectCandidates(context, chordLength, position)
        .orderBy('chordLength')
        .fetch(MAX_NEAREST_CANDIDATE_COUNT, 'with ties');
    let rows = await listMatches(context, nearestCandidates, search);
    if (rows.length < search.rowCount) {
        const unindexedChordLength = sql`(${chordLength} + 0)`;
        rows = await listMatches(context, selectCandidates(context, unindexedChordLength, position), search);
    }

    const rowsWithinRadius = rows.filter((group) => group.distanceKm <= radiusKm);
    const page = createPage(rowsWithinRadius, limit, (group) => [group.chordLength, group.id]);
    return { ...page, items: await presentGroups(context, user, page.items) };
}
