import { ADULT_AGE, getLatestBirthDate, isMinor } from '@sevenish/core/accounts/age';
import { encodeFreeTimes } from '@sevenish/core/accounts/freeTimes';
import { sql } from 'kysely';
import { isBlockedWith } from '../../accounts/blockConditions.js';
import { getHomePoint } from '../../accounts/users.js';
import { getSearchArea } from './searchArea.js';

const hasHobby = (hobbyNumber) => sql`(${hobbyNumber} = ANY(hobby_numbers))`;

function hasLevel(hobbyNumbers, levels) {
    const levelCodes = levels.map((level) => level[0]);
    const conditions = hobbyNumbers.map(
        (hobbyNumber) =>
            sql`substr(level_codes, array_position(hobby_numbers, ${hobbyNumber}), 1) = ANY(${levelCodes})`,
    );
    return sql`(${sql.join(conditions, sql` OR `)})`;
}

/** Each condition has the same value on all of a member's entries, which findTopMatches relies on. */
function listMemberConditions({ viewer, now, hobbyNumbers, requiredHobbyNumber, levels, freeTimes }) {
    const latestAdultBirthDate = getLatestBirthDate(ADULT_AGE, now);
    return [
        isMinor(viewer.birthDate, now)
            ? sql`birth_date > ${latestAdultBirthDate}`
            : sql`birth_date <= ${latestAdultBirthDate}`,
        freeTimes.length > 0 && sql`free_times_mask & ${encodeFreeTimes(freeTimes)} <> 0`,
        requiredHobbyNumber && hasHobby(requiredHobbyNumber),
        levels.length > 0 && hasLevel(requiredHobbyNumber ? [requiredHobbyNumber] : hobbyNumbers, levels),
    ].filter(Boolean);
}

/**
 * Returns the best `search.limit` matches after `search.position` among the members whose first hobby in
 * `search.hobbyNumbers` is the one at `hobbyIndex`, who share at least `minSharedCount` and are nearer than `radiusMeters`.
 */
export async function scanHobby(context, search, { hobbyIndex, minSharedCount, radiusMeters }) {
    const { viewer, hobbyNumbers, position, limit } = search;
    const { latBands, lngRanges } = getSearchArea(getHomePoint(viewer), radiusMeters / 1000);
    const laterHobbyFlags = hobbyNumbers.slice(hobbyIndex + 1).map((number) => sql`${hasHobby(number)}::integer`);
    const sharedCount = sql.join([sql`1`, ...laterHobbyFlags], sql` + `);

    const rangeQueries = lngRanges.map(
        ([west, east]) => sql`
            SELECT user_id, ${sharedCount} AS shared_count,
                floor(1000 * get_distance_km(${viewer.homeLat}, ${viewer.homeLng}, lat, lng)) AS distance_meters
            FROM discover_entries
            WHERE hobby_number = ${hobbyNumbers[hobbyIndex]}
                AND lat_band = ANY(${latBands}) AND lng BETWEEN ${west} AND ${east}
                AND ${sharedCount} >= ${minSharedCount}
                AND NOT hobby_numbers && ${hobbyNumbers.slice(0, hobbyIndex)}
                AND ${sql.join(listMemberConditions(search), sql` AND `)}`,
    );
    const isAfterPosition = position
        ? sql`(-shared_count, distance_meters, user_id)
            > (${-position.sharedCount}, ${position.distanceMeters}, ${position.userId})`
        : sql`true`;

    // OFFSET 0 keeps the subquery from being inlined, which would compute each distance three times.
    const { rows } = await sql`
        SELECT * FROM (${sql.join(rangeQueries, sql` UNION ALL `)} OFFSET 0) AS matches
        WHERE distance_meters < ${radiusMeters} AND ${isAfterPosition}
            AND user_id <> ${viewer.id} AND NOT ${isBlockedWith(viewer.id, 'userId')}
        ORDER BY shared_count DESC, distance_meters, user_id
        LIMIT ${limit}`.execute(context.db);
    return rows;
}
