import { commonRefusals } from '@sevenish/core/common/refusals';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/expressions.js';
import { listDrawnEntrants } from '../entries/entrantStore.js';

const OUTCOME_COLUMNS = ['entrantIds', 'status', 'result', 'winnerId', 'reports'];
const SLOT_COLUMNS = ['startsAt', 'venueId', 'court'];
const MATCH_COLUMNS = ['number', 'stage', 'poolIndex', 'round', 'sources', ...OUTCOME_COLUMNS, ...SLOT_COLUMNS];

const COLUMN_TYPES = {
    number: 'integer',
    stage: 'text',
    poolIndex: 'integer',
    round: 'integer',
    sources: 'jsonb',
    entrantIds: 'jsonb',
    status: 'text',
    result: 'jsonb',
    winnerId: 'uuid',
    reports: 'jsonb',
    startsAt: 'timestamptz',
    venueId: 'integer',
    court: 'integer',
};

export const HAS_REPORT = sql`reports <> '[null, null]'`;

export const hasEntrant = (entrantId) => sql`entrant_ids ? ${entrantId}`;

/** Passes any number of `matches` as one parameter, and reads their `columns` as a table called `input`. */
function toInputTable(matches, columns) {
    const json = JSON.stringify(matches);
    const definitions = sql.raw(columns.map((name) => `"${name}" ${COLUMN_TYPES[name]}`).join());
    const aliases = sql.join(columns.map((name) => sql.ref(name)));
    return sql`ROWS FROM (jsonb_to_recordset(${json}) AS (${definitions}))`.as(sql`input (${aliases})`);
}

export const selectMatches = (context, { eventId }) =>
    context.db
        .selectFrom('matches')
        .select([...MATCH_COLUMNS, 'version'])
        .where('eventId', '=', eventId);

export const listMatches = (context, tournament) => selectMatches(context, tournament).orderBy('number').execute();

export async function loadMatch(context, tournament, number) {
    const match = await selectMatches(context, tournament).where('number', '=', number).executeTakeFirst();
    if (!match || match.status === 'unneeded') {
        throw commonRefusals.notFound("That match isn't in the draw.");
    }
    return match;
}

/** Loads `{ matches, entrants, scoring, format }`, the input of the pure rules. */
export async function loadPlayState(context, tournament, matchCondition = sql`true`) {
    const { scoring, format } = tournament;
    return {
        matches: await selectMatches(context, tournament).where(matchCondition).orderBy('number').execute(),
        entrants: await listDrawnEntrants(context, tournament),
        scoring,
        format,
    };
}

/**
 * Like loadPlayState, without most unplayed pool matches. A table needs those only to list its pool's entrants,
 * who all play within the first two rounds.
 */
export const loadStandingsState = (context, tournament) =>
    loadPlayState(context, tournament, sql`NOT (stage = 'pool' AND status = 'ready' AND round > 2)`);

/** A Swiss bye has no slot, so it is listed at the start of its round. */
export async function insertMatches(tx, tournament, matches) {
    const datedMatches = matches.map((match) => (match.startsAt ? match : { ...match, startsAt: matches[0].startsAt }));
    const rows = tx.db
        .selectFrom(toInputTable(datedMatches, MATCH_COLUMNS))
        .select([...MATCH_COLUMNS, sql`${tournament.eventId}::uuid`.as('eventId')]);
    await tx.db
        .insertInto('matches')
        .columns([...MATCH_COLUMNS, 'eventId'])
        .expression(rows)
        .execute();
}

async function updateMatches(tx, tournament, matches, columns, extraAssignments) {
    // A new draw has no statistics, so without this condition the planner joins every match of the event.
    const isInInput = isAnyOf(
        'matches.number',
        matches.map((match) => match.number),
    );
    await tx.db
        .updateTable('matches')
        .from(toInputTable(matches, ['number', ...columns]))
        .set({ ...Object.fromEntries(columns.map((name) => [name, sql.ref(`input.${name}`)])), ...extraAssignments })
        .where('matches.eventId', '=', tournament.eventId)
        .where(isInInput)
        .whereRef('matches.number', '=', 'input.number')
        .execute();
}

export const saveOutcomes = (tx, tournament, matches) =>
    updateMatches(tx, tournament, matches, OUTCOME_COLUMNS, { version: sql`version + 1` });

export const saveSlots = (tx, tournament, matches) => updateMatches(tx, tournament, matches, SLOT_COLUMNS);
