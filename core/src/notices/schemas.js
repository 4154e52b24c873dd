import { z } from 'zod';
import { personSchema } from '../accounts/schemas.js';
import { idSchema, pageQuerySchema, timestampSchema } from '../common/schemas.js';
import { NOTICE_CATEGORIES, NOTICE_CHANNELS } from './categories.js';

const categorySchema = z.enum(NOTICE_CATEGORIES);

export const noticeSchema = z.object({
    id: idSchema,
    kind: z.string(),
    category: categorySchema,
    icon: z.string(),
    text: z.string(),
    path: z.string().nullable(),
    actor: personSchema.nullable(),
    isUrgent: z.boolean(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
});

export const noticeListQuerySchema = pageQuerySchema.extend({ status: z.enum(['all', 'unread']).default('all') });

export const unreadNoticeCountSchema = z.object({ count: z.int() });

/** `email` is null for a category that never sends e-mail. */
export const noticeSettingsSchema = z.object({
    categories: z.array(z.object({ category: categorySchema, app: z.boolean(), email: z.boolean().nullable() })),
});

export const noticeSettingInputSchema = z.object({
    category: categorySchema,
    channel: z.enum(NOTICE_CHANNELS),
    isEnabled: z.boolean(),
});

export const pushTokenInputSchema = z.object({
    token: z.string().regex(/^[!-~]{1,1000}$/, 'token: expected 1 to 1000 printable ASCII characters.'),
    platform: z.enum(['ios', 'android', 'web']),
});
