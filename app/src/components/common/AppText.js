import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of the styles below. `color` is a theme colour's name or a value taken from the theme. */
export const AppText = ({ variant = 'body', color = 'text', isBold = false, isCentered = false, style, ...props }) => {
    const { colors } = useTheme();
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                styles[variant],
                { color: colors[color] ?? color },
                isBold && styles.bold,
                isCentered && styles.centered,
                style,
            ]}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    caption: { fontSize: 12, lineHeight: 16 },
    small: { fontSize: 14, lineHeight: 20 },
    body: { fontSize: 16, lineHeight: 22 },
    subtitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
    title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
    display: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
    bold: { fontWeight: '600' },
    // Without maxWidth, a long word overflows a parent that centres its children.
    centered: { maxWidth: '100%', textAlign: 'center' },
});
