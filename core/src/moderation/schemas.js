import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { createTextSchema, idSchema, pageQuerySchema, timestampSchema } from '../common/schemas.js';
import { fileSchema } from '../files/schemas.js';
import { REASON_LABELS, TARGET_KIND_NOUNS } from './labels.js';

export const MAX_DETAILS_LENGTH = 1000;
export const CLOSED_REPORT_RETENTION_DAYS = 30;

/** In the order of execution: a member is told of a removal before a suspension stops their notices. */
export const MODERATION_ACTIONS = ['remove_content', 'suspend_business', 'suspend_member'];

const reasonSchema = z.enum(Object.keys(REASON_LABELS), 'Choose a reason.');
const targetKindSchema = z.enum(Object.keys(TARGET_KIND_NOUNS));
const actionsSchema = z.array(z.enum(MODERATION_ACTIONS)).max(MODERATION_ACTIONS.length);

export const targetReferenceSchema = z.object({ targetKind: targetKindSchema, targetId: idSchema });

export const reportInputSchema = targetReferenceSchema
    .extend({
        reason: reasonSchema,
        details: createTextSchema({ label: 'Your description', max: MAX_DETAILS_LENGTH }).default(''),
        shouldBlock: z.boolean().default(false),
    })
    .refine(({ reason, details }) => reason !== 'other' || details !== '', {
        path: ['details'],
        error: 'Tell us what happened.',
    });

/** What the report form shows. `person` is the responsible member, or null if the reporter may not see them. */
export const targetPreviewSchema = z.object({
    title: z.string(),
    excerpt: z.string(),
    person: personSchema.nullable(),
    canBlock: z.boolean(),
});

export const pastContactSchema = z.object({
    id: idSchema,
    person: personSchema,
    wasBonded: z.boolean(),
    endedAt: timestampSchema,
});

export const moderatorStatusSchema = z.object({ isModerator: z.boolean(), openCount: z.number() });

export const reportListQuerySchema = pageQuerySchema.extend({ status: z.enum(['open', 'closed']).default('open') });

/** A member as moderators see them: by name, even while suspended or awaiting erasure. */
const partySchema = personSchema.extend({ isMinor: z.boolean(), isSuspended: z.boolean() });

export const evidenceSchema = z.object({
    id: idSchema,
    field: z.enum(['name', 'photo', 'bio', 'hobbies', 'request_note', 'description', 'place', 'file', 'message']),
    author: partySchema,
    text: z.string(),
    file: fileSchema.nullable(),
    isContext: z.boolean(),
    version: z.enum(['replaced', 'edited', 'deleted']).nullable(),
    sentAt: timestampSchema.nullable(),
});

export const reportSummarySchema = z.object({
    id: idSchema,
    targetKind: targetKindSchema,
    reason: reasonSchema,
    details: z.string(),
    reporter: partySchema,
    subject: partySchema,
    createdAt: timestampSchema,
    closedAt: timestampSchema.nullable(),
    actions: actionsSchema,
});

export const reportSchema = reportSummarySchema.extend({
    businessName: z.string().nullable(),
    moderator: partySchema.nullable(),
    evidence: z.array(evidenceSchema),
    hasConversation: z.boolean(),
    otherReportCount: z.number(),
    availableActions: actionsSchema,
});

/** A decision without actions dismisses the report. */
export const decisionInputSchema = z.object({ actions: actionsSchema });

export const suspensionReferenceSchema = z.object({ kind: z.enum(['member', 'business']), id: idSchema });

export const suspensionSchema = suspensionReferenceSchema.extend({
    name: z.string(),
    reason: reasonSchema.nullable(),
    suspendedAt: timestampSchema,
});
