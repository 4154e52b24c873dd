import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/theme';
import { useStoredState } from '../hooks/useStoredState';
import { deviceStorage } from '../services/storage';

const ThemeContext = createContext(null);

export const ThemeProvider = ({ children }) => {
    const systemScheme = useColorScheme();
    const [preference, setPreference, isLoaded] = useStoredState('theme', 'system', deviceStorage);
    const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
    const theme = useMemo(
        () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, preference, setPreference }),
        [isDark, preference, setPreference],
    );
    return <ThemeContext value={theme}>{isLoaded ? children : null}</ThemeContext>;
};

/** Returns `{ colors, isDark, preference, setPreference }`; a preference is "system", "light" or "dark". */
export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for a style sheet that depends on the theme. Each theme's sheet is built once. */
export function createThemedStyles(buildStyles) {
    const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
    const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
    return function useStyles() {
        return useTheme().isDark ? darkStyles : lightStyles;
    };
}
