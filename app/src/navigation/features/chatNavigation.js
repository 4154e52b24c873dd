import { UnreadBadge } from '../../components/chat/UnreadBadge';
import { ChatProvider } from '../../contexts/ChatContext';
import { ChatsScreen } from '../../screens/chat/ChatsScreen';
import { PhotoScreen } from '../../screens/chat/PhotoScreen';
import { ThreadDetailsScreen } from '../../screens/chat/ThreadDetailsScreen';
import { ThreadScreen } from '../../screens/chat/ThreadScreen';
import { ThreadSearchScreen } from '../../screens/chat/ThreadSearchScreen';

export const chatNavigation = {
    providers: [ChatProvider],
    tabs: [{ name: 'Chats', path: 'chats', icon: 'chatbubbles', component: ChatsScreen, Badge: UnreadBadge }],
    memberRoutes: [
        { name: 'Thread', path: 'threads/:threadId', component: ThreadScreen },
        { name: 'ThreadDetails', path: 'threads/:threadId/details', component: ThreadDetailsScreen },
        { name: 'ThreadSearch', path: 'threads/:threadId/search', component: ThreadSearchScreen },
        { name: 'Photo', path: 'photos/:fileId', component: PhotoScreen },
    ],
};
