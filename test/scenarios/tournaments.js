import { TournamentClient } from '@sevenish/dev/client/TournamentClient';
import { addHours, createEvent, getFutureTime } from './events.js';

export const generateNames = (count, prefix = 'Side') =>
    Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

/**
 * Creates a public, eight-hour tournament and returns the host's TournamentClient. It is for football teams, or
 * for individuals with `hobby: 'Chess'`. `names` are pasted in, and other options go to createEvent.
 */
export async function createTournament(host, { settings, names, startsAt = getFutureTime(3), ...overrides } = {}) {
    const event = await createEvent(host, {
        title: 'Harbour Cup',
        format: 'tournament',
        hobby: 'Football',
        capacity: 100,
        startsAt,
        endsAt: addHours(startsAt, 8),
        ...overrides,
    });
    const tournament = new TournamentClient(host, event);
    if (settings) {
        await tournament.patch('', settings);
    }
    if (names) {
        await tournament.post('/pasted-entrants', { names });
    }
    return tournament;
}

/** Enters `member`, as the captain of a team called `name` where there are teams. Returns the entrant. */
export const enterTournament = (tournament, member, name) => tournament.withMember(member).post('/entrants', { name });

/** Creates a drawn tournament with a team for each of `captains`, called "Side 1" and so on, in seed order. */
export async function createDrawnTournament(host, captains, drawOptions = { kind: 'knockout' }) {
    const tournament = await createTournament(host);
    for (const [index, name] of generateNames(captains.length).entries()) {
        await enterTournament(tournament, captains[index], name);
    }
    await tournament.drawAllEntrants(drawOptions);
    return tournament;
}

/** Saves a score for the current version of the match with `number`. */
export async function saveScore(tournament, number, score, options) {
    return tournament.saveResult(await tournament.get(`/matches/${number}`), { scores: [score] }, options);
}
