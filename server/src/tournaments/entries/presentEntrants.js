import { DELETED_PERSON } from '@sevenish/core/accounts/deletedPerson';
import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { sql } from 'kysely';
import { presentPerson } from '../../accounts/users.js';
import { isAttendeeVisibleTo } from '../../events/attendance/attendeeVisibility.js';
import { isAnyOf } from '../../platform/database/expressions.js';
import { selectVisiblePeople } from './attendees.js';
import { loadEntrant } from './entrantStore.js';

const PLAYER_COUNT = sql`(SELECT count(*) FROM entrant_players WHERE entrant_id = entrants.id)`.as('playerCount');

const selectNamedEntrants = (context, tournament, viewer) =>
    context.db
        .selectFrom('entrants')
        .innerJoin('events', 'events.id', 'entrants.eventId')
        .leftJoin('users', (join) => join.onRef('users.id', '=', 'entrants.captainId').on('entrants.name', 'is', null))
        .selectAll('entrants')
        .select(['users.displayName', 'users.photoFileId', 'users.isActive'])
        .select(sql`(users.id IS NOT NULL AND ${isAttendeeVisibleTo(context, viewer)})`.as('isVisible'))
        .where('entrants.eventId', '=', tournament.eventId)
        .orderBy('entrants.seed');

/** A member whom the viewer may not see among the attendees appears under their seed. */
function presentEntrant(row) {
    if (row.isVisible) {
        return { ...row, name: row.displayName, photoUrl: getFileUrl(row.photoFileId) };
    }
    const fallbackName = row.isActive ? `Player ${row.seed}` : DELETED_PERSON.displayName;
    return { ...row, name: row.name ?? fallbackName, photoUrl: null };
}

/** Lists entrants as entrantSchema for `viewer`, by seed: all, or only those of `entrantIds`. */
export async function listPresentedEntrants(context, tournament, viewer, entrantIds) {
    const rows = await selectNamedEntrants(context, tournament, viewer)
        .select(PLAYER_COUNT)
        .$if(entrantIds !== undefined, (query) => query.where(isAnyOf('entrants.id', [...new Set(entrantIds)])))
        .execute();
    return rows.map(presentEntrant);
}

/** Returns a function from one of `entrantIds` to its entrantSchema value, or to null. */
export async function loadEntrantLookup(context, tournament, viewer, entrantIds) {
    const entrants = await listPresentedEntrants(context, tournament, viewer, entrantIds);
    const entrantsById = new Map(entrants.map((entrant) => [entrant.id, entrant]));
    return (entrantId) => entrantsById.get(entrantId) ?? null;
}

export async function loadEntrantDetail(context, tournament, viewer, entrantId) {
    const { name, captainId } = await loadEntrant(context, tournament, entrantId);
    const [entrant] = await listPresentedEntrants(context, tournament, viewer, [entrantId]);
    const listPeople = (tableName) =>
        selectVisiblePeople(context, tournament, viewer)
            .where(
                'users.id',
                'in',
                context.db.selectFrom(tableName).select('userId').where('entrantId', '=', entrantId),
            )
            .orderBy('users.displayName')
            .execute();
    const players = await listPeople('entrantPlayers');
    const invitees = tournament.isHost || captainId === viewer.id ? await listPeople('entrantInvites') : [];
    return {
        ...entrant,
        captainId: players.some((player) => player.id === captainId) ? captainId : null,
        hasOwnName: name !== null,
        players: players.map(presentPerson),
        invitees: invitees.map(presentPerson),
    };
}
