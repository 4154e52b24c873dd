import { sql } from 'kysely';
import { selectEventRows } from '../access.js';
import { invalidateEvent, listHostIds } from '../audience.js';
import { cancelEvent } from '../hosting/cancelEvent.js';
import { sendHostNotice } from '../hosting/hosts.js';
import { lockOccurrences } from '../series/occurrenceLocks.js';
import { isPrivateMeetup, syncThreadMembers } from '../thread/ownThread.js';
import { deleteAttendance } from './rsvps.js';

/** Lists the events, past ones too, that `userId` answered, hosts or is invited to, in lock order. */
export function listLinkedEvents(tx, userId, condition) {
    const linkedEventIds = sql`(
        SELECT event_id FROM rsvps WHERE user_id = ${userId}
        UNION SELECT event_id FROM event_hosts WHERE user_id = ${userId}
        UNION SELECT event_id FROM event_invitees WHERE user_id = ${userId}
    )`;
    return selectEventRows(tx)
        .where('events.id', 'in', linkedEventIds)
        .where(condition)
        .orderBy(sql`events.series_id, events.series_index, events.id`)
        .execute();
}

/** Updates the user's membership once for each distinct own thread of `events`. */
export async function syncThreadsOf(tx, events, userId) {
    const eventsByThreadId = new Map(events.map((event) => [event.threadId, event]));
    for (const event of eventsByThreadId.values()) {
        await syncThreadMembers(tx, event, [userId]);
    }
}

async function transferEvent(tx, event, successorId) {
    await tx.db.updateTable('events').set({ creatorId: successorId }).where('id', '=', event.id).execute();
    await tx.db
        .updateTable('eventHosts')
        .set({ isRecurring: true })
        .where((eb) => eb.and({ eventId: event.id, userId: successorId }))
        .execute();
    if (!event.cancelledAt) {
        await sendHostNotice(tx, event, [successorId]);
    }
    await invalidateEvent(tx, event, [successorId]);
}

/** The event passes to a co-host. Without one, it is cancelled with the rest of its series. */
async function withdrawHost(tx, event, userId) {
    const hostIds = await listHostIds(tx, event.id);
    if (!hostIds.includes(userId)) {
        return;
    }
    await tx.db
        .deleteFrom('eventHosts')
        .where((eb) => eb.and({ eventId: event.id, userId }))
        .execute();
    const successorId = hostIds.find((hostId) => hostId !== userId);
    if (!successorId) {
        await cancelEvent(tx, event, { scope: 'following' });
    } else if (event.creatorId === userId) {
        await transferEvent(tx, event, successorId);
    }
}

/** Takes `userId` off every unfinished event that satisfies the SQL `condition`, as attendee and as host. */
export async function withdrawFromEvents(tx, userId, condition = sql`true`) {
    const linkedEvents = await listLinkedEvents(tx, userId, condition);
    for (const linkedEvent of linkedEvents.filter(({ endsAt }) => endsAt > tx.clock.getNow())) {
        if (isPrivateMeetup(linkedEvent)) {
            await cancelEvent(tx, linkedEvent);
        }
        const [event] = await lockOccurrences(tx, linkedEvent, 'following');
        await withdrawHost(tx, event, userId);
        await deleteAttendance(tx, event, userId);
    }
    await syncThreadsOf(tx, linkedEvents, userId);
}
