import { LEADER_ONLY, PUBLIC, SIGNED_IN } from './audiences.js';
import { targetRecord } from './targetRecord.js';

const MODERATOR_ONLY = { moderator: 200, others: 403 };

const buildReport = (targetKind, target) => ({ body: { targetKind, targetId: target.id, reason: 'harassment' } });

export const buildModerationRows = ({ people, bond, report, message, club, match, staffDocument }) => [
    // Nobody reports their own content. A former member can report a message from before their removal.
    ['POST /reports', { removed: 200, member: 422, staff: 200, leader: 200 }, buildReport('message', message)],
    ['POST /reports', { leader: 422, others: 200 }, buildReport('user', people.leader)],
    ['POST /reports', { leader: 422, others: 200 }, buildReport('group', club)],
    ['POST /reports', { member: 200, staff: 200, leader: 422 }, buildReport('event', match)],
    ['POST /reports', { staff: 200, leader: 422 }, buildReport('document', staffDocument)],
    ['GET /reports/preview', SIGNED_IN, { query: { targetKind: 'user', targetId: people.teammate.id } }],
    ['GET /reports/past-contacts', SIGNED_IN],
    ['GET /plans/first-meeting', LEADER_ONLY, { query: { threadId: bond.threadId } }],
    ['GET /legal/:page', PUBLIC, { params: { page: 'contact' } }],

    ['GET /moderation/status', SIGNED_IN],
    ['GET /moderation/reports', MODERATOR_ONLY],
    ['GET /moderation/reports', MODERATOR_ONLY, { query: { status: 'closed' } }],
    ['GET /moderation/reports/:id', MODERATOR_ONLY, targetRecord(report)],
    ['GET /moderation/reports/:id/conversation', MODERATOR_ONLY, targetRecord(report)],
    [
        'POST /moderation/reports/:id/decision',
        MODERATOR_ONLY,
        targetRecord(report, { body: { actions: ['remove_content'] } }),
    ],
    ['GET /moderation/suspensions', MODERATOR_ONLY],
    [
        'DELETE /moderation/suspensions/:kind/:id',
        MODERATOR_ONLY,
        targetRecord(people.suspended, { params: { kind: 'member' } }),
    ],
];
