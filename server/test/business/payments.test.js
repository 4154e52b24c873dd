import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@sevenish/core/common/durations';
import { payCharge } from '@sevenish/dev/client/business';
import {
    addCustomer,
    changeCredit,
    createCharge,
    createSchool,
    getChargeStatus,
    getLedger,
    listLogEntries,
    startAttempt,
} from '@sevenish/test/scenarios/business';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const { paymentProcessor } = server;
const { paymentService } = server.context;
const school = await createSchool(server, { customerCount: 0 });
const { owner, group } = school;

/** Returns a new customer with a charge and an open attempt to pay it. */
async function openCheckout(overrides) {
    const customer = await addCustomer(server, school);
    const charge = await createCharge({ ...school, customer }, overrides);
    return { customer, charge, attempt: await startAttempt(server, customer, charge) };
}

async function completeCheckout(overrides) {
    const checkout = await openCheckout(overrides);
    await checkout.attempt.confirm('succeeded');
    return checkout;
}

async function getState({ customer, charge }) {
    const { balanceMinor, entries } = await getLedger(customer);
    return { status: await getChargeStatus(school, charge), balanceMinor, entryCount: entries.length };
}

async function listChargeActions({ customer }) {
    const entries = await listLogEntries(owner, group, { kind: 'charge', subjectId: customer.id });
    return entries.map((entry) => entry.action);
}

const applyOwnerAction = ({ charge }, action) => owner.post(`/charges/${charge.id}/${action}`);

async function runReconciliation() {
    server.clock.advanceBy(HOUR_MS);
    await server.runJob('reconcileAttempts');
}

const rejectWithTimeout = () => Promise.reject(new Error('Timed out'));

const PAID_STATE = { status: 'paid', balanceMinor: 50000, entryCount: 1 };
const getUncreditedState = (status) => ({ status, balanceMinor: 0, entryCount: 0 });

test('starting a checkout does not pay the charge', async () => {
    assert.deepEqual(await getState(await openCheckout()), getUncreditedState('requested'));
});

test('500.00 confirmed twice at once makes one credit entry', async () => {
    const checkout = await openCheckout();
    await Promise.all([checkout.attempt.confirm('succeeded'), checkout.attempt.confirm('succeeded')]);
    assert.deepEqual(await getState(checkout), PAID_STATE);
    assert.deepEqual(await listChargeActions(checkout), ['charge.requested', 'charge.paid']);
});

test('a refused payment fails the charge and adds no credit', async () => {
    const checkout = await openCheckout();
    await payCharge(checkout.customer, checkout.charge, 'refuse');
    assert.deepEqual(await getState(checkout), getUncreditedState('failed'));
});

test('an unsigned confirmation is refused', async () => {
    const checkout = await openCheckout();
    const confirmation = { ...checkout.attempt.order, type: 'payment', outcome: 'succeeded' };
    await assert.rejects(checkout.customer.post('/payments/confirmations', confirmation), { status: 401 });
    assert.deepEqual(await getState(checkout), getUncreditedState('requested'));
});

test('a failure after paid leaves the charge paid', async () => {
    const checkout = await completeCheckout();
    await checkout.attempt.confirm('failed');
    assert.deepEqual(await getState(checkout), PAID_STATE);
});

test('a success after failed makes the charge paid', async () => {
    const checkout = await openCheckout();
    await checkout.attempt.confirm('failed');
    await checkout.attempt.confirm('succeeded');
    assert.deepEqual(await getState(checkout), PAID_STATE);
});

test('a failure from before a resend does not fail the new request', async () => {
    const checkout = await openCheckout();
    await applyOwnerAction(checkout, 'resend');
    await checkout.attempt.confirm('failed');
    assert.deepEqual(await getState(checkout), getUncreditedState('requested'));
});

test('a success after cancelled is refunded and logged, with no credit', async () => {
    const checkout = await openCheckout();
    await applyOwnerAction(checkout, 'cancel');
    await checkout.attempt.confirm('succeeded');
    await server.runDueJobs();
    assert.deepEqual(await getState(checkout), getUncreditedState('cancelled'));
    assert.equal(checkout.attempt.order.isRefunded, true);
    assert.equal((await listChargeActions(checkout)).at(-1), 'charge.paymentReturned');
});

test('a success after another attempt paid is refunded and logged, with no second credit', async () => {
    const checkout = await openCheckout();
    const secondAttempt = await startAttempt(server, checkout.customer, checkout.charge);
    await checkout.attempt.confirm('succeeded');
    await secondAttempt.confirm('succeeded');
    await server.runDueJobs();
    assert.deepEqual(await getState(checkout), PAID_STATE);
    assert.deepEqual([checkout.attempt.order.isRefunded, secondAttempt.order.isRefunded], [false, true]);
    assert.equal((await listChargeActions(checkout)).at(-1), 'charge.paymentReturned');
});

