import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_OWN_OPEN_PROPOSAL_COUNT } from '@sevenish/core/proposals/rules';
import { createSchool } from '@sevenish/test/scenarios/business';
import { listMessages } from '@sevenish/test/scenarios/chat';
import { getFutureTime } from '@sevenish/test/scenarios/events';
import { addMembers, createGroup, createGroupWithMembers, manageMember } from '@sevenish/test/scenarios/groups';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import {
    buildOption,
    castVote,
    castVotes,
    createProposal,
    getOptionPath,
    getProposal,
} from '@sevenish/test/scenarios/proposals';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const leader = await createMember(server, { displayName: 'Lena Leader' });
const members = await createMembers(server, 3);
const [proposer, voter, otherVoter] = members;

async function createGroupProposal(overrides) {
    const group = await createGroup(leader);
    await addMembers(leader, group, members);
    return { group, proposal: await createProposal(proposer, group.threadId, overrides) };
}

const getFirstOption = async (member, proposal) => (await getProposal(member, proposal)).options[0];

async function listVoterIds(member, proposal, params) {
    const { items } = await member.get(`${getOptionPath(proposal)}/votes`, params);
    return items.map(({ person }) => person.id);
}

async function listPinnedIds(member, { threadId }) {
    const { items } = await member.get(`/threads/${threadId}/proposals`);
    return items.map(({ id }) => id);
}

test('a proposal travels as a message with a meetup field', async () => {
    const { group, proposal } = await createGroupProposal();
    const { card, meetup } = (await listMessages(voter, group.threadId)).at(-1);
    const { label, point, at } = proposal.options[0];
    assert.deepEqual(card, { kind: 'proposal', id: proposal.id });
    assert.deepEqual(meetup, { label, point, at });
});

test('each option counts its own yes, maybe and no votes', async () => {
    const { proposal } = await createGroupProposal();
    await castVote(voter, proposal, 'maybe');
    await castVote(otherVoter, proposal, 'no');
    const { options, leadingOptionId } = await castVote(voter, proposal, 'yes', 1);
    assert.deepEqual(options[0].counts, { yes: 1, maybe: 1, no: 1 });
    assert.deepEqual(options[1].counts, { yes: 2, maybe: 0, no: 0 });
    assert.equal(leadingOptionId, options[1].id);
});

test('a null answer deletes the vote', async () => {
    const { proposal } = await createGroupProposal();
    const { options } = await castVote(proposer, proposal, null);
    assert.deepEqual([options[0].myAnswer, options[0].counts.yes], [null, 0]);
});

test('a vote reaches open sockets and raises the change number of the message', async () => {
    const { group, proposal } = await createGroupProposal();
    const { changeNumber } = (await listMessages(leader, group.threadId)).at(-1);
    const socket = await leader.openSocket();
    await castVote(voter, proposal);
    await socket.waitForEvent('resource.changed', ({ paths }) => paths.includes(`/proposals/${proposal.id}`));
    assert.ok((await listMessages(leader, group.threadId)).at(-1).changeNumber > changeNumber);
});

test('voters are paged in voting order', async () => {
    const { proposal } = await createGroupProposal();
    await castVotes([otherVoter, voter], proposal);
    const { nextCursor } = await leader.get(`${getOptionPath(proposal)}/votes`, { limit: 1 });
    assert.deepEqual(await listVoterIds(leader, proposal, { cursor: nextCursor }), [otherVoter.id, voter.id]);
});

test('a counter-option has its author’s yes and notifies the proposer', async () => {
    const { proposal } = await createGroupProposal({ title: 'Doubles' });
    const { options } = await voter.post(`/proposals/${proposal.id}/options`, buildOption(6));
    const [notice] = await listNotices(proposer, 'proposal.optionAdded');
    assert.equal(options[2].myAnswer, 'yes');
    assert.equal(notice.text, "There's a new option for Doubles. Can you make it?");
});

test('concurrent counter-options stop at five options', async () => {
    const { proposal } = await createGroupProposal();
    const additions = [6, 7, 8, 9].map((dayCount) =>
        voter.post(`/proposals/${proposal.id}/options`, buildOption(dayCount)),
    );
    const refusalCodes = (await Promise.allSettled(additions)).flatMap(({ reason }) => reason?.code ?? []);
    assert.deepEqual(refusalCodes, ['too_many_options']);
});

test('editing an option clears its votes and keeps those of other options', async () => {
    const { proposal } = await createGroupProposal();
    await castVote(voter, proposal, 'yes', 0);
    await castVote(voter, proposal, 'yes', 1);
    await proposer.put(getOptionPath(proposal), buildOption(4));
    const { options } = await getProposal(voter, proposal);
    assert.deepEqual([options[0].myAnswer, options[1].myAnswer], [null, 'yes']);
});

test('a vote for the version of an option before its edit is refused', async () => {
    const { proposal } = await createGroupProposal();
    await proposer.put(getOptionPath(proposal), buildOption(4));
    await assert.rejects(castVote(voter, proposal), { status: 409, code: 'option_changed' });
});

