import { getDistanceKm, KM_PER_DEGREE } from '@sevenish/core/places/distance';
import { estimateTownRadiusKm } from '@sevenish/core/places/townExtent';
import { around } from 'geokdbush';
import { getGazetteer } from './gazetteer.js';

const NEAREST_CANDIDATE_COUNT = 30;
const MAX_LABEL_COUNT = 100;

/** Returns up to `count` towns that satisfy `predicate`, nearest to `point` first. */
export function listNearestTowns(point, count, predicate = () => true) {
    const { towns, spatialIndex } = getGazetteer();
    const indexes = around(spatialIndex, point.lng, point.lat, count, Infinity, (index) => predicate(towns[index]));
    return indexes.map((index) => towns[index]);
}

/** Prefers a town whose built-up area covers `point`, as a suburb is often nearer to a village's centre. */
export function findNearestTown(point) {
    const candidates = listNearestTowns(point, NEAREST_CANDIDATE_COUNT);
    const [nearestTown] = candidates;
    const coveringTown = candidates.find(
        (town) =>
            town.country === nearestTown.country && getDistanceKm(point, town.point) <= estimateTownRadiusKm(town),
    );
    return coveringTown ?? nearestTown;
}

/** Returns the largest towns and city districts within `radiusKm` of `center`, or else the nearest town. */
export function listLabelTowns(center, radiusKm) {
    const radiusDegrees = radiusKm / KM_PER_DEGREE;
    const labelTowns = [];
    for (const town of getGazetteer().townsAndDistricts) {
        // The latitude comparison skips the trigonometry for almost every town.
        if (Math.abs(town.point.lat - center.lat) <= radiusDegrees && getDistanceKm(center, town.point) <= radiusKm) {
            labelTowns.push(town);
        }
        if (labelTowns.length === MAX_LABEL_COUNT) {
            break;
        }
    }
    return labelTowns.length > 0 ? labelTowns : listNearestTowns(center, 1);
}
