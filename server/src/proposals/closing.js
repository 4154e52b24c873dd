import { proposalRefusals } from '@sevenish/core/proposals/refusals';
import { postLine } from '../chat/posts.js';
import { processRows } from '../platform/database/processRows.js';
import { canManageProposal, findProposal, isPrivateProposal, lockOpenProposal, lockProposalRow } from './access.js';
import { recordProposalChange, updateProposal } from './proposalCard.js';
import { listFollowerIds, sendProposalNotice, withdrawProposalNotices } from './proposalNotices.js';

export const proposalLineKinds = {
    'proposal.missed': ({ data }) => `${data.title} missed its deadline`,
};

export async function closeProposal(tx, proposal, outcome) {
    await updateProposal(tx, proposal.id, { outcome });
    await withdrawProposalNotices(tx, proposal);
    if (proposal.messageId) {
        await recordProposalChange(tx, proposal);
    }
}

export async function withdrawProposal(tx, user, proposalId) {
    const proposal = await lockOpenProposal(tx, user.id, proposalId);
    if (!canManageProposal(proposal)) {
        throw proposalRefusals.proposerOnly();
    }
    await closeProposal(tx, proposal, 'withdrawn');
}

/** Turns down every option of a proposal in a private thread. */
export async function declineProposal(tx, user, proposalId) {
    const proposal = await lockOpenProposal(tx, user.id, proposalId);
    if (!isPrivateProposal(proposal)) {
        throw proposalRefusals.privateOnly();
    }
    await closeProposal(tx, proposal, 'declined');
    const userIds = await listFollowerIds(tx, proposal);
    await sendProposalNotice(tx, proposal, { kind: 'proposal.declined', userIds, actorId: user.id });
}

async function closeDueProposal(tx, proposalId) {
    await lockProposalRow(tx, proposalId);
    const proposal = await findProposal(tx, proposalId);
    // Another transaction may have closed, extended or deleted it since it was listed.
    if (!proposal || proposal.outcome !== null || proposal.status === 'open') {
        return;
    }
    await closeProposal(tx, proposal, proposal.status);
    if (proposal.status === 'expired' && proposal.deadlineAt) {
        await postLine(tx, { threadId: proposal.threadId, kind: 'proposal.missed', data: { title: proposal.title } });
        const userIds = await listFollowerIds(tx, proposal);
        await sendProposalNotice(tx, proposal, { kind: 'proposal.missed', userIds });
    }
}

/** A proposal reads as expired from `closes_at` on. This job stores the outcome and tells the members. */
export async function closeDueProposals(context) {
    const dueProposals = await context.db
        .selectFrom('proposals')
        .select('id')
        .where('outcome', 'is', null)
        .where('closesAt', '<=', context.clock.getNow())
        .execute();
    await processRows(context, dueProposals, (tx, { id }) => closeDueProposal(tx, id));
}
