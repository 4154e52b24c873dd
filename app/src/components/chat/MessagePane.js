import { useEffect } from 'react';
import { useMessageRows } from '../../hooks/chat/useMessageRows';
import { hasMessage } from '../../services/chat/timeline';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { MessageList } from './MessageList';

const MAX_PRELOADED_MESSAGE_COUNT = 1000;

/** The messages of a thread or their placeholder. It reads the outbox itself, so that a send renders only this part. */
export const MessagePane = ({ thread, timelineState, unreadAfterSeq, target, ...listProps }) => {
    const { timeline, sync, error, hasOlder, hasNewer } = timelineState;
    const { rows, unfoldMessages } = useMessageRows(thread, timelineState, unreadAfterSeq);

    // A page of folded or hidden lines adds no height, so no scroll would ask for the page before it.
    const messages = timeline?.messages ?? [];
    const startsCollapsed = rows[0]?.type === 'folded' || messages[0]?.kind === 'hidden';
    const needsOlderPage = hasOlder && startsCollapsed && messages.length < MAX_PRELOADED_MESSAGE_COUNT;
    useEffect(() => {
        if (needsOlderPage) {
            sync.loadOlder();
        }
    }, [messages.length, needsOlderPage, sync]);

    const hasTarget = timeline !== null && (target.seq === null ? !hasNewer : hasMessage(timeline, target.seq));
    const isLoading = !hasTarget && !target.isSettled;
    if (isLoading || rows.length === 0) {
        const isLoaded = !isLoading && timeline !== null;
        return <ConversationPlaceholder thread={thread} isLoaded={isLoaded} error={error} sync={sync} />;
    }
    return (
        <MessageList
            key={target.key}
            thread={thread}
            rows={rows}
            target={target}
            hasNewer={hasNewer}
            sync={sync}
            onUnfold={unfoldMessages}
            {...listProps}
        />
    );
};
