import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { MAX_FILE_BYTES } from '@sevenish/core/files/schemas';
import { buildPdfUpload, buildPhotoUpload } from '@sevenish/test/scenarios/files';
import { createMember } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import sharp from 'sharp';
import { prepareContent } from '../../src/files/content.js';
import { getStoragePath } from '../../src/files/storage.js';

const server = await startSuiteServer();
const member = await createMember(server);

const DOCUMENT_PURPOSE = { maxImageSize: 100, allowsDocuments: true };

const uploadAvatar = async (size) => member.uploadFile('avatar', await buildPhotoUpload(size));

test('a photo is resized and loses its metadata', async () => {
    const file = await uploadAvatar({ width: 2000, height: 1000 });
    const response = await member.fetchResponse(file.url);
    const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
    assert.deepEqual({ width, height, exif }, { width: 512, height: 256, exif: undefined });
});

test('an upload is private until it becomes the profile photo', async () => {
    const viewer = await createMember(server);
    const file = await uploadAvatar();
    assert.equal((await viewer.fetchResponse(file.url)).status, 404);
    await member.put('/me/photo', { fileId: file.id });
    assert.equal((await viewer.fetchResponse(file.url)).status, 200);
});

test("another member's upload cannot be claimed", async () => {
    const other = await createMember(server);
    const file = await uploadAvatar();
    await assert.rejects(other.put('/me/photo', { fileId: file.id }), { status: 404 });
});

test('removing the profile photo deletes its bytes', async () => {
    const file = await uploadAvatar();
    await member.put('/me/photo', { fileId: file.id });
    await member.put('/me/photo', { fileId: null });
    await server.runDueJobs();
    assert.equal(existsSync(getStoragePath(server.context, file.id)), false);
});

test('an unclaimed upload expires after a week', async () => {
    const file = await uploadAvatar();
    server.clock.advanceBy(8 * DAY_MS);
    await server.runJob('deleteUnclaimedFiles');
    assert.equal((await member.fetchResponse(file.url)).status, 404);
});

test('a file over 10 MB is refused', async () => {
    const upload = { name: 'large.jpg', bytes: Buffer.alloc(MAX_FILE_BYTES + 1) };
    await assert.rejects(member.uploadFile('avatar', upload), { status: 413, code: 'file_too_large' });
});

test('a document named like a photo is refused as a profile photo', async () => {
    await assert.rejects(member.uploadFile('avatar', buildPdfUpload('me.jpg')), { code: 'unreadable_image' });
});

test("a document's extension follows its content", async () => {
    const { name } = await prepareContent(buildPdfUpload('../rules.exe'), DOCUMENT_PURPOSE);
    assert.equal(name, 'rules.pdf');
});

test('an executable named like a document is refused', async () => {
    const upload = { name: 'rules.pdf', bytes: Buffer.from('MZ\0\0program') };
    await assert.rejects(prepareContent(upload, DOCUMENT_PURPOSE), { code: 'unsupported_file' });
});
