import { canTransferLeadership, getBaseRole, hasPermission } from '@sevenish/core/groups/permissions';
import { groupRefusals } from '@sevenish/core/groups/refusals';
import { lockGroup } from './groupAccess.js';
import { sendGroupNotice } from './groupNotices.js';
import { assertCanLeadAgeRange } from './groups.js';
import { revokeInvitesFrom } from './leaving.js';
import { findMembership, saveMembership } from './memberships.js';

async function loadAssignableMembership(tx, groupId, userId) {
    const membership = await findMembership(tx, groupId, userId);
    if (membership?.status !== 'active' || !membership.isUserActive) {
        throw groupRefusals.notActiveMember();
    }
    if (membership.role === 'leader') {
        throw groupRefusals.leaderRoleFixed();
    }
    return membership;
}

async function assignRole(tx, group, { actorId, userId, role }) {
    const changes = { role, isListed: role !== 'customer' };
    await saveMembership(tx, group, { userId, actorId, action: 'member.roleChanged', changes, logData: { role } });
    if (!hasPermission(role, 'invite')) {
        await revokeInvitesFrom(tx, group.id, userId);
    }
    if (userId !== actorId) {
        await sendGroupNotice(tx, group, {
            userIds: [userId],
            kind: 'group.roleChanged',
            data: { groupType: group.type, role },
        });
    }
}

export async function promoteMember(tx, { actorId, groupId, userId }) {
    const group = await lockGroup(tx, actorId, groupId, 'manageRoles');
    const { role } = await loadAssignableMembership(tx, groupId, userId);
    if (role !== 'staff') {
        await assignRole(tx, group, { actorId, userId, role: 'staff' });
    }
}

export async function demoteMember(tx, { actorId, groupId, userId }) {
    const group = await lockGroup(tx, actorId, groupId, 'manageRoles');
    const { role } = await loadAssignableMembership(tx, groupId, userId);
    if (role === 'staff') {
        await assignRole(tx, group, { actorId, userId, role: getBaseRole(group) });
    }
}

/** Makes the active member `userId` the leader. The previous leader stays as staff. */
export async function transferLeadership(tx, { actorId, groupId, userId }) {
    const group = await lockGroup(tx, actorId, groupId, 'manageRoles');
    if (!canTransferLeadership(group)) {
        throw groupRefusals.businessOwnerFixed();
    }
    await loadAssignableMembership(tx, groupId, userId);
    await tx.db.updateTable('groups').set({ leaderId: userId }).where('id', '=', groupId).execute();
    await assignRole(tx, group, { actorId, userId: actorId, role: 'staff' });
    await assignRole(tx, group, { actorId, userId, role: 'leader' });
}

/** A leader's own hand-over, which is refused if the successor is too old or too young to have opened the group. */
export async function handOverLeadership(tx, { actorId, groupId, userId }) {
    const group = await lockGroup(tx, actorId, groupId, 'manageRoles');
    assertCanLeadAgeRange(tx, await loadAssignableMembership(tx, groupId, userId), group);
    await transferLeadership(tx, { actorId, groupId, userId });
}
