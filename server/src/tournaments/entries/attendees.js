import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { sql } from 'kysely';
import { z } from 'zod';
import { PERSON_COLUMNS, presentPerson } from '../../accounts/users.js';
import { isAttendeeVisibleTo } from '../../events/attendance/attendeeVisibility.js';
import { containsText } from '../../platform/database/expressions.js';
import { createPage, decodeCursor } from '../../platform/database/pagination.js';
import { sendTournamentNotice } from '../notices.js';

const hasRowIn = (tableName) =>
    sql`EXISTS (SELECT FROM ${sql.table(tableName)} WHERE event_id = events.id AND user_id = users.id)`;

/** Selects the users whom `viewer` may see at the tournament's event. The caller narrows it further. */
export const selectVisiblePeople = (context, tournament, viewer) =>
    context.db
        .selectFrom('events')
        .crossJoin('users')
        .select(PERSON_COLUMNS)
        .where('events.id', '=', tournament.eventId)
        .where(isAttendeeVisibleTo(context, viewer));

const selectAttendees = (context, tournament, host) =>
    selectVisiblePeople(context, tournament, host)
        .innerJoin('rsvps', (join) =>
            join.onRef('rsvps.eventId', '=', 'events.id').onRef('rsvps.userId', '=', 'users.id'),
        )
        .where('rsvps.answer', '=', 'going');

export async function assertAttendee(context, tournament, host, userId) {
    if (!(await selectAttendees(context, tournament, host).where('users.id', '=', userId).executeTakeFirst())) {
        throw tournamentRefusals.notGoing();
    }
}

/** Lists those who are going, for a host who picks players or scorers. */
export async function listAttendees(context, tournament, host, { query, withoutTeam, cursor, limit }) {
    const rows = await selectAttendees(context, tournament, host)
        .select(['rsvps.answerNumber', hasRowIn('tournament_scorers').as('isScorer')])
        .where('rsvps.answerNumber', '>', decodeCursor(cursor, z.int()) ?? 0)
        .where(containsText('users.displayName', query))
        .$if(withoutTeam, (builder) => builder.where(sql`NOT ${hasRowIn('entrant_players')}`))
        .orderBy('rsvps.answerNumber')
        .limit(limit + 1)
        .execute();
    const page = createPage(rows, limit, (row) => row.answerNumber);
    return { ...page, items: page.items.map((row) => ({ ...presentPerson(row), isScorer: row.isScorer })) };
}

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
