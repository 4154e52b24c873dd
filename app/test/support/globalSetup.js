const { fork } = require('node:child_process');

/** Starts a server with the demo city, and passes its address and scenes to the tests in SCENE_SERVER. */
module.exports = async function startSceneServer() {
    const child = fork(require.resolve('@sevenish/test/support/serveScenes'));
    const message = await new Promise((resolve, reject) => {
        child.once('message', resolve);
        child.once('exit', (exitCode) => reject(new Error(`serveScenes exited with code ${exitCode}`)));
    });
    process.env.SCENE_SERVER = JSON.stringify(message);
    globalThis.sceneServerProcess = child;
};
