import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GUTTER } from '../../constants/theme';

// Leaves room for a field's error line and for a footer that follows the keyboard.
const KEYBOARD_CLEARANCE = 112;

/** A scrolling column that keeps the focused field above the keyboard. `isFlush` suits a page of Sections. */
export const ScrollContent = ({ isFlush = false, contentStyle, ...props }) => (
    <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[isFlush ? styles.flush : styles.padded, contentStyle]}
        {...props}
    />
);

const styles = StyleSheet.create({
    padded: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
    flush: { flexGrow: 1, gap: 8 },
});
