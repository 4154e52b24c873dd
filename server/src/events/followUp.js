import { isMinor } from '@sevenish/core/accounts/age';
import { DAY_MS } from '@sevenish/core/common/durations';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { canRepeatEvent } from '@sevenish/core/events/rules';
import { getEventStatus } from '@sevenish/core/events/status';
import { sql } from 'kysely';
import { isUserAdult } from '../accounts/ageConditions.js';
import { isBlockedWith } from '../accounts/blockConditions.js';
import { PERSON_COLUMNS, presentPerson } from '../accounts/users.js';
import { createSinglePage } from '../platform/database/pagination.js';
import { loadEvent, lockHostedEvent } from './access.js';
import { isAttendeeVisibleTo } from './attendeeVisibility.js';
import { invalidateEvent, listHostIds } from './audience.js';
import { hasBondWith, hasGroupMember, USER_ID_COLUMN } from './conditions.js';
import { createEvent } from './createEvent.js';
import { toEventInput } from './eventSettings.js';
import { listEligibleCoHostIds } from './hosts.js';
import { addInvitees, sendInvitationNotices } from './invitees.js';
import { buildAnchor, getOccurrenceTimes } from './seriesSchedule.js';
import { listTeams } from './teams.js';

const MAX_SUGGESTION_COUNT = 20;
const WEEK_MS = 7 * DAY_MS;

/** Selects those who were going, from `events` and `users`. */
export const selectGoingUsers = (context, eventId) =>
    context.db
        .selectFrom('rsvps')
        .innerJoin('events', 'events.id', 'rsvps.eventId')
        .innerJoin('users', 'users.id', 'rsvps.userId')
        .select(PERSON_COLUMNS)
        .where((eb) => eb.and({ 'rsvps.eventId': eventId, answer: 'going', isActive: true }));

/** Lists the fellow attendees of a finished event to whom `viewer` could send a first bond request. */
export async function listBondSuggestions(context, viewer, eventId) {
    const event = await loadEvent(context, viewer, eventId);
    const now = context.clock.getNow();
    const hasAttended = event.isHost || event.myAnswer === 'going';
    if (getEventStatus(event, now) !== 'finished' || !hasAttended) {
        return createSinglePage([]);
    }
    const users = await selectGoingUsers(context, eventId)
        .where('users.id', '<>', viewer.id)
        .where(isAttendeeVisibleTo(context, viewer))
        .where(sql`(${isUserAdult(context)})`, '=', !isMinor(viewer.birthDate, now))
        .where(sql`NOT ${hasBondWith(viewer.id, ['pending', 'accepted', 'declined'])}`)
        .where(sql`NOT ${isBlockedWith(viewer.id, 'users.id')}`)
        .orderBy('answerNumber')
        .limit(MAX_SUGGESTION_COUNT)
        .execute();
    return createSinglePage(users.map(presentPerson));
}

/** Returns the first times after `now` on the weekday and at the local time of `event`. */
function getNextWeeklyTimes(event, now) {
    const series = { frequency: 'weekly', template: event, ...buildAnchor({ ...event, seriesIndex: 0 }) };
    const nearestWeekIndex = Math.round((now - event.startsAt) / WEEK_MS);
    const nearestTimes = getOccurrenceTimes(series, nearestWeekIndex);
    return nearestTimes.startsAt > now ? nearestTimes : getOccurrenceTimes(series, nearestWeekIndex + 1);
}

/** A group's members hear of its events anyway. Its members-only events are not reopened to those who left. */
async function inviteAgain(tx, host, previousEventId, event) {
    if (event.visibility === 'group') {
        return;
    }
    const users = await selectGoingUsers(tx, previousEventId)
        .where('users.id', '<>', host.id)
        .where(sql`NOT ${isBlockedWith(host.id, 'users.id')}`)
        .$if(event.visibility === 'public', (query) => query.where(sql`NOT ${hasGroupMember(USER_ID_COLUMN)}`))
        .execute();
    const userIds = users.map((user) => user.id);
    await addInvitees(tx, [event], userIds);
    await sendInvitationNotices(tx, event, { hostId: host.id, userIds });
}

/** "Same time next week?": copies a finished event once, invites those who went, and returns the copy's id. */
export async function repeatEvent(tx, host, eventId) {
    const previous = await lockHostedEvent(tx, host, eventId);
    const now = tx.clock.getNow();
    if (!canRepeatEvent({ ...previous, status: getEventStatus(previous, now) })) {
        throw eventRefusals.notRepeatable();
    }
    if (previous.repeatEventId) {
        return previous.repeatEventId;
    }
    const input = toEventInput({ ...previous, ...getNextWeeklyTimes(previous, now) }, await listTeams(tx, eventId));
    const coHostIds = await listEligibleCoHostIds(tx, previous, host.id, await listHostIds(tx, eventId));
    const event = await createEvent(tx, host, { ...input, coHostIds, isHostGoing: previous.myAnswer === 'going' });
    await inviteAgain(tx, host, eventId, event);
    await tx.db.updateTable('events').set({ repeatEventId: event.id }).where('id', '=', eventId).execute();
    await invalidateEvent(tx, previous);
    return event.id;
}
