import { isMinor } from '@sevenish/core/accounts/age';
import { sharingRefusals } from '@sevenish/core/business/refusals';
import { getEventStatus } from '@sevenish/core/events/status';
import { loadEvent } from '../../events/access.js';
import { lockGroup } from '../../groups/groupAccess.js';
import { saveMembership, setMemberPrivacy } from '../../groups/memberships.js';
import { processRows } from '../../platform/database/processRows.js';
import { enqueueJob } from '../../platform/jobs.js';
import { invalidateForUsers } from '../../platform/live/liveUpdates.js';
import { assertNotSuspended, loadBusinessGroup } from '../access.js';
import { deletePositions } from './positions.js';
import { selectActiveShares } from './shares.js';

const SHARING_OFF = { shareLocation: false, sharedEventId: null };

const invalidateShares = (tx, userId) => invalidateForUsers(tx, [userId], ['/location-shares']);

const selectSharingMemberships = (context, columnValues) =>
    context.db
        .selectFrom('memberships as sharing')
        .select(['sharing.groupId', 'sharing.userId'])
        .where((eb) => eb.and({ shareLocation: true, ...columnValues }));

export async function startSharing(tx, user, eventId) {
    const event = await loadEvent(tx, user, eventId);
    const group = await loadBusinessGroup(tx, user.id, event.groupId, 'participate');
    assertNotSuspended(group.business);
    if (isMinor(user.birthDate, tx.clock.getNow())) {
        throw sharingRefusals.underage();
    }
    if (event.myAnswer !== 'going') {
        throw sharingRefusals.notGoing();
    }
    if (getEventStatus(event, tx.clock.getNow()) !== 'live') {
        throw sharingRefusals.eventNotLive();
    }
    await setMemberPrivacy(tx, { groupId: group.id, userId: user.id, shareLocation: true, sharedEventId: eventId });
    await invalidateShares(tx, user.id);
}

/** Also deletes the last position. It never refuses, so a member can stop whatever has happened to the event. */
export async function stopSharing(tx, { id: userId }, eventId) {
    const membership = await selectSharingMemberships(tx, { userId, sharedEventId: eventId }).executeTakeFirst();
    if (membership) {
        await setMemberPrivacy(tx, { ...membership, ...SHARING_OFF });
    }
    await deletePositions(tx, { eventId, userId });
    await invalidateShares(tx, userId);
}

function selectExpiredShares(context, columnValues = {}) {
    const activeShare = selectActiveShares(context)
        .select('memberships.userId')
        .whereRef('memberships.groupId', '=', 'sharing.groupId')
        .whereRef('memberships.userId', '=', 'sharing.userId');
    return selectSharingMemberships(context, columnValues).where((eb) => eb.not(eb.exists(activeShare)));
}

async function endExpiredShare(tx, { groupId, userId }) {
    const group = await lockGroup(tx, userId, groupId);
    // The member may have started sharing at the next event during the wait for the lock.
    if (await selectExpiredShares(tx, { groupId, userId }).executeTakeFirst()) {
        await saveMembership(tx, group, { userId, actorId: null, action: 'member.sharingEnded', changes: SHARING_OFF });
        await invalidateShares(tx, userId);
    }
}

/** Switches sharing off wherever the event is over or the member is no longer Going. */
export async function endExpiredShares(context) {
    await processRows(context, await selectExpiredShares(context).execute(), endExpiredShare);
}

/** A job does the work, because the caller holds the event's lock, and a group must be locked before its events. */
export async function scheduleSharingCheck(tx, { eventId }) {
    if (await selectSharingMemberships(tx, { sharedEventId: eventId }).limit(1).executeTakeFirst()) {
        await enqueueJob(tx, 'endExpiredShares', {});
    }
}
