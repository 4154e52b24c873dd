import { MINUTE_MS } from '@sevenish/core/common/durations';
import { listAccessibilityFaults } from '../browser/accessibility.js';
import { demoTest, expect } from '../browser/fixtures.js';
import { openScene, switchToScene } from '../browser/openScene.js';
import { SCENES } from '../scenes/index.js';

const COLOR_SCHEMES = ['light', 'dark'];
const PART_COUNT = 3;
const PART_SIZE = Math.ceil(SCENES.length / PART_COUNT);

const getColorScheme = (scene) => COLOR_SCHEMES[SCENES.indexOf(scene) % COLOR_SCHEMES.length];

/** Scenes of one session share a page. A signed-out scene has its own, because it may depend on the launch URL. */
async function groupScenesByPage(demo, scenes) {
    const scenesByKey = new Map();
    for (const scene of scenes) {
        const key = (await scene.getMember(demo))?.token ?? scene.name;
        scenesByKey.set(key, [...(scenesByKey.get(key) ?? []), scene]);
    }
    return scenesByKey.values();
}

async function expectAccessible(page, scene) {
    expect.soft(await listAccessibilityFaults(page), `axe faults in ${scene.name}`).toEqual([]);
}

async function checkScenes({ openApp, demo }, scenes) {
    for (const [firstScene, ...otherScenes] of await groupScenesByPage(demo, scenes)) {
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
}

// In parts, so that the workers share it.
for (let partIndex = 0; partIndex < PART_COUNT; partIndex += 1) {
    demoTest(
        `every screen is accessible (${partIndex + 1} of ${PART_COUNT})`,
        { tag: '@slow' },
        async ({ openApp, demo }) => {
            demoTest.setTimeout(15 * MINUTE_MS);
            await checkScenes({ openApp, demo }, SCENES.slice(partIndex * PART_SIZE, (partIndex + 1) * PART_SIZE));
        },
    );
}
