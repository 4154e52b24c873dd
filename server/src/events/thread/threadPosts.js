import { isolateRightToLeft } from '@sevenish/core/common/text';
import { postCard, postLine } from '../../chat/posts.js';
import { addPostingRights, selectMemberThreads } from '../../chat/threadAccess.js';
import { isAnyOf } from '../../platform/database/expressions.js';
import {
    describeCancellation,
    describeEvent,
    describeMove,
    describeRecurrenceChange,
    describeResult,
    getEventData,
} from '../notifications/eventTexts.js';

export const eventLineKinds = {
    'event.moved': ({ data }) => describeMove(data),
    'event.renamed': ({ data }) => `${data.title} is now called ${data.newTitle}`,
    'event.recurrenceChanged': ({ data }) => describeRecurrenceChange(data),
    'event.cancelled': ({ data }) => describeCancellation(data),
    'event.result': ({ data }) => `Result of ${describeResult(data)}`,
};

/** The event's thread, and its group's thread if the group's members may see the event. */
function listThreadIds(event) {
    const groupThreadId = event.visibility === 'invited' ? null : event.groupThreadId;
    return [...new Set([event.threadId, groupThreadId])].filter(Boolean);
}

export async function postEventLine(tx, event, kind, data) {
    for (const threadId of listThreadIds(event)) {
        await postLine(tx, { threadId, kind, data: { ...getEventData(event), ...data } });
    }
}

/** Posts the card as the creator, in each thread where the creator may post. */
export async function postEventCard(tx, event) {
    const threads = await selectMemberThreads(tx, event.creatorId)
        .where(isAnyOf('threads.id', listThreadIds(event)))
        .execute();
    for (const thread of threads.map(addPostingRights).filter(({ canPost }) => canPost)) {
        await postCard(tx, {
            threadId: thread.id,
            senderId: event.creatorId,
            card: { kind: 'event', id: event.id },
            body: describeEvent({ ...event, title: isolateRightToLeft(event.title) }),
        });
    }
}
