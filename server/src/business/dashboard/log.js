import { listReadableLogKinds } from '@sevenish/core/business/logKinds';
import { sql } from 'kysely';
import { z } from 'zod';
import { loadPersonLookup } from '../../accounts/users.js';
import { createPage, decodeCursor } from '../../platform/database/pagination.js';
import { describeLogEntry } from './logSentences.js';

/** Lists the entries of `group` that its viewer may read, newest first. */
export async function listLogEntries(context, group, { kind, subjectId, cursor, limit }) {
    const kinds = listReadableLogKinds(group.role).filter((readableKind) => !kind || readableKind === kind);
    const lastSeq = decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
    // One index range for each kind, so that staff never scan the money entries, which are most of the log.
    const { rows } = await sql`
        SELECT entries.* FROM unnest(${kinds}::text[]) AS kinds (kind)
        CROSS JOIN LATERAL (
            SELECT * FROM log_entries
            WHERE group_id = ${group.id} AND target_kind = kinds.kind AND seq < ${lastSeq}
                AND ${subjectId ? sql`subject_id = ${subjectId}` : sql`true`}
            ORDER BY seq DESC LIMIT ${limit + 1}
        ) entries
        ORDER BY seq DESC LIMIT ${limit + 1}`.execute(context.db);
    const userIds = rows.flatMap((row) => [row.actorId, row.subjectId]);
    const getPerson = await loadPersonLookup(context, userIds);
    const entries = rows.map((row) => ({ ...row, text: describeLogEntry(row, getPerson) }));
    return createPage(entries, limit, (entry) => entry.seq);
}
