import { sql } from 'kysely';

/** Selects, with the columns of message_search_texts, the messages of `thread` that may not be in that table yet. */
const selectUnindexedTexts = (context, thread) =>
    context.db
        .selectFrom('messages')
        .select(['threadId', 'seq', sql`get_search_text(body)`.as('searchText')])
        .where('threadId', '=', thread.id)
        .where('seq', '>', thread.noticedSeq)
        .where('seq', '<=', thread.lastSeq)
        .where('body', '<>', '');

const selectIndexedTexts = (context, thread) =>
    context.db
        .selectFrom('messageSearchTexts')
        .select(['seq', 'searchText'])
        .where('threadId', '=', thread.id)
        .where('seq', '<=', thread.noticedSeq);

export function indexNewMessages(context, thread) {
    return context.db
        .insertInto('messageSearchTexts')
        .expression(selectUnindexedTexts(context, thread))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

// The pattern is escaped after folding, which can itself produce a % or _ from their full-width forms.
const containsWord = (word) =>
    sql`search_text LIKE '%' || regexp_replace(fold_text(${word}), '[!%_]', '!\\&', 'g') || '%' ESCAPE '!'`;

/**
 * Returns the seqs of messages before `beforeSeq` that contain every word of `query`, ignoring case and accents.
 * They include the newest `count` matches.
 */
export async function findMatchingSeqs(context, thread, { query, beforeSeq, count }) {
    const selectMatches = (texts) =>
        context.db
            .selectFrom(texts.as('texts'))
            .select('seq')
            .where('seq', '<', beforeSeq)
            .where((eb) => eb.and(query.split(' ').map(containsWord)))
            .orderBy('seq', 'desc')
            .limit(count);
    const { rows } = await sql`
        ${selectMatches(selectUnindexedTexts(context, thread))}
        UNION ALL ${selectMatches(selectIndexedTexts(context, thread))}`.execute(context.db);
    return rows.map((row) => row.seq);
}
