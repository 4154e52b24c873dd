import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { createLineSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { createMoneyFormSchema, createMoneyInputSchema } from './moneySchemas.js';

export const CREDIT_KIND_LABELS = { charge: 'Paid online', cash: 'Added by hand', spend: 'Spent', refund: 'Refund' };

const reason = createLineSchema({ label: 'The reason', min: 1, max: 120 });

export const creditInputSchema = createMoneyInputSchema({
    customerId: idSchema,
    kind: z.enum(['cash', 'spend']),
    reason,
});

export const creditFormSchema = createMoneyFormSchema({ reason });

export const eventSpendInputSchema = createMoneyInputSchema({ eventId: idSchema, reason });

export const eventSpendFormSchema = createMoneyFormSchema({ eventId: z.string().min(1, 'Choose an event.'), reason });

export const balanceSchema = z.object({
    id: idSchema,
    businessId: idSchema,
    businessName: z.string(),
    customerId: idSchema.nullable(),
    customer: personSchema,
    currency: z.string(),
    balanceMinor: z.number(),
    updatedAt: timestampSchema,
});

export const creditEntrySchema = z.object({
    id: idSchema,
    balanceId: idSchema,
    businessId: idSchema,
    customerId: idSchema.nullable(),
    kind: z.enum(Object.keys(CREDIT_KIND_LABELS)),
    deltaMinor: z.number(),
    balanceAfterMinor: z.number(),
    currency: z.string(),
    reason: z.string(),
    chargeId: idSchema.nullable(),
    createdAt: timestampSchema,
});

/** One item a currency. `chargeMinor` is net of refunds, so `balanceMinor` is charge + cash - spent. */
export const creditTotalsSchema = z.object({
    currency: z.string(),
    balanceMinor: z.number(),
    chargeMinor: z.number(),
    cashMinor: z.number(),
    spentMinor: z.number(),
});

export const attendedEventSchema = z.object({
    id: idSchema,
    title: z.string(),
    startsAt: timestampSchema,
    timeZone: z.string(),
    checkedInCount: z.number(),
    spentCount: z.number(),
    lastSpend: z.object({ amountMinor: z.number(), currency: z.string() }).nullable(),
});

export const eventSpendResultSchema = z.object({
    spent: z.array(personSchema),
    alreadySpent: z.array(personSchema),
    insufficient: z.array(personSchema),
});
