import { useCallback, useEffect, useState } from 'react';
import { showErrorToast } from '../../utils/toasts';

/**
 * Holds where the message list starts, and loads that part of the thread. A target has a `key`, a `seq` (null
 * for the latest message), `isHighlighted`, and `isSettled` once its request has ended. It starts at the first unread.
 */
export function useScrollTarget(thread, sync) {
    const firstUnreadSeq = thread.unreadCount > 0 ? thread.lastReadSeq + 1 : null;
    const [target, setTarget] = useState({ key: 0, seq: firstUnreadSeq, isHighlighted: false });

    const jumpTo = useCallback(
        (seq) => setTarget(({ key }) => ({ key: key + 1, seq, isHighlighted: seq !== null })),
        [],
    );

    const { key, seq, isHighlighted } = target;
    useEffect(() => {
        const request = seq === null ? sync.loadLatest() : sync.loadAround(seq);
        request.then((error) => {
            if (error && isHighlighted) {
                showErrorToast(error);
            }
            setTarget((current) => (current.key === key ? { ...current, isSettled: true } : current));
        });
    }, [isHighlighted, key, seq, sync]);

    return { target, jumpTo };
}
