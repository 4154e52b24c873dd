import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SESSION_ENDED_CLOSE_CODE } from '@sevenish/core/accounts/socketCloseCodes';
import { HOUR_MS, MINUTE_MS } from '@sevenish/core/common/durations';
import { ApiClient } from '@sevenish/dev/client/ApiClient';
import { SocketClient } from '@sevenish/dev/client/SocketClient';
import { createMember, generateEmail, readLatestCode } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

const OWNER_IP = '127.0.0.1';
const STRANGER_IPS = ['127.0.0.2', '127.0.0.3', '127.0.0.4'];

const postFrom = (remoteAddress, url, payload) => server.app.inject({ method: 'POST', url, payload, remoteAddress });
const requestCode = (email, ip = OWNER_IP) => postFrom(ip, '/auth/code', { email });
const verifyCode = (email, code, ip = OWNER_IP) => postFrom(ip, '/auth/verify', { email, code });
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');
const repeatRequest = (count, sendRequest) => Promise.all(Array.from({ length: count }, () => sendRequest()));

async function issueCode(email = generateEmail()) {
    await requestCode(email);
    return { email, code: readLatestCode(server, email) };
}

test('the mailed code starts a session', async () => {
    const { email, code } = await issueCode();
    const { token } = (await verifyCode(email, code)).json();
    const me = await new ApiClient(server.url, token).get('/me');
    assert.deepEqual([me.email, me.hasProfile], [email, false]);
});

test('an address matches whatever its case and padding', async () => {
    const member = await createMember(server);
    const { code } = await issueCode(member.email);
    const response = await verifyCode(`  ${member.email.toUpperCase()} `, code);
    assert.equal(response.json().user.id, member.id);
});

test('a code pasted with a space is accepted', async () => {
    const { email, code } = await issueCode();
    assert.equal((await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`)).statusCode, 200);
});

test('a code works once, even when sent twice concurrently', async () => {
    const { email, code } = await issueCode();
    const responses = await repeatRequest(2, () => verifyCode(email, code));
    assert.deepEqual(responses.map((response) => response.statusCode).sort(), [200, 401]);
});

test('a code expires after 10 minutes', async () => {
    const { email, code } = await issueCode();
    server.clock.advanceBy(10 * MINUTE_MS);
    assert.equal((await verifyCode(email, code)).statusCode, 401);
});

test('a code stops working after five wrong tries', async () => {
    const { email, code } = await issueCode();
    await repeatRequest(5, () => verifyCode(email, getWrongCode(code)));
    assert.equal((await verifyCode(email, code)).statusCode, 401);
});

test('a code works after the phone changes network', async () => {
    const { email, code } = await issueCode();
    assert.equal((await verifyCode(email, code, STRANGER_IPS[0])).statusCode, 200);
});

test('the response is the same for known and unknown addresses', async () => {
    const member = await createMember(server);
    const [known, unknown] = await Promise.all([requestCode(member.email), requestCode(generateEmail())]);
    assert.deepEqual([known.statusCode, known.body], [unknown.statusCode, unknown.body]);
});

test('one requester gets five codes an hour', async () => {
    const email = generateEmail();
    await repeatRequest(5, () => requestCode(email));
    assert.equal((await requestCode(email)).statusCode, 429);
    server.clock.advanceBy(HOUR_MS);
    assert.equal((await requestCode(email)).statusCode, 200);
});

test('all requesters together get fifteen codes an hour', async () => {
    const email = generateEmail();
    await Promise.all(STRANGER_IPS.map((ip) => repeatRequest(5, () => requestCode(email, ip))));
    assert.equal((await requestCode(email)).statusCode, 429);
});

test('one requester gets twenty failed tries a day', async () => {
    const email = generateEmail();
    await repeatRequest(20, () => verifyCode(email, '000000'));
    const { code } = await issueCode(email);
    assert.equal((await verifyCode(email, code)).statusCode, 429);
});

test('a stranger who exhausts their limits does not lock the member out', async () => {
    const { email, code } = await issueCode();
    await repeatRequest(6, () => requestCode(email, STRANGER_IPS[0]));
    const wrongCode = getWrongCode(readLatestCode(server, email));
    await repeatRequest(25, () => verifyCode(email, wrongCode, STRANGER_IPS[0]));
    assert.equal((await verifyCode(email, code)).statusCode, 200);
});

test('200 people get codes from one IP address', async () => {
    const statusCodes = new Set();
    for (let batchIndex = 0; batchIndex < 5; batchIndex += 1) {
        const responses = await repeatRequest(40, () => requestCode(generateEmail(), STRANGER_IPS[1]));
        responses.forEach((response) => statusCodes.add(response.statusCode));
    }
    assert.deepEqual([...statusCodes], [200]);
});

test('neither codes nor tokens are stored in plain text', async () => {
    const { token } = await createMember(server);
    const { code } = await issueCode();
    const { db } = server.context;
    const rows = [
        ...(await db.selectFrom('sessions').selectAll().execute()),
        ...(await db.selectFrom('oneTimeCodes').selectAll().execute()),
    ];
    const storedValues = rows.flatMap(Object.values);
    assert.equal(storedValues.includes(token) || storedValues.includes(code), false);
});

test('sign-out ends the session and closes its socket', async () => {
    const member = await createMember(server);
    const socket = await member.openSocket();
    await member.post('/auth/sign-out');
    assert.equal(await socket.closed, SESSION_ENDED_CLOSE_CODE);
    await assert.rejects(member.get('/me'), { status: 401, code: 'signed_out' });
});

test('a socket ticket works once', async () => {
    const member = await createMember(server);
    const { ticket } = await member.post('/auth/socket-ticket');
    const url = `${server.url.replace('http', 'ws')}/socket?ticket=${ticket}`;
    await SocketClient.open(url);
    await assert.rejects(SocketClient.open(url), /401/);
});
