import path from 'node:path';
import { SECOND_MS } from '@sevenish/core/common/durations';
import { createServer } from './createServer.js';
import { loadTownSearchIndex } from './places/townSearch.js';
import { createMailer } from './platform/mailer.js';
import { parseSettings, SettingsError } from './platform/settings.js';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../../app/dist/web');
const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

async function shutDownServer(server) {
    const { log } = server.context;
    const forceExit = () => {
        log.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
        process.exit(1);
    };
    setTimeout(forceExit, SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
    log.info('Server stopped');
}

const waitForStopSignal = () =>
    new Promise((resolve) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, resolve)));

/** Starts the production server, which a signal stops. `adapters` may hold a `paymentService` and a `pushSender`. */
export async function runServer(adapters = {}) {
    try {
        const settings = parseSettings(process.env);
        // Building the index blocks the event loop, so it must not happen during a request.
        loadTownSearchIndex();
        const server = await createServer({
            settings,
            mailer: createMailer(settings),
            webDirectory: WEB_DIRECTORY,
            ...adapters,
        });
        const stopSignal = waitForStopSignal();
        await server.startJobs();
        await server.listen();
        stopSignal.then(() => shutDownServer(server));
    } catch (error) {
        console.error(error instanceof SettingsError ? error.message : error);
        process.exit(1);
    }
}
