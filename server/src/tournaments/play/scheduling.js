import { MINUTE_MS } from '@sevenish/core/common/durations';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { isUnplayed, needsSlot } from '@sevenish/core/tournaments/matches';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { delayMatches, listClashes } from '@sevenish/core/tournaments/rescheduling';
import { scheduleMatches } from '@sevenish/core/tournaments/timetable';
import { assertAcceptableText } from '../../platform/wordFilter.js';
import { assertResultsOpen, updateTournament } from '../access.js';
import { listDrawnEntrants } from '../entries/entrantStore.js';
import { createMatchEntry, recordHistory } from '../history.js';
import { getScheduleCollapseKey, getSlotData, notifyPlayers } from '../notices.js';
import { listMatches, loadMatch, saveSlots } from './matchStore.js';
import { listEntrantIds } from './progress.js';

const START_TIME_STEP_MS = 5 * MINUTE_MS;

/** Returns the options of scheduleMatches. Nothing is scheduled in the past. */
export function getSchedulingOptions(context, { timetable, timeZone }) {
    const notBeforeMs = Math.ceil(context.clock.getNow() / START_TIME_STEP_MS) * START_TIME_STEP_MS;
    return { timetable, timeZone, notBeforeMs };
}

const getSlotKey = ({ startsAt, venueId, court }) => `${startsAt.getTime()} ${venueId} ${court}`;

/** Covers everything but names and points, whose change leaves the matches where they are. */
const getSchedulingKey = ({ days, venues, matchMinutes, restMinutes }) =>
    [
        matchMinutes,
        restMinutes,
        days.map((day) => [day.date, day.startTime, day.endTime]),
        venues.map((venue) => [venue.id, venue.courtCount]),
    ].join();

async function rescheduleUnplayedMatches(tx, tournament, actorId) {
    const matches = await listMatches(tx, tournament);
    const venueIds = tournament.timetable.venues.map((venue) => venue.id);
    if (matches.some(({ venueId }) => venueId !== null && !venueIds.includes(venueId))) {
        throw tournamentRefusals.venueInUse();
    }
    // Matches that were moved by hand return to their own venue: the bracket's is the main one.
    const entrants = await listDrawnEntrants(tx, tournament);
    const venueIdsByEntrantId = new Map(entrants.map((entrant) => [entrant.id, entrant.venueId]));
    const getOwnVenueId = (match) => (match.stage === 'pool' ? venueIdsByEntrantId.get(match.entrantIds[0]) : null);
    const resetMatches = matches.map((match) =>
        needsSlot(match) ? { ...match, venueId: getOwnVenueId(match) } : match,
    );
    const movedMatches = scheduleMatches(resetMatches, getSchedulingOptions(tx, tournament)).filter(
        (match, index) => getSlotKey(match) !== getSlotKey(matches[index]),
    );
    if (movedMatches.length === 0) {
        return;
    }
    await saveSlots(tx, tournament, movedMatches);
    await recordHistory(tx, tournament, actorId, [{ action: 'rescheduled' }]);
    const notice = { kind: 'tournament.rescheduled', actorId, collapseKey: getScheduleCollapseKey(tournament) };
    await notifyPlayers(tx, tournament, listEntrantIds(movedMatches), notice);
}

/** Stores a timetableSchema value. After the draw, the unplayed matches are scheduled again. */
export async function saveTimetable(tx, tournament, timetable, actorId) {
    assertAcceptableText(...timetable.venues.map((venue) => venue.name));
    await updateTournament(tx, tournament, { timetable });
    if (tournament.format && getSchedulingKey(timetable) !== getSchedulingKey(tournament.timetable)) {
        await rescheduleUnplayedMatches(tx, { ...tournament, timetable }, actorId);
    }
}

/** Returns `{ movedMatch, clashes }` for moving the match with `number` to a slotSchema value. */
export async function previewMove(context, tournament, number, { startsAt, venueId, court }) {
    assertResultsOpen(tournament);
    const match = await loadMatch(context, tournament, number);
    if (!isUnplayed(match)) {
        throw tournamentRefusals.matchPlayed();
    }
    const { venues, courtKind } = tournament.timetable;
    if (!venues.some((venue) => venue.id === venueId && court <= venue.courtCount)) {
        throw commonRefusals.invalidInput(`That venue has no ${courtKind} ${court}.`);
    }
    const movedMatch = { ...match, startsAt: new Date(startsAt), venueId, court };
    return { movedMatch, clashes: listClashes(await listMatches(context, tournament), movedMatch, tournament) };
}

export async function moveMatch(tx, tournament, host, number, { acceptsClashes, ...slot }) {
    const { movedMatch, clashes } = await previewMove(tx, tournament, number, slot);
    if (clashes.length > 0 && !acceptsClashes) {
        throw tournamentRefusals.hasClashes();
    }
    const data = getSlotData(tournament, movedMatch);
    await saveSlots(tx, tournament, [movedMatch]);
    await recordHistory(tx, tournament, host.id, [createMatchEntry('match_moved', movedMatch, data)]);
    await notifyPlayers(tx, tournament, movedMatch.entrantIds, {
        kind: 'tournament.matchMoved',
        actorId: host.id,
        data,
    });
}

/** Applies a delayInputSchema value. */
export async function delayPlay(tx, tournament, host, delay) {
    assertResultsOpen(tournament);
    const delayedMatches = delayMatches(await listMatches(tx, tournament), delay, tournament);
    if (delayedMatches.length === 0) {
        throw tournamentRefusals.nothingToDelay();
    }
    const data = { minutes: delay.minutes };
    await saveSlots(tx, tournament, delayedMatches);
    await recordHistory(tx, tournament, host.id, [{ action: 'delayed', ...data }]);
    await notifyPlayers(tx, tournament, listEntrantIds(delayedMatches), {
        kind: 'tournament.delayed',
        actorId: host.id,
        data,
        collapseKey: getScheduleCollapseKey(tournament),
    });
}
