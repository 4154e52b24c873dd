import { formatDay } from '@sevenish/core/time/format';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useApiList } from '../../../hooks/useApiList';
import { chatQueries } from '../../../services/chatService';
import { excludeBlockedMessages } from '../../../utils/chat/messageRows';
import { EmptyState } from '../../common/EmptyState';
import { QueryList } from '../../common/QueryList';
import { DocumentAttachment } from '../messages/DocumentAttachment';

export const ThreadFilesTab = ({ thread }) => {
    const styles = useStyles();
    const query = useApiList(chatQueries.attachments(thread.id, 'document'));
    return (
        <QueryList
            query={query}
            items={excludeBlockedMessages(thread, query.data?.items)}
            empty={
                <EmptyState
                    icon="document-text-outline"
                    title="No files yet"
                    message="Documents sent in this chat are kept here."
                />
            }
            renderItem={({ attachment, sender, sentAt }) => (
                <DocumentAttachment
                    file={attachment}
                    note={`${sender.displayName} · ${formatDay(sentAt)}`}
                    style={styles.card}
                />
            )}
        />
    );
};

const useStyles = createThemedStyles((colors) => ({
    card: { marginTop: 0, padding: 16, borderRadius: 16, boxShadow: colors.shadow },
}));
