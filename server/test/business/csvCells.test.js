import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCsvTimeFormatter } from '../../src/business/csvCells.js';

function formatTimes(timeZone, isoInstants) {
    const formatTime = createCsvTimeFormatter(timeZone);
    return isoInstants.map((isoInstant) => formatTime(new Date(isoInstant)));
}

test('times on either side of a clock change get their own offset', () => {
    assert.deepEqual(formatTimes('Europe/London', ['2026-03-29T00:59:59Z', '2026-03-29T01:00:00Z']), [
        '2026-03-29 00:59',
        '2026-03-29 02:00',
    ]);
});

test("one day's offset is not applied to another season", () => {
    assert.deepEqual(formatTimes('America/New_York', ['2026-01-15T12:00:00Z', '2026-07-15T12:00:00Z']), [
        '2026-01-15 07:00',
        '2026-07-15 08:00',
    ]);
});

test('the offset carries into the date', () => {
    assert.deepEqual(formatTimes('Asia/Kathmandu', ['2026-12-31T18:15:00Z']), ['2027-01-01 00:00']);
});
