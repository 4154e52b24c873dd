import { getFirstName } from '@sevenish/core/accounts/names';
import { getMessagePreview } from '@sevenish/core/chat/previews';
import { collapseWhitespace } from '@sevenish/core/common/text';
import { formatDay, formatTime } from '@sevenish/core/time/format';

export const BLOCKED_MESSAGE_TEXT = 'Message from someone you blocked';

const getShortName = (person) => (person.id ? getFirstName(person.displayName) : person.displayName);

/** Returns "Maya is typing…" or similar, or null when `people` is empty. */
export function getTypingLabel(people) {
    const names = people.map(getShortName);
    if (names.length > 2) {
        return `${names.length} people are typing…`;
    }
    return names.length === 0 ? null : `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} typing…`;
}

export function getThreadPreview({ kind, lastMessage, blockedUserIds }, userId) {
    if (!lastMessage) {
        return 'Say hello';
    }
    if (blockedUserIds.includes(lastMessage.senderId)) {
        return BLOCKED_MESSAGE_TEXT;
    }
    const preview = getMessagePreview(lastMessage);
    if (lastMessage.deletedAt) {
        return preview;
    }
    if (lastMessage.senderId === userId) {
        return `You: ${preview}`;
    }
    return kind === 'private' ? preview : `${getShortName(lastMessage.sender)}: ${preview}`;
}

/** Returns the time for today, and otherwise the day. */
export function formatActivityTime(instant) {
    const day = formatDay(instant);
    return day === 'Today' ? formatTime(instant) : day;
}

/** Returns the `{ icon, label }` of the member's own message. `outboxEntry` is absent once it is sent. */
export function getDeliveryMark(outboxEntry, isRead) {
    if (outboxEntry) {
        return outboxEntry.errorMessage
            ? { icon: 'alert-circle', label: 'Not sent' }
            : { icon: 'time-outline', label: 'Waiting to send' };
    }
    return isRead ? { icon: 'checkmark-done', label: 'Read' } : { icon: 'checkmark', label: 'Sent' };
}

/** Returns the `{ status, text }` that the thread list shows for an outbox entry or a draft, or null. */
export function getUnsentPreview(outboxEntry, draft) {
    if (outboxEntry) {
        const text = getMessagePreview({ ...outboxEntry, attachmentType: outboxEntry.file?.type });
        return { status: `${getDeliveryMark(outboxEntry).label}:`, text };
    }
    const text = collapseWhitespace(draft.text);
    return text ? { status: 'Draft:', text } : null;
}
