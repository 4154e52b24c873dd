import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

export const CountBadge = ({ count, isOnHeader = false, style }) => {
    const { colors, isDark } = useTheme();
    if (!count) {
        return null;
    }
    const isOnPink = isOnHeader && !isDark;
    return (
        <View style={[styles.badge, { backgroundColor: isOnPink ? colors.card : colors.brandText }, style]}>
            <AppText
                variant="caption"
                color={isOnPink ? 'brandText' : 'onBrand'}
                isBold
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {
        minWidth: 20,
        height: 20,
        paddingHorizontal: 5,
        borderRadius: 10,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
