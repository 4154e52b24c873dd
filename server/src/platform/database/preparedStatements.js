import { CompiledQuery, sql } from 'kysely';
import pg from 'pg';

const PREPARED_MARKER = '/* prepared */';

const statementNamesByText = new Map();

/**
 * Marks a Kysely query to run as a named prepared statement, so that each connection may reuse its plan.
 * Use it through `$call`, on a frequent query that takes longer to plan than to execute, and only if:
 * - its best plan is the same for all parameter values, as in a lookup by key;
 * - its SQL text does not vary with the input, because each text is kept for the life of the process;
 * - it has no `*`, because PostgreSQL rejects a prepared statement whose columns a migration has changed.
 */
export const markAsPrepared = (query) => query.modifyEnd(sql.raw(PREPARED_MARKER));

/** Like markAsPrepared for SQL `text` with numbered `parameters`, where even building the query costs too much. */
export const executePrepared = (db, text, parameters) =>
    db.executeQuery(CompiledQuery.raw(`${text} ${PREPARED_MARKER}`, parameters));

function getStatementName(text) {
    if (!statementNamesByText.has(text)) {
        statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
    }
    return statementNamesByText.get(text);
}

/** Adds pg's `name` option, which Kysely cannot pass, to the queries of markAsPrepared. */
export class PreparingClient extends pg.Client {
    query(query, ...otherArguments) {
        const isPrepared = typeof query === 'string' && query.includes(PREPARED_MARKER);
        return super.query(isPrepared ? { name: getStatementName(query), text: query } : query, ...otherArguments);
    }
}
