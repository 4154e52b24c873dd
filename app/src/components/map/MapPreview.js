import { useMemo } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { MapView } from './MapView';

const VIEW_RADIUS_KM = 0.4;

/** A static, decorative map with one pin. Touches pass through it to the surrounding list or card. */
export const MapPreview = ({ point, hobbyName, height = 160, style }) => {
    const styles = useStyles();
    const pins = useMemo(() => [{ id: 'preview', point, hobbyName }], [point, hobbyName]);
    return (
        <View aria-hidden style={[styles.frame, { height }, style]}>
            <MapView
                center={point}
                viewRadiusKm={VIEW_RADIUS_KM}
                pins={pins}
                isInteractive={false}
                style={styles.map}
            />
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    frame: { overflow: 'hidden', borderWidth: 1, borderRadius: 12, borderColor: colors.outline, pointerEvents: 'none' },
    map: { flex: 1 },
}));
