import { importDirectory } from '@sevenish/dev/environment/importDirectory';

const sceneFiles = await importDirectory(new URL('./', import.meta.url), '.scenes.js');

/**
 * Every screen and sheet, as states of the demo city. Screenshots, the accessibility journey and the phone
 * rendering tests all read this list. A scene must not change the demo's data.
 *
 * - `name`: unique within its file.
 * - `getMember(demo)`: the signed-in ApiClient, or null. The default is the demo's main member.
 * - `getPath(demo)`: the screen's path without the /app prefix.
 * - `expectedText`: part of a text that shows once that path has loaded.
 * - `interact(page, demo)`: optional steps that follow, such as opening a sheet. The phone tests replay them.
 * - `hasBrowserOnlySteps`: true if the phone tests cannot replay them (see support/recordSceneSteps.js).
 */
export const SCENES = sceneFiles.flatMap(([featureName, { scenes }]) =>
    scenes.map((scene) => ({
        getMember: (demo) => demo.accounts.member,
        ...scene,
        name: `${featureName}-${scene.name}`,
    })),
);
