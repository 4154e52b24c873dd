import { buildEventInput } from '@sevenish/test/scenarios/events';
import { buildOption, buildThreshold } from '@sevenish/test/scenarios/proposals';
import { ALL_BUT_BLOCKED, CLUB_MEMBERS, LEADER_ONLY, SCHOOL_MEMBERS, SCHOOL_ORGANISERS } from './audiences.js';
import { targetRecord } from './targetRecord.js';

const PROPOSER_ONLY = { member: 200, staff: 403, leader: 403 };
const PROPOSAL = '/proposals/:proposalId';
const OPTION = `${PROPOSAL}/options/:optionId`;

const targetProposal = (proposal, body) => ({
    params: { proposalId: proposal.id, optionId: proposal.options[0].id },
    body,
});

export function buildProposalRows({
    people,
    club,
    school,
    proposal,
    schoolProposal,
    privateProposal,
    incomingRequest,
}) {
    const clubThread = { id: club.threadId };
    const options = [buildOption(4)];
    const threshold = buildThreshold(2);
    async function buildAcceptance() {
        const { proposal: requestProposal } = await people.leader.get(`/bonds/${incomingRequest.id}/proposal`);
        return targetRecord(incomingRequest, { body: { optionId: requestProposal.options[0].id } });
    }
    return [
        ['GET /threads/:id/meetup-suggestions', CLUB_MEMBERS, targetRecord(clubThread)],
        ['GET /threads/:id/meetup-suggestions', LEADER_ONLY, { params: { id: privateProposal.threadId } }],
        ['GET /threads/:id/proposals', CLUB_MEMBERS, targetRecord(clubThread)],
        ['POST /threads/:id/proposals', CLUB_MEMBERS, targetRecord(clubThread, { body: { options, threshold } })],
        [`GET ${PROPOSAL}`, SCHOOL_MEMBERS, targetProposal(schoolProposal)],
        [`PATCH ${PROPOSAL}`, PROPOSER_ONLY, targetProposal(proposal, { threshold })],
        [`POST ${PROPOSAL}/decline`, LEADER_ONLY, targetProposal(privateProposal)],
        [`POST ${PROPOSAL}/withdraw`, SCHOOL_ORGANISERS, targetProposal(schoolProposal)],

        [`POST ${PROPOSAL}/options`, CLUB_MEMBERS, targetProposal(proposal, buildOption(6))],
        [`PUT ${OPTION}`, PROPOSER_ONLY, targetProposal(proposal, buildOption(6))],
        [`DELETE ${OPTION}`, PROPOSER_ONLY, targetProposal(proposal)],
        [`PUT ${OPTION}/vote`, CLUB_MEMBERS, targetProposal(proposal, { answer: 'yes' })],
        [`GET ${OPTION}/votes`, CLUB_MEMBERS, targetProposal(proposal)],
        [`GET ${OPTION}/votes`, SCHOOL_MEMBERS, targetProposal(schoolProposal)],
        [`GET ${OPTION}/draft`, SCHOOL_ORGANISERS, targetProposal(schoolProposal)],
        [
            `POST ${OPTION}/event`,
            SCHOOL_ORGANISERS,
            targetProposal(schoolProposal, buildEventInput({ groupId: school.id })),
        ],

        ['GET /members/:id/meetup-suggestions', ALL_BUT_BLOCKED, targetRecord(people.leader)],
        [
            'POST /bond-proposals',
            { ...ALL_BUT_BLOCKED, leader: 422 },
            { body: { addresseeId: people.leader.id, options } },
        ],
        ['GET /bonds/:id/proposal', LEADER_ONLY, targetRecord(incomingRequest)],
        ['POST /bonds/:id/proposal/accept', LEADER_ONLY, buildAcceptance],
    ];
}
