import { sql } from 'kysely';
import { isUserWithinAgeRange } from '../accounts/ageConditions.js';
import { PERSON_COLUMNS } from '../accounts/users.js';
import { invalidateForUsers, invalidateForWatchers } from '../platform/live/liveUpdates.js';
import { hasAnswerFrom, hasRemoved, USER_ID_COLUMN } from './conditions.js';

const selectHostIds = (context, eventId) =>
    context.db.selectFrom('eventHosts').select('userId').where('eventId', '=', eventId);

export async function listHostIds(context, eventId) {
    const rows = await selectHostIds(context, eventId).execute();
    return rows.map((row) => row.userId);
}

/** Returns the hosts and everyone who is going, maybe going or waiting. */
export async function listParticipantIds(context, eventId) {
    const rows = await context.db
        .selectFrom('rsvps')
        .select('userId')
        .where('eventId', '=', eventId)
        .where('answer', '<>', 'no')
        .union(selectHostIds(context, eventId))
        .execute();
    return rows.map((row) => row.userId);
}

/** Selects those who are or were going, from `events` and `users`. */
export const selectGoingUsers = (context, eventId) =>
    context.db
        .selectFrom('rsvps')
        .innerJoin('events', 'events.id', 'rsvps.eventId')
        .innerJoin('users', 'users.id', 'rsvps.userId')
        .select(PERSON_COLUMNS)
        .where((eb) => eb.and({ 'rsvps.eventId': eventId, answer: 'going', isActive: true }));

/** Selects, from `events` and `users`, the invitees and group members who could answer and have not. */
export function selectUnansweredUsers(context, event) {
    const audienceGroupId = event.visibility === 'invited' ? null : event.groupId;
    const audienceIds = sql`(
        SELECT user_id FROM event_invitees WHERE event_id = ${event.id}
        UNION
        SELECT user_id FROM memberships WHERE group_id = ${audienceGroupId} AND status = 'active'
    )`;
    return context.db
        .selectFrom(['events', 'users'])
        .where('events.id', '=', event.id)
        .where('users.id', 'in', audienceIds)
        .where('users.isActive', '=', true)
        .where(isUserWithinAgeRange(context, event))
        .where(sql`NOT ${hasAnswerFrom(USER_ID_COLUMN)} AND NOT ${hasRemoved(USER_ID_COLUMN)}`);
}

export async function listUnansweredIds(context, event) {
    const rows = await selectUnansweredUsers(context, event).select('users.id').execute();
    return rows.map((row) => row.id);
}

/** Refreshes `event` for everyone who is looking at it or its group, and the plans of `userIds`. */
export async function invalidateEvent(tx, event, userIds = []) {
    await invalidateForWatchers(tx, `/events/${event.id}`);
    if (event.groupId) {
        await invalidateForWatchers(tx, `/groups/${event.groupId}`);
    }
    await invalidateForUsers(tx, userIds, ['/plans']);
}
