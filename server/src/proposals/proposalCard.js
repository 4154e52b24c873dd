import { summarizeProposal } from '@sevenish/core/proposals/summary';
import { recordMessageChanges } from '../chat/changeLog.js';
import { postCard, updateCard } from '../chat/posts.js';
import { listThreadMemberIds } from '../chat/threadAccess.js';
import { invalidateForUsers } from '../platform/live/liveUpdates.js';

export const toMeetup = ({ point, label, at }) => ({ point, label, at });

export const getCard = (proposal) => ({ kind: 'proposal', id: proposal.id });

export const updateProposal = (tx, proposalId, columns) =>
    tx.db.updateTable('proposals').set(columns).where('id', '=', proposalId).execute();

/** Makes the apps of the thread's members refetch the proposal and the thread's pinned proposals. */
export async function invalidateProposal(tx, { id, threadId }) {
    const userIds = await listThreadMemberIds(tx, threadId);
    await invalidateForUsers(tx, userIds, [`/proposals/${id}`, `/threads/${threadId}/proposals`]);
}

/** Posts the message of `proposal` in the thread `threadId`. Its `meetup` is the first of `options`. */
export async function postProposalCard(tx, proposal, { threadId, options }) {
    const message = await postCard(tx, {
        threadId,
        senderId: proposal.proposerId,
        card: getCard(proposal),
        body: summarizeProposal({ title: proposal.title, options }),
        meetup: toMeetup(options[0]),
    });
    await updateProposal(tx, proposal.id, { threadId, messageId: message.id, bondId: null });
    await invalidateProposal(tx, { id: proposal.id, threadId });
}

/** Gives the message a new change number, so that a client that was offline learns of the change. */
export async function recordProposalChange(tx, proposal) {
    await invalidateProposal(tx, proposal);
    await recordMessageChanges(tx, proposal.threadId, [proposal.messageId]);
}

/** Like recordProposalChange, and replaces the message's `meetup`, its generated `summary` and optionally its `card`. */
export async function updateProposalCard(tx, proposal, { card, summary, meetup }) {
    const { threadId, messageId, hasNote } = proposal;
    await invalidateProposal(tx, proposal);
    await updateCard(tx, { threadId, messageId, card, meetup, body: hasNote ? undefined : summary });
}
