import { ADULT_AGE, getLatestBirthDate, isMinor } from '@sevenish/core/accounts/age';
import { encodeFreeTimes } from '@sevenish/core/accounts/freeTimes';
import { sql } from 'kysely';
import { selectBlockedIds } from '../../accounts/blockConditions.js';

/**
 * Calls the SQL function find_top_matches, which is described in the people migration. Returns rows of `users`
 * in Discover's order, each with `sharedCount` and `distanceMeters`. `position` is the row before the first.
 */
export async function findTopMatches(context, viewer, { radiusKm, hobbyNumber, levels, freeTimes, position, limit }) {
    const now = context.clock.getNow();
    const latestAdultBirthDate = getLatestBirthDate(ADULT_AGE, now);
    const isViewerMinor = isMinor(viewer.birthDate, now);
    const { rows } = await sql`
        SELECT shared_count, distance_meters, id, display_name, photo_file_id, is_active, bio, birth_date, show_age,
            discoverable, city_label, home_lat, home_lng, free_times_mask
        FROM find_top_matches(
            center_lat => ${viewer.homeLat},
            center_lng => ${viewer.homeLng},
            max_radius_meters => ${radiusKm * 1000},
            viewer_hobbies => ARRAY(
                SELECT hobbies.number FROM user_hobbies
                JOIN hobbies ON hobbies.id = user_hobbies.hobby_id
                LEFT JOIN hobby_member_counts ON hobby_member_counts.hobby_number = hobbies.number
                WHERE user_hobbies.user_id = ${viewer.id}
                ORDER BY member_count NULLS FIRST
            ),
            excluded_ids => ARRAY(${selectBlockedIds(viewer.id)}) || ${viewer.id}::uuid,
            born_after => ${isViewerMinor ? latestAdultBirthDate : '-infinity'},
            born_until => ${isViewerMinor ? 'infinity' : latestAdultBirthDate},
            after_match => (${position?.id}, ${position?.sharedCount}, ${position?.distanceMeters})::discover_match,
            match_limit => ${limit},
            required_hobby => ${hobbyNumber},
            required_levels => ${levels.length > 0 ? levels.map((level) => level[0]) : null},
            required_times_mask => ${freeTimes.length > 0 ? encodeFreeTimes(freeTimes) : null}
        ) AS matches
        JOIN users ON users.id = matches.user_id
        ORDER BY shared_count DESC, distance_meters, id`.execute(context.db);
    return rows;
}
