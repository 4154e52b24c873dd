/*
 * A match is `{ number, stage, poolIndex, round, sources, entrantIds, status, result, winnerId }`, plus its slot
 * `{ startsAt, venueId, court }`. Arrays of two hold the home side, then the away side. A match's number is
 * higher than the numbers of the matches that feed it.
 *
 * A source says where a side comes from, and is null for the missing side of a Swiss bye:
 * - `{ kind: 'entrant', entrantId }`
 * - `{ kind: 'winner' | 'loser', matchNumber }`
 * - `{ kind: 'pool', poolIndex, rank }`
 * - `{ kind: 'wildcard', rank, index }`: among the entrants who finish a pool at `rank`, the one at `index`.
 * - `{ kind: 'pending' }`: stands for an unplayed feeder that was not loaded. It is never stored.
 */

export const TABLE_STAGES = ['pool', 'swiss'];
export const BRACKET_STAGES = ['knockout', 'third_place', 'winners', 'losers', 'grand_final'];

/** A walkover lacks one side or both. Only the second grand final can be unneeded. */
export const MATCH_STATUSES = ['waiting', 'ready', 'played', 'walkover', 'unneeded'];
export const UNPLAYED_STATUSES = ['waiting', 'ready'];

export const isBracketMatch = (match) => BRACKET_STAGES.includes(match.stage);

export const isUnplayed = (match) => UNPLAYED_STATUSES.includes(match.status);

/** The second grand final keeps a slot in the timetable in case it is needed. */
export const needsSlot = (match) => isUnplayed(match) || match.status === 'unneeded';

export const listFeederNumbers = (match) => match.sources.flatMap((source) => source?.matchNumber ?? []);

export const PENDING_SOURCE = { kind: 'pending' };

export const createEntrantSource = (entrantId) => ({ kind: 'entrant', entrantId });

export const createMatch = ({ number, stage, round, sources, poolIndex = null, venueId = null }) => ({
    number,
    stage,
    poolIndex,
    round,
    sources,
    entrantIds: [null, null],
    status: 'waiting',
    result: null,
    winnerId: null,
    reports: [null, null],
    startsAt: null,
    venueId,
    court: null,
});
