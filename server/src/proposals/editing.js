import { isDeepStrictEqual } from 'node:util';
import { proposalRefusals } from '@sevenish/core/proposals/refusals';
import {
    getClosingTime,
    hasDuplicateOptions,
    isUpcomingOption,
    MAX_OPTION_COUNT,
} from '@sevenish/core/proposals/rules';
import { summarizeProposal } from '@sevenish/core/proposals/summary';
import { assertCanPost } from '../chat/threadAccess.js';
import { assertAcceptableText } from '../platform/wordFilter.js';
import { canEditOption, findProposal, isProposer, lockOpenProposal } from './access.js';
import { deleteOption, getOption, insertOptions, listOptions } from './options.js';
import { toMeetup, updateProposal, updateProposalCard } from './proposalCard.js';
import { listFollowerIds, sendProposalNotice } from './proposalNotices.js';
import { assertValidThreshold, toThresholdColumns } from './threshold.js';
import { publishIfDecided } from './voting.js';

/** An edit puts text in the thread, so it needs the right to post there. */
async function lockForEditing(tx, user, proposalId) {
    const proposal = await lockOpenProposal(tx, user.id, proposalId);
    assertCanPost(proposal.thread);
    return { proposal, options: await listOptions(tx, [proposalId]) };
}

async function lockEditableOption(tx, user, { proposalId, optionId }) {
    const { proposal, options } = await lockForEditing(tx, user, proposalId);
    const option = getOption(options, optionId);
    if (!canEditOption(proposal, option)) {
        throw proposalRefusals.proposerOnly();
    }
    return { proposal, option, otherOptions: options.filter(({ id }) => id !== optionId) };
}

/** Updates the closing time and the message, which both follow from the options and settings. */
async function syncDerivedFields(tx, proposal) {
    const options = await listOptions(tx, [proposal.id]);
    await updateProposal(tx, proposal.id, { closesAt: getClosingTime(options, proposal.deadlineAt) });
    const summary = summarizeProposal({ title: proposal.title, options });
    await updateProposalCard(tx, proposal, { summary, meetup: toMeetup(options[0]) });
}

async function saveOption(tx, proposal, input, { otherOptions, sortIndex }) {
    if (hasDuplicateOptions([...otherOptions, input])) {
        throw proposalRefusals.duplicateOption();
    }
    const authorId = proposal.thread.userId;
    await insertOptions(tx, [input], { proposalId: proposal.id, authorId, firstSortIndex: sortIndex });
    await syncDerivedFields(tx, proposal);
}

/** The notice has no actor, who may be an unlisted member. */
function notifyOtherFollowers(tx, proposal, { kind, followerIds }) {
    const userIds = followerIds.filter((userId) => userId !== proposal.thread.userId);
    return sendProposalNotice(tx, proposal, { kind, userIds, skipIfUnread: true });
}

export async function addOption(tx, user, proposalId, input) {
    const { proposal, options } = await lockForEditing(tx, user, proposalId);
    if (options.length >= MAX_OPTION_COUNT) {
        throw proposalRefusals.tooManyOptions();
    }
    await saveOption(tx, proposal, input, { otherOptions: options, sortIndex: options.at(-1).sortIndex + 1 });
    const followerIds = await listFollowerIds(tx, proposal, user.id);
    await notifyOtherFollowers(tx, proposal, { kind: 'proposal.optionAdded', followerIds });
}

/** Replaces an option with a new one, which clears its votes. Saving it unchanged keeps them. */
export async function editOption(tx, user, target, input) {
    const { proposal, option, otherOptions } = await lockEditableOption(tx, user, target);
    if (isDeepStrictEqual(toMeetup(option), { ...input, at: new Date(input.at) })) {
        return;
    }
    // Listed first, because deleting the option deletes the votes that make members followers.
    const followerIds = await listFollowerIds(tx, proposal, user.id);
    await deleteOption(tx, option.id);
    await saveOption(tx, proposal, input, { otherOptions, sortIndex: option.sortIndex });
    await notifyOtherFollowers(tx, proposal, { kind: 'proposal.optionEdited', followerIds });
}

export async function removeOption(tx, user, target) {
    const { proposal, option, otherOptions } = await lockEditableOption(tx, user, target);
    if (!otherOptions.some((other) => isUpcomingOption(other, tx.clock.getNow()))) {
        throw proposalRefusals.lastOption();
    }
    await deleteOption(tx, option.id);
    await syncDerivedFields(tx, proposal);
}

/** Applies a proposalSettingsSchema value. A threshold that is already met publishes the event. */
export async function updateSettings(tx, user, proposalId, { threshold, ...settings }) {
    const { proposal, options } = await lockForEditing(tx, user, proposalId);
    if (!isProposer(proposal)) {
        throw proposalRefusals.proposerOnly();
    }
    assertAcceptableText(settings.title);
    if (threshold) {
        await assertValidThreshold(tx, proposal, { threshold, options });
    }
    const columns = threshold === undefined ? settings : { ...settings, ...toThresholdColumns(threshold) };
    if (Object.keys(columns).length === 0) {
        return;
    }
    await updateProposal(tx, proposalId, columns);
    await publishIfDecided(tx, { ...proposal, ...columns });
    const updatedProposal = await findProposal(tx, proposalId);
    if (updatedProposal.outcome === null) {
        await syncDerivedFields(tx, updatedProposal);
    }
}
