import { getEventStatus } from '@sevenish/core/events/status';
import { isEventVisibleTo, isNextOccurrence } from '../events/access.js';
import { isEventOpen } from '../events/conditions.js';
import { selectNearestRows } from './nearestRows.js';

/** Lists upcoming and live events, one per series. */
export async function listEventItems(context, user, search) {
    const now = context.clock.getNow();
    const rows = await selectNearestRows(context, 'events', search)
        .select(['title', 'venueLabel as locationLabel', 'startsAt', 'endsAt', 'timeZone', 'goingCount', 'level'])
        .where(isEventOpen(context))
        .where(isNextOccurrence(context))
        .where(isEventVisibleTo(context, user))
        .execute();
    return rows.map((row) => ({ ...row, kind: 'event', isLive: getEventStatus(row, now) === 'live' }));
}
