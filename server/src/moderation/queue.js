import { instantSchema } from '@sevenish/core/common/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { fetchPage } from '../platform/database/pagination.js';
import { listAvailableActions } from './decisions.js';
import { hasConversation, listReportedContent } from './evidence.js';
import { isModerator } from './moderators.js';
import { loadPartyLookup } from './parties.js';
import { loadReport, selectReviewableReports } from './reportAccess.js';

// Open reports list child safety first, and then the oldest. Closed reports list the latest decision first.
const LISTS_BY_STATUS = {
    open: {
        condition: sql`closed_at IS NULL`,
        order: {
            columns: ['priority', 'seq'],
            getPosition: (report) => [report.priority, report.seq],
            positionSchemas: [z.int().min(0).max(1), z.int()],
        },
    },
    closed: {
        condition: sql`closed_at IS NOT NULL`,
        order: {
            columns: ['closedAt', 'seq'],
            direction: 'desc',
            getPosition: (report) => [report.closedAt, report.seq],
            positionSchemas: [instantSchema, z.int()],
        },
    },
};

async function countReports(context, moderator, condition) {
    const { reportCount } = await selectReviewableReports(context, moderator)
        .clearSelect()
        .select((eb) => eb.fn.countAll().as('reportCount'))
        .where(condition)
        .executeTakeFirstOrThrow();
    return reportCount;
}

export async function loadModeratorStatus(context, user) {
    if (!isModerator(context, user)) {
        return { isModerator: false, openCount: 0 };
    }
    return { isModerator: true, openCount: await countReports(context, user, LISTS_BY_STATUS.open.condition) };
}

async function presentSummaries(context, reports) {
    const userIds = reports.flatMap((report) => [report.reporterId, report.subjectId, report.moderatorId]);
    const getParty = await loadPartyLookup(context, userIds);
    return reports.map((report) => ({
        ...report,
        reporter: getParty(report.reporterId),
        subject: getParty(report.subjectId),
        moderator: report.closedAt ? getParty(report.moderatorId) : null,
    }));
}

export async function listReports(context, moderator, { status, ...pageQuery }) {
    const { condition, order } = LISTS_BY_STATUS[status];
    const page = await fetchPage(selectReviewableReports(context, moderator).where(condition), order, pageQuery);
    return { ...page, items: await presentSummaries(context, page.items) };
}

export async function loadReportDetails(context, moderator, reportId) {
    const report = await loadReport(context, moderator, reportId);
    const [summary] = await presentSummaries(context, [report]);
    const business = await context.db
        .selectFrom('businesses')
        .select('name')
        .where('id', '=', report.businessId)
        .executeTakeFirst();
    return {
        ...summary,
        businessName: business?.name ?? null,
        evidence: await listReportedContent(context, reportId),
        hasConversation: await hasConversation(context, reportId),
        otherReportCount: await countReports(
            context,
            moderator,
            sql`subject_id = ${report.subjectId} AND id <> ${reportId}`,
        ),
        availableActions: report.closedAt ? [] : await listAvailableActions(context, report),
    };
}
