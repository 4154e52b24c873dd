import { timingSafeEqual } from 'node:crypto';
import { SIGNATURE_HEADER } from './StandInProcessor.js';

/** Implements the payment interface (docs/payments.md) over a StandInProcessor whose pages are at `pagesUrl`. */
export const createStandInAdapter = (processor, pagesUrl) => ({
    async connectPayout(business) {
        const { accountRef, isConnected } = processor.upsertAccount(business);
        return { accountRef, onboardingUrl: isConnected ? null : `${pagesUrl}/accounts/${accountRef}` };
    },

    async startCheckout(checkout) {
        const { orderId, attemptId } = processor.findOrCreateOrder(checkout);
        return { orderId, checkoutUrl: `${pagesUrl}/checkouts/${attemptId}` };
    },

    async verifyConfirmation({ headers, body }) {
        const expected = Buffer.from(processor.computeSignature(body));
        const actual = Buffer.from(headers[SIGNATURE_HEADER] ?? '');
        if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
            throw new Error(`${SIGNATURE_HEADER} does not match the body`);
        }
        return JSON.parse(body);
    },

    async getAttemptStatus({ attemptId }) {
        const order = processor.findOrder(attemptId);
        if (!order) {
            return { outcome: 'expired' };
        }
        const { outcome, orderId, amountMinor, currency } = order;
        return { outcome, orderId, amountMinor, currency };
    },

    async refundPayment({ attemptId }) {
        // Orders do not survive a restart, so an unknown one is assumed to have been paid in an earlier run.
        const order = processor.findOrder(attemptId) ?? { outcome: 'succeeded' };
        order.isRefunded = order.outcome === 'succeeded';
        return { outcome: order.isRefunded ? 'refunded' : 'refused' };
    },
});
