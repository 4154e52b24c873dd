import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSchool } from '@sevenish/test/scenarios/business';
import { listMessages } from '@sevenish/test/scenarios/chat';
import {
    addHours,
    answerEventForAll,
    countEventNotices,
    createEvent,
    getFutureTime,
    listAttendeeNames,
    listEventNoticeTexts,
} from '@sevenish/test/scenarios/events';
import { addMembers, createGroup } from '@sevenish/test/scenarios/groups';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import {
    buildThreshold,
    castVote,
    castVotes,
    createProposal,
    getOptionPath,
    getProposal,
    getProposalEvent,
    pickOption,
} from '@sevenish/test/scenarios/proposals';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const leader = await createMember(server, { displayName: 'Lena Leader' });
const proposer = await createMember(server, { displayName: 'Pia Proposer' });
const voters = await createMembers(server, 3);

async function createGroupProposal(overrides) {
    const group = await createGroup(leader);
    await addMembers(leader, group, [proposer, ...voters]);
    return { group, proposal: await createProposal(proposer, group.threadId, overrides) };
}

const listGroupEvents = async (group) => (await leader.get(`/groups/${group.id}/events`)).items;

test('the draft is filled in from the option and the defaults', async () => {
    const { group, proposal } = await createGroupProposal();
    const { at, point, label } = proposal.options[1];
    assert.deepEqual(await proposer.get(`${getOptionPath(proposal, 1)}/draft`), {
        groupId: group.id,
        visibility: 'group',
        title: 'Tennis',
        hobby: { name: 'Tennis' },
        minAge: 18,
        maxAge: 99,
        startsAt: at,
        endsAt: addHours(at, 1.5),
        point,
        venueLabel: label,
        capacity: 10,
        isHostGoing: true,
    });
});

test('yes-voters are going in voting order, and the overflow waits', async () => {
    const { proposal } = await createGroupProposal();
    await castVotes([voters[2], voters[1], voters[0], voters[2]], proposal);
    const event = await pickOption(proposer, proposal, { capacity: 2 });
    assert.deepEqual(await listAttendeeNames(proposer, event), ['Pia Proposer', 'Member 3']);
    assert.deepEqual(await listAttendeeNames(proposer, event, 'waiting'), ['Member 2', 'Member 1']);
});

test('changing an answer to yes moves the voter to the end of the order', async () => {
    const { proposal } = await createGroupProposal();
    await castVote(voters[0], proposal, 'maybe');
    await castVotes([voters[1], voters[0]], proposal);
    const event = await pickOption(proposer, proposal);
    assert.deepEqual(await listAttendeeNames(proposer, event), ['Pia Proposer', 'Member 2', 'Member 1']);
});

test('a host who joins in the draft waits behind earlier voters', async () => {
    const { proposal } = await createGroupProposal();
    await castVote(voters[0], proposal);
    assert.equal((await pickOption(leader, proposal, { capacity: 2, isHostGoing: true })).myAnswer, 'waiting');
});

test('a host who voted yes can give up their place in the draft', async () => {
    const { proposal } = await createGroupProposal();
    assert.equal((await pickOption(proposer, proposal, { isHostGoing: false })).goingCount, 0);
});

test('a host who publishes a series is going to its later dates', async () => {
    const { proposal } = await createGroupProposal();
    const title = 'Weekly doubles';
    await pickOption(proposer, proposal, { title, frequency: 'weekly' });
    const { items } = await proposer.get('/plans', { view: 'hosting', limit: 100 });
    const answers = items.filter((event) => event.title === title).map((event) => event.myAnswer);
    assert.ok(answers.length > 1);
    assert.deepEqual([...new Set(answers)], ['going']);
});

test('only the answers to the picked option carry over', async () => {
    const { proposal } = await createGroupProposal();
    await castVote(voters[0], proposal, 'maybe');
    await castVote(voters[1], proposal, 'yes', 1);
    const { goingCount, maybeCount } = await pickOption(proposer, proposal);
    assert.deepEqual([goingCount, maybeCount], [1, 1]);
});

test('the proposal’s message becomes the only card of the event', async () => {
    const { group, proposal } = await createGroupProposal();
    const event = await pickOption(proposer, proposal);
    const cardMessages = (await listMessages(leader, group.threadId)).filter(({ card }) => card);
    assert.deepEqual(
        cardMessages.map(({ seq, card }) => ({ seq, ...card })),
        [{ seq: proposal.seq, kind: 'event', id: event.id }],
    );
});

