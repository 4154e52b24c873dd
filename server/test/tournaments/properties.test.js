import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupItems, sumValues } from '@sevenish/core/common/collections';
import { addDays } from '@sevenish/core/time/calendarDate';
import { FORMAT_LABELS } from '@sevenish/core/tournaments/labels';
import { isBracketMatch, isUnplayed } from '@sevenish/core/tournaments/matches';
import { computePodium } from '@sevenish/core/tournaments/podium';
import { listClearedMatches, resolveMatches } from '@sevenish/core/tournaments/progression';
import { createForfeit } from '@sevenish/core/tournaments/scoring';
import { scheduleMatches } from '@sevenish/core/tournaments/timetable';
import fc from 'fast-check';
import {
    addSwissRound,
    createScore,
    createSetup,
    createTimetable,
    drawEntrants,
    drawSetup,
    getPairKey,
    listReadyMatches,
    playMatch,
} from './simulation.js';

const MAX_CORRECTION_COUNT = 4;

const optionsArbitrary = fc.record({
    hasThirdPlaceMatch: fc.boolean(),
    legCount: fc.constantFrom(1, 2),
    poolSize: fc.integer({ min: 3, max: 8 }),
    qualifierCount: fc.option(fc.integer({ min: 2, max: 32 }), { nil: undefined }),
});

/** Checks `predicate(entrantCount, options, pickItem)` for every field from 2 to 64, each with a fixed seed. */
function checkEveryFieldSize(predicate) {
    for (let entrantCount = 2; entrantCount <= 64; entrantCount += 1) {
        const property = fc.property(optionsArbitrary, fc.infiniteStream(fc.noBias(fc.nat())), (options, numbers) => {
            predicate(entrantCount, options, (items) => items[numbers.next().value % items.length]);
        });
        fc.assert(property, { seed: entrantCount, numRuns: 1, endOnFailure: true });
    }
}

const WINS = [createScore(2, 0), createScore(1, 0), createScore(0, 1), createScore(1, 3)];
const PLAYED_RESULTS = [...WINS, createScore(1, 1)];
const FORFEITS = ['home', 'away', 'both'].map(createForfeit);

const listPossibleResults = (match) => [
    ...WINS,
    ...WINS,
    ...FORFEITS,
    ...(isBracketMatch(match) ? WINS : PLAYED_RESULTS),
];

function playReadyMatches(state, getResult) {
    const matches = state.matches.map((match) =>
        match.status === 'ready' ? { ...match, result: getResult(match) } : match,
    );
    return { ...state, matches: resolveMatches({ ...state, matches }) };
}

function correctRandomResult(state, pickItem) {
    const match = pickItem(state.matches.filter(({ status }) => status === 'played'));
    return { match, correctedState: playMatch(state, match, pickItem([null, ...listPossibleResults(match)])) };
}

/** Plays to the end with forfeits, and with corrections along the way. */
function playTournament(initialState, pickItem) {
    let state = initialState;
    let correctionCount = 0;
    while (computePodium(state) === null) {
        if (listReadyMatches(state).length === 0) {
            assert.equal(state.format.kind, 'swiss', 'expected a ready match in an unfinished tournament');
            state = addSwissRound(state, { allowsRematches: true });
        }
        state = playReadyMatches(state, (match) => pickItem(listPossibleResults(match)));
        if (correctionCount < MAX_CORRECTION_COUNT && pickItem([true, false])) {
            state = correctRandomResult(state, pickItem).correctedState;
            correctionCount += 1;
        }
    }
    return state;
}

const countBracketLosses = ({ matches }, entrantId) =>
    matches.filter(
        (match) => isBracketMatch(match) && match.entrantIds.includes(entrantId) && match.winnerId !== entrantId,
    ).length;

for (const kind of Object.keys(FORMAT_LABELS)) {
    test(`${kind} ends with nobody twice in a round or on the podium`, () => {
        checkEveryFieldSize((entrantCount, options, pickItem) => {
            const state = playTournament(drawEntrants(entrantCount, { ...options, kind }), pickItem);
            const appearances = [
                ...state.matches.flatMap(({ stage, round, entrantIds }) =>
                    entrantIds.filter(Boolean).map((id) => `${stage} ${round} ${id}`),
                ),
                ...computePodium(state).map(({ entrantId }) => `podium ${entrantId}`),
            ];
            assert.equal(new Set(appearances).size, appearances.length);
        });
    });

    test(`${kind} is scheduled with no court doubled and with rest after earlier matches and feeders`, () => {
        checkEveryFieldSize((entrantCount, options, pickItem) => {
            const timetable = createTimetable({
                courtCount: pickItem([1, 2, 3, 8, 40]),
                restMinutes: pickItem([0, 5, 45]),
                days: [0, 1, 2].map((offset) => ({
                    date: addDays('2027-06-05', offset),
                    startTime: '09:00',
                    endTime: '13:10',
                })),
            });
            const state = drawSetup(createSetup(entrantCount, timetable), { ...options, kind });
            assertValidSchedule(scheduleMatches(state.matches, state), timetable);
        });
    });
}

