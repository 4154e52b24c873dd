import { getMessagePreview } from '@sevenish/core/chat/previews';
import { useMe } from '../../../contexts/MeContext';
import { useMessageMutation } from '../../../hooks/chat/useChatMutations';
import { useMessageActions } from '../../../hooks/chat/useMessageActions';
import { setReaction } from '../../../services/chatService';
import { ActionSheet } from '../../common/ActionSheet';
import { Quote } from '../../common/Quote';
import { ReactionPicker } from './ReactionPicker';

export const MessageMenuSheet = ({ isOpen, message, onClose, ...actionOptions }) => {
    const { id: userId } = useMe();
    const actions = useMessageActions({ message, ...actionOptions });
    const reactionMutation = useMessageMutation(setReaction);
    const ownEmoji = message.reactions.find(({ userIds }) => userIds.includes(userId))?.emoji;

    const changeReaction = (emoji) => {
        onClose();
        reactionMutation.mutate({ messageId: message.id, emoji });
    };

    return (
        <ActionSheet
            isOpen={isOpen}
            title={message.senderId === userId ? 'Your message' : message.sender.displayName}
            actions={actions}
            onClose={onClose}
        >
            <Quote text={getMessagePreview(message)} />
            {message.outboxEntry || message.deletedAt ? null : (
                <ReactionPicker value={ownEmoji} onChange={changeReaction} />
            )}
        </ActionSheet>
    );
};
