import { StyleSheet, View } from 'react-native';

/** With `fills`, it takes the parent's remaining space and lets long text shrink. */
export const Column = ({ gap = 8, fills = false, style, ...props }) => (
    <View style={[fills && styles.filling, { gap }, style]} {...props} />
);

const styles = StyleSheet.create({
    filling: { flex: 1, minWidth: 0 },
});
