import { groupItems } from '@sevenish/core/common/collections';
import { MINUTE_MS } from '@sevenish/core/common/durations';
import { Refusal } from '@sevenish/core/common/Refusal';
import { MAX_POOL_SIZE } from '@sevenish/core/tournaments/inputSchemas';
import { FORMAT_LABELS } from '@sevenish/core/tournaments/labels';
import { createMatch, isBracketMatch, isUnplayed, listFeederNumbers } from '@sevenish/core/tournaments/matches';
import { listPlayingPeriods } from '@sevenish/core/tournaments/playingHours';
import { scheduleMatches } from '@sevenish/core/tournaments/timetable';
import { createDraw, getSwissRoundCount } from './draw.js';

// One in a knockout, two in a double elimination and at most one after the groups.
const BRACKET_MATCHES_PER_ENTRANT = 4;

/** Swiss pairings depend on results, so the plan uses matches without entrants. */
function simulateSwiss({ entrants }, options) {
    const roundCount = getSwissRoundCount(entrants.length, options.roundCount);
    const boardCount = Math.floor(entrants.length / 2);
    const matches = Array.from({ length: roundCount * boardCount }, (_, index) =>
        createMatch({ number: index + 1, stage: 'swiss', round: Math.floor(index / boardCount) + 1, sources: [] }),
    );
    return {
        format: { kind: 'swiss', poolCount: 0, qualifierCount: 0, roundCount },
        matches,
        minGameCount: roundCount - (entrants.length % 2),
        maxGameCount: roundCount,
    };
}

function getLongestPathLength(bracketMatches) {
    const lengthsByNumber = new Map();
    for (const match of bracketMatches) {
        const feederLengths = listFeederNumbers(match).map((number) => lengthsByNumber.get(number));
        lengthsByNumber.set(match.number, Math.max(0, ...feederLengths) + 1);
    }
    return Math.max(0, ...lengthsByNumber.values());
}

function simulateDraw(setup, options) {
    const { format, matches } = createDraw(setup, options);
    const bracketGameCount = getLongestPathLength(matches.filter(isBracketMatch));
    if (format.poolCount === 0) {
        return { format, matches, minGameCount: format.kind === 'knockout' ? 1 : 2, maxGameCount: bracketGameCount };
    }
    const poolSides = matches.filter((match) => match.stage === 'pool').flatMap((match) => match.entrantIds);
    const poolGameCounts = [...groupItems(poolSides, (id) => id).values()].map((sides) => sides.length);
    return {
        format,
        matches,
        minGameCount: Math.min(...poolGameCounts),
        maxGameCount: Math.max(...poolGameCounts) + bracketGameCount,
    };
}

function planFormat(setup, options) {
    const { timetable, timeZone } = setup;
    const { matches, ...plan } =
        options.kind === 'swiss' ? simulateSwiss(setup, options) : simulateDraw(setup, options);
    const lastStartMs = scheduleMatches(matches, setup).reduce((max, match) => Math.max(max, match.startsAt), 0);
    const endMs = lastStartMs + timetable.matchMinutes * MINUTE_MS;
    const overrunMs = Math.max(0, endMs - listPlayingPeriods(timetable.days, timeZone).at(-1).endMs);
    return {
        ...plan,
        matchCount: matches.filter(isUnplayed).length,
        endsAt: new Date(endMs),
        overrunMinutes: Math.ceil(overrunMs / MINUTE_MS),
    };
}

/** Returns the approximate number of matches that planFormats schedules, to which its running time is proportional. */
export function estimatePlannedMatchCount(entrantCount, { legCount, poolSize, roundCount }) {
    const opponentCount = Math.min(entrantCount, MAX_POOL_SIZE) + Math.min(entrantCount, poolSize);
    const gamesPerEntrant = legCount * opponentCount + getSwissRoundCount(entrantCount, roundCount);
    return Math.ceil((entrantCount * gamesPerEntrant) / 2) + entrantCount * BRACKET_MATCHES_PER_ENTRANT;
}

/**
 * Draws and schedules every format for `setup`: `{ entrants, scoring, timetable, timeZone, notBeforeMs }`.
 * Returns `[{ kind, plan, problem }]`, where a format that cannot be drawn has a `problem` and no `plan`.
 */
export function planFormats(setup, options) {
    return Object.keys(FORMAT_LABELS).map((kind) => {
        try {
            return { kind, plan: planFormat(setup, { ...options, kind }), problem: null };
        } catch (error) {
            if (!(error instanceof Refusal)) {
                throw error;
            }
            return { kind, plan: null, problem: error.message };
        }
    });
}
