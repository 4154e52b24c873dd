import { z } from 'zod';
import {
    createLineSchema,
    idSchema,
    instantSchema,
    pageQuerySchema,
    pointSchema,
    searchQuerySchema,
} from '../common/schemas.js';
import { COURT_LABELS, ENTRANT_NOUNS, FORMAT_LABELS } from './labels.js';
import { MAX_DAY_COUNT } from './playingHours.js';
import { SCORING_PRESETS, SIDE_NAMES } from './scoring.js';
import { TIE_BREAK_KEYS, TIE_BREAK_LABELS } from './tieBreaks.js';

export const MAX_ENTRANT_COUNT = 512;
export const MAX_ENTRANT_NAME_LENGTH = 60;
export const MAX_PASTED_LENGTH = 100_000;
export const MAX_TEAM_SIZE = 50;
export const MIN_POOL_SIZE = 3;
export const MAX_POOL_SIZE = 64;
export const MAX_SWISS_ROUND_COUNT = 20;
export const MAX_VENUE_COUNT = 32;
export const MAX_COURT_COUNT = 256;
export const MAX_MATCH_MINUTES = 600;
export const MAX_DELAY_MINUTES = 240;

const MAX_SCORE = 9999;
const MAX_SETS_TO_WIN = 4;
const MAX_MATCH_NUMBER = 100_000;
const MAX_VENUE_ID = 10_000;

function createRangeSchema(min, max) {
    const message = `Enter a whole number from ${min} to ${max}.`;
    return z.number(message).int(message).min(min, message).max(max, message);
}

/** Like createRangeSchema, for values that can also arrive as text in a URL. */
const createParameterSchema = (min, max) => z.coerce.number().pipe(createRangeSchema(min, max));

const hasUniqueValues = (values) => new Set(values).size === values.length;

const venueIdSchema = createParameterSchema(1, MAX_VENUE_ID);
const timeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });

const entrantNameSchema = createLineSchema({ label: 'The name', min: 1, max: MAX_ENTRANT_NAME_LENGTH });

const scoringSchema = z
    .object({
        preset: z.enum(Object.keys(SCORING_PRESETS)),
        setsToWin: createRangeSchema(1, MAX_SETS_TO_WIN),
        tieBreaks: z.array(z.enum(Object.keys(TIE_BREAK_KEYS))).max(10),
    })
    .refine(
        ({ preset, tieBreaks }) =>
            hasUniqueValues(tieBreaks) && tieBreaks.every((key) => TIE_BREAK_LABELS[preset][key]),
        { path: ['tieBreaks'], error: 'Choose tie-breaks that suit the scoring, each once.' },
    );

export const settingsSchema = z.object({
    entrantKind: z.enum(Object.keys(ENTRANT_NOUNS)),
    maxEntrants: createRangeSchema(2, MAX_ENTRANT_COUNT),
    maxTeamSize: createRangeSchema(1, MAX_TEAM_SIZE),
    scoring: scoringSchema,
    allowsReports: z.boolean(),
    isNational: z.boolean(),
});

export const settingsInputSchema = settingsSchema.extend({ hasPublicPage: z.boolean() }).partial();

const venueSchema = z.object({
    id: createRangeSchema(1, MAX_VENUE_ID),
    name: createLineSchema({ label: "The venue's name", min: 1, max: 120 }),
    courtCount: createRangeSchema(1, MAX_COURT_COUNT),
    point: pointSchema.nullish(),
});

const daySchema = z.object({
    date: z.iso.date('Choose a date.').refine((date) => date.startsWith('20'), 'Check the year.'),
    startTime: timeSchema,
    endTime: timeSchema,
});

export const timetableSchema = z.object({
    courtKind: z.enum(Object.keys(COURT_LABELS)),
    matchMinutes: createRangeSchema(1, MAX_MATCH_MINUTES),
    restMinutes: createRangeSchema(0, MAX_MATCH_MINUTES),
    venues: z
        .array(venueSchema)
        .min(1)
        .max(MAX_VENUE_COUNT)
        .refine((venues) => hasUniqueValues(venues.map((venue) => venue.id)), 'venues: expected unique ids.'),
    days: z.array(daySchema).min(1).max(MAX_DAY_COUNT),
});

const entrantFieldsSchema = z.object({ name: entrantNameSchema.optional(), venueId: venueIdSchema.optional() });

