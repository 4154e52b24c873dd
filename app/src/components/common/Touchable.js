import { Pressable, StyleSheet } from 'react-native';

/** The base of everything tappable. It dims while pressed or disabled. */
export const Touchable = ({ role = 'button', disabled = false, style, ...props }) => (
    <Pressable
        role={role}
        disabled={disabled}
        style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
        {...props}
    />
);

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.5 },
});
