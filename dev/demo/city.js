import { addDays } from '@sevenish/core/time/calendarDate';
import { fromWallClock, toWallClock } from '@sevenish/core/time/wallClock';

export const DEMO_CITY = { name: 'Bristol', timeZone: 'Europe/London', point: { lat: 51.4545, lng: -2.5879 } };

/** Returns the ISO instant of `time` ("HH:mm") in the demo city, `dayOffset` days from today. */
export function getDemoTime(dayOffset, time) {
    const date = addDays(toWallClock(Date.now(), DEMO_CITY.timeZone).date, dayOffset);
    return fromWallClock({ date, time }, DEMO_CITY.timeZone).toISOString();
}

/** Returns today's weekday in the demo city: 0 for a Sunday and 6 for a Saturday. */
export const getDemoWeekday = () => new Date(getDemoTime(0, '12:00')).getUTCDay();
