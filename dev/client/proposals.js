export const getOptionPath = (proposal, optionIndex = 0) =>
    `/proposals/${proposal.id}/options/${proposal.options[optionIndex].id}`;

/** Returns the proposal as `member` sees it after the vote. */
export const castVote = (member, proposal, answer = 'yes', optionIndex = 0) =>
    member.put(`${getOptionPath(proposal, optionIndex)}/vote`, { answer });

/** Votes for each of `members`, in order. */
export async function castVotes(members, proposal, answer, optionIndex) {
    for (const member of members) {
        await castVote(member, proposal, answer, optionIndex);
    }
}
