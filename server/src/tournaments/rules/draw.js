import { MAX_POOL_SIZE } from '@sevenish/core/tournaments/inputSchemas';
import { createEntrantSource } from '@sevenish/core/tournaments/matches';
import { resolveMatches } from '@sevenish/core/tournaments/progression';
import { helpers } from 'brackets-manager';
import { createDoubleElimination, createKnockout, pairSeeds } from './bracket.js';
import { createPoolMatches, createPools, pairQualifiers } from './pools.js';
import { pairSwissRound } from './swiss.js';

const MAX_DEFAULT_QUALIFIER_SHARE = 2 / 3;

const pairEntrants = (entrants) => pairSeeds(entrants.map((entrant) => createEntrantSource(entrant.id)));

/** About two from each pool, rounded to a full bracket. */
function getDefaultQualifierCount(poolCount, entrantCount) {
    const bracketSize = helpers.getNearestPowerOfTwo(poolCount * 2);
    return bracketSize <= entrantCount * MAX_DEFAULT_QUALIFIER_SHARE ? bracketSize : bracketSize / 2;
}

/** Limits `roundCount` to the rounds of a round robin. The default is one more than finds a sole unbeaten player. */
export function getSwissRoundCount(entrantCount, roundCount = Math.ceil(Math.log2(entrantCount)) + 1) {
    return Math.min(roundCount, entrantCount % 2 === 0 ? entrantCount - 1 : entrantCount);
}

function drawPools(pools, { legCount, hasThirdPlaceMatch, qualifierCount }) {
    const poolMatches = createPoolMatches(pools, legCount);
    const knockoutOptions = { hasThirdPlaceMatch, firstNumber: poolMatches.length + 1 };
    const bracketMatches =
        qualifierCount > 0 ? createKnockout(pairQualifiers(pools.length, qualifierCount), knockoutOptions) : [];
    return { matches: [...poolMatches, ...bracketMatches], poolCount: pools.length, qualifierCount };
}

const DRAW_FUNCTIONS = {
    knockout: ({ entrants }, { hasThirdPlaceMatch }) => ({
        matches: createKnockout(pairEntrants(entrants), { hasThirdPlaceMatch }),
        qualifierCount: entrants.length,
    }),
    double_elimination: ({ entrants }) => ({
        matches: createDoubleElimination(pairEntrants(entrants)),
        qualifierCount: entrants.length,
    }),
    // A field that needs several pools finds its champion in a play-off between their winners.
    round_robin({ entrants, timetable }, { legCount }) {
        const pools = createPools(entrants, MAX_POOL_SIZE, timetable);
        return drawPools(pools, { legCount, qualifierCount: pools.length > 1 ? pools.length : 0 });
    },
    groups({ entrants, timetable }, options) {
        const pools = createPools(entrants, options.poolSize, timetable);
        const requestedCount = options.qualifierCount ?? getDefaultQualifierCount(pools.length, entrants.length);
        const qualifierCount = Math.min(Math.max(requestedCount, pools.length, 2), entrants.length);
        return drawPools(pools, { ...options, qualifierCount });
    },
    swiss: ({ entrants, scoring }, { roundCount }) => ({
        matches: pairSwissRound({ entrants, matches: [], scoring }),
        roundCount: getSwissRoundCount(entrants.length, roundCount),
    }),
};

/**
 * Draws `entrants`, given in seed order, under `options` (see drawInputSchema). Returns the matches, without slots,
 * and the drawn `format`: `{ kind, poolCount, qualifierCount, roundCount }`.
 */
export function createDraw({ entrants, scoring, timetable }, options) {
    const { matches, ...counts } = DRAW_FUNCTIONS[options.kind]({ entrants, scoring, timetable }, options);
    return {
        format: { kind: options.kind, poolCount: 0, qualifierCount: 0, roundCount: 0, ...counts },
        matches: resolveMatches({ matches, entrants, scoring }),
    };
}
