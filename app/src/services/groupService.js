import { api } from './api';

export const GROUPS_PATH = '/groups';

export const groupQueries = {
    own: (query) => ({ path: '/groups', params: { query } }),
    nearby: (params) => ({ path: '/groups/nearby', params }),
    group: (groupId) => ({ path: `/groups/${groupId}` }),
    members: (groupId, params) => ({ path: `/groups/${groupId}/members`, params }),
    link: (groupId) => ({ path: `/groups/${groupId}/link` }),
};

export const createGroup = (group) => api.post('/groups', group);

export const updateGroup = (groupId, changes) => api.patch(`/groups/${groupId}`, changes);

export const joinGroup = (groupId, request) => api.post(`/groups/${groupId}/join`, request);

export const leaveGroup = (groupId) => api.post(`/groups/${groupId}/leave`);

export const closeGroup = (groupId) => api.post(`/groups/${groupId}/close`);

export const manageMember = ({ groupId, userId, action }) => api.post(`/groups/${groupId}/members/${userId}/${action}`);

export const inviteBonds = (groupId, userIds) => api.post(`/groups/${groupId}/invites`, { userIds });

export const setGroupLinkEnabled = (groupId, isEnabled) => api.put(`/groups/${groupId}/link`, { isEnabled });
