import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryDatabase, dropDatabase } from '@sevenish/dev/environment/databases';
import { createPool } from '../../src/platform/database/connection.js';
import { migrateDatabase } from '../../src/platform/database/migrations.js';

const SILENT_LOG = { debug() {}, warn() {} };

/** Runs `seedSql` after the first `migrationCount` migrations, applies the others, and returns the pool. */
async function upgradeDatabase(testContext, { migrationCount, seedSql }) {
    const databaseUrl = await createTemporaryDatabase({ isDurable: false });
    const pool = createPool(databaseUrl, SILENT_LOG);
    testContext.after(() => pool.end().then(() => dropDatabase(databaseUrl)));
    await migrateDatabase(pool, SILENT_LOG, migrationCount);
    await pool.query(seedSql);
    await migrateDatabase(pool, SILENT_LOG);
    return pool;
}

test('migration 014 indexes the existing messages', async (testContext) => {
    const pool = await upgradeDatabase(testContext, {
        migrationCount: 13,
        seedSql: `
            INSERT INTO threads (kind, last_message_at) VALUES ('group', now());
            INSERT INTO messages (thread_id, seq, change_number, body, sent_at)
            SELECT id, 1, 1, 'Café', now() FROM threads`,
    });

    const { rows } = await pool.query('SELECT seq, search_text AS text FROM message_search_texts');

    assert.deepEqual(rows, [{ seq: 1, text: 'cafe' }]);
});
