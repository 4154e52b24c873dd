import { sql } from 'kysely';

/** Calls `callback` with a context whose `db` is a transaction. An open transaction is reused. */
export function runInTransaction(context, callback) {
    if (context.db.isTransaction) {
        return callback(context);
    }
    return context.db.transaction().execute((db) => callback({ ...context, db }));
}

/** Serialises transactions on `key` until commit, for rules that have no row to lock. */
export async function acquireLock(tx, key) {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx.db);
}
