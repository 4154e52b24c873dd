import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

// Writes a .gz and a .br copy of each compressible file of the browser build, which the server then sends.

const WEB_DIRECTORY = path.join(import.meta.dirname, '../dist/web');
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|ttf)$/;

// Brotli's default quality, 11, is many times slower.
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };
const GZIP_OPTIONS = { level: zlib.constants.Z_BEST_COMPRESSION };

const gzip = promisify(zlib.gzip);
const brotliCompress = promisify(zlib.brotliCompress);

async function compressFile(fileName) {
    const filePath = path.join(WEB_DIRECTORY, fileName);
    const bytes = await readFile(filePath);
    await writeFile(`${filePath}.gz`, await gzip(bytes, GZIP_OPTIONS));
    await writeFile(`${filePath}.br`, await brotliCompress(bytes, BROTLI_OPTIONS));
}

const fileNames = await readdir(WEB_DIRECTORY, { recursive: true });
await Promise.all(fileNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name)).map(compressFile));
