import { getAge, isMinor, isSameAgeGroup } from '@sevenish/core/accounts/age';
import { decodeFreeTimes } from '@sevenish/core/accounts/freeTimes';
import { peopleRefusals } from '@sevenish/core/people/refusals';
import { formatDistance, getDistanceKm } from '@sevenish/core/places/distance';
import { findUser, getHomePoint, presentPerson } from '../accounts/users.js';
import { hasBlocked } from './blocks.js';
import { presentBondSummary } from './bonds/bondLists.js';
import { getOtherUserId, selectOpenBondsWith } from './bonds/bondQueries.js';
import { findRequestRefusal } from './bonds/requestRules.js';
import { loadHobbyComparison } from './hobbyComparison.js';

const HIDDEN_DETAILS = { age: null, cityLabel: null, distanceLabel: null, sharedFreeTimes: [] };

const presentDetails = (viewer, user, now) => ({
    age: user.showAge ? getAge(user.birthDate, now) : null,
    cityLabel: user.cityLabel,
    distanceLabel: formatDistance(getDistanceKm(getHomePoint(viewer), getHomePoint(user))),
    sharedFreeTimes: decodeFreeTimes(viewer.freeTimesMask & user.freeTimesMask),
});

/**
 * Returns a function that converts the row of any of `userIds` to memberSchema. Age, place and free times
 * are shown only to a bond, or to someone who could find the member in Discover.
 */
export async function loadMemberPresenter(context, viewer, userIds) {
    const now = context.clock.getNow();
    const [compareHobbies, bonds] = await Promise.all([
        loadHobbyComparison(context, viewer.id, userIds),
        selectOpenBondsWith(context, viewer.id, userIds).execute(),
    ]);
    return (user) => {
        const bond = bonds.find((row) => getOtherUserId(row, viewer.id) === user.id);
        const showsDetails = bond?.status === 'accepted' || (user.discoverable && isSameAgeGroup(viewer, user, now));
        return {
            ...presentPerson(user),
            ...compareHobbies(user.id),
            ...(showsDetails ? presentDetails(viewer, user, now) : HIDDEN_DETAILS),
            bio: user.bio,
            bond: bond ? presentBondSummary(bond, viewer.id) : null,
        };
    };
}

/** Whether `otherUserId` is listed to `userId` in the thread of a group or an event. */
async function hasCommonGroupThread(context, userId, otherUserId) {
    const thread = await context.db
        .selectFrom('threadMembers as own')
        .innerJoin('threadMembers as other', 'other.threadId', 'own.threadId')
        .innerJoin('threads', 'threads.id', 'own.threadId')
        .select('threads.id')
        .where('own.userId', '=', userId)
        .where('other.userId', '=', otherUserId)
        .where('threads.kind', '<>', 'private')
        .where('threads.closedAt', 'is', null)
        .where((eb) => eb.or({ 'other.isListed': true, 'own.isModerator': true }))
        .executeTakeFirst();
    return thread !== undefined;
}

/** Returns memberDetailSchema. An adult can open an under-18's profile only as a bond or a fellow member. */
export async function loadMember(context, viewer, userId) {
    const user = await findUser(context, userId);
    if (!user?.isActive || (await hasBlocked(context, userId, viewer.id))) {
        throw peopleRefusals.memberNotFound();
    }
    const presentMember = await loadMemberPresenter(context, viewer, [userId]);
    const member = presentMember(user);

    const now = context.clock.getNow();
    const isAdultViewingMinor = isMinor(user.birthDate, now) && !isMinor(viewer.birthDate, now);
    if (isAdultViewingMinor && !member.bond && !(await hasCommonGroupThread(context, viewer.id, userId))) {
        throw peopleRefusals.memberNotFound();
    }

    const isBlocked = await hasBlocked(context, viewer.id, userId);
    const refusal = member.bond ? null : await findRequestRefusal(context, viewer, user);
    // A blocker is hidden from the blocked member, and must not be able to watch their distance unseen.
    return { ...member, ...(isBlocked ? HIDDEN_DETAILS : {}), isBlocked, requestRefusal: refusal?.message ?? null };
}
