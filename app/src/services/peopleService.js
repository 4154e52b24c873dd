import { api } from './api';

/** The reads that a change to a bond or a block affects. */
export const PEOPLE_PATHS = ['/bonds', '/discover', '/members', '/blocks'];

export const peopleQueries = {
    discover: ({ radiusKm, hobby, levels, freeTimes }) => ({
        path: '/discover',
        params: { radiusKm, hobby, levels: levels.join(), freeTimes: freeTimes.join() },
    }),
    member: (userId) => ({ path: `/members/${userId}` }),
    bonds: (query = '') => ({ path: '/bonds', params: { status: 'accepted', query } }),
    requests: (direction) => ({ path: '/bonds', params: { status: 'pending', direction } }),
    bondCounts: { path: '/bonds/counts' },
    blocks: { path: '/blocks' },
};

export const sendBondRequest = (request) => api.post('/bonds', request);

export const acceptBondRequest = (bondId) => api.post(`/bonds/${bondId}/accept`);

export const declineBondRequest = (bondId) => api.post(`/bonds/${bondId}/decline`);

export const cancelBondRequest = (bondId) => api.post(`/bonds/${bondId}/cancel`);

export const removeBond = (bondId) => api.delete(`/bonds/${bondId}`);

export const blockMember = (blockedId) => api.post('/blocks', { blockedId });

export const unblockMember = (blockedId) => api.delete(`/blocks/${blockedId}`);
