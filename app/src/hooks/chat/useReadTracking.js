import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useChatEngine } from '../../contexts/ChatContext';

const getIsAppActive = () => focusManager.isFocused();

/**
 * Marks a thread as read when it opens, and afterwards while the member can see its end.
 * Returns the seq after which the "New messages" divider goes, or null.
 */
export function useReadTracking({ id, unreadCount, lastSeq, lastReadSeq, changeNumber }, { timeline, isAtEnd }) {
    const { threadList } = useChatEngine();
    const isAppActive = useSyncExternalStore(focusManager.subscribe, getIsAppActive);
    const isVisible = useIsFocused() && isAppActive;
    const [lastSeqAtOpening] = useState(lastSeq);
    const [divider, setDivider] = useState({ hadUnread: unreadCount > 0, seq: unreadCount > 0 ? lastReadSeq : null });

    const hasUnread = unreadCount > 0;
    if (hasUnread !== divider.hadUnread) {
        // A single message that arrives in view needs no divider. Several at once come from catching up.
        const needsDivider = hasUnread && (unreadCount > 1 || !isVisible || !isAtEnd);
        setDivider({ hadUnread: hasUnread, seq: needsDivider ? lastReadSeq : divider.seq });
    }

    const isTimelineCurrent = timeline !== null && timeline.changeNumber >= changeNumber;
    const isRead = hasUnread && isVisible && isTimelineCurrent && (isAtEnd || lastSeq === lastSeqAtOpening);
    useEffect(() => {
        if (isRead) {
            threadList.markRead(id, lastSeq);
        }
    }, [id, isRead, lastSeq, threadList]);

    return divider.seq;
}
