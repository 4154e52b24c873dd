import { createThemedStyles } from '../contexts/ThemeContext';

/** Returns the style of the box that every kind of field draws around its value. */
export function useFieldBoxStyle({ error, isFocused = false }) {
    const styles = useStyles();
    return [styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid];
}

const useStyles = createThemedStyles((colors) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: 50,
        paddingHorizontal: 12,
        borderWidth: 1,
        borderRadius: 8,
        borderColor: colors.outline,
        backgroundColor: colors.field,
    },
    focused: { borderColor: colors.brand },
    invalid: { borderColor: colors.bad },
}));
