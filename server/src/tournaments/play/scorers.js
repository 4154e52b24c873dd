import { assertAttendee } from '../entries/attendees.js';
import { sendTournamentNotice } from '../notices.js';

export async function addScorer(tx, tournament, host, userId) {
    await assertAttendee(tx, tournament, host, userId);
    const { eventId } = tournament;
    await tx.db
        .insertInto('tournamentScorers')
        .values({ eventId, userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await sendTournamentNotice(tx, tournament, {
        kind: 'tournament.scorerAdded',
        userIds: [userId],
        actorId: host.id,
        collapseKey: `tournament.scorerAdded:${eventId}`,
    });
}

export async function removeScorer(tx, { eventId }, userId) {
    await tx.db
        .deleteFrom('tournamentScorers')
        .where((eb) => eb.and({ eventId, userId }))
        .execute();
}
