import { isPointInViewport, MAX_ZOOM, TILE_SIZE } from '@sevenish/core/map/viewport';
import { useMemo } from 'react';
import Supercluster from 'supercluster';

const CLUSTER_RADIUS = 42;
const OFFSCREEN_MARGIN = 120;
const WORLD_BOUNDS = [-180, -90, 180, 90];

const toFeature = (pin) => ({
    type: 'Feature',
    properties: { pin },
    geometry: { type: 'Point', coordinates: [pin.point.lng, pin.point.lat] },
});

const getFeaturePoint = ({ geometry }) => ({ lat: geometry.coordinates[1], lng: geometry.coordinates[0] });

function toCluster(index, feature, zoomFraction) {
    const { pin, cluster_id: clusterId } = feature.properties;
    if (pin) {
        return { point: pin.point, pins: [pin] };
    }
    return {
        point: getFeaturePoint(feature),
        pins: index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin),
        expansionZoom: index.getClusterExpansionZoom(clusterId) + zoomFraction,
    };
}

/** Returns `{ point, pins, expansionZoom }` for each cluster in or near `viewport`. A lone pin is a cluster of one. */
export function usePinClusters(pins, viewport) {
    // Supercluster has only whole zoom levels, so the radius is scaled to make up for the fraction.
    const zoomFraction = Math.floor((viewport.zoom % 1) * 10) / 10;
    const index = useMemo(() => {
        const options = { radius: CLUSTER_RADIUS / 2 ** zoomFraction, extent: TILE_SIZE, maxZoom: MAX_ZOOM };
        return new Supercluster(options).load(pins.map(toFeature));
    }, [pins, zoomFraction]);
    return index
        .getClusters(WORLD_BOUNDS, viewport.zoom)
        .filter((feature) => isPointInViewport(viewport, getFeaturePoint(feature), OFFSCREEN_MARGIN))
        .map((feature) => toCluster(index, feature, zoomFraction));
}
