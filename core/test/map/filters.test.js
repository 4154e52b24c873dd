import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_MAP_FILTERS, listActiveFilterLabels, setFilter } from '../../src/map/filters.js';

const privateGroupFilters = setFilter(DEFAULT_MAP_FILTERS, 'groupType', 'private');

test('the default filters have no labels', () => {
    assert.deepEqual(listActiveFilterLabels(DEFAULT_MAP_FILTERS), []);
});

test('choosing a group type also selects groups only', () => {
    assert.deepEqual(listActiveFilterLabels(privateGroupFilters), ['Groups only', 'Private']);
});

test('choosing events clears the group type', () => {
    assert.deepEqual(listActiveFilterLabels(setFilter(privateGroupFilters, 'kind', 'event')), ['Events only']);
});
