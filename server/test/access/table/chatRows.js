import { randomUUID } from 'node:crypto';
import { buildOption } from '@sevenish/test/scenarios/proposals';
import {
    CLUB_MEMBERS,
    CLUB_ORGANISERS,
    LEADER_ONLY,
    NOBODY,
    SCHOOL_MEMBERS,
    SCHOOL_ORGANISERS,
    SIGNED_IN,
} from './audiences.js';
import { targetRecord } from './targetRecord.js';

const AUTHOR_ONLY = { member: 200, staff: 403, leader: 403 };
const EVENT_PARTICIPANTS = { member: 200, leader: 200 };

const buildMessageEvent = (thread, fields) => ({
    body: { threadId: thread.id, clientId: randomUUID(), body: 'See you there', ...fields },
});

export function buildChatRows(fixture) {
    const { people, message, announcement, attachment } = fixture;
    const clubThread = { id: fixture.club.threadId };
    const schoolThread = { id: fixture.school.threadId };
    const eventThread = { id: fixture.publicEvent.threadId };
    const privateThread = { id: fixture.bond.threadId };
    const blockedThread = { id: fixture.blockedBond.threadId };
    return [
        ['GET /threads', SIGNED_IN],
        ['GET /threads/:id', CLUB_MEMBERS, targetRecord(clubThread)],
        ['GET /threads/:id', NOBODY, targetRecord(blockedThread)],
        ['GET /threads/:id/members', CLUB_MEMBERS, targetRecord(clubThread)],
        ['GET /threads/:id/members', SCHOOL_MEMBERS, targetRecord(schoolThread)],
        ['GET /threads/:id/members', EVENT_PARTICIPANTS, targetRecord(eventThread)],
        ['PUT /threads/:id/mute', CLUB_MEMBERS, targetRecord(clubThread, { body: { isMuted: true } })],
        [
            'PUT /threads/:id/announcements-only',
            CLUB_ORGANISERS,
            targetRecord(clubThread, { body: { isAnnouncementsOnly: true } }),
        ],
        [
            'PUT /threads/:id/members/:userId/silence',
            CLUB_ORGANISERS,
            targetRecord(clubThread, { params: { userId: people.teammate.id }, body: { isSilenced: true } }),
        ],

        ['GET /threads/:id/messages', CLUB_MEMBERS, targetRecord(clubThread)],
        ['GET /threads/:id/messages', SCHOOL_MEMBERS, targetRecord(schoolThread)],
        ['GET /threads/:id/messages', EVENT_PARTICIPANTS, targetRecord(eventThread)],
        ['GET /threads/:id/messages', LEADER_ONLY, targetRecord(privateThread)],
        ['GET /threads/:id/messages', NOBODY, targetRecord(blockedThread)],
        ['GET /threads/:id/changes', SCHOOL_MEMBERS, targetRecord(schoolThread, { query: { since: 0 } })],
        ['GET /threads/:id/search', CLUB_MEMBERS, targetRecord(clubThread, { query: { query: 'court' } })],
        ['GET /threads/:id/attachments', CLUB_MEMBERS, targetRecord(clubThread, { query: { type: 'document' } })],
        ['GET /threads/:id/pins', CLUB_MEMBERS, targetRecord(clubThread)],
        ['GET /files/:id', CLUB_MEMBERS, targetRecord(attachment)],

        ['PATCH /messages/:id', AUTHOR_ONLY, targetRecord(message, { body: { body: 'Court four is free' } })],
        ['DELETE /messages/:id', SCHOOL_ORGANISERS, targetRecord(announcement)],
        ['PUT /messages/:id/reaction', SCHOOL_MEMBERS, targetRecord(announcement, { body: { emoji: '👍' } })],
        ['PUT /messages/:id/pin', CLUB_ORGANISERS, targetRecord(message, { body: { isPinned: true } })],
        ['GET /messages/:id/readers', SCHOOL_MEMBERS, targetRecord(announcement)],

        ['SOCKET message.send', CLUB_MEMBERS, buildMessageEvent(clubThread)],
        ['SOCKET message.send', LEADER_ONLY, buildMessageEvent(privateThread, { meetup: buildOption(4) })],
        ['SOCKET message.send', NOBODY, buildMessageEvent(blockedThread)],
        ['SOCKET message.send', NOBODY, buildMessageEvent(schoolThread, { fileId: attachment.id })],
        ['SOCKET thread.read', CLUB_MEMBERS, { body: { threadId: clubThread.id } }],
        ['SOCKET thread.typing', CLUB_MEMBERS, { body: { threadId: clubThread.id } }],
    ];
}
