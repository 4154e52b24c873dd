import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { formatDistance, getDistanceKm } from '@sevenish/core/places/distance';
import { getHomePoint } from '../accounts/users.js';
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
    const itemsByKind = await Promise.all([
        kind === 'event' ? [] : listGroupItems(context, search),
        kind === 'group' ? [] : listEventItems(context, user, search),
    ]);
    return itemsByKind.flat();
}

function presentItem(user, item) {
    const point = { lat: item.lat, lng: item.lng };
    return { ...item, point, distanceLabel: formatDistance(getDistanceKm(getHomePoint(user), point)) };
}

/** Returns the `query.limit` groups and events nearest to the search centre that `user` may see. */
export async function listMapItems(context, user, query) {
    const candidates = await listCandidates(context, user, query);
    const items = candidates
        .sort((left, right) => left.chordLength - right.chordLength)
        .slice(0, query.limit)
        .map((item) => presentItem(user, item));
    return { items, nextCursor: null, isTruncated: candidates.length > query.limit };
}
