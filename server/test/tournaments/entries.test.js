import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createBond } from '@sevenish/test/scenarios/bonds';
import { answerEvent, getEvent } from '@sevenish/test/scenarios/events';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { createTournament, enterTournament, generateNames } from '@sevenish/test/scenarios/tournaments';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const [host, captain, player, stranger] = await createMembers(server, 4);
await createBond(captain, player);

const listNames = async (tournament) => (await tournament.listItems('/entrants')).map((entrant) => entrant.name);

const listStatuses = async (tournament) => (await tournament.listItems('/entrants')).map((entrant) => entrant.status);

describe('entries', () => {
    test('entering answers Going', async () => {
        const tournament = await createTournament(host);
        await enterTournament(tournament, captain, 'Rovers');
        assert.equal((await getEvent(captain, tournament.event)).myAnswer, 'going');
    });

    test("the event's capacity still counts people", async () => {
        const tournament = await createTournament(host, { capacity: 1 });
        await enterTournament(tournament, captain, 'Rovers');
        await assert.rejects(enterTournament(tournament, player, 'City'), { code: 'event_full' });
        assert.deepEqual(await listNames(tournament), ['Rovers']);
    });

    test('simultaneous entries beyond the limit join the waitlist', async () => {
        const tournament = await createTournament(host, { hobby: 'Chess', settings: { maxEntrants: 2 } });
        await Promise.all([host, captain, player, stranger].map((member) => enterTournament(tournament, member)));
        assert.deepEqual(await listStatuses(tournament), ['entered', 'entered', 'waiting', 'waiting']);
    });

    test('a freed place goes to the first on the waitlist, who is told', async () => {
        const member = await createMember(server);
        const tournament = await createTournament(host, { settings: { maxEntrants: 2 }, names: generateNames(2) });
        await enterTournament(tournament, member, 'Rovers');
        await enterTournament(tournament, captain, 'City');
        const [first] = await tournament.listItems('/entrants');
        await tournament.post(`/entrants/${first.id}/withdraw`);
        assert.deepEqual(await listStatuses(tournament), ['entered', 'entered', 'waiting']);
        assert.equal((await listNotices(member, 'tournament.entered')).length, 1);
    });

    test('a name that has entered is refused in any spelling', async () => {
        const tournament = await createTournament(host, { names: ['Atlético Easton'] });
        await assert.rejects(enterTournament(tournament, captain, 'ATLETICO  easton'), { code: 'name_taken' });
    });

    test('answering Not going withdraws an individual entry', async () => {
        const tournament = await createTournament(host, { hobby: 'Chess' });
        await enterTournament(tournament, player);
        await answerEvent(player, tournament.event, 'no');
        assert.deepEqual(await listNames(tournament), []);
    });

    test("a member cannot withdraw someone else's entry", async () => {
        const tournament = await createTournament(host);
        const team = await enterTournament(tournament, captain, 'Rovers');
        await assert.rejects(tournament.withMember(stranger).post(`/entrants/${team.id}/withdraw`), { status: 403 });
    });
});

describe('teams', () => {
    async function createTeamWithInvite(options) {
        const tournament = await createTournament(host, options);
        const teamPath = `/entrants/${(await enterTournament(tournament, captain, 'Rovers')).id}`;
        await tournament.withMember(captain).post(`${teamPath}/invites`, { userIds: [player.id] });
        const joinTeam = (member) => tournament.withMember(member).put(`${teamPath}/players/${member.id}`);
        return { tournament, teamPath, joinTeam };
    }

    test('an invited player joins the team', async () => {
        const { joinTeam } = await createTeamWithInvite();
        assert.equal((await joinTeam(player)).myEntrant.name, 'Rovers');
    });

    test('a member without an invite cannot join', async () => {
        const { joinTeam } = await createTeamWithInvite();
        await assert.rejects(joinTeam(stranger), { status: 403 });
    });

    test('a captain cannot invite a stranger', async () => {
        const { tournament, teamPath } = await createTeamWithInvite();
        await assert.rejects(tournament.withMember(captain).post(`${teamPath}/invites`, { userIds: [stranger.id] }), {
            code: 'cannot_invite',
        });
    });

    test('a person plays for one team', async () => {
        const { tournament, joinTeam } = await createTeamWithInvite();
        await enterTournament(tournament, player, 'City');
        await assert.rejects(joinTeam(player), { code: 'already_entered' });
    });

    test('a full team takes no more players', async () => {
        const { joinTeam } = await createTeamWithInvite({ settings: { maxTeamSize: 1 } });
        await assert.rejects(joinTeam(player), { code: 'team_full' });
    });

    test('the host places an attendee who has no team', async () => {
        const { tournament, teamPath } = await createTeamWithInvite();
        await answerEvent(stranger, tournament.event);
        const [attendee] = await tournament.listItems('/attendees', { withoutTeam: true });
        await tournament.put(`${teamPath}/players/${attendee.id}`);
        assert.equal((await tournament.withMember(stranger).get()).myEntrant.name, 'Rovers');
    });

    test('a player takes over from a captain who stops going', async () => {
        const { tournament, teamPath, joinTeam } = await createTeamWithInvite();
        await joinTeam(player);
        await answerEvent(captain, tournament.event, 'no');
        assert.equal((await tournament.get(teamPath)).captainId, player.id);
    });
});

