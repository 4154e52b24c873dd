import { useNavigation } from '@react-navigation/native';
import { getPlainText } from '@sevenish/core/chat/mentions';
import { canDeleteMessage, canPinMessages } from '@sevenish/core/chat/permissions';
import { setStringAsync } from 'expo-clipboard';
import { useChatEngine } from '../../contexts/ChatContext';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useMe } from '../../contexts/MeContext';
import { deleteMessage, setMessagePinned } from '../../services/chatService';
import { showSuccessToast } from '../../utils/toasts';
import { useMessageMutation } from './useChatMutations';

/** Returns the ActionSheet entries that the member has for `message`, which may still be in the outbox. */
export function useMessageActions({ thread, message, onReply, onEdit, onShowReaders }) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { id: userId } = useMe();
    const { outbox } = useChatEngine();
    const deleteMutation = useMessageMutation(deleteMessage);
    const pinMutation = useMessageMutation(setMessagePinned);
    const { id: messageId, clientId, outboxEntry } = message;
    const isOwn = message.senderId === userId;

    const copyText = async () => {
        await setStringAsync(getPlainText(message));
        showSuccessToast('Copied.');
    };

    const createDeleteAction = (consequence, runDeletion) => ({
        icon: 'trash-outline',
        title: 'Delete',
        isDestructive: true,
        async onPress() {
            if (await confirm({ title: 'Delete this message?', message: consequence, confirmLabel: 'Delete' })) {
                runDeletion();
            }
        },
    });

    const copyAction = message.body !== '' && { icon: 'copy-outline', title: 'Copy', onPress: copyText };
    const reportAction = !isOwn && {
        icon: 'flag-outline',
        title: 'Report',
        onPress: () => navigation.navigate('Report', { targetKind: 'message', targetId: messageId }),
    };
    if (message.deletedAt) {
        return [reportAction];
    }
    if (outboxEntry) {
        return [
            outboxEntry.errorMessage && {
                icon: 'refresh',
                title: 'Try again',
                onPress: () => outbox.retryEntry(clientId),
            },
            copyAction,
            createDeleteAction("It hasn't been sent yet.", () => outbox.removeEntry(clientId)),
        ];
    }
    return [
        thread.canPost && { icon: 'arrow-undo-outline', title: 'Reply', onPress: onReply },
        copyAction,
        isOwn && thread.canPost && !message.card && { icon: 'create-outline', title: 'Edit', onPress: onEdit },
        canPinMessages(thread) && {
            icon: 'pin-outline',
            title: message.pinnedAt ? 'Unpin' : 'Pin',
            onPress: () => pinMutation.mutate({ messageId, isPinned: !message.pinnedAt }),
        },
        { icon: 'checkmark-done', title: 'Read by', onPress: onShowReaders },
        reportAction,
        canDeleteMessage(thread, message, userId) &&
            createDeleteAction('It will be removed for everyone in this chat.', () =>
                deleteMutation.mutate({ messageId }),
            ),
    ];
}
