import { sql } from 'kysely';

/** Inserts the rows of `discover_entries` for the users that match the SQL `userCondition`. */
export async function insertDiscoverEntries(context, userCondition) {
    await sql`
        INSERT INTO discover_entries (
            user_id, hobby_number, lat_band, lng, lat, birth_date,
            free_times_mask, hobby_mask, hobby_numbers, level_codes
        )
        SELECT users.id, unnest(array_agg(number)), get_lat_band(home_lat), home_lng, home_lat, birth_date,
            free_times_mask, bit_or(get_hobby_bit(number)), array_agg(number),
            string_agg(coalesce(left(level, 1), '-'), '')
        FROM users
        JOIN user_hobbies ON user_hobbies.user_id = users.id
        JOIN hobbies ON hobbies.id = user_hobbies.hobby_id
        WHERE users.is_active AND users.discoverable AND ${userCondition}
        GROUP BY users.id`.execute(context.db);
}

/** The caller has updated the user's row in `tx`, so its row lock serialises concurrent refreshes. */
export async function refreshDiscoverEntries(tx, { userId }) {
    await tx.db.deleteFrom('discoverEntries').where('userId', '=', userId).execute();
    await insertDiscoverEntries(tx, sql`users.id = ${userId}`);
}

export async function refreshHobbyMemberCounts(context) {
    await sql`REFRESH MATERIALIZED VIEW CONCURRENTLY hobby_member_counts`.execute(context.db);
}
