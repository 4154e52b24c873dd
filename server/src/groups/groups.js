import { isMinor } from '@sevenish/core/accounts/age';
import { foldText } from '@sevenish/core/common/text';
import { findOrganiserAgeRefusal } from '@sevenish/core/groups/ageRange';
import { getDefaultMembersCreateEvents } from '@sevenish/core/groups/permissions';
import { groupRefusals } from '@sevenish/core/groups/refusals';
import { groupInputSchema } from '@sevenish/core/groups/schemas';
import { findOrCreateHobbies } from '../accounts/hobbies.js';
import { closeThread, createThread, updateThread } from '../chat/threads.js';
import { parseInput } from '../platform/http/input.js';
import { invalidateForUsers, invalidateForWatchers } from '../platform/live/liveUpdates.js';
import { runHooks } from '../platform/registry.js';
import { assertAcceptableText } from '../platform/wordFilter.js';
import { lockActiveUser, lockGroup } from './groupAccess.js';
import { setGroupCover } from './groupCover.js';
import { sendGroupNotice } from './groupNotices.js';
import { writeLogEntry } from './logEntries.js';
import { listMemberIds, saveMembership } from './memberships.js';

export function assertCanLeadAgeRange(tx, { birthDate }, group) {
    const organiser = { isMinor: isMinor(birthDate, tx.clock.getNow()), groupType: group.type };
    const refusal = findOrganiserAgeRefusal(group, organiser, groupRefusals);
    if (refusal) {
        throw refusal;
    }
}

/** Converts a complete groupInputSchema value to the `columns` of the group and the `threadFields` of its thread. */
async function prepareGroup(tx, { hobby, point, coverFileId, ...fields }) {
    assertAcceptableText(fields.name, fields.description, fields.areaLabel, hobby.name);
    const [{ id: hobbyId, name: hobbyName }] = await findOrCreateHobbies(tx, [hobby.name]);
    const searchText = foldText(`${fields.name} ${hobbyName} ${fields.areaLabel}`);
    return {
        columns: { ...fields, ...point, hobbyId, searchText },
        threadFields: { title: fields.name, hobbyName, photoFileId: coverFileId },
    };
}

/** Creates a group that `user` leads, with its thread, and returns its id. */
export async function createGroup(tx, user, input) {
    if (input.type === 'business' && !user.isBusiness) {
        throw groupRefusals.businessRequired();
    }
    assertCanLeadAgeRange(tx, user, input);
    await lockActiveUser(tx, user.id);
    const { columns, threadFields } = await prepareGroup(tx, input);
    const now = tx.clock.getNow();
    const group = await tx.db
        .insertInto('groups')
        .values({
            membersCreateEvents: getDefaultMembersCreateEvents(input.type),
            ...columns,
            leaderId: user.id,
            createdAt: now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    const groupId = group.id;
    await setGroupCover(tx, group, { fileId: input.coverFileId, ownerId: user.id });

    const { id: threadId } = await createThread(tx, { kind: 'group', groupId, ...threadFields });
    await tx.db.updateTable('groups').set({ threadId }).where('id', '=', groupId).execute();
    await runHooks(tx, 'group.created', { groupId, type: group.type, leaderId: user.id });

    const changes = { role: 'leader', status: 'active', joinedAt: now };
    await saveMembership(
        tx,
        { ...group, threadId },
        { userId: user.id, actorId: user.id, action: 'member.joined', changes },
    );
    return groupId;
}

function assertValidChanges(tx, user, group, input) {
    if ((input.type === 'business') !== (group.type === 'business')) {
        throw groupRefusals.businessTypeFixed();
    }
    if (input.maxMembers < group.memberCount) {
        throw groupRefusals.limitBelowMemberCount(group.memberCount);
    }
    // A leader who has turned 18 can still edit the other fields of a group for under-18s.
    if (input.minAge !== group.minAge || input.maxAge !== group.maxAge) {
        assertCanLeadAgeRange(tx, user, input);
    }
}

async function invalidateGroup(tx, groupId, userIds) {
    await invalidateForUsers(tx, userIds, ['/groups']);
    await invalidateForWatchers(tx, `/groups/${groupId}`);
}

export async function updateGroup(tx, user, groupId, changes) {
    const group = await lockGroup(tx, user.id, groupId, 'editGroup');
    const storedInput = { ...group, hobby: { name: group.hobbyName }, point: { lat: group.lat, lng: group.lng } };
    const input = parseInput(groupInputSchema, { ...storedInput, ...changes });
    assertValidChanges(tx, user, group, input);

    const { columns, threadFields } = await prepareGroup(tx, input);
    await tx.db.updateTable('groups').set(columns).where('id', '=', groupId).execute();
    await setGroupCover(tx, group, { fileId: input.coverFileId, ownerId: user.id });
    await updateThread(tx, { threadId: group.threadId, ...threadFields });
    await writeLogEntry(tx, { groupId, actorId: user.id, action: 'group.updated', targetId: groupId });
    await runHooks(tx, 'group.updated', { groupId });
    await invalidateGroup(tx, groupId, await listMemberIds(tx, groupId));
}

/** Closes `group`, which the caller got from lockGroup, and ends all its memberships, requests and invites. */
export async function closeGroup(tx, group, actorId) {
    const groupId = group.id;
    // Runs first, so that later features can still reach the members.
    await runHooks(tx, 'group.closed', { groupId, actorId });

    const endedMemberships = await tx.db
        .updateTable('memberships')
        .set({ status: 'removed', shareLocation: false, requestNote: '' })
        .where('groupId', '=', groupId)
        .where('status', '<>', 'removed')
        .returning('userId')
        .execute();
    const userIds = endedMemberships.map((membership) => membership.userId);
    await tx.db
        .updateTable('groups')
        .set({ closedAt: tx.clock.getNow(), memberCount: 0 })
        .where('id', '=', groupId)
        .execute();
    await tx.db.deleteFrom('invites').where('groupId', '=', groupId).execute();
    await setGroupCover(tx, group, { fileId: null });
    await closeThread(tx, group.threadId);
    await writeLogEntry(tx, { groupId, actorId, action: 'group.closed', targetId: groupId });
    await sendGroupNotice(tx, group, { userIds: userIds.filter((userId) => userId !== actorId), kind: 'group.closed' });
    await invalidateGroup(tx, groupId, userIds);
}
