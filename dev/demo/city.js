import { DAY_MS } from '@sevenish/core/common/durations';
import { fromWallClock, toWallClock } from '@sevenish/core/time/wallClock';

export const DEMO_CITY = { name: 'Bristol', timeZone: 'Europe/London', point: { lat: 51.4545, lng: -2.5879 } };

/** Returns the ISO instant of `time` ("HH:mm") in the demo city, `dayOffset` days from today. */
export function getDemoTime(dayOffset, time) {
    const { date } = toWallClock(Date.now() + dayOffset * DAY_MS, DEMO_CITY.timeZone);
    return fromWallClock({ date, time }, DEMO_CITY.timeZone).toISOString();
}
