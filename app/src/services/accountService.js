import { api } from './api';

export const accountQueries = {
    me: { path: '/me' },
};

export const requestSignInCode = (email) => api.post('/auth/code', { email });

export const verifySignInCode = (verification) => api.post('/auth/verify', verification);

export const revokeSession = () => api.post('/auth/sign-out');

export const createSocketTicket = () => api.post('/auth/socket-ticket');

export const saveProfile = (profile) => api.put('/me/profile', profile);

export const setProfilePhoto = (fileId) => api.put('/me/photo', { fileId });
