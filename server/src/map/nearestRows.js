import { buildProximity } from '../platform/database/proximity.js';

/** Selects the rows of `tableName` (groups or events) that match the filters both share, nearest first. */
export function selectNearestRows(context, tableName, { center, radiusKm, hobbyId, minAge, maxAge, rowLimit }) {
    const { chordLength, isWithinKm } = buildProximity(tableName, center);
    return context.db
        .selectFrom(tableName)
        .select(['id', 'lat', 'lng', 'hobbyId', chordLength.as('chordLength')])
        .where(isWithinKm(radiusKm))
        .where('minAge', '<=', maxAge)
        .where('maxAge', '>=', minAge)
        .$if(Boolean(hobbyId), (builder) => builder.where('hobbyId', '=', hobbyId))
        .orderBy('chordLength')
        .limit(rowLimit);
}
