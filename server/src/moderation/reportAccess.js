import { commonRefusals } from '@sevenish/core/common/refusals';

/** Selects the reports that `moderator` may review. A report about a moderator is left to the others. */
export const selectReviewableReports = (context, moderator) =>
    context.db.selectFrom('reports').selectAll('reports').where('reports.subjectId', 'is distinct from', moderator.id);

export const loadReport = (context, moderator, reportId) =>
    selectReviewableReports(context, moderator)
        .where('reports.id', '=', reportId)
        .executeTakeFirstOrThrow(() => commonRefusals.notFound());

/** Like loadReport, and holds the row lock that lets only one moderator decide the report. */
export async function lockReport(tx, moderator, reportId) {
    await tx.db.selectFrom('reports').select('id').where('id', '=', reportId).forNoKeyUpdate().execute();
    return loadReport(tx, moderator, reportId);
}
