import { businessRefusals } from '@sevenish/core/business/refusals';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { loadPersonLookup } from '../../accounts/users.js';
import { claimFile, deleteFiles } from '../../files/files.js';
import { writeLogEntry } from '../../groups/logEntries.js';
import { findMembership } from '../../groups/memberships.js';
import { invalidateForWatchers } from '../../platform/live/liveUpdates.js';
import { assertNotSuspended, loadBusinessGroup } from '../access.js';
import { fetchNewestFirst } from '../seqPagination.js';

const PERMISSIONS_BY_AUDIENCE = { all: 'participate', staff: 'manageDocuments' };

const selectDocuments = (context) =>
    context.db
        .selectFrom('documents')
        .innerJoin('files', 'files.id', 'documents.fileId')
        .selectAll('documents')
        .select(['type', 'name', 'mimeType', 'sizeBytes', 'width', 'height']);

async function presentDocuments(context, rows) {
    const uploaderIds = rows.map((row) => row.uploaderId);
    const getPerson = await loadPersonLookup(context, uploaderIds);
    return rows.map((row) => {
        const uploader = getPerson(row.uploaderId);
        return { ...row, url: getFileUrl(row.fileId), uploader, uploaderId: uploader.id };
    });
}

const presentDocument = async (context, row) => (await presentDocuments(context, [row]))[0];

async function canReadDocument(context, userId, { groupId, visibleTo }) {
    const membership = await findMembership(context, groupId, userId);
    return membership?.status === 'active' && hasPermission(membership.role, PERMISSIONS_BY_AUDIENCE[visibleTo]);
}

async function canDownloadDocument(context, user, fileId) {
    const document = await selectDocuments(context).where('fileId', '=', fileId).executeTakeFirst();
    return document !== undefined && canReadDocument(context, user.id, document);
}

export const documentPurpose = { maxImageSize: 2400, allowsDocuments: true, canDownload: canDownloadDocument };

export const findDocument = (context, documentId) =>
    selectDocuments(context).where('documents.id', '=', documentId).executeTakeFirst();

/** Loads a document that `userId` may read. */
export async function loadDocument(context, userId, documentId) {
    const document = await findDocument(context, documentId);
    if (!document || !(await canReadDocument(context, userId, document))) {
        throw commonRefusals.notFound();
    }
    return document;
}

export async function loadManagedDocument(context, userId, documentId) {
    const document = await loadDocument(context, userId, documentId);
    await loadBusinessGroup(context, userId, document.groupId, 'manageDocuments');
    return document;
}

export async function listDocuments(context, userId, groupId, pageQuery) {
    const { role } = await loadBusinessGroup(context, userId, groupId, 'participate');
    const query = selectDocuments(context)
        .where('groupId', '=', groupId)
        .$if(!hasPermission(role, PERMISSIONS_BY_AUDIENCE.staff), (builder) => builder.where('visibleTo', '=', 'all'));
    const page = await fetchNewestFirst(query, 'documents', pageQuery);
    return { ...page, items: await presentDocuments(context, page.items) };
}

async function logDocumentAction(tx, { id, groupId, name, visibleTo }, actorId, action) {
    await writeLogEntry(tx, { groupId, actorId, action, targetId: id, data: { name, visibleTo } });
    await invalidateForWatchers(tx, `/groups/${groupId}`);
}

export async function createDocument(tx, uploaderId, groupId, { fileId, visibleTo }) {
    const { business } = await loadBusinessGroup(tx, uploaderId, groupId, 'manageDocuments');
    assertNotSuspended(business);
    const file = await claimFile(tx, { fileId, ownerId: uploaderId, purpose: 'document' });
    const row = await tx.db
        .insertInto('documents')
        .values({ groupId, uploaderId, fileId, visibleTo, createdAt: tx.clock.getNow() })
        .onConflict((conflict) => conflict.column('fileId').doNothing())
        .returningAll()
        .executeTakeFirst();
    if (!row) {
        throw businessRefusals.documentAlreadyShared();
    }
    const document = { ...file, ...row };
    await logDocumentAction(tx, document, uploaderId, 'document.uploaded');
    return presentDocument(tx, document);
}

export async function setDocumentAudience(tx, actorId, document, visibleTo) {
    const updatedDocument = { ...document, visibleTo };
    if (visibleTo !== document.visibleTo) {
        await tx.db.updateTable('documents').set({ visibleTo }).where('id', '=', document.id).execute();
        await logDocumentAction(tx, updatedDocument, actorId, 'document.audienceChanged');
    }
    return presentDocument(tx, updatedDocument);
}

/** The document's row is deleted with its file. */
export async function deleteDocument(tx, actorId, document) {
    await deleteFiles(tx, [document.fileId]);
    await logDocumentAction(tx, document, actorId, 'document.deleted');
}

/** Like deleteDocument, for a moderator, whom the log does not name. */
export async function removeReportedDocument(tx, document) {
    await deleteFiles(tx, [document.fileId]);
    await logDocumentAction(tx, document, null, 'document.removed');
}

export async function deleteGroupDocuments(tx, groupId) {
    const documents = await tx.db.selectFrom('documents').select('fileId').where('groupId', '=', groupId).execute();
    const fileIds = documents.map((document) => document.fileId);
    await deleteFiles(tx, fileIds);
}
