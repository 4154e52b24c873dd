import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getLatestBirthDate } from '@sevenish/core/accounts/age';
import { sendMessageAs } from '@sevenish/dev/client/messages';
import { listMessages } from '@sevenish/test/scenarios/chat';
import { addHours, cancelEvent, countEventNotices, getFutureTime } from '@sevenish/test/scenarios/events';
import { createMembers } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import {
    buildOption,
    castVote,
    createBondedPair,
    createProposal,
    getProposal,
    getProposalEvent,
    requestBondWithProposal,
} from '@sevenish/test/scenarios/proposals';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

const getNextPlan = async (member) => (await member.get('/plans/next')).event;

const listOpenProposals = async (member, threadId) => (await member.get(`/threads/${threadId}/proposals`)).items;

async function createAgreedMeetup() {
    const pair = await createBondedPair(server);
    const proposal = await createProposal(pair.proposer, pair.threadId);
    await castVote(pair.partner, proposal);
    return { ...pair, proposal, event: await getProposalEvent(pair.proposer, proposal) };
}

async function createPendingRequest(overrides) {
    const [requester, addressee] = await createMembers(server, 2);
    const bond = await requestBondWithProposal(requester, addressee, overrides);
    const { proposal } = await addressee.get(`/bonds/${bond.id}/proposal`);
    const acceptOption = (member, index) =>
        member.post(`/bonds/${bond.id}/proposal/accept`, { optionId: proposal.options[index].id });
    return { requester, addressee, bond, proposal, acceptOption };
}

test('an accepted meetup is in both plans at once', async () => {
    const { proposer, partner, event } = await createAgreedMeetup();
    for (const member of [proposer, partner]) {
        const { id, myAnswer, visibility } = await getNextPlan(member);
        assert.deepEqual([id, myAnswer, visibility], [event.id, 'going', 'invited']);
    }
});

test('a meetup uses the private thread and gets none of its own', async () => {
    const { proposer, threadId, event } = await createAgreedMeetup();
    assert.equal(event.threadId, threadId);
    assert.equal((await proposer.get('/threads')).items.length, 1);
});

test('the proposer is told of the acceptance', async () => {
    const { proposer } = await createAgreedMeetup();
    const [notice] = await listNotices(proposer, 'proposal.accepted');
    assert.match(notice.text, /^Ben accepted: Tennis \(.+\) at Harbour courts$/);
});

test('both are reminded of a meetup', async () => {
    const { proposer, partner, event } = await createAgreedMeetup();
    server.clock.setNow(addHours(event.startsAt, -1));
    await server.runJob('sendDueEventNotices');
    assert.deepEqual(await countEventNotices([proposer, partner], event, 'event.reminder'), [1, 1]);
});

test('the member who accepted can call the meetup off', async () => {
    const { proposer, partner, event } = await createAgreedMeetup();
    await cancelEvent(partner, event);
    assert.equal(await getNextPlan(proposer), null);
    assert.deepEqual(await countEventNotices([proposer], event, 'event.cancelled'), [1]);
});

test('removing the bond calls the meetup off', async () => {
    const { proposer, partner, bond } = await createAgreedMeetup();
    await partner.delete(`/bonds/${bond.id}`);
    assert.equal(await getNextPlan(proposer), null);
});

test('a declined proposal cannot be accepted afterwards', async () => {
    const { proposer, partner, threadId } = await createBondedPair(server);
    const proposal = await createProposal(proposer, threadId);
    await partner.post(`/proposals/${proposal.id}/decline`);
    await assert.rejects(castVote(partner, proposal), { status: 409, message: 'This proposal was declined.' });
});

test('the proposer can accept a counter-option', async () => {
    const { proposer, partner, threadId } = await createBondedPair(server);
    const { id } = await createProposal(proposer, threadId);
    const proposal = await partner.post(`/proposals/${id}/options`, buildOption(6, { label: 'Redland Green' }));
    await castVote(proposer, proposal, 'yes', 2);
    const { venueLabel, goingCount, isHost } = await getNextPlan(partner);
    assert.deepEqual([venueLabel, goingCount, isHost], ['Redland Green', 2, true]);
});

