import { useEffect } from 'react';
import { noticeQueries } from '../../services/noticeService';
import { useApiList } from '../useApiList';
import { useApiQuery } from '../useApiQuery';
import { useNoticeNavigation } from './useNoticeNavigation';

/** Marks the notices that lead to the calling screen as read, for a member who reached it by another route. */
export function useMarkScreenNoticesRead() {
    const { isPathFocused, markRead } = useNoticeNavigation();
    const hasUnread = useApiQuery(noticeQueries.unreadCount, { refetchOnMount: false }).data?.count > 0;
    const { data } = useApiList(noticeQueries.list('unread'), { enabled: hasUnread });

    // A thread's read mark withdraws its message notices. Marking one notice refetches the list, which yields the next.
    const noticeId = data?.items.find(({ category, path }) => category !== 'messages' && isPathFocused(path))?.id;
    useEffect(() => {
        if (noticeId) {
            markRead(noticeId);
        }
    }, [markRead, noticeId]);
}
