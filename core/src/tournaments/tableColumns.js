import { formatPoints } from './scoring.js';

const defineColumn = (heading, label, formatValue) => ({ heading, label, formatValue });

const formatDifference = ({ scored, conceded }) => `${scored > conceded ? '+' : ''}${scored - conceded}`;

const TIE_BREAK_COLUMNS = {
    goals: defineColumn('+/-', 'Goal difference', formatDifference),
    sets: defineColumn('+/-', 'Set difference', formatDifference),
    chess: defineColumn('Bh', 'Buchholz', (row) => formatPoints(row.buchholz)),
};

/** Lists the figures of a standings row as `{ heading, label, formatValue }`. `isCompact` drops W, D and L. */
export function listTableColumns({ preset }, { isCompact = false } = {}) {
    const outcomeColumns = [
        defineColumn('W', 'Won', (row) => `${row.winCount}`),
        ...(preset === 'sets' ? [] : [defineColumn('D', 'Drawn', (row) => `${row.drawCount}`)]),
        defineColumn('L', 'Lost', (row) => `${row.lossCount}`),
    ];
    return [
        defineColumn('P', 'Played', (row) => `${row.playedCount}`),
        ...(isCompact ? [] : outcomeColumns),
        TIE_BREAK_COLUMNS[preset],
        defineColumn('Pts', 'Points', (row) => formatPoints(row.points)),
    ];
}
