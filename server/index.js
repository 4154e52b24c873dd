import { runServer } from './src/runServer.js';

await runServer();
