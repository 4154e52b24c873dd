import { isPointInViewport, MAX_ZOOM, TILE_SIZE } from '@sevenish/core/map/viewport';
import { useMemo } from 'react';
import Supercluster from 'supercluster';

const CLUSTER_RADIUS = 40;
const OFFSCREEN_MARGIN = 120;
const WORLD_BOUNDS = [-180, -90, 180, 90];

const toFeature = (pin) => ({
    type: 'Feature',
    properties: { pin },
    geometry: { type: 'Point', coordinates: [pin.point.lng, pin.point.lat] },
});

const getFeaturePoint = ({ geometry }) => ({ lat: geometry.coordinates[1], lng: geometry.coordinates[0] });

function toCluster(index, feature) {
    const { pin, cluster_id: clusterId } = feature.properties;
    if (pin) {
        return { point: pin.point, pins: [pin] };
    }
    return {
        point: getFeaturePoint(feature),
        pins: index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin),
        expansionZoom: index.getClusterExpansionZoom(clusterId),
    };
}

/** Returns `{ point, pins, expansionZoom }` for each cluster in or near `viewport`. A lone pin is a cluster of one. */
export function usePinClusters(pins, viewport) {
    const index = useMemo(
        () =>
            new Supercluster({ radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: MAX_ZOOM }).load(
                pins.map(toFeature),
            ),
        [pins],
    );
    return index
        .getClusters(WORLD_BOUNDS, viewport.zoom)
        .filter((feature) => isPointInViewport(viewport, getFeaturePoint(feature), OFFSCREEN_MARGIN))
        .map((feature) => toCluster(index, feature));
}
