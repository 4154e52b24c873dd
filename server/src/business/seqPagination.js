import { z } from 'zod';
import { fetchPage } from '../platform/database/pagination.js';

/** Runs `query` for one page, newest first by the `seq` column of `tableName`, which the query must select. */
export function fetchNewestFirst(query, tableName, pageQuery) {
    const order = {
        columns: [`${tableName}.seq`],
        direction: 'desc',
        getPosition: (row) => [row.seq],
        positionSchemas: [z.int()],
    };
    return fetchPage(query, order, pageQuery);
}
