import { useNavigation } from '@react-navigation/native';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useApiList } from '../../../hooks/useApiList';
import { chatQueries } from '../../../services/chatService';
import { excludeBlockedMessages } from '../../../utils/chat/messageRows';
import { EmptyState } from '../../common/EmptyState';
import { QueryList } from '../../common/QueryList';
import { RemoteImage } from '../../common/RemoteImage';
import { Touchable } from '../../common/Touchable';

export const ThreadPhotosTab = ({ thread }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const query = useApiList(chatQueries.attachments(thread.id, 'image'));
    return (
        <QueryList
            query={query}
            items={excludeBlockedMessages(thread, query.data?.items)}
            numColumns={3}
            ItemSeparatorComponent={null}
            empty={
                <EmptyState
                    icon="images-outline"
                    title="No photos yet"
                    message="Photos sent in this chat are kept here."
                />
            }
            renderItem={({ attachment, sender }) => (
                <Touchable
                    aria-label={`Photo from ${sender.displayName}`}
                    onPress={() => navigation.navigate('Photo', { fileId: attachment.id })}
                    style={styles.cell}
                >
                    <RemoteImage path={attachment.url} style={styles.photo} />
                </Touchable>
            )}
        />
    );
};

const useStyles = createThemedStyles((colors) => ({
    cell: { padding: 3 },
    photo: { width: '100%', aspectRatio: 1, borderRadius: 12, backgroundColor: colors.outline },
}));
