import { groupItems, sumValues } from '../common/collections.js';
import { createForfeit, getTotals, getWinnerIndex, SCORING_PRESETS } from './scoring.js';
import { TIE_BREAK_KEYS } from './tieBreaks.js';

const BYE_RESULT = createForfeit('away');

/** Describes a finished match from the side at `sideIndex`. */
function createGame(match, sideIndex, scoring) {
    const { winPoints, drawPoints } = SCORING_PRESETS[scoring.preset];
    const result = match.result ?? BYE_RESULT;
    const totals = getTotals(result, scoring);
    const winnerIndex = getWinnerIndex(result, scoring);
    const isWin = winnerIndex === sideIndex;
    const isDraw = winnerIndex === null && !result.forfeit;
    return {
        opponentId: match.entrantIds[1 - sideIndex],
        isWin,
        isDraw,
        points: (isWin ? winPoints : 0) + (isDraw ? drawPoints : 0),
        scored: totals[sideIndex],
        conceded: totals[1 - sideIndex],
        gameDifference: sumValues(result.scores, (score) => score[sideIndex] - score[1 - sideIndex]),
    };
}

function createRow(entrant, games) {
    const winCount = games.filter((game) => game.isWin).length;
    const drawCount = games.filter((game) => game.isDraw).length;
    return {
        entrantId: entrant.id,
        seed: entrant.seed,
        games,
        playedCount: games.length,
        winCount,
        drawCount,
        lossCount: games.length - winCount - drawCount,
        points: sumValues(games, (game) => game.points),
        scored: sumValues(games, (game) => game.scored),
        conceded: sumValues(games, (game) => game.conceded),
    };
}

function buildRows({ entrants, matches, scoring }) {
    const gamesByEntrantId = new Map(entrants.map((entrant) => [entrant.id, []]));
    for (const match of matches.filter(({ status }) => status === 'played' || status === 'walkover')) {
        match.entrantIds.forEach((id, index) => gamesByEntrantId.get(id)?.push(createGame(match, index, scoring)));
    }
    const rows = entrants.map((entrant) => createRow(entrant, gamesByEntrantId.get(entrant.id)));
    const pointsByEntrantId = new Map(rows.map((row) => [row.entrantId, row.points]));
    return rows.map((row) => {
        // A bye counts as a game against an opponent with the entrant's own points.
        const getOpponentPoints = (game) => pointsByEntrantId.get(game.opponentId) ?? row.points;
        return {
            ...row,
            buchholz: sumValues(row.games, getOpponentPoints),
            sonnebornBerger: sumValues(row.games, (game) => game.points * getOpponentPoints(game)),
        };
    });
}

function compareKeysDescending(first, second) {
    const index = first.findIndex((value, keyIndex) => value !== second[keyIndex]);
    return index < 0 ? 0 : second[index] - first[index];
}

/** Splits `rows` into groups with equal keys, highest key first. A key is an array of numbers. */
export function partitionByKey(rows, getKey) {
    const entries = rows.map((row) => ({ row, key: getKey(row) }));
    entries.sort((first, second) => compareKeysDescending(first.key, second.key));
    return [...groupItems(entries, ({ key }) => key.join()).values()].map((group) => group.map(({ row }) => row));
}

function describeTie(rows) {
    const tiedIds = new Set(rows.map((row) => row.entrantId));
    const countTiedOpponents = (row) =>
        new Set(row.games.map((game) => game.opponentId).filter((id) => tiedIds.has(id))).size;
    return { tiedIds, haveAllMet: rows.every((row) => countTiedOpponents(row) === rows.length - 1) };
}

function breakTie(rows, tieBreaks, decidedBy = null) {
    if (rows.length === 1) {
        return [{ ...rows[0], decidedBy }];
    }
    const [tieBreak, ...laterTieBreaks] = tieBreaks;
    const tie = describeTie(rows);
    const groups = partitionByKey(rows, (row) => TIE_BREAK_KEYS[tieBreak](row, tie));
    // Head-to-head applies again among the entrants that it leaves level.
    const isRepeated = tieBreak === 'head_to_head' && groups.length > 1;
    return groups.flatMap((group) => breakTie(group, isRepeated ? tieBreaks : laterTieBreaks, tieBreak));
}

/** Returns one ranked row for each entrant. `decidedBy` is the tie-break that fixed its rank, or null. */
export function computeStandings({ entrants, matches, scoring }) {
    return partitionByKey(buildRows({ entrants, matches, scoring }), (row) => [row.points])
        .flatMap((rows) => breakTie(rows, [...scoring.tieBreaks, 'seed']))
        .map((row, index) => ({ ...row, rank: index + 1, decidedBy: row.playedCount > 0 ? row.decidedBy : null }));
}

/** Returns the standings of every pool, by pool index. */
export function computePoolStandings({ entrants, matches, scoring }) {
    const poolMatches = matches.filter((match) => match.stage === 'pool');
    const tables = [];
    for (const [poolIndex, ownMatches] of groupItems(poolMatches, (match) => match.poolIndex)) {
        const entrantIds = new Set(ownMatches.flatMap((match) => match.entrantIds));
        const ownEntrants = entrants.filter((entrant) => entrantIds.has(entrant.id));
        tables[poolIndex] = computeStandings({ entrants: ownEntrants, matches: ownMatches, scoring });
    }
    return tables;
}
