import { findLeadingOption, MAX_OPEN_PROPOSAL_COUNT, MAX_OPTION_COUNT } from '@sevenish/core/proposals/rules';
import { presentHobby } from '../accounts/hobbies.js';
import { loadPersonLookup } from '../accounts/users.js';
import { loadMemberThread } from '../chat/threadAccess.js';
import { createSinglePage } from '../platform/database/pagination.js';
import {
    canEditOption,
    canHostEvent,
    canManageProposal,
    isPrivateProposal,
    isProposer,
    loadProposal,
    selectOpenProposals,
} from './access.js';
import { listOptions } from './options.js';
import { addTallies } from './tallies.js';

function presentProposal(proposal, { options, canHost, getPerson, now }) {
    const { requiredYesCount, deadlineAt, thread } = proposal;
    const isOpen = proposal.status === 'open';
    const isPrivate = isPrivateProposal(proposal);
    const canWrite = isOpen && thread.canPost;
    const canManage = isOpen && canManageProposal(proposal);
    return {
        ...proposal,
        isPrivate,
        hobby: presentHobby(proposal),
        threshold: deadlineAt && { yesCount: requiredYesCount, deadlineAt },
        options: options.map((option) => ({
            ...option,
            previewVoters: option.previewVoterIds.map(getPerson),
            canEdit: canWrite && canEditOption(proposal, option),
        })),
        leadingOptionId: isOpen && !isPrivate ? (findLeadingOption(options, now)?.id ?? null) : null,
        canEdit: canWrite && isProposer(proposal),
        canAddOption: canWrite && options.length < MAX_OPTION_COUNT,
        canPick: canManage && canHost && !isPrivate,
        canWithdraw: canManage,
    };
}

/** Converts proposals of one `thread` to proposalSchema, with a fixed number of queries. */
async function presentProposals(context, thread, proposals) {
    if (proposals.length === 0) {
        return [];
    }
    const proposalIds = proposals.map((proposal) => proposal.id);
    const allOptions = await addTallies(context, thread, await listOptions(context, proposalIds));
    const voterIds = allOptions.flatMap((option) => option.previewVoterIds);
    const getPerson = await loadPersonLookup(context, voterIds);
    const canHost =
        proposals.some(canManageProposal) && (await canHostEvent(context, thread.userId, proposals[0].groupId));
    return proposals.map((proposal) => {
        const options = allOptions.filter((option) => option.proposalId === proposal.id);
        return presentProposal(proposal, { options, canHost, getPerson, now: context.clock.getNow() });
    });
}

export async function loadPresentedProposal(context, userId, proposalId) {
    const proposal = await loadProposal(context, userId, proposalId);
    const [presented] = await presentProposals(context, proposal.thread, [proposal]);
    return presented;
}

/** Lists a thread's open proposals, newest first, except those from members whom the viewer has blocked. */
export async function listOpenProposals(context, userId, threadId) {
    const thread = await loadMemberThread(context, userId, threadId);
    const blockedIds = context.db.selectFrom('blocks').select('blockedId').where('blockerId', '=', userId);
    const rows = await selectOpenProposals(context, threadId)
        .where('proposals.proposerId', 'not in', blockedIds)
        .orderBy('messages.seq', 'desc')
        .limit(MAX_OPEN_PROPOSAL_COUNT)
        .execute();
    const proposals = rows.map((row) => ({ ...row, thread }));
    return createSinglePage(await presentProposals(context, thread, proposals));
}
