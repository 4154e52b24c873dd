import { z } from 'zod';
import { freeTimesSchema, personSchema } from '../accounts/schemas.js';
import {
    createTextSchema,
    idSchema,
    pageQuerySchema,
    radiusKmSchema,
    searchQuerySchema,
    timestampSchema,
} from '../common/schemas.js';
import { hobbyNameSchema, LEVELS, levelSchema, memberHobbySchema } from '../hobbies/schemas.js';

export const MAX_BOND_NOTE_LENGTH = 200;

const createCommaListSchema = (arraySchema) =>
    z
        .string()
        .transform((text) => text.split(',').filter(Boolean))
        .pipe(arraySchema)
        .prefault('');

export const discoverQuerySchema = pageQuerySchema.extend({
    radiusKm: radiusKmSchema,
    hobby: hobbyNameSchema.optional(),
    levels: createCommaListSchema(z.array(levelSchema).max(LEVELS.length)),
    freeTimes: createCommaListSchema(freeTimesSchema),
});

export const bondRequestSchema = z.object({
    addresseeId: idSchema,
    note: createTextSchema({ label: 'Your note', max: MAX_BOND_NOTE_LENGTH }).default(''),
});

const directionSchema = z.enum(['incoming', 'outgoing']);

export const bondsQuerySchema = searchQuerySchema.extend({
    status: z.enum(['pending', 'accepted']).optional(),
    direction: directionSchema.optional(),
});

/** `direction` is relative to the caller. `threadId` is null unless the bond is accepted. */
const bondSummarySchema = z.object({
    id: idSchema,
    status: z.enum(['pending', 'accepted', 'declined', 'cancelled']),
    direction: directionSchema,
    note: z.string(),
    threadId: idSchema.nullable(),
});

/** `person` is the other member. */
export const bondSchema = bondSummarySchema.extend({
    requesterId: idSchema,
    addresseeId: idSchema,
    person: personSchema,
    sharedHobbies: z.array(memberHobbySchema),
    createdAt: timestampSchema,
    respondedAt: timestampSchema.nullable(),
});

export const bondCountsSchema = z.object({ incoming: z.number(), outgoing: z.number(), accepted: z.number() });

/** Another member as the caller may see them. Hidden details are null or empty. */
export const memberSchema = personSchema.extend({
    bio: z.string(),
    age: z.number().nullable(),
    cityLabel: z.string().nullable(),
    distanceLabel: z.string().nullable(),
    sharedHobbies: z.array(memberHobbySchema),
    otherHobbies: z.array(memberHobbySchema),
    sharedFreeTimes: freeTimesSchema,
    bond: bondSummarySchema.nullable(),
});

/** `requestRefusal` says why the caller cannot send a bond request, when there is no bond or pending request. */
export const memberDetailSchema = memberSchema.extend({
    isBlocked: z.boolean(),
    requestRefusal: z.string().nullable(),
});

export const blockInputSchema = z.object({ blockedId: idSchema });

export const blockedPersonSchema = personSchema.extend({ blockedAt: timestampSchema });
