import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { createMember } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer({ variables: { LOG_LEVEL: 'silent' } });
const member = await createMember(server);

const JSON_HEADERS = { 'content-type': 'application/json' };

async function putRawProfile(body, headers = JSON_HEADERS) {
    const response = await member.fetchResponse('/me/profile', { method: 'PUT', headers, body });
    return { status: response.status, ...(await response.json()) };
}

const INVALID_BODIES = [
    { name: 'malformed JSON', body: '{"bio":', status: 400, message: /JSON/ },
    { name: 'an array in place of an object', body: '[]', status: 422, message: /expected object/ },
    { name: 'a NUL character', body: '{"bio":"a\\u0000b"}', status: 422, message: /can't save/ },
    { name: 'a lone surrogate', body: '{"bio":"\\ud83c"}', status: 422, message: /can't save/ },
    { name: '13 levels of nesting', body: '['.repeat(13) + ']'.repeat(13), status: 422, message: /12 levels/ },
    {
        name: 'more than 256 KB',
        body: JSON.stringify({ bio: 'a'.repeat(256 * 1024) }),
        status: 413,
        message: /too large/,
    },
];

for (const { name, body, status, message } of INVALID_BODIES) {
    test(`a body with ${name} is refused with ${status}`, async () => {
        const refusal = await putRawProfile(body);
        assert.equal(refusal.status, status);
        assert.match(refusal.message, message);
    });
}

test('an unsupported content type is refused with 415', async () => {
    assert.equal((await putRawProfile('<profile/>', { 'content-type': 'application/xml' })).status, 415);
});

test('an invalid query parameter is named in the refusal', async () => {
    await assert.rejects(member.get('/notices', { limit: 101 }), { status: 422, message: /^limit: / });
});

test('an invalid path parameter is named in the refusal', async () => {
    await assert.rejects(member.post('/notices/not-a-uuid/read'), { status: 422, message: /^The id in this link/ });
});

test('a malformed cursor is refused', async () => {
    await assert.rejects(member.get('/notices', { cursor: 'abc' }), { status: 422, message: /^cursor: / });
});

test('an unknown path gets a JSON refusal', async () => {
    await assert.rejects(member.get('/no-such-path'), { status: 404, code: 'not_found' });
});

test("an unexpected error's message is not sent to the client", async (testContext) => {
    testContext.mock.method(server.context.db, 'selectFrom', () => {
        throw new Error('Internal detail');
    });
    await assert.rejects(member.get('/me'), { status: 500, message: commonRefusals.serverError().message });
});

test('/health answers without a session', async () => {
    assert.deepEqual(await server.anonymous.get('/health'), { status: 'ok' });
});

test('/openapi.json has a summary for every operation', async () => {
    const { paths } = await server.anonymous.get('/openapi.json');
    const lacksSummary = (path) => Object.values(paths[path]).some((operation) => !operation.summary);
    assert.deepEqual(Object.keys(paths).filter(lacksSummary), []);
});

test('/openapi.json describes request bodies', async () => {
    const { paths } = await server.anonymous.get('/openapi.json');
    const { schema } = paths['/push-tokens'].post.requestBody.content['application/json'];
    assert.deepEqual(schema.required, ['token', 'platform']);
});

const INVALID_CURSORS = [
    { name: 'a NUL character', path: '/groups', position: [true, 'a\0b', member.id] },
    { name: 'a year that PostgreSQL lacks', path: '/bonds', position: ['0000-01-01T00:00:00Z', member.id] },
    { name: 'a missing value', path: '/notices', position: [member.id] },
];

for (const { name, path, position } of INVALID_CURSORS) {
    test(`a cursor with ${name} is refused`, async () => {
        const cursor = Buffer.from(JSON.stringify(position)).toString('base64url');

        await assert.rejects(member.get(path, { cursor }), { status: 422, message: /cursor/ });
    });
}
