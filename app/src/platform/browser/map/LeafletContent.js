import { useEffect, useEffectEvent } from 'react';
import { useTheme } from '../../../contexts/ThemeContext';
import { attachLayer, createCircleLayer, createGridLayer, createTileLayer, toLatLng, toPoint } from './leafletLayers';
import { LeafletMarker } from './LeafletMarker';

/** Keeps the Leaflet `map` in sync with the canvas props. */
export const LeafletContent = ({ map, tileUrl, viewport, targetCamera, circles, markers, onPress, onCameraChange }) => {
    const { colors, isDark } = useTheme();
    const handleClick = useEffectEvent((event) => onPress?.(toPoint(event.latlng)));
    const handleMoveEnd = useEffectEvent(() =>
        onCameraChange({ center: toPoint(map.getCenter()), zoom: map.getZoom() }),
    );

    useEffect(() => {
        const listeners = { click: (event) => handleClick(event), moveend: () => handleMoveEnd() };
        map.on(listeners);
        return () => {
            map.off(listeners);
        };
    }, [map]);

    useEffect(() => {
        map.invalidateSize();
    }, [map, viewport.width, viewport.height]);

    useEffect(() => {
        map.setView(toLatLng(map, targetCamera.center), targetCamera.zoom, { animate: false });
    }, [map, targetCamera]);

    useEffect(
        () => attachLayer(map, tileUrl ? createTileLayer(tileUrl, isDark) : createGridLayer(colors.map.grid)),
        [map, tileUrl, isDark, colors],
    );

    // `circles` is a new array on every render, so it is compared by value to avoid redrawing hundreds of paths.
    const circlesKey = JSON.stringify(circles);
    const attachCircles = useEffectEvent(() => attachLayer(map, createCircleLayer(map, circles)));
    useEffect(() => attachCircles(), [map, circlesKey]);

    return markers.map((marker) => <LeafletMarker key={marker.key} map={map} marker={marker} />);
};
