import { sql } from 'kysely';
import { PERSON_COLUMNS, presentPerson } from '../accounts/users.js';
import { createTimeOrder, fetchPage } from '../platform/database/pagination.js';

const CONTACT_ORDER = createTimeOrder('contacts.endedAt', 'users.id');

/** A past contact may have blocked the viewer, so their current photo is withheld. */
export const presentPastContact = (user) => ({ ...presentPerson(user), photoUrl: null });

/** Selects the users who had a bond with `userId` or sent them a request, and have neither now. */
export function selectPastContacts(context, userId) {
    const contacts = sql`(
        SELECT CASE WHEN requester_id = ${userId} THEN addressee_id ELSE requester_id END AS user_id,
            bool_or(thread_id IS NOT NULL) AS was_bonded, max(coalesce(responded_at, created_at)) AS ended_at
        FROM bonds
        WHERE addressee_id = ${userId} OR (requester_id = ${userId} AND thread_id IS NOT NULL)
        GROUP BY 1
        HAVING bool_and(status IN ('declined', 'cancelled'))
    )`;
    return context.db
        .selectFrom(contacts.as('contacts'))
        .innerJoin('users', 'users.id', 'contacts.userId')
        .select([...PERSON_COLUMNS, 'contacts.wasBonded', 'contacts.endedAt']);
}

export async function listPastContacts(context, userId, pageQuery) {
    const page = await fetchPage(selectPastContacts(context, userId), CONTACT_ORDER, pageQuery);
    return { ...page, items: page.items.map((row) => ({ ...row, person: presentPastContact(row) })) };
}
