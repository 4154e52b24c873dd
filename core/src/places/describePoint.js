import { getDistanceKm, toRadians, wrapLongitude } from './distance.js';

const COMPASS_DIRECTIONS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
const TOWN_CENTER_RADIUS_KM = 0.05;

/** Formats a length on the map. Distances between members use the coarser formatDistance. */
export function formatLength(lengthKm) {
    const meters = Math.round(lengthKm * 100) * 10;
    return meters < 1000 ? `${meters} m` : `${Number(lengthKm.toFixed(1))} km`;
}

function getCompassDirection(from, to) {
    const eastward = wrapLongitude(to.lng - from.lng) * Math.cos(toRadians(from.lat));
    const turnFraction = Math.atan2(eastward, to.lat - from.lat) / (2 * Math.PI);
    return COMPASS_DIRECTIONS.at(Math.round(turnFraction * COMPASS_DIRECTIONS.length));
}

/** Describes `point` relative to `town`: "1.2 km north-east of Bristol". */
export function describePoint(point, town) {
    const distanceKm = getDistanceKm(town.point, point);
    if (distanceKm < TOWN_CENTER_RADIUS_KM) {
        return `Centre of ${town.name}`;
    }
    return `${formatLength(distanceKm)} ${getCompassDirection(town.point, point)} of ${town.name}`;
}
