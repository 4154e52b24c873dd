import { commonRefusals } from '@sevenish/core/common/refusals';
import { peopleRefusals } from '@sevenish/core/people/refusals';
import { isUpcomingOption } from '@sevenish/core/proposals/rules';
import { presentHobby } from '../accounts/hobbies.js';
import { selectEventRows } from '../events/access.js';
import { isEventOpen } from '../events/conditions.js';
import { cancelEvent } from '../events/hosting/cancelEvent.js';
import { acceptRequest, requestBond } from '../people/bonds/bondActions.js';
import { selectVisibleBonds } from '../people/bonds/bondQueries.js';
import { getTimeZone } from '../places/timeZones.js';
import { selectOpenProposals, selectProposals } from './access.js';
import { closeProposal } from './closing.js';
import { createProposal, insertProposal } from './createProposal.js';
import { listOptions, loadUpcomingOption } from './options.js';
import { postProposalCard } from './proposalCard.js';
import { loadPairScope } from './threadScope.js';
import { castVote } from './voting.js';

const findBondProposal = (context, bondId) =>
    selectProposals(context).where('proposals.bondId', '=', bondId).executeTakeFirst();

async function findOwnBondProposal(context, userId, bondId) {
    await selectVisibleBonds(context, userId)
        .select('bonds.id')
        .where('bonds.id', '=', bondId)
        .executeTakeFirstOrThrow(() => commonRefusals.notFound());
    return findBondProposal(context, bondId);
}

/** Sends a bondProposalInputSchema value and returns the bond's row. */
export async function requestBondWithProposal(tx, user, { addresseeId, note, ...input }) {
    const scope = await loadPairScope(tx, user, addresseeId);
    const title = input.title ?? input.hobby?.name ?? scope.hobbyNames[0];
    const options = input.options.map(({ at, point }) => ({ at, timeZone: getTimeZone(point) }));
    const notice = { kind: 'proposal.bondRequested', data: { title, options } };
    const bond = await requestBond(tx, user, { addresseeId, note }, { notice });
    // If the two requests crossed, the bond and its thread already exist.
    if (bond.status === 'accepted') {
        await createProposal(tx, user, bond.threadId, input);
    } else {
        await insertProposal(tx, input, { scope, bondId: bond.id, proposerId: user.id });
    }
    return bond;
}

/** Returns the proposal of a pending request with its upcoming options, or null. */
export async function loadBondProposal(context, userId, bondId) {
    const proposal = await findOwnBondProposal(context, userId, bondId);
    if (proposal?.status !== 'open') {
        return null;
    }
    const options = await listOptions(context, [proposal.id]);
    return {
        title: proposal.title,
        hobby: presentHobby(proposal),
        options: options.filter((option) => isUpcomingOption(option, context.clock.getNow())),
    };
}

/** Makes the bond, the thread and the agreed meetup in the caller's transaction. Returns the bond's row. */
export async function acceptBondProposal(tx, user, bondId, optionId) {
    const proposal = await findOwnBondProposal(tx, user.id, bondId);
    if (!proposal) {
        throw peopleRefusals.requestClosed();
    }
    await loadUpcomingOption(tx, proposal.id, optionId);
    const bond = await acceptRequest(tx, user, bondId);
    await castVote(tx, user, { proposalId: proposal.id, optionId }, 'yes');
    return bond;
}

/** Moves the request's proposal, if it is still open, into the new thread. */
export async function handleBondAccepted(tx, { bond, threadId }) {
    const proposal = await findBondProposal(tx, bond.id);
    if (proposal?.status === 'open') {
        await postProposalCard(tx, proposal, { threadId, options: await listOptions(tx, [proposal.id]) });
    }
}

/** Two members who can no longer reach each other keep no open proposal and no upcoming meetup. */
export async function handleBondEnded(tx, { bond, threadId }) {
    await tx.db.deleteFrom('proposals').where('bondId', '=', bond.id).execute();
    if (!threadId) {
        return;
    }
    const proposals = await selectOpenProposals(tx, threadId).forNoKeyUpdate('proposals').execute();
    const meetups = await selectEventRows(tx).where('events.threadId', '=', threadId).where(isEventOpen(tx)).execute();
    for (const meetup of meetups) {
        await cancelEvent(tx, meetup);
    }
    for (const proposal of proposals) {
        await closeProposal(tx, proposal, 'withdrawn');
    }
}
