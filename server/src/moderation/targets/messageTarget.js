import { replaceMentions } from '@sevenish/core/chat/mentions';
import { chatRefusals } from '@sevenish/core/chat/refusals';
import { findUser, presentPerson } from '../../accounts/users.js';
import { loadMessageRow, removeMessage } from '../../chat/messageChanges.js';
import { collectThreadEvidence } from './threadEvidence.js';

/** A member who was removed from the thread can still report what was sent before their removal. */
async function loadTarget(context, reporter, messageId) {
    const message = await loadMessageRow(context, messageId);
    const { leftAt } = await context.db
        .selectFrom('threadMemberships')
        .select('leftAt')
        .where((eb) => eb.and({ threadId: message.threadId, userId: reporter.id }))
        .where((eb) => eb.or([eb('leftAt', 'is', null), eb('leftAt', '>=', message.sentAt)]))
        .executeTakeFirstOrThrow(chatRefusals.threadNotFound);
    const person = presentPerson(await findUser(context, message.senderId));
    return {
        record: message,
        subjectId: message.senderId,
        person,
        title: `Message from ${person.displayName}`,
        // A former member must not see an edit that was made after they left.
        excerpt: leftAt ? '' : replaceMentions(message.body, () => '@member'),
    };
}

export const messageTarget = {
    loadTarget,
    collectEvidence: (tx, message) => collectThreadEvidence(tx, message.threadId, message.seq),
    findContent: (context, messageId) =>
        context.db
            .selectFrom('messages')
            .select(['id as messageId', 'threadId'])
            .where('id', '=', messageId)
            .where('deletedAt', 'is', null)
            .executeTakeFirst(),
    removeContent: removeMessage,
};
