import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDay, formatDayTime } from '../../src/time/format.js';
import { fromWallClock, toWallClock } from '../../src/time/wallClock.js';

const LONDON = 'Europe/London';
const now = new Date('2027-01-08T12:00:00Z');

const toLondonInstant = (date, time) => fromWallClock({ date, time }, LONDON).toISOString();

test('a wall-clock time keeps its hour across a clock change', () => {
    assert.equal(toLondonInstant('2027-03-27', '19:00'), '2027-03-27T19:00:00.000Z');
    assert.equal(toLondonInstant('2027-03-28', '19:00'), '2027-03-28T18:00:00.000Z');
});

test('a skipped time moves forward', () => {
    assert.equal(toWallClock(toLondonInstant('2027-03-28', '01:30'), LONDON).time, '02:30');
});

test('a repeated time is its first occurrence', () => {
    assert.equal(toLondonInstant('2027-10-31', '01:30'), '2027-10-31T00:30:00.000Z');
});

test('the next day reads "Tomorrow"', () => {
    const options = { timeZone: LONDON, viewerTimeZone: LONDON, now };
    assert.equal(formatDayTime('2027-01-09T19:00:00Z', options), 'Tomorrow, 19:00');
});

test('a day in another year shows the year', () => {
    assert.equal(formatDay('2026-12-03T10:00:00Z', { timeZone: LONDON, now }), '3 Dec 2026');
});

test("00:30 at a Chicago venue, seen from Los Angeles, is shown in the venue's time with a label", () => {
    const options = { timeZone: 'America/Chicago', viewerTimeZone: 'America/Los_Angeles', now };
    assert.equal(formatDayTime('2027-02-04T06:30:00Z', options), 'Thu 4 Feb, 00:30 (Chicago time)');
});
