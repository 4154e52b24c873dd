import { seedDemo } from '@sevenish/dev/demo/seedDemo';
import { SCENES } from '../scenes/index.js';
import { startTestServer } from './testServer.js';

// Jest forks this script, because its module loader cannot run the server.

const server = await startTestServer();
process.once('disconnect', server.close);

const demo = await seedDemo(server);
const scenesByState = new Map();
for (const { name, expectedText, getMember, getPath } of SCENES) {
    const token = (await getMember(demo))?.token ?? null;
    const path = await getPath(demo);
    // Scenes that differ only in their browser steps start from the same screen.
    if (!scenesByState.has(token + path)) {
        scenesByState.set(token + path, { name, expectedText, token, path });
    }
}
process.send({ apiUrl: server.url, scenes: [...scenesByState.values()] });
