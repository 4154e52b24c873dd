import { UnreadBadge } from '../../components/chat/UnreadBadge';
import { ChatProvider } from '../../contexts/ChatContext';
import { deferComponent } from '../deferComponent';

export const chatNavigation = {
    providers: [ChatProvider],
    tabs: [
        {
            name: 'Chats',
            path: 'chats',
            icon: 'chatbubbles',
            component: deferComponent('ChatsScreen'),
            Badge: UnreadBadge,
        },
    ],
    memberRoutes: [
        { name: 'Thread', path: 'threads/:threadId', component: deferComponent('ThreadScreen') },
        { name: 'ThreadDetails', path: 'threads/:threadId/details', component: deferComponent('ThreadDetailsScreen') },
        { name: 'ThreadSearch', path: 'threads/:threadId/search', component: deferComponent('ThreadSearchScreen') },
        { name: 'Photo', path: 'photos/:fileId', component: deferComponent('PhotoScreen') },
    ],
};
