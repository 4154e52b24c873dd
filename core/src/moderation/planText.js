import { formatCalendarDate, getZoneLabel } from '../time/format.js';
import { toWallClock } from '../time/wallClock.js';

/** The message is read later and by someone else, so its dates are never relative. */
function formatPlanTime({ startsAt, endsAt, timeZone }, viewerTimeZone) {
    const start = toWallClock(startsAt, timeZone);
    const end = toWallClock(endsAt, timeZone);
    const endText = end.date === start.date ? end.time : `${formatCalendarDate(end.date)}, ${end.time}`;
    const rangeText = `${formatCalendarDate(start.date)}, ${start.time} to ${endText}`;
    const zoneLabel = getZoneLabel(startsAt, timeZone, viewerTimeZone);
    return zoneLabel ? `${rangeText} (${zoneLabel})` : rangeText;
}

/** Names the other person at a meetup of two, and otherwise only the hosts. */
function describeCompany({ goingCount, previewAttendees, hosts }, viewerId) {
    const listOtherNames = (people) => people.filter(({ id }) => id !== viewerId).map((person) => person.displayName);
    const attendeeNames = listOtherNames(previewAttendees);
    const hostNames = listOtherNames(hosts);
    const partnerName = goingCount === 2 && attendeeNames.length === 1 ? attendeeNames[0] : null;
    const otherHostNames = hostNames.filter((name) => name !== partnerName);
    return [
        partnerName && `With: ${partnerName}`,
        otherHostNames.length > 0 && `Hosted by: ${otherHostNames.join(', ')}`,
    ].filter(Boolean);
}

/** Returns the text that "Share this plan" sends about `event` (eventSchema). The recipient needs no account. */
export function buildPlanText(event, { viewerId, viewerTimeZone }) {
    const { lat, lng } = event.point;
    return [
        `Here's where I'll be: ${event.title}`,
        `When: ${formatPlanTime(event, viewerTimeZone)}`,
        `Where: ${event.venueLabel}`,
        `Coordinates: ${lat.toFixed(5)}, ${lng.toFixed(5)}`,
        ...describeCompany(event, viewerId),
        "It was arranged on Sevenish. Please check on me if you haven't heard from me afterwards.",
    ].join('\n');
}
