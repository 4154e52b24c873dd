import { enqueueJob } from '../../platform/jobs.js';
import { lockCharge } from './chargeRecords.js';

export const findAttempt = (context, attemptId) =>
    context.db.selectFrom('paymentAttempts').selectAll().where('id', '=', attemptId).executeTakeFirst();

/** Locks the attempt's charge and returns `{ attempt, charge }`, or null for an unknown `attemptId`. */
export async function lockAttempt(tx, attemptId) {
    const unlockedAttempt = await findAttempt(tx, attemptId);
    if (!unlockedAttempt) {
        return null;
    }
    const charge = await lockCharge(tx, unlockedAttempt.chargeId);
    // Read again, because the attempt may have changed during the wait for the lock.
    return { charge, attempt: await findAttempt(tx, attemptId) };
}

export async function updateAttempt(context, attemptId, changes) {
    await context.db.updateTable('paymentAttempts').set(changes).where('id', '=', attemptId).execute();
}

/** Returns how the payment interface identifies an attempt. */
export const getAttemptReference = ({ id, accountRef, orderId }) => ({ attemptId: id, accountRef, orderId });

/** The payment service is called from a job, so a refund is sent only if the transaction commits. */
export async function scheduleRefund(tx, attemptId) {
    await updateAttempt(tx, attemptId, { status: 'refund_due', checkedAt: tx.clock.getNow() });
    await enqueueJob(tx, 'resolveAttempt', { attemptId });
}
