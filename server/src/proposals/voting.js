import { Refusal } from '@sevenish/core/common/Refusal';
import { findWinningOption, PAIR_SIZE } from '@sevenish/core/proposals/rules';
import { sql } from 'kysely';
import { findUser } from '../accounts/users.js';
import { setRsvp } from '../events/attendance/rsvps.js';
import { assertProposalOpen, isPrivateProposal, lockProposal } from './access.js';
import { listOptions, loadUpcomingOption } from './options.js';
import { recordProposalChange } from './proposalCard.js';
import { buildEventDraft, publishEvent, publishMeetup } from './publishEvent.js';
import { addTallies, hasOptionWithYesVotes } from './tallies.js';

// For setRsvp, "waiting" takes a place if one is free.
const RSVP_ANSWERS = { yes: 'waiting', maybe: 'maybe', no: 'no' };

/** If the proposer may no longer create the event, the deciding vote is kept and an organiser can pick instead. */
async function publishUnlessRefused(tx, proposal, publication) {
    await sql`SAVEPOINT publication`.execute(tx.db);
    try {
        await publishEvent(tx, proposal, publication);
    } catch (error) {
        if (!(error instanceof Refusal)) {
            throw error;
        }
        await sql`ROLLBACK TO SAVEPOINT publication`.execute(tx.db);
        tx.log.warn({ proposalId: proposal.id, code: error.code }, 'Threshold reached, but the event was refused');
    }
}

/** Publishes a locked, open proposal if an option has the required number of yes votes. */
export async function publishIfDecided(tx, proposal) {
    const requiredYesCount = isPrivateProposal(proposal) ? PAIR_SIZE : proposal.requiredYesCount;
    // Most votes decide nothing, and this upper bound is much cheaper than the tallies.
    if (requiredYesCount === null || !(await hasOptionWithYesVotes(tx, proposal.id, requiredYesCount))) {
        return;
    }
    const options = await addTallies(tx, proposal.thread, await listOptions(tx, [proposal.id]));
    const option = findWinningOption(options, requiredYesCount, tx.clock.getNow());
    if (!option) {
        return;
    }
    const host = await findUser(tx, proposal.proposerId);
    const input = await buildEventDraft(tx, proposal, { host, option });
    const publish = isPrivateProposal(proposal) ? publishMeetup : publishUnlessRefused;
    await publish(tx, proposal, { host, option, input });
}

/** Repeating an answer keeps the voter's position in the voting order. A null `answer` deletes the vote. */
export function saveVote(tx, { optionId, userId, answer }) {
    if (answer === null) {
        return tx.db
            .deleteFrom('proposalVotes')
            .where((eb) => eb.and({ optionId, userId }))
            .execute();
    }
    return tx.db
        .insertInto('proposalVotes')
        .values({ optionId, userId, answer })
        .onConflict((conflict) =>
            conflict
                .columns(['optionId', 'userId'])
                .doUpdateSet((eb) => ({ answer, voteNumber: eb.ref('excluded.voteNumber') }))
                .where('proposalVotes.answer', '<>', answer),
        )
        .execute();
}

export async function castVote(tx, user, { proposalId, optionId }, answer) {
    const proposal = await lockProposal(tx, user.id, proposalId);
    // A vote that arrives just after the deciding one applies to the event.
    if (proposal.chosenOptionId === optionId && answer !== null) {
        await setRsvp(tx, { eventId: proposal.eventId, user, answer: RSVP_ANSWERS[answer] });
        return;
    }
    assertProposalOpen(proposal);
    await loadUpcomingOption(tx, proposalId, optionId);
    await saveVote(tx, { optionId, userId: user.id, answer });
    // Publishing locks the group, which must precede the thread's lock that recording the change takes.
    await publishIfDecided(tx, proposal);
    await recordProposalChange(tx, proposal);
}
