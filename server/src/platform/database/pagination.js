import { commonRefusals } from '@sevenish/core/common/refusals';
import { idSchema, instantSchema } from '@sevenish/core/common/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { assertStorableInput } from '../http/input.js';

export const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** Returns the position in `cursor`, validated by the zod `positionSchema`, or null for the first page. */
export function decodeCursor(cursor, positionSchema) {
    if (!cursor) {
        return null;
    }
    try {
        const position = JSON.parse(Buffer.from(cursor, 'base64url').toString());
        assertStorableInput(position);
        return positionSchema.parse(position);
    } catch {
        throw commonRefusals.invalidCursor();
    }
}

/** Builds a keyset page from `rows`, which the query fetched with `limit + 1`. */
export function createPage(rows, limit, getPosition) {
    const items = rows.slice(0, limit);
    return { items, nextCursor: rows.length > limit ? encodeCursor(getPosition(items.at(-1))) : null };
}

/**
 * Runs `query` for one page. An `order` has the `columns` (names or SQL expressions) of a unique sort key, their
 * `direction`, `getPosition(row)`, which returns a row's values of that key, and the `positionSchemas` of those values.
 */
export async function fetchPage(query, order, { cursor, limit }) {
    const { columns, direction = 'asc', getPosition, positionSchemas } = order;
    const position = decodeCursor(cursor, z.tuple(positionSchemas));
    const sortKey = columns.map((column) => (typeof column === 'string' ? sql.ref(column) : column));
    const operator = direction === 'asc' ? '>' : '<';
    let pageQuery = position ? query.where(sql`(${sql.join(sortKey)})`, operator, sql`(${sql.join(position)})`) : query;
    for (const column of sortKey) {
        pageQuery = pageQuery.orderBy(column, direction);
    }
    return createPage(await pageQuery.limit(limit + 1).execute(), limit, getPosition);
}

/** Returns the order of a timestamp column, such as "bonds.createdAt", with `idColumn` to break ties. */
export const createTimeOrder = (timeColumn, idColumn, direction = 'desc') => ({
    columns: [timeColumn, idColumn],
    direction,
    getPosition: (row) => [row[timeColumn.split('.').at(-1)], row.id],
    positionSchemas: [instantSchema, idSchema],
});

export const createSinglePage = (items) => ({ items, nextCursor: null });
