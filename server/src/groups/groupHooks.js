import { canTransferLeadership } from '@sevenish/core/groups/permissions';
import { findUser } from '../accounts/users.js';
import { findGroup } from './groupAccess.js';
import { deleteUserInvites } from './invites/invites.js';
import { leaveGroup } from './leaving.js';
import { selectGroupIds } from './memberships.js';
import { transferOrCloseGroup } from './succession.js';

/** Returns the locked groups' ids. All callers lock in id order, so requests for two members cannot deadlock. */
async function lockUserGroups(tx, userId) {
    const groups = await tx.db
        .selectFrom('groups')
        .select('id')
        .where('id', 'in', selectGroupIds(tx, userId, ['active', 'requested']))
        .where('closedAt', 'is', null)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
    return groups.map((group) => group.id);
}

async function leaveLedGroup(tx, group, chosenUserId) {
    const { isClosed } = await transferOrCloseGroup(tx, group, chosenUserId);
    if (!isClosed) {
        await leaveGroup(tx, group.leaderId, group.id);
    }
}

/** Ends the user's memberships, transfers or closes the groups they lead, and deletes their invites. */
async function handleDeletionRequest(tx, { userId, successorIdsByGroupId = {} }) {
    for (const groupId of await lockUserGroups(tx, userId)) {
        const group = await findGroup(tx, userId, groupId);
        if (group.role === 'leader') {
            await leaveLedGroup(tx, group, successorIdsByGroupId[groupId]);
        } else {
            await leaveGroup(tx, userId, groupId);
        }
    }
    await deleteUserInvites(tx, await findUser(tx, userId));
}

/** A suspension is reversible, so the user keeps their memberships and their business groups. */
async function handleSuspension(tx, { userId }) {
    for (const groupId of await lockUserGroups(tx, userId)) {
        const group = await findGroup(tx, userId, groupId);
        if (canTransferLeadership(group)) {
            await transferOrCloseGroup(tx, group);
        }
    }
}

export const groupHooks = {
    'user.deletionRequested': handleDeletionRequest,
    'user.suspended': handleSuspension,
};
