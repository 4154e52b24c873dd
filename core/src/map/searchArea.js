import { clamp } from '../common/numbers.js';
import { getDistanceKm } from '../places/distance.js';
import { getViewRadiusKm } from './viewport.js';

const MIN_VIEW_RADIUS_KM = 2;
const MIN_FRAMED_ITEM_COUNT = 10;
const FRAMED_ITEM_FRACTION = 0.75;
const MIN_MOVE_FRACTION = 0.3;

/**
 * Returns the radius around `center` that frames `items`, or the search radius if there are none. Among many
 * items the farthest are left out, as framing them would merge all the others into one cluster.
 */
export function getResultRadiusKm({ center, radiusKm }, items) {
    if (items.length === 0) {
        return radiusKm;
    }
    const distancesKm = items.map((item) => getDistanceKm(center, item.point)).sort((left, right) => left - right);
    const framedCount = Math.max(MIN_FRAMED_ITEM_COUNT, Math.ceil(items.length * FRAMED_ITEM_FRACTION));
    const farthestKm = Math.max(...distancesKm.slice(0, framedCount));
    return clamp(Math.ceil(farthestKm), MIN_VIEW_RADIUS_KM, radiusKm);
}

/** Tests whether `viewport` is far enough from the searched circle's centre for a new search to differ. */
export function hasMovedFromSearch(viewport, { center, radiusKm }, { isTruncated }) {
    // A truncated result does not fill its circle, so a move within the visible area already matters.
    const referenceKm = isTruncated ? Math.min(radiusKm, getViewRadiusKm(viewport)) : radiusKm;
    return getDistanceKm(center, viewport.center) > MIN_MOVE_FRACTION * referenceKm;
}
