import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { MINUTE_MS } from '../common/durations.js';
import { idSchema, pointSchema, timestampSchema } from '../common/schemas.js';

export const POSITION_INTERVAL_MS = MINUTE_MS;

export const positionInputSchema = z.object({ eventId: idSchema, ...pointSchema.shape });

export const sharingSwitchSchema = z.object({ shareLocation: z.boolean() });

/** A live event for which the caller has sharing switched on. */
export const locationShareSchema = z.object({ eventId: idSchema, groupName: z.string(), endsAt: timestampSchema });

export const liveEventSchema = z.object({
    id: idSchema,
    title: z.string(),
    point: pointSchema,
    venueLabel: z.string(),
    endsAt: timestampSchema,
    positions: z.array(z.object({ person: personSchema, ...pointSchema.shape, at: timestampSchema })),
});
