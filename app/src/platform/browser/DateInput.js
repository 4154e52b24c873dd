import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';

/** `value` is "YYYY-MM-DD" in date mode and "HH:mm" in time mode. */
export const DateInput = ({ mode, label, value, onChange, style }) => {
    const { colors, isDark } = useTheme();
    return (
        <View style={style}>
            <input
                type={mode}
                aria-label={label}
                value={value ?? ''}
                // Without a maximum, Chromium accepts six-digit years.
                max={mode === 'date' ? '9999-12-31' : undefined}
                onChange={(event) => onChange(event.target.value)}
                style={{ ...INPUT_STYLE, color: colors.text, colorScheme: isDark ? 'dark' : 'light' }}
            />
        </View>
    );
};

const INPUT_STYLE = {
    flex: 1,
    minWidth: 0,
    width: '100%',
    minHeight: 48,
    padding: 0,
    border: 0,
    outline: 0,
    background: 'none',
    font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
};
