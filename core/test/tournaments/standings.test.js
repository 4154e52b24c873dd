import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createForfeit, createScoring, formatResult, getResultError } from '../../src/tournaments/scoring.js';
import { computeStandings } from '../../src/tournaments/standings.js';

const entrants = ['A', 'B', 'C', 'D'].map((id, index) => ({ id, seed: index + 1 }));

const createResult = (scores, shootout = null) => ({ scores, shootout, forfeit: null });

/** Parses text such as "A-B 1-0, B-C 3-0". */
const parseMatches = (text) =>
    text.split(', ').map((matchText) => {
        const [entrantIds, score] = matchText.split(' ').map((pair) => pair.split('-'));
        return { status: 'played', entrantIds, result: createResult([score.map(Number)]) };
    });

const rankEntrants = (text, tieBreaks, preset = 'goals') =>
    computeStandings({ entrants, matches: parseMatches(text), scoring: { ...createScoring(preset), tieBreaks } });

const getOrder = (rows) => rows.map((row) => row.entrantId).join('');

const THREE_WAY_TIE = 'A-B 1-0, B-C 3-0, C-A 2-1, A-D 5-0, B-D 1-0, C-D 1-0';

test('goal difference first ranks a three-way tie A, B, C', () => {
    assert.equal(getOrder(rankEntrants(THREE_WAY_TIE, ['difference', 'head_to_head'])), 'ABCD');
});

test('the head-to-head table first ranks a three-way tie B, A, C', () => {
    assert.equal(getOrder(rankEntrants(THREE_WAY_TIE, ['head_to_head', 'difference'])), 'BACD');
});

test('a row names the tie-break that decided its rank', () => {
    const rows = rankEntrants(THREE_WAY_TIE, ['wins', 'difference']);
    assert.deepEqual(
        rows.map((row) => row.decidedBy),
        ['difference', 'difference', 'difference', null],
    );
});

test('the seed decides when no tie-break does', () => {
    assert.equal(rankEntrants('B-A 1-1', ['difference', 'head_to_head'])[0].decidedBy, 'seed');
});

test("Buchholz is the sum of the opponents' points", () => {
    const rows = rankEntrants('A-B 1-0, C-D 0.5-0.5, A-D 1-0, B-C 1-0', ['buchholz'], 'chess');
    assert.deepEqual(
        rows.map((row) => `${row.entrantId} ${row.buchholz}`),
        ['A 1.5', 'B 2.5', 'D 2.5', 'C 1.5'],
    );
});

test('a double forfeit is a loss for both sides', () => {
    const matches = [{ status: 'played', entrantIds: ['A', 'B'], result: createForfeit('both') }];
    const [first, second] = computeStandings({ entrants, matches, scoring: createScoring('goals') });
    assert.deepEqual([first.points, first.lossCount, second.points, second.lossCount], [0, 1, 0, 1]);
});

const INVALID_RESULTS = [
    ['a knockout draw without a shoot-out', 'goals', createResult([[1, 1]]), /needs a winner/],
    ['a shoot-out after a win', 'goals', createResult([[2, 1]], [4, 3]), /only follows a draw/],
    ['half a goal', 'goals', createResult([[1.5, 1]]), /whole numbers/],
    ['a level set', 'sets', createResult([[6, 6]]), /Set 1 needs a winner/],
    ['an unfinished match of sets', 'sets', createResult([[6, 4]]), /won 2 sets/],
    ['a chess score of 2-0', 'chess', createResult([[2, 0]]), /1–0/],
];

for (const [description, preset, result, expectedMessage] of INVALID_RESULTS) {
    test(`${description} is refused with the cause`, () => {
        assert.match(getResultError(result, createScoring(preset), { needsWinner: true }), expectedMessage);
    });
}

test('a chess draw reads ½–½', () => {
    assert.equal(formatResult(createResult([[0.5, 0.5]]), createScoring('chess')), '½–½');
});
