import { getEventStatus } from '@sevenish/core/events/status';
import { isEventVisibleTo, isNextOccurrence } from '../events/access.js';
import { isEventOpen } from '../events/conditions.js';
import { selectNearestRows } from './nearestRows.js';

/** Lists upcoming and live events, one per series. A `groupType` filter keeps only the events of such groups. */
export async function listEventItems(context, user, search) {
    const now = context.clock.getNow();
    const groupType = context.db.selectFrom('groups').select('type').whereRef('groups.id', '=', 'events.groupId');
    const rows = await selectNearestRows(context, 'events', search)
        .select(['title', 'venueLabel as locationLabel', 'startsAt', 'endsAt', 'timeZone', 'goingCount'])
        .where(isEventOpen(context))
        .where(isNextOccurrence(context))
        .where(isEventVisibleTo(context, user))
        .$if(Boolean(search.groupType), (builder) => builder.where(groupType, '=', search.groupType))
        .execute();
    return rows.map((row) => ({ ...row, kind: 'event', isLive: getEventStatus(row, now) === 'live' }));
}
