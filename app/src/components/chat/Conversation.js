import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useChatEngine } from '../../contexts/ChatContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useReadTracking } from '../../hooks/chat/useReadTracking';
import { useScrollTarget } from '../../hooks/chat/useScrollTarget';
import { useTimeline } from '../../hooks/chat/useTimeline';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { Composer } from './composer/Composer';
import { MessagePane } from './MessagePane';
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
    const { timeline, sync, hasNewer } = timelineState;
    const isAtEnd = isScrolledToEnd && !hasNewer;
    const { target, jumpTo, showFirstUnread } = useScrollTarget(thread, sync);
    const unreadAfterSeq = useReadTracking(thread, { timeline, isAtEnd, onBacklog: showFirstUnread });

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

    return (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.conversation}>
            <ThreadBars thread={thread} onJump={jumpTo} />
            <View style={styles.filling}>
                <MessagePane
                    ref={listRef}
                    thread={thread}
                    timelineState={timelineState}
                    unreadAfterSeq={unreadAfterSeq}
                    target={target}
                    onAtEndChange={setIsScrolledToEnd}
                    onOpenMenu={openMenu}
                    onShowReaders={showReaders}
                    onJump={jumpTo}
                />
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
