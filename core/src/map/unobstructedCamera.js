import { areOverlapping, getBounds } from './bounds.js';
import { clampZoom, fitCamera } from './viewport.js';

const ZOOM_OUT_STEPS = [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1];

/**
 * Like fitCamera, but zooms out until none of `markers` overlaps `coveredBounds`. If a whole zoom level
 * is not enough, as in a dense area, it returns the plain fit.
 */
export function fitUnobstructedCamera(area, size, { markers, coveredBounds }) {
    const camera = fitCamera(area, size);
    const isUnobstructed = (candidate) =>
        !markers.some((marker) => areOverlapping(getBounds({ ...candidate, ...size }, marker), coveredBounds));
    const candidates = ZOOM_OUT_STEPS.map((step) => ({ ...camera, zoom: clampZoom(camera.zoom - step) }));
    return candidates.find(isUnobstructed) ?? camera;
}
