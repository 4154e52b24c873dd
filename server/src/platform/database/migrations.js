import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 7_000_007;

/** Applies at most `count` pending migrations. Processes that start together wait for each other. */
export async function migrateDatabase(pool, log, count = Infinity) {
    const client = await pool.connect();
    try {
        // node-pg-migrate's own lock fails immediately when another process holds it.
        await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
        await runner({
            dbClient: client,
            dir: MIGRATIONS_DIRECTORY,
            direction: 'up',
            count,
            migrationsTable: 'migrations',
            singleTransaction: true,
            noLock: true,
            log: (message) => log.debug(message),
        });
    } finally {
        // Destroying the connection releases the advisory lock.
        client.release(true);
    }
}
