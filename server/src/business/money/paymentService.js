import { once } from 'node:events';
import { businessRefusals } from '@sevenish/core/business/refusals';
import { SECOND_MS } from '@sevenish/core/common/durations';
import { idSchema } from '@sevenish/core/common/schemas';
import { z } from 'zod';

// Shorter than the app's request timeout, so the member gets the server's refusal.
const CALL_TIMEOUT_MS = 10 * SECOND_MS;

const referenceSchema = z.string().min(1).max(255);
const pageUrlSchema = z.url({ protocol: /^https?$/ });

const settledPaymentSchema = z.object({
    outcome: z.enum(['succeeded', 'failed']),
    orderId: referenceSchema,
    amountMinor: z.number().int(),
    currency: z.string().toUpperCase(),
});

/** The payment interface: each method of an adapter, and what it resolves to. See docs/payments.md. */
const RESULT_SCHEMAS = {
    connectPayout: z.object({ accountRef: referenceSchema, onboardingUrl: pageUrlSchema.nullable() }),
    startCheckout: z.object({ orderId: referenceSchema, checkoutUrl: pageUrlSchema }),
    verifyConfirmation: z.discriminatedUnion('type', [
        settledPaymentSchema.extend({ type: z.literal('payment'), attemptId: idSchema }),
        z.object({ type: z.literal('payout'), accountRef: referenceSchema }),
        z.object({ type: z.literal('ignored') }),
    ]),
    getAttemptStatus: z.union([settledPaymentSchema, z.object({ outcome: z.enum(['pending', 'expired']) })]),
    refundPayment: z.object({ outcome: z.enum(['refunded', 'refused']) }),
};

async function rejectOnAbort(signal) {
    await once(signal, 'abort');
    throw signal.reason;
}

/** Calls the adapter and validates its result. A rejection, timeouts included, means that the outcome is unknown. */
export async function callPaymentService({ paymentService }, methodName, input) {
    const signal = AbortSignal.timeout(CALL_TIMEOUT_MS);
    const result = await Promise.race([paymentService[methodName](input, { signal }), rejectOnAbort(signal)]);
    return RESULT_SCHEMAS[methodName].parse(result);
}

export function assertPaymentService(context) {
    if (!context.paymentService) {
        throw businessRefusals.paymentNotSetUp();
    }
}

/** Like callPaymentService, for a member who is waiting: a failure is logged and becomes a 503 refusal. */
export async function callPaymentServiceOrRefuse(context, methodName, input) {
    try {
        return await callPaymentService(context, methodName, input);
    } catch (error) {
        context.log.warn({ err: error }, `paymentService.${methodName} failed`);
        throw businessRefusals.paymentServiceUnavailable();
    }
}
