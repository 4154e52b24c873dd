import { foldText } from '@sevenish/core/common/text';
import { useCallback, useState } from 'react';
import { ThreadCard } from '../../components/chat/ThreadCard';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryList } from '../../components/common/QueryList';
import { SearchField } from '../../components/common/SearchField';
import { Tabs } from '../../components/common/Tabs';
import { PermissionBanner } from '../../components/notices/PermissionBanner';
import { TabScreen } from '../../components/notices/TabScreen';
import { useThreads } from '../../hooks/chat/useThreads';

const FILTERS = [
    { value: 'all', label: 'All', matches: () => true },
    {
        value: 'unread',
        label: 'Unread',
        matches: (thread) => thread.unreadCount > 0,
        emptyTitle: "You're all caught up",
    },
    {
        value: 'private',
        label: 'Private',
        matches: (thread) => thread.kind === 'private',
        emptyTitle: 'No private chats yet',
    },
    {
        value: 'group',
        label: 'Group',
        matches: (thread) => thread.kind !== 'private',
        emptyTitle: 'No group chats yet',
    },
];

export const ChatsScreen = ({ navigation }) => {
    const query = useThreads();
    const [filterValue, setFilterValue] = useState('all');
    const [searchText, setSearchText] = useState('');
    const openThread = useCallback((threadId) => navigation.navigate('Thread', { threadId }), [navigation]);

    const threads = query.data?.items ?? [];
    const filter = FILTERS.find(({ value }) => value === filterValue);
    const searchKey = foldText(searchText);
    const shownThreads = threads.filter(
        (thread) => filter.matches(thread) && (!searchKey || foldText(thread.title).includes(searchKey)),
    );

    const showAllThreads = () => {
        setFilterValue('all');
        setSearchText('');
    };

    const hasThreads = threads.length > 0;
    const emptyState = hasThreads ? (
        <EmptyState
            icon="chatbubbles-outline"
            title={searchKey ? 'No chat has that name' : filter.emptyTitle}
            action={{ label: 'Show all chats', variant: 'tinted', onPress: showAllThreads }}
        />
    ) : (
        <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet"
            message="Bond with someone nearby or join a group, and the conversation starts here."
            action={{ label: 'Find people', icon: 'compass-outline', onPress: () => navigation.navigate('Discover') }}
        />
    );

    return (
        <TabScreen title="Chats">
            {hasThreads ? <Tabs tabs={FILTERS} value={filterValue} onChange={setFilterValue} /> : null}
            {hasThreads ? <PermissionBanner /> : null}
            <QueryList
                query={query}
                items={shownThreads}
                header={
                    hasThreads ? <SearchField label="Search chats" value={searchText} onChange={setSearchText} /> : null
                }
                empty={emptyState}
                renderItem={(thread) => <ThreadCard thread={thread} onPress={openThread} />}
            />
        </TabScreen>
    );
};
