import { useChatEngine } from '../../contexts/ChatContext';
import { useStoreValue } from '../../hooks/chat/useStoreValue';
import { CountBadge } from '../common/CountBadge';

const getAlertCount = ({ isMuted, hasUnreadMention, unreadCount }) =>
    isMuted ? Number(hasUnreadMention) : unreadCount;

/** The count on the Chats tab. A muted thread adds to it only when it mentions the member. */
export const UnreadBadge = ({ style }) => {
    const { threadList } = useChatEngine();
    const count = useStoreValue(threadList, () =>
        threadList.state.threads?.reduce((total, thread) => total + getAlertCount(thread), 0),
    );
    return <CountBadge count={count} style={style} />;
};
