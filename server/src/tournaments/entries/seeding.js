import { moveItem } from '@sevenish/core/common/collections';
import { LEVELS } from '@sevenish/core/hobbies/schemas';
import { tournamentRefusals } from '@sevenish/core/tournaments/refusals';
import { sql } from 'kysely';
import { assertNotDrawn } from '../access.js';
import { isEntered, listEntrants, saveSeedOrder } from './entrantStore.js';

/** The mean level of an entrant's players in the hobby, from 1 up, or 0 if none of them has a level. */
const selectMeanLevel = (hobbyId) => sql`(
    SELECT coalesce(avg(array_position(${LEVELS}::text[], level)), 0)
    FROM entrant_players JOIN user_hobbies USING (user_id)
    WHERE entrant_id = entrants.id AND hobby_id = ${hobbyId}
)`;

/** Reseeds by `method`, which is "level" or "lot". The waitlist keeps its order. */
export async function seedEntrants(tx, tournament, method) {
    assertNotDrawn(tournament);
    const entrants = await tx.db
        .selectFrom('entrants')
        .select('id')
        .where((eb) => eb.and({ eventId: tournament.eventId, status: 'entered' }))
        .orderBy(method === 'level' ? selectMeanLevel(tournament.event.hobbyId) : sql`random()`, 'desc')
        .orderBy('seed')
        .execute();
    await saveSeedOrder(tx, entrants);
}

/** Gives `entrant` the `seed`, shifting the entrants in between. */
export async function moveSeed(tx, tournament, entrant, seed) {
    assertNotDrawn(tournament);
    if (!isEntered(entrant)) {
        throw tournamentRefusals.notEntered();
    }
    const entrants = (await listEntrants(tx, tournament)).filter(isEntered);
    const index = entrants.findIndex(({ id }) => id === entrant.id);
    await saveSeedOrder(tx, moveItem(entrants, index, seed - 1));
}
