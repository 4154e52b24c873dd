import { SetupError } from './SetupError.js';

const UNREACHABLE_CODES = new Set([
    'ECONNREFUSED',
    'ECONNRESET',
    'ENOTFOUND',
    'EAI_AGAIN',
    'ETIMEDOUT',
    'EHOSTUNREACH',
    'ENOENT',
]);
// pg reports these without a code. A forwarded port closes the connection when its database is down.
const UNREACHABLE_MESSAGE_PATTERN = /timeout|Connection terminated/;
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const INSUFFICIENT_PRIVILEGE = '42501';

function listFixLines(error, { host, role }) {
    const envLine = `  DATABASE_URL=postgres://${role}:PASSWORD@${host}/sevenish_dev`;
    const createRoleLine = `  sudo -u postgres createuser --createdb --pwprompt ${role}`;

    if (UNREACHABLE_CODES.has(error.code) || UNREACHABLE_MESSAGE_PATTERN.test(error.message)) {
        return [
            `PostgreSQL is not reachable at ${host}. Start it:`,
            '  sudo service postgresql start    (Linux)',
            '  brew services start postgresql   (macOS)',
            'If it runs elsewhere, put its address in .env:',
            '  DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/sevenish_dev',
        ];
    }
    if (error.code === INVALID_AUTHORIZATION) {
        return [
            `PostgreSQL refused the role: ${error.message}. Create it:`,
            createRoleLine,
            'Then put this in .env:',
            envLine,
        ];
    }
    if (error.code === INVALID_PASSWORD || error.message.includes('password')) {
        return [
            `PostgreSQL needs the right password for the role "${role}". Put it in .env:`,
            envLine,
            'If the role does not exist yet, create it first:',
            createRoleLine,
        ];
    }
    if (error.code === INSUFFICIENT_PRIVILEGE) {
        return [
            `The role "${role}" may not create databases. Allow it:`,
            `  sudo -u postgres psql -c 'ALTER ROLE "${role}" CREATEDB'`,
        ];
    }
    return null;
}

/** Returns a SetupError with the fix for a known connection problem, or `error` itself. */
export function explainDatabaseError(error, databaseUrl) {
    const { host, username } = new URL(databaseUrl);
    const lines = listFixLines(error, { host, role: decodeURIComponent(username) });
    return lines ? new SetupError(lines.join('\n')) : error;
}
