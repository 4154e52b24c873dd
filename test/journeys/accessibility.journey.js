import { MINUTE_MS } from '@sevenish/core/common/durations';
import { listAccessibilityFaults } from '../browser/accessibility.js';
import { demoTest, expect } from '../browser/fixtures.js';
import { openScene, switchToScene } from '../browser/openScene.js';
import { SCENES } from '../scenes/index.js';

const COLOR_SCHEMES = ['light', 'dark'];

const getColorScheme = (scene) => COLOR_SCHEMES[SCENES.indexOf(scene) % COLOR_SCHEMES.length];

/** Scenes of one session share a page. A signed-out scene has its own, because it may depend on the launch URL. */
async function groupScenesByPage(demo) {
    const scenesByKey = new Map();
    for (const scene of SCENES) {
        const key = (await scene.getMember(demo))?.token ?? scene.name;
        scenesByKey.set(key, [...(scenesByKey.get(key) ?? []), scene]);
    }
    return scenesByKey.values();
}

async function expectAccessible(page, scene) {
    expect.soft(await listAccessibilityFaults(page), `axe faults in ${scene.name}`).toEqual([]);
}

demoTest('every screen is accessible', async ({ openApp, demo }) => {
    demoTest.setTimeout(20 * MINUTE_MS);
    for (const [firstScene, ...otherScenes] of await groupScenesByPage(demo)) {
        const page = await openScene({ openApp, demo }, firstScene, { colorScheme: getColorScheme(firstScene) });
        await expectAccessible(page, firstScene);
        for (const scene of otherScenes) {
            await demoTest.step(scene.name, async () => {
                await page.emulateMedia({ colorScheme: getColorScheme(scene) });
                await switchToScene({ page, demo }, scene);
                await expectAccessible(page, scene);
            });
        }
        await page.close();
    }
});
