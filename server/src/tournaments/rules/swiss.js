import { groupItems } from '@sevenish/core/common/collections';
import { createEntrantSource, createMatch } from '@sevenish/core/tournaments/matches';
import { SCORING_PRESETS } from '@sevenish/core/tournaments/scoring';
import { computeStandings } from '@sevenish/core/tournaments/standings';
import findMaximumMatching from 'edmonds-blossom-fixed';
import { assignColours, COLOURS, getColourPreference, getDeniedStrength } from './swissColours.js';

// Pairing costs. One step away from the ideal opponent within a score group costs 1.
const REMATCH_COST = 1e10;
const DENIED_COLOUR_COSTS = [0, 100, 200, 1e8];
const LATE_ENTRY_BYE_COST = 1e7;
const SQUARED_WIN_GAP_COST = 36_000;

// Matching is cubic on a complete graph, so a large field first tries only opponents near the ideal one.
const MAX_COMPLETE_GRAPH_SIZE = 64;
const INITIAL_SEARCH_WIDTH = 8;

function collectColours(matches) {
    const sides = matches
        .filter((match) => match.status === 'played' && !match.result.forfeit)
        .flatMap((match) => match.entrantIds.map((entrantId, index) => ({ entrantId, colour: COLOURS[index] })));
    return groupItems(sides, (side) => side.entrantId);
}

/** Lists the entrants who are still playing, by points and then by seed. */
function listPlayers({ entrants, matches, scoring }) {
    const activeIds = new Set(entrants.filter(({ status }) => status !== 'withdrawn').map(({ id }) => id));
    const sidesByEntrantId = collectColours(matches);
    const rows = computeStandings({ entrants, matches, scoring: { ...scoring, tieBreaks: [] } });
    const activeRows = rows.filter((row) => activeIds.has(row.entrantId));
    const scoreGroups = groupItems(activeRows, (row) => row.points);
    return activeRows.map((row, index) => ({
        id: row.entrantId,
        index,
        score: row.points / SCORING_PRESETS[scoring.preset].winPoints,
        scoreGroupSize: scoreGroups.get(row.points).length,
        opponentIds: row.games.map((game) => game.opponentId),
        byeCount: row.games.filter((game) => game.opponentId === null).length,
        colourPreference: getColourPreference((sidesByEntrantId.get(row.entrantId) ?? []).map((side) => side.colour)),
    }));
}

/** The top half of a score group ideally meets its bottom half in order, and its last player meets the next group. */
function getDistanceFromIdeal(higher, lower) {
    const idealOffset = higher.score === lower.score ? Math.floor(higher.scoreGroupSize / 2) : 1;
    return Math.abs(lower.index - higher.index - idealOffset);
}

const getScoreGapCost = (winGap) => Math.round(SQUARED_WIN_GAP_COST * winGap ** 2);

function listGameEdges(players, { searchWidth, allowsRematches }) {
    const edges = [];
    for (const higher of players) {
        for (const lower of players.slice(higher.index + 1)) {
            const distance = getDistanceFromIdeal(higher, lower);
            if (distance > searchWidth) {
                continue;
            }
            const meetingCount = higher.opponentIds.filter((id) => id === lower.id).length;
            if (meetingCount === 0 || allowsRematches) {
                const colourCost = DENIED_COLOUR_COSTS[getDeniedStrength(higher, lower)];
                const scoreCost = getScoreGapCost(higher.score - lower.score);
                edges.push([
                    higher.index,
                    lower.index,
                    meetingCount * REMATCH_COST + colourCost + scoreCost + distance,
                ]);
            }
        }
    }
    return edges;
}

/** The bye is one more vertex. It goes to a low-ranked player among those with the fewest byes. */
function listByeEdges(players) {
    const minByeCount = Math.min(...players.map((player) => player.byeCount));
    return players
        .filter((player) => player.byeCount === minByeCount)
        .map((player) => {
            const lateEntryCost = player.opponentIds.length === 0 ? LATE_ENTRY_BYE_COST : 0;
            const scoreCost = getScoreGapCost(player.score - players.at(-1).score + 1);
            return [player.index, players.length, lateEntryCost + scoreCost + players.length - player.index];
        });
}

/** Returns each player's opponent index in the cheapest maximum matching: -1 if unpaired, `players.length` for the bye. */
function matchPlayers(players, options) {
    const edges = [...listGameEdges(players, options), ...(players.length % 2 === 1 ? listByeEdges(players) : [])];
    const maxCost = edges.reduce((max, [, , cost]) => Math.max(max, cost), 0);
    const weightedEdges = edges.map(([from, to, cost]) => [from, to, maxCost + 1 - cost]);
    const opponentIndexes = findMaximumMatching(weightedEdges, true);
    return players.map((player) => opponentIndexes[player.index] ?? -1);
}

function findPerfectMatching(players, allowsRematches) {
    const isLargeField = players.length > MAX_COMPLETE_GRAPH_SIZE;
    const attempts = [
        ...(isLargeField ? [{ searchWidth: INITIAL_SEARCH_WIDTH }, { searchWidth: MAX_COMPLETE_GRAPH_SIZE }] : []),
        { searchWidth: Infinity },
        ...(allowsRematches ? [{ searchWidth: Infinity, allowsRematches }] : []),
    ];
    for (const options of attempts) {
        const opponentIndexes = matchPlayers(players, options);
        if (!opponentIndexes.includes(-1)) {
            return opponentIndexes;
        }
    }
    return null;
}

/** Returns the matches of the next round, top board first, or null if every pairing needs a forbidden rematch. */
export function pairSwissRound({ entrants, matches, scoring }, { allowsRematches = false } = {}) {
    const players = listPlayers({ entrants, matches, scoring });
    const opponentIndexes = findPerfectMatching(players, allowsRematches);
    if (!opponentIndexes) {
        return null;
    }
    const getOpponent = (player) => players[opponentIndexes[player.index]];
    const games = players
        .filter((player) => getOpponent(player)?.index > player.index)
        .map((player, boardIndex) => assignColours(player, getOpponent(player), boardIndex));
    const byes = players.filter((player) => !getOpponent(player)).map((player) => [player, null]);
    return [...games, ...byes].map((sides, index) =>
        createMatch({
            number: matches.length + index + 1,
            stage: 'swiss',
            round: (matches.at(-1)?.round ?? 0) + 1,
            sources: sides.map((player) => player && createEntrantSource(player.id)),
        }),
    );
}
