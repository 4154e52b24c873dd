import { expect } from '@playwright/test';
import { findText } from './actions.js';

// Covers layout passes and sheet animations, which have no event to wait for.
const RENDER_DELAY_MS = 350;

export async function waitUntilRendered(page) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.evaluate('document.fonts.ready');
}

async function prepareScene({ page, demo }, scene) {
    await expect(findText(page, scene.expectedText).first()).toBeVisible();
    await scene.interact?.(page, demo);
    await waitUntilRendered(page);
}

/** Opens `scene` (see scenes/index.js) and returns its page once it has rendered. */
export async function openScene({ openApp, demo }, scene, contextOptions) {
    const page = await openApp(await scene.getMember(demo), await scene.getPath(demo), contextOptions);
    await prepareScene({ page, demo }, scene);
    return page;
}

/** Shows `scene` in its member's open `page` as the Back button would, which is far cheaper than a page load. */
export async function switchToScene({ page, demo }, scene) {
    const url = new URL(`/app${await scene.getPath(demo)}`, page.url());
    // React Navigation mounts new screens only for a URL that it has no history record for.
    url.searchParams.set('scene', scene.name);
    await page.evaluate((href) => {
        globalThis.history.replaceState(null, '', href);
        globalThis.dispatchEvent(new Event('popstate'));
        return new Promise((resolve) => globalThis.requestIdleCallback(() => resolve()));
    }, url.href);
    // A form that the previous scene edited asks before it closes.
    if (await page.getByRole('alertdialog').isVisible()) {
        await page.goto(url.href);
    }
    await prepareScene({ page, demo }, scene);
}
