import { commonRefusals } from '@sevenish/core/common/refusals';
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
        throw commonRefusals.invalidInput('cursor: expected a nextCursor value from this list.');
    }
}

/** Builds a keyset page from `rows`, which the query fetched with `limit + 1`. */
export function createPage(rows, limit, getPosition) {
    const items = rows.slice(0, limit);
    return { items, nextCursor: rows.length > limit ? encodeCursor(getPosition(items.at(-1))) : null };
}

export const createSinglePage = (items) => ({ items, nextCursor: null });
