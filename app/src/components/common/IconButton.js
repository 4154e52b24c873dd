import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getTint, MIN_TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { CountBadge } from './CountBadge';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const getAppearances = (colors, color) => ({
    plain: { Disc: View, iconColor: color },
    tinted: { Disc: View, iconColor: color, discStyle: { backgroundColor: getTint(color) } },
    header: { Disc: View, iconColor: colors.onGradient, discStyle: { backgroundColor: colors.onGradientTint } },
    gradient: { Disc: Gradient, iconColor: colors.onGradient, discStyle: styles.fullSizeDisc },
});

/** A round button. `variant` is "plain", "tinted", "header" or "gradient"; `label` is for screen readers. */
export const IconButton = ({
    icon,
    label,
    variant = 'plain',
    color = 'brandText',
    count = 0,
    isBusy = false,
    disabled = false,
    style,
    ...props
}) => {
    const { colors } = useTheme();
    const { Disc, iconColor, discStyle } = getAppearances(colors, colors[color])[variant];
    return (
        <Touchable
            aria-label={count > 0 ? `${label}, ${count}` : label}
            disabled={disabled || isBusy}
            style={[styles.target, style]}
            {...props}
        >
            <Disc style={[styles.disc, discStyle]}>
                {isBusy ? (
                    <ActivityIndicator aria-hidden color={iconColor} />
                ) : (
                    <Icon name={icon} size={22} color={iconColor} />
                )}
            </Disc>
            <CountBadge count={count} isOnHeader={variant === 'header'} style={styles.badge} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
    disc: { width: 40, height: 40, borderRadius: MIN_TOUCH_SIZE / 2, alignItems: 'center', justifyContent: 'center' },
    fullSizeDisc: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
    badge: { position: 'absolute', top: -2, right: -2 },
});
