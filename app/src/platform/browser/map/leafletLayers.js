import { wrapLongitude } from '@sevenish/core/places/distance';
import { circle, GridLayer, layerGroup, tileLayer } from 'leaflet';

const GRID_CELL_SIZE = 32;

/** Leaflet repeats the world sideways, so `point` goes into the copy that the map's centre is in. */
export function toLatLng(map, point) {
    const centerLng = map.getCenter().lng;
    return [point.lat, centerLng + wrapLongitude(point.lng - centerLng)];
}

export const toPoint = ({ lat, lng }) => ({ lat, lng: wrapLongitude(lng) });

export const createTileLayer = (tileUrl, isDark) =>
    // OpenStreetMap refuses tile requests without a Referer, which the server's default policy omits.
    tileLayer(tileUrl, { referrerPolicy: 'strict-origin', className: isDark ? 'map-tiles-dark' : '' });

/** Creates a fine grid that moves with the map, so that panning is visible where there are no towns. */
export function createGridLayer(lineColor) {
    // The shadow pane is above the circles and below the markers.
    const layer = new GridLayer({ pane: 'shadowPane' });
    layer.createTile = () => {
        const tile = document.createElement('div');
        const colorStops = `${lineColor} 1px, transparent 1px`;
        tile.style.backgroundImage = `linear-gradient(${colorStops}), linear-gradient(to right, ${colorStops})`;
        tile.style.backgroundSize = `${GRID_CELL_SIZE}px ${GRID_CELL_SIZE}px`;
        return tile;
    };
    return layer;
}

export const createCircleLayer = (map, circles) =>
    layerGroup(
        circles.map(({ center, radiusKm, fillColor, strokeColor, strokeWidth }) =>
            circle(toLatLng(map, center), {
                radius: radiusKm * 1000,
                fillColor,
                fillOpacity: 1,
                color: strokeColor,
                weight: strokeWidth,
                interactive: false,
            }),
        ),
    );

/** Adds `layer` to `map` and returns the cleanup function for an effect. */
export function attachLayer(map, layer) {
    layer.addTo(map);
    return () => {
        layer.remove();
    };
}
