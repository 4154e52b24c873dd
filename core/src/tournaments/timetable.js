import { groupItems } from '../common/collections.js';
import { MINUTE_MS } from '../common/durations.js';
import { isBracketMatch, listFeederNumbers, needsSlot } from './matches.js';
import { findStartMs, listPlayingPeriods } from './playingHours.js';

// Bounds the search for each slot, which keeps scheduling linear in the number of matches.
const LOOKAHEAD_MATCH_COUNT = 64;

/** Returns the venue with `venueId`, or else the main venue, which is the first. */
export const findVenue = (timetable, venueId) =>
    timetable.venues.find((venue) => venue.id === venueId) ?? timetable.venues[0];

/** Returns when the last match of either side ends, or Infinity while a feeder has no slot. */
function getSidesFreeMs({ entrantStates, feederNumbers }, { endMsByNumber }) {
    let freeMs = 0;
    for (const { endMs } of entrantStates) {
        freeMs = Math.max(freeMs, endMs);
    }
    for (const feederNumber of feederNumbers) {
        freeMs = Math.max(freeMs, endMsByNumber.get(feederNumber) ?? Infinity);
    }
    return freeMs;
}

/** Picks the first candidate with more than the minimum rest at `startMs`, or else the one that is free first. */
function pickCandidateIndex(candidates, startMs, state) {
    let best = { index: 0, freeMs: Infinity };
    for (let index = 0; index < candidates.length; index += 1) {
        const freeMs = getSidesFreeMs(candidates[index], state);
        if (freeMs + state.restMs < startMs) {
            return index;
        }
        if (freeMs < best.freeMs) {
            best = { index, freeMs };
        }
    }
    return best.index;
}

function scheduleAtVenue(matches, venue, earliestMs, state) {
    const { periods, matchMs, restMs } = state;
    const courtFreeMs = Array(venue.courtCount).fill(earliestMs);
    const queue = matches.map((match) => ({
        number: match.number,
        entrantStates: match.entrantIds.filter(Boolean).map((id) => state.entrantStatesById.get(id)),
        feederNumbers: listFeederNumbers(match),
    }));
    const candidates = queue.slice(0, LOOKAHEAD_MATCH_COUNT);

    for (let queueIndex = candidates.length; candidates.length > 0; queueIndex += 1) {
        const firstFreeMs = findStartMs(periods, Math.min(...courtFreeMs), matchMs);
        const [candidate] = candidates.splice(pickCandidateIndex(candidates, firstFreeMs, state), 1);
        const readyMs = Math.max(firstFreeMs, getSidesFreeMs(candidate, state) + restMs);
        const startMs = findStartMs(periods, readyMs, matchMs);
        const courtIndex = courtFreeMs.findIndex((freeMs) => freeMs <= startMs);

        courtFreeMs[courtIndex] = startMs + matchMs;
        state.endMsByNumber.set(candidate.number, startMs + matchMs);
        for (const entrantState of candidate.entrantStates) {
            entrantState.endMs = startMs + matchMs;
        }
        state.slots.set(candidate.number, { startsAt: new Date(startMs), venueId: venue.id, court: courtIndex + 1 });
        if (queueIndex < queue.length) {
            candidates.push(queue[queueIndex]);
        }
    }
}

/** A phase starts after the previous one ends: the pools, the bracket, or one Swiss round. */
function getPhaseKey(match) {
    if (match.stage === 'swiss') {
        return match.round;
    }
    return isBracketMatch(match) ? 'bracket' : 'pools';
}

/**
 * Gives every unplayed match a slot from `notBeforeMs` on. No entrant or court is doubled, every entrant rests,
 * and a match follows those that feed it. Matches that do not fit the playing hours overrun the last day.
 */
export function scheduleMatches(matches, { timetable, timeZone, notBeforeMs = 0 }) {
    const entrantIds = new Set(matches.flatMap((match) => match.entrantIds));
    const state = {
        periods: listPlayingPeriods(timetable.days, timeZone),
        matchMs: timetable.matchMinutes * MINUTE_MS,
        restMs: timetable.restMinutes * MINUTE_MS,
        // Candidates hold these objects, so the search for a slot needs no lookups by id.
        entrantStatesById: new Map([...entrantIds].map((id) => [id, { endMs: 0 }])),
        endMsByNumber: new Map(),
        slots: new Map(),
    };
    for (const { number, startsAt } of matches.filter((match) => !needsSlot(match))) {
        state.endMsByNumber.set(number, startsAt ? startsAt.getTime() + state.matchMs : 0);
    }

    let earliestMs = notBeforeMs;
    for (const phase of groupItems(matches, getPhaseKey).values()) {
        const matchesByVenue = groupItems(phase, (match) => findVenue(timetable, match.venueId));
        for (const [venue, venueMatches] of matchesByVenue) {
            scheduleAtVenue(venueMatches.filter(needsSlot), venue, earliestMs, state);
        }
        const endMs = phase.reduce((latestMs, { number }) => Math.max(latestMs, state.endMsByNumber.get(number)), 0);
        // Qualifiers from other venues have to travel, so the finals wait for the next playing day.
        const isRegional = [...matchesByVenue.keys()].some((venue) => venue !== timetable.venues[0]);
        const nextPeriod = isRegional ? state.periods.find((period) => period.startMs >= endMs) : null;
        earliestMs = Math.max(earliestMs, endMs + state.restMs, nextPeriod?.startMs ?? 0);
    }
    return matches.map((match) => (needsSlot(match) ? { ...match, ...state.slots.get(match.number) } : match));
}