for (const mismatch of [{ amountMinor: 500 }, { currency: 'EUR' }]) {
    test(`a success with another ${Object.keys(mismatch)} is refunded and pays nothing`, async () => {
        const checkout = await openCheckout();
        Object.assign(checkout.attempt.order, mismatch);
        await checkout.attempt.confirm('succeeded');
        await server.runDueJobs();
        assert.deepEqual(await getState(checkout), getUncreditedState('requested'));
        assert.equal(checkout.attempt.order.isRefunded, true);
    });
}

test('the job finds a payment whose confirmation was lost', async () => {
    const checkout = await openCheckout();
    paymentProcessor.settleOrder(checkout.attempt.id, 'succeeded');
    await runReconciliation();
    assert.deepEqual(await getState(checkout), PAID_STATE);
});

test('an abandoned checkout leaves the charge requested', async () => {
    const checkout = await openCheckout();
    checkout.attempt.order.outcome = 'expired';
    await runReconciliation();
    assert.deepEqual(await getState(checkout), getUncreditedState('requested'));
});

test('a timeout of the payment service does not fail the charge', async (t) => {
    const checkout = await openCheckout();
    t.mock.method(paymentService, 'startCheckout', rejectWithTimeout);
    await assert.rejects(payCharge(checkout.customer, checkout.charge), { code: 'payment_service_unavailable' });
    assert.deepEqual(await getState(checkout), getUncreditedState('requested'));
});

test('a paid charge cannot be paid again', async () => {
    const { customer, charge } = await completeCheckout();
    await assert.rejects(payCharge(customer, charge), { status: 409, code: 'charge_paid' });
});

test('a refund removes the credit, returns the money and notifies the customer', async () => {
    const checkout = await completeCheckout();
    await applyOwnerAction(checkout, 'refund');
    await server.runDueJobs();
    assert.deepEqual(await getState(checkout), { status: 'refunded', balanceMinor: 0, entryCount: 2 });
    assert.equal(checkout.attempt.order.isRefunded, true);
    const [notice] = await listNotices(checkout.customer, 'charge.refunded');
    assert.equal(notice.text, 'Ace Coaching refunded £500.00 for Ten lessons');
});

test('a success repeated after a refund adds no credit', async () => {
    const checkout = await completeCheckout();
    await applyOwnerAction(checkout, 'refund');
    await checkout.attempt.confirm('succeeded');
    assert.deepEqual(await getState(checkout), { status: 'refunded', balanceMinor: 0, entryCount: 2 });
});

test('a refund of 120.00 with 84.00 of credit left is refused with the cause', async () => {
    const checkout = await completeCheckout({ amountMinor: 12000 });
    await changeCredit({ ...school, ...checkout }, 'spend', 3600);
    await assert.rejects(applyOwnerAction(checkout, 'refund'), {
        status: 409,
        message: "You can't refund £120.00: only £84.00 of credit is left.",
    });
    assert.deepEqual(await getState(checkout), { status: 'paid', balanceMinor: 8400, entryCount: 2 });
});

test('a refund that timed out is sent again', async (t) => {
    const checkout = await completeCheckout();
    const refundMock = t.mock.method(paymentService, 'refundPayment', rejectWithTimeout);
    await applyOwnerAction(checkout, 'refund');
    await server.runDueJobs();
    refundMock.mock.restore();
    await runReconciliation();
    assert.equal(checkout.attempt.order.isRefunded, true);
});

test('a refund that the payment service refuses restores the charge and its credit', async (t) => {
    const checkout = await completeCheckout();
    t.mock.method(paymentService, 'refundPayment', async () => ({ outcome: 'refused' }));
    await applyOwnerAction(checkout, 'refund');
    await server.runDueJobs();
    assert.deepEqual(await getState(checkout), { ...PAID_STATE, entryCount: 3 });
    assert.equal((await listNotices(owner, 'charge.refundRefused')).length, 1);
});

test('a receipt shows the description as text', async () => {
    const { customer, charge } = await completeCheckout({ description: '<b>Lessons</b>' });
    const response = await customer.fetchResponse(`/charges/${charge.id}/receipt`);
    const page = await response.text();
    assert.match(page, /Receipt for £500\.00[^]*Lessons/);
    assert.doesNotMatch(page, /<b>/);
});

test("a phone's checkout returns to a page that opens the app", async () => {
    const { attempt } = await openCheckout();
    const response = await fetch(attempt.order.returnUrl);
    assert.match(await response.text(), /href="sevenish:\/\/app\/payments"/);
});
