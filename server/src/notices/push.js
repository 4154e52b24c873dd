import { groupItems } from '@sevenish/core/common/collections';
import { truncateText } from '@sevenish/core/common/text';
import { NOTICE_CATEGORY_LABELS } from '@sevenish/core/notices/categories';
import { acquireLock, runInTransaction } from '../platform/database/transactions.js';
import { presentNotices } from './presentNotices.js';

// Keeps a notification and its recipients' ids within the bus's payload limit.
const MAX_BODY_LENGTH = 240;

/** Converts a row of `notices` to the payload that a device displays. `tag` is equal for notices that replace each other. */
export async function buildNotification(context, row) {
    const [{ id, category, text, path }] = await presentNotices(context, [row]);
    return {
        noticeId: id,
        tag: row.collapseKey ?? id,
        category,
        title: NOTICE_CATEGORY_LABELS[category],
        body: truncateText(text, MAX_BODY_LENGTH),
        path,
    };
}

/** Stores the session's one token. A token that another session registered moves to this one. */
export function savePushToken(context, { sessionId, userId, token, platform }) {
    return runInTransaction(context, async (tx) => {
        await acquireLock(tx, `push-token:${token}`);
        await tx.db.deleteFrom('pushTokens').where('token', '=', token).execute();
        await tx.db
            .insertInto('pushTokens')
            .values({ sessionId, userId, token, platform })
            .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ token, platform }))
            .execute();
    });
}

/** A job. The optional `context.pushSender` has one method: `sendNotification({ devices, notification })`. */
export async function pushNotice(context, { noticeId }) {
    const rows = await context.db
        .selectFrom('notices')
        .innerJoin('pushTokens', 'pushTokens.userId', 'notices.userId')
        .selectAll('notices')
        .select(['token', 'platform'])
        .where((eb) => eb.and({ id: noticeId, isListed: true, readAt: null }))
        .execute();
    for (const zoneRows of groupItems(rows, (row) => row.viewerTimeZone).values()) {
        await context.pushSender.sendNotification({
            devices: zoneRows.map(({ token, platform }) => ({ token, platform })),
            notification: await buildNotification(context, zoneRows[0]),
        });
    }
}
