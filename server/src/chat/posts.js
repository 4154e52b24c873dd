import { appendMessage } from './appendMessages.js';
import { recordTextChange } from './changeLog.js';
import { lockThread } from './threadAccess.js';

/**
 * Adds a quiet line about `userId` (optional). Its text comes from the feature's
 * `lineKinds[kind]({ personName, data })` whenever it is read. Apps cache it, so it holds no relative dates.
 */
export function postLine(tx, { threadId, kind, userId, data = {} }) {
    if (!tx.registry.getEntries('lineKinds')[kind]) {
        throw new Error(`No feature declares lineKinds["${kind}"]`);
    }
    return appendMessage(tx, { threadId, senderId: userId, lineKind: kind, lineData: data });
}

/**
 * Adds a message that the app draws as `card` (`{ kind, id }`); `body` is its text in previews and search.
 * Returns `{ id, seq }`. The caller checks the sender's rights, with lockMemberThread and assertCanPost.
 */
export const postCard = (tx, { threadId, senderId, clientId, card, body, meetup }) =>
    appendMessage(tx, { threadId, senderId, clientId, card, body, meetup });

/** Replaces the `card`, `body` or `meetup` (each optional) of a card's message, unless it was deleted. */
export async function updateCard(tx, { threadId, messageId, card, body, meetup }) {
    await lockThread(tx, threadId);
    const updated = await tx.db
        .updateTable('messages')
        .set({ cardKind: card?.kind, cardId: card?.id, body, meetup })
        .where((eb) => eb.and({ id: messageId, threadId }))
        .where('deletedAt', 'is', null)
        .returning('id')
        .executeTakeFirst();
    if (updated) {
        await recordTextChange(tx, threadId, messageId);
    }
}
