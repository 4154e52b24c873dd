import { ADULT_AGE, isMinor } from '@sevenish/core/accounts/age';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { getEventStatus } from '@sevenish/core/events/status';
import { sql } from 'kysely';
import { HOBBY_COLUMNS } from '../accounts/hobbies.js';
import { findUser } from '../accounts/users.js';
import { markAsPrepared } from '../platform/database/preparedStatements.js';
import { excludesUser, hasAnswerFrom, hasGroupMember, hasInvitee, isHostedBy } from './conditions.js';

// Every column, by name, because a prepared statement cannot use `events.*`.
const EVENT_COLUMNS = [
    'id',
    'groupId',
    'creatorId',
    'title',
    'description',
    'hobbyId',
    'level',
    'format',
    'visibility',
    'minAge',
    'maxAge',
    'startsAt',
    'endsAt',
    'timeZone',
    'lat',
    'lng',
    'venueLabel',
    'country',
    'capacity',
    'maxGuests',
    'playersChooseTeams',
    'goingCount',
    'maybeCount',
    'waitingCount',
    'threadId',
    'hasOwnThread',
    'seriesId',
    'seriesIndex',
    'repeatEventId',
    'revision',
    'nextNoticeAt',
    'cancelledAt',
    'cancellationReason',
    'createdAt',
].map((name) => `events.${name}`);

/** The SQL condition on `events` for the events that `user` may see. */
export function isEventVisibleTo(context, user) {
    const isUserMinor = isMinor(user.birthDate, context.clock.getNow());
    const isInAudience = sql`(
        events.visibility = 'public'
        OR (events.visibility = 'group' AND ${hasGroupMember(user.id)})
        OR ${hasInvitee(user.id)}
        OR ${hasAnswerFrom(user.id)}
    )`;
    return sql`(
        (${isInAudience} AND (${isUserMinor} OR events.max_age >= ${ADULT_AGE}) AND NOT ${excludesUser(user.id)})
        OR ${isHostedBy(user.id)}
    )`;
}

/**
 * A SQL condition on `events` that leaves out every occurrence of a series after its next one.
 * `earlierCondition` limits which preceding occurrences, aliased `earlier`, count.
 */
export const isNextOccurrence = (context, earlierCondition = sql`true`) => sql`(events.series_id IS NULL OR NOT EXISTS (
    SELECT FROM events AS earlier
    WHERE earlier.series_id = events.series_id AND earlier.series_index < events.series_index
        AND earlier.cancelled_at IS NULL AND earlier.ends_at > ${context.clock.getNow()} AND ${earlierCondition}
))`;

/** Selects rows of `events` with their hobby and group, whoever may see them. */
export const selectEventRows = (context) =>
    context.db
        .selectFrom('events')
        .innerJoin('hobbies', 'hobbies.id', 'events.hobbyId')
        .leftJoin('groups', 'groups.id', 'events.groupId')
        .select(EVENT_COLUMNS)
        .select(HOBBY_COLUMNS)
        .select(['groups.name as groupName', 'groups.type as groupType', 'groups.threadId as groupThreadId']);

/** Selects the events that `user` may see, with `isHost` and the user's RSVP, aliased `own`. */
export const selectEvents = (context, user) =>
    selectEventRows(context)
        .leftJoin('rsvps as own', (join) => join.onRef('own.eventId', '=', 'events.id').on('own.userId', '=', user.id))
        .select(['own.answer as myAnswer', 'own.guestNames as myGuestNames', 'own.teamId as myTeamId'])
        .select(['own.answerNumber as myAnswerNumber', 'own.hasLeftThread', isHostedBy(user.id).as('isHost')])
        .where(isEventVisibleTo(context, user));

const findEvent = (context, user, eventId) =>
    selectEvents(context, user).where('events.id', '=', eventId).$call(markAsPrepared).executeTakeFirst();

/** Loads an event through the relation of `user`, or throws a 404 refusal. */
export async function loadEvent(context, user, eventId) {
    const event = await findEvent(context, user, eventId);
    if (!event) {
        throw eventRefusals.notFound();
    }
    return event;
}

export async function loadHostedEvent(context, user, eventId) {
    const event = await loadEvent(context, user, eventId);
    if (!event.isHost) {
        throw eventRefusals.hostsOnly();
    }
    return event;
}

/** Takes the row lock that serialises every change to an event and its RSVPs. Returns the row, if any. */
export const lockEvent = (tx, eventId) =>
    selectEventRows(tx)
        .where('events.id', '=', eventId)
        .forNoKeyUpdate('events')
        .$call(markAsPrepared)
        .executeTakeFirst();

/** Keeps the memberships of the event's group unchanged until commit. Call it before lockEvent. */
export const lockEventGroup = (tx, eventId) =>
    tx.db
        .selectFrom('groups')
        .select('id')
        .where('id', '=', tx.db.selectFrom('events').select('groupId').where('id', '=', eventId))
        .forShare()
        .execute();

export async function lockHostedEvent(tx, user, eventId) {
    await lockEvent(tx, eventId);
    return loadHostedEvent(tx, user, eventId);
}

export function assertEventOpen(context, event) {
    const status = getEventStatus(event, context.clock.getNow());
    if (status === 'cancelled') {
        throw eventRefusals.cancelled();
    }
    if (status === 'finished') {
        throw eventRefusals.finished();
    }
}

export async function canWatchEvent(context, userId, eventId) {
    const user = await findUser(context, userId);
    return Boolean(await findEvent(context, user, eventId));
}
