import { UNPAID_STATUSES } from '@sevenish/core/business/chargeSchemas';
import { businessRefusals } from '@sevenish/core/business/refusals';
import { runInTransaction } from '../../platform/database/transactions.js';
import { lockAttempt, scheduleRefund, updateAttempt } from './attempts.js';
import { logChargeAction, sendChargeNotice, updateCharge, withdrawPaymentRequest } from './chargeRecords.js';
import { appendCreditEntry, lockBalance } from './ledger.js';
import { assertPaymentService, callPaymentService } from './paymentService.js';
import { markPayoutConnected } from './payouts.js';

// In every other status, the attempt's money has already been accounted for.
const UNFUNDED_STATUSES = ['open', 'expired', 'failed'];

const notifyOwner = (tx, charge, kind) =>
    sendChargeNotice(tx, charge, { kind, userId: charge.business.ownerId, actorId: charge.customerId });

const canAcceptPayment = (charge, payment) =>
    UNPAID_STATUSES.includes(charge.status) &&
    charge.business.status !== 'suspended' &&
    payment.amountMinor === charge.amountMinor &&
    payment.currency === charge.currency;

async function markPaid(tx, charge, orderId) {
    const changes = { status: 'paid', paidAt: tx.clock.getNow(), providerOrderId: orderId };
    await updateCharge(tx, charge, { actorId: charge.customerId, action: 'charge.paid', changes });
    await appendCreditEntry(tx, await lockBalance(tx, charge), {
        kind: 'charge',
        deltaMinor: charge.amountMinor,
        reason: charge.description,
        chargeId: charge.id,
    });
    await withdrawPaymentRequest(tx, charge);
    await notifyOwner(tx, charge, 'charge.paid');
}

async function applySuccess(tx, { attempt, charge }, payment) {
    if (!UNFUNDED_STATUSES.includes(attempt.status)) {
        return;
    }
    const isCredited = canAcceptPayment(charge, payment);
    await updateAttempt(tx, attempt.id, { status: 'succeeded', orderId: payment.orderId, isCredited });
    if (isCredited) {
        await markPaid(tx, charge, payment.orderId);
    } else {
        await scheduleRefund(tx, attempt.id);
        await logChargeAction(tx, charge, { actorId: null, action: 'charge.paymentReturned' });
    }
}

async function applyFailure(tx, { attempt, charge }) {
    if (attempt.status !== 'open') {
        return;
    }
    await updateAttempt(tx, attempt.id, { status: 'failed' });
    if (charge.status === 'requested' && attempt.requestNumber === charge.requestNumber) {
        const changes = { status: 'failed' };
        await updateCharge(tx, charge, { actorId: charge.customerId, action: 'charge.failed', changes });
        await notifyOwner(tx, charge, 'charge.failed');
    }
}

async function applyExpiry(tx, { attempt }) {
    if (attempt.status === 'open') {
        await updateAttempt(tx, attempt.id, { status: 'expired' });
    }
}

const HANDLERS_BY_OUTCOME = { succeeded: applySuccess, failed: applyFailure, expired: applyExpiry };

/** Records what the payment service reported of an attempt. Reports may be late, repeated or out of order. */
export function applyPaymentOutcome(context, attemptId, payment) {
    return runInTransaction(context, async (tx) => {
        const records = await lockAttempt(tx, attemptId);
        if (records) {
            await HANDLERS_BY_OUTCOME[payment.outcome](tx, records, payment);
        }
    });
}

/** Handles a call from the payment service. `request` is its `{ headers, body }`, with the body as raw bytes. */
export async function handleConfirmation(context, request) {
    assertPaymentService(context);
    const confirmation = await callPaymentService(context, 'verifyConfirmation', request).catch((error) => {
        context.log.warn({ err: error }, 'paymentService.verifyConfirmation rejected a request');
        throw businessRefusals.invalidConfirmation();
    });
    if (confirmation.type === 'payment') {
        await applyPaymentOutcome(context, confirmation.attemptId, confirmation);
    } else if (confirmation.type === 'payout') {
        await markPayoutConnected(context, confirmation.accountRef);
    }
}
