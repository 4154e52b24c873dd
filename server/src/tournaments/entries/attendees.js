import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { sql } from 'kysely';
import { PERSON_COLUMNS, presentPerson } from '../../accounts/users.js';
import { ANSWER_ORDER } from '../../events/attendance/attendees.js';
import { isAttendeeVisibleTo } from '../../events/attendance/attendeeVisibility.js';
import { selectGoingUsers } from '../../events/audience.js';
import { hasEventRow, USER_ID_COLUMN } from '../../events/conditions.js';
import { containsText } from '../../platform/database/expressions.js';
import { fetchPage } from '../../platform/database/pagination.js';

/** Selects the users whom `viewer` may see at the tournament's event. The caller narrows it further. */
export const selectVisiblePeople = (context, tournament, viewer) =>
    context.db
        .selectFrom('events')
        .crossJoin('users')
        .select(PERSON_COLUMNS)
        .where('events.id', '=', tournament.eventId)
        .where(isAttendeeVisibleTo(context, viewer));

const selectAttendees = (context, tournament, host) =>
    selectGoingUsers(context, tournament.eventId).where(isAttendeeVisibleTo(context, host));

export async function assertAttendee(context, tournament, host, userId) {
    if (!(await selectAttendees(context, tournament, host).where('users.id', '=', userId).executeTakeFirst())) {
        throw tournamentRefusals.notGoing();
    }
}

/** Lists those who are going, for a host who picks players or scorers. */
export async function listAttendees(context, tournament, host, { query, withoutTeam, ...pageQuery }) {
    const attendees = selectAttendees(context, tournament, host)
        .select(['rsvps.answerNumber', hasEventRow('tournament_scorers', USER_ID_COLUMN).as('isScorer')])
        .where(containsText('users.displayName', query))
        .$if(withoutTeam, (builder) => builder.where(sql`NOT ${hasEventRow('entrant_players', USER_ID_COLUMN)}`));
    const page = await fetchPage(attendees, ANSWER_ORDER, pageQuery);
    return { ...page, items: page.items.map((row) => ({ ...presentPerson(row), isScorer: row.isScorer })) };
}
