import { MIN_SEARCH_LENGTH } from '@sevenish/core/chat/schemas';
import { keepPreviousData } from '@tanstack/react-query';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { MessageHitCard } from '../../components/chat/MessageHitCard';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryList } from '../../components/common/QueryList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { GUTTER } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useThread } from '../../hooks/chat/useThread';
import { useApiList } from '../../hooks/useApiList';
import { useSearch } from '../../hooks/useSearch';
import { chatQueries } from '../../services/chatService';
import { excludeBlockedMessages } from '../../utils/chat/messageRows';

export const ThreadSearchScreen = ({ route }) => {
    const styles = useStyles();
    const { threadId } = route.params;
    const thread = useThread(threadId).data;
    const { searchQuery, searchProps } = useSearch();
    const isSearching = searchQuery.length >= MIN_SEARCH_LENGTH;
    const query = useApiList(chatQueries.search(threadId, searchQuery), {
        enabled: isSearching,
        placeholderData: keepPreviousData,
        meta: { isPersisted: false },
    });

    return (
        <Screen title="Search">
            <View style={styles.bar}>
                <SearchField label="Search messages" {...searchProps} autoFocus />
            </View>
            <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.results}>
                {isSearching ? (
                    <QueryList
                        query={query}
                        items={thread ? excludeBlockedMessages(thread, query.data?.items) : []}
                        empty={
                            <EmptyState
                                icon="search-outline"
                                title="No messages found"
                                message="Try fewer or shorter words."
                            />
                        }
                        renderItem={(message) => <MessageHitCard message={message} query={searchQuery} />}
                    />
                ) : (
                    <EmptyState
                        icon="search-outline"
                        title="Find a message"
                        message="Type a word or two. Capitals and accents don't matter."
                    />
                )}
            </KeyboardAvoidingView>
        </Screen>
    );
};

const useStyles = createThemedStyles((colors) => ({
    bar: {
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderBottomWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    results: { flex: 1 },
}));
