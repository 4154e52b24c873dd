import { GUTTER } from '../../../constants/theme';

// Two rounds fit side by side on a 390-point screen.
export const NODE_WIDTH = 168;
export const NODE_HEIGHT = 84;
export const COLUMN_GAP = 22;

const ROW_GAP = 12;

export const getNodePosition = ({ column, row }) => ({
    left: GUTTER + column * (NODE_WIDTH + COLUMN_GAP),
    top: ROW_GAP + row * (NODE_HEIGHT + ROW_GAP),
});

export function getCanvasSize({ columnLabels, rowCount }) {
    const { left, top } = getNodePosition({ column: columnLabels.length, row: rowCount });
    return { width: left - COLUMN_GAP + GUTTER, height: top };
}

/** Returns the ends of the line from the right edge of `feeder` to the left edge of `node`. */
export function getLinkEnds(feeder, node) {
    const from = getNodePosition(feeder);
    const to = getNodePosition(node);
    return {
        fromX: from.left + NODE_WIDTH,
        fromY: from.top + NODE_HEIGHT / 2,
        toX: to.left,
        toY: to.top + NODE_HEIGHT / 2,
    };
}
