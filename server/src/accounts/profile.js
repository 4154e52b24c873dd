import { getAge, isMinor, MIN_AGE } from '@sevenish/core/accounts/age';
import { decodeFreeTimes, encodeFreeTimes } from '@sevenish/core/accounts/freeTimes';
import { accountRefusals } from '@sevenish/core/accounts/refusals';
import { DAY_MS } from '@sevenish/core/common/durations';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { snapToHomeCell } from '@sevenish/core/places/homeCell';
import { sql } from 'kysely';
import { getTimeZone } from '../places/timeZones.js';
import { findNearestTown } from '../places/towns.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { invalidateForUsers } from '../platform/live/liveUpdates.js';
import { consumeQuota } from '../platform/quotas.js';
import { runHooks } from '../platform/registry.js';
import { isOffensive } from '../platform/wordFilter.js';
import { listUserHobbies, replaceUserHobbies } from './hobbies.js';
import { getHomePoint } from './users.js';

// Each move gives a new set of distances to other members, so the cap also limits triangulation.
export const HOME_MOVE_QUOTA = {
    name: 'homeMoves',
    limit: 10,
    windowMs: DAY_MS,
    message: "You've moved your home area a lot today. Try again tomorrow.",
};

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

/** The refusal names the field, because setup saves the fields of several steps at once. */
function assertAcceptableProfile({ displayName, bio, cityLabel, hobbies }) {
    const offensiveFieldLabel = [
        isOffensive(displayName) && 'your name',
        isOffensive(bio) && 'your bio',
        hobbies.some((hobby) => isOffensive(hobby.name)) && 'the hobby you typed',
        isOffensive(cityLabel) && 'your city',
    ].find(Boolean);
    if (offensiveFieldLabel) {
        throw commonRefusals.invalidInput(`Please reword ${offensiveFieldLabel}: other people can see it.`);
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
        timeZone: getTimeZone(home),
        freeTimesMask: profile.freeTimes && encodeFreeTimes(profile.freeTimes),
        discoverable: profile.discoverable ?? defaultDiscoverable,
        showAge: profile.showAge,
        termsAcceptedAt: user.termsAcceptedAt ?? now,
    };
}

/** Updates `columns`, announces the change and returns the member's own record. */
export async function updateUser(tx, userId, columns) {
    const user = await tx.db
        .updateTable('users')
        .set(columns)
        .where('id', '=', userId)
        .returningAll()
        .executeTakeFirstOrThrow();
    await runHooks(tx, 'user.changed', { userId });
    await invalidateForUsers(tx, [userId], ['/me']);
    return presentOwnUser(tx, user);
}

const isHomeMove = (user, { homeLat, homeLng }) =>
    user.homeLat !== null && (user.homeLat !== homeLat || user.homeLng !== homeLng);

export function saveProfile(context, userId, profile) {
    assertAcceptableProfile(profile);
    return runInTransaction(context, async (tx) => {
        const now = tx.clock.getNow();
        const previousUser = await tx.db
            .selectFrom('users')
            .selectAll()
            .where('id', '=', userId)
            .forNoKeyUpdate()
            .executeTakeFirstOrThrow();
        assertBirthDateAllowed(previousUser, profile.birthDate, now);

        const columns = buildProfileColumns(previousUser, profile, now);
        if (isHomeMove(previousUser, columns)) {
            await consumeQuota(tx, HOME_MOVE_QUOTA, userId);
        }
        await replaceUserHobbies(tx, userId, profile.hobbies);
        return updateUser(tx, userId, columns);
    });
}

/** A setting that is undefined keeps its stored value. */
export const savePrivacySettings = (context, userId, { discoverable, showAge }) =>
    runInTransaction(context, (tx) =>
        updateUser(tx, userId, {
            discoverable: discoverable ?? sql.ref('discoverable'),
            showAge: showAge ?? sql.ref('showAge'),
        }),
    );
