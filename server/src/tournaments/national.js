import { idSchema, instantSchema } from '@sevenish/core/common/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { selectEvents } from '../events/access.js';
import { isEventOpen } from '../events/conditions.js';
import { presentEventSummaries } from '../events/presentEvents.js';
import { createPage, decodeCursor } from '../platform/database/pagination.js';

const positionSchema = z.tuple([instantSchema, idSchema]);

/** Lists the undrawn national tournaments in the country of `user`, at any distance, soonest first. */
export async function listNationalTournaments(context, user, { cursor, limit }) {
    const position = decodeCursor(cursor, positionSchema);
    const rows = await selectEvents(context, user)
        .innerJoin('tournaments', 'tournaments.eventId', 'events.id')
        .select([
            'tournaments.entrantKind',
            'tournaments.maxEntrants',
            sql`jsonb_array_length(tournaments.timetable -> 'venues')`.as('venueCount'),
            sql`(SELECT count(*) FROM entrants WHERE event_id = events.id AND status = 'entered')`.as('enteredCount'),
        ])
        .where(sql`tournaments.is_national AND tournaments.format IS NULL`)
        .where('events.country', '=', user.country)
        .where(isEventOpen(context))
        .$if(position !== null, (query) =>
            query.where((eb) => eb(eb.refTuple('events.startsAt', 'events.id'), '>', eb.tuple(...position))),
        )
        .orderBy('events.startsAt')
        .orderBy('events.id')
        .limit(limit + 1)
        .execute();
    const page = createPage(rows, limit, (event) => [event.startsAt, event.id]);
    return { ...page, items: await presentEventSummaries(context, user, page.items) };
}
