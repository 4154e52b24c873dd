import { getOptionPath } from '@sevenish/dev/client/proposals';
import { createBond } from './bonds.js';
import { getFutureTime } from './events.js';
import { CITY_CENTER, createMember } from './members.js';

export { castVote, castVotes, getOptionPath } from '@sevenish/dev/client/proposals';

/** Returns a valid option that starts `dayCount` days from now. */
export const buildOption = (dayCount, overrides) => ({
    label: 'Harbour courts',
    point: CITY_CENTER,
    at: getFutureTime(dayCount),
    ...overrides,
});

export const buildThreshold = (yesCount) => ({ yesCount, deadlineAt: getFutureTime(2) });

const buildProposalInput = (overrides) => ({ options: [buildOption(3), buildOption(5)], ...overrides });

/** Posts a proposal, by default with options in three and five days. Returns it as the proposer sees it. */
export const createProposal = (proposer, threadId, overrides) =>
    proposer.post(`/threads/${threadId}/proposals`, buildProposalInput(overrides));

export const getProposal = (member, proposal) => member.get(`/proposals/${proposal.id}`);

/** Publishes the draft of an option with `changes` applied, and returns the event. */
export async function pickOption(host, proposal, { optionIndex, ...changes } = {}) {
    const draft = await host.get(`${getOptionPath(proposal, optionIndex)}/draft`);
    return host.post(`${getOptionPath(proposal, optionIndex)}/event`, { ...draft, ...changes });
}

export async function getProposalEvent(member, proposal) {
    const { eventId } = await getProposal(member, proposal);
    return member.get(`/events/${eventId}`);
}

/** Returns `{ proposer, partner, bond, threadId }`: Ana and Ben, who have a bond. */
export async function createBondedPair(server, { proposerProfile, partnerProfile } = {}) {
    const proposer = await createMember(server, { displayName: 'Ana', ...proposerProfile });
    const partner = await createMember(server, { displayName: 'Ben', ...partnerProfile });
    const bond = await createBond(proposer, partner);
    return { proposer, partner, bond, threadId: bond.threadId };
}

/** Sends a bond request that carries a proposal, and returns the bond. */
export const requestBondWithProposal = (requester, addressee, overrides) =>
    requester.post('/bond-proposals', { addresseeId: addressee.id, ...buildProposalInput(overrides) });
