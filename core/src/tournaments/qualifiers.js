import { partitionByKey } from './standings.js';
import { TIE_BREAK_KEYS } from './tieBreaks.js';

const CROSS_POOL_TIE_BREAKS = ['difference', 'scored', 'game_difference', 'wins'];

export const isQualifierSource = (source) => source?.kind === 'pool' || source?.kind === 'wildcard';

const isSamePool = (first, second) => first.poolIndex !== undefined && first.poolIndex === second.poolIndex;

/**
 * Swaps away sides between `pairs` of `{ poolIndex, rank }` so that no pair shares a pool, preferring sides of
 * equal rank. A rematch remains only when one pool holds more than half of the sides.
 */
export function separatePools(pairs) {
    const separatedPairs = pairs.map((pair) => [...pair]);
    for (const pair of separatedPairs) {
        const [home, away] = pair;
        if (!isSamePool(home, away)) {
            continue;
        }
        const getRankGap = (otherPair) => Math.abs(otherPair[1].rank - away.rank);
        const [swapPair] = separatedPairs
            .filter((otherPair) => !otherPair.some((side) => isSamePool(side, home)))
            .sort((first, second) => getRankGap(first) - getRankGap(second));
        if (swapPair) {
            pair[1] = swapPair[1];
            swapPair[1] = away;
        }
    }
    return separatedPairs;
}

/** Pools can differ in size, so rows of different pools are compared per match played. */
function rankAcrossPools(rows, scoring) {
    const tieBreaks = scoring.tieBreaks.filter((tieBreak) => CROSS_POOL_TIE_BREAKS.includes(tieBreak));
    return partitionByKey(rows, (row) => {
        const totals = [row.points, ...tieBreaks.flatMap((tieBreak) => TIE_BREAK_KEYS[tieBreak](row))];
        return [...totals.map((total) => total / Math.max(row.playedCount, 1)), -row.seed];
    }).flat();
}

/** Returns a function from a pool or wildcard source to its row in `tables`, or to null if nobody is left for it. */
export function createQualifierLookup({ tables, entrants, scoring }) {
    const excludedIds = new Set(entrants.filter((entrant) => entrant.withdrewDuringPools).map(({ id }) => id));
    const eligibleTables = tables.map((rows, poolIndex) =>
        rows
            .filter((row) => !excludedIds.has(row.entrantId))
            .map((row, index) => ({ ...row, poolIndex, rank: index + 1 })),
    );
    // Every wildcard of a draw has the same rank.
    let wildcardRows = null;
    return (source) => {
        if (source.kind === 'pool') {
            return eligibleTables[source.poolIndex][source.rank - 1] ?? null;
        }
        wildcardRows ??= rankAcrossPools(
            eligibleTables.flatMap((rows) => rows[source.rank - 1] ?? []),
            scoring,
        );
        return wildcardRows[source.index] ?? null;
    };
}

/** Returns a Map from each pool or wildcard source of `matches` to its entrant id, or to null. */
export function assignQualifiers({ matches, tables, entrants, scoring }) {
    const findQualifier = createQualifierLookup({ tables, entrants, scoring });
    const sources = matches.flatMap((match) => match.sources).filter(isQualifierSource);
    const rowsBySource = new Map(sources.map((source) => [source, findQualifier(source)]));

    // The draw could not separate wildcards from their pool's other qualifiers, as their pools were unknown.
    const openingMatches = matches.filter(
        (match) => match.round === 1 && match.sources.every((source) => rowsBySource.get(source)),
    );
    const pairs = separatePools(openingMatches.map((match) => match.sources.map((source) => rowsBySource.get(source))));
    openingMatches.forEach((match, index) => rowsBySource.set(match.sources[1], pairs[index][1]));

    return new Map(sources.map((source) => [source, rowsBySource.get(source)?.entrantId ?? null]));
}
