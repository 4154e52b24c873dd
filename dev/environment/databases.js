import { randomBytes } from 'node:crypto';
import os from 'node:os';
import pg from 'pg';
import { explainDatabaseError } from './databaseErrors.js';
import { loadEnvironment } from './loadEnvironment.js';
import { SetupError } from './SetupError.js';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/sevenish_dev';

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const replaceDatabaseName = (databaseUrl, name) => Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

export function getDevDatabaseUrl() {
    const configuredUrl = loadEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL;
    if (!URL.canParse(configuredUrl)) {
        throw new SetupError('DATABASE_URL is not a URL. Use postgres://USER:PASSWORD@HOST:5432/sevenish_dev');
    }
    const url = new URL(configuredUrl);
    // pg's default user comes from USER, which may be unset.
    url.username ||= os.userInfo().username;
    return url.href;
}

async function runAdminQuery(databaseUrl, text, values) {
    const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 20_000 });
    try {
        await client.connect();
        return await client.query(text, values);
    } catch (error) {
        throw explainDatabaseError(error, databaseUrl);
    } finally {
        await client.end();
    }
}

export async function createDatabaseIfMissing(databaseUrl) {
    const name = getDatabaseName(databaseUrl);
    const { rowCount } = await runAdminQuery(databaseUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
        await runAdminQuery(
            databaseUrl,
            `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
        );
    }
}

export async function dropDatabase(databaseUrl) {
    const name = getDatabaseName(databaseUrl);
    // WITH (FORCE) fails for a role that is no superuser whenever an autovacuum worker is connected.
    await runAdminQuery(
        databaseUrl,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
    );
    await runAdminQuery(databaseUrl, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
}

/**
 * Creates an empty database with a random name on the configured server and returns its URL.
 * With `isDurable` false, its commits do not wait for the disk.
 */
export async function createTemporaryDatabase({ isDurable = true } = {}) {
    const name = `sevenish_tmp_${randomBytes(6).toString('hex')}`;
    const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
    await createDatabaseIfMissing(databaseUrl);
    if (!isDurable) {
        await runAdminQuery(databaseUrl, `ALTER DATABASE ${name} SET synchronous_commit = off`);
    }
    return databaseUrl;
}
