import { clamp } from '../common/numbers.js';
import { KM_PER_DEGREE, toDegrees, toRadians, wrapLongitude } from '../places/distance.js';

// Web Mercator geometry. A camera is `{ center, zoom }`; a viewport adds `width` and `height` in pixels.

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85;
const FIT_PADDING = 20;

const clampLatitude = (lat) => clamp(lat, -MAX_LATITUDE, MAX_LATITUDE);

export const clampZoom = (zoom) => clamp(zoom, MIN_ZOOM, MAX_ZOOM);

const getPixelsPerDegree = (zoom) => (TILE_SIZE * 2 ** zoom) / 360;

const toMercatorDegrees = (lat) => toDegrees(Math.asinh(Math.tan(toRadians(clampLatitude(lat)))));

const fromMercatorDegrees = (degrees) => toDegrees(Math.atan(Math.sinh(toRadians(degrees))));

export const getKmPerPixel = ({ center, zoom }) =>
    (KM_PER_DEGREE * Math.cos(toRadians(clampLatitude(center.lat)))) / getPixelsPerDegree(zoom);

/** Returns the pixel position of `point`, measured from the viewport's top left corner. */
export function projectPoint({ center, zoom, width, height }, point) {
    const scale = getPixelsPerDegree(zoom);
    return {
        x: width / 2 + wrapLongitude(point.lng - center.lng) * scale,
        y: height / 2 - (toMercatorDegrees(point.lat) - toMercatorDegrees(center.lat)) * scale,
    };
}

export function unprojectPosition({ center, zoom, width, height }, { x, y }) {
    const scale = getPixelsPerDegree(zoom);
    return {
        lat: fromMercatorDegrees(toMercatorDegrees(center.lat) - (y - height / 2) / scale),
        lng: wrapLongitude(center.lng + (x - width / 2) / scale),
    };
}

/** `margin` extends the viewport by that many pixels on every side. */
export function isPointInViewport(viewport, point, margin) {
    const { x, y } = projectPoint(viewport, point);
    return x >= -margin && x <= viewport.width + margin && y >= -margin && y <= viewport.height + margin;
}

/** Returns the camera that centres `point` above `bottomInset`, or null if the point is already visible there. */
export function getRevealingCamera(viewport, point, bottomInset) {
    const { zoom, width, height } = viewport;
    if (isPointInViewport(viewport, point, 0) && projectPoint(viewport, point).y <= height - bottomInset) {
        return null;
    }
    const position = { x: width / 2, y: (height + bottomInset) / 2 };
    return { center: unprojectPosition({ ...viewport, center: point }, position), zoom };
}

const getFitRadiusPixels = ({ width, height }) => Math.max(1, Math.min(width, height) / 2 - FIT_PADDING);

/** Returns the camera that fits a circle into a map of the given `size`. */
export function fitCamera({ center, radiusKm }, size) {
    const zoom = Math.log2((getKmPerPixel({ center, zoom: 0 }) * getFitRadiusPixels(size)) / radiusKm);
    return { center, zoom: clampZoom(zoom) };
}

/** The inverse of fitCamera: returns the radius of the circle that fits `viewport`. */
export const getViewRadiusKm = (viewport) => getKmPerPixel(viewport) * getFitRadiusPixels(viewport);

/** Converts a viewport to the region format of react-native-maps. */
export const toRegion = (viewport) => ({
    latitude: viewport.center.lat,
    longitude: viewport.center.lng,
    latitudeDelta: Math.min(2 * MAX_LATITUDE, (viewport.height * getKmPerPixel(viewport)) / KM_PER_DEGREE),
    longitudeDelta: viewport.width / getPixelsPerDegree(viewport.zoom),
});

/** Converts a region of react-native-maps to the camera of a map `width` pixels wide. */
export function toCamera({ latitude, longitude, longitudeDelta }, width) {
    // The delta is east minus west, which is negative across the 180th meridian.
    const spanDegrees = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
    return {
        center: { lat: latitude, lng: wrapLongitude(longitude) },
        zoom: clampZoom(Math.log2(width / spanDegrees / getPixelsPerDegree(0))),
    };
}
