import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Returns process.env with the optional `.env` file applied. Variables that are already set win. */
export function loadEnvironment() {
    const envFilePath = path.join(ROOT_DIRECTORY, '.env');
    if (existsSync(envFilePath)) {
        process.loadEnvFile(envFilePath);
    }
    return process.env;
}
