import { seedDemo } from '@sevenish/dev/demo/seedDemo';
import { SCENES } from '../scenes/index.js';
import { recordSceneSteps } from './recordSceneSteps.js';
import { startTestServer } from './testServer.js';

// Jest forks this script, because its module loader cannot run the server.

const server = await startTestServer({ isDurable: false });
process.once('disconnect', server.close);

const demo = await seedDemo(server);
const scenes = [];
for (const scene of SCENES) {
    scenes.push({
        name: scene.name,
        expectedText: scene.expectedText,
        token: (await scene.getMember(demo))?.token ?? null,
        path: await scene.getPath(demo),
        steps: await recordSceneSteps(scene, demo),
    });
}
process.send({ apiUrl: server.url, scenes });
