import { getErasureDate } from '@sevenish/core/dataRights/deletion';
import { canTransferLeadership } from '@sevenish/core/groups/permissions';
import { formatCalendarDate } from '@sevenish/core/time/format';
import { presentOwnUser } from '../accounts/profile.js';
import { endSessions } from '../accounts/sessions.js';
import { findUser } from '../accounts/users.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { enqueueJob } from '../platform/jobs.js';
import { renderMail } from '../platform/mailTemplate.js';
import { runHooks } from '../platform/registry.js';

/** Lists the groups that a deletion request would pass on or close. */
export async function listLedGroups(context, userId) {
    const groups = await context.db
        .selectFrom('groups')
        .select(['id', 'name', 'type', 'memberCount'])
        .where('leaderId', '=', userId)
        .where('closedAt', 'is', null)
        .orderBy('name')
        .execute();
    return groups.map((group) => ({
        ...group,
        willClose: group.memberCount === 1 || !canTransferLeadership({ ...group, role: 'leader' }),
    }));
}

/** Hides the member and ends their sessions. Each feature releases what they hold in its own hook. */
export function requestDeletion(context, userId, { erasesMessages, successorIdsByGroupId }) {
    return runInTransaction(context, async (tx) => {
        const { deletionRequestedAt } = await tx.db
            .updateTable('users')
            // A repeated request does not postpone the erasure.
            .set((eb) => ({
                erasesMessages,
                deletionRequestedAt: eb.fn.coalesce('deletionRequestedAt', eb.val(tx.clock.getNow())),
            }))
            .where('id', '=', userId)
            .returning('deletionRequestedAt')
            .executeTakeFirstOrThrow();
        await runHooks(tx, 'user.deletionRequested', { userId, successorIdsByGroupId });
        await runHooks(tx, 'user.changed', { userId });
        await endSessions(tx, { userId });
        await enqueueJob(tx, 'sendDeletionReceipt', { userId });
        return { erasesAt: getErasureDate(deletionRequestedAt) };
    });
}

export function cancelDeletion(context, userId) {
    return runInTransaction(context, async (tx) => {
        const user = await tx.db
            .updateTable('users')
            .set({ deletionRequestedAt: null, erasesMessages: false })
            .where('id', '=', userId)
            .returningAll()
            .executeTakeFirstOrThrow();
        await runHooks(tx, 'user.changed', { userId });
        return presentOwnUser(tx, user);
    });
}

export async function sendDeletionReceipt(context, { userId }) {
    const user = await findUser(context, userId);
    if (!user?.deletionRequestedAt) {
        return;
    }
    const erasureDate = formatCalendarDate(getErasureDate(user.deletionRequestedAt), { withYear: true });
    await context.mailer.sendMail({
        to: user.email,
        subject: 'Your Sevenish account will be deleted',
        ...renderMail({
            heading: 'Your account will be deleted',
            paragraphs: [
                `Your profile is hidden, and we will erase your account on ${erasureDate}.`,
                'If you change your mind, sign in before then and keep it.',
            ],
            button: { text: 'Open Sevenish', url: context.settings.webAppUrl },
        }),
    });
}
