import { isAnyOf } from '../platform/database/expressions.js';
import { createTimeOrder, fetchPage } from '../platform/database/pagination.js';
import { invalidateForUsers } from '../platform/live/liveUpdates.js';
import { presentNotices } from './presentNotices.js';

const NOTICE_ORDER = createTimeOrder('createdAt', 'id');

const selectInbox = (context, userId) =>
    context.db.selectFrom('notices').where((eb) => eb.and({ userId, isListed: true }));

export async function listNotices(context, userId, { status, ...pageQuery }) {
    const notices = selectInbox(context, userId)
        .selectAll()
        .$if(status === 'unread', (query) => query.where('readAt', 'is', null));
    const page = await fetchPage(notices, NOTICE_ORDER, pageQuery);
    return { ...page, items: await presentNotices(context, page.items) };
}

export const countUnreadNotices = (context, userId) =>
    selectInbox(context, userId)
        .where('readAt', 'is', null)
        .select((eb) => eb.fn.countAll().as('count'))
        .executeTakeFirstOrThrow();

/** Marks the user's notice `noticeId` as read, or all of their listed notices without it. */
export async function markNoticesRead(context, { userId, noticeId }) {
    await context.db
        .updateTable('notices')
        .set({ readAt: context.clock.getNow(), digestDueAt: null })
        .where((eb) => eb.and({ userId, isListed: true, readAt: null }))
        .$if(noticeId !== undefined, (query) => query.where('id', '=', noticeId))
        .execute();
    await invalidateForUsers(context, [userId], ['/notices']);
    return countUnreadNotices(context, userId);
}

/** Applies a new block to the existing notices. As in sendNotice, urgent ones are exempt. */
export async function deleteBlockedActorNotices(context, { blockerId, blockedId }) {
    const definitions = context.registry.getEntries('noticeKinds');
    const nonUrgentKinds = Object.keys(definitions).filter((kind) => !definitions[kind].isUrgent);
    await context.db
        .deleteFrom('notices')
        .where((eb) => eb.and({ userId: blockerId, actorId: blockedId }))
        .where(isAnyOf('kind', nonUrgentKinds))
        .execute();
}
