import { EXPORT_FILE } from '@sevenish/core/dataRights/exportFile';
import { api } from './api';

export const EXPORT_DOWNLOAD = { ...EXPORT_FILE, path: '/me/export' };

export const dataRightsQueries = {
    ledGroups: { path: '/me/deletion/groups' },
};

export const requestDeletion = (request) => api.post('/me/deletion', request);

export const cancelDeletion = () => api.delete('/me/deletion');
