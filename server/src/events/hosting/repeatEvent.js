import { DAY_MS } from '@sevenish/core/common/durations';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { canRepeatEvent } from '@sevenish/core/events/rules';
import { getEventStatus } from '@sevenish/core/events/status';
import { sql } from 'kysely';
import { isBlockedWith } from '../../accounts/blockConditions.js';
import { lockHostedEvent } from '../access.js';
import { invalidateEvent, listHostIds, selectGoingUsers } from '../audience.js';
import { hasGroupMember, USER_ID_COLUMN } from '../conditions.js';
import { addInvitees, sendInvitationNotices } from '../invitations/invitees.js';
import { buildAnchor, getOccurrenceTimes } from '../series/seriesSchedule.js';
import { listTeams } from '../teams/teams.js';
import { createEvent } from './createEvent.js';
import { toEventInput } from './eventSettings.js';
import { listEligibleCoHostIds } from './hosts.js';

const WEEK_MS = 7 * DAY_MS;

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
