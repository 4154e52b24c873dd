import { z } from 'zod';
import { MAX_AGE, MIN_AGE } from '../accounts/age.js';
import { createPageSchema, idSchema, pointSchema, radiusKmSchema, timestampSchema } from '../common/schemas.js';
import { ageLimitSchema, ageOrderCheck } from '../groups/ageRange.js';
import { groupTypeSchema } from '../groups/schemas.js';
import { levelSchema } from '../hobbies/schemas.js';
import { hobbyNameSchema } from '../hobbies/schemas.js';
import { pointQuerySchema } from '../places/schemas.js';

export const MAX_MAP_ITEM_COUNT = 200;

const ageParamSchema = z.coerce.number().pipe(ageLimitSchema);

export const mapQuerySchema = pointQuerySchema
    .partial()
    .extend({
        radiusKm: radiusKmSchema,
        kind: z.enum(['group', 'event']).optional(),
        groupType: groupTypeSchema.optional(),
        hobby: hobbyNameSchema.optional(),
        minAge: ageParamSchema.default(MIN_AGE),
        maxAge: ageParamSchema.default(MAX_AGE),
        limit: z.coerce.number().int().min(1).max(MAX_MAP_ITEM_COUNT).default(MAX_MAP_ITEM_COUNT),
    })
    .check(ageOrderCheck)
    .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
        path: ['lng'],
        error: 'Expected both lat and lng, or neither.',
    });

/** `distanceLabel` is measured from the viewer's home, wherever the search is centred. */
const baseItemSchema = z.object({
    id: idSchema,
    point: pointSchema,
    title: z.string(),
    hobbyName: z.string(),
    locationLabel: z.string(),
    distanceLabel: z.string(),
});

const groupItemSchema = baseItemSchema.extend({
    kind: z.literal('group'),
    groupType: groupTypeSchema,
    memberCount: z.number(),
    coverUrl: z.string().nullable(),
});

const eventItemSchema = baseItemSchema.extend({
    kind: z.literal('event'),
    startsAt: timestampSchema,
    timeZone: z.string(),
    isLive: z.boolean(),
    goingCount: z.number(),
    level: levelSchema.nullable(),
});

/** `isTruncated` is true if more items match than the nearest ones in `items`. */
export const mapResultSchema = createPageSchema(
    z.discriminatedUnion('kind', [groupItemSchema, eventItemSchema]),
).extend({
    isTruncated: z.boolean(),
});
