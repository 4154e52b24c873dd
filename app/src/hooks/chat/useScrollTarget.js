import { SECOND_MS } from '@sevenish/core/common/durations';
import { useCallback, useEffect, useState } from 'react';
import { showErrorToast } from '../../utils/toasts';

const HIGHLIGHT_DURATION_MS = 3 * SECOND_MS;

/**
 * Holds where the message list starts, and loads that part of the thread. A target has a `key`, a `seq` (null for
 * the latest message), `isHighlighted`, and `isSettled` once its request has ended. The first is the first unread.
 */
export function useScrollTarget(thread, sync) {
    const [target, setTarget] = useState({ key: 0, seq: thread.unreadCount > 0 ? thread.lastReadSeq + 1 : null });
    const { key, seq, isRequested, isSettled } = target;

    useEffect(() => {
        const request = seq === null ? sync.loadLatest() : sync.loadAround(seq);
        request.then((error) => {
            if (error && isRequested) {
                showErrorToast(error);
            }
            setTarget((current) => (current.key === key ? { ...current, isSettled: true } : current));
        });
    }, [isRequested, key, seq, sync]);

    useEffect(() => {
        const clearHighlight = () => setTarget((current) => ({ ...current, isHighlighted: false }));
        const timer = isRequested && isSettled ? setTimeout(clearHighlight, HIGHLIGHT_DURATION_MS) : null;
        return () => clearTimeout(timer);
    }, [isRequested, isSettled, key]);

    const jumpTo = useCallback(
        (nextSeq) =>
            setTarget((current) => ({
                key: current.key + 1,
                seq: nextSeq,
                isRequested: true,
                isHighlighted: nextSeq !== null,
            })),
        [],
    );

    const showFirstUnread = useCallback(
        (nextSeq) =>
            setTarget((current) =>
                current.seq === nextSeq || current.isHighlighted ? current : { key: current.key + 1, seq: nextSeq },
            ),
        [],
    );

    return { target, jumpTo, showFirstUnread };
}
