import { MINUTE_MS } from '@sevenish/core/common/durations';
import { findAttempt, getAttemptReference, updateAttempt } from './attempts.js';
import { applyPaymentOutcome } from './confirmations.js';
import { callPaymentService } from './paymentService.js';
import { applyRefundOutcome } from './refunds.js';

const CHECK_INTERVAL_MS = 5 * MINUTE_MS;
const ATTEMPTS_PER_RUN = 200;

async function pollAttemptStatus(context, attempt) {
    const payment = await callPaymentService(context, 'getAttemptStatus', getAttemptReference(attempt));
    if (payment.outcome !== 'pending') {
        await applyPaymentOutcome(context, attempt.id, payment);
    }
}

async function sendRefund(context, attempt) {
    const { outcome } = await callPaymentService(context, 'refundPayment', getAttemptReference(attempt));
    await applyRefundOutcome(context, attempt.id, outcome);
}

const RESOLVERS_BY_STATUS = { open: pollAttemptStatus, refund_due: sendRefund };

/** After an error the outcome is unknown, so the attempt keeps its status and reconcileAttempts retries it. */
export async function resolveAttempt(context, { attemptId }) {
    const attempt = await findAttempt(context, attemptId);
    await updateAttempt(context, attemptId, { checkedAt: context.clock.getNow() });
    try {
        await RESOLVERS_BY_STATUS[attempt.status]?.(context, attempt);
    } catch (error) {
        context.log.warn({ err: error, attemptId }, `Payment attempt with status ${attempt.status} is unresolved`);
    }
}

/** Asks about attempts whose confirmation never arrived, and retries refunds that got no answer. */
export async function reconcileAttempts(context) {
    if (!context.paymentService) {
        return;
    }
    const attempts = await context.db
        .selectFrom('paymentAttempts')
        .select('id')
        .where('status', 'in', Object.keys(RESOLVERS_BY_STATUS))
        .where('checkedAt', '<=', context.clock.getNowPlus(-CHECK_INTERVAL_MS))
        .orderBy('checkedAt')
        .limit(ATTEMPTS_PER_RUN)
        .execute();
    for (const attempt of attempts) {
        await resolveAttempt(context, { attemptId: attempt.id });
    }
}
