import { runInTransaction } from './transactions.js';

/** Runs `callback(tx, row)` in a transaction for each row. A failed row is logged and left for the next run. */
export async function processRows(context, rows, callback) {
    for (const row of rows) {
        try {
            await runInTransaction(context, (tx) => callback(tx, row));
        } catch (error) {
            context.log.error({ err: error, rowId: row.id }, 'A job failed for one row');
        }
    }
}
