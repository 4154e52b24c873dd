// Chromium itself logs every refused or offline request, which the app handles and shows.
const NETWORK_LOG_PATTERN = /status of 4\d\d|net::ERR_INTERNET_DISCONNECTED/;

export function buildStorageState(origin, member) {
    const localStorage = [
        { name: 'device.sessionToken', value: JSON.stringify(member.token) },
        { name: 'member.ownerId', value: JSON.stringify(member.id) },
    ];
    return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Opens the app in separate browser contexts, like separate phones, and collects their console errors. */
export function createPageOpener(browser, server) {
    const contexts = [];
    const consoleErrors = [];

    /** `member` is null for a fresh install. `appPath` is a screen's path without the /app prefix. */
    async function openApp(member, appPath = '', contextOptions = {}) {
        const storageState = member ? buildStorageState(server.url, member) : undefined;
        const context = await browser.newContext({ baseURL: server.url, storageState, ...contextOptions });
        contexts.push(context);
        context.on('weberror', (webError) => consoleErrors.push(webError.error().stack || webError.error().message));
        context.on('console', (message) => {
            if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
                consoleErrors.push(message.text());
            }
        });
        const page = await context.newPage();
        await page.goto(`/app${appPath}`);
        return page;
    }

    return { openApp, consoleErrors, closeAll: () => Promise.all(contexts.map((context) => context.close())) };
}
