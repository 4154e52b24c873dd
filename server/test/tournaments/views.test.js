import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addHours } from '@sevenish/test/scenarios/events';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import {
    createDrawnTournament,
    createTournament,
    enterTournament,
    saveScore,
} from '@sevenish/test/scenarios/tournaments';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { runInTransaction } from '../../src/platform/database/transactions.js';
import { consumeQuota } from '../../src/platform/quotas.js';
import { runHooks } from '../../src/platform/registry.js';
import { PLANNED_MATCH_QUOTA } from '../../src/tournaments/play/planning.js';
import { findPublicTournament } from '../../src/tournaments/publicPage/publicResults.js';

const server = await startSuiteServer();
const [host, stranger, ...captains] = await createMembers(server, 6);
const minor = await createMember(server, { displayName: 'Ella Young', age: 15 });

describe('schedule', () => {
    const createRoundRobin = () => createDrawnTournament(host, captains, { kind: 'round_robin' });

    const listNumbers = async (tournament, params) =>
        (await tournament.listItems('/matches', params)).map((match) => match.number);

    const listStarts = async (tournament) => (await tournament.listItems('/matches')).map((match) => match.startsAt);

    test('it can be read by time, by court and by team', async () => {
        const tournament = await createRoundRobin();
        const entrants = await tournament.listItems('/entrants');
        assert.deepEqual(await listNumbers(tournament, { limit: 1 }), [1, 2, 3, 4, 5, 6]);
        assert.deepEqual(await listNumbers(tournament, { venueId: 1, court: 2 }), [2, 4, 6]);
        assert.deepEqual(await listNumbers(tournament, { entrantId: entrants[3].id }), [1, 3, 5]);
    });

    test("a player's next match is their first without a result", async () => {
        const tournament = await createRoundRobin();
        await saveScore(tournament, 1, [0, 0]);
        assert.equal((await tournament.withMember(captains[3]).get()).myNextMatch.number, 3);
    });

    test('moving a match shows its clashes with courts and teams', async () => {
        const tournament = await createRoundRobin();
        const { startsAt, venueId, court } = await tournament.get('/matches/1');
        const clashes = await tournament.listItems('/matches/3/clashes', { startsAt, venueId, court });
        assert.deepEqual(
            clashes.map((clash) => clash.message),
            ['Pitch 1 has match 1 then.', 'Side 2 would be in match 2 at the same time.'],
        );
    });

    test('a final moves before its semi-finals only if the host accepts the clash', async () => {
        const tournament = await createDrawnTournament(host, captains);
        const slot = { startsAt: addHours(tournament.event.startsAt, -1), venueId: 1, court: 1 };
        await assert.rejects(tournament.put('/matches/3/slot', slot), { code: 'has_clashes' });
        assert.equal(
            (await tournament.put('/matches/3/slot', { ...slot, acceptsClashes: true })).startsAt,
            slot.startsAt,
        );
    });

    test('running late shifts what is unplayed and tells the players', async () => {
        const tournament = await createRoundRobin();
        await saveScore(tournament, 1, [0, 0]);
        const [playedStart, ...unplayedStarts] = await listStarts(tournament);
        await tournament.post('/delay', { minutes: 30 });
        assert.deepEqual(await listStarts(tournament), [
            playedStart,
            ...unplayedStarts.map((start) => addHours(start, 0.5)),
        ]);
        assert.equal((await listNotices(captains[0], 'tournament.delayed')).length, 1);
    });

    test('losing a pitch after the draw schedules the unplayed matches on the other', async () => {
        const tournament = await createRoundRobin();
        await tournament.changeTimetable({ courtCount: 1 });
        assert.equal(new Set(await listStarts(tournament)).size, 6);
    });

    test('the matches move with the event', async () => {
        const tournament = await createRoundRobin();
        const { id, startsAt, endsAt } = tournament.event;
        await host.patch(`/events/${id}`, { startsAt: addHours(startsAt, 48), endsAt: addHours(endsAt, 48) });
        assert.equal((await listStarts(tournament))[0], addHours(startsAt, 48));
    });
});

