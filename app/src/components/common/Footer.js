import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';

/** Holds a stack screen's main action at the bottom, and above the keyboard while it is open. */
export const Footer = ({ children }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
            {children}
        </KeyboardStickyView>
    );
};

const useStyles = createThemedStyles((colors) => ({
    footer: {
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderTopWidth: 1,
        borderTopColor: colors.outline,
        backgroundColor: colors.card,
    },
}));
