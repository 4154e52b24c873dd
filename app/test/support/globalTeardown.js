const { once } = require('node:events');

module.exports = async function stopSceneServer() {
    globalThis.sceneServerProcess.disconnect();
    await once(globalThis.sceneServerProcess, 'exit');
};
