import { linkGroupToBusiness } from './businesses.js';
import { deleteGroupDocuments } from './dashboard/documents.js';
import { releaseTasks } from './dashboard/tasks.js';
import { cancelUnpaidCharges } from './money/charges.js';
import { deletePositions } from './positions/positions.js';
import { scheduleSharingCheck } from './positions/sharing.js';

/** Paid charges and ledgers stay: customers read them without a membership. */
async function handleGroupClosed(tx, { groupId }) {
    await cancelUnpaidCharges(tx, { groupId });
    await deleteGroupDocuments(tx, groupId);
}

/** The groups feature has already ended the user's memberships and closed the business groups they own. */
async function handleDeletionRequested(tx, { userId }) {
    await cancelUnpaidCharges(tx, { customerId: userId });
    await deletePositions(tx, { userId });
}

export const businessHooks = {
    'group.created': linkGroupToBusiness,
    'group.closed': handleGroupClosed,
    'membership.changed': releaseTasks,
    'rsvp.changed': scheduleSharingCheck,
    'event.changed': scheduleSharingCheck,
    'event.cancelled': scheduleSharingCheck,
    'user.deletionRequested': handleDeletionRequested,
};
