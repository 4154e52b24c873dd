import { z } from 'zod';
import { createLineSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { findCountry } from './countries.js';

export const businessInputSchema = z.object({
    name: createLineSchema({ label: 'The business name', min: 2, max: 60 }),
    category: createLineSchema({ label: 'The category', max: 40 }).refine(Boolean, 'Choose a category.'),
    country: z.string('Choose a country.').trim().toUpperCase().refine(findCountry, 'Choose a country.'),
});

/** What customers and staff see of a business. */
export const businessSummarySchema = z.object({
    id: idSchema,
    name: z.string(),
    status: z.enum(['pending', 'active', 'suspended']),
});

export const businessSchema = businessSummarySchema.extend({
    ownerId: idSchema,
    category: z.string(),
    country: z.string(),
    defaultCurrency: z.string(),
    payoutAccountRef: z.string().nullable(),
    hasPaymentService: z.boolean(),
    groups: z.array(
        z.object({ id: idSchema, name: z.string(), hobbyName: z.string(), closedAt: timestampSchema.nullable() }),
    ),
});

/** `client` decides where the payment service's page sends the member afterwards. */
export const returnTargetSchema = z.object({ client: z.enum(['phone', 'browser']).default('phone') });

/** `onboardingUrl` is null once the payout method is connected. */
export const payoutConnectionSchema = z.object({ onboardingUrl: z.string().nullable() });
