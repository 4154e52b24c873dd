import { getTint, MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { HobbyIcon } from './HobbyIcon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tappable option with an Ionicons `icon` or the icon of `hobbyName`. `role` is "checkbox", "radio" or "button". */
export const Chip = ({ label, icon, hobbyName, isSelected = false, role = 'checkbox', style, ...props }) => {
    const styles = useStyles();
    const color = isSelected ? 'brandText' : 'text';
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : isSelected}
            style={[styles.chip, isSelected && styles.selected, style]}
            {...props}
        >
            {icon ? <Icon name={icon} size={16} color={color} /> : null}
            {hobbyName ? <HobbyIcon hobbyName={hobbyName} size={18} color={isSelected ? color : undefined} /> : null}
            <AppText variant="small" color={color} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        maxWidth: '100%',
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 14,
        borderWidth: 1,
        borderRadius: MIN_TOUCH_SIZE / 2,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    selected: { borderColor: colors.brand, backgroundColor: getTint(colors.brand) },
    label: { flexShrink: 1, fontWeight: '500' },
}));
