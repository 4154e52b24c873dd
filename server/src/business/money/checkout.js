import { UNPAID_STATUSES } from '@sevenish/core/business/chargeSchemas';
import { businessRefusals } from '@sevenish/core/business/refusals';
import { HOUR_MS } from '@sevenish/core/common/durations';
import { consumeQuota } from '../../platform/quotas.js';
import { assertNotSuspended } from '../access.js';
import { updateAttempt } from './attempts.js';
import { assertChargeStatus, loadCharge } from './chargeRecords.js';
import { assertPaymentService, callPaymentServiceOrRefuse } from './paymentService.js';
import { getReturnUrl } from './returnPage.js';

const ATTEMPT_QUOTA = { name: 'paymentAttempts', limit: 20, windowMs: HOUR_MS };

function assertPayable(context, charge) {
    assertChargeStatus(charge, UNPAID_STATUSES);
    assertNotSuspended(charge.business);
    assertPaymentService(context);
    if (charge.business.status === 'pending') {
        throw businessRefusals.paymentNotSetUp();
    }
}

function insertAttempt(context, charge) {
    const now = context.clock.getNow();
    return context.db
        .insertInto('paymentAttempts')
        .values({
            chargeId: charge.id,
            requestNumber: charge.requestNumber,
            accountRef: charge.business.payoutAccountRef,
            status: 'open',
            createdAt: now,
            checkedAt: now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
}

/** Opens an attempt and returns its checkout address. The charge itself changes only on confirmation. */
export async function startCheckout(context, customerId, chargeId, client) {
    const charge = await loadCharge(context, customerId, chargeId, 'customer');
    assertPayable(context, charge);
    await consumeQuota(context, ATTEMPT_QUOTA, chargeId);

    // Committed before the call: after a timeout the attempt stays open, and the reconciliation job resolves it.
    const { id: attemptId, accountRef } = await insertAttempt(context, charge);
    const { orderId, checkoutUrl } = await callPaymentServiceOrRefuse(context, 'startCheckout', {
        attemptId,
        accountRef,
        amountMinor: charge.amountMinor,
        currency: charge.currency,
        description: `${charge.business.name}: ${charge.description}`,
        returnUrl: getReturnUrl(context, client, 'payments'),
    });
    await updateAttempt(context, attemptId, { orderId });
    return { attemptId, checkoutUrl };
}
