import { capitalize } from '../common/text.js';
import { getWeekdayIndex } from '../time/calendarDate.js';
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
    return `${WEEKDAYS[getWeekdayIndex(date)]}-${getDayPart(time)}`;
}

const DAY_GROUP_LABELS = {
    [WEEKDAYS.join()]: 'All',
    [WEEKDAYS.slice(0, 5).join()]: 'Weekday',
    [WEEKDAYS.slice(5).join()]: 'Weekend',
};

/** Returns text such as "Tue, Thu evenings · Sat mornings", in the order of the week. */
export function formatFreeTimes(freeTimes) {
    const orderedTimes = FREE_TIMES.filter((freeTime) => freeTimes.includes(freeTime));
    const dayParts = new Set(orderedTimes.map((freeTime) => freeTime.split('-')[1]));
    const phrases = [...dayParts].map((dayPart) => {
        const weekdays = WEEKDAYS.filter((weekday) => freeTimes.includes(`${weekday}-${dayPart}`));
        const daysLabel = DAY_GROUP_LABELS[weekdays.join()] ?? weekdays.map(capitalize).join(', ');
        return `${daysLabel} ${dayPart}s`;
    });
    return phrases.join(' · ');
}
