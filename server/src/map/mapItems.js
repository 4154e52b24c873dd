import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { formatDistance, getDistanceKm } from '@sevenish/core/places/distance';
import { getHomePoint } from '../accounts/users.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { runWithIndexOrder } from '../platform/database/proximity.js';
import { listEventItems } from './eventItems.js';
import { listGroupItems } from './groupItems.js';

const findHobby = (context, name) =>
    context.db.selectFrom('hobbies').select('id').where('key', '=', describeHobby(name).key).executeTakeFirst();

/** Returns up to `limit + 1` items of each kind, so that the caller can detect truncation. */
async function listCandidates(context, user, { lat, lng, kind, hobby: hobbyName, limit, ...filters }) {
    const hobby = hobbyName ? await findHobby(context, hobbyName) : null;
    if (hobbyName && !hobby) {
        return [];
    }
    const center = lat === undefined ? getHomePoint(user) : { lat, lng };
    const search = { ...filters, center, hobbyId: hobby?.id, rowLimit: limit + 1 };
    const excludesEvents = kind === 'group' || filters.groupType !== undefined;
    const itemsByKind = await Promise.all([
        kind === 'event' ? [] : runWithIndexOrder(context, (tx) => listGroupItems(tx, search)),
        excludesEvents ? [] : runWithIndexOrder(context, (tx) => listEventItems(tx, user, search)),
    ]);
    return itemsByKind.flat();
}

async function presentItems(context, user, rows) {
    const hobbyIds = [...new Set(rows.map((row) => row.hobbyId))];
    const hobbies = await context.db
        .selectFrom('hobbies')
        .select(['id', 'name'])
        .where(isAnyOf('id', hobbyIds))
        .execute();
    const hobbyNamesById = new Map(hobbies.map(({ id, name }) => [id, name]));
    return rows.map((row) => {
        const point = { lat: row.lat, lng: row.lng };
        const distanceLabel = formatDistance(getDistanceKm(getHomePoint(user), point));
        return { ...row, point, distanceLabel, hobbyName: hobbyNamesById.get(row.hobbyId) };
    });
}

/** Nearest first. At one point, groups precede events, which are in the order of their start. */
const compareItems = (left, right) =>
    left.chordLength - right.chordLength || (left.startsAt ?? 0) - (right.startsAt ?? 0);

/** Returns the `query.limit` groups and events nearest to the search centre that `user` may see. */
export async function listMapItems(context, user, query) {
    const candidates = await listCandidates(context, user, query);
    const rows = candidates.sort(compareItems).slice(0, query.limit);
    return {
        items: await presentItems(context, user, rows),
        nextCursor: null,
        isTruncated: candidates.length > query.limit,
    };
}
