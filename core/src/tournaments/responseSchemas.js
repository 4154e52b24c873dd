import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { idSchema, timestampSchema } from '../common/schemas.js';
import { eventSummarySchema } from '../events/schemas.js';
import { resultSchema, settingsSchema, timetableSchema } from './inputSchemas.js';
import { FORMAT_LABELS } from './labels.js';
import { BRACKET_STAGES, MATCH_STATUSES, TABLE_STAGES } from './matches.js';

const formatKindSchema = z.enum(Object.keys(FORMAT_LABELS));

const formatSchema = z.object({
    kind: formatKindSchema,
    poolCount: z.number(),
    qualifierCount: z.number(),
    roundCount: z.number(),
});

const entrantSummarySchema = z.object({
    id: idSchema,
    name: z.string(),
    photoUrl: z.string().nullable(),
    seed: z.number(),
});

export const entrantSchema = entrantSummarySchema.extend({
    status: z.enum(['entered', 'waiting', 'withdrawn']),
    isCheckedIn: z.boolean(),
    venueId: z.number().nullable(),
    playerCount: z.number(),
});

export const entrantDetailSchema = entrantSchema.extend({
    captainId: idSchema.nullable(),
    hasOwnName: z.boolean(),
    isNamePublic: z.boolean(),
    players: z.array(personSchema),
    invitees: z.array(personSchema),
});

const sideSchema = z.object({
    entrant: entrantSummarySchema.nullable(),
    label: z.string(),
    feederNumber: z.number().nullable(),
    report: resultSchema.nullable(),
});

export const matchSchema = z.object({
    number: z.number(),
    version: z.number(),
    stage: z.enum([...TABLE_STAGES, ...BRACKET_STAGES]),
    round: z.number(),
    label: z.string(),
    status: z.enum(MATCH_STATUSES),
    sides: z.array(sideSchema),
    result: resultSchema.nullable(),
    winnerId: idSchema.nullable(),
    startsAt: timestampSchema,
    venueId: z.number().nullable(),
    court: z.number().nullable(),
});

export const tournamentSchema = settingsSchema.extend({
    eventId: idSchema,
    title: z.string(),
    hobbyName: z.string(),
    timeZone: z.string(),
    status: z.enum(['entries', 'check_in', 'running', 'finished']),
    isClosed: z.boolean(),
    isCancelled: z.boolean(),
    acceptsEntries: z.boolean(),
    arePastedNamesPublic: z.boolean(),
    timetable: timetableSchema,
    format: formatSchema.nullable(),
    publicUrl: z.string().nullable(),
    counts: z.object({
        entered: z.number(),
        checkedIn: z.number(),
        waiting: z.number(),
        played: z.number(),
        unplayed: z.number(),
        reported: z.number(),
        swissRounds: z.number(),
    }),
    isHost: z.boolean(),
    canScore: z.boolean(),
    myEntrant: entrantSchema.extend({ isCaptain: z.boolean(), waitlistPosition: z.number().nullable() }).nullable(),
    myInvites: z.array(entrantSummarySchema),
    myNextMatch: matchSchema.nullable(),
    podium: z.array(z.object({ rank: z.number(), entrant: entrantSummarySchema })),
});

export const plansSchema = z.object({
    entrantCount: z.number(),
    formats: z.array(
        z.object({
            kind: formatKindSchema,
            problem: z.string().nullable(),
            plan: z
                .object({
                    format: formatSchema,
                    matchCount: z.number(),
                    minGameCount: z.number(),
                    maxGameCount: z.number(),
                    endsAt: timestampSchema,
                    overrunMinutes: z.number(),
                })
                .nullable(),
        }),
    ),
});

export const tableSchema = z.object({
    label: z.string(),
    venueId: z.number().nullable(),
    rows: z.array(
        z.object({
            entrant: entrantSummarySchema,
            rank: z.number(),
            playedCount: z.number(),
            winCount: z.number(),
            drawCount: z.number(),
            lossCount: z.number(),
            scored: z.number(),
            conceded: z.number(),
            points: z.number(),
            buchholz: z.number(),
            decidedBy: z.string().nullable(),
            isQualifying: z.boolean(),
            isWithdrawn: z.boolean(),
        }),
    ),
});

export const clashSchema = z.object({ kind: z.string(), message: z.string() });

export const historyEntrySchema = z.object({
    id: z.number(),
    actor: personSchema.nullable(),
    action: z.string(),
    text: z.string(),
    at: timestampSchema,
});

export const attendeeSchema = personSchema.extend({ isScorer: z.boolean() });

export const nationalTournamentSchema = eventSummarySchema.extend({
    entrantKind: settingsSchema.shape.entrantKind,
    maxEntrants: z.number(),
    enteredCount: z.number(),
    venueCount: z.number(),
});
