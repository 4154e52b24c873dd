import { z } from 'zod';
import { createLineSchema, createTextSchema, idSchema, pointSchema, timestampSchema } from '../common/schemas.js';
import { hobbyInputSchema, levelSchema, memberHobbySchema } from '../hobbies/schemas.js';
import { getAge, MIN_AGE } from './age.js';
import { FREE_TIMES } from './freeTimes.js';
import { accountRefusals } from './refusals.js';

const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 300;
export const MAX_HOBBY_COUNT = 20;
export const CODE_LENGTH = 6;

const EMAIL_ERROR = 'Enter an e-mail address like name@example.com.';

export const emailSchema = z.string(EMAIL_ERROR).trim().toLowerCase().max(254, EMAIL_ERROR).pipe(z.email(EMAIL_ERROR));

export const codeSchema = z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
    email: emailSchema,
    code: codeSchema,
    deviceName: createLineSchema({ label: 'The device name', max: 80 }).optional(),
});

export const emailChangeSchema = z.object({ email: emailSchema, code: codeSchema });

export const sessionSchema = z.object({
    id: idSchema,
    deviceName: z.string().nullable(),
    createdAt: timestampSchema,
    isCurrent: z.boolean(),
});

export const privacyInputSchema = z.object({ discoverable: z.boolean().optional(), showAge: z.boolean().optional() });

export const freeTimesSchema = z.array(z.enum(FREE_TIMES)).max(FREE_TIMES.length);

export const profileInputSchema = privacyInputSchema.extend({
    displayName: createLineSchema({ label: 'Your name', min: 2, max: MAX_DISPLAY_NAME_LENGTH }),
    birthDate: z.iso.date('Choose your birth date.').refine((date) => date >= '1900', 'Check the year.'),
    hobbies: z
        .array(hobbyInputSchema.extend({ level: levelSchema.nullish() }))
        .min(1, 'Pick at least one hobby.')
        .max(MAX_HOBBY_COUNT, `Pick at most ${MAX_HOBBY_COUNT} hobbies.`),
    homePoint: pointSchema,
    cityLabel: createLineSchema({ label: 'Your city', min: 1, max: 80 }),
    acceptedTerms: z.literal(true, 'Accept the terms to continue.'),
    bio: createTextSchema({ label: 'Your bio', max: MAX_BIO_LENGTH }).optional(),
    freeTimes: freeTimesSchema.optional(),
});

/** Lets the setup form report the age limit on its first step. The server checks it against its own clock. */
export const profileSetupSchema = profileInputSchema.extend({
    birthDate: profileInputSchema.shape.birthDate.refine(
        (birthDate) => getAge(birthDate, new Date()) >= MIN_AGE,
        accountRefusals.tooYoung().message,
    ),
});

/** The signed-in member's own record. Profile fields are null until setup is complete. */
export const ownUserSchema = z.object({
    id: idSchema,
    email: z.string(),
    hasProfile: z.boolean(),
    displayName: z.string().nullable(),
    birthDate: z.string().nullable(),
    photoUrl: z.string().nullable(),
    bio: z.string(),
    homePoint: pointSchema.nullable(),
    cityLabel: z.string().nullable(),
    country: z.string().nullable(),
    hobbies: z.array(memberHobbySchema),
    freeTimes: freeTimesSchema,
    discoverable: z.boolean(),
    showAge: z.boolean(),
    isMinor: z.boolean(),
    isBusiness: z.boolean(),
    createdAt: timestampSchema,
    deletionRequestedAt: timestampSchema.nullable(),
    suspendedAt: timestampSchema.nullable(),
    suspensionReason: z.string().nullable(),
});

/** All that a list shows of another member. `id` is null for a deleted user. */
export const personSchema = z.object({
    id: idSchema.nullable(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
});

export const signInResultSchema = z.object({ token: z.string(), user: ownUserSchema });
