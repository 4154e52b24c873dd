import { getFutureTime } from '@sevenish/test/scenarios/events';
import { ALL_BUT_BLOCKED, CLUB_LEADER, CLUB_MEMBERS, NOBODY, PUBLIC, SCHOOL_MEMBERS, SIGNED_IN } from './audiences.js';
import { targetRecord } from './targetRecord.js';

const CAPTAIN_AND_HOST = { member: 200, staff: 403, leader: 200 };
const TOURNAMENT = '/events/:id/tournament';
const ENTRANT = `${TOURNAMENT}/entrants/:entrantId`;
const MATCH = `${TOURNAMENT}/matches/:number`;
const VIEW_PATHS = ['', '/entrants', '/matches', '/tables', '/bracket', '/history'];

export function buildTournamentRows({ people, openCup, drawnCup, swiss, schoolChess, publicChess }) {
    const userId = people.teammate.id;
    const { number, version, sides } = drawnCup.match;
    const { timetable, scoring } = openCup.settings;
    const targetEntrant = (body) => targetRecord(openCup, { params: { entrantId: openCup.entrant.id, userId }, body });
    const targetMatch = (request) => targetRecord(drawnCup, { ...request, params: { number } });
    const resultInput = { version, result: { scores: [[2, 1]] } };
    const slot = { startsAt: getFutureTime(3, 4), venueId: 1, court: 1 };
    return [
        ['GET /tournaments', SIGNED_IN],
        ['GET /results/:token', PUBLIC, { params: { token: publicChess.publicToken } }],
        ['GET /results/:token', PUBLIC, { params: { token: schoolChess.publicToken } }],
        ...VIEW_PATHS.flatMap((path) => [
            [`GET ${TOURNAMENT}${path}`, CLUB_MEMBERS, targetRecord(drawnCup)],
            [`GET ${TOURNAMENT}${path}`, SCHOOL_MEMBERS, targetRecord(schoolChess)],
            [`GET ${TOURNAMENT}${path}`, ALL_BUT_BLOCKED, targetRecord(publicChess)],
        ]),

        [`PATCH ${TOURNAMENT}`, CLUB_LEADER, targetRecord(openCup, { body: { maxEntrants: 16, scoring } })],
        [`PUT ${TOURNAMENT}/timetable`, CLUB_LEADER, targetRecord(drawnCup, { body: timetable })],
        [`GET ${TOURNAMENT}/attendees`, CLUB_LEADER, targetRecord(openCup)],
        [`PUT ${TOURNAMENT}/scorers/:userId`, CLUB_LEADER, targetRecord(openCup, { params: { userId } })],
        [`DELETE ${TOURNAMENT}/scorers/:userId`, CLUB_LEADER, targetRecord(openCup, { params: { userId } })],

        [
            `POST ${TOURNAMENT}/entrants`,
            { ...CLUB_MEMBERS, member: 409 },
            targetRecord(openCup, { body: { name: 'Dock United' } }),
        ],
        [`POST ${TOURNAMENT}/pasted-entrants`, CLUB_LEADER, targetRecord(openCup, { body: { names: ['Quay FC'] } })],
        [`POST ${TOURNAMENT}/seeding`, CLUB_LEADER, targetRecord(openCup, { body: { method: 'level' } })],
        [`POST ${TOURNAMENT}/check-in`, CLUB_LEADER, targetRecord(openCup)],
        [`GET ${ENTRANT}`, CLUB_MEMBERS, targetEntrant()],
        [`PATCH ${ENTRANT}`, CAPTAIN_AND_HOST, targetEntrant({ name: 'Harbour City' })],
        [`PATCH ${ENTRANT}`, CLUB_LEADER, targetEntrant({ seed: 1 })],
        [`POST ${ENTRANT}/withdraw`, NOBODY, targetRecord(drawnCup, { params: { entrantId: openCup.entrant.id } })],
        [`POST ${ENTRANT}/withdraw`, CAPTAIN_AND_HOST, targetEntrant()],
        [
            `POST ${ENTRANT}/reinstate`,
            CLUB_LEADER,
            targetRecord(drawnCup, { params: { entrantId: sides[0].entrant.id } }),
        ],
        [`POST ${ENTRANT}/invites`, CAPTAIN_AND_HOST, targetEntrant({ userIds: [userId] })],
        [`PUT ${ENTRANT}/players/:userId`, CLUB_LEADER, targetEntrant()],
        [`DELETE ${ENTRANT}/players/:userId`, CAPTAIN_AND_HOST, targetEntrant()],

        [`GET ${TOURNAMENT}/plans`, CLUB_LEADER, targetRecord(openCup)],
        [`POST ${TOURNAMENT}/draw`, CLUB_LEADER, targetRecord(openCup, { body: { kind: 'knockout' } })],
        [`DELETE ${TOURNAMENT}/draw`, CLUB_LEADER, targetRecord(drawnCup)],
        [`POST ${TOURNAMENT}/rounds`, CLUB_LEADER, targetRecord(swiss)],
        [`POST ${TOURNAMENT}/finish`, CLUB_LEADER, targetRecord(swiss)],
        [`POST ${TOURNAMENT}/close`, CLUB_LEADER, targetRecord(drawnCup)],
        [`POST ${TOURNAMENT}/reopen`, CLUB_LEADER, targetRecord(drawnCup)],
        [`POST ${TOURNAMENT}/delay`, CLUB_LEADER, targetRecord(drawnCup, { body: { minutes: 10 } })],

        [`GET ${MATCH}`, CLUB_MEMBERS, targetMatch()],
        [`POST ${MATCH}/result`, CLUB_LEADER, targetMatch({ body: resultInput })],
        [`POST ${MATCH}/result-preview`, CLUB_LEADER, targetMatch({ body: resultInput })],
        [`GET ${MATCH}/clashes`, CLUB_LEADER, targetMatch({ query: slot })],
        [`PUT ${MATCH}/slot`, CLUB_LEADER, targetMatch({ body: { ...slot, acceptsClashes: true } })],
    ];
}
