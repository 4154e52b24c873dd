import { MINUTE_MS } from '@sevenish/core/common/durations';
import { clamp } from '@sevenish/core/common/numbers';
import { getKmPerPixel } from '@sevenish/core/map/viewport';
import { KM_PER_DEGREE } from '@sevenish/core/places/distance';
import { MAX_LABEL_RADIUS_KM } from '@sevenish/core/places/schemas';
import { keepPreviousData } from '@tanstack/react-query';
import { placeQueries } from '../../services/placeService';
import { useApiQuery } from '../useApiQuery';

// A city's built-up area can cover the viewport while its centre is this far outside.
const MIN_LABEL_RADIUS_KM = 12;

/** Returns a circle around `viewport`, snapped to a grid so that small movements reuse one response. */
function getLabelArea({ center, zoom, width, height }) {
    const kmPerPixel = getKmPerPixel({ center: { lat: Math.trunc(center.lat) }, zoom: Math.floor(zoom * 2) / 2 });
    const coveringRadiusKm = Math.ceil(0.6 * Math.hypot(width, height) * kmPerPixel);
    const radiusKm = clamp(coveringRadiusKm, MIN_LABEL_RADIUS_KM, MAX_LABEL_RADIUS_KM);
    const stepDegrees = radiusKm / KM_PER_DEGREE / 8;
    const snapToGrid = (degrees) => Math.trunc(degrees / stepDegrees) * stepDegrees;
    return { center: { lat: snapToGrid(center.lat), lng: snapToGrid(center.lng) }, radiusKm };
}

/** Returns the towns to draw in `viewport`, largest first. */
export function useLabelTowns(viewport, { isEnabled }) {
    const { data } = useApiQuery(placeQueries.townLabels(getLabelArea(viewport)), {
        enabled: isEnabled,
        staleTime: Infinity,
        // Panning creates many entries, which would otherwise evict lists from the bounded offline cache.
        gcTime: MINUTE_MS,
        placeholderData: keepPreviousData,
    });
    return data?.items ?? [];
}