describe('seeding and the draw', () => {
    test('a seed set by hand shifts the others', async () => {
        const tournament = await createTournament(host, { names: ['A', 'B', 'C'] });
        const entrants = await tournament.listItems('/entrants');
        await tournament.patch(`/entrants/${entrants[2].id}`, { seed: 1 });
        assert.deepEqual(await listNames(tournament), ['C', 'A', 'B']);
    });

    test('seeding by level puts the strongest first and unknown levels last', async () => {
        const tournament = await createTournament(host, { hobby: 'Chess', names: ['Guest'] });
        for (const level of ['casual', 'advanced']) {
            await enterTournament(
                tournament,
                await createMember(server, { displayName: level, hobbies: [{ name: 'Chess', level }] }),
            );
        }
        await tournament.post('/seeding', { method: 'level' });
        assert.deepEqual(await listNames(tournament), ['advanced', 'casual', 'Guest']);
    });

    test('seeding by lot reorders the entrants and leaves the waitlist last', async () => {
        const names = generateNames(21);
        const tournament = await createTournament(host, { settings: { maxEntrants: 20 }, names });
        await tournament.post('/seeding', { method: 'lot' });
        const seededNames = await listNames(tournament);
        assert.notDeepEqual(seededNames, names);
        assert.equal(seededNames.at(-1), 'Side 21');
    });

    test('the draw needs two checked-in teams', async () => {
        const tournament = await createTournament(host, { names: generateNames(4) });
        await assert.rejects(tournament.post('/draw', { kind: 'knockout' }), { code: 'too_few_entrants' });
    });

    test('the draw leaves out those who did not check in', async () => {
        const tournament = await createTournament(host, { names: ['A', 'B', 'C'] });
        for (const entrant of (await tournament.listItems('/entrants')).slice(1)) {
            await tournament.patch(`/entrants/${entrant.id}`, { isCheckedIn: true });
        }
        await tournament.post('/draw', { kind: 'round_robin' });
        const matches = await tournament.listItems('/matches');
        assert.deepEqual(
            matches.flatMap((match) => match.sides.map((side) => side.label)),
            ['B', 'C'],
        );
    });

    test('a captain can check in only while check-in is open', async () => {
        const tournament = await createTournament(host);
        const team = await enterTournament(tournament, captain, 'Rovers');
        const checkIn = () => tournament.withMember(captain).patch(`/entrants/${team.id}`, { isCheckedIn: true });
        await assert.rejects(checkIn(), { status: 403 });
        await tournament.post('/check-in');
        assert.equal((await checkIn()).myEntrant.isCheckedIn, true);
    });

    test('checking a captain in at the event checks their team in', async () => {
        const tournament = await createTournament(host);
        await enterTournament(tournament, captain, 'Rovers');
        await host.put(`/events/${tournament.event.id}/attendees/${captain.id}/check-in`, { isCheckedIn: true });
        assert.equal((await tournament.get()).counts.checkedIn, 1);
    });

    test('a knockout takes no entries after the draw', async () => {
        const tournament = await createTournament(host, { names: generateNames(2) });
        await tournament.drawAllEntrants({ kind: 'knockout' });
        await assert.rejects(enterTournament(tournament, captain, 'Rovers'), { code: 'entries_closed' });
    });

    test('a draw without results can be undone and made again', async () => {
        const tournament = await createTournament(host, { names: generateNames(4) });
        await tournament.drawAllEntrants({ kind: 'knockout' });
        await tournament.delete('/draw');
        assert.equal((await tournament.post('/draw', { kind: 'round_robin' })).counts.unplayed, 6);
    });

    test('the planner works for an expected field before anyone has entered', async () => {
        const { formats } = await (await createTournament(host)).get('/plans', { entrantCount: 8 });
        assert.deepEqual(Object.fromEntries(formats.map(({ kind, plan }) => [kind, plan.matchCount])), {
            knockout: 7,
            groups: 15,
            round_robin: 28,
            swiss: 16,
            double_elimination: 14,
        });
    });
});

test("the national list holds the open national tournaments of the member's country, at any distance", async () => {
    const settings = { isNational: true };
    await createTournament(host, { title: 'Aberdeen', point: { lat: 57.15, lng: -2.09 }, settings });
    await createTournament(host, { title: 'Paris', point: { lat: 48.86, lng: 2.35 }, settings });
    await createTournament(host, { title: 'Invited only', visibility: 'invited', settings });
    const drawnTournament = await createTournament(host, { title: 'Drawn', names: generateNames(2), settings });
    await drawnTournament.drawAllEntrants({ kind: 'knockout' });

    const { items } = await stranger.get('/tournaments');
    assert.deepEqual(
        items.map((item) => item.title),
        ['Aberdeen'],
    );
});
