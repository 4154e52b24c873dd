import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { isAnyOf } from '../platform/database/expressions.js';

/** The columns that presentHobby reads beside `hobbyId`, for queries that join `hobbies`. */
export const HOBBY_COLUMNS = ['hobbies.name as hobbyName', 'hobbies.category as hobbyCategory'];

export const presentHobby = (row) => ({ id: row.hobbyId, name: row.hobbyName, category: row.hobbyCategory });

async function loadHobbiesByKey(context, keys) {
    const rows = await context.db.selectFrom('hobbies').selectAll().where(isAnyOf('key', keys)).execute();
    return new Map(rows.map((row) => [row.key, row]));
}

/** Returns a row of `hobbies` for each of `names`, in order. Spellings of one hobby share a row. */
export async function findOrCreateHobbies(context, names) {
    const hobbies = names.map(describeHobby);
    const keys = hobbies.map((hobby) => hobby.key);
    let rowsByKey = await loadHobbiesByKey(context, keys);

    // A fixed insertion order prevents deadlocks between members who add the same new hobbies.
    const missingRows = hobbies
        .filter(({ key }) => !rowsByKey.has(key))
        .map(({ key, name, category }) => ({ key, name, category }))
        .sort((left, right) => left.key.localeCompare(right.key));
    if (missingRows.length > 0) {
        await context.db
            .insertInto('hobbies')
            .values(missingRows)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        rowsByKey = await loadHobbiesByKey(context, keys);
    }
    return keys.map((key) => rowsByKey.get(key));
}

/** Returns rows of `hobbies`, each with a `userId` and that user's `level`, in the order each user chose. */
export function listHobbiesOfUsers(context, userIds) {
    return context.db
        .selectFrom('userHobbies')
        .innerJoin('hobbies', 'hobbies.id', 'userHobbies.hobbyId')
        .selectAll('hobbies')
        .select(['userHobbies.userId', 'userHobbies.level'])
        .where(isAnyOf('userHobbies.userId', userIds))
        .orderBy('userHobbies.sortIndex')
        .execute();
}

export const listUserHobbies = (context, userId) => listHobbiesOfUsers(context, [userId]);

export async function replaceUserHobbies(tx, userId, hobbies) {
    const names = hobbies.map((hobby) => hobby.name);
    const hobbyRows = await findOrCreateHobbies(tx, names);
    const rows = hobbies.map(({ level = null }, sortIndex) => ({
        userId,
        hobbyId: hobbyRows[sortIndex].id,
        level,
        sortIndex,
    }));
    await tx.db.deleteFrom('userHobbies').where('userId', '=', userId).execute();
    await tx.db
        .insertInto('userHobbies')
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}
