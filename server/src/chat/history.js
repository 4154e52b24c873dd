import { counterSchema, MAX_PINNED_COUNT } from '@sevenish/core/chat/schemas';
import { isAnyOf } from '../platform/database/expressions.js';
import { createPage, createSinglePage, decodeCursor } from '../platform/database/pagination.js';
import { presentMessages, selectMessages } from './presentMessages.js';
import { findMatchingSeqs } from './searchIndex.js';

// Each function takes a `thread` from loadMemberThread. Its counters were read before the messages, so an app
// that continues from them can get a change twice but never miss one.

const selectThreadMessages = (context, thread) => selectMessages(context).where('messages.threadId', '=', thread.id);

async function presentPage(context, thread, { items, nextCursor }) {
    const { lastSeq, changeNumber, audienceVersion } = thread;
    return { items: await presentMessages(context, items, thread), nextCursor, lastSeq, changeNumber, audienceVersion };
}

const getBeforeSeq = (thread, { cursor, beforeSeq }) =>
    decodeCursor(cursor, counterSchema) ?? beforeSeq ?? thread.lastSeq + 1;

async function listNewestFirst(context, thread, query, { limit, ...position }) {
    const rows = await query
        .where('messages.seq', '<', getBeforeSeq(thread, position))
        .orderBy('messages.seq', 'desc')
        .limit(limit + 1)
        .execute();
    const page = createPage(rows, limit, (row) => row.seq);
    return presentPage(context, thread, page);
}

export const listMessages = (context, thread, pageQuery) =>
    listNewestFirst(context, thread, selectThreadMessages(context, thread), pageQuery);

/** Lists the current state of each message that was added or changed after the change number `since`. */
export async function listChanges(context, thread, { since, cursor, limit }) {
    const rows = await selectThreadMessages(context, thread)
        .where('messages.changeNumber', '>', decodeCursor(cursor, counterSchema) ?? since)
        .orderBy('messages.changeNumber')
        .limit(limit + 1)
        .execute();
    const page = createPage(rows, limit, (row) => row.changeNumber);
    return presentPage(context, thread, page);
}

export async function searchMessages(context, thread, { query, ...pageQuery }) {
    const beforeSeq = getBeforeSeq(thread, pageQuery);
    const seqs = await findMatchingSeqs(context, thread, { query, beforeSeq, count: pageQuery.limit + 1 });
    const matches = selectThreadMessages(context, thread).where(isAnyOf('messages.seq', seqs));
    return listNewestFirst(context, thread, matches, pageQuery);
}

export function listAttachments(context, thread, { type, ...pageQuery }) {
    const attachments = selectThreadMessages(context, thread)
        .innerJoin('files as attached', 'attached.id', 'messages.fileId')
        .where('messages.fileId', 'is not', null)
        .where('attached.type', '=', type);
    return listNewestFirst(context, thread, attachments, pageQuery);
}

export async function listPinnedMessages(context, thread) {
    const rows = await selectThreadMessages(context, thread)
        .where('messages.pinnedAt', 'is not', null)
        .orderBy('messages.pinnedAt', 'desc')
        .limit(MAX_PINNED_COUNT)
        .execute();
    return presentPage(context, thread, createSinglePage(rows));
}
