import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLeadingOption, findWinningOption } from '../../src/proposals/rules.js';
import { suggestTimes } from '../../src/proposals/suggestTimes.js';
import { summarizeProposal } from '../../src/proposals/summary.js';

const NOW = new Date('2027-03-22T17:00:00Z');
const TIME_ZONE = 'Europe/London';
const TUESDAY = '2027-03-23T19:00:00.000Z';
const THURSDAY = '2027-03-25T19:00:00.000Z';

const buildOption = (at, yes = 0, maybe = 0) => ({ at, timeZone: TIME_ZONE, counts: { yes, maybe, no: 0 } });

const listSuggestedStarts = (memberFreeTimes, plans = []) =>
    suggestTimes({ memberFreeTimes, plans, timeZone: TIME_ZONE, now: NOW }).map(({ at }) => at.toISOString());

test('maybe votes break a tie for the lead', () => {
    assert.equal(findLeadingOption([buildOption(TUESDAY, 2), buildOption(THURSDAY, 2, 1)], NOW).at, THURSDAY);
});

test('options with equal votes have no leader', () => {
    assert.equal(findLeadingOption([buildOption(TUESDAY, 2), buildOption(THURSDAY, 2)], NOW), null);
});

test('an option that has started cannot win', () => {
    assert.equal(findWinningOption([buildOption(TUESDAY, 8), buildOption(THURSDAY, 2)], 8, new Date(TUESDAY)), null);
});

test('a summary names a common time once', () => {
    const summary = summarizeProposal({ title: 'Tennis', options: [buildOption(THURSDAY), buildOption(TUESDAY)] });
    assert.equal(summary, 'Tennis, Tue 23 Mar or Thu 25 Mar at 19:00');
});

test('a summary names differing times with their days', () => {
    const options = [buildOption(TUESDAY), buildOption('2027-03-28T09:00:00Z')];
    assert.equal(summarizeProposal({ title: 'Tennis', options }), 'Tennis, Tue 23 Mar at 19:00 or Sun 28 Mar at 10:00');
});

test('a suggested evening stays at 19:00 across a clock change', () => {
    assert.deepEqual(listSuggestedStarts([['tue-evening']]), [TUESDAY, '2027-03-30T18:00:00.000Z']);
});

test('a time within the next three hours is not suggested', () => {
    assert.deepEqual(listSuggestedStarts([['mon-evening']]), ['2027-03-29T18:00:00.000Z']);
});

test('a plan that starts during a suggested meetup rules it out', () => {
    const plans = [{ startsAt: new Date('2027-03-23T20:00:00Z'), endsAt: new Date('2027-03-23T22:00:00Z') }];
    assert.ok(!listSuggestedStarts([['tue-evening']], plans).includes(TUESDAY));
});

test('members who state no free times do not prevent a majority', () => {
    assert.equal(listSuggestedStarts([['tue-evening'], [], []]).length, 2);
});

test('without any free times, evenings are suggested first', () => {
    assert.equal(listSuggestedStarts([[], []])[0], TUESDAY);
});
