import { commonRefusals } from '@sevenish/core/common/refusals';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { sql } from 'kysely';
import { loadEvent, lockEvent } from '../events/access.js';
import { invalidateForWatchers } from '../platform/live/liveUpdates.js';

const selectTournament = (context, eventId) =>
    context.db.selectFrom('tournaments').selectAll().where('eventId', '=', eventId);

const attachEvent = (row, event) => ({ ...row, event, timeZone: event.timeZone });

/** Loads a row of `tournaments` with its `event` and the relation of `user` to it, or throws a 404 refusal. */
export async function loadTournament(context, user, eventId) {
    const event = await loadEvent(context, user, eventId);
    const isOwnRow = sql`event_id = ${eventId} AND user_id = ${user.id}`;
    const row = await selectTournament(context, eventId)
        .select(sql`EXISTS (SELECT FROM tournament_scorers WHERE ${isOwnRow})`.as('isScorer'))
        .select(sql`(SELECT entrant_id FROM entrant_players WHERE ${isOwnRow})`.as('myEntrantId'))
        .executeTakeFirst();
    if (!row) {
        throw commonRefusals.notFound("This event isn't a tournament.");
    }
    return { ...attachEvent(row, event), isHost: event.isHost, canScore: event.isHost || row.isScorer };
}

/** Locks and returns the tournament of `eventId` whoever may see it, or null for another kind of event. */
export async function lockTournament(tx, eventId) {
    if (!(await selectTournament(tx, eventId).executeTakeFirst())) {
        return null;
    }
    const event = await lockEvent(tx, eventId);
    return attachEvent(await selectTournament(tx, eventId).executeTakeFirstOrThrow(), event);
}

export async function updateTournament(tx, tournament, columns) {
    await tx.db.updateTable('tournaments').set(columns).where('eventId', '=', tournament.eventId).execute();
}

/** Refreshes the tournament for everyone who is looking at it, and outdates its cached public page. */
export async function invalidateTournament(tx, tournament) {
    await updateTournament(tx, tournament, { revision: sql`revision + 1` });
    await invalidateForWatchers(tx, `/events/${tournament.eventId}`);
}

export function assertHost(tournament) {
    if (!tournament.isHost) {
        throw eventRefusals.hostsOnly();
    }
}

export function assertNotDrawn(tournament) {
    if (tournament.format) {
        throw tournamentRefusals.alreadyDrawn();
    }
}

/** The event's end time does not close the results: only the host does. */
export function assertResultsOpen(tournament) {
    if (!tournament.format) {
        throw tournamentRefusals.notDrawn();
    }
    if (tournament.isClosed) {
        throw tournamentRefusals.resultsClosed();
    }
}

/** Entries close at the draw, except that a Swiss takes late entries while it runs. */
export const acceptsEntries = ({ format, status, isClosed }) =>
    !format || (format.kind === 'swiss' && status === 'running' && !isClosed);
