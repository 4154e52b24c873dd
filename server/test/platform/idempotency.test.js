import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, mock, test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { ApiClient } from '@sevenish/dev/client/ApiClient';
import { LOOPBACK_HOST } from '@sevenish/dev/environment/ports';
import { createMembers } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { registerAuthentication } from '../../src/accounts/authentication.js';
import { registerHttpPlugins } from '../../src/platform/http/plugins.js';

const server = await startSuiteServer();
const { db } = server.context;
const afterInsert = mock.fn();

/** Serves one route that inserts a row on every call, so a repeated write is observable. */
async function startRecordApi() {
    await sql`CREATE TABLE records (id serial PRIMARY KEY, name text)`.execute(db);
    const app = Fastify();
    await registerHttpPlugins(app, server.context);
    registerAuthentication(app);
    app.post('/records', async ({ context, body }) => {
        const record = await context.db.insertInto('records').values(body).returningAll().executeTakeFirst();
        afterInsert();
        return record;
    });
    after(() => app.close());
    return app.listen({ host: LOOPBACK_HOST, port: 0 });
}

const apiUrl = await startRecordApi();
const [client, otherClient] = (await createMembers(server, 2)).map(({ token }) => new ApiClient(apiUrl, token));

const postRecord = (idempotencyKey, name = 'Tennis') => client.post('/records', { name }, { idempotencyKey });
const countRecords = async () => (await db.selectFrom('records').select('id').execute()).length;

beforeEach(() => db.deleteFrom('records').execute());

test('a retry gets the first response and repeats no write', async () => {
    const key = randomUUID();
    assert.deepEqual(await postRecord(key), await postRecord(key));
    assert.equal(await countRecords(), 1);
});

test('concurrent requests with one key write once, even when they outnumber the connection pool', async () => {
    const key = randomUUID();
    const records = await Promise.all(Array.from({ length: 15 }, () => postRecord(key)));
    assert.equal(new Set(records.map((record) => record.id)).size, 1);
    assert.equal(await countRecords(), 1);
});

test('equal requests with different keys both write', async () => {
    await postRecord(randomUUID());
    await postRecord(randomUUID());
    assert.equal(await countRecords(), 2);
});

test('a key that is reused with another body is refused', async () => {
    const key = randomUUID();
    await postRecord(key, 'Tennis');
    await assert.rejects(postRecord(key, 'Chess'), { status: 422, code: 'idempotency_key_reused' });
});

test('keys are scoped to the user', async () => {
    const key = randomUUID();
    await postRecord(key);
    await otherClient.post('/records', { name: 'Tennis' }, { idempotencyKey: key });
    assert.equal(await countRecords(), 2);
});

test('a refused request is rolled back and leaves its key usable', async () => {
    const key = randomUUID();
    afterInsert.mock.mockImplementationOnce(() => {
        throw commonRefusals.forbidden();
    });
    await assert.rejects(postRecord(key), { status: 403 });
    await postRecord(key);
    assert.equal(await countRecords(), 1);
});

test('a key expires after a day', async () => {
    const key = randomUUID();
    await postRecord(key);
    server.clock.advanceBy(DAY_MS);
    await server.runJob('deleteExpiredRows');
    await postRecord(key);
    assert.equal(await countRecords(), 2);
});
