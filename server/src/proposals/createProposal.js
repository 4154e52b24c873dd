import { proposalRefusals } from '@sevenish/core/proposals/refusals';
import {
    DEFAULT_DURATION_MINUTES,
    getClosingTime,
    MAX_OPEN_PROPOSAL_COUNT,
    MAX_OWN_OPEN_PROPOSAL_COUNT,
} from '@sevenish/core/proposals/rules';
import { findOrCreateHobbies } from '../accounts/hobbies.js';
import { findUser } from '../accounts/users.js';
import { assertCanPost, loadMemberThread, lockMemberThread } from '../chat/threadAccess.js';
import { assertAcceptableText } from '../platform/wordFilter.js';
import { selectOpenProposals } from './access.js';
import { insertOptions, listOptions } from './options.js';
import { getCard, invalidateProposal, postProposalCard } from './proposalCard.js';
import { loadThreadScope } from './threadScope.js';
import { assertValidThreshold, toThresholdColumns } from './threshold.js';

/** Stores a proposalInputSchema value with its defaults from `scope`. `columns` link it to a thread or a bond. */
export async function insertProposal(tx, input, { scope, ...columns }) {
    assertAcceptableText(input.title, input.hobby?.name);
    // A group's events always have the group's hobby.
    const hobbyName = input.hobby && !scope.groupId ? input.hobby.name : scope.hobbyNames[0];
    const [hobby] = await findOrCreateHobbies(tx, [hobbyName]);
    const proposal = await tx.db
        .insertInto('proposals')
        .values({
            ...columns,
            ...toThresholdColumns(input.threshold),
            groupId: scope.groupId,
            hobbyId: hobby.id,
            title: input.title ?? hobby.name,
            durationMinutes: input.durationMinutes ?? DEFAULT_DURATION_MINUTES,
            capacity: input.capacity ?? scope.capacity,
            closesAt: getClosingTime(input.options, input.threshold?.deadlineAt),
            createdAt: tx.clock.getNow(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    await insertOptions(tx, input.options, {
        proposalId: proposal.id,
        authorId: proposal.proposerId,
        firstSortIndex: 0,
    });
    return proposal;
}

async function assertBelowOpenLimit(tx, thread) {
    const openProposals = await selectOpenProposals(tx, thread.id).execute();
    const ownCount = openProposals.filter((proposal) => proposal.proposerId === thread.userId).length;
    const exceedsOwnLimit = !thread.isModerator && ownCount >= MAX_OWN_OPEN_PROPOSAL_COUNT;
    if (exceedsOwnLimit || openProposals.length >= MAX_OPEN_PROPOSAL_COUNT) {
        throw proposalRefusals.tooManyOpen();
    }
}

async function insertThreadProposal(tx, input, { user, thread, ...columns }) {
    await assertBelowOpenLimit(tx, thread);
    const scope = await loadThreadScope(tx, user, thread);
    if (input.threshold) {
        await assertValidThreshold(tx, { thread, groupId: scope.groupId }, input);
    }
    return insertProposal(tx, input, { ...columns, scope, threadId: thread.id, proposerId: user.id });
}

/** Posts a proposalInputSchema value in a thread of `user`, and returns the proposal's id. */
export async function createProposal(tx, user, threadId, input) {
    const thread = await lockMemberThread(tx, user.id, threadId);
    assertCanPost(thread);
    const proposal = await insertThreadProposal(tx, input, { user, thread });
    await postProposalCard(tx, proposal, { threadId, options: await listOptions(tx, [proposal.id]) });
    return proposal.id;
}

/** Makes a proposal with one option from a message that was sent with a `meetup`, and returns the message's card. */
export async function createMessageProposal(tx, { threadId, messageId, senderId, body, meetup }) {
    const user = await findUser(tx, senderId);
    const thread = await loadMemberThread(tx, senderId, threadId);
    const proposal = await insertThreadProposal(
        tx,
        { options: [meetup] },
        { user, thread, messageId, hasNote: body !== '' },
    );
    await invalidateProposal(tx, proposal);
    return getCard(proposal);
}
