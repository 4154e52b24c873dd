import { formatCourt } from '@sevenish/core/tournaments/labels';
import { isUnplayed } from '@sevenish/core/tournaments/matches';
import { formatPoints, formatResult, getTotals, getWinnerIndex } from '@sevenish/core/tournaments/scoring';
import { formatStart } from '../tournamentTexts';

/** Returns the figure beside a side's name: its total, with any shoot-out, or a dash for a side that was absent. */
export function formatSideScore({ result }, sideIndex, scoring) {
    if (!result) {
        return '';
    }
    if (result.forfeit) {
        return getWinnerIndex(result, scoring) === sideIndex ? 'W/O' : '–';
    }
    const total = formatPoints(getTotals(result, scoring)[sideIndex]);
    return result.shootout ? `${total} (${result.shootout[sideIndex]})` : total;
}

/** Returns the Tag props of a match that needs attention or was not played out, otherwise null. */
export function getMatchTag({ sides, status, stage, result }) {
    const reportCount = sides.filter((side) => side.report).length;
    if (reportCount > 0) {
        return reportCount === 2 ? { label: 'Disputed', color: 'bad' } : { label: 'To confirm', color: 'caution' };
    }
    if (status === 'walkover') {
        return { label: stage === 'swiss' ? 'Bye' : 'Walkover' };
    }
    return result?.forfeit ? { label: 'Forfeit' } : null;
}

/** The text that a screen reader speaks for a match. */
export function getMatchDescription(match, tournament) {
    const { number, label, sides, result } = match;
    const slotTexts = isUnplayed(match)
        ? [formatStart(match.startsAt, tournament), formatCourt(match, tournament.timetable)]
        : [];
    return [
        `Match ${number}`,
        label,
        `${sides[0].label} v ${sides[1].label}`,
        result && formatResult(result, tournament.scoring),
        ...slotTexts,
        getMatchTag(match)?.label,
    ]
        .filter(Boolean)
        .join(', ');
}
