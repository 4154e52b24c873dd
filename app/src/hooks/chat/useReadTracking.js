import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useChatEngine } from '../../contexts/ChatContext';

// More unread messages than this at once come from catching up, not from a conversation in view.
const MAX_LIVE_UNREAD_COUNT = 3;

const getIsAppActive = () => focusManager.isFocused();

/**
 * Marks a thread as read when it opens, and afterwards while the member can see its end.
 * `onBacklog(firstUnreadSeq)` lets the list show a backlog from its start.
 * Returns the seq after which the "New messages" divider goes, or null.
 */
export function useReadTracking(
    { id, unreadCount, lastSeq, lastReadSeq, changeNumber },
    { timeline, isAtEnd, onBacklog },
) {
    const { threadList } = useChatEngine();
    const isAppActive = useSyncExternalStore(focusManager.subscribe, getIsAppActive);
    const isVisible = useIsFocused() && isAppActive;
    const [lastSeqAtOpening] = useState(lastSeq);
    const [divider, setDivider] = useState({ hadUnread: unreadCount > 0, seq: unreadCount > 0 ? lastReadSeq : null });

    const hasUnread = unreadCount > 0;
    const hasBacklog = unreadCount > MAX_LIVE_UNREAD_COUNT;
    if (hasUnread !== divider.hadUnread) {
        const needsDivider = hasUnread && (hasBacklog || !isVisible || !isAtEnd);
        setDivider({ hadUnread: hasUnread, seq: needsDivider ? lastReadSeq : divider.seq });
    }

    const isTimelineCurrent = timeline !== null && timeline.changeNumber >= changeNumber;
    const isRead = hasUnread && isVisible && isTimelineCurrent && (isAtEnd || lastSeq === lastSeqAtOpening);
    useEffect(() => {
        if (!isRead) {
            return;
        }
        if (hasBacklog) {
            onBacklog(lastReadSeq + 1);
        }
        threadList.markRead(id, lastSeq);
    }, [hasBacklog, id, isRead, lastReadSeq, lastSeq, onBacklog, threadList]);

    return divider.seq;
}
