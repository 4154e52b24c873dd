import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Slot } from '../common/Slot';
import { PinnedBar } from './PinnedBar';

/** The bars above the messages. They hide while the keyboard is open, or a small phone would not fit the composer. */
export const ThreadBars = ({ thread, onJump }) => {
    const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
    return (
        <View style={isKeyboardVisible && styles.hidden}>
            <PinnedBar thread={thread} onJump={onJump} />
            <Slot name="thread.top" thread={thread} onJump={onJump} />
        </View>
    );
};

const styles = StyleSheet.create({
    hidden: { display: 'none' },
});
