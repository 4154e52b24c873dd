import { MINUTE_MS } from '../common/durations.js';
import { toWallClock } from '../time/wallClock.js';
import { isBracketMatch, isUnplayed, listFeederNumbers, needsSlot } from './matches.js';
import { listPlayingPeriods } from './playingHours.js';

const isFeederOf = (feeder, match) =>
    listFeederNumbers(match).includes(feeder.number) || (feeder.stage === 'pool' && isBracketMatch(match));

function findClash(match, other, { matchMs, restMs }) {
    const offsetMs = match.startsAt - other.startsAt;
    const gapMs = Math.abs(offsetMs) - matchMs;
    const entrantId = match.entrantIds.find((id) => id && other.entrantIds.includes(id));
    const matchNumber = other.number;
    if (gapMs < 0 && match.venueId === other.venueId && match.court === other.court) {
        return { kind: 'court', matchNumber };
    }
    if (entrantId && gapMs < restMs) {
        return { kind: gapMs < 0 ? 'entrant' : 'rest', matchNumber, entrantId };
    }
    if (isFeederOf(other, match) && offsetMs < matchMs + restMs) {
        return { kind: 'feeder', matchNumber };
    }
    if (isFeederOf(match, other) && -offsetMs < matchMs + restMs) {
        return { kind: 'dependant', matchNumber };
    }
    return null;
}

/** Returns `[{ kind, matchNumber, entrantId }]` for what `movedMatch`, in its new slot, conflicts with. */
export function listClashes(matches, movedMatch, { timetable, timeZone }) {
    const durations = { matchMs: timetable.matchMinutes * MINUTE_MS, restMs: timetable.restMinutes * MINUTE_MS };
    const startMs = movedMatch.startsAt.getTime();
    const isWithinHours = listPlayingPeriods(timetable.days, timeZone).some(
        (period) => period.startMs <= startMs && startMs + durations.matchMs <= period.endMs,
    );
    const occupiesSlot = (match) => isUnplayed(match) || (match.status === 'played' && !match.result.forfeit);
    const clashes = matches
        .filter((match) => match.number !== movedMatch.number && occupiesSlot(match))
        .flatMap((match) => findClash(movedMatch, match, durations) ?? []);
    return isWithinHours ? clashes : [{ kind: 'hours' }, ...clashes];
}

/**
 * Returns the unplayed matches that a delay of `minutes` moves, with their new start. The delay ends at the first
 * overnight break that absorbs it. With `venueId`, pools at other venues keep their times.
 */
export function delayMatches(matches, { minutes, venueId = null }, { timetable, timeZone }) {
    const delayMs = minutes * MINUTE_MS;
    const absorbingGapMs = delayMs + (timetable.matchMinutes + timetable.restMinutes) * MINUTE_MS;
    const isAtVenue = (match) => venueId === null || match.venueId === venueId;
    if (!matches.some((match) => isUnplayed(match) && isAtVenue(match))) {
        return [];
    }
    const candidates = matches
        .filter((match) => needsSlot(match) && (isAtVenue(match) || isBracketMatch(match)))
        .sort((first, second) => first.startsAt - second.startsAt);

    const getDate = (match) => toWallClock(match.startsAt, timeZone).date;
    const isAfterBreak = (match, previous) =>
        match.startsAt - previous.startsAt > absorbingGapMs && getDate(match) !== getDate(candidates[0]);
    const breakIndex = candidates.findIndex((match, index) => index > 0 && isAfterBreak(match, candidates[index - 1]));
    return candidates
        .slice(0, breakIndex < 0 ? candidates.length : breakIndex)
        .map((match) => ({ ...match, startsAt: new Date(match.startsAt.getTime() + delayMs) }));
}
