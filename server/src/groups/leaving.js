import { commonRefusals } from '@sevenish/core/common/refusals';
import { canRemoveMember, getBaseRole } from '@sevenish/core/groups/permissions';
import { groupRefusals } from '@sevenish/core/groups/refusals';
import { lockGroup } from './groupAccess.js';
import { sendGroupNotice, withdrawRequestNotice } from './groupNotices.js';
import { findMembership, saveMembership } from './memberships.js';

/** An invite is only as good as its sender's right to invite. */
export async function revokeInvitesFrom(tx, groupId, inviterId) {
    await tx.db
        .deleteFrom('invites')
        .where((eb) => eb.and({ groupId, inviterId }))
        .where('usedAt', 'is', null)
        .execute();
}

/** Ends a membership or a request. The caller holds the lock on `group`. */
async function endMembership(tx, group, { userId, actorId, action, bannedAt = null }) {
    const changes = { role: getBaseRole(group), status: 'removed', shareLocation: false, requestNote: '', bannedAt };
    await saveMembership(tx, group, { userId, actorId, action, changes });
    await withdrawRequestNotice(tx, group, userId);
    await revokeInvitesFrom(tx, group.id, userId);
}

/** Leaves the group, or withdraws a request to join it. */
export async function leaveGroup(tx, userId, groupId) {
    const group = await lockGroup(tx, userId, groupId);
    if (group.role === 'leader') {
        throw group.type === 'business' ? groupRefusals.businessOwnerFixed() : groupRefusals.leaderMustHandOver();
    }
    if (group.role) {
        await endMembership(tx, group, { userId, actorId: userId, action: 'member.left' });
    } else if (group.membershipStatus === 'requested') {
        await endMembership(tx, group, { userId, actorId: userId, action: 'member.requestWithdrawn' });
    }
}

async function loadRemovableMembership(tx, group, userId) {
    const membership = await findMembership(tx, group.id, userId);
    if (!membership) {
        throw groupRefusals.notActiveMember();
    }
    if (!canRemoveMember(group.role, membership.role)) {
        throw commonRefusals.forbidden();
    }
    return membership;
}

export async function removeMember(tx, { actorId, groupId, userId }) {
    const group = await lockGroup(tx, actorId, groupId, 'manageMembers');
    const { status } = await loadRemovableMembership(tx, group, userId);
    if (status !== 'active') {
        throw groupRefusals.notActiveMember();
    }
    await endMembership(tx, group, { userId, actorId, action: 'member.removed' });
    await sendGroupNotice(tx, group, { userIds: [userId], kind: 'group.removed' });
}

/** Also applies to someone who has only asked to join, or who has already left. */
export async function banMember(tx, { actorId, groupId, userId }) {
    const group = await lockGroup(tx, actorId, groupId, 'manageMembers');
    const { status } = await loadRemovableMembership(tx, group, userId);
    await endMembership(tx, group, { userId, actorId, action: 'member.banned', bannedAt: tx.clock.getNow() });
    if (status === 'active') {
        await sendGroupNotice(tx, group, { userIds: [userId], kind: 'group.removed' });
    }
}

export async function unbanMember(tx, { actorId, groupId, userId }) {
    const group = await lockGroup(tx, actorId, groupId, 'liftBans');
    const membership = await findMembership(tx, groupId, userId);
    if (membership?.bannedAt) {
        await saveMembership(tx, group, { userId, actorId, action: 'member.unbanned', changes: { bannedAt: null } });
    }
}
