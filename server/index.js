import path from 'node:path';
import { createServer } from './src/createServer.js';
import { createMailer } from './src/platform/mailer.js';
import { parseSettings } from './src/platform/settings.js';

const settings = parseSettings(process.env);
const webDirectory = path.join(import.meta.dirname, '../app/dist/web');
const server = await createServer({ settings, mailer: createMailer(settings), webDirectory });

await server.startJobs();
await server.listen();

for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, server.close);
}
