import { findVenue } from './timetable.js';

export const FORMAT_LABELS = {
    knockout: 'Knockout',
    groups: 'Groups, then knockout',
    round_robin: 'Round robin',
    swiss: 'Swiss',
    double_elimination: 'Double elimination',
};

export const COURT_LABELS = { pitch: 'Pitch', court: 'Court', table: 'Table', board: 'Board' };

export const COURT_PLURALS = { pitch: 'pitches', court: 'courts', table: 'tables', board: 'boards' };

export const ENTRANT_NOUNS = { team: 'team', individual: 'player' };

/** By side index. */
export const CHESS_COLOURS = ['White', 'Black'];

const LAST_ROUND_LABELS = ['Final', 'Semi-finals', 'Quarter-finals'];
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function formatOrdinal(number) {
    const isTeen = Math.floor(number / 10) % 10 === 1;
    const suffix = isTeen ? undefined : { 1: 'st', 2: 'nd', 3: 'rd' }[number % 10];
    return `${number}${suffix ?? 'th'}`;
}

/** Returns "Group A" to "Group Z", then "Group AA". */
export function getPoolLabel(poolIndex) {
    const prefix = ALPHABET[Math.floor(poolIndex / ALPHABET.length) - 1] ?? '';
    return `Group ${prefix}${ALPHABET[poolIndex % ALPHABET.length]}`;
}

/** `format` is the drawn format, whose `qualifierCount` is the number of entrants in its bracket. */
export function getRoundLabel({ stage, round }, format) {
    const laterRoundCount = Math.ceil(Math.log2(format.qualifierCount)) - round;
    switch (stage) {
        case 'knockout':
            return LAST_ROUND_LABELS[laterRoundCount] ?? `Round of ${2 ** (laterRoundCount + 1)}`;
        case 'third_place':
            return 'Third place';
        case 'winners':
            return laterRoundCount === 0 ? "Winners' final" : `Winners' round ${round}`;
        case 'losers':
            return `Losers' round ${round}`;
        case 'grand_final':
            return round === 1 ? 'Grand final' : 'Deciding final';
        default:
            return `Round ${round}`;
    }
}

export function getMatchLabel(match, format) {
    const isOneOfSeveralPools = match.stage === 'pool' && format.poolCount > 1;
    return isOneOfSeveralPools ? getPoolLabel(match.poolIndex) : getRoundLabel(match, format);
}

/** Names a side whose entrant is not known yet. */
export function getSourceLabel(source) {
    switch (source.kind) {
        case 'pool':
            return `${formatOrdinal(source.rank)} in ${getPoolLabel(source.poolIndex)}`;
        case 'wildcard':
            return `A best ${formatOrdinal(source.rank)} place`;
        default:
            return `${source.kind === 'winner' ? 'Winner' : 'Loser'} of match ${source.matchNumber}`;
    }
}

/** Returns "pitch 3", followed by the venue's name if there are several venues. */
export function formatCourt({ venueId, court }, timetable) {
    const courtText = `${timetable.courtKind} ${court}`;
    return timetable.venues.length > 1 ? `${courtText}, ${findVenue(timetable, venueId).name}` : courtText;
}
