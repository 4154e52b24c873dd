import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ApiClient } from '@sevenish/dev/client/ApiClient';
import { createTemporaryDatabase, dropDatabase } from '@sevenish/dev/environment/databases';
import { ROOT_DIRECTORY } from '@sevenish/dev/environment/loadEnvironment';
import { findFreePort, LOOPBACK_HOST } from '@sevenish/dev/environment/ports';
import { startMailbox } from '@sevenish/dev/mail/mailbox';
import { buildProfile, generateEmail, readLatestCode } from '../scenarios/members.js';
import { waitUntil } from './waitUntil.js';

async function spawnServerProcess(entryPath, variables) {
    const port = await findFreePort();
    const url = `http://${LOOPBACK_HOST}:${port}`;
    const child = spawn(process.execPath, [path.join(ROOT_DIRECTORY, entryPath)], {
        env: { PUBLIC_URL: url, PORT: port, ...variables },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const closed = once(child, 'close');
    const logLines = [];
    createInterface(child.stdout).on('line', (line) => logLines.push(line));
    await waitUntil(() => {
        if (child.exitCode !== null) {
            throw new Error(`${entryPath} exited with code ${child.exitCode}`);
        }
        return logLines.some((line) => line.includes('Server listening'));
    });
    return {
        url,
        port,
        logLines,
        anonymous: new ApiClient(url),
        /** Returns a client with `member`'s session that calls this process. */
        createClient: ({ token, id, email }) => Object.assign(new ApiClient(url, token), { id, email }),
        /** Resolves to the exit code. */
        async stop(signal) {
            child.kill(signal);
            const [exitCode] = await closed;
            return exitCode;
        },
    };
}

/** A database, files directory and SMTP server, on which tests start production server processes. */
export async function createDeployment() {
    const mailbox = await startMailbox();
    const directory = await mkdtemp(path.join(os.tmpdir(), 'sevenish-deployment-'));
    const processes = [];
    const variables = {
        DATABASE_URL: await createTemporaryDatabase(),
        SMTP_URL: mailbox.smtpUrl,
        MAIL_FROM: 'hello@sevenish.example',
        SECRET_KEY: 'deployment-test-secret-0123456789abcdef',
        FILES_DIR: path.join(directory, 'files'),
    };
    return {
        mailbox,
        directory,
        variables,
        async startProcess({ entryPath = 'server/index.js', ...overrides } = {}) {
            const serverProcess = await spawnServerProcess(entryPath, { ...variables, ...overrides });
            processes.push(serverProcess);
            return serverProcess;
        },
        /** Signs a member up through the mailed code, since a production process has no other way in. */
        async createMember(serverProcess, profile) {
            const email = generateEmail();
            await serverProcess.anonymous.post('/auth/code', { email });
            const code = readLatestCode({ mailbox }, email);
            const { token, user } = await serverProcess.anonymous.post('/auth/verify', { email, code });
            const member = serverProcess.createClient({ token, ...user });
            await member.put('/me/profile', buildProfile(profile));
            return member;
        },
        async close() {
            await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
            await Promise.all([
                mailbox.close(),
                dropDatabase(variables.DATABASE_URL),
                rm(directory, { recursive: true }),
            ]);
        },
    };
}
