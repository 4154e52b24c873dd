import { listParticipantIds } from '../audience.js';
import { postEventLine } from '../thread/threadPosts.js';
import { sendEventNotice, withdrawEventNotices } from './eventNotices.js';

/**
 * Sends the notices of one move or cancellation that affects several occurrences. `entries` are `{ event, data }`
 * in date order. Each participant gets one notice, about their first occurrence.
 */
export async function notifyParticipants(tx, { kind, actorId, entries }) {
    const notifiedIds = new Set();
    for (const { event, data } of entries) {
        const userIds = (await listParticipantIds(tx, event.id)).filter((userId) => !notifiedIds.has(userId));
        userIds.forEach((userId) => notifiedIds.add(userId));
        // Without a collapse key, a second change cannot replace a notice whose e-mail is still queued.
        await sendEventNotice(tx, event, { kind, actorId, userIds, data, collapseKey: null });
        await withdrawEventNotices(tx, event, 'event.reminder');
        await withdrawEventNotices(tx, event, 'event.offered');
    }
}

/** Like notifyParticipants, and posts one line in each thread. */
export async function reportChange(tx, { kind, actorId, entries }) {
    await notifyParticipants(tx, { kind, actorId, entries });
    if (entries.length > 0) {
        await postEventLine(tx, entries[0].event, kind, entries[0].data);
    }
}
