import { runInTransaction } from '../../platform/database/transactions.js';
import { lockAttempt, scheduleRefund, updateAttempt } from './attempts.js';
import { lockOwnedCharge, logChargeAction, sendChargeNotice, updateCharge } from './chargeRecords.js';
import { appendCreditEntry, lockCreditedBalance } from './ledger.js';
import { assertPaymentService } from './paymentService.js';

async function appendRefundEntry(tx, charge, { deltaMinor, reason }) {
    const balance = await lockCreditedBalance(tx, charge.id);
    await appendCreditEntry(tx, balance, { kind: 'refund', deltaMinor, reason, chargeId: charge.id });
}

/** Refunds a paid charge in full. The credit is removed first, so it cannot be spent while the refund is sent. */
export async function refundCharge(tx, ownerId, chargeId) {
    const charge = await lockOwnedCharge(tx, ownerId, chargeId, ['paid']);
    assertPaymentService(tx);
    await appendRefundEntry(tx, charge, { deltaMinor: -charge.amountMinor, reason: charge.description });
    const attempt = await tx.db
        .selectFrom('paymentAttempts')
        .select('id')
        .where((eb) => eb.and({ chargeId, isCredited: true }))
        .executeTakeFirstOrThrow();
    await scheduleRefund(tx, attempt.id);
    const changes = { status: 'refunded', refundedAt: tx.clock.getNow() };
    return updateCharge(tx, charge, { actorId: ownerId, action: 'charge.refunded', changes });
}

async function applyRefundSuccess(tx, { attempt, charge }) {
    await updateAttempt(tx, attempt.id, { status: 'refunded' });
    const kind = attempt.isCredited ? 'charge.refunded' : 'charge.paymentReturned';
    await sendChargeNotice(tx, charge, { kind, userId: charge.customerId });
}

async function applyRefundRefusal(tx, { attempt, charge }) {
    await updateAttempt(tx, attempt.id, { status: 'refund_refused' });
    const logFields = { actorId: null, action: 'charge.refundRefused' };
    if (attempt.isCredited) {
        const reason = `Refund refused: ${charge.description}`;
        await appendRefundEntry(tx, charge, { deltaMinor: charge.amountMinor, reason });
        await updateCharge(tx, charge, { ...logFields, changes: { status: 'paid', refundedAt: null } });
    } else {
        await logChargeAction(tx, charge, logFields);
    }
    await sendChargeNotice(tx, charge, { kind: 'charge.refundRefused', userId: charge.business.ownerId });
}

export function applyRefundOutcome(context, attemptId, outcome) {
    return runInTransaction(context, async (tx) => {
        const records = await lockAttempt(tx, attemptId);
        if (records.attempt.status === 'refund_due') {
            const applyOutcome = outcome === 'refunded' ? applyRefundSuccess : applyRefundRefusal;
            await applyOutcome(tx, records);
        }
    });
}
