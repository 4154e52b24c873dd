import { CLUB_LEADER, CLUB_MEMBERS, CLUB_ORGANISERS, PUBLIC, SCHOOL_MEMBERS, SIGNED_IN } from './audiences.js';
import { targetRecord } from './targetRecord.js';

export function buildGroupRows({ people, club, school, publicGroup, invite }) {
    const { teammate, applicant, friend, staff, leader } = people;
    const targetMember = (person) => targetRecord(club, { params: { userId: person.id } });
    const inviteTarget = { targetKind: 'group', targetId: club.id };
    const inviteRequest = { params: { code: invite.code } };
    return [
        ['GET /map', SIGNED_IN, { query: club.point }],
        ['GET /groups', SIGNED_IN],
        ['GET /groups/nearby', SIGNED_IN],
        ['POST /groups', SIGNED_IN, { body: publicGroup }],
        ['GET /groups/:id', SIGNED_IN, targetRecord(club)],
        ['GET /groups/:id', SIGNED_IN, targetRecord(school)],
        ['GET /groups/:id', SIGNED_IN, targetRecord(publicGroup)],
        ['PATCH /groups/:id', CLUB_LEADER, targetRecord(club, { body: { name: 'Dock Tennis', point: club.point } })],
        ['POST /groups/:id/join', SIGNED_IN, targetRecord(club)],
        ['POST /groups/:id/leave', { leader: 409, others: 200 }, targetRecord(club)],
        ['POST /groups/:id/close', CLUB_LEADER, targetRecord(club)],
        ['SOCKET resource.watch', SIGNED_IN, { body: { resource: 'groups', id: club.id } }],
        ['SOCKET resource.unwatch', SIGNED_IN, { body: { resource: 'groups', id: club.id } }],

        ['GET /groups/:id/members', CLUB_MEMBERS, targetRecord(club)],
        ['GET /groups/:id/members', CLUB_ORGANISERS, targetRecord(club, { query: { status: 'requested' } })],
        ['GET /groups/:id/members', SCHOOL_MEMBERS, targetRecord(school)],
        ['GET /groups/:id/members', SIGNED_IN, targetRecord(publicGroup)],
        ['POST /groups/:id/members/:userId/approve', CLUB_ORGANISERS, targetMember(applicant)],
        ['POST /groups/:id/members/:userId/decline', CLUB_ORGANISERS, targetMember(applicant)],
        ['POST /groups/:id/members/:userId/remove', CLUB_ORGANISERS, targetMember(teammate)],
        ['POST /groups/:id/members/:userId/remove', CLUB_LEADER, targetMember(staff)],
        ['POST /groups/:id/members/:userId/ban', CLUB_ORGANISERS, targetMember(teammate)],
        ['POST /groups/:id/members/:userId/ban', { ...CLUB_LEADER, leader: 403 }, targetMember(leader)],
        ['POST /groups/:id/members/:userId/unban', CLUB_LEADER, targetMember(teammate)],
        ['POST /groups/:id/members/:userId/uninvite', CLUB_ORGANISERS, targetMember(friend)],
        ['POST /groups/:id/members/:userId/promote', CLUB_LEADER, targetMember(teammate)],
        ['POST /groups/:id/members/:userId/demote', CLUB_LEADER, targetMember(staff)],
        ['POST /groups/:id/members/:userId/make-leader', CLUB_LEADER, targetMember(teammate)],

        ['POST /groups/:id/invites', CLUB_ORGANISERS, targetRecord(club, { body: { userIds: [friend.id] } })],
        ['GET /groups/:id/link', CLUB_ORGANISERS, targetRecord(club)],
        ['PUT /groups/:id/link', CLUB_ORGANISERS, targetRecord(club, { body: { isEnabled: true } })],
        ['POST /invites', CLUB_ORGANISERS, { body: inviteTarget }],
        ['POST /invites/emails', CLUB_ORGANISERS, { body: { ...inviteTarget, addresses: 'guest@test.example' } }],
        ['GET /invites/:code', SIGNED_IN, inviteRequest],
        ['GET /invites/:code/preview', PUBLIC, inviteRequest],
        ['POST /invites/:code/accept', SIGNED_IN, inviteRequest],
        ['GET /i/:code', PUBLIC, inviteRequest],
        ['GET /fonts/hobby-icons.ttf', PUBLIC],
    ];
}
