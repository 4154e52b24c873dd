import { createPool, createQueryBuilder } from '@sevenish/server/platform/database/connection';

const SAVEPOINT_STATEMENTS = {
    begin: 'SAVEPOINT sandbox',
    commit: 'RELEASE SAVEPOINT sandbox',
    rollback: 'ROLLBACK TO SAVEPOINT sandbox',
};

/** Returns a pool that runs every query on `client`, in order, and turns transactions into savepoints. */
function createSavepointPool(client) {
    let lastQuery = null;
    const sharedClient = {
        query(text, values) {
            const runQuery = () => client.query(SAVEPOINT_STATEMENTS[text] ?? text, values);
            lastQuery = Promise.allSettled([lastQuery]).then(runQuery);
            return lastQuery;
        },
        release() {},
    };
    return { connect: async () => sharedClient };
}

/** `runAndRollBack(callback)` undoes what the server writes during `callback`, so each request meets the same data. */
export async function openSandbox({ context }) {
    const pool = createPool(context.settings.databaseUrl, context.log);
    const client = await pool.connect();
    const pooledDb = context.db;
    const sandboxDb = createQueryBuilder(createSavepointPool(client));
    return {
        async runAndRollBack(callback) {
            await client.query('BEGIN');
            context.db = sandboxDb;
            try {
                return await callback();
            } finally {
                context.db = pooledDb;
                await client.query('ROLLBACK');
            }
        },
        close() {
            client.release();
            return pool.end();
        },
    };
}
