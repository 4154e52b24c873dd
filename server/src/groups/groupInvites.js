import { formatCount } from '@sevenish/core/common/text';
import { formatAgeRange } from '@sevenish/core/groups/ageRange';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { inviteRefusals } from '@sevenish/core/invites/refusals';
import { listBondedUserIds } from '../people/bonds/bondQueries.js';
import { invalidateForUsers, invalidateForWatchers } from '../platform/live/liveUpdates.js';
import { findGroup, lockGroup } from './groupAccess.js';
import { sendInviteNotice, withdrawInviteNotice } from './groupNotices.js';
import { insertInvites } from './invites/invites.js';
import { joinGroup } from './joining.js';
import { writeLogEntry } from './logEntries.js';
import { findMembership } from './memberships.js';

async function loadGroupSummary(context, groupId) {
    const group = await findGroup(context, null, groupId);
    if (!group) {
        return null;
    }
    return {
        title: group.name,
        description: group.description,
        hobbyName: group.hobbyName,
        facts: [
            { icon: 'heart', label: 'Hobby', value: group.hobbyName },
            { icon: 'location', label: 'Meeting area', value: group.areaLabel },
            { icon: 'people', label: 'Size', value: formatCount(group.memberCount, 'member') },
            { icon: 'id-card', label: 'Ages', value: formatAgeRange(group) },
        ],
    };
}

export const groupInviteTarget = {
    column: 'groupId',
    assertCanInvite: (tx, user, groupId) => lockGroup(tx, user.id, groupId, 'invite'),
    loadSummary: loadGroupSummary,
    hasJoined: async (context, userId, groupId) =>
        (await findMembership(context, groupId, userId))?.status === 'active',
    acceptInvite: (tx, { user, targetId, invite }) => joinGroup(tx, user, targetId, { redeemedInvite: invite }),
};

const deleteAddressedInvites = (tx, groupId, inviteeUserId) =>
    tx.db
        .deleteFrom('invites')
        .where((eb) => eb.and({ groupId, inviteeUserId }))
        .where('usedAt', 'is', null)
        .returning('id')
        .execute();

async function recordInviteChange(tx, { groupId, actorId, userId, action }) {
    await writeLogEntry(tx, { groupId, actorId, action, targetId: userId });
    await invalidateForUsers(tx, [userId], ['/groups']);
    await invalidateForWatchers(tx, `/groups/${groupId}`);
}

async function isInvitable(tx, group, userId) {
    const membership = await findMembership(tx, group.id, userId);
    return membership?.bannedAt ? hasPermission(group.role, 'liftBans') : membership?.status !== 'active';
}

/** Invites bonds of `actorId` and returns how many. Members are skipped, and an earlier invite is replaced. */
export async function inviteBonds(tx, { actorId, groupId, userIds }) {
    const group = await lockGroup(tx, actorId, groupId, 'invite');
    const bondedUserIds = new Set(await listBondedUserIds(tx, actorId));
    if (!userIds.every((userId) => bondedUserIds.has(userId))) {
        throw inviteRefusals.notBonded();
    }
    let invitedCount = 0;
    for (const userId of new Set(userIds)) {
        if (await isInvitable(tx, group, userId)) {
            await deleteAddressedInvites(tx, groupId, userId);
            const [invite] = await insertInvites(tx, actorId, [{ groupId, inviteeUserId: userId }]);
            await sendInviteNotice(tx, group, invite);
            await recordInviteChange(tx, { groupId, actorId, userId, action: 'member.invited' });
            invitedCount += 1;
        }
    }
    return invitedCount;
}

/** Cancels the invite addressed to `userId`: an organiser withdraws it, or that user declines it. */
export async function cancelInvite(tx, { actorId, groupId, userId }) {
    const isDeclined = actorId === userId;
    const group = await lockGroup(tx, actorId, groupId, isDeclined ? null : 'invite');
    const deletedInvites = await deleteAddressedInvites(tx, groupId, userId);
    if (deletedInvites.length > 0) {
        await withdrawInviteNotice(tx, group, userId);
        const action = isDeclined ? 'member.inviteDeclined' : 'member.inviteWithdrawn';
        await recordInviteChange(tx, { groupId, actorId, userId, action });
    }
}
