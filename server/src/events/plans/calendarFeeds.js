import { commonRefusals } from '@sevenish/core/common/refusals';
import { generateToken, hashSecret } from '../../platform/secrets.js';

const deriveToken = (context, nonce) => hashSecret(context, 'calendarFeed', nonce);

export async function getCalendarFeed(context, userId) {
    const feed = await context.db
        .selectFrom('calendarFeeds')
        .select('nonce')
        .where('userId', '=', userId)
        .executeTakeFirst();
    if (!feed) {
        return { url: null };
    }
    return { url: `${context.settings.publicUrl}/calendar/${deriveToken(context, feed.nonce)}/plans.ics` };
}

/** An existing feed keeps its address. */
export async function createCalendarFeed(context, userId) {
    const nonce = generateToken();
    await context.db
        .insertInto('calendarFeeds')
        .values({ userId, nonce, tokenHash: hashSecret(context, deriveToken(context, nonce)) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return getCalendarFeed(context, userId);
}

export async function revokeCalendarFeed(context, userId) {
    await context.db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
    return { url: null };
}

export const loadFeedOwner = (context, token) =>
    context.db
        .selectFrom('calendarFeeds')
        .innerJoin('users', 'users.id', 'calendarFeeds.userId')
        .selectAll('users')
        .where((eb) => eb.and({ tokenHash: hashSecret(context, token), isActive: true }))
        .executeTakeFirstOrThrow(() => commonRefusals.notFound());
