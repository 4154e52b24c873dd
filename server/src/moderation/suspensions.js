import { commonRefusals } from '@sevenish/core/common/refusals';
import { describeSuspension } from '@sevenish/core/moderation/labels';
import { sql } from 'kysely';
import { endSessions } from '../accounts/sessions.js';
import { findUser } from '../accounts/users.js';
import { setBusinessSuspension } from '../business/businesses.js';
import { sendNotice } from '../notices/sendNotice.js';
import { createTimeOrder, fetchPage } from '../platform/database/pagination.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { enqueueJob } from '../platform/jobs.js';
import { renderMail } from '../platform/mailTemplate.js';
import { runHooks } from '../platform/registry.js';
import { invalidateModerationReads } from './moderators.js';

const SUSPENSION_ORDER = createTimeOrder('suspendedAt', 'id');

/** A job of its own, because a suspended member gets no notices. */
export async function sendSuspensionMail(context, { userId }) {
    const user = await findUser(context, userId);
    if (user?.suspendedAt) {
        await context.mailer.sendMail({
            to: user.email,
            subject: 'Your Sevenish account is suspended',
            ...renderMail({
                heading: 'Your account is suspended',
                paragraphs: [
                    `${describeSuspension(user.suspensionReason)} To appeal, write to ${context.settings.contactEmail}.`,
                    'You can still sign in to export your data or delete your account.',
                ],
                button: { text: 'Open Sevenish', url: context.settings.webAppUrl },
            }),
        });
    }
}

export async function suspendBusiness(tx, businessId, reason) {
    const { ownerId } = await tx.db
        .updateTable('businesses')
        .set({ suspensionReason: reason })
        .where('id', '=', businessId)
        .returning('ownerId')
        .executeTakeFirstOrThrow();
    await setBusinessSuspension(tx, businessId, true);
    await sendNotice(tx, { userIds: [ownerId], kind: 'moderation.businessSuspended', data: { reason } });
}

/** A business cannot change hands, and customers must not pay an owner who can neither serve nor refund them. */
async function suspendOwnedBusiness(tx, ownerId, reason) {
    const business = await tx.db
        .selectFrom('businesses')
        .select('id')
        .where('ownerId', '=', ownerId)
        .where('suspendedAt', 'is', null)
        .executeTakeFirst();
    if (business) {
        await suspendBusiness(tx, business.id, reason);
    }
}

export async function suspendMember(tx, userId, reason) {
    await tx.db
        .updateTable('users')
        .set({ suspendedAt: tx.clock.getNow(), suspensionReason: reason })
        .where('id', '=', userId)
        .execute();
    await endSessions(tx, { userId });
    await runHooks(tx, 'user.suspended', { userId });
    await runHooks(tx, 'user.changed', { userId });
    await suspendOwnedBusiness(tx, userId, reason);
    await enqueueJob(tx, 'sendSuspensionMail', { userId });
}

async function reinstateMember(tx, userId) {
    await tx.db
        .updateTable('users')
        .set({ suspendedAt: null, suspensionReason: null })
        .where('id', '=', userId)
        .execute();
    await runHooks(tx, 'user.changed', { userId });
    await sendNotice(tx, { userIds: [userId], kind: 'moderation.memberReinstated' });
}

async function reinstateBusiness(tx, { id: businessId, ownerId }) {
    await tx.db.updateTable('businesses').set({ suspensionReason: null }).where('id', '=', businessId).execute();
    await setBusinessSuspension(tx, businessId, false);
    await sendNotice(tx, { userIds: [ownerId], kind: 'moderation.businessReinstated' });
}

/** Selects the suspended members and businesses, except a business that `moderator` owns. */
function selectSuspensions(context, moderator) {
    const suspensions = sql`(
        SELECT 'member' AS kind, id, id AS owner_id, display_name AS name, suspension_reason AS reason, suspended_at
        FROM users WHERE suspended_at IS NOT NULL
        UNION ALL
        SELECT 'business', id, owner_id, name, suspension_reason, suspended_at
        FROM businesses WHERE suspended_at IS NOT NULL
    )`;
    return context.db
        .selectFrom(suspensions.as('suspensions'))
        .selectAll()
        .where('ownerId', 'is distinct from', moderator.id);
}

export const listSuspensions = (context, moderator, pageQuery) =>
    fetchPage(selectSuspensions(context, moderator), SUSPENSION_ORDER, pageQuery);

export function endSuspension(context, moderator, { kind, id }) {
    return runInTransaction(context, async (tx) => {
        const suspension = await selectSuspensions(tx, moderator)
            .where((eb) => eb.and({ kind, id }))
            .executeTakeFirstOrThrow(() => commonRefusals.notFound('That suspension has already ended.'));
        if (kind === 'member') {
            await reinstateMember(tx, id);
        } else {
            await reinstateBusiness(tx, suspension);
        }
        await invalidateModerationReads(tx);
    });
}
