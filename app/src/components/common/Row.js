import { StyleSheet, View } from 'react-native';

export const Row = ({ gap = 8, wraps = false, style, ...props }) => (
    <View style={[styles.row, wraps && styles.wrapping, { gap }, style]} {...props} />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrapping: { flexWrap: 'wrap' },
});
