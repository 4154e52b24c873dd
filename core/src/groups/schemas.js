import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import {
    createLineSchema,
    createTextSchema,
    idSchema,
    pointSchema,
    radiusKmSchema,
    searchQuerySchema,
    timestampSchema,
} from '../common/schemas.js';
import { hobbyInputSchema, hobbySchema } from '../hobbies/schemas.js';
import { ageLimitSchema, ageOrderCheck } from './ageRange.js';
import { GROUP_TYPE_LABELS } from './labels.js';
import { ROLES } from './permissions.js';

export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_GROUP_DESCRIPTION_LENGTH = 1000;
export const MAX_REQUEST_NOTE_LENGTH = 300;
export const MIN_GROUP_SIZE = 2;
export const MAX_GROUP_SIZE = 10_000;

/** The types that need no business account. A group can change between them. */
export const CLUB_TYPES = ['public', 'private'];

const SIZE_ERROR = 'A group can have 2 to 10,000 members.';

export const groupTypeSchema = z.enum(Object.keys(GROUP_TYPE_LABELS));

const roleSchema = z.enum(ROLES);

const membershipStatusSchema = z.enum(['requested', 'invited', 'active', 'removed']);

const groupFieldsSchema = z.object({
    name: createLineSchema({ label: 'The name', min: 2, max: MAX_GROUP_NAME_LENGTH }),
    description: createTextSchema({ label: 'The description', max: MAX_GROUP_DESCRIPTION_LENGTH }).optional(),
    hobby: hobbyInputSchema,
    type: groupTypeSchema,
    point: pointSchema,
    areaLabel: createLineSchema({ label: 'The meeting area', min: 1, max: 80 }),
    minAge: ageLimitSchema,
    maxAge: ageLimitSchema,
    maxMembers: z.int(SIZE_ERROR).min(MIN_GROUP_SIZE, SIZE_ERROR).max(MAX_GROUP_SIZE, SIZE_ERROR),
    membersCreateEvents: z.boolean().optional(),
    coverFileId: idSchema.nullish(),
});

export const groupInputSchema = groupFieldsSchema.check(ageOrderCheck);

export const groupChangesSchema = groupFieldsSchema.partial();

export const joinInputSchema = z.object({
    note: createTextSchema({ label: 'Your note', max: MAX_REQUEST_NOTE_LENGTH }).default(''),
});

export const nearbyGroupSearchSchema = searchQuerySchema.extend({
    radiusKm: radiusKmSchema,
    onlyMyHobbies: z.stringbool().default(false),
    onlyMyAge: z.stringbool().default(false),
});

export const memberSearchSchema = searchQuerySchema.extend({
    status: z.enum(['active', 'requested', 'invited', 'banned']).default('active'),
});

/** A group as one viewer may see it. `role` and `threadId` are null unless the viewer is an active member. */
export const groupSchema = z.object({
    id: idSchema,
    name: z.string(),
    description: z.string(),
    hobbyId: idSchema,
    hobby: hobbySchema,
    type: groupTypeSchema,
    point: pointSchema,
    areaLabel: z.string(),
    distanceLabel: z.string(),
    minAge: z.number(),
    maxAge: z.number(),
    maxMembers: z.number(),
    memberCount: z.number(),
    membersCreateEvents: z.boolean(),
    businessId: idSchema.nullable(),
    coverFileId: idSchema.nullable(),
    coverUrl: z.string().nullable(),
    createdAt: timestampSchema,
    leaderId: idSchema.nullable(),
    leader: personSchema.nullable(),
    previewMembers: z.array(personSchema),
    role: roleSchema.nullable(),
    membershipStatus: membershipStatusSchema.nullable(),
    isBanned: z.boolean(),
    threadId: idSchema.nullable(),
    requestCount: z.number(),
});

export const groupMemberSchema = z.object({
    person: personSchema,
    role: roleSchema,
    status: membershipStatusSchema,
    requestNote: z.string(),
    /** When the person joined, asked, was invited or was banned, whichever the list is of. */
    since: timestampSchema.nullable(),
});
