import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDefaultMapFilters, listActiveFilterLabels, setFilter } from '../../src/map/filters.js';

const adultFilters = getDefaultMapFilters(18);
const privateGroupFilters = setFilter(adultFilters, 'groupType', 'private');

test("an adult's default filters have no labels", () => {
    assert.deepEqual(listActiveFilterLabels(adultFilters), []);
});

test("an under-18's default filters are limited to their age", () => {
    assert.deepEqual(listActiveFilterLabels(getDefaultMapFilters(15)), ['Age 15']);
});

test('choosing a group type also selects groups only', () => {
    assert.deepEqual(listActiveFilterLabels(privateGroupFilters), ['Groups only', 'Private']);
});

test('choosing events clears the group type', () => {
    assert.deepEqual(listActiveFilterLabels(setFilter(privateGroupFilters, 'kind', 'event')), ['Events only']);
});
