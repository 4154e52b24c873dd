import { isBracketMatch, isUnplayed, listFeederNumbers } from './matches.js';
import { getLoserId } from './progression.js';
import { computeStandings } from './standings.js';

const PODIUM_SIZE = 3;

/** Without a third-place match, both losing semi-finalists are third. */
function listThirdIds(bracketMatches, final) {
    if (final.stage === 'grand_final') {
        return bracketMatches
            .filter((match) => match.stage === 'losers')
            .slice(-1)
            .map(getLoserId);
    }
    const thirdPlaceMatch = bracketMatches.find((match) => match.stage === 'third_place');
    if (thirdPlaceMatch) {
        return [thirdPlaceMatch.winnerId];
    }
    return bracketMatches.filter((match) => listFeederNumbers(final).includes(match.number)).map(getLoserId);
}

/** Returns `[{ rank, entrantId }]`, or null while play remains. A rank that nobody earned is left out. */
export function computePodium({ format, matches, entrants, scoring }) {
    const hasUnpairedRounds = format.kind === 'swiss' && matches.at(-1).round < format.roundCount;
    if (hasUnpairedRounds || matches.some(isUnplayed)) {
        return null;
    }
    const bracketMatches = matches.filter((match) => isBracketMatch(match) && match.status !== 'unneeded');
    if (bracketMatches.length === 0) {
        const rows = computeStandings({ entrants, matches, scoring });
        return rows.slice(0, PODIUM_SIZE).map(({ rank, entrantId }) => ({ rank, entrantId }));
    }
    const final = bracketMatches.at(-1);
    return [
        { rank: 1, entrantId: final.winnerId },
        { rank: 2, entrantId: getLoserId(final) },
        ...listThirdIds(bracketMatches, final).map((entrantId) => ({ rank: 3, entrantId })),
    ].filter(({ entrantId }) => entrantId !== null);
}
