import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { createLineSchema, idSchema, instantSchema, timestampSchema } from '../common/schemas.js';

export const TASK_STATUS_LABELS = { open: 'Open', doing: 'Doing', done: 'Done' };

export const taskFilterSchema = z.enum(['all', 'unfinished', 'mine', 'overdue', 'done']);

const taskStatusSchema = z.enum(Object.keys(TASK_STATUS_LABELS));

export const taskInputSchema = z.object({
    title: createLineSchema({ label: 'The title', min: 1, max: 120 }),
    assigneeId: idSchema.nullish(),
    dueAt: instantSchema.nullish(),
    status: taskStatusSchema.optional(),
});

export const taskChangeSchema = taskInputSchema.partial();

export const taskSchema = z.object({
    id: idSchema,
    groupId: idSchema,
    title: z.string(),
    assigneeId: idSchema.nullable(),
    assignee: personSchema.nullable(),
    dueAt: timestampSchema.nullable(),
    status: taskStatusSchema,
    isOverdue: z.boolean(),
});
