import { getPlainText } from '@sevenish/core/chat/mentions';
import { messageBodySchema } from '@sevenish/core/chat/schemas';
import { useRef, useState } from 'react';
import { useChatEngine } from '../../contexts/ChatContext';
import { EMPTY_DRAFT } from '../../services/chat/Drafts';
import { editMessage } from '../../services/chatService';
import { completeMention, encodeMentions, findOpenMention } from '../../utils/chat/mentionInput';
import { showErrorToast } from '../../utils/toasts';
import { useMessageMutation } from './useChatMutations';
import { useStoreValue } from './useStoreValue';

/** Returns the thread's stored draft or, while `editedMessage` is set, a temporary one that leaves it untouched. */
function useDraft(threadId, editedMessage) {
    const { drafts } = useChatEngine();
    const storedDraft = useStoreValue(drafts, () => drafts.getDraft(threadId));
    const [edit, setEdit] = useState(null);
    if (!editedMessage) {
        return [storedDraft, (changes) => drafts.updateDraft(threadId, changes)];
    }
    const initialDraft = { ...EMPTY_DRAFT, text: getPlainText(editedMessage), mentions: editedMessage.mentions };
    const draft = edit?.message === editedMessage ? edit.draft : initialDraft;
    return [draft, (changes) => setEdit({ message: editedMessage, draft: { ...draft, ...changes } })];
}

export function useComposer({ threadId, editedMessage, onEditEnd, onSend }) {
    const { drafts, outbox, typing } = useChatEngine();
    const [draft, updateDraft] = useDraft(threadId, editedMessage);
    const [file, setFile] = useState(null);
    const [openMention, setOpenMention] = useState(null);
    const editMutation = useMessageMutation(editMessage);
    // A ref, because a second tap can arrive before a state change has rendered.
    const isSavingRef = useRef(false);

    const body = encodeMentions(draft);
    const errorMessage = messageBodySchema.safeParse(body).error?.issues[0].message;
    const hasAttachment = Boolean(editedMessage ? editedMessage.attachment : file);
    const canSubmit = !errorMessage && (body !== '' || hasAttachment);

    const sendMessage = async () => {
        isSavingRef.current = true;
        try {
            await outbox.addEntry({ threadId, body, file, mentions: draft.mentions, replyTo: draft.replyTo });
            // What was typed during the save starts the next message.
            updateDraft({ ...EMPTY_DRAFT, text: drafts.getDraft(threadId).text.slice(draft.text.length) });
            setFile(null);
            onSend();
        } catch {
            showErrorToast({ message: "We couldn't save your message on this device. Free some space and try again." });
        }
        isSavingRef.current = false;
    };

    return {
        draft,
        file,
        setFile,
        openMention,
        errorMessage,
        canSubmit,
        isSubmitting: editMutation.isPending,
        cancelReply: () => updateDraft({ replyTo: null }),
        changeText(text) {
            setOpenMention(findOpenMention(draft.text, text));
            updateDraft({ text });
            if (text && !editedMessage) {
                typing.announceTyping(threadId);
            }
        },
        addMention(person) {
            updateDraft({
                text: completeMention(draft.text, openMention, person),
                mentions: [person, ...draft.mentions],
            });
            setOpenMention(null);
        },
        submitDraft() {
            if (!canSubmit || isSavingRef.current) {
                return;
            }
            setOpenMention(null);
            if (editedMessage) {
                editMutation.mutate({ messageId: editedMessage.id, body }, { onSuccess: onEditEnd });
            } else {
                sendMessage();
            }
        },
    };
}
