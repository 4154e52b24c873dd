import { api } from './api';
import { UNCACHED_QUERY_OPTIONS } from './queryCache';

export const inviteQueries = {
    invite: (code) => ({ path: `/invites/${encodeURIComponent(code)}` }),
    publicPreview: (code) => ({ path: `/invites/${code}/preview` }),
};

/** An invite's status decides where the app navigates, so it is never read from a cache. */
export const INVITE_QUERY_OPTIONS = UNCACHED_QUERY_OPTIONS;

export const checkInviteCode = (code) => api.get(inviteQueries.publicPreview(code).path);

export const acceptInvite = (code) => api.post(`${inviteQueries.invite(code).path}/accept`);

/** `target` is `{ targetKind, targetId }`. */
export const createInviteLink = (target) => api.post('/invites', target);

export const inviteByEmail = (target, addresses) => api.post('/invites/emails', { ...target, addresses });
