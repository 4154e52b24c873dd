import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { resolveMatches } from '@sevenish/core/tournaments/progression';
import { createRandom } from '@sevenish/dev/demo/random';
import { answerEvent } from '@sevenish/test/scenarios/events';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import {
    createDrawnTournament,
    createTournament,
    generateNames,
    saveScore,
} from '@sevenish/test/scenarios/tournaments';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { lockTournament } from '../../src/tournaments/access.js';
import { loadPlayState } from '../../src/tournaments/play/matchStore.js';

const server = await startSuiteServer();
const host = await createMember(server, { displayName: 'Hana Host' });
const [spectator, ...captains] = await createMembers(server, 5);

/** Match 1 is Side 1 v Side 4, match 2 is Side 2 v Side 3, and match 3 is the final. */
const createKnockout = () => createDrawnTournament(host, captains);

async function createPastedDraw(entrantCount, options) {
    const tournament = await createTournament(host, { names: generateNames(entrantCount) });
    await tournament.drawAllEntrants(options);
    return tournament;
}

const listSideLabels = (match) => match.sides.map((side) => side.label);

async function hasNotice(member, tournament, kind) {
    return (await listNotices(member, kind)).some((notice) => notice.path.includes(tournament.event.id));
}

describe('entering results', () => {
    test('a spectator can enter a result only as a scorer', async () => {
        const tournament = await createPastedDraw(4, { kind: 'knockout' });
        await answerEvent(spectator, tournament.event);
        await assert.rejects(saveScore(tournament.withMember(spectator), 1, [1, 0]), { status: 403 });
        await tournament.put(`/scorers/${spectator.id}`);
        assert.equal((await saveScore(tournament.withMember(spectator), 1, [1, 0])).status, 'played');
    });

    test('of two results saved at once, one is refused', async () => {
        const tournament = await createPastedDraw(4, { kind: 'round_robin' });
        const match = await tournament.get('/matches/1');
        const outcomes = await Promise.allSettled(
            [1, 2].map((goalCount) => tournament.saveResult(match, { scores: [[goalCount, 0]] })),
        );
        assert.deepEqual(
            outcomes.flatMap(({ reason }) => reason?.code ?? []),
            ['match_changed'],
        );
    });

    test("results stay open after the event's end until the host closes them", async () => {
        const tournament = await createPastedDraw(4, { kind: 'knockout' });
        server.clock.advanceBy(10 * DAY_MS);
        await saveScore(tournament, 1, [1, 0]);
        await tournament.post('/close');
        await assert.rejects(saveScore(tournament, 2, [1, 0]), { code: 'results_closed' });
    });

    test("rounds and the champion are posted to the event's thread", async () => {
        const tournament = await createPastedDraw(4, { kind: 'knockout' });
        await tournament.playMatches();
        const { items } = await host.get(`/threads/${tournament.event.threadId}/messages`);
        const bodies = items.sort((first, second) => first.seq - second.seq).map((message) => message.body);
        assert.deepEqual(bodies.slice(-3), [
            'Harbour Cup: the draw is out',
            'Harbour Cup: Semi-finals complete',
            '🏆 Side 1 won Harbour Cup',
        ]);
    });
});

describe("captains' reports", () => {
    const reportScore = (tournament, captainIndex, score) =>
        saveScore(tournament.withMember(captains[captainIndex]), 1, score);

    test('a report becomes the result when the other captain confirms it', async () => {
        const tournament = await createKnockout();
        await reportScore(tournament, 0, [2, 1]);
        assert.deepEqual((await reportScore(tournament, 3, [2, 1])).result.scores, [[2, 1]]);
    });

    test('a captain cannot confirm their own report', async () => {
        const tournament = await createKnockout();
        await reportScore(tournament, 0, [2, 1]);
        assert.equal((await reportScore(tournament, 0, [2, 1])).result, null);
    });

    test("a captain cannot report another team's match", async () => {
        await assert.rejects(reportScore(await createKnockout(), 1, [2, 1]), { status: 403 });
    });

    test('different reports go to the host, who settles them', async () => {
        const tournament = await createKnockout();
        await reportScore(tournament, 0, [2, 1]);
        await reportScore(tournament, 3, [1, 2]);
        assert.ok(await hasNotice(host, tournament, 'tournament.disputed'));
        await saveScore(tournament, 1, [2, 1]);
        assert.deepEqual(await tournament.listItems('/matches', { state: 'reported' }), []);
    });
});

