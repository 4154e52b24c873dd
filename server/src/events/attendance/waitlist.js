import { getFreePlaceCount } from '@sevenish/core/events/status';
import { sql } from 'kysely';
import { isUserWithinAgeRange } from '../../accounts/ageConditions.js';
import { runHooks } from '../../platform/registry.js';
import { invalidateEvent } from '../audience.js';
import { isUserHostOf } from '../conditions.js';
import { sendEventNotice, withdrawEventNotices } from '../notifications/eventNotices.js';

export const NEXT_ANSWER_NUMBER = sql`nextval('rsvp_answer_numbers')`;

/** A party that does not fit keeps its position, and the place goes to the next one that does. */
const findNextFittingParty = (tx, event, freePlaceCount) =>
    tx.db
        .selectFrom('rsvps')
        .innerJoin('users', 'users.id', 'rsvps.userId')
        .select(['rsvps.userId', 'rsvps.partySize'])
        .where((eb) => eb.and({ eventId: event.id, answer: 'waiting', isActive: true }))
        .where('partySize', '<=', freePlaceCount)
        .where(sql`(${isUserWithinAgeRange(tx, event)} OR ${isUserHostOf(event.id)})`)
        .orderBy('answerNumber')
        .limit(1)
        .executeTakeFirst();

/** Gives the free places of a locked event to those next in line and notifies them. Returns their ids. */
export async function fillFreePlaces(tx, eventId) {
    const event = await tx.db.selectFrom('events').selectAll().where('id', '=', eventId).executeTakeFirstOrThrow();
    if (event.cancelledAt) {
        return [];
    }
    const promotedIds = [];
    let freePlaceCount = getFreePlaceCount(event);
    while (freePlaceCount > 0 && promotedIds.length < event.waitingCount) {
        const party = await findNextFittingParty(tx, event, freePlaceCount);
        if (!party) {
            break;
        }
        const { userId, partySize } = party;
        await tx.db
            .updateTable('rsvps')
            .set({ answer: 'going', answerNumber: NEXT_ANSWER_NUMBER })
            .where((eb) => eb.and({ eventId, userId }))
            .execute();
        promotedIds.push(userId);
        freePlaceCount -= partySize;
    }

    if (promotedIds.length > 0) {
        await sendEventNotice(tx, event, { kind: 'event.promoted', userIds: promotedIds });
        await invalidateEvent(tx, event, promotedIds);
    }
    if (freePlaceCount === 0) {
        await withdrawEventNotices(tx, event, 'event.offered');
    }
    for (const userId of promotedIds) {
        await runHooks(tx, 'rsvp.changed', { eventId, userId, answer: 'going' });
    }
    return promotedIds;
}

/** Returns the viewer's 1-based position for a row of selectEvents, or null unless they are waiting. */
export async function getWaitlistPosition(context, event) {
    if (event.myAnswer !== 'waiting') {
        return null;
    }
    const { position } = await context.db
        .selectFrom('rsvps')
        .select((eb) => eb.fn.countAll().as('position'))
        .where((eb) => eb.and({ eventId: event.id, answer: 'waiting' }))
        .where('answerNumber', '<=', event.myAnswerNumber)
        .executeTakeFirstOrThrow();
    return position;
}
