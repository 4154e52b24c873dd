import { ADULT_AGE, getLatestBirthDate, MAX_AGE } from '@sevenish/core/accounts/age';
import { sql } from 'kysely';

// SQL conditions on the table `users`.

export const isUserAdult = (context) =>
    sql`users.birth_date <= ${getLatestBirthDate(ADULT_AGE, context.clock.getNow())}`;

/** The SQL form of isWithinAgeRange. */
export function isUserWithinAgeRange(context, { minAge, maxAge }) {
    const now = context.clock.getNow();
    const isOldEnough = sql`users.birth_date <= ${getLatestBirthDate(minAge, now)}`;
    if (maxAge === MAX_AGE) {
        return isOldEnough;
    }
    return sql`(${isOldEnough} AND users.birth_date > ${getLatestBirthDate(maxAge + 1, now)})`;
}
