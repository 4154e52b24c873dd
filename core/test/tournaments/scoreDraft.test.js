import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDraft, listDraftPairs, parseDraft } from '../../src/tournaments/scoreDraft.js';
import { createScoring } from '../../src/tournaments/scoring.js';

const KNOCKOUT_RULES = { needsWinner: true };

/** Parses text such as "6-4 3-6". */
const buildDraft = (text, overrides) => ({
    ...createDraft(null),
    scores: text.split(' ').map((pair) => pair.split('-')),
    ...overrides,
});

test('a third set appears after one set each', () => {
    assert.equal(listDraftPairs(buildDraft('6-4 3-6'), createScoring('sets')).length, 3);
});

test('a third set is dropped once the first two decide the match', () => {
    assert.equal(parseDraft(buildDraft('6-4 6-3 2-6'), createScoring('sets'), KNOCKOUT_RULES).scores.length, 2);
});

test('an empty field is not read as 0', () => {
    assert.equal(parseDraft(buildDraft('2-'), createScoring('goals'), KNOCKOUT_RULES), null);
});

test('a shoot-out is dropped once the score is no longer level', () => {
    const draft = buildDraft('2-1', { shootout: ['4', '3'] });
    assert.equal(parseDraft(draft, createScoring('goals'), KNOCKOUT_RULES).shootout, null);
});
