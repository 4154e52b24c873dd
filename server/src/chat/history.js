import { counterSchema, MAX_PINNED_COUNT } from '@sevenish/core/chat/schemas';
import { sql } from 'kysely';
import { createPage, createSinglePage, decodeCursor } from '../platform/database/pagination.js';
import { presentMessages, selectMessages } from './presentMessages.js';

// Each function takes a `thread` from loadMemberThread. Its counters were read before the messages, so an app
// that continues from them can get a change twice but never miss one.

const selectThreadMessages = (context, thread) => selectMessages(context).where('messages.threadId', '=', thread.id);

async function presentPage(context, thread, { items, nextCursor }) {
    const { lastSeq, changeNumber, audienceVersion } = thread;
    return { items: await presentMessages(context, items, thread), nextCursor, lastSeq, changeNumber, audienceVersion };
}

async function listNewestFirst(context, thread, query, { cursor, limit, beforeSeq = thread.lastSeq + 1 }) {
    const rows = await query
        .where('messages.seq', '<', decodeCursor(cursor, counterSchema) ?? beforeSeq)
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

// The pattern is escaped after folding, which can itself produce a % or _ from their full-width forms.
const containsWord = (word) =>
    sql`messages.search_text LIKE '%' || regexp_replace(fold_text(${word}), '[!%_]', '!\\&', 'g') || '%' ESCAPE '!'`;

/** Lists the messages that contain every word of `query`, ignoring case and accents. */
export function searchMessages(context, thread, { query, ...pageQuery }) {
    const matches = selectThreadMessages(context, thread).where((eb) => eb.and(query.split(' ').map(containsWord)));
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
