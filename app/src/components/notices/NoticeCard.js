import { isolateRightToLeft } from '@sevenish/core/common/text';
import { formatTimeAgo } from '@sevenish/core/time/format';
import { StyleSheet, View } from 'react-native';
import { getTint } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { NoticeAvatar } from './NoticeAvatar';

function getLeadingName({ actor, text }) {
    const name = isolateRightToLeft(actor?.displayName ?? '');
    return text.startsWith(name) ? name : '';
}

export const NoticeCard = ({ notice, onPress }) => {
    const styles = useStyles();
    const leadingName = getLeadingName(notice);
    const timeAgo = formatTimeAgo(notice.createdAt);
    return (
        <Card
            aria-label={`${notice.isRead ? '' : 'Unread. '}${notice.text}, ${timeAgo}`}
            onPress={onPress}
            style={styles.card}
        >
            {notice.isRead ? null : <View style={[StyleSheet.absoluteFill, styles.unreadTint]} />}
            <NoticeAvatar notice={notice} />
            <Column gap={4} fills>
                <AppText variant="small" style={styles.sentence}>
                    <AppText variant="small" isBold>
                        {leadingName}
                    </AppText>
                    {notice.text.slice(leadingName.length)}
                </AppText>
                <AppText variant="caption" color={notice.isRead ? 'quiet' : 'brandText'} isBold={!notice.isRead}>
                    {notice.isUrgent ? `Important · ${timeAgo}` : timeAgo}
                </AppText>
            </Column>
            {notice.isRead ? null : <View style={styles.unreadDot} />}
        </Card>
    );
};

const useStyles = createThemedStyles((colors) => ({
    card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
    // The sentence is English even when it starts with a right-to-left name.
    sentence: { writingDirection: 'ltr' },
    unreadTint: { borderRadius: 16, backgroundColor: getTint(colors.brand), opacity: 0.6 },
    unreadDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.brand },
}));
