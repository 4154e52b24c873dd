import { sumValues } from '../common/collections.js';

const getDifference = (games) => sumValues(games, (game) => game.scored - game.conceded);

function getHeadToHeadKey(row, { tiedIds, haveAllMet }) {
    const games = haveAllMet ? row.games.filter((game) => tiedIds.has(game.opponentId)) : [];
    return [sumValues(games, (game) => game.points), getDifference(games), sumValues(games, (game) => game.scored)];
}

/** For each tie-break, a function from a standings row and its tie to a sort key. The higher key ranks first. */
export const TIE_BREAK_KEYS = {
    head_to_head: getHeadToHeadKey,
    difference: (row) => [row.scored - row.conceded],
    scored: (row) => [row.scored],
    game_difference: (row) => [sumValues(row.games, (game) => game.gameDifference)],
    wins: (row) => [row.winCount],
    buchholz: (row) => [row.buchholz],
    sonneborn_berger: (row) => [row.sonnebornBerger],
    seed: (row) => [-row.seed],
};

const COMMON_LABELS = { head_to_head: 'Head-to-head', wins: 'Most wins', buchholz: 'Buchholz' };

/** The tie-breaks that a host can choose for each scoring preset. The seed always comes last. */
export const TIE_BREAK_LABELS = {
    goals: { difference: 'Goal difference', scored: 'Goals scored', ...COMMON_LABELS },
    sets: { difference: 'Set difference', scored: 'Sets won', game_difference: 'Game difference', ...COMMON_LABELS },
    chess: { ...COMMON_LABELS, sonneborn_berger: 'Sonneborn-Berger' },
};

export const getTieBreakLabel = (tieBreak, preset) =>
    tieBreak === 'seed' ? 'Seeding' : TIE_BREAK_LABELS[preset][tieBreak];
