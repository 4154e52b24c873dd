import { randomUUID } from 'node:crypto';
import { Refusal } from '@sevenish/core/common/Refusal';
import { SocketClient } from './SocketClient.js';

/** Calls the API as the app does. The verb methods resolve to the JSON body and reject with a Refusal. */
export class ApiClient {
    constructor(baseUrl, token = null) {
        this.baseUrl = baseUrl;
        this.token = token;
    }

    /** Resolves to the raw Response, whatever its status. */
    fetchResponse(path, { headers, ...options } = {}) {
        const authHeaders = this.token ? { authorization: `Bearer ${this.token}` } : {};
        return fetch(this.baseUrl + path, { ...options, headers: { ...authHeaders, ...headers } });
    }

    async #fetchJson(path, options) {
        const response = await this.fetchResponse(path, options);
        const body = await response.json();
        if (!response.ok) {
            throw Object.assign(new Refusal(response.status, body.code, body.message), { path });
        }
        return body;
    }

    #sendJson(method, path, body, headers) {
        return this.#fetchJson(path, {
            method,
            headers: { 'content-type': 'application/json', ...headers },
            body: JSON.stringify(body),
        });
    }

    get(path, params = {}) {
        const entries = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
        return this.#fetchJson(entries.length > 0 ? `${path}?${new URLSearchParams(entries)}` : path);
    }

    post(path, body = {}, { idempotencyKey = randomUUID() } = {}) {
        return this.#sendJson('POST', path, body, { 'idempotency-key': idempotencyKey });
    }

    put(path, body = {}) {
        return this.#sendJson('PUT', path, body);
    }

    patch(path, body = {}) {
        return this.#sendJson('PATCH', path, body);
    }

    delete(path) {
        return this.#fetchJson(path, { method: 'DELETE' });
    }

    uploadFile(purpose, { name, bytes }) {
        const form = new FormData();
        form.append('file', new Blob([bytes]), name);
        return this.#fetchJson(`/files?purpose=${purpose}`, { method: 'POST', body: form });
    }

    openSocket() {
        return SocketClient.open(`${this.baseUrl.replace('http', 'ws')}/socket`, this.token);
    }
}
