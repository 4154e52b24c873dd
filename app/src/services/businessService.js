import { MAX_PAGE_SIZE } from '@sevenish/core/common/schemas';
import { getDeviceTimeZone } from '@sevenish/core/time/wallClock';
import { api } from './api';
import { uploadFile } from './fileService';

export const businessQueries = {
    own: { path: '/me/business' },
    dashboard: (groupId) => ({ path: `/groups/${groupId}/dashboard` }),
    customers: (groupId, query) => ({ path: `/groups/${groupId}/customers`, params: { query } }),
    privacy: (groupId) => ({ path: `/groups/${groupId}/privacy` }),
    tasks: (groupId, filter) => ({ path: `/groups/${groupId}/tasks`, params: { filter } }),
    task: (taskId) => ({ path: `/tasks/${taskId}` }),
    documents: (groupId) => ({ path: `/groups/${groupId}/documents` }),
    log: (groupId, filters) => ({ path: `/groups/${groupId}/log`, params: filters }),
    positions: (groupId) => ({ path: `/groups/${groupId}/positions` }),
    locationShares: { path: '/location-shares' },
};

/** Returns useShareFile's input for the CSV export of `listName`: "charges", "credits" or "log". */
export function getExportFile({ groupId, groupName }, listName, filters) {
    const params = { ...filters, timeZone: getDeviceTimeZone() };
    return {
        path: api.getUri({ baseURL: '', url: `/groups/${groupId}/${listName}.csv`, params }),
        name: `${groupName} ${listName}.csv`,
        mimeType: 'text/csv',
    };
}

/** Reads every page of the customers whose name matches `query`, and returns them as personSchema values. */
export async function fetchAllCustomers(groupId, query) {
    const { path, params } = businessQueries.customers(groupId, query);
    const members = [];
    let cursor = null;
    do {
        const page = await api.get(path, { params: { ...params, cursor, limit: MAX_PAGE_SIZE } });
        members.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return members.filter((member) => member.role === 'customer').map((member) => member.person);
}

export const saveBusiness = (details) => api.put('/me/business', details);

export const connectPayout = (client) => api.post('/me/business/payout', { client });

export const setCustomerListing = (groupId, isListed) => api.put(`/groups/${groupId}/privacy`, { isListed });

export const createTask = (groupId, task) => api.post(`/groups/${groupId}/tasks`, task);

export const updateTask = (taskId, changes) => api.patch(`/tasks/${taskId}`, changes);

export const deleteTask = (taskId) => api.delete(`/tasks/${taskId}`);

export async function uploadDocument(platform, { groupId, visibleTo, ...upload }) {
    const { id: fileId } = await uploadFile(platform, { ...upload, purpose: 'document' });
    return api.post(`/groups/${groupId}/documents`, { fileId, visibleTo });
}

export const setDocumentAudience = (documentId, visibleTo) => api.patch(`/documents/${documentId}`, { visibleTo });

export const deleteDocument = (documentId) => api.delete(`/documents/${documentId}`);

export const setLocationSharing = (eventId, shareLocation) =>
    api.put(`/events/${eventId}/location-sharing`, { shareLocation });
