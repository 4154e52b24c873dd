import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startAccessSuite } from './support/accessSuite.js';
import { listLeaks } from './support/leaks.js';
import { ROLES } from './support/people.js';
import { sendRequest } from './support/requests.js';

const { sandbox, people, rows, schemasByEndpoint } = await startAccessSuite();

function sendRowAs(role, { endpoint, buildRequest }) {
    return sandbox.runAndRollBack(async () => {
        const request = await buildRequest(people[role]);
        const headers = { 'idempotency-key': randomUUID(), ...request.headers };
        return { role, ...(await sendRequest(people[role], endpoint, { ...request, headers })) };
    });
}

function assertResponseSchema(endpoint, responses) {
    const returnsJson = responses.some(({ status, contentType }) => status === 200 && contentType?.includes('json'));
    if (returnsJson) {
        assert.ok(schemasByEndpoint.get(endpoint).response?.[200], `${endpoint} has no response schema`);
    }
}

test('every route and socket event has a row', () => {
    const coveredEndpoints = new Set(rows.map((row) => row.endpoint));

    const missingEndpoints = [...schemasByEndpoint.keys()].filter((endpoint) => !coveredEndpoints.has(endpoint));

    assert.deepEqual(missingEndpoints, []);
});

test('every HTTP route is in the OpenAPI document', async () => {
    const { paths } = await people.signedOut.get('/openapi.json');

    const missingRoutes = [...schemasByEndpoint.keys()].filter((endpoint) => {
        const [method, url] = endpoint.split(' ');
        const isHttpRoute = method !== 'SOCKET' && url !== '/socket';
        return isHttpRoute && !paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    });

    assert.deepEqual(missingRoutes, []);
});

for (const row of rows) {
    const rowNumber = rows.filter(({ endpoint }) => endpoint === row.endpoint).indexOf(row) + 1;

    test(`${row.endpoint} (row ${rowNumber}) gives each role its status and no private data`, async () => {
        const responses = [];
        for (const role of ROLES) {
            responses.push(await sendRowAs(role, row));
        }

        const statuses = Object.fromEntries(responses.map(({ role, status }) => [role, status]));
        const leaks = responses.flatMap(({ role, text }) => listLeaks(people, role, text));
        assert.deepEqual({ statuses, leaks }, { statuses: row.expectedStatuses, leaks: [] });
        assertResponseSchema(row.endpoint, responses);
    });
}
