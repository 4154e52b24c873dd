import { isMinor, isSameAgeGroup, MAX_AGE, MIN_AGE } from '@sevenish/core/accounts/age';
import { clamp } from '@sevenish/core/common/numbers';
import { MAX_CAPACITY } from '@sevenish/core/events/inputSchemas';
import { getDefaultAgeRange } from '@sevenish/core/groups/ageRange';
import { PAIR_SIZE } from '@sevenish/core/proposals/rules';
import { listHobbiesOfUsers } from '../accounts/hobbies.js';
import { findUser, getHomePoint } from '../accounts/users.js';
import { selectEventRows } from '../events/access.js';
import { loadGroup } from '../groups/groupAccess.js';

// A scope holds what a proposal and its event inherit from the thread: `groupId`, `visibility`, `hobbyNames`
// (the default first), `ageRange`, the default `capacity`, and the `center` around which places are suggested.

const MIN_DEFAULT_CAPACITY = 10;

/** Returns the scope of a meetup of two. Its centre is the home of `user`, as a midpoint would reveal the other's. */
export async function loadPairScope(context, user, partnerId) {
    const partner = await findUser(context, partnerId);
    const hobbies = await listHobbiesOfUsers(context, [user.id, partnerId]);
    const listNames = (userId) => hobbies.filter((hobby) => hobby.userId === userId).map((hobby) => hobby.name);
    const sharedNames = listNames(user.id).filter((name) => listNames(partnerId).includes(name));
    const now = context.clock.getNow();
    // A bond survives the 18th birthday of one of the two.
    const isMixedAgePair = Boolean(partner) && !isSameAgeGroup(user, partner, now);
    return {
        groupId: null,
        visibility: 'invited',
        hobbyNames: sharedNames.length > 0 ? sharedNames : listNames(user.id),
        ageRange: isMixedAgePair
            ? { minAge: MIN_AGE, maxAge: MAX_AGE }
            : getDefaultAgeRange(isMinor(user.birthDate, now)),
        capacity: PAIR_SIZE,
        center: getHomePoint(user),
    };
}

/** By default there is a place for every member of the thread. */
async function loadDefaultCapacity(context, threadId) {
    const { memberCount } = await context.db
        .selectFrom('threadMembers')
        .select((eb) => eb.fn.countAll().as('memberCount'))
        .where('threadId', '=', threadId)
        .executeTakeFirstOrThrow();
    return clamp(memberCount, MIN_DEFAULT_CAPACITY, MAX_CAPACITY);
}

const getInheritedFields = ({ hobbyName, minAge, maxAge, lat, lng }) => ({
    hobbyNames: [hobbyName],
    ageRange: { minAge, maxAge },
    center: { lat, lng },
});

/** Returns the scope of `thread`, a row of loadMemberThread, for an event that `user` hosts. */
export async function loadThreadScope(context, user, thread) {
    if (thread.kind === 'private') {
        return loadPairScope(context, user, user.id === thread.userId ? thread.partnerId : thread.userId);
    }
    const capacity = await loadDefaultCapacity(context, thread.id);
    if (thread.kind === 'group') {
        const group = await loadGroup(context, user.id, thread.groupId);
        return { ...getInheritedFields(group), groupId: group.id, visibility: 'group', capacity };
    }
    const event = await selectEventRows(context).where('events.id', '=', thread.eventId).executeTakeFirstOrThrow();
    // Customers are hidden from one another only at the events of their business group.
    const groupId = event.groupType === 'business' ? event.groupId : null;
    return { ...getInheritedFields(event), groupId, visibility: 'invited', capacity };
}