describe('corrections', () => {
    async function playKnockout(semiFinalScore) {
        const tournament = await createPastedDraw(4, { kind: 'knockout' });
        await saveScore(tournament, 1, semiFinalScore);
        await tournament.playMatches();
        return tournament;
    }

    test('a semi-final corrected before the final puts the other team in it, and both are told', async () => {
        const tournament = await createKnockout();
        await saveScore(tournament, 1, [1, 2]);
        await saveScore(tournament, 1, [2, 1]);
        assert.deepEqual(listSideLabels(await tournament.get('/matches/3')), ['Side 1', 'Winner of match 2']);
        assert.ok(await hasNotice(captains[0], tournament, 'tournament.corrected'));
        assert.ok(await hasNotice(captains[3], tournament, 'tournament.corrected'));
    });

    test('after the final, the host first sees which results a correction would clear', async () => {
        const tournament = await playKnockout([1, 2]);
        const { version } = await tournament.get('/matches/1');
        const { items } = await tournament.post('/matches/1/result-preview', { version, result: { scores: [[2, 1]] } });
        assert.deepEqual(
            items.map((match) => match.label),
            ['Final'],
        );
        await assert.rejects(saveScore(tournament, 1, [2, 1]), { code: 'clears_results' });
    });

    test('a confirmed correction clears the final and the podium', async () => {
        const tournament = await playKnockout([1, 2]);
        await saveScore(tournament, 1, [2, 1], { clearedMatchNumbers: [3] });
        const { status, podium, counts } = await tournament.get();
        assert.deepEqual([status, podium, counts.unplayed], ['running', [], 1]);
    });

    test('2-1 corrected to 3-1 clears nothing', async () => {
        const tournament = await playKnockout([2, 1]);
        await saveScore(tournament, 1, [3, 1]);
        assert.equal((await tournament.get()).status, 'finished');
    });

    test('the history says who changed what', async () => {
        const tournament = await playKnockout([2, 1]);
        await saveScore(tournament, 1, [3, 1]);
        const entries = await tournament.listItems('/history', { matchNumber: 1, limit: 1 });
        assert.deepEqual(
            entries.map(({ actor, text }) => `${actor.displayName}: ${text}`),
            ['Hana Host: Corrected Side 1 v Side 4 from 2–1 to 3–1', 'Hana Host: Entered 2–1 for Side 1 v Side 4'],
        );
    });

    test('the scoring preset cannot change once a result is in', async () => {
        const tournament = await playKnockout([2, 1]);
        await assert.rejects(tournament.patch('', { scoring: { preset: 'sets', setsToWin: 2, tieBreaks: [] } }), {
            code: 'has_results',
        });
    });
});

describe('withdrawals', () => {
    async function withdrawAfterFirstMatch() {
        const tournament = await createPastedDraw(4, { kind: 'round_robin' });
        const { winnerId } = await saveScore(tournament, 1, [2, 0]);
        await tournament.post(`/entrants/${winnerId}/withdraw`);
        return { tournament, entrantId: winnerId };
    }

    test('a withdrawn team keeps its result and forfeits its other matches', async () => {
        const { tournament } = await withdrawAfterFirstMatch();
        const [table] = await tournament.listItems('/tables');
        const row = table.rows.find(({ isWithdrawn }) => isWithdrawn);
        assert.deepEqual([row.winCount, row.lossCount], [1, 2]);
    });

    test('reinstating a team reopens the matches that it forfeited', async () => {
        const { tournament, entrantId } = await withdrawAfterFirstMatch();
        assert.equal((await tournament.post(`/entrants/${entrantId}/reinstate`)).counts.unplayed, 5);
    });
});