function assertValidSchedule(matches, { matchMinutes, restMinutes }) {
    const lastStartsByKey = new Map();
    const assertGap = (match, earlierStart, minutes) =>
        assert.ok(match.startsAt - (earlierStart ?? 0) >= minutes * 60_000, `match ${match.number} starts too early`);

    for (const match of matches.filter(isUnplayed).sort((first, second) => first.startsAt - second.startsAt)) {
        assertGap(match, lastStartsByKey.get(`court ${match.court}`), matchMinutes);
        lastStartsByKey.set(`court ${match.court}`, match.startsAt);
        for (const { entrantId, matchNumber } of match.sources) {
            const earlierStart = matchNumber
                ? matches[matchNumber - 1].startsAt
                : lastStartsByKey.get(entrantId ?? 'pool');
            assertGap(match, earlierStart, matchMinutes + restMinutes);
        }
        [...match.entrantIds, match.stage].forEach((key) => lastStartsByKey.set(key, match.startsAt));
    }
}

for (const kind of ['knockout', 'groups']) {
    test(`${kind} leaves only its champion unbeaten in the bracket`, () => {
        checkEveryFieldSize((entrantCount, options, pickItem) => {
            const state = playTournament(drawEntrants(entrantCount, { ...options, kind }), pickItem);
            const entrantIds = new Set(state.matches.filter(isBracketMatch).flatMap((match) => match.entrantIds));
            const unbeatenIds = [...entrantIds].filter((id) => id && countBracketLosses(state, id) === 0);
            const champions = computePodium(state).filter(({ rank }) => rank === 1);
            assert.deepEqual(
                unbeatenIds,
                champions.map(({ entrantId }) => entrantId),
            );
        });
    });
}

test('double elimination removes everyone but its finalists after exactly two losses', () => {
    checkEveryFieldSize((entrantCount, options, pickItem) => {
        const state = playTournament(drawEntrants(entrantCount, { kind: 'double_elimination' }), pickItem);
        // A double forfeit eliminates both sides at once.
        const doubleForfeits = state.matches.filter((match) => match.result?.forfeit === 'both');
        const exemptIds = [state.matches.at(-2), ...doubleForfeits].flatMap((match) => match.entrantIds);
        for (const { id } of state.entrants.filter((entrant) => !exemptIds.includes(entrant.id))) {
            assert.equal(countBracketLosses(state, id), 2);
        }
    });
});

for (const kind of ['knockout', 'groups', 'double_elimination']) {
    test(`a correction in ${kind} clears exactly the results whose sides change`, () => {
        checkEveryFieldSize((entrantCount, options, pickItem) => {
            const state = playTournament(drawEntrants(entrantCount, { ...options, kind }), pickItem);
            const { match, correctedState } = correctRandomResult(state, pickItem);
            const expectedMatches = state.matches.filter(
                ({ result, entrantIds }, index) =>
                    result && entrantIds.join() !== correctedState.matches[index].entrantIds.join(),
            );
            const clearedMatches = listClearedMatches(state.matches, correctedState.matches);
            assert.deepEqual(
                clearedMatches.filter((cleared) => cleared !== match),
                expectedMatches,
            );
        });
    });
}

test('the first knockout round has a group rematch only where one group fills over half of it', () => {
    checkEveryFieldSize((entrantCount, options, pickItem) => {
        const state = playReadyMatches(drawEntrants(entrantCount, { ...options, kind: 'groups' }), () =>
            pickItem(PLAYED_RESULTS),
        );
        const getPoolIndex = (id) => state.matches.find((match) => match.entrantIds.includes(id)).poolIndex;
        const pairs = state.matches
            .filter((match) => match.stage === 'knockout' && match.round === 1)
            .map((match) => match.entrantIds.map(getPoolIndex));
        const sideCounts = [...groupItems(pairs.flat(), (poolIndex) => poolIndex).values()].map(
            (sides) => sides.length,
        );
        const unavoidableCount = Math.max(0, Math.max(...sideCounts) - pairs.length);
        assert.equal(pairs.filter(([home, away]) => home === away).length, unavoidableCount);
    });
});

/** Plays the default number of rounds, or until a round would need a rematch. */
function playSwiss(entrantCount, pickItem) {
    let state = null;
    let pairedState = drawEntrants(entrantCount, { kind: 'swiss' });
    while (pairedState) {
        state = playReadyMatches(pairedState, () => pickItem(PLAYED_RESULTS));
        pairedState = computePodium(state) ? null : addSwissRound(state);
    }
    return state;
}

test('Swiss repeats no pairing and no bye', () => {
    checkEveryFieldSize((entrantCount, options, pickItem) => {
        const { matches } = playSwiss(entrantCount, pickItem);
        assert.equal(new Set(matches.map(getPairKey)).size, matches.length);
    });
});

test("Swiss keeps every player's whites and blacks within two of each other", () => {
    checkEveryFieldSize((entrantCount, options, pickItem) => {
        const { entrants, matches } = playSwiss(entrantCount, pickItem);
        for (const { id } of entrants) {
            const games = matches.filter((match) => match.status === 'played' && match.entrantIds.includes(id));
            assert.ok(Math.abs(sumValues(games, (game) => (game.entrantIds[0] === id ? 1 : -1))) <= 2);
        }
    });
});
