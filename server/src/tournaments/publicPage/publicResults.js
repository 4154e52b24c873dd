import { isMinor } from '@sevenish/core/accounts/age';
import { groupItems } from '@sevenish/core/common/collections';
import { capitalize, foldText } from '@sevenish/core/common/text';
import { ENTRANT_NOUNS } from '@sevenish/core/tournaments/labels';
import { IS_LISTED_ATTENDEE } from '../../events/attendance/attendeeVisibility.js';
import { listEntrants } from '../entries/entrantStore.js';
import { loadStandingsState } from '../play/matchStore.js';
import { presentMatch } from '../play/presentMatches.js';
import { presentTables } from '../play/tables.js';

const listWords = (text) => foldText(text).match(/\p{L}{2,}/gu) ?? [];

/** A team's name is withheld if it contains part of a minor player's name, as a doubles pair's often does. */
function findPublicName(entrant, players, now) {
    const minors = players.filter((player) => isMinor(player.birthDate, now));
    if (!entrant.isNamePublic) {
        return null;
    }
    if (entrant.name === null) {
        return minors.length === 0 && players[0]?.isActive && players[0].isListed ? players[0].displayName : null;
    }
    const namesMinor = minors
        .flatMap((minor) => listWords(minor.displayName))
        .some((word) => foldText(entrant.name).includes(word));
    return namesMinor ? null : entrant.name;
}

async function loadPublicEntrantLookup(context, tournament) {
    const players = await context.db
        .selectFrom('entrantPlayers')
        .innerJoin('users', 'users.id', 'entrantPlayers.userId')
        .innerJoin('events', 'events.id', 'entrantPlayers.eventId')
        .select(['entrantId', 'displayName', 'birthDate', 'isActive', IS_LISTED_ATTENDEE.as('isListed')])
        .where('eventId', '=', tournament.eventId)
        .execute();
    const playersByEntrantId = groupItems(players, (player) => player.entrantId);
    const entrantsById = new Map();
    for (const entrant of await listEntrants(context, tournament)) {
        const name = findPublicName(entrant, playersByEntrantId.get(entrant.id) ?? [], context.clock.getNow());
        const anonymousName = `${capitalize(ENTRANT_NOUNS[tournament.entrantKind])} ${entrant.seed}`;
        entrantsById.set(entrant.id, { ...entrant, name: name ?? anonymousName });
    }
    return (entrantId) => entrantsById.get(entrantId) ?? null;
}

/** Returns the row of `tournaments`, with its `title`, whose spectators' page is at `publicToken`, if any. */
export const findPublicTournament = (context, publicToken) =>
    context.db
        .selectFrom('tournaments')
        .innerJoin('events', 'events.id', 'tournaments.eventId')
        .selectAll('tournaments')
        .select('events.title')
        .where('publicToken', '=', publicToken)
        .where('events.cancelledAt', 'is', null)
        .executeTakeFirst();

/** Returns `{ title, scoring, podium, tables, matches }` for a result of findPublicTournament. */
export async function loadPublicResults(context, tournament) {
    const state = await loadStandingsState(context, tournament);
    const findEntrant = await loadPublicEntrantLookup(context, tournament);
    return {
        title: tournament.title,
        scoring: tournament.scoring,
        podium: tournament.podium.map(({ rank, entrantId }) => ({ rank, entrant: findEntrant(entrantId) })),
        tables: presentTables(state, findEntrant),
        matches: state.matches
            .filter((match) => (match.stage === 'pool' ? match.status === 'played' : match.status !== 'unneeded'))
            .map((match) => presentMatch(match, tournament.format, findEntrant)),
    };
}
