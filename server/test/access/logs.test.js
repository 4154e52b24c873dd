import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sendMessageAs } from '@sevenish/dev/client/messages';
import { SocketClient } from '@sevenish/dev/client/SocketClient';
import { enqueueJob } from '@sevenish/server/platform/jobs';
import { createGroup, createGroupInvite } from '@sevenish/test/scenarios/groups';
import { createMember, readLatestCode } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { sql } from 'kysely';

const MESSAGE_TEXT = 'The "key" is\n    at Acacia Road';
const POINT = { lat: 51.4571234, lng: -2.5915678 };

let logText = '';
const logStream = {
    write(line) {
        // Timestamps and durations could contain a six-digit code by chance.
        const { time, pid, hostname, responseTime, ...entry } = JSON.parse(line);
        logText += `${JSON.stringify(entry)}\n`;
    },
};
const server = await startSuiteServer({ variables: { LOG_LEVEL: 'debug' }, parts: { logStream } });
const member = await createMember(server);
const group = await createGroup(member);

beforeEach(() => {
    logText = '';
});

function assertNotLogged(values) {
    assert.deepEqual(
        values.filter((value) => logText.includes(value)),
        [],
    );
}

/** Makes each write to `tableName` during the test fail with an error that quotes the value of `columnName`. */
async function breakColumn(testContext, tableName, columnName) {
    const alterTable = server.context.db.schema.alterTable(tableName);
    await sql`ALTER TABLE ${sql.table(tableName)}
        ADD CONSTRAINT broken CHECK (${sql.ref(columnName)}::text::uuid IS NULL) NOT VALID`.execute(server.context.db);
    testContext.after(() => alterTable.dropConstraint('broken').execute());
}

test('signing in logs no address, code or token', async () => {
    const { email } = member;
    await server.anonymous.post('/auth/code', { email });
    const code = readLatestCode(server, email);

    const { token } = await server.anonymous.post('/auth/verify', { email, code });

    assert.match(logText, /auth\/verify/);
    assertNotLogged([email, code, token]);
});

test('tokens, codes and coordinates in URLs are not logged', async () => {
    const { ticket } = await member.post('/auth/socket-ticket');
    const { code } = await createGroupInvite(member, group);
    const feedPath = new URL((await member.post('/calendar-feed')).url).pathname;

    const socket = await SocketClient.open(`${server.url.replace('http', 'ws')}/socket?ticket=${ticket}`);
    await socket.close();
    await member.get('/map', POINT);
    for (const path of [feedPath, `/i/${code}`, `/unknown/${code}`, `/i/${code}%`]) {
        await (await member.fetchResponse(path)).text();
    }

    assert.match(logText, /calendar\/:token/);
    assertNotLogged([member.token, ticket, code, feedPath, POINT.lat, POINT.lng]);
});

test('a database error logs no message text', async (testContext) => {
    await breakColumn(testContext, 'messages', 'body');

    await assert.rejects(sendMessageAs(member, group.threadId, MESSAGE_TEXT), { status: 500 });

    assert.match(logText, /"code":"22P02"/);
    assertNotLogged(['Acacia']);
});

test('a database error logs no coordinates', async (testContext) => {
    await breakColumn(testContext, 'groups', 'lat');

    await assert.rejects(createGroup(member, { point: POINT }), { status: 500 });

    assert.match(logText, /"code":"22P02"/);
    assertNotLogged([POINT.lat, POINT.lng]);
});

test("a failed job logs its name without the error's values", async (testContext) => {
    const job = server.context.registry.getEntries('jobs').deleteExpiredRows;
    testContext.mock.method(job, 'run', async () => {
        throw new Error(`550 ${member.email} refused "${MESSAGE_TEXT}"`);
    });
    await enqueueJob(server.context, 'deleteExpiredRows', {});

    await server.runDueJobs();

    assert.match(logText, /Failed task \d+ \(deleteExpiredRows/);
    assertNotLogged([member.email, 'Acacia']);
});
