import { getDistanceKm } from '../places/distance.js';
import { getViewRadiusKm } from './viewport.js';

const MIN_VIEW_RADIUS_KM = 2;
const RESULT_MARGIN_FACTOR = 1.1;
const MIN_MOVE_FRACTION = 0.3;

/** Returns the radius around `center` that shows all of `items`, or the search radius if there are none. */
export function getResultRadiusKm({ center, radiusKm }, items) {
    if (items.length === 0) {
        return radiusKm;
    }
    const farthestKm = Math.max(...items.map((item) => getDistanceKm(center, item.point)));
    return Math.min(radiusKm, Math.max(MIN_VIEW_RADIUS_KM, Math.ceil(farthestKm * RESULT_MARGIN_FACTOR)));
}

/** Tests whether `viewport` is far enough from the searched circle's centre for a new search to differ. */
export function hasMovedFromSearch(viewport, { center, radiusKm }, { isTruncated }) {
    // A truncated result does not fill its circle, so a move within the visible area already matters.
    const referenceKm = isTruncated ? Math.min(radiusKm, getViewRadiusKm(viewport)) : radiusKm;
    return getDistanceKm(center, viewport.center) > MIN_MOVE_FRACTION * referenceKm;
}
