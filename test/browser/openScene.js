import { expect } from '@playwright/test';
import { findText } from './actions.js';

// Covers layout passes and sheet animations, which have no event to wait for.
const RENDER_DELAY_MS = 350;

export async function waitUntilRendered(page) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.evaluate('document.fonts.ready');
}

/** Opens `scene` (see scenes/index.js) and returns its page once it has rendered. */
export async function openScene({ openApp, demo }, scene, contextOptions) {
    const page = await openApp(await scene.getMember(demo), await scene.getPath(demo), contextOptions);
    await expect(findText(page, scene.expectedText).first()).toBeVisible();
    await scene.interact?.(page, demo);
    await waitUntilRendered(page);
    return page;
}
