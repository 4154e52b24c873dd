import { findUser, presentPerson } from '../../accounts/users.js';
import { findDocument, loadDocument, removeReportedDocument } from '../../business/dashboard/documents.js';

async function loadTarget(context, reporter, documentId) {
    const document = await loadDocument(context, reporter.id, documentId);
    return {
        record: document,
        subjectId: document.uploaderId,
        groupId: document.groupId,
        person: presentPerson(await findUser(context, document.uploaderId)),
        title: document.name,
    };
}

export const documentTarget = {
    loadTarget,
    collectEvidence: (tx, { fileId, uploaderId }) => [{ field: 'file', fileId, authorId: uploaderId }],
    findContent: findDocument,
    removeContent: removeReportedDocument,
};
