import { findDeadlineRefusal } from '@sevenish/core/proposals/deadline';
import { proposalRefusals } from '@sevenish/core/proposals/refusals';
import { canHostEvent, isPrivateProposal } from './access.js';

export const toThresholdColumns = (threshold) => ({
    requiredYesCount: threshold?.yesCount ?? null,
    deadlineAt: threshold?.deadlineAt ?? null,
});

/** A threshold publishes an event in the proposer's name, so the proposer needs the right to create one. */
export async function assertValidThreshold(context, { thread, groupId }, { threshold, options }) {
    if (isPrivateProposal({ thread })) {
        throw proposalRefusals.groupOnly();
    }
    if (!(await canHostEvent(context, thread.userId, groupId))) {
        throw proposalRefusals.organisersOnly();
    }
    const refusal = findDeadlineRefusal(threshold.deadlineAt, options, context.clock.getNow());
    if (refusal) {
        throw refusal;
    }
}
