import { after, afterEach } from 'node:test';
import { startTestServer } from './testServer.js';

/** Starts one server for a node:test file. Its clock is reset after each test. */
export async function startSuiteServer(options) {
    const server = await startTestServer({ isDurable: false, ...options });
    afterEach(() => server.clock.reset());
    after(() => server.close());
    return server;
}
