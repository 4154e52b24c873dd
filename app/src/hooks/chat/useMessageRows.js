import { useCallback, useMemo, useState } from 'react';
import { useChatEngine } from '../../contexts/ChatContext';
import { useMe } from '../../contexts/MeContext';
import { buildMessageRows, toPendingMessage } from '../../utils/chat/messageRows';
import { useStoreValue } from './useStoreValue';

/** Returns the rows of the timeline followed by the thread's outbox, and a function that unfolds a folded row. */
export function useMessageRows({ id, blockedUserIds }, { timeline, hasOlder, hasNewer }, unreadAfterSeq) {
    const me = useMe();
    const outboxEntries = useStoreValue(useChatEngine().outbox);
    const [unfoldedSeqs, setUnfoldedSeqs] = useState([]);

    const rows = useMemo(() => {
        const storedMessages = timeline?.messages ?? [];
        const isPending = (entry) =>
            entry.threadId === id && storedMessages.every((message) => message.clientId !== entry.clientId);
        const pendingMessages = hasNewer
            ? []
            : outboxEntries.filter(isPending).map((entry) => toPendingMessage(entry, me));
        const options = { userId: me.id, blockedUserIds, unfoldedSeqs, unreadAfterSeq, hasOlder };
        return buildMessageRows([...storedMessages, ...pendingMessages], options);
    }, [blockedUserIds, hasNewer, hasOlder, id, me, outboxEntries, timeline, unfoldedSeqs, unreadAfterSeq]);

    const unfoldMessages = useCallback((seqs) => setUnfoldedSeqs((current) => [...current, ...seqs]), []);
    return { rows, unfoldMessages };
}
