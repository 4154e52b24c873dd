import { divIcon, marker as createMarker } from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { attachLayer, toLatLng } from './leafletLayers';

// Leaflet adds a marker's y position to its z-index, so each level must exceed any map's height.
const Z_INDEX_STEP = 10_000;

/** Renders a marker's content through a portal, so Leaflet never parses members' text as HTML. */
export const LeafletMarker = ({ map, marker: { point, width, height, anchorY, zIndex, content, label, onPress } }) => {
    const [element] = useState(() => document.createElement('div'));
    const isPressable = Boolean(onPress);
    const { lat, lng } = point;

    useEffect(() => {
        const iconAnchor = [width / 2, height * anchorY];
        const layer = createMarker(toLatLng(map, { lat, lng }), {
            icon: divIcon({ html: element, className: '', iconSize: [width, height], iconAnchor }),
            interactive: isPressable,
            keyboard: false,
            zIndexOffset: zIndex * Z_INDEX_STEP,
        });
        return attachLayer(map, layer);
    }, [map, element, lat, lng, width, height, anchorY, zIndex, isPressable]);

    const handlePress = ({ nativeEvent }) => {
        // A mouse drag that starts on a marker ends with a click on it. A keyboard's click has a detail of 0.
        const isEndOfDrag = nativeEvent.detail > 0 && map.dragging.moved();
        if (!isEndOfDrag) {
            onPress();
        }
    };

    if (isPressable) {
        return createPortal(
            <Touchable aria-label={label} onPress={handlePress}>
                {content}
            </Touchable>,
            element,
        );
    }
    return createPortal(
        <View role={label ? 'img' : undefined} aria-label={label}>
            {content}
        </View>,
        element,
    );
};
