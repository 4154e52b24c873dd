import { DELETED_PERSON } from '@sevenish/core/accounts/deletedPerson';
import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { isAnyOf } from '../platform/database/expressions.js';

/** The columns that presentPerson reads, for queries that join `users`. */
export const PERSON_COLUMNS = ['users.id', 'users.displayName', 'users.photoFileId', 'users.isActive'];

export const getHomePoint = (user) => ({ lat: user.homeLat, lng: user.homeLng });

export const findUser = (context, userId) =>
    context.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();

export function findOrCreateUser(context, email) {
    return context.db
        .insertInto('users')
        .values({ email, createdAt: context.clock.getNow() })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returningAll()
        .executeTakeFirstOrThrow();
}

/** Converts a row of `users` to personSchema. A missing or hidden user reads "Deleted user". */
export function presentPerson(user) {
    if (!user?.isActive) {
        return DELETED_PERSON;
    }
    return { id: user.id, displayName: user.displayName, photoUrl: getFileUrl(user.photoFileId) };
}

/** Loads `userIds` in one query and returns a function from a user id (or null) to personSchema. */
export async function loadPersonLookup(context, userIds) {
    const users = await context.db
        .selectFrom('users')
        .select(PERSON_COLUMNS)
        .where(isAnyOf('id', [...new Set(userIds)]))
        .execute();
    const usersById = new Map(users.map((user) => [user.id, user]));
    return (userId) => presentPerson(usersById.get(userId));
}
