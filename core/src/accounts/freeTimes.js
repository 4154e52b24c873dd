import { toWallClock } from '../time/wallClock.js';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const DAY_PARTS = ['morning', 'afternoon', 'evening'];

/** Every weekly slot, such as "tue-evening". A slot's index is its bit in the stored mask. */
export const FREE_TIMES = WEEKDAYS.flatMap((weekday) => DAY_PARTS.map((dayPart) => `${weekday}-${dayPart}`));

export const encodeFreeTimes = (freeTimes) =>
    freeTimes.reduce((mask, freeTime) => mask | (1 << FREE_TIMES.indexOf(freeTime)), 0);

export const decodeFreeTimes = (mask) => FREE_TIMES.filter((_, index) => mask & (1 << index));

function getDayPart(time) {
    if (time < '12:00') {
        return 'morning';
    }
    return time < '17:00' ? 'afternoon' : 'evening';
}

/** Returns the weekly slot that contains `instant` in `timeZone`. */
export function getFreeTimeAt(instant, timeZone) {
    const { date, time } = toWallClock(instant, timeZone);
    const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
    return `${WEEKDAYS[daysSinceMonday]}-${getDayPart(time)}`;
}
