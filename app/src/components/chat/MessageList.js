import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEndFollowing } from '../../hooks/chat/useEndFollowing';
import { MessageRow } from './MessageRow';
import { TimelineNote } from './TimelineNote';

// The rows left above a target, so that it is read in context.
const CONTEXT_ROW_COUNT = 1;

const getRowKey = (row) => row.key;

const getRowType = ({ type, message }) => message?.card?.kind ?? message?.attachmentType ?? type;

function findInitialIndex(rows, seq) {
    const index = seq === null ? -1 : rows.findIndex((row) => row.seq >= seq);
    return index === -1 ? undefined : Math.max(0, index - CONTEXT_ROW_COUNT);
}

/** Starts at `target` (see useScrollTarget), so its parent mounts a new list for each target. */
export const MessageList = ({ ref, thread, rows, target, hasNewer, sync, onAtEndChange, onUnfold, ...rowHandlers }) => {
    const [initialIndex] = useState(() => findInitialIndex(rows, target.seq));
    const followingProps = useEndFollowing(ref, {
        startsAtEnd: initialIndex === undefined,
        isEnabled: !hasNewer,
        onAtEndChange,
    });

    const renderRow = ({ item: row }) => {
        if (row.type !== 'message') {
            return <TimelineNote row={row} onUnfold={onUnfold} />;
        }
        const { message } = row;
        return (
            <MessageRow
                message={message}
                canPost={thread.canPost}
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
            maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
            onStartReached={() => sync.loadOlder()}
            onStartReachedThreshold={1}
            onEndReached={hasNewer ? () => sync.loadNewer() : undefined}
            {...followingProps}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingBottom: 8 },
});
