import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createEntrantSource, createMatch } from '@sevenish/core/tournaments/matches';
import { computePodium } from '@sevenish/core/tournaments/podium';
import { resolveMatches } from '@sevenish/core/tournaments/progression';
import { delayMatches } from '@sevenish/core/tournaments/rescheduling';
import { createForfeit } from '@sevenish/core/tournaments/scoring';
import { computeStandings } from '@sevenish/core/tournaments/standings';
import { scheduleMatches } from '@sevenish/core/tournaments/timetable';
import { planFormats } from '../../src/tournaments/rules/planner.js';
import {
    addSwissRound,
    createScore,
    createSetup,
    createTimetable,
    drawEntrants,
    drawSetup,
    getPairKey,
    listReadyMatches,
    playBySeed,
    playMatch,
} from './simulation.js';

const WEEKEND = [
    { date: '2027-06-05', startTime: '09:00', endTime: '12:00' },
    { date: '2027-06-06', startTime: '09:00', endTime: '12:00' },
];

const getPodiumIds = (state) => computePodium(state).map((entry) => entry.entrantId);

const isPoolMatch = (match) => match.stage === 'pool';

describe('knockout', () => {
    test('with 5 entrants, 4 v 5 and 2 v 3 can start at once', () => {
        assert.deepEqual(listReadyMatches(drawEntrants(5, { kind: 'knockout' })).map(getPairKey), ['4-5', '2-3']);
    });

    test('5 entrants play 4 matches', () => {
        assert.equal(drawEntrants(5, { kind: 'knockout' }).matches.length, 4);
    });

    test('a third-place match leaves one entrant third', () => {
        const state = playBySeed(drawEntrants(8, { kind: 'knockout', hasThirdPlaceMatch: true }));
        assert.deepEqual(getPodiumIds(state), ['1', '2', '3']);
    });

    test('after both sides miss a quarter-final, the next opponent gets a walkover and play finishes', () => {
        const drawn = drawEntrants(8, { kind: 'knockout' });
        const state = playBySeed(playMatch(drawn, drawn.matches[0], createForfeit('both')));
        assert.equal(state.matches.find((match) => match.status === 'walkover').winnerId, '4');
        assert.deepEqual(getPodiumIds(state), ['2', '4', '3']);
    });
});

describe('double elimination of 7', () => {
    const drawn = drawEntrants(7, { kind: 'double_elimination' });

    test('a loser who faces a bye moves on without input', () => {
        const state = playBySeed(drawn, (match) => getPairKey(match) === '4-5');
        const nextMatch = state.matches.find((match) => match.stage === 'losers' && match.entrantIds.includes('5'));
        assert.equal(nextMatch.round, 2);
    });

    test('the second final is unneeded after the unbeaten side wins the first', () => {
        const state = playBySeed(drawn);
        assert.equal(state.matches.at(-1).status, 'unneeded');
        assert.deepEqual(getPodiumIds(state), ['1', '2', '3']);
    });

    test('the second final is played after the unbeaten side loses the first', () => {
        const state = playBySeed(drawn, (match) => match.stage !== 'grand_final');
        assert.equal(playMatch(state, state.matches.at(-2), createScore(0, 1)).matches.at(-1).status, 'ready');
    });
});

describe('pools', () => {
    test('two legs give each pair a home match and an away match', () => {
        const { matches } = drawEntrants(5, { kind: 'round_robin', legCount: 2 });
        assert.equal(new Set(matches.map((match) => match.entrantIds.join())).size, 20);
    });

    test('a round robin of 65 has two pools and a final', () => {
        const { format } = drawEntrants(65, { kind: 'round_robin' });
        assert.deepEqual([format.poolCount, format.qualifierCount], [2, 2]);
    });

    test('6 groups of 4 send the top two and the four best thirds to the knockout', () => {
        const state = playBySeed(drawEntrants(24, { kind: 'groups' }), isPoolMatch);
        const seeds = listReadyMatches(state).flatMap((match) => match.entrantIds.map(Number));
        assert.deepEqual([seeds.length, Math.max(...seeds)], [16, 16]);
    });

    test('an entrant who withdrew during the pools does not qualify', () => {
        const state = playBySeed(drawEntrants(8, { kind: 'groups' }), isPoolMatch);
        const entrants = state.entrants.with(0, {
            ...state.entrants[0],
            status: 'withdrawn',
            withdrewDuringPools: true,
        });
        const semiFinals = listReadyMatches({ matches: resolveMatches({ ...state, entrants }) });
        assert.deepEqual(semiFinals.flatMap((match) => match.entrantIds).sort(), ['2', '3', '4', '5']);
    });
});