describe('public page', () => {
    async function publishResults(tournament) {
        await tournament.drawAllEntrants({ kind: 'round_robin' });
        await tournament.playMatches();
        const { publicUrl } = await tournament.patch('', { hasPublicPage: true });
        return (await fetch(publicUrl)).text();
    }

    test('it is off by default', async () => {
        assert.equal((await (await createTournament(host)).get()).publicUrl, null);
    });

    test('its link stops working when the host switches it off', async () => {
        const tournament = await createTournament(host);
        const { publicUrl } = await tournament.patch('', { hasPublicPage: true });
        assert.equal((await fetch(publicUrl)).status, 200);
        await tournament.patch('', { hasPublicPage: false });
        assert.equal((await fetch(publicUrl)).status, 404);
    });

    test('a name that the host withholds leaves a cached page at once', async () => {
        const tournament = await createTournament(host, {
            names: ['Rovers', 'City'],
            settings: { hasPublicPage: true },
        });
        const { publicUrl } = await tournament.drawAllEntrants({ kind: 'knockout' });
        const fetchPageText = async () => (await fetch(publicUrl)).text();
        assert.match(await fetchPageText(), /Rovers/);
        const [rovers] = await tournament.listItems('/entrants');
        await tournament.patch(`/entrants/${rovers.id}`, { isNamePublic: false });
        assert.doesNotMatch(await fetchPageText(), /Rovers/);
    });

    test('simultaneous readers share one rendering', async () => {
        const { publicUrl } = await (await createTournament(host)).patch('', { hasPublicPage: true });
        const tournament = await findPublicTournament(server.context, publicUrl.split('/').at(-1));
        const { loadBodyHtml } = server.context.services.resultsPageCache;
        const [firstBody, secondBody] = await Promise.all([
            loadBodyHtml(tournament),
            loadBodyHtml({ ...tournament, title: 'Rendered again' }),
        ]);
        assert.equal(secondBody, firstBody);
    });

    test('it shows names as text', async () => {
        const page = await publishResults(await createTournament(host, { names: ['<b>Rovers</b>', 'City'] }));
        assert.match(page, /Rovers/);
        assert.doesNotMatch(page, /<b>/);
    });

    test('it names adults, but neither a minor nor a pasted player of unknown age', async () => {
        const tournament = await createTournament(host, { hobby: 'Chess', names: ['Pat Unknown'], minAge: 13 });
        await enterTournament(tournament, minor);
        await enterTournament(tournament, stranger);
        const page = await publishResults(tournament);
        assert.match(page, /Member 2/);
        assert.doesNotMatch(page, /Ella|Unknown/);
    });

    test("it withholds a team name that contains a minor player's name", async () => {
        const tournament = await createTournament(host, { names: ['City'], minAge: 13 });
        await enterTournament(tournament, minor, "ELLA'S Eleven");
        assert.doesNotMatch(await publishResults(tournament), /Eleven/);
    });
});

describe('names in the app', () => {
    const getFirstName = async (tournament) => (await tournament.listItems('/entrants'))[0].name;

    test('a minor is named to the host and not to a stranger', async () => {
        const tournament = await createTournament(host, { hobby: 'Chess', minAge: 13 });
        await enterTournament(tournament, minor);
        assert.equal(await getFirstName(tournament), 'Ella Young');
        assert.equal(await getFirstName(tournament.withMember(stranger)), 'Player 1');
    });

    async function requestDeletionAfterOneWin() {
        const member = await createMember(server);
        const tournament = await createTournament(host, { hobby: 'Chess' });
        await enterTournament(tournament, member);
        await tournament.post('/pasted-entrants', { names: ['B', 'C', 'D'] });
        await tournament.drawAllEntrants({ kind: 'round_robin' });
        await saveScore(tournament, 1, [1, 0]);
        const payload = { userId: member.id, successorIdsByGroupId: {} };
        await runInTransaction(server.context, (tx) => runHooks(tx, 'user.deletionRequested', payload));
        return { tournament, member };
    }

    test('a deletion request withdraws the member', async () => {
        const { tournament } = await requestDeletionAfterOneWin();
        assert.equal((await tournament.listItems('/entrants'))[0].status, 'withdrawn');
    });

    test("an erased member's results keep their figures", async () => {
        const { tournament, member } = await requestDeletionAfterOneWin();
        await server.context.db.deleteFrom('users').where('id', '=', member.id).execute();
        const { sides, result } = await tournament.get('/matches/1');
        assert.deepEqual([sides[0].label, result.scores], ['Deleted user', [[1, 0]]]);
    });
});

test('the table of an unplayed pool of odd size lists every entrant', async () => {
    const tournament = await createTournament(host, { names: ['Ash', 'Beech', 'Cedar', 'Elm', 'Fir'] });
    await tournament.drawAllEntrants({ kind: 'round_robin' });
    const [table] = await tournament.listItems('/tables');
    assert.equal(table.rows.length, 5);
});

for (const path of ['plans', 'tables', 'bracket']) {
    test(`GET /${path} has its own rate limit`, async () => {
        const { event } = await createTournament(host);
        const response = await host.fetchResponse(`/events/${event.id}/tournament/${path}`);
        assert.equal(response.headers.get('x-ratelimit-limit'), '180');
    });
}

test('the format comparison is charged by the size of the field', async () => {
    const organiser = await createMember(server);
    const tournament = await createTournament(organiser);
    await consumeQuota(server.context, PLANNED_MATCH_QUOTA, organiser.id, PLANNED_MATCH_QUOTA.limit - 10_000);
    await assert.rejects(tournament.get('/plans', { entrantCount: 512 }), { status: 429 });
    assert.equal((await tournament.get('/plans', { entrantCount: 24 })).entrantCount, 24);
});