test('voters are told their RSVP, and only other members are asked for one', async () => {
    const { proposal } = await createGroupProposal();
    await castVotes(voters.slice(0, 2), proposal);
    const event = await pickOption(proposer, proposal, { capacity: 2 });
    assert.match((await listEventNoticeTexts(voters[0], event, 'proposal.published'))[0], /You're going/);
    assert.match((await listEventNoticeTexts(voters[1], event, 'proposal.published'))[0], /on the waitlist/);
    assert.deepEqual(await countEventNotices(voters, event, 'event.announced'), [0, 0, 1]);
});

test('a member who is neither proposer nor organiser cannot pick', async () => {
    const { proposal } = await createGroupProposal();
    const draft = await proposer.get(`${getOptionPath(proposal)}/draft`);
    await assert.rejects(voters[0].post(`${getOptionPath(proposal)}/event`, draft), { status: 403 });
});

test('two picks that arrive together make one event', async () => {
    const { group, proposal } = await createGroupProposal();
    await Promise.allSettled([pickOption(proposer, proposal), pickOption(leader, proposal, { optionIndex: 1 })]);
    assert.equal((await listGroupEvents(group)).length, 1);
});

test('reaching the threshold publishes the event with the proposer’s settings', async () => {
    const settings = { title: 'Doubles', durationMinutes: 120, capacity: 4, threshold: buildThreshold(3) };
    const { proposal } = await createGroupProposal(settings);
    assert.equal((await castVote(voters[0], proposal, 'yes', 1)).status, 'open');
    await castVote(voters[1], proposal, 'yes', 1);
    const { title, endsAt, capacity, visibility, creatorId, goingCount } = await getProposalEvent(leader, proposal);
    assert.deepEqual(
        [title, endsAt, capacity, visibility, creatorId, goingCount],
        ['Doubles', addHours(proposal.options[1].at, 2), 4, 'group', proposer.id, 3],
    );
});

test('two deciding votes that arrive together make one event, and both voters are going', async () => {
    const { group, proposal } = await createGroupProposal({ threshold: buildThreshold(2) });
    await Promise.all([castVote(voters[0], proposal), castVote(voters[1], proposal)]);
    assert.deepEqual(
        (await listGroupEvents(group)).map((event) => event.goingCount),
        [3],
    );
});

test('two deciding votes for different options make one event', async () => {
    const { group, proposal } = await createGroupProposal({ threshold: buildThreshold(2) });
    const results = await Promise.allSettled([castVote(voters[0], proposal), castVote(voters[1], proposal, 'yes', 1)]);
    assert.deepEqual(
        results.flatMap(({ reason }) => reason?.code ?? []),
        ['proposal_closed'],
    );
    assert.equal((await listGroupEvents(group)).length, 1);
});

test('lowering the threshold to the current count publishes the event', async () => {
    const { proposal } = await createGroupProposal({ threshold: buildThreshold(4) });
    await castVote(voters[0], proposal);
    const { status } = await proposer.patch(`/proposals/${proposal.id}`, { threshold: buildThreshold(2) });
    assert.equal(status, 'agreed');
});

test('a deciding vote after the deadline is refused before the job has run', async () => {
    const { proposal } = await createGroupProposal({ threshold: buildThreshold(2) });
    server.clock.setNow(proposal.threshold.deadlineAt);
    await assert.rejects(castVote(voters[0], proposal), { code: 'proposal_closed' });
    assert.equal((await getProposal(voters[0], proposal)).status, 'expired');
});

test('a missed deadline is reported once, in the thread and to the voters', async () => {
    const { group, proposal } = await createGroupProposal({ title: 'Ladder night', threshold: buildThreshold(4) });
    await castVote(voters[0], proposal);
    server.clock.setNow(proposal.threshold.deadlineAt);
    await Promise.all([server.runJob('closeDueProposals'), server.runJob('closeDueProposals')]);
    const laterMessages = (await listMessages(leader, group.threadId)).filter(({ seq }) => seq > proposal.seq);
    const [notice] = await listNotices(voters[0], 'proposal.missed');
    assert.deepEqual(
        laterMessages.map(({ body }) => body),
        ['Ladder night missed its deadline'],
    );
    assert.equal(notice.text, 'Ladder night is off: too few said yes by the deadline');
});

test('a deadline must be between now and the last option', async () => {
    const { proposal } = await createGroupProposal();
    const setDeadline = (dayCount) =>
        proposer.patch(`/proposals/${proposal.id}`, {
            threshold: { yesCount: 4, deadlineAt: getFutureTime(dayCount) },
        });
    await assert.rejects(setDeadline(-1), { code: 'deadline_in_past' });
    await assert.rejects(setDeadline(6), { code: 'deadline_too_late' });
});

test('if the proposer may no longer create events, the deciding vote is kept for an organiser to pick', async () => {
    const { group, proposal } = await createGroupProposal({ threshold: buildThreshold(2) });
    await leader.patch(`/groups/${group.id}`, { membersCreateEvents: false });
    assert.equal((await castVote(voters[0], proposal)).status, 'open');
    assert.equal((await pickOption(leader, proposal)).goingCount, 2);
});

test('from an event’s thread, the new event is for the invited members of that thread', async () => {
    const parentEvent = await createEvent(proposer);
    await answerEventForAll(voters.slice(0, 2), parentEvent);
    const proposal = await createProposal(proposer, parentEvent.threadId, { threshold: buildThreshold(2) });
    await castVote(voters[0], proposal);
    const event = await getProposalEvent(voters[1], proposal);
    assert.equal(event.visibility, 'invited');
    await assert.rejects(voters[2].get(`/events/${event.id}`), { status: 404 });
});

test('hosting a proposal from an event’s thread does not reveal an under-18 who is hidden there', async () => {
    const minor = await createMember(server, { displayName: 'Tess Teen', age: 15 });
    const parentEvent = await createEvent(leader, { minAge: 13 });
    await answerEventForAll([proposer, minor], parentEvent);
    const proposal = await createProposal(proposer, parentEvent.threadId);
    await castVote(minor, proposal, 'no');
    const event = await pickOption(proposer, proposal);
    assert.deepEqual(await listAttendeeNames(proposer, event, 'none'), ['Lena Leader']);
    assert.deepEqual(await listAttendeeNames(proposer, event, 'no'), []);
});

test('a customer cannot become a host, and so see other customers, through a proposal', async () => {
    const { group, owner, customer } = await createSchool(server);
    const lesson = await createEvent(owner, { groupId: group.id, visibility: 'public' });
    await answerEventForAll([customer], lesson);
    for (const { threadId } of [group, lesson]) {
        const proposal = await createProposal(customer, threadId);
        await assert.rejects(pickOption(customer, proposal), { code: 'organisers_only' });
        await assert.rejects(createProposal(customer, threadId, { threshold: buildThreshold(2) }), {
            code: 'organisers_only',
        });
    }
});
