import { api } from './api';

export const chatQueries = {
    members: (threadId, query) => ({ path: `/threads/${threadId}/members`, params: { query } }),
    pins: (threadId) => ({ path: `/threads/${threadId}/pins` }),
    attachments: (threadId, type) => ({ path: `/threads/${threadId}/attachments`, params: { type } }),
    search: (threadId, query) => ({ path: `/threads/${threadId}/search`, params: { query, limit: 20 } }),
    readers: (messageId) => ({ path: `/messages/${messageId}/readers` }),
};

/** Returns the reads of the chat engine, which keeps their results itself instead of in the query cache. */
export const createChatApi = (httpClient) => ({
    listThreads: (params) => httpClient.get('/threads', { params }),
    getThread: (threadId) => httpClient.get(`/threads/${threadId}`),
    listMessages: (threadId, params) => httpClient.get(`/threads/${threadId}/messages`, { params }),
    listChanges: (threadId, params) => httpClient.get(`/threads/${threadId}/changes`, { params }),
});

export const editMessage = ({ messageId, body }) => api.patch(`/messages/${messageId}`, { body });

export const deleteMessage = ({ messageId }) => api.delete(`/messages/${messageId}`);

export const setReaction = ({ messageId, emoji }) => api.put(`/messages/${messageId}/reaction`, { emoji });

export const setMessagePinned = ({ messageId, isPinned }) => api.put(`/messages/${messageId}/pin`, { isPinned });

export const setThreadMuted = ({ threadId, isMuted }) => api.put(`/threads/${threadId}/mute`, { isMuted });

export const setAnnouncementsOnly = ({ threadId, isAnnouncementsOnly }) =>
    api.put(`/threads/${threadId}/announcements-only`, { isAnnouncementsOnly });

export const setMemberSilenced = ({ threadId, userId, isSilenced }) =>
    api.put(`/threads/${threadId}/members/${userId}/silence`, { isSilenced });
