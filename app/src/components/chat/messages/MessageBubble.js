import { DELETED_MESSAGE_TEXT } from '@sevenish/core/chat/previews';
import { formatDayTime } from '@sevenish/core/time/format';
import { Pressable, View } from 'react-native';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Gradient } from '../../common/Gradient';
import { DocumentAttachment } from './DocumentAttachment';
import { MessageFooter } from './MessageFooter';
import { MessageText } from './MessageText';
import { PhotoAttachment } from './PhotoAttachment';
import { QuotedMessage } from './QuotedMessage';
import { UploadProgress } from './UploadProgress';

export const MessageBubble = ({ message, isOwn, isQuoteBlocked, deliveryMark, onOpenMenu, onJump }) => {
    const styles = useStyles();
    const { replyTo, attachment, meetup, outboxEntry } = message;
    const shapeStyle = [styles.bubble, isOwn ? styles.ownCorner : styles.otherCorner];

    if (message.deletedAt) {
        // Another member's deleted message can still be reported.
        const openMenu = isOwn ? undefined : onOpenMenu;
        return (
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={openMenu}
                onLongPress={openMenu}
                style={[shapeStyle, styles.deleted]}
            >
                <AppText variant="small" color="quiet" style={styles.deletedText}>
                    {DELETED_MESSAGE_TEXT}
                </AppText>
                <MessageFooter message={message} color="quiet" onOpenMenu={openMenu} />
            </Pressable>
        );
    }

    const Surface = isOwn ? Gradient : View;
    const Attachment = attachment?.type === 'image' ? PhotoAttachment : DocumentAttachment;
    return (
        // Not a button itself, so that screen readers reach the links and buttons inside it.
        <Pressable accessible={false} tabIndex={-1} onPress={onOpenMenu} onLongPress={onOpenMenu} style={styles.frame}>
            {({ pressed }) => (
                <Surface style={[shapeStyle, isOwn ? styles.own : styles.other, pressed && styles.pressed]}>
                    {replyTo ? (
                        <QuotedMessage
                            quote={replyTo}
                            isOwn={isOwn}
                            isBlocked={isQuoteBlocked}
                            onPress={() => onJump(replyTo.seq)}
                            onLongPress={onOpenMenu}
                        />
                    ) : null}
                    {attachment ? <Attachment file={attachment} onOpenMenu={onOpenMenu} /> : null}
                    {outboxEntry?.file && !outboxEntry.errorMessage ? (
                        <UploadProgress fraction={outboxEntry.uploadProgress} />
                    ) : null}
                    {message.body ? <MessageText message={message} isOwn={isOwn} /> : null}
                    {meetup ? (
                        <AppText color={isOwn ? 'onGradient' : 'text'} isBold>
                            {`${meetup.label} · ${formatDayTime(meetup.at)}`}
                        </AppText>
                    ) : null}
                    <MessageFooter
                        message={message}
                        deliveryMark={deliveryMark}
                        color={isOwn ? 'onGradient' : 'quiet'}
                        onOpenMenu={onOpenMenu}
                    />
                </Surface>
            )}
        </Pressable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    frame: { maxWidth: '100%' },
    bubble: { gap: 3, minWidth: 72, paddingHorizontal: 12, paddingTop: 8, paddingBottom: 6, borderRadius: 20 },
    ownCorner: { borderBottomRightRadius: 5 },
    otherCorner: { borderBottomLeftRadius: 5 },
    own: { backgroundColor: colors.actionGradient[0] },
    other: { backgroundColor: colors.bubble },
    pressed: { opacity: 0.8 },
    deleted: { borderWidth: 1, borderColor: colors.outline },
    deletedText: { fontStyle: 'italic' },
}));
