import { z } from 'zod';
import { instantSchema } from '../common/schemas.js';
import { bondRequestSchema } from '../people/schemas.js';
import { findDeadlineRefusal } from './deadline.js';
import { optionInputSchema, proposalInputSchema, proposalSettingsSchema } from './inputSchemas.js';
import { proposalRefusals } from './refusals.js';

// These add the rules that depend on the current time, so that a form can show each error beside its field.

const upcomingInstantSchema = instantSchema.refine(
    (instant) => Date.parse(instant) > Date.now(),
    proposalRefusals.startInPast().message,
);

const createDeadlineCheck = (getOptions) =>
    z.superRefine((values, context) => {
        const { threshold } = values;
        const refusal = threshold && findDeadlineRefusal(threshold.deadlineAt, getOptions(values), new Date());
        if (refusal) {
            context.addIssue({ code: 'custom', path: ['threshold', 'deadlineAt'], message: refusal.message });
        }
    });

/** Converts the form's `venues`, each a place with any number of times, to options in order of start. */
export function listVenueOptions(venues) {
    const options = venues.flatMap(({ label, point, suggestedTimes, customTimes }) => {
        const starts = new Set([...suggestedTimes, ...customTimes.map((time) => time.at)]);
        return [...starts].filter(Boolean).map((at) => ({ label, point, at }));
    });
    return options.sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
}

const venueSchema = optionInputSchema
    .omit({ at: true })
    .extend({ suggestedTimes: z.array(instantSchema), customTimes: z.array(z.object({ at: upcomingInstantSchema })) })
    .refine(({ suggestedTimes, customTimes }) => suggestedTimes.length + customTimes.length > 0, {
        path: ['suggestedTimes'],
        error: 'Pick at least one time.',
        // By default a missing point would skip this check.
        when: () => true,
    });

/** Its output is a proposalInputSchema value with the `note` of a bond request. */
export const proposalFormSchema = proposalInputSchema
    .omit({ options: true })
    .extend({ venues: z.array(venueSchema), note: bondRequestSchema.shape.note })
    .check(createDeadlineCheck(({ venues }) => listVenueOptions(venues)))
    .transform(({ venues, ...values }) => ({ ...values, options: listVenueOptions(venues) }));

export const optionFormSchema = optionInputSchema.extend({ at: upcomingInstantSchema });

export const createSettingsFormSchema = (options) => proposalSettingsSchema.check(createDeadlineCheck(() => options));
