import { instantSchema } from '@sevenish/core/common/schemas';
import { capitalize } from '@sevenish/core/common/text';
import { matchNumberSchema } from '@sevenish/core/tournaments/inputSchemas';
import { formatCourt, getMatchLabel, getSourceLabel } from '@sevenish/core/tournaments/labels';
import { BRACKET_STAGES, UNPLAYED_STATUSES } from '@sevenish/core/tournaments/matches';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/expressions.js';
import { fetchPage } from '../../platform/database/pagination.js';
import { loadEntrantLookup } from '../entries/presentEntrants.js';
import { HAS_REPORT, hasEntrant, loadMatch, selectMatches } from './matchStore.js';
import { listEntrantIds } from './progress.js';

const MAX_LISTED_CLASH_COUNT = 10;

// A Swiss bye is listed with the pairings of its round, for as long as that round is being played.
const IS_CURRENT_BYE = sql`(stage = 'swiss' AND status = 'walkover' AND EXISTS (
    SELECT FROM matches AS other
    WHERE other.event_id = matches.event_id AND other.round = matches.round AND other.status = 'ready'
))`;

const STATE_CONDITIONS = {
    all: sql`status <> 'unneeded'`,
    unplayed: sql`(${isAnyOf('status', UNPLAYED_STATUSES)} OR ${IS_CURRENT_BYE})`,
    played: sql`status = 'played'`,
    reported: HAS_REPORT,
};

const MATCH_ORDER = {
    columns: ['startsAt', 'number'],
    getPosition: (match) => [match.startsAt, match.number],
    positionSchemas: [instantSchema, matchNumberSchema],
};

function getEmptySideLabel(match, source) {
    if (source === null) {
        return 'Bye';
    }
    return match.status === 'walkover' ? 'No opponent' : getSourceLabel(source);
}

/** Converts a match to matchSchema. `findEntrant` maps an entrant id to `{ name }` and more, or to null. */
export const presentMatch = (match, format, findEntrant) => ({
    ...match,
    label: getMatchLabel(match, format),
    sides: match.sources.map((source, index) => {
        const entrant = findEntrant(match.entrantIds[index]);
        return {
            entrant,
            label: entrant?.name ?? getEmptySideLabel(match, source),
            feederNumber: source?.kind === 'winner' ? source.matchNumber : null,
            report: match.reports[index],
        };
    }),
});

export async function presentMatches(context, tournament, viewer, matches) {
    const findEntrant = await loadEntrantLookup(context, tournament, viewer, listEntrantIds(matches));
    return matches.map((match) => presentMatch(match, tournament.format, findEntrant));
}

export async function loadPresentedMatch(context, tournament, viewer, number) {
    const [match] = await presentMatches(context, tournament, viewer, [await loadMatch(context, tournament, number)]);
    return match;
}

/** Lists a page of the schedule for a matchesQuerySchema value. Played matches come latest first. */
export async function listSchedule(context, tournament, viewer, { state, entrantId, cursor, limit, ...courtFilter }) {
    const direction = state === 'played' ? 'desc' : 'asc';
    const matches = selectMatches(context, tournament)
        .where(STATE_CONDITIONS[state])
        .where((eb) => eb.and(courtFilter))
        .$if(entrantId !== undefined, (query) => query.where(hasEntrant(entrantId)));
    const page = await fetchPage(matches, { ...MATCH_ORDER, direction }, { cursor, limit });
    return { ...page, items: await presentMatches(context, tournament, viewer, page.items) };
}

export async function listBracketMatches(context, tournament, viewer) {
    const matches = await selectMatches(context, tournament)
        .where(isAnyOf('stage', BRACKET_STAGES))
        .where(STATE_CONDITIONS.all)
        .orderBy('number')
        .execute();
    return presentMatches(context, tournament, viewer, matches);
}

/** Converts the result of previewMove to a list of clashSchema. */
export async function presentClashes(context, tournament, viewer, { movedMatch, clashes }) {
    const { timetable } = tournament;
    const findEntrant = await loadEntrantLookup(context, tournament, viewer, movedMatch.entrantIds);
    return clashes.slice(0, MAX_LISTED_CLASH_COUNT).map(({ kind, matchNumber, entrantId }) => {
        const name = findEntrant(entrantId)?.name;
        const messages = {
            hours: 'That is outside the playing hours.',
            court: `${capitalize(formatCourt(movedMatch, timetable))} has match ${matchNumber} then.`,
            entrant: `${name} would be in match ${matchNumber} at the same time.`,
            rest: `${name} would have under ${timetable.restMinutes} min of rest beside match ${matchNumber}.`,
            feeder: `Match ${matchNumber} feeds this one and wouldn't be over in time.`,
            dependant: `Match ${matchNumber} needs this result and would start too soon.`,
        };
        return { kind, message: messages[kind] };
    });
}
