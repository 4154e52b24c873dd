import { EARTH_RADIUS_KM } from '@sevenish/core/places/distance';
import { sql } from 'kysely';

/**
 * Builds SQL expressions that relate `center` to a table with `lat` and `lng` columns and a GiST index
 * on `to_unit_vector(lat, lng)`. Ordering by `chordLength` returns the nearest rows first from that index.
 */
export function buildProximity(tableName, center) {
    const lat = sql.ref(`${tableName}.lat`);
    const lng = sql.ref(`${tableName}.lng`);
    const rowVector = sql`to_unit_vector(${lat}, ${lng})`;
    const centerVector = sql`to_unit_vector(${center.lat}, ${center.lng})`;
    const distanceKm = sql`get_distance_km(${center.lat}, ${center.lng}, ${lat}, ${lng})`;
    return {
        distanceKm,
        chordLength: sql`(${rowVector} <-> ${centerVector})`,
        isWithinKm: (radiusKm) =>
            sql`(${rowVector} <@ cube_enlarge(${centerVector}, ${radiusKm / EARTH_RADIUS_KM}, 3)
                AND ${distanceKm} <= ${radiusKm})`,
    };
}
