import { timingSafeEqual } from 'node:crypto';
import { idSchema } from '@sevenish/core/common/schemas';
import { NOTICE_CATEGORIES } from '@sevenish/core/notices/categories';
import { z } from 'zod';
import { findUser } from '../accounts/users.js';
import { hashSecret } from '../platform/secrets.js';

const CATEGORY_SEPARATOR = '-';

const linkQuerySchema = z.object({
    userId: idSchema,
    categories: z
        .string()
        .transform((text) => text.split(CATEGORY_SEPARATOR))
        .pipe(z.array(z.enum(NOTICE_CATEGORIES))),
    signature: z.string().regex(/^[\w-]{43}$/),
});

const signLink = (context, userId, categories) => hashSecret(context, 'unsubscribe', userId, categories);

/** The link needs no session and never expires. It can only turn off e-mail for `categories`. */
export function createUnsubscribeUrl(context, userId, categories) {
    const query = new URLSearchParams({
        userId,
        categories: categories.join(CATEGORY_SEPARATOR),
        signature: signLink(context, userId, categories),
    });
    return `${context.settings.publicUrl}/unsubscribe?${query}`;
}

/** Returns `{ userId, categories }`, or null when `query` is malformed, altered or names a deleted user. */
export async function verifyUnsubscribeQuery(context, query) {
    const { data, error } = linkQuerySchema.safeParse(query);
    if (error) {
        return null;
    }
    const { userId, categories, signature } = data;
    const isAuthentic = timingSafeEqual(Buffer.from(signature), Buffer.from(signLink(context, userId, categories)));
    return isAuthentic && (await findUser(context, userId)) ? { userId, categories } : null;
}
