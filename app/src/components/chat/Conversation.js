import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useChatEngine } from '../../contexts/ChatContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useMessageRows } from '../../hooks/chat/useMessageRows';
import { useReadTracking } from '../../hooks/chat/useReadTracking';
import { useScrollTarget } from '../../hooks/chat/useScrollTarget';
import { useTimeline } from '../../hooks/chat/useTimeline';
import { hasMessage } from '../../services/chat/timeline';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { Composer } from './composer/Composer';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { MessageList } from './MessageList';
import { MessageMenuSheet } from './messages/MessageMenuSheet';
import { ReadersSheet } from './messages/ReadersSheet';
import { ThreadBars } from './ThreadBars';

/** The body of the thread screen. Each new `jumpRequest` (`{ seq }`) moves the list to that message. */
export const Conversation = ({ thread, jumpRequest }) => {
    const styles = useStyles();
    const { drafts } = useChatEngine();
    const listRef = useRef(null);
    const [isScrolledToEnd, setIsScrolledToEnd] = useState(true);
    const [editedMessage, setEditedMessage] = useState(null);
    // The message stays set while its sheet slides away.
    const [sheet, setSheet] = useState({ name: null, message: null });

    const timelineState = useTimeline(thread.id);
    const { timeline, sync, error, hasNewer } = timelineState;
    const isAtEnd = isScrolledToEnd && !hasNewer;
    const { target, jumpTo, showFirstUnread } = useScrollTarget(thread, sync);
    const unreadAfterSeq = useReadTracking(thread, { timeline, isAtEnd, onBacklog: showFirstUnread });
    const { rows, unfoldMessages } = useMessageRows(thread, timelineState, unreadAfterSeq);

    useEffect(() => {
        if (jumpRequest) {
            jumpTo(jumpRequest.seq);
        }
    }, [jumpRequest, jumpTo]);

    const openMenu = useCallback((message) => setSheet({ name: 'menu', message }), []);
    const showReaders = useCallback((message) => setSheet({ name: 'readers', message }), []);
    const closeSheet = () => setSheet((current) => ({ ...current, name: null }));

    const showLatest = () => {
        setIsScrolledToEnd(true);
        if (hasNewer) {
            jumpTo(null);
        } else {
            listRef.current?.scrollToEnd({ animated: false });
        }
    };

    const hasTarget = timeline !== null && (target.seq === null ? !hasNewer : hasMessage(timeline, target.seq));
    const isLoading = !hasTarget && !target.isSettled;
    return (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.conversation}>
            <ThreadBars thread={thread} onJump={jumpTo} />
            <View style={styles.filling}>
                {isLoading || rows.length === 0 ? (
                    <ConversationPlaceholder
                        thread={thread}
                        isLoaded={!isLoading && timeline !== null}
                        error={error}
                        sync={sync}
                    />
                ) : (
                    <MessageList
                        key={target.key}
                        ref={listRef}
                        thread={thread}
                        rows={rows}
                        target={target}
                        hasNewer={hasNewer}
                        sync={sync}
                        onAtEndChange={setIsScrolledToEnd}
                        onUnfold={unfoldMessages}
                        onOpenMenu={openMenu}
                        onShowReaders={showReaders}
                        onJump={jumpTo}
                    />
                )}
                {isAtEnd ? null : (
                    <IconButton
                        icon="chevron-down"
                        label="Jump to latest"
                        count={thread.unreadCount}
                        onPress={showLatest}
                        style={styles.jumpButton}
                    />
                )}
            </View>
            {thread.canPost ? (
                <Composer
                    thread={thread}
                    editedMessage={editedMessage}
                    onEditEnd={() => setEditedMessage(null)}
                    onSend={showLatest}
                />
            ) : (
                <Banner isFlush icon="lock-closed-outline" color="quiet" message={thread.postingRestriction} />
            )}
            {sheet.message ? (
                <>
                    <MessageMenuSheet
                        isOpen={sheet.name === 'menu'}
                        thread={thread}
                        message={sheet.message}
                        onClose={closeSheet}
                        onReply={() => {
                            setEditedMessage(null);
                            drafts.updateDraft(thread.id, { replyTo: sheet.message });
                        }}
                        onEdit={() => setEditedMessage(sheet.message)}
                        onShowReaders={() => showReaders(sheet.message)}
                    />
                    <ReadersSheet isOpen={sheet.name === 'readers'} message={sheet.message} onClose={closeSheet} />
                </>
            ) : null}
        </KeyboardAvoidingView>
    );
};

const useStyles = createThemedStyles((colors) => ({
    conversation: { flex: 1, borderTopWidth: 1, borderColor: colors.outline },
    filling: { flex: 1 },
    jumpButton: {
        position: 'absolute',
        right: 12,
        bottom: 12,
        borderWidth: 1,
        borderRadius: 22,
        borderColor: colors.outline,
        backgroundColor: colors.card,
        boxShadow: colors.shadow,
    },
}));
