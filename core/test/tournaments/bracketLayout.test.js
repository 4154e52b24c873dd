import assert from 'node:assert/strict';
import { test } from 'node:test';
import { collectPathNodes, computeBracketLayout } from '../../src/tournaments/bracketLayout.js';

/** A side is an entrant's id, or the number of the match that feeds it. */
const buildMatch = (number, label, status, sides) => ({
    number,
    label,
    status,
    stage: 'knockout',
    sides: sides.map((side) => (typeof side === 'number' ? { feederNumber: side } : { entrant: { id: side } })),
});

const buildKnockoutOfFive = (openingStatus) => [
    buildMatch(1, 'Quarter-finals', openingStatus, ['D', 'E']),
    buildMatch(2, 'Semi-finals', 'waiting', ['A', 1]),
    buildMatch(3, 'Semi-finals', 'ready', ['B', 'C']),
    buildMatch(4, 'Final', 'waiting', [2, 3]),
];

function listPathNumbers(matches, entrantId) {
    return [...collectPathNodes(computeBracketLayout(matches).nodes, entrantId)].map((node) => node.match.number);
}

test('a match is level with the middle of its feeders, and byes leave no empty rows', () => {
    const { nodes } = computeBracketLayout(buildKnockoutOfFive('ready'));
    assert.deepEqual(
        nodes.map(({ column, row }) => `${column} ${row}`),
        ['0 0', '1 0', '1 1', '2 0.5'],
    );
});

test('the path of an entrant who is still playing leads to the final', () => {
    assert.deepEqual(listPathNumbers(buildKnockoutOfFive('ready'), 'E'), [1, 2, 4]);
});

test('the path of an eliminated entrant ends at their last match', () => {
    assert.deepEqual(listPathNumbers(buildKnockoutOfFive('played'), 'E'), [1]);
});
