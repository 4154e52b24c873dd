import { readArchive } from '../../dataRights/inspection.js';

const readArchiveText = async (response) => Object.values(await readArchive(response)).join('\n');

function buildPath(urlPattern, { params = {}, query = {} }) {
    const path = urlPattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()));
    const queryEntries = Object.entries(query).flatMap(([name, value]) => [value].flat().map((item) => [name, item]));
    return `${path}?${new URLSearchParams(queryEntries)}`;
}

async function sendHttpRequest(client, method, urlPattern, request) {
    const { body, rawBody = JSON.stringify(body), headers } = request;
    const typeHeaders = typeof rawBody === 'string' ? { 'content-type': 'application/json' } : {};
    const response = await client.fetchResponse(buildPath(urlPattern, request), {
        method,
        headers: { ...typeHeaders, ...headers },
        body: rawBody,
    });
    const contentType = response.headers.get('content-type') ?? '';
    const text = contentType.includes('zip') ? await readArchiveText(response) : await response.text();
    return { status: response.status, contentType, text };
}

/** Resolves to `callback(socket)`, or to the status of a refused handshake. */
async function runWithSocket(client, callback) {
    let socket;
    try {
        socket = await client.openSocket();
    } catch (error) {
        return { status: Number(error.message.match(/\d{3}$/)), text: '' };
    }
    try {
        return await callback(socket);
    } finally {
        await socket.close();
    }
}

async function sendSocketEvent(socket, type, { body, rawBody = JSON.stringify({ type, ...body }) }) {
    socket.webSocket.send(rawBody);
    if (type === 'message.send') {
        await socket.waitForMatch((event) => ['message.ack', 'error'].includes(event.type));
    } else {
        await socket.waitForRoundTrip();
    }
    const [error] = socket.listEvents('error');
    if (error) {
        return { status: error.status, text: JSON.stringify({ code: error.code, message: error.message }) };
    }
    return { status: 200, text: JSON.stringify(socket.events) };
}

/**
 * Sends `request` (`{ params, query, body, rawBody, headers }`) as the ApiClient `client`, and returns
 * `{ status, contentType, text }`. An accepted handshake has status 101, and an accepted socket event 200.
 */
export function sendRequest(client, endpoint, request) {
    const [method, target] = endpoint.split(' ');
    if (endpoint === 'GET /socket') {
        return runWithSocket(client, () => ({ status: 101, text: '' }));
    }
    if (method === 'SOCKET') {
        return runWithSocket(client, (socket) => sendSocketEvent(socket, target, request));
    }
    return sendHttpRequest(client, method, target, request);
}

export function buildUploadForm({ name, bytes }) {
    const form = new FormData();
    form.append('file', new Blob([bytes]), name);
    return form;
}