/** A team needs `name`. With `userId`, a host enters an attendee instead of themselves. */
export const entryInputSchema = entrantFieldsSchema.extend({ userId: idSchema.optional() });

export const namedEntrantSchema = entrantFieldsSchema.extend({ name: entrantNameSchema });

export const pastedEntrantsInputSchema = z.object({
    names: z.array(entrantNameSchema).min(1).max(MAX_ENTRANT_COUNT, `Add at most ${MAX_ENTRANT_COUNT} names.`),
    venueId: venueIdSchema.optional(),
    isNamePublic: z.boolean().optional(),
});

export const pasteFormSchema = pastedEntrantsInputSchema
    .omit({ names: true })
    .extend({ text: z.string().max(MAX_PASTED_LENGTH, 'That is too much text. Paste only the names.') });

export const entrantChangeSchema = entrantFieldsSchema.extend({
    captainId: idSchema.optional(),
    isCheckedIn: z.boolean().optional(),
    isNamePublic: z.boolean().optional(),
    seed: createRangeSchema(1, MAX_ENTRANT_COUNT).optional(),
});

export const seedingInputSchema = z.object({ method: z.enum(['level', 'lot']) });

export const checkInInputSchema = z.object({ includesEveryone: z.boolean().default(false) });

export const teamInvitesInputSchema = z.object({ userIds: z.array(idSchema).min(1).max(MAX_TEAM_SIZE) });

export const formatOptionsSchema = z.object({
    hasThirdPlaceMatch: z.union([z.boolean(), z.stringbool()]).default(false),
    legCount: createParameterSchema(1, 2).default(1),
    poolSize: createParameterSchema(MIN_POOL_SIZE, MAX_POOL_SIZE).default(4),
    qualifierCount: createParameterSchema(2, MAX_ENTRANT_COUNT).optional(),
    roundCount: createParameterSchema(1, MAX_SWISS_ROUND_COUNT).optional(),
});

export const drawInputSchema = formatOptionsSchema.extend({ kind: z.enum(Object.keys(FORMAT_LABELS)) });

export const plansQuerySchema = formatOptionsSchema.extend({
    entrantCount: createParameterSchema(2, MAX_ENTRANT_COUNT).optional(),
});

export const roundInputSchema = z.object({ allowsRematches: z.boolean().default(false) });

export const resultSchema = z.object({
    scores: z.array(z.array(z.number().min(0).max(MAX_SCORE).multipleOf(0.5)).length(2)).max(2 * MAX_SETS_TO_WIN - 1),
    shootout: z.array(createRangeSchema(0, MAX_SCORE)).length(2).nullable(),
    forfeit: z.enum([...SIDE_NAMES, 'both']).nullable(),
});

export const matchNumberSchema = createParameterSchema(1, MAX_MATCH_NUMBER);

/** A `result` of null removes the result. `version` is the match's version that the caller last saw. */
export const resultInputSchema = z.object({
    result: z
        .object({
            scores: resultSchema.shape.scores.default([]),
            shootout: resultSchema.shape.shootout.default(null),
            forfeit: resultSchema.shape.forfeit.default(null),
        })
        .nullable(),
    version: z.number().int(),
    clearedMatchNumbers: z
        .array(matchNumberSchema)
        .max(2 * MAX_ENTRANT_COUNT)
        .default([]),
});

export const slotSchema = z.object({
    startsAt: instantSchema,
    venueId: venueIdSchema,
    court: createParameterSchema(1, MAX_COURT_COUNT),
});

export const slotInputSchema = slotSchema.extend({ acceptsClashes: z.boolean().default(false) });

export const delayInputSchema = z.object({
    minutes: createRangeSchema(1, MAX_DELAY_MINUTES),
    venueId: venueIdSchema.nullish(),
});

export const matchesQuerySchema = pageQuerySchema.extend({
    state: z.enum(['all', 'unplayed', 'played', 'reported']).default('all'),
    entrantId: idSchema.optional(),
    venueId: venueIdSchema.optional(),
    court: slotSchema.shape.court.optional(),
});

export const historyQuerySchema = pageQuerySchema.extend({ matchNumber: matchNumberSchema.optional() });

export const peopleQuerySchema = searchQuerySchema.extend({
    withoutTeam: z.stringbool().default(false),
});
