import { findText, openTab } from '../browser/actions.js';
import { expect, test } from '../browser/fixtures.js';
import { createMember } from '../scenarios/members.js';

const CHUNK_URL_PATTERN = /\/deferredComponents-\w+\.js$/;
const FONT_URL_PATTERN = /\.ttf$/;

test('a screen that was never opened still opens offline', async ({ server, openApp }) => {
    const page = await openApp(await createMember(server));
    const listLoadedUrls = () => page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    await expect.poll(listLoadedUrls).toContainEqual(expect.stringMatching(CHUNK_URL_PATTERN));
    await page.waitForLoadState('networkidle');

    await page.context().setOffline(true);
    await openTab(page, 'Profile');

    await expect(findText(page, 'My plans')).toBeVisible();
});

test('a failed download of the screens is retried after a reconnect', async ({ server, openApp }) => {
    const page = await openApp(await createMember(server));
    await page.route(CHUNK_URL_PATTERN, (route) => route.abort('internetdisconnected'));
    await page.goto('/app/chats');
    await expect(findText(page, "That didn't load")).toBeVisible();

    await page.context().setOffline(true);
    await page.unroute(CHUNK_URL_PATTERN);
    await page.context().setOffline(false);

    await expect(findText(page, 'No chats yet')).toBeVisible();
});

test('a failed download of the icon fonts is retried', async ({ openApp }) => {
    const page = await openApp(null);
    const listFontStatuses = () => page.evaluate(() => [...globalThis.document.fonts].map(({ status }) => status));
    await page.route(FONT_URL_PATTERN, (route) => route.abort('internetdisconnected'));
    await Promise.all([page.waitForEvent('requestfailed'), page.reload()]);

    await page.unroute(FONT_URL_PATTERN);

    await expect.poll(listFontStatuses).toEqual(['loaded', 'loaded']);
});
