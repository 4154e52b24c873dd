import { getDistanceKm } from '../places/distance.js';
import { fitCamera } from './viewport.js';

// Native maps report a slightly different zoom than requested, which must not fall below `expansionZoom`.
const ZOOM_TOLERANCE = 0.2;

/** Returns the camera that fits a cluster's pins, and is at least close enough for the cluster to split. */
export function getExpansionCamera({ point, pins, expansionZoom }, size) {
    const radiusKm = Math.max(...pins.map((pin) => getDistanceKm(point, pin.point)));
    const { zoom } = fitCamera({ center: point, radiusKm }, size);
    return { center: point, zoom: Math.max(zoom, expansionZoom + ZOOM_TOLERANCE) };
}
