import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { MAX_APP_WIDTH } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { ToastCard } from './ToastCard';

const HEADER_CLEARANCE = 68;

// The library keeps a hidden toast mounted, where screen readers would still find it.
const TOAST_RENDERERS = {
    success: ({ text1, isVisible }) =>
        isVisible ? <ToastCard icon="checkmark-circle" color="good" message={text1} /> : null,
    error: ({ text1, isVisible }) => (isVisible ? <ToastCard icon="alert-circle" color="bad" message={text1} /> : null),
};

/** Centres the app in a column on wide windows, and hosts the status bar and toasts. */
export const AppFrame = ({ children }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.window}>
            <StatusBar style="light" />
            <View style={styles.column}>
                {children}
                <Toast config={TOAST_RENDERERS} topOffset={insets.top + HEADER_CLEARANCE} />
            </View>
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    window: { flex: 1, alignItems: 'center', backgroundColor: colors.bubble },
    column: {
        flex: 1,
        width: '100%',
        maxWidth: MAX_APP_WIDTH,
        overflow: 'hidden',
        backgroundColor: colors.page,
        boxShadow: colors.shadow,
    },
}));
