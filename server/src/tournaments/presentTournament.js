import { UNPLAYED_STATUSES } from '@sevenish/core/tournaments/matches';
import { sql } from 'kysely';
import { isAnyOf } from '../platform/database/expressions.js';
import { acceptsEntries, loadTournament } from './access.js';
import { arePastedNamesPublic } from './entries/entering.js';
import { loadEntrantLookup } from './entries/presentEntrants.js';
import { HAS_REPORT, hasEntrant, selectMatches } from './play/matchStore.js';
import { presentMatch } from './play/presentMatches.js';

const IS_UNPLAYED = isAnyOf('status', UNPLAYED_STATUSES);

async function loadCounts(context, { eventId, myEntrantId }) {
    const { rows } = await sql`
        SELECT * FROM (
            SELECT count(*) FILTER (WHERE status = 'entered') AS entered,
                count(*) FILTER (WHERE is_checked_in) AS checked_in,
                count(*) FILTER (WHERE status = 'waiting') AS waiting,
                count(*) FILTER (
                    WHERE status = 'waiting' AND seed <= (SELECT seed FROM entrants WHERE id = ${myEntrantId})
                ) AS waitlist_position
            FROM entrants WHERE event_id = ${eventId}
        ) AS entrant_counts, (
            SELECT count(*) FILTER (WHERE status = 'played') AS played,
                count(*) FILTER (WHERE ${IS_UNPLAYED}) AS unplayed,
                count(*) FILTER (WHERE ${HAS_REPORT}) AS reported,
                coalesce(max(round) FILTER (WHERE stage = 'swiss'), 0) AS swiss_rounds
            FROM matches WHERE event_id = ${eventId}
        ) AS match_counts`.execute(context.db);
    return rows[0];
}

/** A bye in the current Swiss round counts as the next match, so that the player learns of it. */
function findNextMatch(context, tournament, { swissRounds }) {
    if (tournament.status !== 'running' || !tournament.myEntrantId) {
        return undefined;
    }
    return selectMatches(context, tournament)
        .where(hasEntrant(tournament.myEntrantId))
        .where(sql`(${IS_UNPLAYED} OR (stage = 'swiss' AND status = 'walkover' AND round = ${swissRounds}))`)
        .orderBy('startsAt')
        .limit(1)
        .executeTakeFirst();
}

async function listInvitingEntrantIds(context, tournament, viewer) {
    const rows = await context.db
        .selectFrom('entrantInvites')
        .innerJoin('entrants', 'entrants.id', 'entrantInvites.entrantId')
        .select('entrants.id')
        .where((eb) => eb.and({ eventId: tournament.eventId, userId: viewer.id }))
        .where('status', '<>', 'withdrawn')
        .execute();
    return rows.map((row) => row.id);
}

/** Loads a tournament as tournamentSchema for `viewer`, or throws a 404 refusal. */
export async function loadPresentedTournament(context, viewer, eventId) {
    const tournament = await loadTournament(context, viewer, eventId);
    const { event, myEntrantId, podium, publicToken } = tournament;
    const counts = await loadCounts(context, tournament);
    const nextMatch = await findNextMatch(context, tournament, counts);
    const canJoinTeam = !myEntrantId && tournament.status !== 'finished';
    const invitingIds = canJoinTeam ? await listInvitingEntrantIds(context, tournament, viewer) : [];
    const findEntrant = await loadEntrantLookup(context, tournament, viewer, [
        myEntrantId,
        ...invitingIds,
        ...(nextMatch?.entrantIds ?? []),
        ...podium.map(({ entrantId }) => entrantId),
    ]);
    const myEntrant = findEntrant(myEntrantId);

    return {
        ...tournament,
        title: event.title,
        hobbyName: event.hobbyName,
        isCancelled: event.cancelledAt !== null,
        acceptsEntries: acceptsEntries(tournament) && event.cancelledAt === null,
        arePastedNamesPublic: arePastedNamesPublic(tournament),
        publicUrl: publicToken && `${context.settings.publicUrl}/results/${publicToken}`,
        counts,
        myEntrant: myEntrant && {
            ...myEntrant,
            isCaptain: myEntrant.captainId === viewer.id,
            waitlistPosition: myEntrant.status === 'waiting' ? counts.waitlistPosition : null,
        },
        myInvites: invitingIds.map(findEntrant),
        myNextMatch: nextMatch ? presentMatch(nextMatch, tournament.format, findEntrant) : null,
        podium: podium.map(({ rank, entrantId }) => ({ rank, entrant: findEntrant(entrantId) })),
    };
}
