import { eventRefusals } from '@sevenish/core/events/refusals';
import { isWithinAgeRange } from '@sevenish/core/groups/ageRange';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { isAnyOf } from '../../platform/database/expressions.js';
import { invalidateEvent, listHostIds } from '../audience.js';
import { listReachableUsers } from '../invitations/invitees.js';
import { sendEventNotice } from '../notifications/eventNotices.js';
import { syncThreadMembers } from '../thread/ownThread.js';

/** A group's event is hosted by its members. Only the group's organisers are exempt from the age range. */
function canCoHost(event, user, now) {
    if (event.groupId && !user.groupRole) {
        return false;
    }
    return hasPermission(user.groupRole, 'manageEvents') || isWithinAgeRange(event, user.birthDate, now);
}

export async function listEligibleCoHostIds(tx, event, hostId, userIds) {
    const users = await listReachableUsers(tx, { hostId, groupId: event.groupId, userIds });
    return users.filter((user) => canCoHost(event, user, tx.clock.getNow())).map((user) => user.id);
}

export const sendHostNotice = (tx, event, userIds) =>
    sendEventNotice(tx, event, {
        kind: 'event.hostAdded',
        userIds,
        collapseKey: `event.hostAdded:${event.seriesId ?? event.id}`,
        skipIfUnread: true,
    });

/** Makes `coHostIds` the hosts beside the creator, and applies the same difference to all locked `occurrences`. */
export async function setCoHosts(tx, occurrences, { actorId, coHostIds, isRecurring }) {
    const [event] = occurrences;
    const currentIds = await listHostIds(tx, event.id);
    const addedIds = [...new Set(coHostIds)].filter((userId) => !currentIds.includes(userId));
    const removedIds = currentIds.filter((userId) => userId !== event.creatorId && !coHostIds.includes(userId));
    const changedIds = [...addedIds, ...removedIds];
    if (changedIds.length === 0) {
        return;
    }
    const eligibleIds = await listEligibleCoHostIds(tx, event, actorId, addedIds);
    if (eligibleIds.length < addedIds.length) {
        throw eventRefusals.cannotCoHost();
    }

    for (const occurrence of occurrences) {
        const eventId = occurrence.id;
        await tx.db
            .deleteFrom('eventHosts')
            .where('eventId', '=', eventId)
            .where(isAnyOf('userId', changedIds))
            .execute();
        for (const userId of addedIds) {
            await tx.db.insertInto('eventHosts').values({ eventId, userId, isRecurring }).execute();
        }
        await syncThreadMembers(tx, occurrence, changedIds);
        await invalidateEvent(tx, occurrence, changedIds);
    }
    await sendHostNotice(tx, event, addedIds);
}
