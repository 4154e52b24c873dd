import { getMessagePreview } from '@sevenish/core/chat/previews';
import { getTint, MIN_TOUCH_SIZE } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { BLOCKED_MESSAGE_TEXT } from '../../../utils/chat/labels';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';

/** The original at the top of a reply's bubble. */
export const QuotedMessage = ({ quote, isOwn, isBlocked, ...pressProps }) => {
    const styles = useStyles();
    const preview = isBlocked ? BLOCKED_MESSAGE_TEXT : getMessagePreview(quote);
    return (
        <Touchable
            aria-label={`Reply to ${quote.sender.displayName}: ${preview}`}
            style={[styles.quote, isOwn && styles.ownQuote]}
            {...pressProps}
        >
            <AppText variant="caption" color={isOwn ? 'onGradient' : 'brandText'} isBold numberOfLines={1}>
                {quote.sender.displayName}
            </AppText>
            <AppText variant="small" color={isOwn ? 'onGradient' : 'quiet'} numberOfLines={2}>
                {preview}
            </AppText>
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    quote: {
        justifyContent: 'center',
        minHeight: MIN_TOUCH_SIZE,
        marginTop: 2,
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderLeftWidth: 3,
        borderRadius: 10,
        borderColor: colors.brand,
        backgroundColor: colors.card,
    },
    ownQuote: { borderColor: colors.onGradient, backgroundColor: getTint(colors.viewer) },
}));
