import { sql } from 'kysely';

/** Like `IN`, but binds one array parameter, so `values` may be empty or very long. */
export const isAnyOf = (column, values) => sql`${sql.ref(column)} = ANY(${values})`;

/** Tests whether `column` contains `text`, ignoring case and accents. `text` is never read as a pattern. */
export const containsText = (column, text) => sql`strpos(fold_text_inline(${sql.ref(column)}), fold_text(${text})) > 0`;
