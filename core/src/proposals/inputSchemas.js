import { z } from 'zod';
import { meetupInputSchema } from '../chat/schemas.js';
import { createLineSchema, idSchema, instantSchema, pageQuerySchema } from '../common/schemas.js';
import { MAX_CAPACITY, MAX_TITLE_LENGTH } from '../events/inputSchemas.js';
import { hobbyInputSchema, hobbyNameSchema } from '../hobbies/schemas.js';
import { bondRequestSchema } from '../people/schemas.js';
import { proposalRefusals } from './refusals.js';
import { hasDuplicateOptions, MAX_OPTION_COUNT, PAIR_SIZE } from './rules.js';
import { voteAnswerSchema } from './schemas.js';

export const MIN_DURATION_MINUTES = 15;
export const MAX_DURATION_MINUTES = 24 * 60;

const createCountSchema = (min, max, message) => z.int(message).min(min, message).max(max, message);

/** An option has the fields of a message's `meetup`. */
export const optionInputSchema = meetupInputSchema;

const optionsSchema = z
    .array(optionInputSchema)
    .min(1, 'Pick at least one time.')
    .max(MAX_OPTION_COUNT, proposalRefusals.tooManyOptions().message)
    .refine((options) => !hasDuplicateOptions(options), proposalRefusals.duplicateOption().message);

const thresholdSchema = z.object({
    yesCount: createCountSchema(PAIR_SIZE, MAX_CAPACITY, 'Ask for 2 to 10,000 people.'),
    deadlineAt: instantSchema,
});

/** An omitted field keeps its default or its current value. A null `threshold` removes it. */
export const proposalSettingsSchema = z
    .object({
        title: createLineSchema({ label: 'The title', min: 1, max: MAX_TITLE_LENGTH }),
        durationMinutes: createCountSchema(
            MIN_DURATION_MINUTES,
            MAX_DURATION_MINUTES,
            'A meetup can last from 15 minutes to 24 hours.',
        ),
        capacity: createCountSchema(PAIR_SIZE, MAX_CAPACITY, 'A meetup can have 2 to 10,000 places.'),
        threshold: thresholdSchema.nullable(),
    })
    .partial();

export const proposalInputSchema = proposalSettingsSchema.extend({
    hobby: hobbyInputSchema.optional(),
    options: optionsSchema,
});

export const bondProposalInputSchema = proposalInputSchema.omit({ threshold: true }).extend(bondRequestSchema.shape);

export const voteInputSchema = z.object({ answer: voteAnswerSchema.nullable() });

export const optionChoiceSchema = z.object({ optionId: idSchema });

export const voteQuerySchema = pageQuerySchema.extend({ answer: voteAnswerSchema.default('yes') });

export const suggestionQuerySchema = z.object({ hobby: hobbyNameSchema.optional() });
