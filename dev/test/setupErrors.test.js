import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { explainDatabaseError } from '../environment/databaseErrors.js';
import { createDatabaseIfMissing } from '../environment/databases.js';
import { assertPortFree, findFreePort, LOOPBACK_HOST } from '../environment/ports.js';

const DATABASE_URL = 'postgres://rosa:hunter2@database.example:5432/sevenish_dev';

const explainError = (code, message) => explainDatabaseError(Object.assign(new Error(message), { code }), DATABASE_URL);

async function startTcpServer(testContext, handleConnection) {
    const server = net.createServer(handleConnection).listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
    testContext.after(() => server.close());
    return server.address().port;
}

test('an unreachable database gets the command that starts PostgreSQL', async () => {
    const host = `${LOOPBACK_HOST}:${await findFreePort()}`;
    await assert.rejects(createDatabaseIfMissing(`postgres://rosa@${host}/sevenish_dev`), {
        message: new RegExp(`not reachable at ${host}.*sudo service postgresql start`, 's'),
    });
});

test('a port that closes each connection is reported as unreachable', async (testContext) => {
    const port = await startTcpServer(testContext, (socket) => socket.resume().end());
    await assert.rejects(createDatabaseIfMissing(`postgres://rosa@${LOOPBACK_HOST}:${port}/sevenish_dev`), {
        message: /PostgreSQL is not reachable/,
    });
});

test('a missing role gets the command that creates it', () => {
    const { message } = explainError('28000', 'role "rosa" does not exist');
    assert.match(message, /sudo -u postgres createuser --createdb --pwprompt rosa\n/);
});

test('a wrong password gets a line for .env with a placeholder for the password', () => {
    const { message } = explainError('28P01', 'password authentication failed for user "rosa"');
    assert.ok(message.includes('DATABASE_URL=postgres://rosa:PASSWORD@database.example:5432/sevenish_dev'));
    assert.doesNotMatch(message, /hunter2/);
});

test('a missing password, which pg reports without a code, gets the password fix', () => {
    const { message } = explainError(undefined, 'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string');
    assert.match(message, /needs the right password for the role "rosa"/);
});

test('a role without CREATEDB gets the command that grants it', () => {
    const { message } = explainError('42501', 'permission denied to create database');
    assert.match(message, /sudo -u postgres psql -c 'ALTER ROLE "rosa" CREATEDB'/);
});

test('an unknown database error is returned unchanged', () => {
    const error = new Error('could not extend file');
    assert.equal(explainDatabaseError(error, DATABASE_URL), error);
});

test('a port in use gets a line for .env with another port', async (testContext) => {
    const port = await startTcpServer(testContext);
    await assert.rejects(assertPortFree({ port, host: LOOPBACK_HOST, variableName: 'APP_PORT' }), {
        message: new RegExp(`^Port ${port} is not available.*APP_PORT=(?!${port}$)\\d+$`, 's'),
    });
});
