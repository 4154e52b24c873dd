import { findLimitRefusal } from '@sevenish/core/groups/limits';
import { getBaseRole, ROLES_BY_PERMISSION } from '@sevenish/core/groups/permissions';
import { groupRefusals } from '@sevenish/core/groups/refusals';
import { assertAcceptableText } from '../platform/wordFilter.js';
import { lockActiveUser, lockGroup } from './groupAccess.js';
import { sendGroupNotice, sendRequestNotice, withdrawInviteNotice, withdrawRequestNotice } from './groupNotices.js';
import { selectInvitesTo } from './invites/openInvites.js';
import { findMembership, saveMembership, selectActiveMembers } from './memberships.js';

function assertWithinLimits(tx, group, birthDate) {
    const refusal = findLimitRefusal(group, birthDate, tx.clock.getNow());
    if (refusal) {
        throw refusal;
    }
}

/** Only an `invite` that the leader created after the ban lifts it. */
export function isBanInForce(group, invite) {
    if (!group.bannedAt) {
        return false;
    }
    const isInvitedBack = Boolean(invite) && invite.inviterId === group.leaderId && invite.createdAt > group.bannedAt;
    return !isInvitedBack;
}

/** Every way into a group ends here, under the group's lock, so the age and size limits hold for all of them. */
async function admitMember(tx, group, { userId, birthDate, actorId, action }) {
    assertWithinLimits(tx, group, birthDate);
    const now = tx.clock.getNow();
    const role = getBaseRole(group);
    const changes = {
        role,
        status: 'active',
        isListed: role !== 'customer',
        joinedAt: now,
        bannedAt: null,
        requestNote: '',
    };
    await saveMembership(tx, group, { userId, actorId, action, changes });
    await withdrawRequestNotice(tx, group, userId);
    await withdrawInviteNotice(tx, group, userId);
    // An unspent invite would let the member back in after a removal.
    await tx.db
        .updateTable('invites')
        .set({ usedAt: now, usedById: userId })
        .where((eb) => eb.and({ groupId: group.id, inviteeUserId: userId }))
        .where('usedAt', 'is', null)
        .execute();
}

/** A business group has nobody to answer a request while its owner is suspended, unless it has staff. */
async function assertHasApprover(tx, groupId) {
    await selectActiveMembers(tx, groupId, ROLES_BY_PERMISSION.manageMembers)
        .limit(1)
        .executeTakeFirstOrThrow(groupRefusals.notTakingRequests);
}

async function requestMembership(tx, group, user, note) {
    assertWithinLimits(tx, group, user.birthDate);
    assertAcceptableText(note);
    await assertHasApprover(tx, group.id);
    const changes = { status: 'requested', requestNote: note, requestedAt: tx.clock.getNow() };
    await saveMembership(tx, group, { userId: user.id, actorId: user.id, action: 'member.requested', changes });
    await sendRequestNotice(tx, group, user.id);
}

const findAddressedInvite = (tx, userId, groupId) =>
    selectInvitesTo(tx, userId)
        .selectAll()
        .where('groupId', '=', groupId)
        .orderBy('createdAt', 'desc')
        .executeTakeFirst();

/** Admits `user` to a public group or with an invite, and otherwise files a request. A repeat changes nothing. */
export async function joinGroup(tx, user, groupId, { note = '', redeemedInvite } = {}) {
    await lockActiveUser(tx, user.id);
    const group = await lockGroup(tx, user.id, groupId);
    if (group.role) {
        return;
    }
    const invite = redeemedInvite ?? (await findAddressedInvite(tx, user.id, groupId));
    if (isBanInForce(group, invite)) {
        throw groupRefusals.banned();
    }
    if (invite || group.type === 'public') {
        await admitMember(tx, group, {
            userId: user.id,
            birthDate: user.birthDate,
            actorId: user.id,
            action: 'member.joined',
        });
        await sendGroupNotice(tx, group, {
            userIds: [invite?.inviterId ?? group.leaderId],
            kind: 'group.joined',
            actorId: user.id,
            collapseKey: `group.joined:${groupId}`,
        });
    } else if (group.membershipStatus !== 'requested') {
        await requestMembership(tx, group, user, note);
    }
}

async function loadPendingRequest(tx, groupId, userId) {
    const membership = await findMembership(tx, groupId, userId);
    if (membership?.status !== 'requested' || !membership.isUserActive) {
        throw groupRefusals.noPendingRequest();
    }
    return membership;
}

export async function approveRequest(tx, { actorId, groupId, userId }) {
    const group = await lockGroup(tx, actorId, groupId, 'manageMembers');
    const { birthDate } = await loadPendingRequest(tx, groupId, userId);
    await admitMember(tx, group, { userId, birthDate, actorId, action: 'member.approved' });
    await sendGroupNotice(tx, group, { userIds: [userId], kind: 'group.approved' });
}

export async function declineRequest(tx, { actorId, groupId, userId }) {
    const group = await lockGroup(tx, actorId, groupId, 'manageMembers');
    await loadPendingRequest(tx, groupId, userId);
    const changes = { status: 'removed', requestNote: '' };
    await saveMembership(tx, group, { userId, actorId, action: 'member.declined', changes });
    await withdrawRequestNotice(tx, group, userId);
    await sendGroupNotice(tx, group, { userIds: [userId], kind: 'group.declined' });
}
