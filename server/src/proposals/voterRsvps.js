import { sql } from 'kysely';
import { isUserWithinAgeRange } from '../accounts/ageConditions.js';
import { selectActiveThreadMembers } from '../chat/threadAccess.js';
import { invalidateEvent } from '../events/audience.js';
import { excludesUser, isHostedBy, USER_ID_COLUMN } from '../events/conditions.js';
import { syncThreadMembers } from '../events/thread/ownThread.js';
import { runHooks } from '../platform/registry.js';
import { isMemberShownTo, selectCountedVotes } from './tallies.js';

// `hostThread` is the host's row of loadMemberThread. A host sees the event's invitees and RSVPs, so a member who is
// hidden from the host in the thread is added only if they said yes or maybe.

/** A SQL condition on `users`: the rules of `event` on ages, bans and blocks let the user attend. */
const canAttend = (context, event) => sql`EXISTS (
    SELECT FROM events WHERE events.id = ${event.id} AND (
        ${isHostedBy(USER_ID_COLUMN)}
        OR (${isUserWithinAgeRange(context, event)} AND NOT ${excludesUser(USER_ID_COLUMN)})
    )
)`;

export async function listInviteeIds(context, event, hostThread) {
    const users = await selectActiveThreadMembers(context, hostThread.id)
        .select('users.id')
        .where(canAttend(context, event))
        .where(isMemberShownTo(hostThread))
        .execute();
    return users.map((user) => user.id);
}

function toRsvps(votes, capacity) {
    const yesRsvps = votes
        .filter((vote) => vote.answer === 'yes')
        .map(({ userId }, index) => ({ userId, answer: index < capacity ? 'going' : 'waiting' }));
    return [...yesRsvps, ...votes.filter((vote) => vote.answer !== 'yes')];
}

/**
 * Gives the voters of an option their RSVPs at a new `event` that has none, and returns `{ userId, answer }` for
 * each. Rows are inserted in voting order, which sets the order of the attendees and the waitlist.
 */
export async function convertVotesToRsvps(tx, event, { hostThread, optionId }) {
    const votes = await selectCountedVotes(tx, hostThread.id, [optionId])
        .select(['votes.userId', 'votes.answer'])
        .where(canAttend(tx, event))
        .where(sql`(votes.answer <> 'no' OR ${isMemberShownTo(hostThread)})`)
        .orderBy('votes.voteNumber')
        .execute();
    if (votes.length === 0) {
        return [];
    }
    const rsvps = toRsvps(votes, event.capacity).map((rsvp) => ({ ...rsvp, eventId: event.id }));
    await tx.db.insertInto('rsvps').values(rsvps).execute();

    const participantIds = rsvps.filter((rsvp) => rsvp.answer !== 'no').map((rsvp) => rsvp.userId);
    await syncThreadMembers(tx, event, participantIds);
    // Other answers only release what a place gave, and nobody has had a place at a new event.
    for (const rsvp of rsvps.filter(({ answer }) => answer === 'going')) {
        await runHooks(tx, 'rsvp.changed', rsvp);
    }
    await invalidateEvent(tx, event, participantIds);
    return rsvps;
}
