import { getMessagePreview } from '@sevenish/core/chat/previews';
import { useApiQuery } from '../../hooks/useApiQuery';
import { chatQueries } from '../../services/chatService';
import { excludeBlockedMessages } from '../../utils/chat/messageRows';
import { JumpBar } from './JumpBar';

export const PinnedBar = ({ thread, onJump }) => {
    const pins = excludeBlockedMessages(thread, useApiQuery(chatQueries.pins(thread.id)).data?.items);
    const items = pins.map((message) => ({ seq: message.seq, text: getMessagePreview(message) }));
    return <JumpBar icon="pin" label="Pinned message" items={items} onJump={onJump} />;
};
