import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';

const HEIGHT = 20;
const MAX_WIDTH = 150;
const HORIZONTAL_PADDING = 6;

/** Estimates a label's size, which collision detection needs before the text has been measured. */
export function getLabelBox(text, variant) {
    const characterWidth = variant === 'city' ? 11 : 7;
    return { width: Math.min(MAX_WIDTH, (text.length + 1) * characterWidth + 2 * HORIZONTAL_PADDING), height: HEIGHT };
}

/** Decorative text on the map. `variant` is "city", "town", "ring", "radius" or "caption". */
export const MapLabel = ({ text, variant }) => {
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.box, getLabelBox(text, variant)]}>
            <AppText
                variant="caption"
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.text, styles[variant]]}
            >
                {text}
            </AppText>
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    box: { alignItems: 'center', justifyContent: 'center' },
    text: { paddingHorizontal: HORIZONTAL_PADDING, paddingVertical: 1, borderRadius: 9, overflow: 'hidden' },
    city: { color: colors.map.label, fontWeight: '700', letterSpacing: 1.5, textTransform: 'uppercase' },
    town: { color: colors.map.label, fontWeight: '500' },
    ring: { color: colors.map.label, backgroundColor: colors.map.ringLabel },
    radius: { color: colors.onBrand, backgroundColor: colors.brandText, fontWeight: '600' },
    caption: { backgroundColor: colors.card, fontWeight: '600' },
}));
