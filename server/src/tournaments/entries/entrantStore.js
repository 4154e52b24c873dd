import { commonRefusals } from '@sevenish/core/common/refusals';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/expressions.js';

const selectEntrants = (context, { eventId }) =>
    context.db.selectFrom('entrants').where('eventId', '=', eventId).orderBy('seed');

export const listEntrants = (context, tournament) => selectEntrants(context, tournament).selectAll().execute();

/** Lists the checked-in entrants as the pure rules read them: all, or only those of `entrantIds`. */
export const listDrawnEntrants = (context, tournament, entrantIds) =>
    selectEntrants(context, tournament)
        .select(['id', 'seed', 'status', 'withdrewDuringPools', 'venueId'])
        .where('isCheckedIn', '=', true)
        .$if(entrantIds !== undefined, (query) => query.where(isAnyOf('id', entrantIds)))
        .execute();

export async function loadEntrant(context, tournament, entrantId) {
    const entrant = await selectEntrants(context, tournament)
        .selectAll()
        .where('id', '=', entrantId)
        .executeTakeFirst();
    if (!entrant) {
        throw commonRefusals.notFound("That entry isn't in the tournament any more.");
    }
    return entrant;
}

/** Loads an entrant that `user` manages as its captain or as a host. */
export async function loadManagedEntrant(context, tournament, user, entrantId) {
    const entrant = await loadEntrant(context, tournament, entrantId);
    if (!tournament.isHost && entrant.captainId !== user.id) {
        throw commonRefusals.forbidden('Only the captain or a host can do that.');
    }
    return entrant;
}

export async function updateEntrants(tx, entrantIds, columns) {
    await tx.db.updateTable('entrants').set(columns).where(isAnyOf('id', entrantIds)).execute();
}

/** Numbers the seeds of `entrants` from 1, in their order. */
export async function saveSeedOrder(tx, entrants) {
    await sql`
        UPDATE entrants SET seed = ordered.seed
        FROM unnest(${entrants.map((entrant) => entrant.id)}::uuid[]) WITH ORDINALITY AS ordered (id, seed)
        WHERE entrants.id = ordered.id AND entrants.seed <> ordered.seed`.execute(tx.db);
}

export const isEntered = (entrant) => entrant.status === 'entered';
