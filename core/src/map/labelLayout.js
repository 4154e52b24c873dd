import { areOverlapping, getBounds } from './bounds.js';
import { projectPoint, unprojectPosition } from './viewport.js';

const isInsideViewport = (viewport, bounds) =>
    bounds.left >= 0 && bounds.top >= 0 && bounds.right <= viewport.width && bounds.bottom <= viewport.height;

/**
 * Moves each of `labels` by the first of its `offsetsY` (pixels) at which it overlaps no marker, no earlier
 * label and none of `reservedBounds`. Labels with no such offset are omitted, and so is a label whose
 * `fallbackForKey` names a visible one.
 */
export function layOutLabels(viewport, { labels, markers, reservedBounds }) {
    const occupiedBounds = [...reservedBounds, ...markers.map((marker) => getBounds(viewport, marker))];
    const isAvailable = (bounds) =>
        isInsideViewport(viewport, bounds) && !occupiedBounds.some((other) => areOverlapping(bounds, other));

    const visibleLabels = [];
    for (const label of labels) {
        if (label.fallbackForKey && visibleLabels.some(({ key }) => key === label.fallbackForKey)) {
            continue;
        }
        const { x, y } = projectPoint(viewport, label.point);
        const movedLabel = label.offsetsY
            .map((offsetY) => ({ ...label, point: unprojectPosition(viewport, { x, y: y + offsetY }) }))
            .find((candidate) => isAvailable(getBounds(viewport, candidate)));
        if (movedLabel) {
            visibleLabels.push(movedLabel);
            occupiedBounds.push(getBounds(viewport, movedLabel));
        }
    }
    return visibleLabels;
}
