import { eventRefusals } from '@sevenish/core/events/refusals';
import { getFreePlaceCount } from '@sevenish/core/events/status';
import { isWithinAgeRange } from '@sevenish/core/groups/ageRange';
import { runHooks } from '../../platform/registry.js';
import { assertAcceptableText } from '../../platform/wordFilter.js';
import { assertEventOpen, loadEvent, lockEvent } from '../access.js';
import { invalidateEvent, listHostIds } from '../audience.js';
import { sendEventNotice } from '../notifications/eventNotices.js';
import { syncThreadMembers } from '../thread/ownThread.js';
import { fillFreePlaces, NEXT_ANSWER_NUMBER } from './waitlist.js';

const isTakingPart = (answer) => answer !== null && answer !== 'no';

function resolveGuestNames(event, answer, guestNames) {
    if (answer === 'maybe' || answer === 'no') {
        return [];
    }
    const currentNames = event.myGuestNames ?? [];
    if (!guestNames) {
        return currentNames;
    }
    // Guests who were added before the host lowered the limit keep their places.
    if (guestNames.length > Math.max(event.maxGuests, currentNames.length)) {
        throw eventRefusals.tooManyGuests(event.maxGuests);
    }
    assertAcceptableText(...guestNames);
    return guestNames;
}

/** Returns the answer to store. Someone who holds a place is never moved to the waitlist. */
function resolveAnswer(event, answer, guestNames) {
    if (answer === 'maybe' || answer === 'no') {
        return answer;
    }
    const heldPlaceCount = event.myAnswer === 'going' ? 1 + event.myGuestNames.length : 0;
    const availablePlaceCount = getFreePlaceCount(event) + heldPlaceCount;
    if (1 + guestNames.length <= availablePlaceCount) {
        return 'going';
    }
    if (answer === 'waiting' && heldPlaceCount === 0) {
        return 'waiting';
    }
    throw availablePlaceCount === 0 ? eventRefusals.full() : eventRefusals.noRoomForGuests();
}

async function applyAnswerEffects(tx, event, { userId, previousAnswer, answer }) {
    if (isTakingPart(answer) !== isTakingPart(previousAnswer) || event.hasLeftThread) {
        await syncThreadMembers(tx, event, [userId]);
    }
    if (answer !== previousAnswer) {
        await runHooks(tx, 'rsvp.changed', { eventId: event.id, userId, answer });
    }
    const promotedIds = await fillFreePlaces(tx, event.id);
    if (previousAnswer === 'going' && answer !== 'going' && promotedIds.length === 0) {
        const otherHostIds = (await listHostIds(tx, event.id)).filter((hostId) => hostId !== userId);
        await sendEventNotice(tx, event, { kind: 'event.droppedOut', userIds: otherHostIds });
    }
    await invalidateEvent(tx, event, [userId]);
}

/** Like setRsvp, for an `event` of any status that the caller has locked and loaded as `user`. */
export async function saveAnswer(tx, event, user, input) {
    if (input.answer !== 'no' && !event.isHost && !isWithinAgeRange(event, user.birthDate, tx.clock.getNow())) {
        throw eventRefusals.outsideAgeRange(event);
    }
    const guestNames = resolveGuestNames(event, input.answer, input.guestNames);
    const answer = resolveAnswer(event, input.answer, guestNames);

    const newAnswerColumns = { answer, answerNumber: NEXT_ANSWER_NUMBER, teamId: null, checkedInAt: null };
    const changes = { guestNames, hasLeftThread: false, ...(answer === event.myAnswer ? {} : newAnswerColumns) };
    await tx.db
        .insertInto('rsvps')
        .values({ eventId: event.id, userId: user.id, answer, guestNames })
        .onConflict((conflict) => conflict.columns(['eventId', 'userId']).doUpdateSet(changes))
        .execute();
    await applyAnswerEffects(tx, event, { userId: user.id, previousAnswer: event.myAnswer, answer });
    return answer;
}

/**
 * Records the answer of `user`, who must be able to see the event, and returns the stored answer.
 * "going" is refused when the event is full; "waiting" takes a place if there is one, and otherwise queues.
 */
export async function setRsvp(tx, { eventId, user, ...input }) {
    await lockEvent(tx, eventId);
    const event = await loadEvent(tx, user, eventId);
    assertEventOpen(tx, event);
    return saveAnswer(tx, event, user, input);
}

/** Deletes the RSVP and the invitation of `userId` at a locked, open `event`, and passes their place on. */
export async function deleteAttendance(tx, event, userId) {
    const isUserRow = (eb) => eb.and({ eventId: event.id, userId });
    await tx.db.deleteFrom('eventInvitees').where(isUserRow).execute();
    const rsvp = await tx.db.deleteFrom('rsvps').where(isUserRow).returning('answer').executeTakeFirst();
    if (rsvp) {
        await runHooks(tx, 'rsvp.changed', { eventId: event.id, userId, answer: 'no' });
        await fillFreePlaces(tx, event.id);
    }
    await syncThreadMembers(tx, event, [userId]);
    await invalidateEvent(tx, event, [userId]);
}
