import path from 'node:path';

// React Native's networking is native code, so the Node builds of axios and ws reach the real server instead.
const mockRequireNodeBuild = (packageName, entryPath) =>
    jest.requireActual(path.join(path.dirname(require.resolve(`${packageName}/package.json`)), entryPath));

jest.mock('axios', () => mockRequireNodeBuild('axios', 'dist/node/axios.cjs'));

global.WebSocket = class extends mockRequireNodeBuild('ws', 'index.js') {
    constructor(...parameters) {
        super(...parameters);
        // Node throws an error event that has no listener. React Native's WebSocket only closes.
        this.on('error', () => {});
    }
};
