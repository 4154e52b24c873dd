import { canCreateEvents } from '@sevenish/core/groups/permissions';
import { proposalRefusals } from '@sevenish/core/proposals/refusals';
import { sql } from 'kysely';
import { HOBBY_COLUMNS } from '../accounts/hobbies.js';
import { addPostingRights, selectMemberThreads } from '../chat/threadAccess.js';
import { findGroup } from '../groups/groupAccess.js';

// A write locks the proposal before its group, event and thread. Deleting a message or leaving a thread locks the
// thread first, so neither may write to proposals: their effects are derived when a proposal is read.

const HAS_ABSENT_PROPOSER = sql`(proposals.thread_id IS NOT NULL AND NOT EXISTS (
    SELECT FROM thread_members JOIN users ON users.id = thread_members.user_id
    WHERE thread_members.thread_id = proposals.thread_id AND users.id = proposals.proposer_id AND users.is_active
))`;

const buildStatus = (context) => sql`CASE
    WHEN proposals.outcome IS NOT NULL THEN proposals.outcome
    WHEN messages.deleted_at IS NOT NULL OR ${HAS_ABSENT_PROPOSER} THEN 'withdrawn'
    WHEN proposals.closes_at <= ${context.clock.getNow()} THEN 'expired'
    ELSE 'open'
END`;

/** Selects rows of `proposals` with their `status`, hobby and message, whoever may see them. */
export const selectProposals = (context) =>
    context.db
        .selectFrom('proposals')
        .innerJoin('hobbies', 'hobbies.id', 'proposals.hobbyId')
        .leftJoin('messages', 'messages.id', 'proposals.messageId')
        .selectAll('proposals')
        .select(HOBBY_COLUMNS)
        .select(['messages.seq', buildStatus(context).as('status')]);

export const selectOpenProposals = (context, threadId) =>
    selectProposals(context)
        .where('proposals.threadId', '=', threadId)
        .where('proposals.closesAt', '>', context.clock.getNow())
        .where(buildStatus(context), '=', 'open');

export const findProposal = (context, proposalId) =>
    selectProposals(context).where('proposals.id', '=', proposalId).executeTakeFirst();

/** Returns a proposal with the `thread` through which `userId` sees it, or throws a 404 refusal. */
export async function loadProposal(context, userId, proposalId) {
    const proposal = await selectProposals(context)
        .where('proposals.id', '=', proposalId)
        .where('messages.deletedAt', 'is', null)
        .executeTakeFirstOrThrow(proposalRefusals.notFound);
    const thread = await selectMemberThreads(context, userId)
        .where('threads.id', '=', proposal.threadId)
        .executeTakeFirstOrThrow(proposalRefusals.notFound);
    return { ...proposal, thread: addPostingRights(thread) };
}

/** Takes the row lock that serialises every change to a proposal, its options and its votes. */
export const lockProposalRow = (tx, proposalId) =>
    tx.db.selectFrom('proposals').select('id').where('id', '=', proposalId).forNoKeyUpdate().execute();

export async function lockProposal(tx, userId, proposalId) {
    await lockProposalRow(tx, proposalId);
    return loadProposal(tx, userId, proposalId);
}

export function assertProposalOpen({ status }) {
    if (status !== 'open') {
        throw proposalRefusals.closed(status);
    }
}

export async function lockOpenProposal(tx, userId, proposalId) {
    const proposal = await lockProposal(tx, userId, proposalId);
    assertProposalOpen(proposal);
    return proposal;
}

// These take a result of loadProposal, and apply to the member for whom it was loaded.

export const isPrivateProposal = ({ thread }) => thread.kind === 'private';

export const isProposer = ({ proposerId, thread }) => proposerId === thread.userId;

export const canManageProposal = (proposal) => isProposer(proposal) || proposal.thread.isModerator;

export const canEditOption = (proposal, option) => isProposer(proposal) || option.authorId === proposal.thread.userId;

/** Whether `userId` may create an event in the group `groupId`, which is null for an event outside groups. */
export async function canHostEvent(context, userId, groupId) {
    if (!groupId) {
        return true;
    }
    const group = await findGroup(context, userId, groupId);
    return Boolean(group) && canCreateEvents(group);
}
