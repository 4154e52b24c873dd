import { TEAM_COLOR_LABELS } from '@sevenish/core/events/labels';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/expressions.js';

export const listTeams = (context, eventId) =>
    context.db
        .selectFrom('teams')
        .selectAll()
        .select(sql`(SELECT coalesce(sum(party_size), 0) FROM rsvps WHERE team_id = teams.id)`.as('playerCount'))
        .where('eventId', '=', eventId)
        .orderBy('sortIndex')
        .execute();

/** Returns the teams that an event stores, each with a colour. Only a team match has any. */
export function resolveTeams({ format, teams }) {
    if (format !== 'team_match') {
        return [];
    }
    const unusedColors = Object.keys(TEAM_COLOR_LABELS).filter((color) => teams.every((team) => team.color !== color));
    return teams.map((team) => ({ ...team, color: team.color ?? unusedColors.shift() }));
}

/** Replaces the teams of a locked event. A team with the `id` of a current one keeps its players and score. */
export async function saveTeams(tx, eventId, teams) {
    const currentIds = (await listTeams(tx, eventId)).map((team) => team.id);
    const deletedIds = currentIds.filter((id) => teams.every((team) => team.id !== id));
    await tx.db.deleteFrom('teams').where(isAnyOf('id', deletedIds)).execute();
    for (const [sortIndex, { id, name, color }] of teams.entries()) {
        if (currentIds.includes(id)) {
            await tx.db.updateTable('teams').set({ name, color, sortIndex }).where('id', '=', id).execute();
        } else {
            await tx.db.insertInto('teams').values({ eventId, name, color, sortIndex }).execute();
        }
    }
}
