import { DAY_MS, HOUR_MS, SECOND_MS } from '@sevenish/core/common/durations';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import { sql } from 'kysely';
import { isHostedBy } from '../conditions.js';
import { selectRelatedEvents } from './plans.js';

const PRODUCT_ID = { company: 'Sevenish', product: 'Plans', language: 'EN' };
const FEED_HISTORY_MS = 90 * DAY_MS;
const FEED_REFRESH_SECONDS = HOUR_MS / SECOND_MS;
const MAX_FEED_EVENT_COUNT = 1000;

function getCalendarStatus(event) {
    if (event.cancelledAt) {
        return ICalEventStatus.CANCELLED;
    }
    return ['maybe', 'waiting'].includes(event.myAnswer) ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED;
}

const toCalendarEvent = (context, event) => ({
    id: `${event.id}@sevenish`,
    sequence: event.revision,
    stamp: context.clock.getNow(),
    start: event.startsAt,
    end: event.endsAt,
    summary: event.title,
    // The library escapes LF and CRLF but not a lone CR, which some parsers read as a line break.
    description: event.description.replace(/\r\n?/g, '\n'),
    location: { title: event.venueLabel, geo: { lat: event.lat, lon: event.lng } },
    url: `${context.settings.webAppUrl}/events/${event.id}`,
    status: getCalendarStatus(event),
});

/** Renders rows of selectEvents as iCalendar text. Times are in UTC, so no time zone definitions are needed. */
export const renderCalendar = (context, events, options) =>
    ical({
        prodId: PRODUCT_ID,
        method: ICalCalendarMethod.PUBLISH,
        events: events.map((event) => toCalendarEvent(context, event)),
        ...options,
    }).toString();

export async function renderPlansCalendar(context, user) {
    const events = await selectRelatedEvents(context, user)
        .where(sql`(own.answer <> 'no' OR ${isHostedBy(user.id)})`)
        .where('events.endsAt', '>', context.clock.getNowPlus(-FEED_HISTORY_MS))
        .orderBy('events.startsAt', 'desc')
        .limit(MAX_FEED_EVENT_COUNT)
        .execute();
    return renderCalendar(context, events, { name: 'Sevenish plans', ttl: FEED_REFRESH_SECONDS });
}
