import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { ApiClient } from '@sevenish/dev/client/ApiClient';
import { createTemporaryDatabase, dropDatabase } from '@sevenish/dev/environment/databases';
import { startLocalServer } from '@sevenish/dev/server/localServer';
import { sql } from 'kysely';
import { waitUntil } from './waitUntil.js';

async function areAllJobsUnlocked({ db }) {
    const { rows } = await sql`SELECT 1 FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`.execute(db);
    return rows.length === 0;
}

/** graphile-worker compares with the database's clock, so jobs that are due on the test clock are moved up. */
async function runDueJobs(server) {
    await sql`
        SELECT 1 FROM graphile_worker.reschedule_jobs(
            ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now() AND run_at <= ${server.clock.getNow()}),
            run_at => now()
        )`.execute(server.context.db);
    await server.runPendingJobs();
    // The worker returns before it has stored the outcome of its last job.
    await waitUntil(() => areAllJobsUnlocked(server.context));
}

/** Starts a local server on a temporary database. Jobs run only through `runDueJobs`, `runJob` or `startJobs`. */
export async function startTestServer({ variables, parts, isDurable } = {}) {
    const databaseUrl = await createTemporaryDatabase({ isDurable });
    const filesDirectory = await mkdtemp(path.join(os.tmpdir(), 'sevenish-files-'));
    const removeStorage = () =>
        Promise.all([dropDatabase(databaseUrl), rm(filesDirectory, { recursive: true, force: true })]);
    const server = await startLocalServer({
        variables: { DATABASE_URL: databaseUrl, FILES_DIR: filesDirectory, ...variables },
        parts,
    }).catch(async (error) => {
        await removeStorage();
        throw error;
    });
    return {
        ...server,
        anonymous: new ApiClient(server.url),
        runDueJobs: () => runDueJobs(server),
        runJob: (name, payload = {}) => server.context.registry.getEntries('jobs')[name].run(server.context, payload),
        async close() {
            await server.close();
            await removeStorage();
        },
    };
}
