import { NOTICE_CATEGORIES } from '@sevenish/core/notices/categories';
import { invalidateForUsers } from '../platform/live/liveUpdates.js';
import { listMailedCategories } from './noticeKinds.js';

export async function listMutedCategories(context, userId, channel) {
    const mutes = await context.db
        .selectFrom('noticeMutes')
        .select('category')
        .where((eb) => eb.and({ userId, channel }))
        .execute();
    return mutes.map((mute) => mute.category);
}

export async function getNoticeSettings(context, userId) {
    const mutedInApp = await listMutedCategories(context, userId, 'app');
    const mutedByEmail = await listMutedCategories(context, userId, 'email');
    const mailedCategories = listMailedCategories(context);
    return {
        categories: NOTICE_CATEGORIES.map((category) => ({
            category,
            app: !mutedInApp.includes(category),
            email: mailedCategories.includes(category) ? !mutedByEmail.includes(category) : null,
        })),
    };
}

export async function saveNoticeSetting(context, userId, { category, channel, isEnabled }) {
    const mute = { userId, channel, category };
    if (isEnabled) {
        await context.db
            .deleteFrom('noticeMutes')
            .where((eb) => eb.and(mute))
            .execute();
    } else {
        await context.db
            .insertInto('noticeMutes')
            .values(mute)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
    await invalidateForUsers(context, [userId], ['/notice-settings']);
}
