import { MINUTE_MS } from '@sevenish/core/common/durations';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_RUN_GAP_MS = 10 * MINUTE_MS;

const rowsByMessage = new WeakMap();

/** Gives an outbox entry the fields of a message, so one bubble draws both. */
export const toPendingMessage = (entry, me) => ({
    kind: 'message',
    seq: null,
    clientId: entry.clientId,
    senderId: me.id,
    sender: me,
    body: entry.body,
    mentions: entry.mentions ?? [],
    replyTo: entry.replyTo ?? null,
    attachment: entry.file ?? null,
    attachmentType: entry.file?.type ?? null,
    reactions: [],
    sentAt: entry.createdAt,
    outboxEntry: entry,
});

// The key is the same before and after the ack, so the row is not recreated.
const getMessageKey = (message) => `${message.senderId}:${message.clientId}`;

const continuesRun = (row, message) =>
    row?.type === 'message' &&
    row.message.senderId === message.senderId &&
    Date.parse(message.sentAt) - Date.parse(row.message.sentAt) < MAX_RUN_GAP_MS;

function appendMessageRow(rows, message) {
    const previousRow = rows.at(-1);
    const isFirstOfRun = !continuesRun(previousRow, message);
    if (!isFirstOfRun) {
        previousRow.isLastOfRun = false;
    }
    const key = getMessageKey(message);
    rows.push({ type: 'message', key, seq: message.seq, message, isFirstOfRun, isLastOfRun: true });
}

function appendFoldedRow(rows, { seq }) {
    const previousRow = rows.at(-1);
    if (previousRow?.type === 'folded') {
        previousRow.seqs.push(seq);
        previousRow.seq = seq;
    } else {
        rows.push({ type: 'folded', key: `folded:${seq}`, seq, seqs: [seq] });
    }
}

/** Returns the message's previous row if it equals `row`, because FlashList renders a cell again for a new object. */
function reuseEqualRow(row) {
    if (!row.message) {
        return row;
    }
    rowsByMessage.set(row.message, replaceEqualDeep(rowsByMessage.get(row.message), row));
    return rowsByMessage.get(row.message);
}

/**
 * Returns the rows of a thread screen. A row has a `key`, the `seq` of the message it holds or precedes, and a
 * `type`: "day", "unread", "line", "folded" (messages of blocked people, unless in `unfoldedSeqs`) or "message".
 */
export function buildMessageRows(messages, { userId, blockedUserIds, unfoldedSeqs, unreadAfterSeq, hasOlder }) {
    const isFromOthers = ({ kind, senderId }) =>
        kind === 'message' && senderId !== userId && !blockedUserIds.includes(senderId);
    const firstUnread =
        unreadAfterSeq === null
            ? null
            : messages.find((message) => message.seq > unreadAfterSeq && isFromOthers(message));
    const visibleMessages = messages.filter((message) => message.kind !== 'hidden');
    const rows = [];

    visibleMessages.forEach((message, index) => {
        const { seq, sentAt } = message;
        // The top row anchors the scroll position, so it must not be a divider that an older page would remove.
        const startsDay = index === 0 ? !hasOlder : !isSameDay(visibleMessages[index - 1].sentAt, sentAt);
        if (startsDay) {
            rows.push({ type: 'day', key: `day:${getMessageKey(message)}`, seq, sentAt });
        }
        if (message === firstUnread) {
            rows.push({ type: 'unread', key: 'unread', seq });
        }
        if (message.kind === 'line') {
            rows.push({ type: 'line', key: message.id, seq, message });
        } else if (blockedUserIds.includes(message.senderId) && !unfoldedSeqs.includes(seq)) {
            appendFoldedRow(rows, message);
        } else {
            appendMessageRow(rows, message);
        }
    });
    return rows.map(reuseEqualRow);
}

export const excludeBlockedMessages = (thread, messages = []) =>
    messages.filter((message) => !thread.blockedUserIds.includes(message.senderId));
