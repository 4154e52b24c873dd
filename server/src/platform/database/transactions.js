import { sql } from 'kysely';
import { sendBusMessages } from '../live/bus.js';

/** Calls `callback` with a context whose `db` is a transaction. An open transaction is reused. */
export function runInTransaction(context, callback) {
    if (context.db.isTransaction) {
        return callback(context);
    }
    return context.db.transaction().execute(async (db) => {
        const pendingBusMessages = [];
        const result = await callback({ ...context, db, pendingBusMessages });
        await sendBusMessages(db, pendingBusMessages);
        return result;
    });
}

/** Serialises transactions on `key` until commit, for rules that have no row to lock. */
export async function acquireLock(tx, key) {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx.db);
}
