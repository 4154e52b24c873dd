import { ALL_BUT_BLOCKED, LEADER_ONLY, NOBODY, SIGNED_IN } from './audiences.js';
import { targetRecord } from './targetRecord.js';

export const buildPeopleRows = ({ people, bond, incomingRequest, outgoingRequest }) => [
    ['GET /discover', SIGNED_IN],
    ['GET /members/:id', ALL_BUT_BLOCKED, targetRecord(people.leader)],
    ['GET /members/:id', LEADER_ONLY, targetRecord(people.minor)],
    ['GET /members/:id', NOBODY, targetRecord(people.deleted)],
    ['GET /members/:id', NOBODY, targetRecord(people.suspended)],

    ['GET /bonds', SIGNED_IN],
    ['GET /bonds/counts', SIGNED_IN],
    ['POST /bonds', { ...ALL_BUT_BLOCKED, leader: 422 }, { body: { addresseeId: people.leader.id } }],
    ['POST /bonds', { others: 409 }, { body: { addresseeId: people.minor.id } }],
    ['POST /bonds', NOBODY, { body: { addresseeId: people.suspended.id } }],
    ['POST /bonds/:id/accept', LEADER_ONLY, targetRecord(incomingRequest)],
    ['POST /bonds/:id/accept', { leader: 403 }, targetRecord(outgoingRequest)],
    ['POST /bonds/:id/decline', LEADER_ONLY, targetRecord(incomingRequest)],
    ['POST /bonds/:id/cancel', LEADER_ONLY, targetRecord(outgoingRequest)],
    ['DELETE /bonds/:id', LEADER_ONLY, targetRecord(bond)],

    ['GET /blocks', SIGNED_IN],
    ['POST /blocks', SIGNED_IN, { body: { blockedId: people.friend.id } }],
    ['DELETE /blocks/:id', SIGNED_IN, targetRecord(people.blocked)],
];
