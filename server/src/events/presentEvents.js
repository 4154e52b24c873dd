import { describeRecurrence } from '@sevenish/core/events/recurrence';
import { getEventStatus } from '@sevenish/core/events/status';
import { sql } from 'kysely';
import { presentHobby } from '../accounts/hobbies.js';
import { PERSON_COLUMNS, presentPerson } from '../accounts/users.js';
import { selectMemberThreads } from '../chat/threadAccess.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { markAsPrepared } from '../platform/database/preparedStatements.js';
import { isEventVisibleTo, loadEvent } from './access.js';
import { isAttendeeVisibleTo } from './attendance/attendeeVisibility.js';
import { getWaitlistPosition } from './attendance/waitlist.js';
import { IS_DROPPED_OCCURRENCE, isEventOpen } from './conditions.js';
import { listTeams } from './teams/teams.js';

const PREVIEW_ATTENDEE_COUNT = 12;
const MAX_CLASH_COUNT = 3;

// The first to answer, so the cost is the same for an event of any size.
const PREVIEW_RSVPS = sql`(
    SELECT user_id, answer_number FROM rsvps WHERE event_id = events.id AND answer = 'going'
    ORDER BY answer_number LIMIT ${PREVIEW_ATTENDEE_COUNT}
)`.as('rsvps');

const listPreviewAttendees = (context, viewer, eventIds) =>
    context.db
        .selectFrom('events')
        .crossJoinLateral(PREVIEW_RSVPS)
        .innerJoin('users', 'users.id', 'rsvps.userId')
        .select(['events.id as eventId', ...PERSON_COLUMNS])
        .where(isAnyOf('events.id', eventIds))
        .where(isAttendeeVisibleTo(context, viewer))
        .orderBy('rsvps.answerNumber')
        .$call(markAsPrepared)
        .execute();

/** Converts rows of selectEvents to eventSummarySchema for `viewer`, in one query. */
export async function presentEventSummaries(context, viewer, events) {
    const eventIds = events.map((event) => event.id);
    const attendees = await listPreviewAttendees(context, viewer, eventIds);
    return events.map((event) => ({
        ...event,
        status: getEventStatus(event, context.clock.getNow()),
        point: { lat: event.lat, lng: event.lng },
        hobby: presentHobby(event),
        group: event.groupId && { id: event.groupId, name: event.groupName, type: event.groupType },
        previewAttendees: attendees.filter((attendee) => attendee.eventId === event.id).map(presentPerson),
    }));
}

/** Hosts always see one another, because an edit sends the whole list of co-hosts back. */
const listVisibleHosts = (context, viewer, event) =>
    context.db
        .selectFrom('events')
        .innerJoin('eventHosts', 'eventHosts.eventId', 'events.id')
        .innerJoin('users', 'users.id', 'eventHosts.userId')
        .select(PERSON_COLUMNS)
        .where('events.id', '=', event.id)
        .where(event.isHost ? sql`users.is_active` : isAttendeeVisibleTo(context, viewer))
        .orderBy(sql`users.id = events.creator_id`, 'desc')
        .orderBy('users.displayName')
        .$call(markAsPrepared)
        .execute();

const listClashes = (context, viewer, event) =>
    context.db
        .selectFrom('rsvps')
        .innerJoin('events', 'events.id', 'rsvps.eventId')
        .select(['events.id', 'title', 'startsAt', 'timeZone'])
        .where((eb) => eb.and({ userId: viewer.id, answer: 'going' }))
        .where('events.id', '<>', event.id)
        .where('startsAt', '<', event.endsAt)
        .where('endsAt', '>', event.startsAt)
        .where(isEventOpen(context))
        .orderBy('startsAt')
        .limit(MAX_CLASH_COUNT)
        .$call(markAsPrepared)
        .execute();

async function presentSeries(context, viewer, seriesId) {
    const { frequency, anchorDate, untilDate } = await context.db
        .selectFrom('eventSeries')
        .select(['frequency', 'anchorDate', 'untilDate'])
        .where('id', '=', seriesId)
        .executeTakeFirstOrThrow();
    const occurrences = await context.db
        .selectFrom('events')
        .select(['id', 'startsAt', sql`cancelled_at IS NOT NULL`.as('isCancelled')])
        .where('seriesId', '=', seriesId)
        .where('endsAt', '>', context.clock.getNow())
        .where(sql`NOT ${IS_DROPPED_OCCURRENCE}`)
        .where(isEventVisibleTo(context, viewer))
        .orderBy('startsAt')
        .execute();
    return { frequency, untilDate, description: describeRecurrence(frequency, anchorDate), occurrences };
}

/** Loads an event as eventSchema for `viewer`, or throws a 404 refusal. */
export async function loadPresentedEvent(context, viewer, eventId) {
    const event = await loadEvent(context, viewer, eventId);
    const [summary] = await presentEventSummaries(context, viewer, [event]);
    const hosts = await listVisibleHosts(context, viewer, event);
    const thread = await selectMemberThreads(context, viewer.id)
        .clearSelect()
        .select('threads.id')
        .where('threads.id', '=', event.threadId)
        .$call(markAsPrepared)
        .executeTakeFirst();
    return {
        ...summary,
        hosts: hosts.map(presentPerson),
        creatorId: hosts.some((host) => host.id === event.creatorId) ? event.creatorId : null,
        threadId: thread?.id ?? null,
        teams: event.format === 'team_match' ? await listTeams(context, eventId) : [],
        series: event.seriesId && (await presentSeries(context, viewer, event.seriesId)),
        myGuestNames: event.myGuestNames ?? [],
        waitlistPosition: await getWaitlistPosition(context, event),
        clashes: await listClashes(context, viewer, event),
    };
}
