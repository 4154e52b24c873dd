import path from 'node:path';
import { parseArgs } from 'node:util';
import { getDevDatabaseUrl } from '../environment/databases.js';
import { loadEnvironment, ROOT_DIRECTORY } from '../environment/loadEnvironment.js';
import { getLanAddress, LOOPBACK_HOST } from '../environment/ports.js';

const OPENSTREETMAP_TILE_URL = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';
const OPENSTREETMAP_ATTRIBUTION = '© OpenStreetMap contributors';

/** Reads the command line (`--lan`, `--reset`) and `.env`. */
export function readDevOptions() {
    const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } } });
    const environment = loadEnvironment();
    const apiPort = Number(environment.PORT || 3000);
    const appPort = Number(environment.APP_PORT || 8081);
    const publicHost = flags.lan ? getLanAddress() : 'localhost';
    return {
        isLan: Boolean(flags.lan),
        shouldReset: Boolean(flags.reset),
        host: flags.lan ? '0.0.0.0' : LOOPBACK_HOST,
        publicHost,
        apiPort,
        appPort,
        apiUrl: `http://${flags.lan ? publicHost : LOOPBACK_HOST}:${apiPort}`,
        appUrl: `http://${publicHost}:${appPort}/app`,
        storageVariables: { DATABASE_URL: getDevDatabaseUrl(), FILES_DIR: path.join(ROOT_DIRECTORY, '.data/files') },
        mapVariables: {
            MAP_TILE_URL: environment.MAP_TILE_URL ?? OPENSTREETMAP_TILE_URL,
            MAP_ATTRIBUTION: environment.MAP_ATTRIBUTION ?? OPENSTREETMAP_ATTRIBUTION,
        },
    };
}
