import { sql } from 'kysely';
import { selectEvents } from '../events/access.js';
import { isEventOpen } from '../events/conditions.js';
import { presentEventSummaries } from '../events/presentEvents.js';
import { createTimeOrder, fetchPage } from '../platform/database/pagination.js';

const EVENT_ORDER = createTimeOrder('events.startsAt', 'events.id', 'asc');

/** Lists the undrawn national tournaments in the country of `user`, at any distance, soonest first. */
export async function listNationalTournaments(context, user, pageQuery) {
    const events = selectEvents(context, user)
        .innerJoin('tournaments', 'tournaments.eventId', 'events.id')
        .select([
            'tournaments.entrantKind',
            'tournaments.maxEntrants',
            sql`jsonb_array_length(tournaments.timetable -> 'venues')`.as('venueCount'),
            sql`(SELECT count(*) FROM entrants WHERE event_id = events.id AND status = 'entered')`.as('enteredCount'),
        ])
        .where(sql`tournaments.is_national AND tournaments.format IS NULL`)
        .where('events.country', '=', user.country)
        .where(isEventOpen(context));
    const page = await fetchPage(events, EVENT_ORDER, pageQuery);
    return { ...page, items: await presentEventSummaries(context, user, page.items) };
}
