import { ActivityIndicator, StyleSheet } from 'react-native';
import { getTint, MIN_TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const getVariantStyles = (color) => ({
    solid: { backgroundColor: color },
    tinted: { backgroundColor: getTint(color) },
    outlined: { borderWidth: 1, borderColor: color },
    plain: null,
});

/** `variant` is "solid", "tinted", "outlined" or "plain". `fills` shares a Row's width with its siblings. */
export const Button = ({
    label,
    icon,
    variant = 'solid',
    color = 'brandText',
    isCompact = false,
    isBusy = false,
    fills = false,
    disabled = false,
    style,
    ...props
}) => {
    const { colors } = useTheme();
    const contentColor = variant === 'solid' ? colors.onBrand : colors[color];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={[
                styles.button,
                isCompact && styles.compact,
                fills && styles.filling,
                getVariantStyles(colors[color])[variant],
                style,
            ]}
            {...props}
        >
            {isBusy ? <ActivityIndicator aria-hidden color={contentColor} /> : null}
            {icon && !isBusy ? <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} /> : null}
            <AppText variant={isCompact ? 'small' : 'body'} color={contentColor} isBold isCentered style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        minHeight: 48,
        paddingHorizontal: 20,
        paddingVertical: 4,
        borderRadius: 24,
    },
    compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, gap: 4 },
    filling: { flex: 1, paddingHorizontal: 8 },
    label: { flexShrink: 1 },
});
