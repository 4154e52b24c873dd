import 'leaflet/dist/leaflet.css';
import './leafletCanvas.css';
import { MAX_ZOOM, MIN_ZOOM } from '@sevenish/core/map/viewport';
import { map as createMap } from 'leaflet';
import { useCallback, useState } from 'react';
import { LeafletContent } from './LeafletContent';

const getMapOptions = ({ isInteractive, zoomsOnScroll }) => ({
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    // Leaflet drops a setView call made during a zoom animation, and throws if the map is removed during one.
    zoomAnimation: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    boxZoom: false,
    dragging: isInteractive,
    touchZoom: isInteractive,
    doubleClickZoom: isInteractive,
    scrollWheelZoom: zoomsOnScroll,
    keyboard: isInteractive,
});

export const LeafletCanvas = ({ label, isInteractive, zoomsOnScroll, ...contentProps }) => {
    const [map, setMap] = useState(null);
    // Leaflet focuses the map from script on a tap, which the browser can mistake for keyboard focus.
    const [hasPointerFocus, setHasPointerFocus] = useState(false);
    const [initialCamera] = useState(contentProps.targetCamera);

    const attachMap = useCallback(
        (container) => {
            const leafletMap = createMap(container, {
                ...getMapOptions({ isInteractive, zoomsOnScroll }),
                ...initialCamera,
            });
            setMap(leafletMap);
            return () => leafletMap.remove();
        },
        [isInteractive, zoomsOnScroll, initialCamera],
    );

    return (
        <>
            <div
                ref={attachMap}
                role="group"
                aria-label={label}
                className="map-canvas"
                data-pointer-focus={hasPointerFocus}
                onPointerDownCapture={() => setHasPointerFocus(true)}
                onKeyUpCapture={() => setHasPointerFocus(false)}
            />
            {map ? <LeafletContent map={map} {...contentProps} /> : null}
        </>
    );
};
