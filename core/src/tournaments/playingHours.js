import { DAY_MS } from '../common/durations.js';
import { addDays } from '../time/calendarDate.js';
import { fromWallClock, toWallClock } from '../time/wallClock.js';

export const MAX_DAY_COUNT = 60;

const DEFAULT_HOURS = { startTime: '09:00', endTime: '22:00' };

export const endsAfterMidnight = (day) => day.endTime <= day.startTime;

/** Converts `days` of `{ date, startTime, endTime }` in `timeZone` to `{ startMs, endMs }`, earliest first. */
export function listPlayingPeriods(days, timeZone) {
    const toMs = (date, time) => fromWallClock({ date, time }, timeZone).getTime();
    return days
        .map((day) => ({
            startMs: toMs(day.date, day.startTime),
            endMs: toMs(endsAfterMidnight(day) ? addDays(day.date, 1) : day.date, day.endTime),
        }))
        .sort((first, second) => first.startMs - second.startMs);
}

/** Returns the first start from `earliestMs` at which `durationMs` fits a period. The last period may overrun. */
export function findStartMs(periods, earliestMs, durationMs) {
    const period = periods.find(({ startMs, endMs }) => Math.max(startMs, earliestMs) + durationMs <= endMs);
    return Math.max((period ?? periods.at(-1)).startMs, earliestMs);
}

function createDay(startsAt, endsAt, timeZone) {
    const start = toWallClock(startsAt, timeZone);
    return { date: start.date, startTime: start.time, endTime: toWallClock(endsAt, timeZone).time };
}

/** Derives playing hours from an event's start and end. */
export function getDefaultDays({ startsAt, endsAt, timeZone }) {
    const firstDay = createDay(startsAt, endsAt, timeZone);
    if (endsAt - startsAt <= DAY_MS) {
        return [firstDay];
    }
    // An event that ends at 00:00 has no play on that date.
    const lastDate = toWallClock(endsAt - 1, timeZone).date;
    const dayCount = Math.min((Date.parse(lastDate) - Date.parse(firstDay.date)) / DAY_MS + 1, MAX_DAY_COUNT);
    const hours = endsAfterMidnight(firstDay) ? DEFAULT_HOURS : firstDay;
    return Array.from({ length: dayCount }, (_, index) => ({
        date: addDays(firstDay.date, index),
        startTime: index === 0 ? firstDay.startTime : hours.startTime,
        endTime: index === dayCount - 1 ? firstDay.endTime : hours.endTime,
    }));
}

export const shiftDays = (days, offsetMs, timeZone) =>
    listPlayingPeriods(days, timeZone).map(({ startMs, endMs }) =>
        createDay(startMs + offsetMs, endMs + offsetMs, timeZone),
    );
