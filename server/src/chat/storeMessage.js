import { listMentionedIds } from '@sevenish/core/chat/mentions';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { claimFile } from '../files/files.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { runHooks } from '../platform/registry.js';
import { appendMessage } from './appendMessages.js';
import { filterVisibleMemberIds } from './members.js';
import { loadPresentedMessage } from './presentMessages.js';
import { assertCanPost, lockMemberThread } from './threadAccess.js';

const findMessage = (tx, columns) =>
    tx.db
        .selectFrom('messages')
        .select('id')
        .where((eb) => eb.and(columns))
        .where('lineKind', 'is', null)
        .executeTakeFirst();

/** A later feature turns the meetup into a card, by returning `{ kind, id }` from the hook. */
async function attachMeetupCard(tx, proposal) {
    const card = (await runHooks(tx, 'message.meetupProposed', proposal)).find(Boolean);
    if (card) {
        await tx.db
            .updateTable('messages')
            .set({ cardKind: card.kind, cardId: card.id })
            .where('id', '=', proposal.messageId)
            .execute();
    }
}

async function insertMessage(tx, thread, input) {
    const { threadId, body, fileId, replyToId, meetup } = input;
    const senderId = thread.userId;
    assertCanPost(thread);
    if (replyToId && !(await findMessage(tx, { id: replyToId, threadId }))) {
        throw commonRefusals.invalidInput('replyToId: expected a message of this thread.');
    }
    if (fileId) {
        await claimFile(tx, { fileId, ownerId: senderId, purpose: 'attachment' });
    }
    const mentionedIds = await filterVisibleMemberIds(tx, thread, listMentionedIds(body));
    const message = await appendMessage(tx, { ...input, senderId, mentionedIds });
    if (meetup) {
        await attachMeetupCard(tx, { threadId, messageId: message.id, senderId, body, meetup });
    }
    return message;
}

/** Checks and stores one `message.send` in its own transaction. A repeated `clientId` returns the stored message. */
export function storeMessage(context, senderId, input) {
    return runInTransaction(context, async (tx) => {
        const { threadId, clientId } = input;
        const thread = await lockMemberThread(tx, senderId, threadId);
        const earlierMessage = await findMessage(tx, { senderId, clientId, threadId });
        const { id } = earlierMessage ?? (await insertMessage(tx, thread, input));
        return loadPresentedMessage(tx, id, thread);
    });
}
