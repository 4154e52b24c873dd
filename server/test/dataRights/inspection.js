import { on } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import yauzl from 'yauzl';

const toCamelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** Returns the contents of a ZIP response as buffers by entry name. */
export async function readArchive(response) {
    const archive = await promisify(yauzl.fromBuffer)(Buffer.from(await response.arrayBuffer()), { lazyEntries: true });
    const entries = on(archive, 'entry', { close: ['end'] });
    const contents = {};
    archive.readEntry();
    for await (const [entry] of entries) {
        contents[entry.fileName] = await buffer(await promisify(archive.openReadStream).call(archive, entry));
        archive.readEntry();
    }
    return contents;
}

/** Returns the ON DELETE action of every foreign key to users, by "table.column". */
export async function listUserForeignKeys({ context }) {
    const { rows } = await sql`
        SELECT conrelid::regclass || '.' || attname AS key,
            substring(pg_get_constraintdef(pg_constraint.oid) FROM 'ON DELETE (.*)') AS action
        FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
        WHERE confrelid = 'users'::regclass`.execute(context.db);
    return Object.fromEntries(rows.map(({ key, action }) => [toCamelCase(key), action]));
}

/** Lists the uuid columns, other than `id`, that have no foreign key. */
export async function listUnconstrainedIdColumns({ context }) {
    const { rows } = await sql`
        SELECT relname || '.' || attname AS key
        FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
        WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND attname <> 'id'
            AND atttypid IN ('uuid'::regtype, 'uuid[]'::regtype)
            AND NOT EXISTS (SELECT FROM pg_constraint WHERE conrelid = attrelid AND contype = 'f' AND attnum = ANY(conkey))
        `.execute(context.db);
    return rows.map(({ key }) => toCamelCase(key)).sort();
}

/** Searches every row of every table, the job queue included, ignoring case. */
export async function listTablesContaining({ context }, text) {
    const { rows } = await sql`
        SELECT tablename FROM pg_tables
        WHERE CASE WHEN schemaname IN ('public', 'graphile_worker')
            THEN table_to_xml(format('%I.%I', schemaname, tablename)::regclass, false, false, '')::text ILIKE ${`%${text}%`}
        END`.execute(context.db);
    return rows.map(({ tablename }) => tablename);
}
