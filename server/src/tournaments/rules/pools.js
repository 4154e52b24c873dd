import { groupItems } from '@sevenish/core/common/collections';
import { createEntrantSource, createMatch } from '@sevenish/core/tournaments/matches';
import { separatePools } from '@sevenish/core/tournaments/qualifiers';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { findVenue } from '@sevenish/core/tournaments/timetable';
import { helpers, ordering } from 'brackets-manager';
import { pairSeeds } from './bracket.js';

/** Deals `entrants` in snake order. brackets-manager's makeGroups can leave the last pool several entrants short. */
function dealIntoPools(entrants, poolCount) {
    const pools = Array.from({ length: poolCount }, () => []);
    entrants.forEach((entrant, index) => {
        const isReversedPass = Math.floor(index / poolCount) % 2 === 1;
        pools[isReversedPass ? poolCount - 1 - (index % poolCount) : index % poolCount].push(entrant);
    });
    return pools;
}

/** Splits each venue's `entrants`, given in seed order, into pools of at most `poolSize`: `[{ venueId, entrants }]`. */
export function createPools(entrants, poolSize, timetable) {
    const entrantsByVenue = groupItems(entrants, (entrant) => findVenue(timetable, entrant.venueId));
    return timetable.venues.flatMap((venue) => {
        const venueEntrants = entrantsByVenue.get(venue) ?? [];
        if (venueEntrants.length === 1) {
            throw tournamentRefusals.aloneAtVenue(venue.name);
        }
        const pools = dealIntoPools(venueEntrants, Math.ceil(venueEntrants.length / poolSize));
        return pools.map((poolEntrants) => ({ venueId: venue.id, entrants: poolEntrants }));
    });
}

/** Numbers the matches round by round across the pools, which is the order of play. */
export function createPoolMatches(pools, legCount) {
    const fixtures = pools.flatMap(({ entrants }, poolIndex) => {
        const entrantSources = entrants.map((entrant) => createEntrantSource(entrant.id));
        const rounds = helpers.makeRoundRobinMatches(entrantSources, legCount === 2 ? 'double' : 'simple');
        return rounds.flatMap((pairs, index) => pairs.map((sources) => ({ poolIndex, round: index + 1, sources })));
    });
    return fixtures
        .sort((first, second) => first.round - second.round)
        .map(({ poolIndex, round, sources }, index) => {
            const { venueId } = pools[poolIndex];
            return createMatch({ number: index + 1, stage: 'pool', poolIndex, round, sources, venueId });
        });
}

/** Lists the qualifiers in seed order: pool winners, runners-up and so on, then the best of the next rank. */
function listQualifierSources(poolCount, qualifierCount) {
    const poolIndexes = [...Array(poolCount).keys()];
    const directRankCount = Math.floor(qualifierCount / poolCount);
    const sources = [];
    for (let rank = 1; rank <= directRankCount; rank += 1) {
        // This order puts a pool's winner and runner-up in opposite halves of the bracket.
        const isFlipped = rank % 2 === 0 && poolCount % 2 === 0;
        const orderedIndexes = isFlipped ? ordering.pair_flip(ordering.reverse(poolIndexes)) : poolIndexes;
        sources.push(...orderedIndexes.map((poolIndex) => ({ kind: 'pool', poolIndex, rank })));
    }
    for (let index = 0; index < qualifierCount % poolCount; index += 1) {
        sources.push({ kind: 'wildcard', rank: directRankCount + 1, index });
    }
    return sources;
}

export function pairQualifiers(poolCount, qualifierCount) {
    const pairs = pairSeeds(listQualifierSources(poolCount, qualifierCount));
    const separatedPairs = separatePools(pairs.filter((pair) => !pair.includes(null)));
    return pairs.map((pair) => (pair.includes(null) ? pair : separatedPairs.shift()));
}
