import { createMatch } from '@sevenish/core/tournaments/matches';
import { helpers, ordering } from 'brackets-manager';

// brackets-manager supplies the seeding and crossover orders. Its stages cannot name a pool rank as a side, and its
// updater refuses to change a result once a later match is played, so matches here are linked by their sources.

// Varying the order in which losers drop down delays rematches.
const DROP_ORDERINGS = ['reverse', 'half_shift', 'reverse_half_shift', 'natural'];

/** Pairs `sources`, given in seed order, for the first round. The top seeds face null, which is a bye. */
export function pairSeeds(sources) {
    const size = helpers.getNearestPowerOfTwo(sources.length);
    return helpers.makePairs(ordering.inner_outer(helpers.setArraySize(sources, size, null)));
}

/** Collects matches. A pair with a bye makes no match: its other side advances, and it has no loser. */
function createBracketBuilder(firstNumber) {
    const matches = [];
    const roundCounts = {};

    function addRound(stage, pairs) {
        const round = (roundCounts[stage] ?? 0) + 1;
        const outcomes = pairs.map((sources) => {
            if (sources.includes(null)) {
                return { winner: sources[0] ?? sources[1], loser: null };
            }
            const matchNumber = firstNumber + matches.length;
            matches.push(createMatch({ number: matchNumber, stage, round, sources }));
            roundCounts[stage] = round;
            return { winner: { kind: 'winner', matchNumber }, loser: { kind: 'loser', matchNumber } };
        });
        return { winners: outcomes.map(({ winner }) => winner), losers: outcomes.map(({ loser }) => loser) };
    }

    return { matches, addRound };
}

export function createKnockout(openingPairs, { hasThirdPlaceMatch, firstNumber = 1 }) {
    const { matches, addRound } = createBracketBuilder(firstNumber);
    let pairs = openingPairs;
    while (pairs.length > 1) {
        const { winners, losers } = addRound('knockout', pairs);
        if (hasThirdPlaceMatch && pairs.length === 2) {
            addRound('third_place', [losers]);
        }
        pairs = helpers.makePairs(winners);
    }
    addRound('knockout', pairs);
    return matches;
}

export function createDoubleElimination(openingPairs) {
    const { matches, addRound } = createBracketBuilder(1);
    let { winners: unbeaten, losers: beatenOnce } = addRound('winners', openingPairs);
    for (let dropIndex = 0; unbeaten.length > 1; dropIndex += 1) {
        const { winners, losers } = addRound('winners', helpers.makePairs(unbeaten));
        const survivors = addRound('losers', helpers.makePairs(beatenOnce)).winners;
        const dropped = ordering[DROP_ORDERINGS[dropIndex % DROP_ORDERINGS.length]](losers);
        const dropPairs = dropped.map((source, index) => [source, survivors[index]]);
        beatenOnce = addRound('losers', dropPairs).winners;
        unbeaten = winners;
    }
    const firstFinal = addRound('grand_final', [[unbeaten[0], beatenOnce[0]]]);
    addRound('grand_final', [[firstFinal.losers[0], firstFinal.winners[0]]]);
    return matches;
}
