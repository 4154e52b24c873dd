import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/**
 * Phones detach an inactive tab. In a browser it would stay beneath the active one, painted on every switch and
 * reachable by keyboard. Unlike `display: none`, `content-visibility` keeps its layout for the next visit.
 */
export const TabScene = ({ children }) => (
    <View style={[styles.scene, !useIsFocused() && styles.inactive]}>{children}</View>
);

const styles = StyleSheet.create({
    // The navigator toggles the inherited pointer-events, which would otherwise restyle every descendant.
    scene: { flex: 1, contain: 'strict', pointerEvents: 'auto' },
    inactive: { contentVisibility: 'hidden' },
});
