import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';

export const Spinner = () => (
    <ActivityIndicator aria-label="Loading" size="large" color={useTheme().colors.brand} style={styles.spinner} />
);

const styles = StyleSheet.create({
    spinner: { flexGrow: 1, padding: 24 },
});
