import { api } from './api';

export const MODERATION_PATHS = ['/moderation'];

const CONVERSATION_PAGE_SIZE = 100;

export const safetyQueries = {
    targetPreview: ({ targetKind, targetId }) => ({ path: '/reports/preview', params: { targetKind, targetId } }),
    pastContacts: { path: '/reports/past-contacts' },
    firstMeeting: (threadId) => ({ path: '/plans/first-meeting', params: { threadId } }),
    moderatorStatus: { path: '/moderation/status' },
    reports: (status) => ({ path: '/moderation/reports', params: { status } }),
    report: (reportId) => ({ path: `/moderation/reports/${reportId}` }),
    conversation: (reportId) => ({
        path: `/moderation/reports/${reportId}/conversation`,
        params: { limit: CONVERSATION_PAGE_SIZE },
    }),
    suspensions: { path: '/moderation/suspensions' },
};

export const sendReport = (input) => api.post('/reports', input);

export const decideReport = (reportId, actions) => api.post(`/moderation/reports/${reportId}/decision`, { actions });

export const endSuspension = ({ kind, id }) => api.delete(`/moderation/suspensions/${kind}/${id}`);
