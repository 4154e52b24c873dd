import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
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
export const MessageList = ({
    ref,
    thread,
    rows,
    target,
    hasNewer,
    sync,
    onAtEndChange,
    onUnfold,
    onOpenMenu,
    onShowReaders,
    onJump,
}) => {
    const [initialIndex] = useState(() => findInitialIndex(rows, target.seq));
    const followingProps = useEndFollowing(ref, {
        startsAtEnd: initialIndex === undefined,
        isEnabled: !hasNewer,
        onAtEndChange,
    });

    const { kind, canPost, othersReadSeq, blockedUserIds } = thread;
    const renderRow = useCallback(
        ({ item: row }) => {
            if (row.type !== 'message') {
                return <TimelineNote row={row} onUnfold={onUnfold} />;
            }
            const { message } = row;
            return (
                <MessageRow
                    message={message}
                    canPost={canPost}
                    isFirstOfRun={row.isFirstOfRun}
                    isLastOfRun={row.isLastOfRun}
                    showsName={kind !== 'private'}
                    isRead={message.seq <= othersReadSeq}
                    isHighlighted={target.isHighlighted && target.seq === message.seq}
                    isQuoteBlocked={blockedUserIds.includes(message.replyTo?.sender.id)}
                    onOpenMenu={onOpenMenu}
                    onShowReaders={onShowReaders}
                    onJump={onJump}
                />
            );
        },
        [blockedUserIds, canPost, kind, onJump, onOpenMenu, onShowReaders, onUnfold, othersReadSeq, target],
    );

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
