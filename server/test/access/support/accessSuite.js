import { after } from 'node:test';
import { startTestServer } from '@sevenish/test/support/testServer';
import { buildAccessTable } from '../table/index.js';
import { loadEndpointSchemas } from './endpoints.js';
import { createFixture } from './fixture.js';
import { openSandbox } from './sandbox.js';

/** Starts a server with the fixture for one node:test file. */
export async function startAccessSuite() {
    const server = await startTestServer();
    const sandbox = await openSandbox(server);
    after(async () => {
        await sandbox.close();
        await server.close();
    });
    const fixture = await createFixture(server);
    return {
        sandbox,
        people: fixture.people,
        rows: buildAccessTable(fixture),
        schemasByEndpoint: await loadEndpointSchemas(server.context.registry),
    };
}
