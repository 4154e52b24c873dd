import { isMinor } from '@sevenish/core/accounts/age';
import { DELETED_PERSON } from '@sevenish/core/accounts/deletedPerson';
import { PERSON_COLUMNS, presentPerson } from '../accounts/users.js';
import { isAnyOf } from '../platform/database/expressions.js';

function presentParty(user, now) {
    if (!user?.displayName) {
        return { ...DELETED_PERSON, isMinor: false, isSuspended: false };
    }
    return {
        id: user.id,
        displayName: user.displayName,
        photoUrl: presentPerson(user).photoUrl,
        isMinor: isMinor(user.birthDate, now),
        isSuspended: user.suspendedAt !== null,
    };
}

/** Like loadPersonLookup, for moderators: only an erased member reads "Deleted user". */
export async function loadPartyLookup(context, userIds) {
    const users = await context.db
        .selectFrom('users')
        .select([...PERSON_COLUMNS, 'birthDate', 'suspendedAt'])
        .where(isAnyOf('id', [...new Set(userIds)]))
        .execute();
    const usersById = new Map(users.map((user) => [user.id, user]));
    return (userId) => presentParty(usersById.get(userId), context.clock.getNow());
}
