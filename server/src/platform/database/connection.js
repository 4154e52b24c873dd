import { SECOND_MS } from '@sevenish/core/common/durations';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { PreparingClient } from './preparedStatements.js';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

function parseSafeInteger(text) {
    const value = Number(text);
    if (!Number.isSafeInteger(value)) {
        throw new RangeError(`bigint value ${text} exceeds Number.MAX_SAFE_INTEGER`);
    }
    return value;
}

function createTypeOverrides() {
    const types = new pg.TypeOverrides();
    // The default parser turns a date into an instant in the process's time zone.
    types.setTypeParser(pg.types.builtins.DATE, (text) => text);
    types.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);
    return types;
}

export function createPool(databaseUrl, log) {
    const pool = new pg.Pool({
        Client: PreparingClient,
        connectionString: databaseUrl,
        max: POOL_SIZE,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        types: createTypeOverrides(),
        // JIT compilation takes longer than any query of this server runs.
        options: '-c jit=off',
    });
    // Without listeners, a dropped connection (idle or checked out) is an uncaught exception.
    const logConnectionError = (error) => log.warn({ err: error }, 'Database connection lost');
    pool.on('error', logConnectionError);
    pool.on('connect', (client) => client.on('error', logConnectionError));
    return pool;
}

export const createQueryBuilder = (pool) =>
    new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