describe('Swiss', () => {
    test('a round cannot be paired before the last one is complete', async () => {
        const tournament = await createPastedDraw(4, { kind: 'swiss' });
        await assert.rejects(tournament.post('/rounds'), { code: 'round_unfinished' });
    });

    test('the bye is listed with the pairings of its round', async () => {
        const tournament = await createPastedDraw(5, { kind: 'swiss' });
        const matches = await tournament.listItems('/matches', { state: 'unplayed' });
        assert.deepEqual(listSideLabels(matches.at(-1)), ['Side 5', 'Bye']);
    });

    test('a late entry plays in the next round instead of getting the bye', async () => {
        const tournament = await createPastedDraw(4, { kind: 'swiss' });
        await tournament.playMatches();
        await tournament.post('/pasted-entrants', { names: ['Latecomer'] });
        await tournament.post('/rounds');
        assert.ok((await tournament.listReadyMatches()).flatMap(listSideLabels).includes('Latecomer'));
    });

    /** The two entrants who remain have met. */
    async function createExhaustedSwiss() {
        const tournament = await createPastedDraw(4, { kind: 'swiss' });
        await tournament.playMatches();
        for (const { entrant } of (await tournament.get('/matches/2')).sides) {
            await tournament.post(`/entrants/${entrant.id}/withdraw`);
        }
        return tournament;
    }

    test('the host is told when no round without a rematch exists, and can allow one', async () => {
        const tournament = await createExhaustedSwiss();
        await assert.rejects(tournament.post('/rounds'), { code: 'rematch_needed' });
        assert.equal((await tournament.post('/rounds', { allowsRematches: true })).counts.swissRounds, 2);
    });

    test('the host can finish instead of allowing a rematch', async () => {
        const tournament = await createExhaustedSwiss();
        assert.equal((await tournament.post('/finish')).podium[0].entrant.name, 'Side 1');
    });
});

test('an unneeded second final is in neither the bracket nor the schedule', async () => {
    const tournament = await createPastedDraw(7, { kind: 'double_elimination' });
    await tournament.playMatches();
    assert.equal((await tournament.listItems('/bracket')).at(-1).label, 'Grand final');
    assert.equal((await tournament.listItems('/matches')).length, 12);
});

describe('a result saved from a partial state', () => {
    const RESULT_COUNT = 30;
    const WINS = [{ scores: [[1, 0]] }, { scores: [[0, 1]] }];
    const RESULTS = [...WINS, ...WINS, ...WINS, { scores: [], forfeit: 'both' }];

    const loadFullState = async ({ event }) =>
        loadPlayState(server.context, await lockTournament(server.context, event.id));

    /** Every third match is a played one, so that corrections are covered. */
    function pickMatch({ matches }, index, random) {
        const listMatches = (status) => matches.filter((match) => match.status === status);
        const isCorrection = index % 3 === 2 || listMatches('ready').length === 0;
        return random.pickOne(listMatches(isCorrection ? 'played' : 'ready'));
    }

    for (const options of [{ kind: 'double_elimination' }, { kind: 'groups', poolSize: 3, qualifierCount: 6 }]) {
        test(`matches the resolution of the whole ${options.kind} draw`, async () => {
            const random = createRandom(1);
            const tournament = await createPastedDraw(9, options);
            let state = await loadFullState(tournament);
            for (let index = 0; index < RESULT_COUNT; index += 1) {
                const clearedMatchNumbers = state.matches.map((match) => match.number);
                await tournament.saveResult(pickMatch(state, index, random), random.pickOne(RESULTS), {
                    clearedMatchNumbers,
                });
                state = await loadFullState(tournament);
                assert.deepEqual(state.matches, resolveMatches(state));
            }
        });
    }
});
