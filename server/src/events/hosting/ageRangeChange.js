import { isOnlyForMinors } from '@sevenish/core/groups/ageRange';
import { isUserAdult } from '../../accounts/ageConditions.js';
import { deleteAttendance } from '../attendance/rsvps.js';
import { listHostIds, listParticipantIds } from '../audience.js';
import { sendEventNotice } from '../notifications/eventNotices.js';
import { syncThreadMembers } from '../thread/ownThread.js';

async function removeAdults(tx, event) {
    const hostIds = await listHostIds(tx, event.id);
    const adults = await tx.db
        .selectFrom('rsvps')
        .innerJoin('users', 'users.id', 'rsvps.userId')
        .select('users.id')
        .where('eventId', '=', event.id)
        .where('answer', '<>', 'no')
        .where(isUserAdult(tx))
        .execute();
    const userIds = adults.map((adult) => adult.id).filter((userId) => !hostIds.includes(userId));
    for (const userId of userIds) {
        await deleteAttendance(tx, event, userId);
    }
    await sendEventNotice(tx, event, { kind: 'event.removed', userIds });
}

/**
 * As in a group, a new age range drops nobody, with one exception: adults cannot see an event that is only for
 * under-18s, so they lose their places. Whether under-18s are listed in the thread changes at the same boundary.
 */
export async function applyAgeRangeChange(tx, previous, event) {
    if (isOnlyForMinors(event) === isOnlyForMinors(previous)) {
        return;
    }
    if (isOnlyForMinors(event)) {
        await removeAdults(tx, event);
    }
    await syncThreadMembers(tx, event, await listParticipantIds(tx, event.id));
}
