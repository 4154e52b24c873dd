import { drawInputSchema } from '@sevenish/core/tournaments/inputSchemas';
import { applyResult, resolveMatches } from '@sevenish/core/tournaments/progression';
import { createScoring } from '@sevenish/core/tournaments/scoring';
import { createDraw } from '../../src/tournaments/rules/draw.js';
import { pairSwissRound } from '../../src/tournaments/rules/swiss.js';

// Plays tournaments in memory with the pure rules. An entrant's id is its seed as text.

export const createScore = (home, away) => ({ scores: [[home, away]], shootout: null, forfeit: null });

export const createTimetable = ({ courtCount = 4, ...overrides } = {}) => ({
    venues: [{ id: 1, name: 'Main', courtCount }],
    days: [{ date: '2027-06-05', startTime: '09:00', endTime: '18:00' }],
    matchMinutes: 20,
    restMinutes: 0,
    ...overrides,
});

export const createSetup = (entrantCount, timetable = createTimetable()) => ({
    entrants: Array.from({ length: entrantCount }, (_, index) => ({ id: `${index + 1}`, seed: index + 1 })),
    scoring: createScoring('goals'),
    timetable,
    timeZone: 'UTC',
});

export const drawSetup = (setup, options) => ({ ...setup, ...createDraw(setup, drawInputSchema.parse(options)) });

export const drawEntrants = (entrantCount, options) => drawSetup(createSetup(entrantCount), options);

export const playMatch = (state, match, result) => ({ ...state, matches: applyResult(state, match.number, result) });

export const listReadyMatches = (state) => state.matches.filter((match) => match.status === 'ready');

export const getPairKey = (match) => [...match.entrantIds].sort().join('-');

const getSeededResult = ({ entrantIds: [home, away] }) =>
    Number(home) < Number(away) ? createScore(1, 0) : createScore(0, 1);

/** Plays until no match that satisfies `predicate` is ready. The better seed wins each. */
export function playBySeed(initialState, predicate = () => true) {
    let state = initialState;
    for (let match; (match = listReadyMatches(state).find(predicate));) {
        state = playMatch(state, match, getSeededResult(match));
    }
    return state;
}

/** Returns the state with one more Swiss round, or null if the round cannot be paired. */
export function addSwissRound(state, options) {
    const roundMatches = pairSwissRound(state, options);
    return (
        roundMatches && {
            ...state,
            matches: resolveMatches({ ...state, matches: [...state.matches, ...roundMatches] }),
        }
    );
}
