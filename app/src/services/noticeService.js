import { api } from './api';

export const NOTICES_PATH = '/notices';

export const noticeQueries = {
    list: (status) => ({ path: NOTICES_PATH, params: { status } }),
    unreadCount: { path: '/notices/unread-count' },
    settings: { path: '/notice-settings' },
};

export const markNoticeRead = (noticeId) => api.post(`/notices/${noticeId}/read`);

export const markAllNoticesRead = () => api.post('/notices/read');

export const saveNoticeSetting = (setting) => api.patch('/notice-settings', setting);

export const savePushToken = (device) => api.post('/push-tokens', device);
