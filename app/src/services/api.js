import { SECOND_MS } from '@sevenish/core/common/durations';
import { Refusal } from '@sevenish/core/common/Refusal';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { AxiosError, create, isCancel } from 'axios';
import { getIdempotencyKey, releaseIdempotencyKeys } from './idempotencyKeys';
import { setServerReachable } from './reachability';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const expiryListeners = new Set();
let authHeaders = {};

/** The app's only HTTP client. A call resolves to the response body and rejects with a Refusal. */
export const api = create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

export function setApiUrl(apiUrl) {
    api.defaults.baseURL = apiUrl;
}

export function setApiToken(token) {
    authHeaders = token ? { Authorization: `Bearer ${token}` } : {};
}

/** Returns `{ uri, headers }` for loaders that do not go through axios, such as images and downloads. */
export const getAuthorizedSource = (path) => ({ uri: api.defaults.baseURL + path, headers: authHeaders });

export function subscribeToSessionExpiry(listener) {
    expiryListeners.add(listener);
    return () => expiryListeners.delete(listener);
}

/** A refused download carries its JSON refusal as bytes. */
function parseErrorBody({ config, headers, data }) {
    const isEncodedJson = config.responseType === 'arraybuffer' && headers['content-type']?.includes('json');
    return isEncodedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** A status of 0 means that no response arrived, so the request may or may not have taken effect. */
function toRefusal({ code, response }) {
    if (code === AxiosError.ETIMEDOUT) {
        return new Refusal(0, 'timeout', 'That took too long. Please try again.');
    }
    if (!response) {
        return new Refusal(0, 'offline', "You're offline.");
    }
    const body = parseErrorBody(response);
    return body?.code ? new Refusal(response.status, body.code, body.message) : commonRefusals.serverError();
}

function prepareRequest(config) {
    config.headers.set(authHeaders);
    if (config.method === 'post') {
        // Without a body, axios declares a form content type, which the server refuses.
        config.data ??= {};
        config.headers.set('Idempotency-Key', getIdempotencyKey(config.url, config.data));
    }
    return config;
}

function handleResponse({ config, data }) {
    setServerReachable(true);
    if (config.method !== 'get') {
        releaseIdempotencyKeys(config.url);
    }
    return data;
}

function handleFailure(error) {
    if (isCancel(error)) {
        throw error;
    }
    const refusal = toRefusal(error);
    setServerReachable(refusal.code !== 'offline');
    // A late 401 for an earlier token must not end the current session.
    const sentAuthorization = error.config?.headers.get('Authorization');
    if (refusal.code === 'signed_out' && sentAuthorization && sentAuthorization === authHeaders.Authorization) {
        expiryListeners.forEach((listener) => listener());
    }
    throw refusal;
}

api.interceptors.request.use(prepareRequest);
api.interceptors.response.use(handleResponse, handleFailure);
