import { DAY_MS } from '@sevenish/core/common/durations';
import { moderationRefusals } from '@sevenish/core/moderation/refusals';
import { sql } from 'kysely';
import { blockMember, hasBlocked } from '../people/blocks.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { consumeQuota } from '../platform/quotas.js';
import { saveEvidence } from './evidence.js';
import { notifyModerators } from './moderationNotices.js';
import { invalidateModerationReads } from './moderators.js';
import { targetHandlers } from './targets/targetHandlers.js';

export const REPORT_QUOTA = {
    name: 'reports',
    limit: 50,
    windowMs: DAY_MS,
    message: "You've sent a lot of reports today. If it's urgent, contact us from Safety on your profile.",
};

async function loadTarget(context, reporter, { targetKind, targetId }) {
    const target = await targetHandlers[targetKind].loadTarget(context, reporter, targetId);
    if (target.subjectId === reporter.id) {
        throw moderationRefusals.ownContent();
    }
    return target;
}

/** The block list shows names, so only a subject whom the reporter may see can be blocked. */
async function canBlockSubject(context, reporter, { person }) {
    return Boolean(person?.id) && !(await hasBlocked(context, reporter.id, person.id));
}

export async function loadTargetPreview(context, reporter, targetReference) {
    const target = await loadTarget(context, reporter, targetReference);
    const { title, excerpt = '', person } = target;
    return { title, excerpt, person, canBlock: await canBlockSubject(context, reporter, target) };
}

/** A SQL expression: the business that runs the target's group, or else the one that the subject owns. */
const selectBusinessId = ({ groupId = null, subjectId }) => sql`coalesce(
    (SELECT business_id FROM groups WHERE id = ${groupId}),
    (SELECT id FROM businesses WHERE owner_id = ${subjectId})
)`;

/** Stores a report with a copy of the reported content, and returns its row. */
export function createReport(context, reporter, { shouldBlock, ...input }) {
    return runInTransaction(context, async (tx) => {
        const target = await loadTarget(tx, reporter, input);
        await consumeQuota(tx, REPORT_QUOTA, reporter.id);
        const evidence = await targetHandlers[input.targetKind].collectEvidence(tx, target.record, reporter);
        const report = await tx.db
            .insertInto('reports')
            .values({
                ...input,
                reporterId: reporter.id,
                subjectId: target.subjectId,
                businessId: selectBusinessId(target),
                createdAt: tx.clock.getNow(),
            })
            .returningAll()
            .executeTakeFirstOrThrow();
        if (shouldBlock && (await canBlockSubject(tx, reporter, target))) {
            await blockMember(tx, reporter.id, target.subjectId);
        }
        await notifyModerators(tx, report);
        await invalidateModerationReads(tx);
        // Last, because a rollback would not remove the copies of files.
        await saveEvidence(tx, report.id, evidence);
        return report;
    });
}
