import { TextInput } from 'react-native';

/** A field that grows with its text. Return adds a line, so `onSendKey` is never called on phones. */
export const MessageInput = ({ onSendKey, ...props }) => <TextInput multiline {...props} />;
