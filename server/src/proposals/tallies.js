import { sql } from 'kysely';
import { z } from 'zod';
import { isBlockedWith } from '../accounts/blockConditions.js';
import { PERSON_COLUMNS, presentPerson } from '../accounts/users.js';
import { isVisibleMember } from '../chat/conditions.js';
import { selectActiveThreadMembers } from '../chat/threadAccess.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { fetchPage } from '../platform/database/pagination.js';

const PREVIEW_VOTER_COUNT = 3;
const VOTE_ORDER = {
    columns: ['votes.voteNumber'],
    getPosition: (vote) => [vote.voteNumber],
    positionSchemas: [z.int()],
};

/** Adds the members' `votes`. A vote counts only while its voter is an active member of the thread. */
export const selectCountedVotes = (context, threadId, optionIds) =>
    selectActiveThreadMembers(context, threadId)
        .innerJoin('proposalVotes as votes', 'votes.userId', 'users.id')
        .where(isAnyOf('votes.optionId', optionIds));

/** A SQL condition on the rows of selectActiveThreadMembers. `thread` is the viewer's row of loadMemberThread. */
export const isMemberShownTo = (thread) =>
    sql`(${isVisibleMember(thread)} AND NOT ${isBlockedWith(thread.userId, 'users.id')})`;

/** Whether an option has at least `yesCount` yes votes, including those that selectCountedVotes leaves out. */
export async function hasOptionWithYesVotes(context, proposalId, yesCount) {
    const option = await context.db
        .selectFrom('proposalOptions')
        .select('id')
        .where('proposalId', '=', proposalId)
        .where(
            sql`(SELECT count(*) FROM proposal_votes WHERE option_id = proposal_options.id AND answer = 'yes')`,
            '>=',
            yesCount,
        )
        .executeTakeFirst();
    return Boolean(option);
}

const countAnswers = (answer) => sql`count(*) FILTER (WHERE votes.answer = ${answer})`.as(answer);

/** Adds `counts`, and the viewer's `myAnswer` and `previewVoterIds`, to `options` of proposals in `thread`. */
export async function addTallies(context, thread, options) {
    const optionIds = options.map((option) => option.id);
    const tallies = await selectCountedVotes(context, thread.id, optionIds)
        .select(['votes.optionId', countAnswers('yes'), countAnswers('maybe'), countAnswers('no')])
        .select(sql`min(votes.answer) FILTER (WHERE users.id = ${thread.userId})`.as('myAnswer'))
        .select(
            sql`(array_agg(users.id ORDER BY votes.vote_number)
                FILTER (WHERE votes.answer = 'yes' AND ${isMemberShownTo(thread)})
            )[1:${PREVIEW_VOTER_COUNT}]`.as('previewVoterIds'),
        )
        .groupBy('votes.optionId')
        .execute();
    return options.map((option) => {
        const tally = tallies.find(({ optionId }) => optionId === option.id) ?? { yes: 0, maybe: 0, no: 0 };
        return {
            ...option,
            counts: { yes: tally.yes, maybe: tally.maybe, no: tally.no },
            myAnswer: tally.myAnswer ?? null,
            previewVoterIds: tally.previewVoterIds ?? [],
        };
    });
}

/** Lists the visible members who gave `answer` to an option, in the order in which they voted. */
export async function listVotes(context, thread, optionId, { answer, ...pageQuery }) {
    const votes = selectCountedVotes(context, thread.id, [optionId])
        .select([...PERSON_COLUMNS, 'votes.answer', 'votes.voteNumber'])
        .where('votes.answer', '=', answer)
        .where(isMemberShownTo(thread));
    const page = await fetchPage(votes, VOTE_ORDER, pageQuery);
    return { ...page, items: page.items.map((row) => ({ ...row, person: presentPerson(row) })) };
}
