import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import sharp from 'sharp';
import { startAccessSuite } from './support/accessSuite.js';
import { applyMutation, sampleMutations } from './support/mutations.js';
import { ROLES } from './support/people.js';
import { buildUploadForm, sendRequest } from './support/requests.js';

const OVERSIZE_BODY = JSON.stringify({ padding: 'x'.repeat(300 * 1024) });
const FRAME_TOO_LARGE_CLOSE_CODE = 1009;

const { sandbox, people, rows, schemasByEndpoint } = await startAccessSuite();
const knownIds = [people.leader.id, people.deleted.id];

const listAllowedRoles = (row) => ROLES.filter((role) => row.expectedStatuses[role] === 200);

// A 429 would mean that the rate limit kept the input from reaching the route.
function isHandled({ status, text }) {
    if (status >= 500 || status === 429) {
        return false;
    }
    const isPage = text.startsWith('<!doctype html>');
    return status < 400 || isPage || isDeepStrictEqual(Object.keys(JSON.parse(text)), ['code', 'message']);
}

async function listUnhandledMutations(caller, { endpoint, buildRequest }, seed) {
    const request = await buildRequest(caller);
    const mutations = sampleMutations(schemasByEndpoint.get(endpoint), request, { knownIds, seed });
    const failures = [];
    for (const mutation of mutations) {
        const response = await sandbox.runAndRollBack(() =>
            sendRequest(caller, endpoint, applyMutation(request, mutation)),
        );
        if (!isHandled(response)) {
            const valueText = JSON.stringify(mutation.value).slice(0, 80);
            failures.push(`${mutation.path.join('.')} = ${valueText} gave ${response.status} ${response.text}`);
        }
    }
    return failures;
}

for (const [index, row] of rows.filter((candidate) => listAllowedRoles(candidate).length > 0).entries()) {
    // Rotating the roles keeps each caller below the rate limit.
    const allowedRoles = listAllowedRoles(row);
    const role = allowedRoles[index % allowedRoles.length];

    test(`${row.endpoint} accepts or refuses each bad input from ${role} (seed ${index})`, async () => {
        assert.deepEqual(await listUnhandledMutations(people[role], row, index), []);
    });
}

// These values are well typed, but PostgreSQL rejects them.
const DATABASE_EDGE_CASES = [
    ['POST /groups', ['body', 'point', 'lat'], Number.MIN_VALUE, 200],
    ['GET /map', ['query', 'lng'], Number.MIN_VALUE, 200],
    ['PATCH /tasks/:id', ['body', 'dueAt'], '2099-12-31T23:59:59-23:59', 422],
    ['PATCH /tasks/:id', ['body', 'assigneeId'], randomUUID(), 422],
    ['POST /groups/:id/tasks', ['body', 'assigneeId'], randomUUID(), 422],
];

for (const [endpoint, path, value, expectedStatus] of DATABASE_EDGE_CASES) {
    test(`${endpoint} responds with ${expectedStatus} to an edge case of ${path.join('.')}`, async () => {
        const validRequest = rows.find((row) => row.endpoint === endpoint).buildRequest(people.leader);
        const request = applyMutation(validRequest, { path, value });

        const { status } = await sandbox.runAndRollBack(() => sendRequest(people.leader, endpoint, request));

        assert.equal(status, expectedStatus);
    });
}

test('every route with a body refuses an oversize one', async () => {
    for (const [endpoint, schemas] of schemasByEndpoint) {
        if (schemas.body && !endpoint.startsWith('SOCKET')) {
            const { status, text } = await sendRequest(people.stranger, endpoint, { rawBody: OVERSIZE_BODY });

            assert.deepEqual([status, JSON.parse(text).code], [413, 'too_large'], endpoint);
        }
    }
});

test('an oversize frame closes the socket', async () => {
    const socket = await people.stranger.openSocket();

    socket.webSocket.send(OVERSIZE_BODY);

    assert.equal(await socket.closed, FRAME_TOO_LARGE_CLOSE_CODE);
});

test('a malformed URL is refused with a code and a message', async () => {
    const response = await people.stranger.fetchResponse('/members/%E0%A4%A');

    assert.equal(response.status, 400);
    assert.deepEqual(Object.keys(await response.json()), ['code', 'message']);
});

test('a pixel bomb is refused', async () => {
    const canvas = { width: 9000, height: 9000, channels: 3, background: 'black' };
    const bytes = await sharp({ create: canvas }).extractChannel(0).png({ compressionLevel: 1 }).toBuffer();

    await assert.rejects(people.stranger.uploadFile('attachment', { name: 'bomb.png', bytes }), { status: 422 });
});

test('a truncated or oddly named upload is accepted or refused', async () => {
    const signatures = [
        'PK\x03\x04',
        '\x89PNG\r\n\x1a\n',
        '\xff\xd8\xff',
        'ID3',
        '\x1f\x8b\x08',
        '\x1aE\xdf\xa3',
        'II*\0',
    ];
    const uploads = [
        ...signatures.map((signature) => ({
            name: 'file',
            bytes: Buffer.from(`${signature}\xff\xff\xff\xff`, 'latin1'),
        })),
        ...['a\0b.txt', '../../a.txt', '.txt', `${'🎾'.repeat(300)}.txt`].map((name) => ({ name, bytes: 'text' })),
    ];
    for (const upload of uploads) {
        const request = { query: { purpose: 'attachment' }, rawBody: buildUploadForm(upload) };

        const response = await sendRequest(people.stranger, 'POST /files', request);

        assert.ok(isHandled(response), `${JSON.stringify(upload)} gave ${response.status}`);
    }
});
