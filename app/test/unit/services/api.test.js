import '../../support/nodeNetwork';
import { once } from 'node:events';
import http from 'node:http';
import { api, setApiToken, setApiUrl, subscribeToSessionExpiry } from '../../../src/services/api';
import { getIsOffline } from '../../../src/services/reachability';

const SIGNED_OUT_BODY = { code: 'signed_out', message: 'Please sign in again.' };

const handleRequest = jest.fn();
const handleSessionExpiry = jest.fn();
const server = http.createServer(handleRequest);

function sendJson(response, status, body) {
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

const respondWith = (status, body) =>
    handleRequest.mockImplementation((request, response) => sendJson(response, status, body));

const dropConnections = () => handleRequest.mockImplementation((request) => request.socket.destroy());

const listHeaderValues = (name) => handleRequest.mock.calls.map(([request]) => request.headers[name]);

beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    setApiUrl(`http://127.0.0.1:${server.address().port}`);
    subscribeToSessionExpiry(handleSessionExpiry);
});

beforeEach(() => {
    handleRequest.mockReset();
    handleSessionExpiry.mockReset();
    setApiToken('current-token');
});

afterAll(() => {
    server.closeAllConnections();
    server.close();
});

test('a request carries the session token and resolves to the body', async () => {
    respondWith(200, { name: 'Rosa' });
    expect(await api.get('/me')).toEqual({ name: 'Rosa' });
    expect(listHeaderValues('authorization')).toEqual(['Bearer current-token']);
});

test("a refusal keeps the server's status, code and message", async () => {
    const body = { code: 'group_full', message: 'This group is full.' };
    respondWith(409, body);
    await expect(api.post('/groups/1/join')).rejects.toMatchObject({ status: 409, ...body });
});

test('an error response without a code becomes a server error', async () => {
    respondWith(502, 'Bad Gateway');
    await expect(api.get('/me')).rejects.toMatchObject({ code: 'server_error' });
});

test('a dropped connection marks the app offline until a response arrives', async () => {
    dropConnections();
    await expect(api.get('/me')).rejects.toMatchObject({ code: 'offline', message: "You're offline." });
    expect(getIsOffline()).toBe(true);

    respondWith(200, {});
    await api.get('/me');
    expect(getIsOffline()).toBe(false);
});

test('the default timeout is 15 seconds', () => {
    expect(api.defaults.timeout).toBe(15_000);
});

test('a timeout is reported as a timeout, not as offline', async () => {
    await expect(api.get('/me', { timeout: 100 })).rejects.toMatchObject({ code: 'timeout' });
    expect(getIsOffline()).toBe(false);
});

test('a POST keeps its Idempotency-Key until it succeeds', async () => {
    const createGroup = () => api.post('/groups', { name: 'Doubles' });
    dropConnections();
    await expect(createGroup()).rejects.toMatchObject({ code: 'offline' });
    respondWith(200, {});
    await createGroup();
    await createGroup();

    const [failedKey, retryKey, nextKey] = listHeaderValues('idempotency-key').slice(-3);
    expect(retryKey).toBe(failedKey);
    expect(nextKey).not.toBe(failedKey);
});

test('a 401 for the current token ends the session', async () => {
    respondWith(401, SIGNED_OUT_BODY);
    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(handleSessionExpiry).toHaveBeenCalledTimes(1);
});

test('a late 401 for an earlier token keeps the session', async () => {
    handleRequest.mockImplementation((request, response) => {
        setApiToken('newer-token');
        sendJson(response, 401, SIGNED_OUT_BODY);
    });
    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(handleSessionExpiry).not.toHaveBeenCalled();
});

test('a 401 with another code keeps the session', async () => {
    respondWith(401, { code: 'wrong_code', message: 'That code is wrong or has expired.' });
    await expect(api.post('/auth/verify')).rejects.toMatchObject({ status: 401 });
    expect(handleSessionExpiry).not.toHaveBeenCalled();
});
