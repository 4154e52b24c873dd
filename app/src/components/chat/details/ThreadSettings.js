import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { StyleSheet } from 'react-native';
import { useThreadMutation } from '../../../hooks/chat/useChatMutations';
import { setAnnouncementsOnly, setThreadMuted } from '../../../services/chatService';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Slot } from '../../common/Slot';
import { SwitchRow } from '../../common/SwitchRow';
import { ThreadAvatar } from '../ThreadAvatar';

/** Returns the button to the person, event or group that a thread belongs to, or null. */
function getOwnerLink({ partner, eventId, groupId }) {
    if (partner?.id) {
        return { label: 'Open profile', icon: 'person-outline', route: ['Member', { userId: partner.id }] };
    }
    if (eventId) {
        return { label: 'Open event', icon: 'calendar-outline', route: ['Event', { eventId }] };
    }
    return groupId ? { label: 'Open group', icon: 'people-outline', route: ['Group', { groupId }] } : null;
}

export const ThreadSettings = ({ thread }) => {
    const navigation = useNavigation();
    const muteMutation = useThreadMutation(setThreadMuted, thread.id);
    const announcementsMutation = useThreadMutation(setAnnouncementsOnly, thread.id);
    const ownerLink = getOwnerLink(thread);
    return (
        <Card>
            <Column style={styles.identity}>
                <ThreadAvatar thread={thread} size={80} />
                <Column gap={0} style={styles.names}>
                    <AppText variant="title" isCentered>
                        {thread.title}
                    </AppText>
                    <AppText variant="small" color="quiet" isCentered>
                        {thread.partner ? 'Private chat' : formatCount(thread.memberCount, 'member')}
                    </AppText>
                </Column>
                {ownerLink ? (
                    <Button
                        label={ownerLink.label}
                        icon={ownerLink.icon}
                        variant="tinted"
                        isCompact
                        onPress={() => navigation.navigate(...ownerLink.route)}
                    />
                ) : null}
            </Column>
            <Column gap={0}>
                <SwitchRow
                    icon="notifications-off-outline"
                    title="Mute"
                    description="Mentions still come through"
                    value={thread.isMuted}
                    disabled={muteMutation.isPending}
                    onChange={(isMuted) => muteMutation.mutate({ isMuted })}
                />
                {thread.isModerator ? (
                    <SwitchRow
                        icon="megaphone-outline"
                        title="Announcements only"
                        description="Only organisers can post"
                        value={thread.isAnnouncementsOnly}
                        disabled={announcementsMutation.isPending}
                        onChange={(isAnnouncementsOnly) => announcementsMutation.mutate({ isAnnouncementsOnly })}
                    />
                ) : null}
                <Slot name="thread.settings" thread={thread} />
            </Column>
        </Card>
    );
};

const styles = StyleSheet.create({
    identity: { alignItems: 'center' },
    names: { alignSelf: 'stretch' },
});