test('saving an option unchanged keeps its votes', async () => {
    const { proposal } = await createGroupProposal();
    await castVote(voter, proposal);
    const { options } = await proposer.put(getOptionPath(proposal), proposal.options[0]);
    assert.equal(options[0].counts.yes, 2);
});

test('other members cannot change a proposal or its options', async () => {
    const { proposal } = await createGroupProposal();
    await assert.rejects(voter.put(getOptionPath(proposal), buildOption(4)), { status: 403 });
    await assert.rejects(voter.delete(getOptionPath(proposal)), { status: 403 });
    await assert.rejects(voter.patch(`/proposals/${proposal.id}`, { title: 'Mine' }), { status: 403 });
    await assert.rejects(voter.post(`/proposals/${proposal.id}/withdraw`), { status: 403 });
});

test('the last option cannot be removed', async () => {
    const { proposal } = await createGroupProposal();
    await proposer.delete(getOptionPath(proposal, 1));
    await assert.rejects(proposer.delete(getOptionPath(proposal)), { code: 'last_option' });
});

test('an option that has started takes no votes while later ones still do', async () => {
    const { proposal } = await createGroupProposal();
    server.clock.setNow(getFutureTime(4));
    await assert.rejects(castVote(voter, proposal), { code: 'option_passed' });
    assert.equal((await castVote(voter, proposal, 'yes', 1)).status, 'open');
});

test('invalid options are refused with their cause', async () => {
    const { threadId } = await createGroup(leader);
    const cases = [
        [[], /at least one time/],
        [[1, 2, 3, 4, 5, 6].map((dayCount) => buildOption(dayCount)), /at most 5 options/],
        [[buildOption(-1)], /still to come/],
        [[buildOption(3), buildOption(3, { label: ' HARBOUR  courts' })], /already an option/],
        [[buildOption(3, { label: ' ' })], /place can't be empty/],
    ];
    for (const [options, message] of cases) {
        await assert.rejects(createProposal(leader, threadId, { options }), { status: 422, message });
    }
});

test('a member has a limited number of open proposals in a thread', async () => {
    const { group } = await createGroupProposal();
    for (let count = 1; count < MAX_OWN_OPEN_PROPOSAL_COUNT; count += 1) {
        await createProposal(proposer, group.threadId);
    }
    await assert.rejects(createProposal(proposer, group.threadId), { code: 'too_many_proposals' });
});

test('a proposal is pinned until a moderator withdraws it', async () => {
    const { proposal } = await createGroupProposal();
    assert.deepEqual(await listPinnedIds(voter, proposal), [proposal.id]);
    await leader.post(`/proposals/${proposal.id}/withdraw`);
    assert.deepEqual(await listPinnedIds(voter, proposal), []);
});

test('deleting the message removes the proposal', async () => {
    const { group, proposal } = await createGroupProposal();
    await leader.delete(`/messages/${(await listMessages(leader, group.threadId)).at(-1).id}`);
    await assert.rejects(getProposal(voter, proposal), { status: 404 });
    assert.deepEqual(await listPinnedIds(voter, proposal), []);
});

test('a removed member loses access, and their vote stops counting', async () => {
    const { group, proposal } = await createGroupProposal();
    await castVote(voter, proposal);
    await manageMember(leader, group, voter, 'remove');
    await assert.rejects(castVote(voter, proposal), { status: 404 });
    assert.equal((await getFirstOption(leader, proposal)).counts.yes, 1);
});

test('a proposal is withdrawn when its proposer leaves the thread', async () => {
    const { group, proposal } = await createGroupProposal();
    await manageMember(leader, group, proposer, 'remove');
    assert.equal((await getProposal(voter, proposal)).status, 'withdrawn');
});

test('with announcements only, a member can vote but cannot add an option', async () => {
    const { group, proposal } = await createGroupProposal();
    await leader.put(`/threads/${group.threadId}/announcements-only`, { isAnnouncementsOnly: true });
    assert.equal((await castVote(voter, proposal)).canAddOption, false);
    await assert.rejects(voter.post(`/proposals/${proposal.id}/options`, buildOption(6)), { status: 403 });
});

test('members with a block between them are counted but not shown to each other', async () => {
    const { group, leader: host, members: pair } = await createGroupWithMembers(server, 2);
    const proposal = await createProposal(host, group.threadId);
    await castVotes(pair, proposal);
    await pair[0].post('/blocks', { blockedId: pair[1].id });
    for (const viewer of pair) {
        const { counts, previewVoters } = await getFirstOption(viewer, proposal);
        assert.deepEqual([counts.yes, previewVoters.length], [3, 2]);
        assert.deepEqual(await listVoterIds(viewer, proposal), [host.id, viewer.id]);
    }
});

test('an unlisted customer’s vote is shown to the owner and not to other customers', async () => {
    const { group, owner, customers } = await createSchool(server, { customerCount: 2 });
    const proposal = await createProposal(owner, group.threadId);
    await castVotes(customers, proposal);
    assert.ok(!JSON.stringify(await getProposal(customers[0], proposal)).includes(customers[1].id));
    assert.deepEqual(await listVoterIds(customers[0], proposal), [owner.id, customers[0].id]);
    assert.equal((await listVoterIds(owner, proposal)).length, 3);
});
