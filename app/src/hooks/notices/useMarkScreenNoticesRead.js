import { useEffect, useEffectEvent } from 'react';
import { noticeQueries } from '../../services/noticeService';
import { useApiList } from '../useApiList';
import { useApiQuery } from '../useApiQuery';
import { useNoticeNavigation } from './useNoticeNavigation';

/** Marks the notices that lead to the calling screen as read, for a member who reached it by another route. */
export function useMarkScreenNoticesRead() {
    const { isPathFocused, markRead } = useNoticeNavigation();
    const hasUnread = useApiQuery(noticeQueries.unreadCount, { refetchOnMount: false }).data?.count > 0;
    const { data, dataUpdatedAt } = useApiList(noticeQueries.list('unread'), { enabled: hasUnread });

    const markMatchingNotices = useEffectEvent(() => {
        for (const { id, category, path } of data?.items ?? []) {
            // A thread's read mark already withdraws its message notices.
            if (category !== 'messages' && isPathFocused(path)) {
                markRead(id);
            }
        }
    });

    // Runs after every fetch, so that a request that failed offline is repeated on reconnect.
    useEffect(() => markMatchingNotices(), [dataUpdatedAt]);
}
