import { areOverlapping, getBounds } from './bounds.js';
import { clampZoom, fitCamera, isPointInViewport, unprojectPosition } from './viewport.js';

const ZOOM_OUT_STEPS = [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1];
// In pixels, and too small for hasMovedFromSearch to count as a move.
const PAN_OFFSETS_X = [0, 10, 20, 30];

function listCandidates(viewport) {
    return ZOOM_OUT_STEPS.flatMap((step) => {
        const zoomedViewport = { ...viewport, zoom: clampZoom(viewport.zoom - step) };
        return PAN_OFFSETS_X.map((offsetX) => {
            const position = { x: viewport.width / 2 + offsetX, y: viewport.height / 2 };
            return offsetX === 0
                ? zoomedViewport
                : { ...zoomedViewport, center: unprojectPosition(zoomedViewport, position) };
        });
    });
}

/**
 * Like fitCamera, but pans east and zooms out until none of `markers` overlaps `coveredBounds`, without losing
 * a visible one. If no such camera is near, as in a dense area, it returns the plain fit.
 */
export function fitUnobstructedCamera(area, size, { markers, coveredBounds }) {
    const fittedViewport = { ...fitCamera(area, size), ...size };
    const isVisible = (viewport, marker) => isPointInViewport(viewport, marker.point, -marker.width / 4);
    const visibleMarkers = markers.filter((marker) => isVisible(fittedViewport, marker));
    const isUnobstructed = (viewport) =>
        visibleMarkers.every((marker) => isVisible(viewport, marker)) &&
        !markers.some((marker) => areOverlapping(getBounds(viewport, marker), coveredBounds));

    const { center, zoom } = listCandidates(fittedViewport).find(isUnobstructed) ?? fittedViewport;
    return { center, zoom };
}
