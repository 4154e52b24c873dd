import { MAX_TOWN_QUERY_LENGTH } from '@sevenish/core/places/schemas';

// About 100 m, which keeps exact positions out of URLs and lets nearby points share a cache entry.
const roundPoint = ({ lat, lng }) => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) });

export const placeQueries = {
    towns: (query) => ({ path: '/towns', params: { query: query.slice(0, MAX_TOWN_QUERY_LENGTH) } }),
    nearestTown: (point) => ({ path: '/towns/nearest', params: point ? roundPoint(point) : {} }),
    townLabels: ({ center, radiusKm }) => ({ path: '/towns/labels', params: { ...roundPoint(center), radiusKm } }),
    timeZone: (point) => ({ path: '/time-zone', params: { lat: point?.lat, lng: point?.lng } }),
    tileSettings: { path: '/config' },
};
