import { MAX_UNREAD_COUNT } from '@sevenish/core/chat/schemas';

// Pure updates of a threadSchema record. A null result means that only the server can work out the new state.

function applyNewMessage(thread, message, userId) {
    if (message.kind !== 'message') {
        return { ...thread, lastSeq: message.seq };
    }
    const isUnread =
        message.seq > thread.lastReadSeq &&
        message.senderId !== userId &&
        !thread.blockedUserIds.includes(message.senderId);
    const isUnreadMention = isUnread && message.mentions.some((person) => person.id === userId);
    return {
        ...thread,
        lastSeq: message.seq,
        lastMessage: message,
        lastMessageAt: message.sentAt,
        unreadCount: Math.min(thread.unreadCount + (isUnread ? 1 : 0), MAX_UNREAD_COUNT),
        hasUnreadMention: thread.hasUnreadMention || isUnreadMention,
    };
}

function applyChangedMessage(thread, message) {
    const wasRewritten = Boolean(message.deletedAt || message.editedAt);
    if (wasRewritten && message.seq > thread.lastReadSeq && thread.unreadCount > 0) {
        return null;
    }
    return message.id === thread.lastMessage?.id ? { ...thread, lastMessage: message } : thread;
}

export function applyMessage(thread, message, userId) {
    if (message.changeNumber <= thread.changeNumber) {
        return thread;
    }
    if (message.changeNumber > thread.changeNumber + 1) {
        return null;
    }
    const advanced = { ...thread, changeNumber: message.changeNumber };
    return message.seq > thread.lastSeq
        ? applyNewMessage(advanced, message, userId)
        : applyChangedMessage(advanced, message);
}

/** Applies the member's own read mark. Short of the thread's end it leaves the unread count as it is. */
export function applyOwnReadMark(thread, seq) {
    const marked = { ...thread, lastReadSeq: Math.max(thread.lastReadSeq, seq) };
    return marked.lastReadSeq >= thread.lastSeq ? { ...marked, unreadCount: 0, hasUnreadMention: false } : marked;
}

export function applyReadEvent(thread, event, userId) {
    if (event.userId !== userId) {
        return { ...thread, othersReadSeq: Math.max(thread.othersReadSeq, event.seq) };
    }
    const marked = applyOwnReadMark(thread, event.seq);
    return marked.unreadCount === 0 ? marked : null;
}
