import { KM_PER_DEGREE, toRadians, wrapLongitude } from './distance.js';

const CELL_SIZE_KM = 0.35;
const ROW_COUNT = Math.round((180 * KM_PER_DEGREE) / CELL_SIZE_KM);
const ROW_HEIGHT_DEGREES = 180 / ROW_COUNT;

/**
 * Returns the centre of the fixed grid cell that contains `point`. Only this is stored for a home,
 * because radius queries from a few positions would locate an exact point to within metres.
 */
export function snapToHomeCell(point) {
    const rowIndex = Math.min(ROW_COUNT - 1, Math.floor((point.lat + 90) / ROW_HEIGHT_DEGREES));
    const lat = (rowIndex + 0.5) * ROW_HEIGHT_DEGREES - 90;
    const columnCount = Math.max(1, Math.round((360 * Math.cos(toRadians(lat))) / ROW_HEIGHT_DEGREES));
    const columnWidthDegrees = 360 / columnCount;
    const columnIndex = Math.floor((wrapLongitude(point.lng) + 180) / columnWidthDegrees);
    return { lat, lng: (columnIndex + 0.5) * columnWidthDegrees - 180 };
}
