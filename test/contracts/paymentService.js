import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { callPaymentService } from '@sevenish/server/business/money/paymentService';

const PRICE = { amountMinor: 1999, currency: 'EUR' };

/**
 * Declares the tests that every payment adapter must pass. The two callbacks act as the person on the
 * processor's pages, and resolve to the `{ headers, body }` of the confirmation that the processor then sends:
 * `completeOnboarding({ accountRef, onboardingUrl })` and `completeCheckout({ attemptId, checkoutUrl }, outcome)`.
 */
export function describePaymentContract(name, { paymentService, returnUrl, completeOnboarding, completeCheckout }) {
    const callMethod = (methodName, input) => callPaymentService({ paymentService }, methodName, input);

    const buildBusiness = () => ({
        businessId: randomUUID(),
        businessName: 'Contract Test',
        country: 'DE',
        accountRef: null,
        returnUrl,
    });

    async function connectAccount() {
        const business = buildBusiness();
        const connection = await callMethod('connectPayout', business);
        const request = await completeOnboarding(connection);
        return { business, accountRef: connection.accountRef, request };
    }

    async function startAttempt() {
        const { accountRef } = await connectAccount();
        const input = { attemptId: randomUUID(), accountRef, description: 'One lesson', returnUrl, ...PRICE };
        const { orderId, checkoutUrl } = await callMethod('startCheckout', input);
        return { input, checkoutUrl, attempt: { attemptId: input.attemptId, accountRef, orderId } };
    }

    async function completeAttempt(outcome) {
        const { attempt, checkoutUrl } = await startAttempt();
        return { attempt, request: await completeCheckout({ ...attempt, checkoutUrl }, outcome) };
    }

    describe(`payment contract: ${name}`, () => {
        test('a business keeps one payout account', async () => {
            const business = buildBusiness();
            const first = await callMethod('connectPayout', business);
            const second = await callMethod('connectPayout', business);
            assert.equal(second.accountRef, first.accountRef);
        });

        test('finished onboarding is confirmed', async () => {
            const { accountRef, request } = await connectAccount();
            assert.deepEqual(await callMethod('verifyConfirmation', request), { type: 'payout', accountRef });
        });

        test('a connected account needs no onboarding', async () => {
            const { business, accountRef } = await connectAccount();
            assert.equal((await callMethod('connectPayout', { ...business, accountRef })).onboardingUrl, null);
        });

        test('a repeated checkout keeps its order', async () => {
            const { input, attempt } = await startAttempt();
            assert.equal((await callMethod('startCheckout', input)).orderId, attempt.orderId);
        });

        test('an unanswered checkout is pending', async () => {
            const { attempt } = await startAttempt();
            assert.deepEqual(await callMethod('getAttemptStatus', attempt), { outcome: 'pending' });
        });

        test('an attempt that never reached the processor is expired', async () => {
            const { accountRef } = await connectAccount();
            const attempt = { attemptId: randomUUID(), accountRef, orderId: null };
            assert.deepEqual(await callMethod('getAttemptStatus', attempt), { outcome: 'expired' });
        });

        for (const outcome of ['succeeded', 'failed']) {
            test(`a ${outcome} payment is confirmed with its attempt and amount`, async () => {
                const { attempt, request } = await completeAttempt(outcome);
                const { attemptId, orderId } = attempt;
                const expected = { type: 'payment', attemptId, orderId, outcome, ...PRICE };
                assert.deepEqual(await callMethod('verifyConfirmation', request), expected);
            });

            test(`a ${outcome} payment reports its status`, async () => {
                const { attempt } = await completeAttempt(outcome);
                const expected = { outcome, orderId: attempt.orderId, ...PRICE };
                assert.deepEqual(await callMethod('getAttemptStatus', attempt), expected);
            });
        }

        test('a confirmation with a changed body is rejected', async () => {
            const { request } = await completeAttempt('succeeded');
            const other = await completeAttempt('succeeded');
            await assert.rejects(callMethod('verifyConfirmation', { ...request, body: other.request.body }));
        });

        test('a confirmation without a signature is rejected', async () => {
            const { request } = await completeAttempt('succeeded');
            await assert.rejects(callMethod('verifyConfirmation', { ...request, headers: {} }));
        });

        test('a refund can be repeated', async () => {
            const { attempt } = await completeAttempt('succeeded');
            assert.deepEqual(await callMethod('refundPayment', attempt), { outcome: 'refunded' });
            assert.deepEqual(await callMethod('refundPayment', attempt), { outcome: 'refunded' });
        });

        test('a refund of a failed payment is refused', async () => {
            const { attempt } = await completeAttempt('failed');
            assert.deepEqual(await callMethod('refundPayment', attempt), { outcome: 'refused' });
        });
    });
}
