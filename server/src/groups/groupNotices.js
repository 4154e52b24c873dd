import { isolateRightToLeft } from '@sevenish/core/common/text';
import { getRoleLabel } from '@sevenish/core/groups/labels';
import { sendNotice, withdrawNotices } from '../notices/sendNotice.js';
import { listMemberIds } from './memberships.js';

const getGroupPath = ({ groupId }) => `groups/${groupId}`;

const defineNoticeKind = (icon, getText, getPath = getGroupPath) => ({ category: 'groups', icon, getText, getPath });

const describeNewRole = ({ data: { groupName, groupType, role } }) =>
    role === 'leader'
        ? `You now lead ${groupName}`
        : `Your role in ${groupName} is now ${getRoleLabel(groupType, role).toLowerCase()}`;

export const groupNoticeKinds = {
    'group.requested': {
        category: 'groups',
        icon: 'person-add',
        isDigested: true,
        getText: ({ actorName, data }) => `${actorName} asked to join ${data.groupName}`,
        getPath: ({ groupId }) => `groups/${groupId}/members?tab=requested`,
    },
    'group.invited': {
        category: 'groups',
        icon: 'mail-open',
        isDigested: true,
        getText: ({ actorName, data }) => `${actorName} invited you to ${data.groupName}`,
        getPath: ({ code }) => `invites/${code}`,
    },
    'group.joined': defineNoticeKind('people', ({ actorName, data }) => `${actorName} joined ${data.groupName}`),
    'group.approved': defineNoticeKind('checkmark-circle', ({ data }) => `You're in! Welcome to ${data.groupName}`),
    'group.declined': defineNoticeKind(
        'close-circle',
        ({ data }) => `Your request to join ${data.groupName} wasn't accepted`,
    ),
    'group.removed': defineNoticeKind('person-remove', ({ data }) => `You were removed from ${data.groupName}`),
    'group.roleChanged': defineNoticeKind('ribbon', describeNewRole),
    'group.closed': defineNoticeKind(
        'lock-closed',
        ({ data }) => `${data.groupName} has closed`,
        () => 'groups',
    ),
};

export const sendGroupNotice = (tx, group, { data, ...notice }) =>
    sendNotice(tx, { ...notice, data: { groupId: group.id, groupName: isolateRightToLeft(group.name), ...data } });

const getRequestCollapseKey = (group, userId) => `group.requested:${group.id}:${userId}`;

export async function sendRequestNotice(tx, group, userId) {
    await sendGroupNotice(tx, group, {
        userIds: await listMemberIds(tx, group.id, 'manageMembers'),
        kind: 'group.requested',
        actorId: userId,
        collapseKey: getRequestCollapseKey(group, userId),
    });
}

export const withdrawRequestNotice = (tx, group, userId) =>
    withdrawNotices(tx, { collapseKey: getRequestCollapseKey(group, userId) });

const getInviteCollapseKey = (group) => `group.invited:${group.id}`;

export const sendInviteNotice = (tx, group, { inviterId, inviteeUserId, code }) =>
    sendGroupNotice(tx, group, {
        userIds: [inviteeUserId],
        kind: 'group.invited',
        actorId: inviterId,
        data: { code },
        collapseKey: getInviteCollapseKey(group),
    });

export const withdrawInviteNotice = (tx, group, userId) =>
    withdrawNotices(tx, { userIds: [userId], collapseKey: getInviteCollapseKey(group) });
