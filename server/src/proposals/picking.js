import { commonRefusals } from '@sevenish/core/common/refusals';
import { proposalRefusals } from '@sevenish/core/proposals/refusals';
import {
    assertProposalOpen,
    canHostEvent,
    canManageProposal,
    isPrivateProposal,
    loadProposal,
    lockProposal,
} from './access.js';
import { loadUpcomingOption } from './options.js';
import { buildEventDraft, publishEvent } from './publishEvent.js';
import { addTallies } from './tallies.js';
import { saveVote } from './voting.js';

/** Returns the option with its tally, or throws if the member for whom `proposal` was loaded may not pick it. */
async function loadPickableOption(context, proposal, optionId) {
    assertProposalOpen(proposal);
    if (isPrivateProposal(proposal)) {
        throw proposalRefusals.groupOnly();
    }
    if (!canManageProposal(proposal)) {
        throw proposalRefusals.proposerOnly();
    }
    if (!(await canHostEvent(context, proposal.thread.userId, proposal.groupId))) {
        throw proposalRefusals.organisersOnly();
    }
    const [option] = await addTallies(context, proposal.thread, [
        await loadUpcomingOption(context, proposal.id, optionId),
    ]);
    return option;
}

export async function loadEventDraft(context, user, { proposalId, optionId }) {
    const proposal = await loadProposal(context, user.id, proposalId);
    const option = await loadPickableOption(context, proposal, optionId);
    const draft = await buildEventDraft(context, proposal, { host: user, option });
    return { ...draft, isHostGoing: option.myAnswer === 'yes' };
}

/** Publishes the winning option as an eventInputSchema value, and returns the event's row. */
export async function pickOption(tx, user, { proposalId, optionId }, input) {
    const { isHostGoing } = input;
    const proposal = await lockProposal(tx, user.id, proposalId);
    const option = await loadPickableOption(tx, proposal, optionId);
    if ((input.groupId ?? null) !== proposal.groupId) {
        throw commonRefusals.invalidInput(`groupId: expected ${proposal.groupId}, as in the draft.`);
    }
    // isHostGoing is applied as a vote, so that the host takes no place from an earlier voter.
    const hasVotedYes = option.myAnswer === 'yes';
    if (isHostGoing !== undefined && isHostGoing !== hasVotedYes) {
        await saveVote(tx, { optionId, userId: user.id, answer: isHostGoing ? 'yes' : 'no' });
    }
    return publishEvent(tx, proposal, { host: user, option, input, pickerId: user.id });
}
