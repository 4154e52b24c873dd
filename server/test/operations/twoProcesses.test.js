import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sendMessage } from '@sevenish/dev/client/messages';
import { StandInProcessor } from '@sevenish/dev/payments/StandInProcessor';
import { createBond } from '@sevenish/test/scenarios/bonds';
import { BUSINESS_DETAILS, createBusinessGroup, createCharge, getLedger } from '@sevenish/test/scenarios/business';
import { listReceivedMessages, sendNumberedMessages } from '@sevenish/test/scenarios/chat';
import { answerEvent, cancelEvent, createEvent } from '@sevenish/test/scenarios/events';
import { addMembers, createGroup } from '@sevenish/test/scenarios/groups';
import { generateEmail } from '@sevenish/test/scenarios/members';
import { createDeployment } from '@sevenish/test/support/deployment';
import { waitUntil } from '@sevenish/test/support/waitUntil';

const deployment = await createDeployment();
after(() => deployment.close());

const startProcess = () => deployment.startProcess({ entryPath: 'test/support/serveWithPayments.js' });
const processes = await Promise.all([startProcess(), startProcess()]);

/** Returns members whose clients alternate between the two processes. */
const createMembers = (count) =>
    Promise.all(Array.from({ length: count }, (_, index) => deployment.createMember(processes[index % 2])));

const countFulfilled = (results) => results.filter(({ status }) => status === 'fulfilled').length;

function deliverToBothProcesses(confirmation) {
    const deliverTo = ({ url }) => {
        const processor = new StandInProcessor(`${url}/payments/confirmations`, deployment.variables.SECRET_KEY);
        return processor.deliverConfirmation(processor.signConfirmation(confirmation));
    };
    return Promise.all(processes.map(deliverTo));
}

test('messages sent through both processes reach a reader once each, in order', async () => {
    const members = await createMembers(3);
    const group = await createGroup(members[0]);
    await addMembers(members[0], group, members.slice(1));
    const [readerSocket, ...senderSockets] = await Promise.all(members.map((member) => member.openSocket()));

    const batches = await Promise.all(senderSockets.map((socket) => sendNumberedMessages(socket, group.threadId, 30)));

    const expectedSeqs = batches
        .flat()
        .map(({ seq }) => seq)
        .sort((left, right) => left - right);
    await readerSocket.waitForEvent('message.new', ({ message }) => message.seq === expectedSeqs.at(-1));
    const receivedSeqs = listReceivedMessages(readerSocket, group.threadId).map(({ seq }) => seq);
    assert.deepEqual(
        receivedSeqs.filter((seq) => seq >= expectedSeqs[0]),
        expectedSeqs,
    );
});

test('one clientId sent to both processes is stored once', async () => {
    const [sender, recipient] = await createMembers(2);
    const { threadId } = await createBond(sender, recipient);
    const sockets = await Promise.all(processes.map(({ createClient }) => createClient(sender).openSocket()));
    const clientId = randomUUID();

    const [first, second] = await Promise.all(
        sockets.map((socket) => sendMessage(socket, threadId, 'Hi', { clientId })),
    );

    assert.equal(first.id, second.id);
});

test('an RSVP race across both processes fills exactly the capacity', async () => {
    const [host, ...guests] = await createMembers(11);
    const event = await createEvent(host, { capacity: 3 });

    const results = await Promise.allSettled(guests.map((guest) => answerEvent(guest, event)));

    assert.equal(countFulfilled(results), 3);
});

test('a payment confirmed to both processes is credited once', async () => {
    const [owner, customer] = await createMembers(2);
    const business = await owner.put('/me/business', BUSINESS_DETAILS);
    await owner.post('/me/business/payout');
    await deliverToBothProcesses({ type: 'payout', accountRef: `acct_${business.id}` });
    const group = await createBusinessGroup(owner);
    await addMembers(owner, group, [customer]);
    const { id, amountMinor, currency } = await createCharge({ owner, group, customer });
    const { attemptId } = await customer.post(`/charges/${id}/pay`);

    await deliverToBothProcesses({
        type: 'payment',
        attemptId,
        orderId: 'order-1',
        outcome: 'succeeded',
        amountMinor,
        currency,
    });

    const { balanceMinor, entries } = await getLedger(customer);
    assert.deepEqual([balanceMinor, entries.length], [amountMinor, 1]);
});

test('the limit on sign-in codes is shared', async () => {
    const email = generateEmail();
    const requests = Array.from({ length: 10 }, (_, index) =>
        processes[index % 2].anonymous.post('/auth/code', { email }),
    );
    assert.equal(countFulfilled(await Promise.allSettled(requests)), 5);
});

test('a job runs in only one process', async () => {
    const [host, guest] = await createMembers(2);
    const event = await createEvent(host);
    await answerEvent(guest, event);
    const listCancellationMails = () =>
        deployment.mailbox.listMailsTo(guest.email).filter(({ subject }) => subject.includes(event.title));

    await cancelEvent(host, event);
    await waitUntil(() => listCancellationMails().length > 0);
    // A graceful stop waits for running jobs, so a second delivery would have arrived by then.
    await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGTERM')));

    assert.equal(listCancellationMails().length, 1);
});
