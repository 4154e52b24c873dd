import { moderationRefusals } from '@sevenish/core/moderation/refusals';
import { MODERATION_ACTIONS } from '@sevenish/core/moderation/schemas';
import { sendNotice } from '../notices/sendNotice.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { announceDecision } from './moderationNotices.js';
import { invalidateModerationReads } from './moderators.js';
import { lockReport } from './reportAccess.js';
import { purgeErasedMembers } from './retention.js';
import { suspendBusiness, suspendMember } from './suspensions.js';
import { targetHandlers } from './targets/targetHandlers.js';

const findContent = (context, { targetKind, targetId }) => targetHandlers[targetKind].findContent(context, targetId);

async function removeContent(tx, report) {
    const { targetKind, reason, subjectId } = report;
    await targetHandlers[targetKind].removeContent(tx, await findContent(tx, report));
    await sendNotice(tx, { userIds: [subjectId], kind: 'moderation.contentRemoved', data: { targetKind, reason } });
}

async function canSuspend(context, tableName, id) {
    const row = await context.db.selectFrom(tableName).select('suspendedAt').where('id', '=', id).executeTakeFirst();
    return row?.suspendedAt === null;
}

const actionHandlers = {
    remove_content: {
        isAvailable: async (context, report) => (await findContent(context, report)) !== undefined,
        apply: removeContent,
    },
    suspend_business: {
        isAvailable: (context, report) => canSuspend(context, 'businesses', report.businessId),
        apply: (tx, report) => suspendBusiness(tx, report.businessId, report.reason),
    },
    suspend_member: {
        isAvailable: (context, report) => canSuspend(context, 'users', report.subjectId),
        apply: (tx, report) => suspendMember(tx, report.subjectId, report.reason),
    },
};

export async function listAvailableActions(context, report) {
    const availableActions = [];
    for (const action of MODERATION_ACTIONS) {
        if (await actionHandlers[action].isAvailable(context, report)) {
            availableActions.push(action);
        }
    }
    return availableActions;
}

/** Applies `requestedActions` and closes the report. With no actions, the report is dismissed. */
export function decideReport(context, moderator, reportId, requestedActions) {
    return runInTransaction(context, async (tx) => {
        const report = await lockReport(tx, moderator, reportId);
        if (report.closedAt) {
            throw moderationRefusals.reportClosed();
        }
        const actions = MODERATION_ACTIONS.filter((action) => requestedActions.includes(action));
        for (const action of actions) {
            if (!(await actionHandlers[action].isAvailable(tx, report))) {
                throw moderationRefusals.actionUnavailable();
            }
            await actionHandlers[action].apply(tx, report);
        }
        await tx.db
            .updateTable('reports')
            .set({ actions, moderatorId: moderator.id, closedAt: tx.clock.getNow() })
            .where('id', '=', reportId)
            .execute();
        await purgeErasedMembers(tx);
        await announceDecision(tx, report, actions);
        await invalidateModerationReads(tx);
    });
}