describe('timetable', () => {
    const scheduleDraw = (setup, options) => scheduleMatches(drawSetup(setup, options).matches, setup);

    test('a round robin of 5 on one pitch has each pair once and no team twice in a row', () => {
        const matches = scheduleDraw(createSetup(5, createTimetable({ courtCount: 1 })), { kind: 'round_robin' });
        matches.sort((first, second) => first.startsAt - second.startsAt);
        const consecutiveMatches = matches.filter((match, index) =>
            match.entrantIds.some((id) => matches[index - 1]?.entrantIds.includes(id)),
        );
        assert.deepEqual([matches.length, new Set(matches.map(getPairKey)).size], [10, 10]);
        assert.deepEqual(consecutiveMatches, []);
    });

    test('6 groups of 4 on 4 pitches play 36 matches in 9 slots with no team or pitch doubled', () => {
        const matches = scheduleDraw(createSetup(24), { kind: 'groups' }).filter(isPoolMatch);
        const countDistinct = (getKeys) => new Set(matches.flatMap(getKeys)).size;
        assert.equal(
            countDistinct((match) => match.startsAt.getTime()),
            9,
        );
        assert.equal(
            countDistinct((match) => `${match.startsAt} ${match.court}`),
            36,
        );
        assert.equal(
            countDistinct((match) => match.entrantIds.map((id) => `${match.startsAt} ${id}`)),
            72,
        );
    });

    test('regional pools play at their own venues and feed finals at the main venue on the next day', () => {
        const venues = ['Main', 'North', 'South'].map((name, index) => ({ id: index + 1, name, courtCount: 2 }));
        const setup = createSetup(8, createTimetable({ venues, days: WEEKEND }));
        const entrants = setup.entrants.map((entrant) => ({ ...entrant, venueId: entrant.seed <= 4 ? 2 : 3 }));
        const matches = scheduleDraw({ ...setup, entrants }, { kind: 'groups' });
        const summaries = matches.map((match) => `${match.stage} ${match.venueId} ${match.startsAt.getUTCDate()}`);
        assert.deepEqual([...new Set(summaries)], ['pool 2 5', 'pool 3 5', 'knockout 1 6']);
    });

    test("a delay leaves the next day's matches alone", () => {
        const setup = createSetup(24, createTimetable({ days: WEEKEND }));
        const delayedMatches = delayMatches(scheduleDraw(setup, { kind: 'groups' }), { minutes: 30 }, setup);
        assert.deepEqual([delayedMatches.length, delayedMatches.every(isPoolMatch)], [36, true]);
    });

    const planWeekend = (kind) => {
        const setup = createSetup(24, createTimetable({ days: WEEKEND }));
        return planFormats(setup, { poolSize: 4, legCount: 1 }).find((format) => format.kind === kind).plan;
    };

    test('the planner gives the finish and the games each of a format that fits', () => {
        const { endsAt, minGameCount, maxGameCount, overrunMinutes } = planWeekend('groups');
        assert.deepEqual(
            [endsAt, minGameCount, maxGameCount, overrunMinutes],
            [new Date('2027-06-06T10:40Z'), 3, 7, 0],
        );
    });

    test('the planner gives the overrun of a format that does not fit', () => {
        assert.equal(planWeekend('round_robin').overrunMinutes, (276 / 4) * 20 - 360);
    });
});

describe('Swiss', () => {
    /** `rounds` holds text such as "1-2 3-4". */
    function playPairings(entrantCount, rounds) {
        const fixtures = rounds.flatMap((text, index) =>
            text.split(' ').map((pair) => ({ round: index + 1, sources: pair.split('-').map(createEntrantSource) })),
        );
        const matches = fixtures.map((fixture, index) =>
            createMatch({ ...fixture, stage: 'swiss', number: index + 1 }),
        );
        const setup = createSetup(entrantCount);
        return playBySeed({ ...setup, matches: resolveMatches({ ...setup, matches }) });
    }

    function playRounds(entrantCount, roundCount) {
        let state = playBySeed(drawEntrants(entrantCount, { kind: 'swiss', roundCount }));
        for (let round = 2; round <= roundCount; round += 1) {
            state = playBySeed(addSwissRound(state));
        }
        return state;
    }

    const EXHAUSTED_ROUNDS = ['1-4 2-5 3-6', '1-5 2-6 3-4', '1-6 2-4 3-5'];

    test('round 1 pairs the top half with the bottom half in alternating colours', () => {
        const pairs = drawEntrants(6, { kind: 'swiss' }).matches.map((match) => match.entrantIds.join('-'));
        assert.deepEqual(pairs, ['1-4', '5-2', '3-6']);
    });

    test('after 1-2, 3-4, 1-3 and 2-4, round 3 is 1-4 and 2-3', () => {
        const state = addSwissRound(playPairings(4, ['1-2 3-4', '1-3 2-4']));
        assert.deepEqual(listReadyMatches(state).map(getPairKey), ['1-4', '2-3']);
    });

    test('7 players over 3 rounds give the bye to three different players', () => {
        const byes = playRounds(7, 3).matches.filter((match) => match.status === 'walkover');
        assert.equal(new Set(byes.map((match) => match.winnerId)).size, 3);
    });

    test('a bye is scored as a win', () => {
        const row = computeStandings(playRounds(7, 1)).find(({ entrantId }) => entrantId === '7');
        assert.deepEqual([row.winCount, row.points], [1, 3]);
    });

    test('no round is paired when every pairing needs a rematch', () => {
        assert.equal(addSwissRound(playPairings(6, EXHAUSTED_ROUNDS)), null);
    });

    test('allowing rematches uses as few as possible', () => {
        const { matches } = addSwissRound(playPairings(6, EXHAUSTED_ROUNDS), { allowsRematches: true });
        assert.equal(matches.length - new Set(matches.map(getPairKey)).size, 1);
    });

    test('a field of 129 plays 5 rounds without a rematch', () => {
        const { matches } = playRounds(129, 5);
        assert.equal(new Set(matches.map(getPairKey)).size, 5 * 65);
    });
});
