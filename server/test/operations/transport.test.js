import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { SocketClient } from '@sevenish/dev/client/SocketClient';
import { createDeployment } from '@sevenish/test/support/deployment';
import { WebSocket } from 'ws';
import { createMailer } from '../../src/platform/mailer.js';

const runProgram = promisify(execFile);

const deployment = await createDeployment();
after(() => deployment.close());

const certFile = path.join(deployment.directory, 'cert.pem');
const keyFile = path.join(deployment.directory, 'key.pem');
const certificateArgs = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';
await runProgram('openssl', [...certificateArgs.split(' '), '-out', certFile, '-keyout', keyFile]);
const ca = await readFile(certFile);

const PUBLIC_URL = 'https://localhost';
const APP_LINK_VARIABLES = { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':') };
const [plainServer, tlsServer, proxiedServer] = await Promise.all([
    deployment.startProcess(),
    deployment.startProcess({ PUBLIC_URL, TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile }),
    deployment.startProcess({ PUBLIC_URL, TRUSTED_PROXIES: '127.0.0.1', ...APP_LINK_VARIABLES }),
]);
const member = await deployment.createMember(plainServer);

test('with a certificate the server answers over HTTPS and sends HSTS', async () => {
    const [response] = await once(https.get(`https://127.0.0.1:${tlsServer.port}/config`, { ca }), 'response');
    response.resume();
    assert.equal(response.statusCode, 200);
    assert.match(response.headers['strict-transport-security'], /max-age=31536000/);
});

test('with a certificate the socket works over WSS', async () => {
    const headers = { authorization: `Bearer ${member.token}` };
    const socket = new SocketClient(new WebSocket(`wss://127.0.0.1:${tlsServer.port}/socket`, { ca, headers }));
    await once(socket.webSocket, 'open');
    socket.send({ type: 'ping' });
    assert.equal((await socket.waitForEvent('pong')).type, 'pong');
});

test('behind a proxy, a request forwarded from HTTPS is served', async () => {
    const response = await proxiedServer.anonymous.fetchResponse('/config', {
        headers: { 'x-forwarded-proto': 'https' },
    });
    assert.equal(response.status, 200);
});

test('behind a proxy, a plain request is refused', async () => {
    await assert.rejects(proxiedServer.anonymous.get('/config'), { status: 403, code: 'https_required' });
});

test('SMTP requires TLS only beyond loopback', () => {
    const requiresTls = (smtpUrl) => createMailer({ smtpUrl }).transporter.options.requireTLS;
    assert.deepEqual(['smtp://mail.example', 'smtp://127.0.0.1'].map(requiresTls), [true, false]);
});

test('without settings the server exits and names each one', async () => {
    const entryPath = path.join(import.meta.dirname, '../../index.js');
    await assert.rejects(runProgram(process.execPath, [entryPath], { env: {} }), {
        code: 1,
        stderr: /DATABASE_URL: Required.*FILES_DIR: Required/s,
    });
});

test('every log line is a JSON object with a level', () => {
    const levelTypes = plainServer.logLines.map((line) => typeof JSON.parse(line).level);
    assert.deepEqual([...new Set(levelTypes)], ['number']);
});

test('SIGTERM closes open sockets and exits with code 0', async () => {
    const socket = await member.openSocket();
    const [exitCode] = await Promise.all([plainServer.stop('SIGTERM'), socket.closed]);
    assert.equal(exitCode, 0);
});

test('the well-known files name the configured iOS and Android apps', async () => {
    const fetchWellKnown = async (name) => {
        const response = await proxiedServer.anonymous.fetchResponse(`/.well-known/${name}`, {
            headers: { 'x-forwarded-proto': 'https' },
        });
        return response.json();
    };
    const { applinks } = await fetchWellKnown('apple-app-site-association');
    const [{ target }] = await fetchWellKnown('assetlinks.json');
    assert.deepEqual(applinks.details[0].appIDs, ['ABCDE12345.app.sevenish']);
    assert.deepEqual(target.sha256_cert_fingerprints, [APP_LINK_VARIABLES.ANDROID_CERT_FINGERPRINTS]);
});
