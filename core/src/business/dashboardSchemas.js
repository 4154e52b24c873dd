import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { idSchema, timestampSchema } from '../common/schemas.js';
import { groupMemberSchema } from '../groups/schemas.js';
import { businessSummarySchema } from './businessSchemas.js';
import { balanceSchema } from './creditSchemas.js';
import { LOG_KINDS } from './logKinds.js';

export const dashboardSchema = z.object({
    groupId: idSchema,
    groupName: z.string(),
    hobbyName: z.string(),
    threadId: idSchema,
    role: groupMemberSchema.shape.role,
    business: businessSummarySchema.extend({ defaultCurrency: z.string(), hasPaymentService: z.boolean() }),
    team: z.array(personSchema),
    customerCount: z.number(),
    requestCount: z.number(),
    overdueTaskCount: z.number(),
});

export const privacySchema = z.object({ isListed: z.boolean() });

/** `balances` is empty unless the viewer is the owner. */
export const customerSchema = groupMemberSchema.pick({ person: true, role: true }).extend({
    id: idSchema,
    joinedAt: timestampSchema,
    isListed: z.boolean(),
    shareLocation: z.boolean(),
    balances: z.array(balanceSchema.pick({ id: true, currency: true, balanceMinor: true })),
});

export const logFilterSchema = z.object({ kind: z.enum(LOG_KINDS).optional(), subjectId: idSchema.optional() });

export const logEntrySchema = z.object({
    id: idSchema,
    groupId: idSchema,
    actorId: idSchema.nullable(),
    action: z.string(),
    targetKind: z.enum(LOG_KINDS),
    targetId: idSchema.nullable(),
    text: z.string(),
    at: timestampSchema,
});
