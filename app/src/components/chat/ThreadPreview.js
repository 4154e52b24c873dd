import { StyleSheet } from 'react-native';
import { useChatEngine } from '../../contexts/ChatContext';
import { useMe } from '../../contexts/MeContext';
import { useStoreValue } from '../../hooks/chat/useStoreValue';
import { useTypingLabel } from '../../hooks/chat/useTypingLabel';
import { getThreadPreview, getUnsentPreview } from '../../utils/chat/labels';
import { AppText } from '../common/AppText';

/** One line under a thread's name: who is typing, what the member has not sent, or the last message. */
export const ThreadPreview = ({ thread }) => {
    const { id: userId } = useMe();
    const { drafts, outbox } = useChatEngine();
    const typingLabel = useTypingLabel(thread);
    const draft = useStoreValue(drafts, () => drafts.getDraft(thread.id));
    const outboxEntry = useStoreValue(outbox, () => outbox.state.findLast((entry) => entry.threadId === thread.id));

    const isUnread = thread.unreadCount > 0;
    const unsentPreview = isUnread ? null : getUnsentPreview(outboxEntry, draft);
    const { status, text } = typingLabel
        ? { status: typingLabel }
        : (unsentPreview ?? { text: getThreadPreview(thread, userId) });
    return (
        <AppText
            variant="small"
            color={isUnread ? 'text' : 'quiet'}
            isBold={isUnread}
            numberOfLines={1}
            style={styles.line}
        >
            {status ? (
                <AppText variant="small" color="brandText" isBold>
                    {`${status} `}
                </AppText>
            ) : null}
            {text}
        </AppText>
    );
};

const styles = StyleSheet.create({
    line: { flex: 1 },
});
