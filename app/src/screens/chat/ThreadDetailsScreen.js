import { useState } from 'react';
import { ThreadFilesTab } from '../../components/chat/details/ThreadFilesTab';
import { ThreadMembersTab } from '../../components/chat/details/ThreadMembersTab';
import { ThreadPhotosTab } from '../../components/chat/details/ThreadPhotosTab';
import { ThreadPinsTab } from '../../components/chat/details/ThreadPinsTab';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Tabs } from '../../components/common/Tabs';
import { useThread } from '../../hooks/chat/useThread';

const TABS = [
    { value: 'about', label: 'About', Content: ThreadMembersTab },
    { value: 'photos', label: 'Photos', Content: ThreadPhotosTab },
    { value: 'files', label: 'Files', Content: ThreadFilesTab },
    { value: 'pinned', label: 'Pinned', Content: ThreadPinsTab },
];

export const ThreadDetailsScreen = ({ route }) => {
    const threadQuery = useThread(route.params.threadId);
    const [tabValue, setTabValue] = useState('about');
    const { Content } = TABS.find((tab) => tab.value === tabValue);
    return (
        <Screen title="Chat details">
            <Tabs tabs={TABS} value={tabValue} onChange={setTabValue} />
            <QueryView query={threadQuery}>{(thread) => <Content thread={thread} />}</QueryView>
        </Screen>
    );
};
