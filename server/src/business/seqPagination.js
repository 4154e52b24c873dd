import { z } from 'zod';
import { createPage, decodeCursor } from '../platform/database/pagination.js';

/** Runs `query` for one page, newest first by the `seq` column of `tableName`, which the query must select. */
export async function fetchNewestFirst(query, tableName, { cursor, limit }) {
    const lastSeq = decodeCursor(cursor, z.int());
    const rows = await query
        .$if(lastSeq !== null, (builder) => builder.where(`${tableName}.seq`, '<', lastSeq))
        .orderBy(`${tableName}.seq`, 'desc')
        .limit(limit + 1)
        .execute();
    return createPage(rows, limit, (row) => row.seq);
}
