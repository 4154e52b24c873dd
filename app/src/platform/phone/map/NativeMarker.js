import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { toCoordinate } from './coordinates';

// Long enough for the SVG and the icon font to draw. Tracking any longer slows the whole map on Android.
const VIEW_TRACKING_DURATION_MS = 800;

export const NativeMarker = ({ marker: { point, width, height, anchorY, zIndex, content, label, onPress } }) => {
    const [tracksViewChanges, setTracksViewChanges] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setTracksViewChanges(false), VIEW_TRACKING_DURATION_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Marker
            coordinate={toCoordinate(point)}
            // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
            anchor={{ x: 0.5, y: anchorY }}
            centerOffset={{ x: 0, y: height * (0.5 - anchorY) }}
            zIndex={zIndex}
            tracksViewChanges={tracksViewChanges}
            stopPropagation
            accessible={Boolean(label)}
            accessibilityRole={onPress ? 'button' : 'image'}
            accessibilityLabel={label}
            onPress={onPress}
        >
            <View collapsable={false} style={{ width, height }}>
                {content}
            </View>
        </Marker>
    );
};
