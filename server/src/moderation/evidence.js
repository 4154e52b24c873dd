import { listMentionedIds, replaceMentions } from '@sevenish/core/chat/mentions';
import { z } from 'zod';
import { presentFile } from '../files/files.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { fetchPage } from '../platform/database/pagination.js';
import { copyEvidenceFiles } from './evidenceFiles.js';
import { loadPartyLookup } from './parties.js';

// Keeps a statement below PostgreSQL's limit of 65,535 parameters.
const INSERT_BATCH_SIZE = 1000;

const EVIDENCE_ORDER = { columns: ['sortIndex'], getPosition: (row) => [row.sortIndex], positionSchemas: [z.int32()] };

const listFileIds = (entries) => entries.map((entry) => entry.fileId).filter(Boolean);

/** Stores `entries` (columns of `report_evidence`) in order. An entry with neither text nor a file is skipped. */
export async function saveEvidence(tx, reportId, entries) {
    const copyIdsByFileId = await copyEvidenceFiles(tx, listFileIds(entries));
    const rows = entries
        .filter(({ body, fileId }) => body || fileId)
        .map((entry, sortIndex) => ({ ...entry, reportId, sortIndex, fileId: copyIdsByFileId.get(entry.fileId) }));
    for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
        await tx.db
            .insertInto('reportEvidence')
            .values(rows.slice(offset, offset + INSERT_BATCH_SIZE))
            .execute();
    }
}

const selectEvidence = (context, reportId) =>
    context.db.selectFrom('reportEvidence').selectAll().where('reportId', '=', reportId).orderBy('sortIndex');

async function presentEvidence(context, rows) {
    const userIds = rows.flatMap((row) => [row.authorId, ...listMentionedIds(row.body)]);
    const getParty = await loadPartyLookup(context, userIds);
    const fileIds = listFileIds(rows);
    const files = await context.db.selectFrom('files').selectAll().where(isAnyOf('id', fileIds)).execute();
    const filesById = new Map(files.map((file) => [file.id, presentFile(file)]));
    return rows.map((row) => ({
        ...row,
        author: getParty(row.authorId),
        text: replaceMentions(row.body, (userId) => `@${getParty(userId).displayName}`),
        file: filesById.get(row.fileId) ?? null,
    }));
}

/** Returns the reported content itself, without the messages around it. */
export async function listReportedContent(context, reportId) {
    return presentEvidence(context, await selectEvidence(context, reportId).where('isContext', '=', false).execute());
}

export async function hasConversation(context, reportId) {
    const row = await selectEvidence(context, reportId).where('isContext', '=', true).limit(1).executeTakeFirst();
    return row !== undefined;
}

export async function listConversation(context, reportId, pageQuery) {
    const messages = selectEvidence(context, reportId).clearOrderBy().where('field', '=', 'message');
    const page = await fetchPage(messages, EVIDENCE_ORDER, pageQuery);
    return { ...page, items: await presentEvidence(context, page.items) };
}
