import { MINUTE_MS } from '@sevenish/core/common/durations';
import { api } from './api';

const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

/** Uploads a picked `file` and resolves to its fileSchema record. `onProgress` receives a fraction from 0 to 1. */
export async function uploadFile(platform, { file, purpose, onProgress }) {
    return api.post('/files', await platform.createUploadForm(file), {
        params: { purpose },
        // Stops axios from declaring a URL-encoded body on phones. The native client adds the boundary.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: TRANSFER_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
}

export async function downloadFile(path) {
    return new Uint8Array(await api.get(path, { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS }));
}
