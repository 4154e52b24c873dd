import { isDeepStrictEqual } from 'node:util';
import { getDefaultDays, shiftDays } from '@sevenish/core/tournaments/playingHours';
import { invalidateTournament, lockTournament } from './access.js';
import { createTournament } from './defaults.js';
import { loadEntrant } from './entries/entrantStore.js';
import { isOver, removePlayer } from './entries/players.js';
import { withdrawEntrant } from './entries/withdrawal.js';
import { saveTimetable } from './play/scheduling.js';
import { removeScorer } from './play/scorers.js';

/** Ends the part of `userId` in the tournament of `eventId`, if that event is one. Past results stay. */
async function removeParticipant(tx, eventId, userId) {
    const tournament = await lockTournament(tx, eventId);
    if (!tournament) {
        return;
    }
    await removeScorer(tx, tournament, userId);
    const player = await tx.db
        .selectFrom('entrantPlayers')
        .select('entrantId')
        .where((eb) => eb.and({ eventId, userId }))
        .executeTakeFirst();
    if (!player || isOver(tournament) || tournament.event.cancelledAt) {
        return;
    }
    const entrant = await loadEntrant(tx, tournament, player.entrantId);
    if (tournament.entrantKind === 'team') {
        await removePlayer(tx, tournament, entrant, userId);
    } else {
        await withdrawEntrant(tx, tournament, entrant, null);
    }
    await invalidateTournament(tx, tournament);
}

async function removeUserFromTournaments(tx, { userId }) {
    await tx.db.deleteFrom('entrantInvites').where('userId', '=', userId).execute();
    await tx.db.deleteFrom('tournamentScorers').where('userId', '=', userId).execute();
    const players = await tx.db
        .selectFrom('entrantPlayers')
        .select('eventId')
        .where('userId', '=', userId)
        .orderBy('eventId')
        .execute();
    for (const { eventId } of players) {
        await removeParticipant(tx, eventId, userId);
        // A finished tournament keeps the entry, but no longer shows its name.
        await invalidateTournament(tx, { eventId });
    }
}

/** Default playing hours follow the event's times. Hours that a host set move with the event's start. */
function getUpdatedDays(days, previous, event) {
    if (isDeepStrictEqual(days, getDefaultDays(previous))) {
        return getDefaultDays(event);
    }
    const offsetMs = event.startsAt - previous.startsAt;
    return offsetMs === 0 ? days : shiftDays(days, offsetMs, event.timeZone);
}

async function followEventChange(tx, { eventId, previous }) {
    const tournament = await lockTournament(tx, eventId);
    if (!tournament) {
        return;
    }
    const { event, timetable } = tournament;
    const days = getUpdatedDays(timetable.days, previous, event);
    const venues = timetable.venues.map((venue) =>
        venue.name === previous.venueLabel ? { ...venue, name: event.venueLabel } : venue,
    );
    await saveTimetable(tx, tournament, { ...timetable, days, venues }, null);
    await invalidateTournament(tx, tournament);
}

/** A host who checks a captain in at the event also checks their entry in for the draw. */
async function checkInCaptainEntry(tx, { eventId, userId }) {
    const tournament = await lockTournament(tx, eventId);
    if (!tournament || tournament.format) {
        return;
    }
    await tx.db
        .updateTable('entrants')
        .set({ isCheckedIn: true })
        .where((eb) => eb.and({ eventId, captainId: userId, status: 'entered' }))
        .execute();
}

export const tournamentHooks = {
    'attendee.checkedIn': checkInCaptainEntry,
    'event.created': (tx, { eventId, format }) => (format === 'tournament' ? createTournament(tx, eventId) : null),
    'event.changed': followEventChange,
    'rsvp.changed': (tx, { eventId, userId, answer }) =>
        answer === 'going' ? null : removeParticipant(tx, eventId, userId),
    'user.deletionRequested': removeUserFromTournaments,
};
