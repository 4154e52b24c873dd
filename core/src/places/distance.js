// The SQL function get_distance_km uses the same radius.
export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const toDegrees = (radians) => (radians * 180) / Math.PI;

export const wrapLongitude = (lng) => ((((lng + 180) % 360) + 360) % 360) - 180;

export function getDistanceKm(from, to) {
    const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
    const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
    const haversine = latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the point `distanceKm` from `origin` along a great circle. A bearing of 0 is north. */
export function getDestinationPoint(origin, distanceKm, bearingDegrees = 0) {
    const arc = distanceKm / EARTH_RADIUS_KM;
    const bearing = toRadians(bearingDegrees);
    const originLat = toRadians(origin.lat);
    const lat = Math.asin(
        Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing),
    );
    const lngOffset = Math.atan2(
        Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
        Math.cos(arc) - Math.sin(originLat) * Math.sin(lat),
    );
    return { lat: toDegrees(lat), lng: wrapLongitude(origin.lng + toDegrees(lngOffset)) };
}

export const formatDistance = (distanceKm) => (distanceKm < 1 ? '<1 km' : `${Math.round(distanceKm)} km`);
