import { jsonArrayFrom } from 'kysely/helpers/postgres';

// How many messages are kept on each side of the reported one. A group's other members are bystanders, so less is kept.
const PRIVATE_CONTEXT_COUNT = 300;
const GROUP_CONTEXT_COUNT = 25;
// Bounds the size of a report. The earliest revisions are kept, as they include the original text.
const MAX_REVISION_COUNT = 100;

const selectRevisions = (eb) =>
    eb
        .selectFrom('messageRevisions as revision')
        .select(['revision.body', 'revision.fileId'])
        .whereRef('revision.messageId', '=', 'messages.id')
        .orderBy('revision.id')
        .limit(MAX_REVISION_COUNT);

/** Lists the versions of a message, oldest first. The last revision of a deleted message is its final text. */
function listVersions({ body, fileId, editedAt, deletedAt, revisions }) {
    const earlierVersions = revisions.map((revision, index) => ({
        ...revision,
        version: deletedAt && index === revisions.length - 1 ? 'deleted' : 'replaced',
    }));
    return deletedAt ? earlierVersions : [...earlierVersions, { body, fileId, version: editedAt ? 'edited' : null }];
}

/** Returns evidence entries for the messages around `reportedSeq` or, without it, for the latest messages. */
export async function collectThreadEvidence(tx, threadId, reportedSeq) {
    const thread = await tx.db.selectFrom('threads').selectAll().where('id', '=', threadId).executeTakeFirstOrThrow();
    const contextCount = thread.kind === 'private' ? PRIVATE_CONTEXT_COUNT : GROUP_CONTEXT_COUNT;
    const centerSeq = reportedSeq ?? thread.lastSeq;
    const messages = await tx.db
        .selectFrom('messages')
        .select(['seq', 'senderId', 'body', 'fileId', 'sentAt', 'editedAt', 'deletedAt'])
        .select((eb) => jsonArrayFrom(selectRevisions(eb)).as('revisions'))
        .where('threadId', '=', threadId)
        .where('lineKind', 'is', null)
        .where((eb) => eb.between('seq', centerSeq - contextCount, centerSeq + contextCount))
        .orderBy('seq')
        .execute();
    return messages.flatMap((message) =>
        listVersions(message).map((version) => ({
            ...version,
            field: 'message',
            authorId: message.senderId,
            sentAt: message.sentAt,
            isContext: message.seq !== reportedSeq,
        })),
    );
}
