import { getMessagePreview } from '@sevenish/core/chat/previews';
import { memo } from 'react';
import { useApiQuery } from '../../hooks/useApiQuery';
import { chatQueries } from '../../services/chatService';
import { excludeBlockedMessages } from '../../utils/chat/messageRows';
import { JumpBar } from './JumpBar';

const PinnedBarContent = ({ thread, onJump }) => {
    const pins = excludeBlockedMessages(thread, useApiQuery(chatQueries.pins(thread.id)).data?.items);
    const items = pins.map((message) => ({ seq: message.seq, text: getMessagePreview(message) }));
    return <JumpBar icon="pin" label="Pinned message" items={items} onJump={onJump} />;
};

export const PinnedBar = memo(PinnedBarContent);
