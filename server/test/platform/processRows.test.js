import assert from 'node:assert/strict';
import { test } from 'node:test';
import { processRows } from '@sevenish/server/platform/database/processRows';

test('a row that fails does not stop the rows after it', async () => {
    const context = { db: { isTransaction: true }, log: { error() {} } };
    const processedIds = [];

    await processRows(context, [{ id: 1 }, { id: 2 }], async (tx, { id }) => {
        if (id === 1) {
            throw new Error('Row 1 failed');
        }
        processedIds.push(id);
    });

    assert.deepEqual(processedIds, [2]);
});
