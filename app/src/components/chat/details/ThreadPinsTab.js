import { canPinMessages } from '@sevenish/core/chat/permissions';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { chatQueries } from '../../../services/chatService';
import { excludeBlockedMessages } from '../../../utils/chat/messageRows';
import { EmptyState } from '../../common/EmptyState';
import { QueryList } from '../../common/QueryList';
import { MessageHitCard } from '../MessageHitCard';

export const ThreadPinsTab = ({ thread }) => {
    const query = useApiQuery(chatQueries.pins(thread.id));
    const hint = canPinMessages(thread)
        ? 'Tap a message and choose Pin to keep it at the top.'
        : 'Messages that organisers pin are kept here.';
    return (
        <QueryList
            query={query}
            items={excludeBlockedMessages(thread, query.data?.items)}
            empty={<EmptyState icon="pin-outline" title="Nothing pinned" message={hint} />}
            renderItem={(message) => <MessageHitCard message={message} />}
        />
    );
};
