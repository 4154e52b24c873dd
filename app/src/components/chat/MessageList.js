import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MessageRow } from './MessageRow';
import { TimelineNote } from './TimelineNote';

// Within this fraction of a screen from the end, the list follows new messages.
const END_THRESHOLD = 0.25;
// The rows left above a target, so that it is read in context.
const CONTEXT_ROW_COUNT = 1;

const getRowKey = (row) => row.key;

const getRowType = ({ type, message }) => message?.card?.kind ?? message?.attachmentType ?? type;

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }) =>
    contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + END_THRESHOLD);

function findInitialIndex(rows, seq) {
    const index = seq === null ? -1 : rows.findIndex((row) => row.seq >= seq);
    return index === -1 ? undefined : Math.max(0, index - CONTEXT_ROW_COUNT);
}

/** Starts at `target` (see useScrollTarget), so its parent mounts a new list for each target. */
export const MessageList = ({ ref, thread, rows, target, hasNewer, sync, onAtEndChange, onUnfold, ...rowHandlers }) => {
    const [initialIndex] = useState(() => findInitialIndex(rows, target.seq));

    const renderRow = ({ item: row }) => {
        if (row.type !== 'message') {
            return <TimelineNote row={row} onUnfold={onUnfold} />;
        }
        const { message } = row;
        return (
            <MessageRow
                message={message}
                cardThread={message.card ? thread : null}
                isFirstOfRun={row.isFirstOfRun}
                isLastOfRun={row.isLastOfRun}
                showsName={thread.kind !== 'private'}
                isRead={message.seq <= thread.othersReadSeq}
                isHighlighted={target.isHighlighted && target.seq === message.seq}
                isQuoteBlocked={thread.blockedUserIds.includes(message.replyTo?.sender.id)}
                {...rowHandlers}
            />
        );
    };

    return (
        <FlashList
            ref={ref}
            data={rows}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            renderItem={renderRow}
            initialScrollIndex={initialIndex}
            maintainVisibleContentPosition={{
                startRenderingFromBottom: true,
                autoscrollToBottomThreshold: hasNewer ? undefined : END_THRESHOLD,
                // During an animation the list is away from its end, so it would stop following a burst.
                animateAutoScrollToBottom: false,
            }}
            onStartReached={() => sync.loadOlder()}
            onStartReachedThreshold={1}
            onEndReached={hasNewer ? () => sync.loadNewer() : undefined}
            onScroll={({ nativeEvent }) => onAtEndChange(isNearEnd(nativeEvent))}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingBottom: 8 },
});
