import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { registerDemoAccountRoutes } from './demo/accountRoutes.js';
import { createDatabaseIfMissing, dropDatabase } from './environment/databases.js';
import { spawnExpo } from './environment/expoCli.js';
import { assertPortFree } from './environment/ports.js';
import { exitWithError } from './environment/SetupError.js';
import { registerMailboxRoutes } from './mail/mailboxRoutes.js';
import { seedDemoIfEmpty } from './server/demoDatabase.js';
import { readDevOptions } from './server/devOptions.js';
import { startLocalServer } from './server/localServer.js';

async function prepareDatabase({ storageVariables, shouldReset }) {
    if (shouldReset) {
        await dropDatabase(storageVariables.DATABASE_URL);
        await rm(storageVariables.FILES_DIR, { recursive: true, force: true });
    }
    await createDatabaseIfMissing(storageVariables.DATABASE_URL);
    await seedDemoIfEmpty(storageVariables);
}

async function startApi({ storageVariables, mapVariables, host, apiPort, apiUrl, appUrl }) {
    const server = await startLocalServer({
        variables: {
            ...storageVariables,
            ...mapVariables,
            HOST: host,
            PORT: apiPort,
            PUBLIC_URL: apiUrl,
            WEB_APP_URL: appUrl,
        },
        onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
        extendServer({ app, mailbox }) {
            registerMailboxRoutes(app, mailbox);
            registerDemoAccountRoutes(app);
        },
    });
    await server.startJobs();
    return server;
}

function printAddresses({ appUrl, apiUrl, isLan, publicHost, appPort }) {
    const phoneHint = isLan ? `open exp://${publicHost}:${appPort} in Expo Go` : 'restart with: npm run dev -- --lan';
    console.log(`
Sevenish is running. Press Ctrl+C to stop.

  App      ${appUrl}   (pick a demo account under the sign-in form)
  Mailbox  ${apiUrl}/dev/mailbox
  API      ${apiUrl}/openapi.json
  Phone    ${phoneHint}
`);
}

async function runDevStack() {
    // Registered first, so that a signal during seeding waits for it and leaves no partial demo.
    const stopSignal = new Promise((resolve) =>
        ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((name) => process.on(name, resolve)),
    );
    const options = readDevOptions();
    await assertPortFree({ port: options.apiPort, host: options.host, variableName: 'PORT' });
    await assertPortFree({ port: options.appPort, host: options.host, variableName: 'APP_PORT' });
    await prepareDatabase(options);

    const server = await startApi(options);
    const expo = spawnExpo(['start', '--port', String(options.appPort), options.isLan ? '--lan' : '--localhost'], {
        projectDirectory: import.meta.dirname,
        variables: { EXPO_PUBLIC_API_URL: options.apiUrl },
    });
    const expoExit = once(expo, 'exit');
    printAddresses(options);

    await Promise.race([stopSignal, expoExit]);
    expo.kill();
    const [exitCode] = await expoExit;
    await server.close();
    process.exitCode = exitCode ?? 0;
}

await runDevStack().catch(exitWithError);
