import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { createLineSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { businessSummarySchema } from './businessSchemas.js';
import { createMoneyFormSchema, createMoneyInputSchema } from './moneySchemas.js';

export const CHARGE_STATUSES = ['requested', 'paid', 'failed', 'refunded', 'cancelled'];

/** A charge in one of these can be paid, resent or cancelled. */
export const UNPAID_STATUSES = ['requested', 'failed'];

const MAX_CUSTOMERS_PER_BATCH = 500;

export const chargeStatusSchema = z.enum(CHARGE_STATUSES);

const description = createLineSchema({ label: 'The description', min: 1, max: 120 });

const customerIds = z
    .array(idSchema)
    .min(1, 'Choose at least one customer.')
    .max(MAX_CUSTOMERS_PER_BATCH, `You can charge up to ${MAX_CUSTOMERS_PER_BATCH} customers at once.`);

export const chargeInputSchema = createMoneyInputSchema({ groupId: idSchema, customerId: idSchema, description });

export const chargeBatchInputSchema = createMoneyInputSchema({ groupId: idSchema, customerIds, description });

export const chargeFormSchema = createMoneyFormSchema({ customerIds, description });

export const chargeSchema = z.object({
    id: idSchema,
    businessId: idSchema,
    business: businessSummarySchema,
    groupId: idSchema,
    customerId: idSchema.nullable(),
    customer: personSchema,
    amountMinor: z.number(),
    currency: z.string(),
    description: z.string(),
    status: chargeStatusSchema,
    providerOrderId: z.string().nullable(),
    createdAt: timestampSchema,
    paidAt: timestampSchema.nullable(),
    refundedAt: timestampSchema.nullable(),
});

export const checkoutSchema = z.object({ attemptId: idSchema, checkoutUrl: z.string() });

/** One item a currency. `months` are the last twelve, oldest first, as "YYYY-MM". */
export const chargeTotalsSchema = z.object({
    currency: z.string(),
    statuses: z.record(chargeStatusSchema, z.object({ count: z.number(), amountMinor: z.number() })),
    months: z.array(z.object({ month: z.string(), amountMinor: z.number() })),
});
