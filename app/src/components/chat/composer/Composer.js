import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { usePlatform } from '../../../contexts/PlatformContext';
import { createThemedStyles, useTheme } from '../../../contexts/ThemeContext';
import { useComposer } from '../../../hooks/chat/useComposer';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { ComposerFile } from './ComposerFile';
import { ComposerSubject } from './ComposerSubject';
import { ComposerTray } from './ComposerTray';
import { MentionSuggestions } from './MentionSuggestions';

// A closing sheet hands the focus back to its opener, so the field takes it afterwards.
const FOCUS_DELAY_MS = 350;

export const Composer = ({ thread, editedMessage, onEditEnd, onSend }) => {
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    const { MessageInput } = usePlatform();
    const inputRef = useRef(null);
    const [isTrayOpen, setIsTrayOpen] = useState(false);
    const composer = useComposer({ threadId: thread.id, editedMessage, onEditEnd, onSend });
    const { draft, file, openMention } = composer;

    const subjectId = (editedMessage ?? draft.replyTo)?.id;
    useEffect(() => {
        const timer = subjectId && setTimeout(() => inputRef.current.focus(), FOCUS_DELAY_MS);
        return () => clearTimeout(timer);
    }, [subjectId]);

    const toggleTray = () => {
        Keyboard.dismiss();
        setIsTrayOpen(!isTrayOpen);
    };

    return (
        <View style={styles.composer}>
            {openMention ? (
                <MentionSuggestions thread={thread} query={openMention.query} onSelect={composer.addMention} />
            ) : null}
            {editedMessage ? (
                <ComposerSubject
                    title="Editing"
                    message={editedMessage}
                    cancelLabel="Cancel edit"
                    onCancel={onEditEnd}
                />
            ) : null}
            {draft.replyTo ? (
                <ComposerSubject
                    title={`Replying to ${draft.replyTo.sender.displayName}`}
                    message={draft.replyTo}
                    cancelLabel="Cancel reply"
                    onCancel={composer.cancelReply}
                />
            ) : null}
            {file && !editedMessage ? <ComposerFile file={file} onRemove={() => composer.setFile(null)} /> : null}
            {composer.errorMessage ? (
                <AppText role="alert" variant="small" color="bad" isCentered>
                    {composer.errorMessage}
                </AppText>
            ) : null}
            <View style={styles.capsule}>
                <IconButton
                    icon={isTrayOpen ? 'close' : 'add'}
                    label="Add to message"
                    variant="tinted"
                    aria-expanded={isTrayOpen}
                    disabled={Boolean(editedMessage)}
                    onPress={toggleTray}
                />
                <MessageInput
                    ref={inputRef}
                    aria-label="Message"
                    placeholder={file ? 'Add a caption' : 'Message'}
                    value={draft.text}
                    onChangeText={composer.changeText}
                    onFocus={() => setIsTrayOpen(false)}
                    onSendKey={composer.submitDraft}
                    placeholderTextColor={colors.quiet}
                    cursorColor={colors.brand}
                    keyboardAppearance={isDark ? 'dark' : 'light'}
                    style={styles.input}
                />
                <IconButton
                    icon={editedMessage ? 'checkmark' : 'send'}
                    label={editedMessage ? 'Save edit' : 'Send'}
                    variant="gradient"
                    disabled={!composer.canSubmit}
                    isBusy={composer.isSubmitting}
                    onPress={composer.submitDraft}
                    // In a browser, the click would take the focus from the field.
                    onMouseDown={(event) => event.preventDefault()}
                />
            </View>
            {isTrayOpen ? (
                <ComposerTray thread={thread} onPickFile={composer.setFile} onClose={() => setIsTrayOpen(false)} />
            ) : null}
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    composer: { gap: 8, padding: 8, borderTopWidth: 1, borderColor: colors.outline },
    capsule: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: 8,
        padding: 4,
        borderRadius: 26,
        backgroundColor: colors.bubble,
    },
    input: {
        flex: 1,
        minWidth: 0,
        maxHeight: 132,
        paddingTop: 11,
        paddingBottom: 11,
        fontSize: 16,
        lineHeight: 22,
        color: colors.text,
    },
}));
