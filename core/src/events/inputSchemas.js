import { z } from 'zod';
import {
    createLineSchema,
    createTextSchema,
    idSchema,
    instantSchema,
    pageQuerySchema,
    pointSchema,
    searchQuerySchema,
} from '../common/schemas.js';
import { foldText } from '../common/text.js';
import { ageLimitSchema, ageOrderCheck } from '../groups/ageRange.js';
import { hobbyInputSchema, levelSchema } from '../hobbies/schemas.js';
import { FREQUENCIES } from './recurrence.js';
import { getEndError } from './rules.js';
import { answerSchema, formatSchema, teamColorSchema, visibilitySchema } from './schemas.js';

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_REASON_LENGTH = 200;
export const MAX_CAPACITY = 10_000;
export const MAX_GUEST_COUNT = 5;
export const MIN_TEAM_COUNT = 2;
export const MAX_TEAM_COUNT = 8;
export const MAX_SCORE = 9999;

const MAX_VENUE_LABEL_LENGTH = 120;
const MAX_TEAM_MATCH_CAPACITY = 200;
const MAX_CO_HOST_COUNT = 10;
const MAX_INVITEE_COUNT = 200;
const CAPACITY_ERROR = 'An event can have 1 to 10,000 places.';
const SCORE_ERROR = 'Enter a score from 0 to 9,999.';

export const getMaxCapacity = (format) => (format === 'team_match' ? MAX_TEAM_MATCH_CAPACITY : MAX_CAPACITY);

const teamInputSchema = z.object({
    id: idSchema.optional(),
    name: createLineSchema({ label: 'A team name', min: 1, max: 30 }),
    color: teamColorSchema.optional(),
});

const inviteeIdsSchema = z.array(idSchema).max(MAX_INVITEE_COUNT, `Invite at most ${MAX_INVITEE_COUNT} at a time.`);

const untilDateSchema = z.iso.date('Choose the last date.').nullish();

/** In a series, "following" also applies a change to every later occurrence. */
const scopeSchema = z.enum(['single', 'following']).default('single');

const editableFieldsSchema = z.object({
    title: createLineSchema({ label: 'The title', min: 1, max: MAX_TITLE_LENGTH }),
    description: createTextSchema({ label: 'The description', max: MAX_DESCRIPTION_LENGTH }).optional(),
    hobby: hobbyInputSchema.nullish(),
    level: levelSchema.nullish(),
    format: formatSchema.optional(),
    visibility: visibilitySchema.optional(),
    minAge: ageLimitSchema.optional(),
    maxAge: ageLimitSchema.optional(),
    startsAt: instantSchema,
    endsAt: instantSchema,
    point: pointSchema,
    venueLabel: createLineSchema({ label: 'The venue', min: 1, max: MAX_VENUE_LABEL_LENGTH }),
    capacity: z.int(CAPACITY_ERROR).min(1, CAPACITY_ERROR).max(MAX_CAPACITY, CAPACITY_ERROR),
    maxGuests: z.int().min(0).max(MAX_GUEST_COUNT).optional(),
    teams: z.array(teamInputSchema).max(MAX_TEAM_COUNT, `A match can have at most ${MAX_TEAM_COUNT} teams.`).optional(),
    playersChooseTeams: z.boolean().optional(),
    coHostIds: z.array(idSchema).max(MAX_CO_HOST_COUNT, `Pick at most ${MAX_CO_HOST_COUNT} co-hosts.`).optional(),
});

const createFieldCheck = (field, error, predicate) => z.refine(predicate, { path: [field], error });

const endCheck = z.superRefine(({ startsAt, endsAt }, context) => {
    const message = getEndError(startsAt, endsAt);
    if (message) {
        context.addIssue({ code: 'custom', path: ['endsAt'], message });
    }
});

const hasDistinctNames = (teams) => new Set(teams.map((team) => foldText(team.name))).size === teams.length;

/** The body of POST /events. A group's event ignores `hobby`, `minAge` and `maxAge`, and takes the group's. */
export const eventInputSchema = editableFieldsSchema
    .extend({
        groupId: idSchema.nullish(),
        inviteeIds: inviteeIdsSchema.optional(),
        isHostGoing: z.boolean().optional(),
        frequency: z.enum(FREQUENCIES).nullish(),
        untilDate: untilDateSchema,
    })
    .check(
        endCheck,
        ageOrderCheck,
        createFieldCheck('hobby', 'Pick a hobby.', ({ hobby, groupId }) => Boolean(hobby ?? groupId)),
        createFieldCheck(
            'visibility',
            'Only an event of a group can be for group members.',
            ({ visibility, groupId }) => visibility !== 'group' || Boolean(groupId),
        ),
        createFieldCheck(
            'teams',
            `A team match needs at least ${MIN_TEAM_COUNT} teams.`,
            ({ format, teams = [] }) => format !== 'team_match' || teams.length >= MIN_TEAM_COUNT,
        ),
        createFieldCheck('teams', 'Give each team its own name.', ({ teams = [] }) => hasDistinctNames(teams)),
        createFieldCheck(
            'capacity',
            `A team match can have at most ${MAX_TEAM_MATCH_CAPACITY} places.`,
            ({ format, capacity }) => format !== 'team_match' || capacity <= MAX_TEAM_MATCH_CAPACITY,
        ),
        createFieldCheck(
            'frequency',
            "A tournament can't repeat.",
            ({ format, frequency }) => format !== 'tournament' || !frequency,
        ),
    );

export const eventDraftSchema = editableFieldsSchema.partial();

/** `frequency` and `untilDate` need the scope "following". An `untilDate` of null removes the last date. */
export const eventChangesSchema = eventDraftSchema.extend({
    scope: scopeSchema,
    frequency: z.enum(FREQUENCIES).optional(),
    untilDate: untilDateSchema,
});

export const cancellationSchema = z.object({
    scope: scopeSchema,
    reason: createLineSchema({ label: 'The reason', max: MAX_REASON_LENGTH }).default(''),
});

export const removalSchema = z.object({ scope: scopeSchema });

const guestNamesSchema = z
    .array(createLineSchema({ label: "A guest's name", max: 40 }))
    .max(MAX_GUEST_COUNT)
    .overwrite((names) => names.filter((name) => name !== ''));

/** "waiting" takes a place if one is free. Without `guestNames`, the member's current guests are kept. */
export const rsvpInputSchema = z.object({
    answer: answerSchema,
    guestNames: guestNamesSchema.optional(),
});

export const inviteesInputSchema = z.object({ userIds: inviteeIdsSchema });

export const checkInSchema = z.object({ isCheckedIn: z.boolean() });

/** With `raisesCapacity`, an event without room gets as many more places as the walk-in's party needs. */
export const walkInSchema = z.object({ raisesCapacity: z.boolean().default(false) });

export const teamChoiceSchema = z.object({ teamId: idSchema.nullable() });

export const resultInputSchema = z.object({
    scores: z
        .array(z.object({ teamId: idSchema, score: z.int(SCORE_ERROR).min(0).max(MAX_SCORE, SCORE_ERROR) }))
        .max(MAX_TEAM_COUNT),
});

export const attendeeQuerySchema = searchQuerySchema.extend({
    answer: z.enum([...answerSchema.options, 'none']).default('going'),
});

export const planQuerySchema = pageQuerySchema.extend({
    view: z.enum(['upcoming', 'invited', 'hosting', 'past']).default('upcoming'),
});

export const groupEventQuerySchema = pageQuerySchema.extend({ view: z.enum(['upcoming', 'past']).default('upcoming') });
