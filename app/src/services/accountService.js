import { api } from './api';

export const accountQueries = {
    me: { path: '/me' },
    sessions: { path: '/sessions' },
};

export const requestSignInCode = (email) => api.post('/auth/code', { email });

export const verifySignInCode = (verification) => api.post('/auth/verify', verification);

export const revokeSession = () => api.post('/auth/sign-out');

export const createSocketTicket = () => api.post('/auth/socket-ticket');

export const saveProfile = (profile) => api.put('/me/profile', profile);

export const setProfilePhoto = (fileId) => api.put('/me/photo', { fileId });

export const savePrivacySettings = (settings) => api.patch('/me/privacy', settings);

export const requestEmailChangeCode = (email) => api.post('/me/email/code', { email });

export const changeEmail = (change) => api.post('/me/email', change);

export const signOutDevice = (sessionId) => api.delete(`/sessions/${sessionId}`);
