import { buildEventInput } from '@sevenish/test/scenarios/events';
import {
    ALL_BUT_BLOCKED,
    CLUB_LEADER,
    CLUB_MEMBERS,
    PUBLIC,
    SCHOOL_MEMBERS,
    SCHOOL_ORGANISERS,
    SIGNED_IN,
} from './audiences.js';
import { targetRecord } from './targetRecord.js';

const PUBLIC_EVENT_HOST = { blocked: 404, leader: 200, others: 403 };

export function buildEventRows({ people, club, school, match, pastMatch, lesson, publicEvent, calendarFeed }) {
    const { teammate, friend, suspended } = people;
    const targetPlayer = (body) => targetRecord(match, { params: { userId: teammate.id }, body });
    const scores = pastMatch.teams.map((team) => ({ teamId: team.id, score: 1 }));
    const seriesInput = buildEventInput({
        groupId: club.id,
        format: 'team_match',
        teams: match.teams,
        frequency: 'monthly',
    });
    return [
        ['POST /events', SIGNED_IN, { body: buildEventInput() }],
        ['POST /events', CLUB_MEMBERS, { body: seriesInput }],
        ['POST /events', SCHOOL_ORGANISERS, { body: buildEventInput({ groupId: school.id }) }],
        ['GET /events/:id', CLUB_MEMBERS, targetRecord(match)],
        ['GET /events/:id', SCHOOL_MEMBERS, targetRecord(lesson)],
        ['GET /events/:id', ALL_BUT_BLOCKED, targetRecord(publicEvent)],
        ['PATCH /events/:id', CLUB_LEADER, targetRecord(match, { body: { point: match.point, teams: match.teams } })],
        ['POST /events/:id/cancel', CLUB_LEADER, targetRecord(match)],
        // A former member keeps the events that they went to.
        ['POST /events/:id/repeat', { ...CLUB_LEADER, removed: 403 }, targetRecord(pastMatch)],
        ['POST /events/:id/invitees', CLUB_LEADER, targetRecord(match, { body: { userIds: [friend.id] } })],
        [
            'POST /events/:id/invitees',
            { ...CLUB_LEADER, leader: 422 },
            targetRecord(match, { body: { userIds: [suspended.id] } }),
        ],
        ['POST /invites', CLUB_LEADER, { body: { targetKind: 'event', targetId: match.id } }],
        ['SOCKET resource.watch', CLUB_MEMBERS, { body: { resource: 'events', id: match.id } }],

        ['POST /events/:id/rsvp', CLUB_MEMBERS, targetRecord(match, { body: { answer: 'going' } })],
        ['POST /events/:id/rsvp', ALL_BUT_BLOCKED, targetRecord(publicEvent, { body: { answer: 'going' } })],
        ['GET /events/:id/attendees', CLUB_MEMBERS, targetRecord(match)],
        ['GET /events/:id/attendees', CLUB_LEADER, targetRecord(match, { query: { answer: 'none' } })],
        ['GET /events/:id/attendees', SCHOOL_MEMBERS, targetRecord(lesson)],
        ['GET /events/:id/attendees', ALL_BUT_BLOCKED, targetRecord(publicEvent)],
        ['PUT /events/:id/attendees/:userId/check-in', CLUB_LEADER, targetPlayer({ isCheckedIn: true })],
        ['POST /events/:id/attendees/:userId/remove', CLUB_LEADER, targetPlayer()],
        ['POST /events/:id/attendees/:userId/walk-in', { ...CLUB_LEADER, leader: 409 }, targetPlayer()],
        ['POST /event-threads/:id/leave', { member: 200, leader: 409 }, { params: { id: publicEvent.threadId } }],
        ['POST /events/:id/nudge', CLUB_LEADER, targetRecord(match)],
        ['POST /events/:id/offers', PUBLIC_EVENT_HOST, targetRecord(publicEvent)],
        ['GET /events/:id/bond-suggestions', { ...CLUB_MEMBERS, removed: 200 }, targetRecord(pastMatch)],

        ['GET /events/:id/players', CLUB_MEMBERS, targetRecord(match)],
        ['PUT /events/:id/players/:userId/team', CLUB_LEADER, targetPlayer({ teamId: match.teams[0].id })],
        ['POST /events/:id/balance', CLUB_LEADER, targetRecord(match)],
        ['PUT /events/:id/result', { ...CLUB_LEADER, removed: 403 }, targetRecord(pastMatch, { body: { scores } })],

        ['GET /plans', SIGNED_IN],
        ['GET /plans/next', SIGNED_IN],
        ['GET /groups/:id/events', SIGNED_IN, targetRecord(school)],
        ['GET /offer-subscription', SIGNED_IN],
        ['PUT /offer-subscription', SIGNED_IN, { body: { isSubscribed: true } }],
        ['GET /events/:id/calendar.ics', CLUB_MEMBERS, targetRecord(match)],
        ['GET /calendar/:token/plans.ics', PUBLIC, { params: { token: calendarFeed.url.split('/').at(-2) } }],
        ['GET /calendar-feed', SIGNED_IN],
        ['POST /calendar-feed', SIGNED_IN],
        ['DELETE /calendar-feed', SIGNED_IN],
    ];
}
