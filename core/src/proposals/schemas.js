import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { idSchema, pointSchema, timestampSchema } from '../common/schemas.js';
import { visibilitySchema } from '../events/schemas.js';
import { hobbySchema } from '../hobbies/schemas.js';

export const voteAnswerSchema = z.enum(['yes', 'maybe', 'no']);

const plainOptionSchema = z.object({
    id: idSchema,
    label: z.string(),
    point: pointSchema,
    at: timestampSchema,
    timeZone: z.string(),
});

/** `counts` include voters whom the viewer may not see. `previewVoters` are the first visible ones who said yes. */
const optionSchema = plainOptionSchema.extend({
    counts: z.record(voteAnswerSchema, z.number()),
    previewVoters: z.array(personSchema),
    myAnswer: voteAnswerSchema.nullable(),
    canEdit: z.boolean(),
});

/** A proposal in a thread, as one member sees it. `seq` is that of its message. */
export const proposalSchema = z.object({
    id: idSchema,
    threadId: idSchema,
    seq: z.number(),
    isPrivate: z.boolean(),
    status: z.enum(['open', 'agreed', 'declined', 'withdrawn', 'expired']),
    proposerId: idSchema.nullable(),
    hasNote: z.boolean(),
    title: z.string(),
    hobby: hobbySchema,
    durationMinutes: z.number(),
    capacity: z.number(),
    threshold: z.object({ yesCount: z.number(), deadlineAt: timestampSchema }).nullable(),
    closesAt: timestampSchema,
    options: z.array(optionSchema),
    leadingOptionId: idSchema.nullable(),
    eventId: idSchema.nullable(),
    canEdit: z.boolean(),
    canAddOption: z.boolean(),
    canPick: z.boolean(),
    canWithdraw: z.boolean(),
});

export const voteSchema = z.object({ id: idSchema, person: personSchema, answer: voteAnswerSchema });

/** `proposal` is null if the request has none, or if all its times have passed. */
export const bondProposalSchema = z.object({
    proposal: z.object({ title: z.string(), hobby: hobbySchema, options: z.array(plainOptionSchema) }).nullable(),
});

/** The fields of eventInputSchema that follow from a proposal and one of its options. */
export const proposalDraftSchema = z.object({
    groupId: idSchema.nullable(),
    visibility: visibilitySchema,
    title: z.string(),
    hobby: z.object({ name: z.string() }),
    minAge: z.number(),
    maxAge: z.number(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    point: pointSchema,
    venueLabel: z.string(),
    capacity: z.number(),
    isHostGoing: z.boolean(),
});

/** `freeCount` is how many of `memberCount` members are usually free at that time of the week. */
export const suggestionsSchema = z.object({
    hobbyNames: z.array(z.string()),
    capacity: z.number(),
    memberCount: z.number(),
    isPrivate: z.boolean(),
    canSetThreshold: z.boolean(),
    timeZone: z.string(),
    times: z.array(z.object({ at: timestampSchema, freeCount: z.number() })),
    places: z.array(z.object({ label: z.string(), point: pointSchema, source: z.enum(['thread', 'nearby']) })),
});
