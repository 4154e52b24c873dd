import { projectPoint } from './viewport.js';

/** Returns the pixel bounds of a marker or label. `anchorY` is the fraction of its height that is above `point`. */
export function getBounds(viewport, { point, width, height, anchorY = 0.5 }) {
    const { x, y } = projectPoint(viewport, point);
    return { left: x - width / 2, right: x + width / 2, top: y - height * anchorY, bottom: y + height * (1 - anchorY) };
}

export const areOverlapping = (first, second) =>
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom;
