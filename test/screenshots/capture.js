import path from 'node:path';
import { ROOT_DIRECTORY } from '@sevenish/dev/environment/loadEnvironment';
import { demoTest } from '../browser/fixtures.js';
import { openScene, waitUntilRendered } from '../browser/openScene.js';
import { SCENES } from '../scenes/index.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const VIEWPORTS = {
    phone: { width: 390, height: 844 },
    narrow: { width: 320, height: 640 },
    desktop: { width: 1280, height: 800 },
};

const viewportNames = (process.env.VIEWPORTS ?? 'phone').split(',');

for (const scene of SCENES) {
    for (const viewportName of viewportNames) {
        demoTest(`${scene.name} (${viewportName})`, async ({ openApp, demo }) => {
            const page = await openScene({ openApp, demo }, scene, { viewport: VIEWPORTS[viewportName] });
            const getOutputPath = (theme) => path.join(OUTPUT_DIRECTORY, `${scene.name}.${viewportName}.${theme}.png`);

            await page.screenshot({ path: getOutputPath('light') });
            await page.emulateMedia({ colorScheme: 'dark' });
            await waitUntilRendered(page);
            await page.screenshot({ path: getOutputPath('dark') });
        });
    }
}
