import { api } from './api';

const SCHEDULE_PAGE_SIZE = 40;

const getPath = (eventId, subpath = '') => `/events/${eventId}/tournament${subpath}`;
const getEntrantPath = (eventId, entrantId, subpath = '') => getPath(eventId, `/entrants/${entrantId}${subpath}`);
const getMatchPath = (eventId, number, subpath = '') => getPath(eventId, `/matches/${number}${subpath}`);

export const tournamentQueries = {
    national: { path: '/tournaments' },
    tournament: (eventId) => ({ path: getPath(eventId) }),
    entrants: (eventId) => ({ path: getPath(eventId, '/entrants') }),
    entrant: (eventId, entrantId) => ({ path: getEntrantPath(eventId, entrantId) }),
    attendees: (eventId, params) => ({ path: getPath(eventId, '/attendees'), params }),
    plans: (eventId, params) => ({ path: getPath(eventId, '/plans'), params }),
    tables: (eventId) => ({ path: getPath(eventId, '/tables') }),
    bracket: (eventId) => ({ path: getPath(eventId, '/bracket') }),
    matches: (eventId, params) => ({
        path: getPath(eventId, '/matches'),
        params: { limit: SCHEDULE_PAGE_SIZE, ...params },
    }),
    match: (eventId, number) => ({ path: getMatchPath(eventId, number) }),
    clashes: (eventId, number, slot) => ({ path: getMatchPath(eventId, number, '/clashes'), params: slot }),
    history: (eventId, params) => ({ path: getPath(eventId, '/history'), params }),
};

export const fetchTournament = (eventId) => api.get(getPath(eventId));

// Every write takes `(eventId, input)`, which is what useTournamentMutation passes.

export const changeSettings = (eventId, changes) => api.patch(getPath(eventId), changes);

export const saveTimetable = (eventId, timetable) => api.put(getPath(eventId, '/timetable'), timetable);

export const setScorer = (eventId, { userId, isScorer }) =>
    isScorer ? api.put(getPath(eventId, `/scorers/${userId}`), {}) : api.delete(getPath(eventId, `/scorers/${userId}`));

export const enterTournament = (eventId, entry) => api.post(getPath(eventId, '/entrants'), entry);

export const addPastedEntrants = (eventId, input) => api.post(getPath(eventId, '/pasted-entrants'), input);

export const seedEntrants = (eventId, method) => api.post(getPath(eventId, '/seeding'), { method });

export const openCheckIn = (eventId) => api.post(getPath(eventId, '/check-in'));

export const checkEveryoneIn = (eventId) => api.post(getPath(eventId, '/check-in'), { includesEveryone: true });

export const changeEntrant = (eventId, { entrantId, ...changes }) =>
    api.patch(getEntrantPath(eventId, entrantId), changes);

export const withdrawEntrant = (eventId, entrantId) => api.post(getEntrantPath(eventId, entrantId, '/withdraw'));

export const reinstateEntrant = (eventId, entrantId) => api.post(getEntrantPath(eventId, entrantId, '/reinstate'));

export const invitePlayers = (eventId, { entrantId, userIds }) =>
    api.post(getEntrantPath(eventId, entrantId, '/invites'), { userIds });

export const addPlayer = (eventId, { entrantId, userId }) =>
    api.put(getEntrantPath(eventId, entrantId, `/players/${userId}`), {});

export const removePlayer = (eventId, { entrantId, userId }) =>
    api.delete(getEntrantPath(eventId, entrantId, `/players/${userId}`));

export const makeDraw = (eventId, options) => api.post(getPath(eventId, '/draw'), options);

export const undoDraw = (eventId) => api.delete(getPath(eventId, '/draw'));

export const pairNextRound = (eventId, options) => api.post(getPath(eventId, '/rounds'), options);

export const finishSwiss = (eventId) => api.post(getPath(eventId, '/finish'));

export const closeResults = (eventId) => api.post(getPath(eventId, '/close'));

export const reopenResults = (eventId) => api.post(getPath(eventId, '/reopen'));

export const saveResult = (eventId, { number, ...input }) => api.post(getMatchPath(eventId, number, '/result'), input);

export const previewResult = (eventId, { number, ...input }) =>
    api.post(getMatchPath(eventId, number, '/result-preview'), input);

export const moveMatch = (eventId, { number, ...slot }) => api.put(getMatchPath(eventId, number, '/slot'), slot);

export const delayPlay = (eventId, delay) => api.post(getPath(eventId, '/delay'), delay);
