import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sevenish/core/common/durations';
import { TournamentClient } from '../../client/TournamentClient.js';
import { getDemoTime } from '../city.js';
import { CHESS_GUEST_NAMES, CUP_TEAM_NAMES, NATIONAL_VENUES } from '../content/tournaments.js';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const SWISS_ROUND_COUNT = 4;

async function createTournament(host, fields) {
    const event = await host.post('/events', { format: 'tournament', visibility: 'public', capacity: 200, ...fields });
    return new TournamentClient(host, event);
}

/** Wraps `getScore(match)` so that the history records each result when its match ends. */
const createResultSource = (server, getScore) => (match) => {
    server.clock.setNow(Date.parse(match.startsAt) + 20 * MINUTE_MS);
    return { scores: [getScore(match)] };
};

/** The better seed wins, except that neighbouring seeds can draw where a draw is allowed. */
function generateGoals(random, { stage, sides: [home, away] }) {
    const seedGap = away.entrant.seed - home.entrant.seed;
    const losingCount = random.nextInteger(0, 2);
    const winningCount = losingCount + random.nextInteger(stage === 'pool' && Math.abs(seedGap) < 6 ? 0 : 1, 2);
    return seedGap > 0 ? [winningCount, losingCount] : [losingCount, winningCount];
}

/** A cup that has reached its quarter-finals. The main member's team has won theirs and awaits a semi-final. */
async function seedCup({ server, accounts, groups, random }) {
    const startMs = Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS - 2.5 * HOUR_MS;
    server.clock.setNow(startMs - 12 * DAY_MS);
    const cup = await createTournament(accounts.organiser, {
        title: 'Harbour Cup',
        description: 'Sixteen five-a-side teams, four groups and a knockout. The café is open throughout.',
        hobby: { name: 'Football' },
        startsAt: new Date(startMs),
        endsAt: new Date(startMs + 6 * HOUR_MS),
        point: { lat: 51.4446, lng: -2.6177 },
        venueLabel: 'Greville Smyth Park',
    });
    const team = await cup.withMember(accounts.member).post('/entrants', { name: 'Harbourside Hornets' });
    for (const player of groups.fiveASide.members.slice(2, 6)) {
        await player.post(`/events/${cup.event.id}/rsvp`, { answer: 'going' });
        await cup.put(`/entrants/${team.id}/players/${player.id}`);
    }
    await groups.fiveASide.members[6].post(`/events/${cup.event.id}/rsvp`, { answer: 'maybe' });
    await cup.post('/pasted-entrants', { names: CUP_TEAM_NAMES });
    await cup.patch('', { maxEntrants: 16, hasPublicPage: true });
    await cup.changeTimetable({ courtCount: 4 });

    server.clock.setNow(startMs - QUARTER_HOUR_MS);
    await cup.drawAllEntrants({ kind: 'groups', hasThirdPlaceMatch: true });
    const lastQuarterFinal = (await cup.listItems('/bracket')).findLast((match) => match.label === 'Quarter-finals');
    await cup.playMatches({
        getResult: createResultSource(server, (match) => generateGoals(random, match)),
        predicate: (match) => match.number < lastQuarterFinal.number,
    });
    await cup.post('/delay', { minutes: 30 });
    return cup;
}

async function seedSwiss({ server, accounts, groups, random }) {
    server.clock.setNow(getDemoTime(-6, '12:00'));
    const swiss = await createTournament(accounts.organiser, {
        title: 'Club Rapid Night',
        description: 'Four rounds of ten-minute chess. Guests are welcome.',
        groupId: groups.chess.id,
        visibility: 'group',
        startsAt: getDemoTime(-6, '19:00'),
        endsAt: getDemoTime(-6, '22:00'),
        point: groups.chess.point,
        venueLabel: 'Upstairs at St Nicholas Market',
        capacity: 24,
    });
    for (const player of [accounts.member, ...groups.chess.members.slice(3, 7)]) {
        await swiss.withMember(player).post('/entrants');
    }
    await swiss.post('/pasted-entrants', { names: CHESS_GUEST_NAMES, isNamePublic: true });
    await swiss.drawAllEntrants({ kind: 'swiss', roundCount: SWISS_ROUND_COUNT });

    const getResult = createResultSource(server, () => {
        const whitePoints = random.pickOne([1, 1, 0.5, 0, 0]);
        return [whitePoints, 1 - whitePoints];
    });
    for (let round = 1; round <= SWISS_ROUND_COUNT; round += 1) {
        await swiss.playMatches({ getResult });
        await swiss.post(round < SWISS_ROUND_COUNT ? '/rounds' : '/close');
    }
    return swiss;
}

/** An open national tournament, in which the main member is invited to a team. */
async function seedNational({ server, accounts }) {
    server.clock.setNow(getDemoTime(-1, '10:00'));
    const [mainVenue] = NATIONAL_VENUES;
    const national = await createTournament(accounts.organiser, {
        title: 'National Padel Open',
        description: 'Pairs play regional groups on the first day, and the best meet in Birmingham on the second.',
        hobby: { name: 'Padel' },
        startsAt: getDemoTime(36, '09:00'),
        endsAt: getDemoTime(37, '17:00'),
        point: mainVenue.point,
        venueLabel: mainVenue.name,
    });
    const venues = NATIONAL_VENUES.map((venue, index) => ({ ...venue, id: index + 1, courtCount: 2 }));
    await national.patch('', { isNational: true, maxEntrants: 24, maxTeamSize: 2 });
    await national.changeTimetable({ venues, restMinutes: 15 });
    for (const venue of venues) {
        await national.post('/pasted-entrants', { names: venue.teamNames, venueId: venue.id });
    }
    const asPartner = national.withMember(accounts.partner);
    const team = await asPartner.post('/entrants', { name: 'Off the Wall', venueId: venues[1].id });
    await asPartner.post(`/entrants/${team.id}/invites`, { userIds: [accounts.member.id] });
    return national;
}

/** Returns `tournaments`: `cup`, `swiss` and `national`, each as the organiser's TournamentClient. */
export async function seed(demo) {
    return {
        tournaments: { swiss: await seedSwiss(demo), national: await seedNational(demo), cup: await seedCup(demo) },
    };
}
