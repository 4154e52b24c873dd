import { formatCalendarDate, getZoneLabel } from '@sevenish/core/time/format';
import { toWallClock } from '@sevenish/core/time/wallClock';

// Texts that notices and quiet lines share. Mail and cached lines are read later, so dates are never relative.

/** The fields of `event` that its notices and quiet lines store. */
export const getEventData = ({ id, title, startsAt, timeZone, venueLabel }) => ({
    eventId: id,
    title,
    startsAt,
    timeZone,
    venueLabel,
});

/** A notice's data has `viewerTimeZone`. A quiet line is the same for every reader, so it has no zone label. */
function formatInstant(instant, timeZone, viewerTimeZone = timeZone) {
    const { date, time } = toWallClock(instant, timeZone);
    const zoneLabel = getZoneLabel(instant, timeZone, viewerTimeZone);
    return `${formatCalendarDate(date)}, ${time}${zoneLabel ? ` ${zoneLabel}` : ''}`;
}

export const formatEventStart = ({ startsAt, timeZone, viewerTimeZone }) =>
    formatInstant(startsAt, timeZone, viewerTimeZone);

export const describeEvent = (event) => `${event.title} (${formatEventStart(event)})`;

/** `move` holds only what changed: the new `startsAt`, `endsAt` or `venueLabel`. */
export function describeMove({ move, hasLaterDates, ...previousEvent }) {
    const formatNewTime = (instant) => formatInstant(instant, move.timeZone, previousEvent.viewerTimeZone);
    const changes = [
        move.startsAt && `now starts ${formatNewTime(move.startsAt)}`,
        move.endsAt && `now ends ${formatNewTime(move.endsAt)}`,
        move.venueLabel && `is now at ${move.venueLabel}`,
        move.hasNewPoint && !move.venueLabel && 'has a new spot on the map',
    ];
    const text = `${describeEvent(previousEvent)} ${changes.filter(Boolean).join(' and ')}`;
    return hasLaterDates ? `${text}. Later dates have changed too` : text;
}

export function describeCancellation({ reason, hasLaterDates, ...event }) {
    const text = `${describeEvent(event)} ${hasLaterDates ? 'and all later dates are' : 'is'} cancelled`;
    return reason ? `${text}: ${reason}` : text;
}

export const describeRecurrenceChange = ({ title, frequency, untilDate }) =>
    `${title} now repeats ${frequency}, ${untilDate ? `until ${formatCalendarDate(untilDate)}` : 'with no last date'}`;

export const describeResult = ({ title, teams }) =>
    `${title}: ${teams.map(({ name, score }) => `${name} ${score}`).join(', ')}`;
