import { projectPoint, unprojectPosition } from './viewport.js';

function getBounds(viewport, { point, width, height, anchorY = 0.5 }) {
    const { x, y } = projectPoint(viewport, point);
    return { left: x - width / 2, right: x + width / 2, top: y - height * anchorY, bottom: y + height * (1 - anchorY) };
}

const areOverlapping = (first, second) =>
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom;

const isInsideViewport = (viewport, bounds) =>
    bounds.left >= 0 && bounds.top >= 0 && bounds.right <= viewport.width && bounds.bottom <= viewport.height;

/**
 * Moves each of `labels` by the first of its `offsetsY` (pixels) at which it overlaps no marker, no earlier
 * label and none of `reservedBounds`. Labels with no such offset are omitted.
 */
export function layOutLabels(viewport, { labels, markers, reservedBounds }) {
    const occupiedBounds = [...reservedBounds, ...markers.map((marker) => getBounds(viewport, marker))];
    const isAvailable = (bounds) =>
        isInsideViewport(viewport, bounds) && !occupiedBounds.some((other) => areOverlapping(bounds, other));

    const visibleLabels = [];
    for (const label of labels) {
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
