import { z } from 'zod';
import { DAY_MS } from '../common/durations.js';
import { idSchema, timestampSchema } from '../common/schemas.js';

export const ERASURE_DELAY_DAYS = 14;

export const getErasureDate = (deletionRequestedAt) =>
    new Date(new Date(deletionRequestedAt).getTime() + ERASURE_DELAY_DAYS * DAY_MS);

export const deletionRequestSchema = z.object({
    erasesMessages: z.boolean().default(false),
    successorIdsByGroupId: z.record(z.guid(), idSchema).default({}),
});

export const deletionReceiptSchema = z.object({ erasesAt: timestampSchema });

export const ledGroupSchema = z.object({ id: idSchema, name: z.string(), willClose: z.boolean() });
