import { DAY_MS } from '../common/durations.js';

// A calendar date is "YYYY-MM-DD". It has no time zone, so its arithmetic is done in UTC.

export const toUtcDate = (instant) => new Date(instant).toISOString().slice(0, 10);

export const addDays = (date, dayCount) => toUtcDate(Date.parse(date) + dayCount * DAY_MS);

/** Returns 0 for a Monday and 6 for a Sunday. */
export const getWeekdayIndex = (date) => (new Date(date).getUTCDay() + 6) % 7;
