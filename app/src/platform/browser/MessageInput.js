import { StyleSheet, TextInput } from 'react-native';

/** A field that grows with its text. Enter calls `onSendKey`, and Shift+Enter adds a line. */
export const MessageInput = ({ onSendKey, style, ...props }) => {
    const handleKeyPress = (event) => {
        const { key, shiftKey, isComposing } = event.nativeEvent;
        if (key === 'Enter' && !shiftKey && !isComposing) {
            event.preventDefault();
            onSendKey();
        }
    };
    return <TextInput multiline rows={1} onKeyPress={handleKeyPress} style={[style, styles.input]} {...props} />;
};

const styles = StyleSheet.create({
    input: { fieldSizing: 'content', outlineStyle: 'none' },
});
