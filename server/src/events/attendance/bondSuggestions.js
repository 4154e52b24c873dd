import { isMinor } from '@sevenish/core/accounts/age';
import { getEventStatus } from '@sevenish/core/events/status';
import { sql } from 'kysely';
import { isUserAdult } from '../../accounts/ageConditions.js';
import { isBlockedWith } from '../../accounts/blockConditions.js';
import { presentPerson } from '../../accounts/users.js';
import { createSinglePage } from '../../platform/database/pagination.js';
import { loadEvent } from '../access.js';
import { selectGoingUsers } from '../audience.js';
import { hasBondWith } from '../conditions.js';
import { isAttendeeVisibleTo } from './attendeeVisibility.js';

const MAX_SUGGESTION_COUNT = 20;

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
