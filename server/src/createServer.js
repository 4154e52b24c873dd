import { MINUTE_MS } from '@sevenish/core/common/durations';
import Fastify from 'fastify';
import { registerAuthentication } from './accounts/authentication.js';
import { FEATURES } from './features.js';
import { createClock } from './platform/clock.js';
import { createPool, createQueryBuilder } from './platform/database/connection.js';
import { migrateDatabase } from './platform/database/migrations.js';
import { sendError } from './platform/http/errors.js';
import { registerHttpPlugins } from './platform/http/plugins.js';
import { createTransportOptions } from './platform/http/transport.js';
import { registerWebApp } from './platform/http/webApp.js';
import { createJobRunner } from './platform/jobs.js';
import { startBusListener } from './platform/live/bus.js';
import { ConnectionIndex } from './platform/live/ConnectionIndex.js';
import { createLoggerOptions } from './platform/logging.js';
import { createRegistry, runHooks } from './platform/registry.js';

const MAX_BODY_BYTES = 256 * 1024;
// Long enough to receive a 10 MB upload over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

async function registerApi(api, { registry }) {
    registerAuthentication(api);
    for (const registerRoutes of registry.listSections('routes').flat()) {
        // Each route module gets its own scope, so the body parsers it adds stay local.
        await api.register(async (scope) => registerRoutes(scope));
    }
}

function listenToBus(context) {
    return startBusListener({
        databaseUrl: context.settings.databaseUrl,
        log: context.log,
        onMessage: ({ topic, payload }) => context.registry.getEntries('busTopics')[topic](context, payload),
        async onReconnect() {
            await runHooks(context, 'bus.reconnected');
            context.connections.listAll().forEach((connection) => connection.sendEvent({ type: 'sync.required' }));
        },
    });
}

/** Builds the server from its external parts and migrates the database. Only `settings` and `mailer` are required. */
export async function createServer({
    settings,
    mailer,
    paymentService = null,
    pushSender = null,
    clock = createClock(),
    webDirectory = null,
    logStream = process.stdout,
}) {
    const app = Fastify({
        logger: createLoggerOptions(settings.logLevel, logStream),
        frameworkErrors: sendError,
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        ...createTransportOptions(settings),
    });
    const pool = createPool(settings.databaseUrl, app.log);
    const registry = createRegistry(FEATURES);
    const context = {
        settings,
        mailer,
        paymentService,
        pushSender,
        clock,
        registry,
        db: createQueryBuilder(pool),
        connections: new ConnectionIndex(),
        log: app.log,
        services: {},
    };
    // A feature declares `services: { name: (context) => instance }` for state that lives as long as the process.
    for (const [name, createService] of Object.entries(registry.getEntries('services'))) {
        context.services[name] = createService(context);
    }
    const jobRunner = createJobRunner(context, pool, registry.getEntries('jobs'));

    await migrateDatabase(pool, app.log);
    await jobRunner.migrate();
    const busListener = await listenToBus(context);

    await registerHttpPlugins(app, context);
    await app.register(registerApi, { registry });
    if (webDirectory) {
        await app.register(registerWebApp, { webDirectory });
    }

    return {
        app,
        context,
        listen: () => app.listen({ host: settings.host, port: settings.port }),
        startJobs: jobRunner.start,
        runPendingJobs: jobRunner.runPending,
        async close() {
            await app.close();
            await jobRunner.stop();
            await busListener.stop();
            await pool.end();
            mailer.close();
        },
    };
}
