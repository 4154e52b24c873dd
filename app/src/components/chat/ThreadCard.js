import { memo } from 'react';
import { View } from 'react-native';
import { getTint } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatActivityTime } from '../../utils/chat/labels';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { CountBadge } from '../common/CountBadge';
import { NameText } from '../common/NameText';
import { Row } from '../common/Row';
import { StatusIcon } from './StatusIcon';
import { ThreadAvatar } from './ThreadAvatar';
import { ThreadPreview } from './ThreadPreview';

const ThreadCardContent = ({ thread, onPress }) => {
    const styles = useStyles();
    const isUnread = thread.unreadCount > 0;
    const needsAttention = thread.hasUnreadMention || (isUnread && !thread.isMuted);
    return (
        <Card onPress={() => onPress(thread.id)} style={styles.card}>
            <Row gap={10} style={[styles.content, needsAttention && styles.washed]}>
                <View style={[styles.ring, needsAttention && styles.unreadRing]}>
                    <ThreadAvatar thread={thread} size={52} />
                </View>
                <Column gap={4} fills>
                    <Row>
                        <NameText numberOfLines={1} style={styles.title}>
                            {thread.title}
                        </NameText>
                        <AppText variant="caption" color={needsAttention ? 'brandText' : 'quiet'}>
                            {formatActivityTime(thread.lastMessageAt)}
                        </AppText>
                    </Row>
                    <Row gap={6}>
                        <ThreadPreview thread={thread} />
                        {thread.isMuted ? <StatusIcon name="notifications-off" label="Muted" color="quiet" /> : null}
                        {thread.hasUnreadMention ? (
                            <StatusIcon name="at" label="Mentions you" color="brandText" size={18} />
                        ) : null}
                        <CountBadge count={thread.unreadCount} style={!needsAttention && styles.mutedBadge} />
                    </Row>
                </Column>
            </Row>
        </Card>
    );
};

export const ThreadCard = memo(ThreadCardContent);

const useStyles = createThemedStyles((colors) => ({
    card: { padding: 0 },
    content: { paddingVertical: 10, paddingLeft: 10, paddingRight: 14, borderRadius: 16 },
    washed: { backgroundColor: getTint(colors.brand) },
    ring: { padding: 2, borderWidth: 2, borderRadius: 30, borderColor: colors.card },
    unreadRing: { borderColor: colors.brand },
    title: { flex: 1 },
    mutedBadge: { backgroundColor: colors.quiet },
}));
