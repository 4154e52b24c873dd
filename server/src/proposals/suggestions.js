import { decodeFreeTimes } from '@sevenish/core/accounts/freeTimes';
import { DAY_MS } from '@sevenish/core/common/durations';
import { PAIR_SIZE } from '@sevenish/core/proposals/rules';
import { SUGGESTION_DAY_COUNT, suggestTimes } from '@sevenish/core/proposals/suggestTimes';
import { sql } from 'kysely';
import { loadMemberThread, selectActiveThreadMembers } from '../chat/threadAccess.js';
import { isEventOpen, isHostedBy } from '../events/conditions.js';
import { selectRelatedEvents } from '../events/plans/plans.js';
import { loadMember } from '../people/members.js';
import { getTimeZone } from '../places/timeZones.js';
import { canHostEvent } from './access.js';
import { suggestPlaces } from './suggestPlaces.js';
import { isMemberShownTo } from './tallies.js';
import { loadPairScope, loadThreadScope } from './threadScope.js';

/** Only the proposer's own plans are read, so a missing suggestion says nothing about anyone else's. */
const listOwnPlans = (context, user) =>
    selectRelatedEvents(context, user)
        .clearSelect()
        .select(['events.startsAt', 'events.endsAt'])
        .where(isEventOpen(context))
        .where('events.startsAt', '<', context.clock.getNowPlus(SUGGESTION_DAY_COUNT * DAY_MS))
        .where(sql`coalesce(own.answer <> 'no', ${isHostedBy(user.id)})`)
        .execute();

/** `thread` is null for a bond request. */
async function buildSuggestions(context, user, { thread, scope, memberFreeTimes, hobbyName = scope.hobbyNames[0] }) {
    const isPrivate = thread === null || thread.kind === 'private';
    const timeZone = getTimeZone(scope.center);
    const plans = await listOwnPlans(context, user);
    return {
        hobbyNames: scope.hobbyNames,
        capacity: scope.capacity,
        memberCount: memberFreeTimes.length,
        isPrivate,
        canSetThreshold: !isPrivate && (await canHostEvent(context, user.id, scope.groupId)),
        timeZone,
        times: suggestTimes({ memberFreeTimes, plans, timeZone, now: context.clock.getNow() }),
        places: await suggestPlaces(context, user, { thread, hobbyName, center: scope.center }),
    };
}

export async function loadThreadSuggestions(context, user, threadId, hobbyName) {
    const thread = await loadMemberThread(context, user.id, threadId);
    const members = await selectActiveThreadMembers(context, threadId)
        .select('users.freeTimesMask')
        .where(isMemberShownTo(thread))
        .execute();
    // As on a profile, one other member's free times are used only where they are shared.
    const getVisibleMask = ({ freeTimesMask }) =>
        members.length > PAIR_SIZE ? freeTimesMask : freeTimesMask & user.freeTimesMask;
    return buildSuggestions(context, user, {
        thread,
        scope: await loadThreadScope(context, user, thread),
        memberFreeTimes: members.map((member) => decodeFreeTimes(getVisibleMask(member))),
        hobbyName,
    });
}

/** Suggestions for a bond request use only what the member's profile already shows to `user`. */
export async function loadMemberSuggestions(context, user, memberId, hobbyName) {
    const { sharedFreeTimes, sharedHobbies } = await loadMember(context, user, memberId);
    const ownScope = await loadPairScope(context, user, null);
    const hobbyNames = sharedHobbies.length > 0 ? sharedHobbies.map((hobby) => hobby.name) : ownScope.hobbyNames;
    return buildSuggestions(context, user, {
        thread: null,
        scope: { ...ownScope, hobbyNames },
        memberFreeTimes: [decodeFreeTimes(user.freeTimesMask), sharedFreeTimes],
        hobbyName,
    });
}
