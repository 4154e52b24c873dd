import { getAge, isMinor, MIN_AGE } from '@sevenish/core/accounts/age';
import { decodeFreeTimes, encodeFreeTimes } from '@sevenish/core/accounts/freeTimes';
import { accountRefusals } from '@sevenish/core/accounts/refusals';
import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { snapToHomeCell } from '@sevenish/core/places/homeCell';
import { findNearestTown } from '../places/towns.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { runHooks } from '../platform/registry.js';
import { assertAcceptableText } from '../platform/wordFilter.js';
import { listUserHobbies, replaceUserHobbies } from './hobbies.js';
import { getHomePoint } from './users.js';

export async function presentOwnUser(context, user) {
    const hasProfile = user.termsAcceptedAt !== null;
    return {
        ...user,
        hasProfile,
        photoUrl: getFileUrl(user.photoFileId),
        homePoint: hasProfile ? getHomePoint(user) : null,
        hobbies: await listUserHobbies(context, user.id),
        freeTimes: decodeFreeTimes(user.freeTimesMask),
        isMinor: hasProfile && isMinor(user.birthDate, context.clock.getNow()),
    };
}

function assertBirthDateAllowed(user, birthDate, now) {
    if (user.birthDate !== null && user.birthDate !== birthDate) {
        throw accountRefusals.birthDateLocked();
    }
    if (getAge(birthDate, now) < MIN_AGE) {
        throw accountRefusals.tooYoung();
    }
}

/** Kysely skips undefined values, so optional fields that `profile` omits keep their stored value. */
function buildProfileColumns(user, profile, now) {
    const home = snapToHomeCell(profile.homePoint);
    const defaultDiscoverable = user.termsAcceptedAt ? user.discoverable : !isMinor(profile.birthDate, now);
    return {
        displayName: profile.displayName,
        birthDate: profile.birthDate,
        bio: profile.bio,
        homeLat: home.lat,
        homeLng: home.lng,
        cityLabel: profile.cityLabel,
        country: findNearestTown(home).country,
        freeTimesMask: profile.freeTimes && encodeFreeTimes(profile.freeTimes),
        discoverable: profile.discoverable ?? defaultDiscoverable,
        showAge: profile.showAge,
        termsAcceptedAt: user.termsAcceptedAt ?? now,
    };
}

export function saveProfile(context, userId, profile) {
    const hobbyNames = profile.hobbies.map((hobby) => hobby.name);
    assertAcceptableText(profile.displayName, profile.bio, profile.cityLabel, ...hobbyNames);

    return runInTransaction(context, async (tx) => {
        const now = tx.clock.getNow();
        const previousUser = await tx.db
            .selectFrom('users')
            .selectAll()
            .where('id', '=', userId)
            .forNoKeyUpdate()
            .executeTakeFirstOrThrow();
        assertBirthDateAllowed(previousUser, profile.birthDate, now);

        const user = await tx.db
            .updateTable('users')
            .set(buildProfileColumns(previousUser, profile, now))
            .where('id', '=', userId)
            .returningAll()
            .executeTakeFirstOrThrow();
        await replaceUserHobbies(tx, userId, profile.hobbies);
        await runHooks(tx, 'user.changed', { userId });
        return presentOwnUser(tx, user);
    });
}
