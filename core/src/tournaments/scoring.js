import { formatCount } from '../common/text.js';

export const SCORING_PRESETS = {
    goals: { label: 'Goals', winPoints: 3, drawPoints: 1, tieBreaks: ['difference', 'scored', 'head_to_head'] },
    sets: { label: 'Sets', winPoints: 2, drawPoints: 1, tieBreaks: ['head_to_head', 'difference', 'game_difference'] },
    chess: { label: 'Chess', winPoints: 1, drawPoints: 0.5, tieBreaks: ['buchholz', 'sonneborn_berger', 'wins'] },
};

/** The values of `result.forfeit` that name one absent side, by side index. */
export const SIDE_NAMES = ['home', 'away'];

const FORFEIT_GOAL_COUNT = 3;

export const createScoring = (preset) => ({ preset, setsToWin: 2, tieBreaks: SCORING_PRESETS[preset].tieBreaks });

export const createForfeit = (forfeit) => ({ scores: [], shootout: null, forfeit });

/** Returns each side's goals, sets or chess points. A forfeit counts as 3-0, straight sets or 1-0. */
export function getTotals({ scores, forfeit }, { preset, setsToWin }) {
    if (forfeit) {
        const awardedTotal = { goals: FORFEIT_GOAL_COUNT, sets: setsToWin, chess: 1 }[preset];
        return [forfeit === 'away' ? awardedTotal : 0, forfeit === 'home' ? awardedTotal : 0];
    }
    if (preset === 'sets') {
        const homeSetCount = scores.filter(([home, away]) => home > away).length;
        return [homeSetCount, scores.length - homeSetCount];
    }
    return scores[0];
}

/** Returns 0 for a home win, 1 for an away win, and null for a draw or a double forfeit. */
export function getWinnerIndex(result, scoring) {
    const [home, away] = result.shootout ?? getTotals(result, scoring);
    if (home === away) {
        return null;
    }
    return home > away ? 0 : 1;
}

function getSetsError(result, scoring) {
    const levelSetIndex = result.scores.findIndex(([home, away]) => home === away);
    if (levelSetIndex >= 0) {
        return `Set ${levelSetIndex + 1} needs a winner.`;
    }
    const totals = getTotals(result, scoring);
    const [lastHome, lastAway] = result.scores.at(-1);
    const lastSetWinnerIndex = lastHome > lastAway ? 0 : 1;
    const endsWithDecidingSet =
        totals[lastSetWinnerIndex] === scoring.setsToWin && totals[1 - lastSetWinnerIndex] < scoring.setsToWin;
    return endsWithDecidingSet
        ? null
        : `The match ends when one side has won ${formatCount(scoring.setsToWin, 'set')}.`;
}

function getScoresError(result, scoring) {
    const { scores } = result;
    if (scores.length === 0 || (scoring.preset !== 'sets' && scores.length > 1)) {
        return 'Enter one score for each side.';
    }
    if (scoring.preset === 'chess') {
        return scores[0][0] + scores[0][1] === 1 ? null : 'A game ends 1–0, ½–½ or 0–1.';
    }
    if (!scores.flat().every(Number.isInteger)) {
        return 'Scores are whole numbers.';
    }
    return scoring.preset === 'sets' ? getSetsError(result, scoring) : null;
}

export const getShootoutName = (scoring) => (scoring.preset === 'chess' ? 'play-off' : 'shoot-out');

/** Returns a message for the member if `result` is impossible under `scoring`, otherwise null. */
export function getResultError(result, scoring, { needsWinner }) {
    if (result.forfeit) {
        return result.scores.length > 0 || result.shootout ? "A forfeit doesn't have a score." : null;
    }
    const scoresError = getScoresError(result, scoring);
    if (scoresError) {
        return scoresError;
    }
    const [home, away] = getTotals(result, scoring);
    if (result.shootout && !(needsWinner && home === away)) {
        return `A ${getShootoutName(scoring)} only follows a draw in a knockout match.`;
    }
    if (needsWinner && getWinnerIndex(result, scoring) === null) {
        return `This match needs a winner. Enter the ${getShootoutName(scoring)} score.`;
    }
    return null;
}

/** Formats 2.5 as "2½" and 0.5 as "½". */
export const formatPoints = (points) => (Number.isInteger(points) ? `${points}` : `${Math.floor(points) || ''}½`);

const formatPair = (pair) => pair.map(formatPoints).join('–');

/** Returns text such as "1–1 (4–3 shoot-out)" or "6–4, 7–5". */
export function formatResult(result, scoring) {
    if (result.forfeit) {
        return result.forfeit === 'both' ? 'Both absent' : `${formatPair(getTotals(result, scoring))} by forfeit`;
    }
    const scoresText = result.scores.map(formatPair).join(', ');
    return result.shootout ? `${scoresText} (${formatPair(result.shootout)} ${getShootoutName(scoring)})` : scoresText;
}
