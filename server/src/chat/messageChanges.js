import { listMentionedIds } from '@sevenish/core/chat/mentions';
import { canDeleteMessage, canPinMessages } from '@sevenish/core/chat/permissions';
import { chatRefusals } from '@sevenish/core/chat/refusals';
import { MAX_PINNED_COUNT } from '@sevenish/core/chat/schemas';
import { runInTransaction } from '../platform/database/transactions.js';
import { recordMessageChanges, recordTextChange } from './changeLog.js';
import { filterVisibleMemberIds } from './members.js';
import { withdrawStaleNotices } from './messageNotices.js';
import { loadPresentedMessage } from './presentMessages.js';
import { saveRevision } from './revisions.js';
import { assertCanPost, lockMemberThread, lockThread } from './threadAccess.js';

/** Returns the row of a message that is not a quiet line. The caller checks access to its thread. */
export function loadMessageRow(context, messageId) {
    return context.db
        .selectFrom('messages')
        .selectAll()
        .where('id', '=', messageId)
        .where('lineKind', 'is', null)
        .executeTakeFirstOrThrow(chatRefusals.threadNotFound);
}

const updateMessage = (tx, messageId, columns) =>
    tx.db.updateTable('messages').set(columns).where('id', '=', messageId).execute();

/** Calls `applyChange(tx, thread, message)` under the thread's lock, and returns the message as the member sees it. */
function changeMessage(context, userId, messageId, applyChange) {
    return runInTransaction(context, async (tx) => {
        const { threadId } = await loadMessageRow(tx, messageId);
        const thread = await lockMemberThread(tx, userId, threadId);
        // The row is read again, as it may have changed before the lock was taken.
        await applyChange(tx, thread, await loadMessageRow(tx, messageId));
        return loadPresentedMessage(tx, messageId, thread);
    });
}

function assertNotDeleted(message) {
    if (message.deletedAt) {
        throw chatRefusals.messageDeleted();
    }
}

export function editMessage(context, userId, { messageId, body }) {
    return changeMessage(context, userId, messageId, async (tx, thread, message) => {
        if (message.senderId !== userId) {
            throw chatRefusals.notAuthor();
        }
        assertCanPost(thread);
        assertNotDeleted(message);
        if (message.cardKind) {
            throw chatRefusals.notEditable();
        }
        if (!body && !message.fileId) {
            throw chatRefusals.emptyMessage();
        }
        if (body !== message.body) {
            const mentionedIds = await filterVisibleMemberIds(tx, thread, listMentionedIds(body));
            await saveRevision(tx, message);
            await updateMessage(tx, messageId, { body, mentionedIds, editedAt: tx.clock.getNow() });
            await recordTextChange(tx, thread.id, messageId);
        }
    });
}

/** Deletes a message for every member, without checking any rights. Its content is kept as a revision. */
export async function removeMessage(tx, { threadId, messageId }) {
    await lockThread(tx, threadId);
    const message = await loadMessageRow(tx, messageId);
    if (message.deletedAt) {
        return;
    }
    await saveRevision(tx, message);
    await updateMessage(tx, messageId, {
        body: '',
        mentionedIds: [],
        fileId: null,
        replyToId: null,
        meetup: null,
        cardKind: null,
        cardId: null,
        editedAt: null,
        pinnedAt: null,
        deletedAt: tx.clock.getNow(),
    });
    await tx.db.deleteFrom('messageReactions').where('messageId', '=', messageId).execute();
    await recordTextChange(tx, threadId, messageId);
    await withdrawStaleNotices(tx, threadId);
}

export function deleteMessage(context, userId, messageId) {
    return changeMessage(context, userId, messageId, async (tx, thread, message) => {
        if (!canDeleteMessage(thread, message, userId)) {
            throw chatRefusals.notAuthor();
        }
        await removeMessage(tx, { threadId: thread.id, messageId });
    });
}

/** Replaces the member's one reaction to a message, or removes it when `emoji` is null. */
export function setReaction(context, userId, { messageId, emoji }) {
    return changeMessage(context, userId, messageId, async (tx, thread, message) => {
        assertNotDeleted(message);
        // Members may react to announcements, so this is not assertCanPost.
        if (emoji && thread.isSilenced && !thread.isModerator) {
            throw chatRefusals.silenced();
        }
        await tx.db
            .deleteFrom('messageReactions')
            .where((eb) => eb.and({ messageId, userId }))
            .execute();
        if (emoji) {
            await tx.db.insertInto('messageReactions').values({ messageId, userId, emoji }).execute();
        }
        await recordMessageChanges(tx, thread.id, [messageId]);
    });
}

async function assertPinAvailable(tx, threadId) {
    const { pinnedCount } = await tx.db
        .selectFrom('messages')
        .select((eb) => eb.fn.countAll().as('pinnedCount'))
        .where('threadId', '=', threadId)
        .where('pinnedAt', 'is not', null)
        .executeTakeFirstOrThrow();
    if (pinnedCount >= MAX_PINNED_COUNT) {
        throw chatRefusals.tooManyPins();
    }
}

export function setMessagePinned(context, userId, { messageId, isPinned }) {
    return changeMessage(context, userId, messageId, async (tx, thread, message) => {
        if (!canPinMessages(thread)) {
            throw chatRefusals.moderatorsOnly();
        }
        assertNotDeleted(message);
        if (isPinned === Boolean(message.pinnedAt)) {
            return;
        }
        if (isPinned) {
            await assertPinAvailable(tx, thread.id);
        }
        await updateMessage(tx, messageId, { pinnedAt: isPinned ? tx.clock.getNow() : null });
        await recordMessageChanges(tx, thread.id, [messageId]);
    });
}
