import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';

/** The loading, error or empty state of a thread. It scrolls, as the keyboard can leave it little room. */
export const ConversationPlaceholder = ({ thread, isLoaded, error, sync }) => (
    <ScrollView contentContainerStyle={styles.content}>
        <QueryView query={{ data: isLoaded ? thread : undefined, error, refetch: () => sync.catchUp() }}>
            {() => (
                <EmptyState
                    icon="chatbubbles-outline"
                    title="No messages yet"
                    message={thread.canPost ? 'Say hello, or tap the plus to suggest a time and place.' : null}
                />
            )}
        </QueryView>
    </ScrollView>
);

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
