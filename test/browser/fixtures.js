import { test as base, expect } from '@playwright/test';
import { seedDemo } from '@sevenish/dev/demo/seedDemo';
import { startTestServer } from '../support/testServer.js';
import { createPageOpener } from './appPages.js';
import { WEB_DIRECTORY } from './webBuild.js';

const startWebServer = (parts) =>
    startTestServer({ isDurable: false, parts: { webDirectory: WEB_DIRECTORY, ...parts } });

/** A journey gets its own empty `server` with jobs running, and `openApp`. Any console error fails it. */
export const test = base.extend({
    serverParts: [{}, { option: true }],
    async server({ serverParts }, provide) {
        const server = await startWebServer(serverParts);
        await server.startJobs();
        await provide(server);
        await server.close();
    },
    async openApp({ browser, server }, provide) {
        const { openApp, consoleErrors, closeAll } = createPageOpener(browser, server);
        await provide(openApp);
        await closeAll();
        expect(consoleErrors).toEqual([]);
    },
});

/** Like `test`, on the demo city, which the tests of a worker share as `demo`. */
export const demoTest = test.extend({
    demo: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
        async ({}, provide) => {
            const server = await startWebServer();
            await provide(await seedDemo(server));
            await server.close();
        },
        { scope: 'worker', timeout: 240_000 },
    ],
    server: ({ demo }, provide) => provide(demo.server),
});

export { expect };
