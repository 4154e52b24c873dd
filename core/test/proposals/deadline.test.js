import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDefaultDeadline } from '@sevenish/core/proposals/deadline';

process.env.TZ = 'Europe/London';

test('the default deadline is the previous evening on the day after the clocks go forward', () => {
    const options = [{ at: '2027-03-29T00:30:00+01:00' }];

    const deadline = getDefaultDeadline(options, new Date('2027-03-20T12:00:00Z'));

    assert.deepEqual(deadline, new Date('2027-03-28T18:00:00+01:00'));
});
