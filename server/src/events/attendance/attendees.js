import { idSchema } from '@sevenish/core/common/schemas';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { sql } from 'kysely';
import { z } from 'zod';
import { PERSON_COLUMNS, presentPerson } from '../../accounts/users.js';
import { containsText } from '../../platform/database/expressions.js';
import { createSinglePage, fetchPage } from '../../platform/database/pagination.js';
import { loadEvent } from '../access.js';
import { selectUnansweredUsers } from '../audience.js';
import { isUserHostOf } from '../conditions.js';
import { isAttendeeVisibleTo } from './attendeeVisibility.js';

/** The fetchPage order of a query that selects `rsvps.answerNumber`. */
export const ANSWER_ORDER = {
    columns: ['rsvps.answerNumber'],
    getPosition: (row) => [row.answerNumber],
    positionSchemas: [z.int()],
};

const USER_ID_ORDER = { columns: ['users.id'], getPosition: (row) => [row.id], positionSchemas: [idSchema] };

/** With isHostedBy, which is correlated on `events.id`, the planner hashes the hosts of all events. */
const buildAttendeeColumns = (eventId) => [...PERSON_COLUMNS, isUserHostOf(eventId).as('isHost')];

/** The lateral join makes the planner read RSVPs in index order and stop at the page's end, instead of sorting all. */
const selectAnsweredUsers = (context, event, answer, userCondition) =>
    context.db
        .selectFrom('rsvps')
        .innerJoin('events', 'events.id', 'rsvps.eventId')
        .crossJoinLateral(
            sql`(SELECT * FROM users WHERE users.id = rsvps.user_id AND ${userCondition} LIMIT 1)`.as('users'),
        )
        .select(['answer', 'answerNumber', 'guestNames', 'teamId', 'checkedInAt'])
        .where((eb) => eb.and({ 'rsvps.eventId': event.id, answer }));

/** Onlookers get no guest's name, and only hosts learn who has arrived. */
function presentAttendee(event, { answer = null, guestNames = [], teamId = null, checkedInAt, ...user }) {
    const isViewerInvolved = event.isHost || event.myAnswer === 'going';
    return {
        person: presentPerson(user),
        isHost: user.isHost,
        answer,
        teamId,
        guestNames: isViewerInvolved ? guestNames : guestNames.map(() => 'Guest'),
        isCheckedIn: event.isHost && Boolean(checkedInAt),
    };
}

async function countCheckedIn(context, eventId) {
    const { total } = await context.db
        .selectFrom('rsvps')
        .select((eb) => eb.fn.sum('partySize').as('total'))
        .where('eventId', '=', eventId)
        .where('checkedInAt', 'is not', null)
        .executeTakeFirstOrThrow();
    return total ?? 0;
}

/** Lists people in the order they answered. Only hosts list those who declined or have not answered. */
export async function listAttendees(context, viewer, eventId, { answer, query, ...pageQuery }) {
    const event = await loadEvent(context, viewer, eventId);
    if (['no', 'none'].includes(answer) && !event.isHost) {
        throw eventRefusals.hostsOnly();
    }
    const matchesQuery = query === '' ? sql`true` : containsText('users.displayName', query);
    const userCondition = sql`(${matchesQuery} AND ${isAttendeeVisibleTo(context, viewer)})`;
    const usersQuery =
        answer === 'none'
            ? selectUnansweredUsers(context, event).where(userCondition)
            : selectAnsweredUsers(context, event, answer, userCondition);
    const order = answer === 'none' ? USER_ID_ORDER : ANSWER_ORDER;
    const page = await fetchPage(usersQuery.select(buildAttendeeColumns(eventId)), order, pageQuery);
    return {
        ...page,
        items: page.items.map((row) => presentAttendee(event, row)),
        checkedInCount: event.isHost ? await countCheckedIn(context, eventId) : null,
    };
}

/** Lists everyone going to a team match at once, which its capacity limit keeps small. */
export async function listPlayers(context, viewer, eventId) {
    const event = await loadEvent(context, viewer, eventId);
    if (event.format !== 'team_match') {
        throw eventRefusals.notTeamMatch();
    }
    const rows = await selectAnsweredUsers(context, event, 'going', isAttendeeVisibleTo(context, viewer))
        .select(buildAttendeeColumns(eventId))
        .orderBy('answerNumber')
        .execute();
    return createSinglePage(rows.map((row) => presentAttendee(event, row)));
}
