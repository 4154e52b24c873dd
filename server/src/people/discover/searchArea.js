import { KM_PER_DEGREE, toDegrees, toRadians, wrapLongitude } from '@sevenish/core/places/distance';
import { BANDS_PER_DEGREE } from './entries.js';

function listLngRanges(center, radiusDegrees) {
    const containsPole = Math.abs(center.lat) + radiusDegrees >= 90;
    if (containsPole) {
        return [[-180, 180]];
    }
    const halfWidth = toDegrees(Math.asin(Math.sin(toRadians(radiusDegrees)) / Math.cos(toRadians(center.lat))));
    const west = wrapLongitude(center.lng - halfWidth);
    const east = wrapLongitude(center.lng + halfWidth);
    if (west <= east) {
        return [[west, east]];
    }
    return [
        [west, 180],
        [-180, east],
    ];
}

/** Returns the latitude bands and longitude ranges (two across the 180th meridian) that cover a circle. */
export function getSearchArea(center, radiusKm) {
    const radiusDegrees = radiusKm / KM_PER_DEGREE;
    const firstBand = Math.floor((center.lat - radiusDegrees) * BANDS_PER_DEGREE);
    const lastBand = Math.floor((center.lat + radiusDegrees) * BANDS_PER_DEGREE);
    return {
        latBands: Array.from({ length: lastBand - firstBand + 1 }, (_, offset) => firstBand + offset),
        lngRanges: listLngRanges(center, radiusDegrees),
    };
}
