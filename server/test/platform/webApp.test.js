import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { registerWebApp } from '../../src/platform/http/webApp.js';

const SCRIPT_NAME = 'index-0123456789abcdef0123456789abcdef.js';
const SCRIPT_TEXT = 'console.log("Sevenish");';

const webDirectory = await mkdtemp(path.join(os.tmpdir(), 'sevenish-web-'));
await writeFile(path.join(webDirectory, 'index.html'), '<!DOCTYPE html>');
await writeFile(path.join(webDirectory, SCRIPT_NAME), SCRIPT_TEXT);
await writeFile(path.join(webDirectory, `${SCRIPT_NAME}.gz`), gzipSync(SCRIPT_TEXT));
const app = Fastify();
await app.register(registerWebApp, { webDirectory });

after(() => rm(webDirectory, { recursive: true }));

const fetchScript = (encoding) => app.inject({ url: `/${SCRIPT_NAME}`, headers: { 'accept-encoding': encoding } });

test('a client that accepts gzip gets the compressed copy', async () => {
    const { headers, rawPayload } = await fetchScript('gzip');
    assert.equal(headers['content-encoding'], 'gzip');
    assert.equal(gunzipSync(rawPayload).toString(), SCRIPT_TEXT);
});

test('a client that accepts no compression gets the original file', async () => {
    assert.equal((await fetchScript('identity')).body, SCRIPT_TEXT);
});

test('shared caches are told to keep the encodings apart', async () => {
    assert.match((await fetchScript('gzip')).headers.vary, /accept-encoding/i);
});

test('a file with a content hash is immutable', async () => {
    assert.equal((await fetchScript('gzip')).headers['cache-control'], 'public, max-age=31536000, immutable');
});

test('the index page is revalidated on every load', async () => {
    assert.equal((await app.inject('/app/discover')).headers['cache-control'], 'no-cache');
});
