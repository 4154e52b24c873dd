import { z } from 'zod';
import { ADULT_AGE, getAge, MAX_AGE, MIN_AGE } from '../accounts/age.js';

// An age range is any object with `minAge` and `maxAge`, both inclusive: a group or an event.

const AGE_ERROR = `Ages go from ${MIN_AGE} to ${MAX_AGE}.`;

export const ageLimitSchema = z.int(AGE_ERROR).min(MIN_AGE, AGE_ERROR).max(MAX_AGE, AGE_ERROR);

/** For `schema.check(...)` on an object that holds an age range. */
export const ageOrderCheck = z.refine(({ minAge = MIN_AGE, maxAge = MAX_AGE }) => minAge <= maxAge, {
    path: ['maxAge'],
    error: "The oldest age can't be below the youngest.",
});

export const getDefaultAgeRange = (isMinor) =>
    isMinor ? { minAge: MIN_AGE, maxAge: ADULT_AGE - 1 } : { minAge: ADULT_AGE, maxAge: MAX_AGE };

/** MAX_AGE is the top of the scale, so it includes everyone older. */
export const getCappedAge = (birthDate, now) => Math.min(getAge(birthDate, now), MAX_AGE);

export function isWithinAgeRange({ minAge, maxAge }, birthDate, now) {
    const age = getCappedAge(birthDate, now);
    return age >= minAge && age <= maxAge;
}

export const isOnlyForMinors = ({ maxAge }) => maxAge < ADULT_AGE;

export const isOnlyForAdults = ({ minAge }) => minAge >= ADULT_AGE;

/**
 * Returns the one of `refusals` that someone gets for leading or hosting `ageRange`, or null. An under-18 cannot
 * run something only for adults, and only a business's adults can run something only for under-18s.
 */
export function findOrganiserAgeRefusal(ageRange, { isMinor, groupType }, refusals) {
    if (isMinor) {
        return isOnlyForAdults(ageRange) ? refusals.onlyForAdults() : null;
    }
    return isOnlyForMinors(ageRange) && groupType !== 'business' ? refusals.onlyForMinors() : null;
}

export const formatAgeRange = ({ minAge, maxAge }) => `${minAge}–${maxAge}`;
