import { MINUTE_MS } from '@sevenish/core/common/durations';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_RUN_GAP_MS = 10 * MINUTE_MS;

// A longer run of quiet lines, such as the joins of a new club, shows only its last ones.
const MAX_UNFOLDED_LINE_COUNT = 4;
const TRAILING_LINE_COUNT = 2;

const previousRowsByType = { day: new WeakMap(), line: new WeakMap(), message: new WeakMap() };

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

function appendFoldedRow(rows, { kind, seq }) {
    const previousRow = rows.at(-1);
    if (previousRow?.type === 'folded' && previousRow.kind === kind) {
        previousRow.seqs.push(seq);
        previousRow.seq = seq;
    } else {
        rows.push({ type: 'folded', key: `folded:${seq}`, seq, kind, seqs: [seq] });
    }
}

function findFoldableLines(messages) {
    const runs = [[]];
    for (const message of messages) {
        const run = runs.at(-1);
        if (message.kind !== 'line' || (run.length > 0 && !isSameDay(run[0].sentAt, message.sentAt))) {
            runs.push([]);
        }
        if (message.kind === 'line') {
            runs.at(-1).push(message);
        }
    }
    const longRuns = runs.filter((run) => run.length > MAX_UNFOLDED_LINE_COUNT);
    return new Set(longRuns.flatMap((run) => run.slice(0, -TRAILING_LINE_COUNT)));
}

/** Returns the message's previous row if it equals `row`, because FlashList renders a cell again for a new object. */
function reuseEqualRow(row) {
    if (!row.message) {
        return row;
    }
    const previousRows = previousRowsByType[row.type];
    previousRows.set(row.message, replaceEqualDeep(previousRows.get(row.message), row));
    return previousRows.get(row.message);
}

/**
 * Returns the rows of a thread screen. A row has a `key`, the `seq` of the message it holds or precedes, and a
 * `type`: "day", "unread", "line", "message" or "folded". A folded row stands for messages of blocked people or
 * for a long run of lines, unless they are in `unfoldedSeqs`.
 */
export function buildMessageRows(messages, { userId, blockedUserIds, unfoldedSeqs, unreadAfterSeq, hasOlder }) {
    const isFromOthers = ({ kind, senderId }) =>
        kind === 'message' && senderId !== userId && !blockedUserIds.includes(senderId);
    const firstUnread =
        unreadAfterSeq === null
            ? null
            : messages.find((message) => message.seq > unreadAfterSeq && isFromOthers(message));
    const visibleMessages = messages.filter((message) => message.kind !== 'hidden');
    const foldableLines = findFoldableLines(visibleMessages);
    const isFoldable = (message) =>
        message.kind === 'line' ? foldableLines.has(message) : blockedUserIds.includes(message.senderId);
    const rows = [];

    visibleMessages.forEach((message, index) => {
        const { seq, sentAt } = message;
        // The top row anchors the scroll position, so it must not be a divider that an older page would remove.
        const startsDay = index === 0 ? !hasOlder : !isSameDay(visibleMessages[index - 1].sentAt, sentAt);
        if (startsDay) {
            rows.push({ type: 'day', key: `day:${getMessageKey(message)}`, seq, message });
        }
        if (message === firstUnread) {
            rows.push({ type: 'unread', key: 'unread', seq });
        }
        if (isFoldable(message) && !unfoldedSeqs.includes(seq)) {
            appendFoldedRow(rows, message);
        } else if (message.kind === 'line') {
            rows.push({ type: 'line', key: message.id, seq, message });
        } else {
            appendMessageRow(rows, message);
        }
    });
    return rows.map(reuseEqualRow);
}

export const excludeBlockedMessages = (thread, messages = []) =>
    messages.filter((message) => !thread.blockedUserIds.includes(message.senderId));
