import { useState } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../contexts/PlatformContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { MapContent } from './MapContent';

/**
 * The app's one map interface. `style` must give it a size.
 *
 * - `center`, `viewRadiusKm`: the area to show. The map refits whenever either changes.
 * - `radiusKm`: draws the radius circle around `center`, and is the default of `viewRadiusKm`.
 * - `pins`: `{ id, point, label, hobbyName or person, caption, shape }`. `label` is for screen readers,
 *   `caption` shows beside the pin where there is room, and `shape` is "round" or "square".
 * - `selectedPinId`: enlarges that pin and brings it into view, above the `bottomInset` that a preview covers.
 * - `onPinsPress(pins)`: gets the tapped pin, or all the pins that share the tapped position.
 * - `onPress(point)`, `onViewportChange({ center, zoom, width, height })` and `onRecenter()`.
 * - `zoomsOnScroll`: lets a mouse wheel zoom. Leave it off inside a scrolling screen.
 * - `label` names the map for screen readers. `isInteractive={false}` makes it a static picture.
 */
export const MapView = ({ style, ...contentProps }) => {
    const styles = useStyles();
    const { MapProvider } = usePlatform();
    const [size, setSize] = useState(null);

    const handleLayout = ({ nativeEvent: { layout } }) => {
        // A screen that another one covers can report a size of zero.
        if (layout.width > 0 && layout.height > 0) {
            setSize({ width: layout.width, height: layout.height });
        }
    };

    return (
        <View testID="map" onLayout={handleLayout} style={[styles.map, style]}>
            <MapProvider>
                {(provider) => (size ? <MapContent provider={provider} size={size} {...contentProps} /> : null)}
            </MapProvider>
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    map: { overflow: 'hidden', backgroundColor: colors.map.ground },
}));
