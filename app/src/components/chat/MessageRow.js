import { memo } from 'react';
import { View } from 'react-native';
import { getTint } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { useSlotEntries } from '../../contexts/SlotsContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { getDeliveryMark } from '../../utils/chat/labels';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Touchable } from '../common/Touchable';
import { MessageBubble } from './messages/MessageBubble';
import { MessageFooter } from './messages/MessageFooter';
import { ReactionSummary } from './messages/ReactionSummary';

const AVATAR_SIZE = 32;
const AVATAR_HIT_SLOP = 6;

/** Takes single fields of the thread, because the thread object changes with every new message. */
const MessageRowContent = ({
    message,
    canPost,
    isFirstOfRun,
    isLastOfRun,
    showsName,
    isRead,
    isHighlighted,
    isQuoteBlocked,
    onOpenMenu,
    onShowReaders,
    onJump,
}) => {
    const styles = useStyles();
    const openProfile = useOpenProfile();
    const isOwn = message.senderId === useMe().id;
    const Card = useSlotEntries('thread.cards').find(({ kind }) => kind === message.card?.kind)?.Card;
    const { sender, reactions, outboxEntry } = message;
    const deliveryMark = isOwn ? getDeliveryMark(outboxEntry, isRead) : null;
    const menuProps = { message, deliveryMark, onOpenMenu: () => onOpenMenu(message) };

    const avatar = <Avatar person={sender} size={AVATAR_SIZE} />;
    const avatarButton = sender.id ? (
        <Touchable
            aria-label={`${sender.displayName}'s profile`}
            hitSlop={AVATAR_HIT_SLOP}
            onPress={() => openProfile(sender.id)}
        >
            {avatar}
        </Touchable>
    ) : (
        avatar
    );
    const indentStyle = !isOwn && !Card && styles.indented;

    return (
        <View
            style={[
                styles.row,
                isOwn && styles.ownRow,
                isFirstOfRun && styles.firstRow,
                isHighlighted && styles.highlighted,
            ]}
        >
            {showsName && !isOwn && isFirstOfRun ? (
                <AppText variant="caption" color="quiet" isBold numberOfLines={1} style={[styles.name, indentStyle]}>
                    {sender.displayName}
                </AppText>
            ) : null}
            {Card ? (
                <View style={styles.card}>
                    <Card key={message.card.id} id={message.card.id} message={message} canPost={canPost} />
                    <MessageFooter color="quiet" {...menuProps} />
                </View>
            ) : (
                <View style={[styles.bubble, indentStyle]}>
                    {!isOwn && isLastOfRun ? <View style={styles.avatar}>{avatarButton}</View> : null}
                    <MessageBubble isOwn={isOwn} isQuoteBlocked={isQuoteBlocked} onJump={onJump} {...menuProps} />
                </View>
            )}
            {reactions.length > 0 ? (
                <View style={[styles.bubble, indentStyle]}>
                    <ReactionSummary reactions={reactions} onPress={() => onShowReaders(message)} />
                </View>
            ) : null}
            {outboxEntry?.errorMessage ? (
                <AppText role="alert" variant="caption" color="bad" style={styles.error}>
                    {`Not sent. ${outboxEntry.errorMessage} Tap the message to try again or delete it.`}
                </AppText>
            ) : null}
        </View>
    );
};

export const MessageRow = memo(MessageRowContent);

const useStyles = createThemedStyles((colors) => ({
    row: { alignItems: 'flex-start', paddingHorizontal: 12, paddingVertical: 2 },
    ownRow: { alignItems: 'flex-end' },
    firstRow: { paddingTop: 8 },
    highlighted: { backgroundColor: getTint(colors.brand) },
    indented: { maxWidth: '88%', paddingLeft: AVATAR_SIZE + 8 },
    name: { marginLeft: 12, marginBottom: 2 },
    bubble: { maxWidth: '80%' },
    avatar: { position: 'absolute', bottom: 0, left: 0 },
    card: { gap: 4, width: '100%', maxWidth: 340, paddingBottom: 4 },
    error: { maxWidth: '80%', marginTop: 4, textAlign: 'right' },
}));
