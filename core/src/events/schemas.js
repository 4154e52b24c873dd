import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { createPageSchema, idSchema, pointSchema, timestampSchema } from '../common/schemas.js';
import { groupTypeSchema } from '../groups/schemas.js';
import { hobbySchema, levelSchema } from '../hobbies/schemas.js';
import { ANSWER_LABELS, FORMAT_LABELS, TEAM_COLOR_LABELS, VISIBILITY_LABELS } from './labels.js';
import { FREQUENCIES } from './recurrence.js';
import { EVENT_STATUSES } from './status.js';

export const formatSchema = z.enum(Object.keys(FORMAT_LABELS));
export const visibilitySchema = z.enum(Object.keys(VISIBILITY_LABELS));
export const answerSchema = z.enum(Object.keys(ANSWER_LABELS));
export const teamColorSchema = z.enum(Object.keys(TEAM_COLOR_LABELS));

/** An event in a list, as one viewer may see it. `goingCount` includes guests. */
export const eventSummarySchema = z.object({
    id: idSchema,
    groupId: idSchema.nullable(),
    group: z.object({ id: idSchema, name: z.string(), type: groupTypeSchema }).nullable(),
    seriesId: idSchema.nullable(),
    title: z.string(),
    hobby: hobbySchema,
    format: formatSchema,
    visibility: visibilitySchema,
    status: z.enum(EVENT_STATUSES),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    timeZone: z.string(),
    point: pointSchema,
    venueLabel: z.string(),
    capacity: z.number(),
    goingCount: z.number(),
    maybeCount: z.number(),
    waitingCount: z.number(),
    previewAttendees: z.array(personSchema),
    isHost: z.boolean(),
    myAnswer: answerSchema.nullable(),
});

export const attendeeSchema = z.object({
    person: personSchema,
    answer: answerSchema.nullable(),
    isHost: z.boolean(),
    guestNames: z.array(z.string()),
    teamId: idSchema.nullable(),
    isCheckedIn: z.boolean(),
});

/** `checkedInCount` includes guests, and is null unless the viewer is a host. */
export const attendeePageSchema = createPageSchema(attendeeSchema).extend({ checkedInCount: z.number().nullable() });

/** `playerCount` includes guests and players whom the viewer may not see. */
const teamSchema = z.object({
    id: idSchema,
    name: z.string(),
    color: teamColorSchema,
    score: z.number().nullable(),
    playerCount: z.number(),
});

const seriesSchema = z.object({
    frequency: z.enum(FREQUENCIES),
    untilDate: z.string().nullable(),
    description: z.string(),
    occurrences: z.array(z.object({ id: idSchema, startsAt: timestampSchema, isCancelled: z.boolean() })),
});

/** `threadId` is null unless the viewer is in that thread. `clashes` are the viewer's overlapping plans. */
export const eventSchema = eventSummarySchema.extend({
    creatorId: idSchema.nullable(),
    hosts: z.array(personSchema),
    description: z.string(),
    level: levelSchema.nullable(),
    minAge: z.number(),
    maxAge: z.number(),
    country: z.string(),
    maxGuests: z.number(),
    playersChooseTeams: z.boolean(),
    teams: z.array(teamSchema),
    series: seriesSchema.nullable(),
    threadId: idSchema.nullable(),
    repeatEventId: idSchema.nullable(),
    cancellationReason: z.string(),
    myGuestNames: z.array(z.string()),
    myTeamId: idSchema.nullable(),
    waitlistPosition: z.number().nullable(),
    clashes: z.array(z.object({ id: idSchema, title: z.string(), startsAt: timestampSchema, timeZone: z.string() })),
});

export const nextPlanSchema = z.object({ event: eventSummarySchema.nullable(), invitationCount: z.number() });

export const notifiedCountSchema = z.object({ notifiedCount: z.number() });

export const offerSubscriptionSchema = z.object({ isSubscribed: z.boolean() });

export const calendarFeedSchema = z.object({ url: z.string().nullable() });
