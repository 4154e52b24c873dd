import { AppText } from '../common/AppText';

/** A tappable span inside a text. Unlike a Pressable, a text has no keyboard activation of its own. */
export const InlineLink = ({ onPress, ...props }) => {
    const handleKeyDown = (event) => {
        if (event.key === 'Enter') {
            event.stopPropagation();
            onPress();
        }
    };
    return <AppText role="link" onPress={onPress} onKeyDown={handleKeyDown} {...props} />;
};
