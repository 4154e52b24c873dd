import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/durations.js';
import { getDeviceTimeZone, getUtcOffsetMs, toWallClock } from './wallClock.js';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats "YYYY-MM-DD" as "Tue 12 Jan", or as "12 Jan 2027" with `withYear`. */
export function formatCalendarDate(date, { withYear = false } = {}) {
    // The format of toUTCString is fixed by the language, unlike Intl's, which differs between platforms.
    const [weekday, day, month, year] = new Date(date).toUTCString().split(/,? /);
    return withYear ? `${Number(day)} ${month} ${year}` : `${weekday} ${Number(day)} ${month}`;
}

export const formatTime = (instant, { timeZone } = {}) => toWallClock(instant, timeZone).time;

/** Returns "Today", "Tomorrow", "Yesterday", "Tue 12 Jan" or, in another year, "12 Jan 2026". */
export function formatDay(instant, { timeZone, now = new Date() } = {}) {
    const { date } = toWallClock(instant, timeZone);
    const { date: today } = toWallClock(now, timeZone);
    const dayOffset = (Date.parse(date) - Date.parse(today)) / DAY_MS;
    const withYear = date.slice(0, 4) !== today.slice(0, 4);
    return RELATIVE_DAY_NAMES[dayOffset] ?? formatCalendarDate(date, { withYear });
}

export const formatZoneName = (timeZone) => `${timeZone.split('/').pop().replace(/_/g, ' ')} time`;

/** Returns a label such as "Chicago time" when the viewer's clock differs at `instant`, otherwise null. */
export function getZoneLabel(instant, timeZone, viewerTimeZone = getDeviceTimeZone()) {
    if (!timeZone || getUtcOffsetMs(instant, timeZone) === getUtcOffsetMs(instant, viewerTimeZone)) {
        return null;
    }
    return formatZoneName(timeZone);
}

/** Returns "Tomorrow, 19:00", followed by a zone label when `timeZone` differs from the viewer's. */
export function formatDayTime(instant, { timeZone, viewerTimeZone, now } = {}) {
    const text = `${formatDay(instant, { timeZone, now })}, ${formatTime(instant, { timeZone })}`;
    const zoneLabel = getZoneLabel(instant, timeZone, viewerTimeZone);
    return zoneLabel ? `${text} (${zoneLabel})` : text;
}

/** Returns "Just now", "5 min ago", "3 h ago" or the day. */
export function formatTimeAgo(instant, { now = new Date() } = {}) {
    const elapsedMs = now - new Date(instant);
    if (elapsedMs < MINUTE_MS) {
        return 'Just now';
    }
    if (elapsedMs < HOUR_MS) {
        return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
    }
    return elapsedMs < DAY_MS ? `${Math.floor(elapsedMs / HOUR_MS)} h ago` : formatDay(instant, { now });
}
