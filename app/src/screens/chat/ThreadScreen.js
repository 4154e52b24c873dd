import { useMemo } from 'react';
import { Conversation } from '../../components/chat/Conversation';
import { ThreadTitle } from '../../components/chat/ThreadTitle';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useThread } from '../../hooks/chat/useThread';
import { useMarkScreenNoticesRead } from '../../hooks/notices/useMarkScreenNoticesRead';

/** With the optional param `seq`, the thread opens at that message. */
export const ThreadScreen = ({ navigation, route: { params } }) => {
    const { threadId } = params;
    const threadQuery = useThread(threadId);
    const thread = threadQuery.data;
    useMarkScreenNoticesRead();
    // Every navigation makes a new params object, so choosing the same search hit twice jumps twice.
    const jumpRequest = useMemo(() => (params.seq > 0 ? { seq: Number(params.seq) } : null), [params]);

    const openDetails = () => navigation.navigate('ThreadDetails', { threadId });
    const actions = [
        { icon: 'search', label: 'Search this chat', onPress: () => navigation.navigate('ThreadSearch', { threadId }) },
        { icon: 'ellipsis-vertical', label: 'Chat details', onPress: openDetails },
    ];

    return (
        <Screen
            background="card"
            title="Chat"
            titleContent={thread ? <ThreadTitle thread={thread} onPress={openDetails} /> : undefined}
            actions={thread ? actions : []}
        >
            <QueryView query={threadQuery}>
                {() => <Conversation key={threadId} thread={thread} jumpRequest={jumpRequest} />}
            </QueryView>
        </Screen>
    );
};
