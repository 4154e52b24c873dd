import { useMessageRows } from '../../hooks/chat/useMessageRows';
import { hasMessage } from '../../services/chat/timeline';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { MessageList } from './MessageList';

/** The messages of a thread or their placeholder. It reads the outbox itself, so that a send renders only this part. */
export const MessagePane = ({ thread, timelineState, unreadAfterSeq, target, ...listProps }) => {
    const { timeline, sync, error, hasNewer } = timelineState;
    const { rows, unfoldMessages } = useMessageRows(thread, timelineState, unreadAfterSeq);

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