test('a pair can still meet after one of them turns 18', async () => {
    const { proposer, partner, threadId } = await createBondedPair(server, {
        proposerProfile: { birthDate: getLatestBirthDate(18, new Date(getFutureTime(2))) },
        partnerProfile: { age: 17 },
    });
    server.clock.setNow(getFutureTime(2, 12));
    await castVote(partner, await createProposal(proposer, threadId));
    assert.equal((await getNextPlan(partner)).goingCount, 2);
});

test('message.send with a meetup makes one proposal, also when it is repeated', async () => {
    const { proposer, partner, threadId } = await createBondedPair(server);
    const fields = { clientId: randomUUID(), meetup: buildOption(3) };
    const { card } = await sendMessageAs(proposer, threadId, 'Fancy a hit?', fields);
    await sendMessageAs(proposer, threadId, 'Fancy a hit?', fields);
    const proposals = await listOpenProposals(partner, threadId);
    assert.deepEqual(
        proposals.map(({ id, options }) => [id, options[0].at]),
        [[card.id, fields.meetup.at]],
    );
});

test('the text of a message with a meetup survives the acceptance', async () => {
    const { proposer, partner, threadId } = await createBondedPair(server);
    const { card } = await sendMessageAs(proposer, threadId, 'Fancy a hit?', { meetup: buildOption(3) });
    await castVote(partner, await getProposal(partner, card));
    assert.equal((await listMessages(partner, threadId)).at(-1).body, 'Fancy a hit?');
});

test('the proposer’s user row can be deleted, which withdraws the proposal', async () => {
    const { proposer, partner, threadId } = await createBondedPair(server);
    const proposal = await createProposal(proposer, threadId);
    await server.context.db.deleteFrom('users').where('id', '=', proposer.id).execute();
    const { status, proposerId } = await getProposal(partner, proposal);
    assert.deepEqual([status, proposerId], ['withdrawn', null]);
});

test('a bond request with a proposal sends one notice, which names the plan', async () => {
    const { addressee } = await createPendingRequest();
    const notices = await listNotices(addressee);
    assert.equal(notices.length, 1);
    assert.match(notices[0].text, /^Member 1 sent you a bond request with a plan: Tennis, .+ or .+ at \d\d:00$/);
});

test('accepting a request with a time makes the bond, the thread and the agreed card', async () => {
    const { requester, addressee, proposal, acceptOption } = await createPendingRequest();
    const { threadId } = await acceptOption(addressee, 1);
    const [{ card }] = await listMessages(requester, threadId);
    const { startsAt, goingCount } = await getProposalEvent(requester, card);
    assert.deepEqual([startsAt, goingCount], [proposal.options[1].at, 2]);
});

test('accepting a request without a time leaves its proposal open in the thread', async () => {
    const { addressee, bond } = await createPendingRequest();
    const { threadId } = await addressee.post(`/bonds/${bond.id}/accept`);
    assert.equal((await listOpenProposals(addressee, threadId)).length, 1);
});

test('accepting a time that has passed leaves the request pending', async () => {
    const { addressee, acceptOption } = await createPendingRequest();
    server.clock.setNow(getFutureTime(4));
    await assert.rejects(acceptOption(addressee, 0), { code: 'option_passed' });
    assert.equal((await addressee.get('/bonds/counts')).incoming, 1);
});

test('the requester cannot accept their own request', async () => {
    const { requester, acceptOption } = await createPendingRequest();
    await assert.rejects(acceptOption(requester, 0), { status: 403 });
});

test('a third member cannot read the proposal of a request', async () => {
    const { bond } = await createPendingRequest();
    const [outsider] = await createMembers(server, 1);
    await assert.rejects(outsider.get(`/bonds/${bond.id}/proposal`), { status: 404 });
});

test('a refused proposal sends no bond request', async () => {
    const [requester, addressee] = await createMembers(server, 2);
    const request = requestBondWithProposal(requester, addressee, { options: [buildOption(-1)] });
    await assert.rejects(request, { code: 'start_in_past' });
    assert.equal((await addressee.get('/bonds/counts')).incoming, 0);
});

test('when two requests with proposals cross, both proposals are in the new thread', async () => {
    const { requester, addressee } = await createPendingRequest();
    const { threadId } = await requestBondWithProposal(addressee, requester);
    assert.equal((await listOpenProposals(requester, threadId)).length, 2);
});
