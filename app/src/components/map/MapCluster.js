import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { getPinColor } from './MapPin';

export const CLUSTER_SIZE = 46;

const CENTER = CLUSTER_SIZE / 2;
const RING_RADIUS = 17;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** Divides the ring among the distinct `pinColors`, in proportion to their counts. */
function buildSegments(pinColors) {
    const sortedColors = [...pinColors].sort();
    const lengthPerPin = RING_LENGTH / sortedColors.length;
    return [...new Set(sortedColors)].map((color) => {
        const firstIndex = sortedColors.indexOf(color);
        const pinCount = sortedColors.lastIndexOf(color) - firstIndex + 1;
        return { color, start: firstIndex * lengthPerPin, length: pinCount * lengthPerPin };
    });
}

/** The number of `pins`, inside a ring of their colours. */
export const MapCluster = ({ pins }) => {
    const { colors } = useTheme();
    const segments = buildSegments(pins.map((pin) => getPinColor(pin, colors, colors.hues)));
    return (
        <View aria-hidden style={styles.cluster}>
            <Svg width={CLUSTER_SIZE} height={CLUSTER_SIZE} style={StyleSheet.absoluteFill}>
                <Circle cx={CENTER} cy={CENTER + 0.75} r={CENTER - 0.75} fill={colors.scrim} opacity={0.3} />
                <Circle cx={CENTER} cy={CENTER} r={CENTER - 1.5} fill={colors.card} />
                {segments.map(({ color, start, length }) => (
                    <Circle
                        key={color}
                        cx={CENTER}
                        cy={CENTER}
                        r={RING_RADIUS}
                        fill="none"
                        stroke={color}
                        strokeWidth={5}
                        strokeDasharray={[length, RING_LENGTH - length]}
                        strokeDashoffset={RING_LENGTH - start}
                    />
                ))}
            </Svg>
            <AppText variant={pins.length < 100 ? 'small' : 'caption'} isBold allowFontScaling={false}>
                {pins.length}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    cluster: { width: CLUSTER_SIZE, height: CLUSTER_SIZE, alignItems: 'center', justifyContent: 'center' },
});
