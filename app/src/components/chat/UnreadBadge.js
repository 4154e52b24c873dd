import { sumValues } from '@sevenish/core/common/collections';
import { useChatEngine } from '../../contexts/ChatContext';
import { useStoreValue } from '../../hooks/chat/useStoreValue';
import { CountBadge } from '../common/CountBadge';

const getAlertCount = ({ isMuted, hasUnreadMention, unreadCount }) =>
    isMuted ? Number(hasUnreadMention) : unreadCount;

/** The count on the Chats tab. A muted thread adds to it only when it mentions the member. */
export const UnreadBadge = ({ style }) => {
    const { threadList } = useChatEngine();
    const count = useStoreValue(threadList, () => sumValues(threadList.state.threads ?? [], getAlertCount));
    return <CountBadge count={count} style={style} />;
};
