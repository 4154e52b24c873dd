import { Pressable, StyleSheet } from 'react-native';

// In browsers, Pressable reacts to the space bar only with the button role.
const SPACE_KEY_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab']);

/** The base of everything tappable. It dims while pressed or disabled. */
export const Touchable = ({ role = 'button', disabled = false, style, onPress, ...props }) => {
    const handleKeyDown = (event) => {
        if (event.key === ' ' && SPACE_KEY_ROLES.has(role) && !disabled) {
            event.preventDefault();
            onPress(event);
        }
    };
    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={onPress}
            onKeyDown={handleKeyDown}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.5 },
});
