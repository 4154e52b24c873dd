import { commonRefusals } from '@sevenish/core/common/refusals';
import { getMaxCapacity } from '@sevenish/core/events/inputSchemas';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { acceptsWalkIns } from '@sevenish/core/events/rules';
import { getEventStatus } from '@sevenish/core/events/status';
import { sql } from 'kysely';
import { runHooks } from '../../platform/registry.js';
import { loadEvent, lockEventGroup, lockHostedEvent } from '../access.js';
import { invalidateEvent, selectUnansweredUsers } from '../audience.js';
import { hasAnswerFrom, USER_ID_COLUMN } from '../conditions.js';
import { sendEventNotice } from '../notifications/eventNotices.js';
import { isAttendeeVisibleTo } from './attendeeVisibility.js';
import { saveAnswer } from './rsvps.js';

export async function setCheckIn(tx, host, { eventId, userId, isCheckedIn }) {
    const event = await lockHostedEvent(tx, host, eventId);
    if (event.cancelledAt) {
        throw eventRefusals.cancelled();
    }
    await tx.db
        .updateTable('rsvps')
        .set({ checkedInAt: isCheckedIn ? tx.clock.getNow() : null })
        .where((eb) => eb.and({ eventId, userId, answer: 'going' }))
        .returning('userId')
        .executeTakeFirstOrThrow(eventRefusals.notGoing);
    if (isCheckedIn) {
        await runHooks(tx, 'attendee.checkedIn', { eventId, userId });
    }
    await invalidateEvent(tx, event);
}

/** Loads a row of `users` that is in one of the attendee lists of `host`, or throws a 404 refusal. */
function loadListedUser(tx, host, event, userId) {
    const unansweredIds = selectUnansweredUsers(tx, event).select('users.id').where('users.id', '=', userId);
    return tx.db
        .selectFrom(['events', 'users'])
        .selectAll('users')
        .where((eb) => eb.and({ 'events.id': event.id, 'users.id': userId }))
        .where(sql`(${hasAnswerFrom(USER_ID_COLUMN)} OR users.id IN ${unansweredIds})`)
        .where(isAttendeeVisibleTo(tx, host))
        .executeTakeFirstOrThrow(() => commonRefusals.notFound());
}

/** Raises the capacity, as far as the format allows, until the party of `user` fits. */
async function raiseCapacityFor(tx, user, eventId) {
    const { format, capacity, goingCount, myAnswer, myGuestNames } = await loadEvent(tx, user, eventId);
    const requiredCapacity = goingCount + 1 + (myGuestNames?.length ?? 0);
    if (myAnswer !== 'going' && requiredCapacity > capacity && requiredCapacity <= getMaxCapacity(format)) {
        await tx.db.updateTable('events').set({ capacity: requiredCapacity }).where('id', '=', eventId).execute();
    }
}

/** Answers Going for someone who came without that answer, checks them in and notifies them. */
export async function checkInWalkIn(tx, host, { eventId, userId, raisesCapacity }) {
    // As for an own answer, a concurrent deletion request or removal from the group must see the new RSVP.
    await tx.db.selectFrom('users').select('id').where('id', '=', userId).forShare().execute();
    await lockEventGroup(tx, eventId);
    const event = await lockHostedEvent(tx, host, eventId);
    const now = tx.clock.getNow();
    if (!acceptsWalkIns({ ...event, status: getEventStatus(event, now) }, now)) {
        throw eventRefusals.walkInsClosed();
    }
    const user = await loadListedUser(tx, host, event, userId);
    if (raisesCapacity) {
        await raiseCapacityFor(tx, user, eventId);
    }
    await saveAnswer(tx, await loadEvent(tx, user, eventId), user, { answer: 'going' });
    await setCheckIn(tx, host, { eventId, userId, isCheckedIn: true });
    await sendEventNotice(tx, event, { kind: 'event.walkedIn', actorId: host.id, userIds: [userId] });
}
