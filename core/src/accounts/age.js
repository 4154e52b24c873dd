import { toUtcDate } from '../time/calendarDate.js';

export const MIN_AGE = 13;
export const ADULT_AGE = 18;
export const MAX_AGE = 99;

/** Returns whole years from `birthDate` ("YYYY-MM-DD") to the UTC date of `now`. */
export function getAge(birthDate, now) {
    const today = toUtcDate(now);
    const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
    const hadBirthday = today.slice(5) >= birthDate.slice(5);
    return hadBirthday ? yearCount : yearCount - 1;
}

export const isMinor = (birthDate, now) => getAge(birthDate, now) < ADULT_AGE;

/** Whether two users are both under 18 or both adults. */
export const isSameAgeGroup = (user, otherUser, now) =>
    isMinor(user.birthDate, now) === isMinor(otherUser.birthDate, now);

/** Returns the latest birth date of someone who is at least `age`, for SQL comparisons. */
export function getLatestBirthDate(age, now) {
    const date = new Date(now);
    date.setUTCFullYear(now.getUTCFullYear() - age);
    const overflowedLeapDay = date.getUTCMonth() !== now.getUTCMonth();
    if (overflowedLeapDay) {
        date.setUTCDate(0);
    }
    return toUtcDate(date);
}
