import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { toMentionToken } from '@sevenish/core/chat/mentions';
import { DAY_MS } from '@sevenish/core/common/durations';
import { ERASURE_DELAY_DAYS } from '@sevenish/core/dataRights/deletion';
import { sendMessageAs } from '@sevenish/dev/client/messages';
import { createBond } from '@sevenish/test/scenarios/bonds';
import { createEvent } from '@sevenish/test/scenarios/events';
import { buildPdfUpload, buildPhotoUpload } from '@sevenish/test/scenarios/files';
import { createGroup, createGroupWithMembers, manageMember } from '@sevenish/test/scenarios/groups';
import { createMember } from '@sevenish/test/scenarios/members';
import { createModerator, decideReport, getReport, sendReport } from '@sevenish/test/scenarios/moderation';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { getStoragePath } from '../../src/files/storage.js';
import { REPORT_QUOTA } from '../../src/moderation/reporting.js';
import { consumeQuota } from '../../src/platform/quotas.js';

const server = await startSuiteServer();
const moderator = await createModerator(server);

const getPreview = (reporter, targetKind, target) =>
    reporter.get('/reports/preview', { targetKind, targetId: target.id });

async function listConversation(report) {
    const { items } = await moderator.get(`/moderation/reports/${report.id}/conversation`);
    return items.map(({ text, version }) => [text, version]);
}

/** Returns two bonded members, and a message from `subject` with an optional attachment. */
async function createConversation(upload) {
    const reporter = await createMember(server, { displayName: 'Rita Reporter' });
    const subject = await createMember(server, { displayName: 'Sid Subject' });
    const { threadId } = await createBond(subject, reporter);
    const file = upload && (await subject.uploadFile('attachment', upload));
    const message = await sendMessageAs(subject, threadId, 'Original text', { fileId: file?.id });
    return { reporter, subject, threadId, message };
}

async function eraseMember(member) {
    await member.post('/me/deletion');
    server.clock.advanceBy(ERASURE_DELAY_DAYS * DAY_MS);
    await server.runJob('eraseUser', { userId: member.id });
}

test('a message that was edited and then deleted is reported with every version', async () => {
    const { reporter, subject, message } = await createConversation();
    await subject.patch(`/messages/${message.id}`, { body: 'Milder text' });
    await subject.delete(`/messages/${message.id}`);
    const report = await sendReport(reporter, 'message', message);
    assert.deepEqual(await listConversation(report), [
        ['Original text', 'replaced'],
        ['Milder text', 'deleted'],
    ]);
});

test('the messages around a reported one are kept as context, in order across pages', async () => {
    const { reporter, threadId, message } = await createConversation();
    await sendMessageAs(reporter, threadId, 'Please stop');
    const path = `/moderation/reports/${(await sendReport(reporter, 'message', message)).id}/conversation`;
    const firstPage = await moderator.get(path, { limit: 1 });
    const secondPage = await moderator.get(path, { cursor: firstPage.nextCursor });
    const entries = [...firstPage.items, ...secondPage.items].map(({ text, isContext }) => [text, isContext]);
    assert.deepEqual(entries, [
        ['Original text', false],
        ['Please stop', true],
    ]);
});

test('a mention in evidence reads as a name', async () => {
    const { reporter, subject, threadId } = await createConversation();
    const message = await sendMessageAs(subject, threadId, `Hey ${toMentionToken(reporter.id)}`);
    const { evidence } = await getReport(moderator, await sendReport(reporter, 'message', message));
    assert.equal(evidence[0].text, 'Hey @Rita Reporter');
});

test('an attachment stays with an open report after the chat has purged it', async () => {
    const upload = buildPdfUpload();
    const { reporter, subject, message } = await createConversation(upload);
    const report = await sendReport(reporter, 'message', message);
    await subject.delete(`/messages/${message.id}`);
    server.clock.advanceBy(31 * DAY_MS);
    await server.runJob('deleteExpiredRevisions');
    await server.runJob('deleteExpiredReports');
    await server.runDueJobs();

    const { evidence } = await getReport(moderator, report);
    const response = await moderator.fetchResponse(evidence[0].file.url);
    assert.deepEqual(Buffer.from(await response.arrayBuffer()), upload.bytes);
});

test('only a moderator can download an evidence file', async () => {
    const { reporter, subject, message } = await createConversation(buildPdfUpload());
    const { evidence } = await getReport(moderator, await sendReport(reporter, 'message', message));
    for (const member of [reporter, subject]) {
        assert.equal((await member.fetchResponse(evidence[0].file.url)).status, 404);
    }
});

test('a reported profile photo survives its removal by the owner', async () => {
    const { reporter, subject } = await createConversation();
    const photo = await subject.uploadFile('avatar', await buildPhotoUpload());
    await subject.put('/me/photo', { fileId: photo.id });
    const report = await sendReport(reporter, 'user', subject);
    await subject.put('/me/photo', { fileId: null });
    await server.runDueJobs();

    const { file } = (await getReport(moderator, report)).evidence.find(({ field }) => field === 'photo');
    const response = await moderator.fetchResponse(file.url);
    assert.equal((await response.arrayBuffer()).byteLength, photo.sizeBytes);
});

test('a former bond who blocked the reporter is reported with the private thread', async () => {
    const { reporter, subject } = await createConversation();
    await subject.post('/blocks', { blockedId: reporter.id });
    const [contact] = (await reporter.get('/reports/past-contacts')).items;
    const report = await sendReport(reporter, 'user', contact);
    assert.deepEqual(await listConversation(report), [['Original text', null]]);
});

test('a current bond is not a past contact', async () => {
    const { reporter } = await createConversation();
    assert.deepEqual((await reporter.get('/reports/past-contacts')).items, []);
});

test('a blocked requester is reported with the note of their request', async () => {
    const [reporter, subject] = [await createMember(server), await createMember(server)];
    await subject.post('/bonds', { addresseeId: reporter.id, note: 'Where do you live?' });
    await reporter.post('/blocks', { blockedId: subject.id });
    const { evidence } = await getReport(moderator, await sendReport(reporter, 'user', subject));
    assert.equal(evidence.find(({ field }) => field === 'request_note').text, 'Where do you live?');
});

test('shouldBlock blocks the sender, who is then not offered for blocking again', async () => {
    const { reporter, subject, message } = await createConversation();
    await sendReport(reporter, 'message', message, { shouldBlock: true });
    assert.equal((await reporter.get('/blocks')).items[0].id, subject.id);
    assert.equal((await getPreview(reporter, 'message', message)).canBlock, false);
});

test('a removed member can report only messages sent before the removal', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 1);
    const earlierMessage = await sendMessageAs(leader, group.threadId, 'Before');
    await manageMember(leader, group, members[0], 'remove');
    const laterMessage = await sendMessageAs(leader, group.threadId, 'After');
    await assert.doesNotReject(sendReport(members[0], 'message', earlierMessage));
    await assert.rejects(sendReport(members[0], 'message', laterMessage), { status: 404 });
});

test('a stranger can neither preview nor report what they cannot see', async () => {
    const { subject, message } = await createConversation();
    const stranger = await createMember(server);
    const hiddenTargets = {
        message,
        event: await createEvent(subject, { visibility: 'invited' }),
        user: await createMember(server, { age: 15 }),
    };
    for (const [targetKind, target] of Object.entries(hiddenTargets)) {
        await assert.rejects(getPreview(stranger, targetKind, target), { status: 404 });
        await assert.rejects(sendReport(stranger, targetKind, target), { status: 404 });
    }
});

test('reporting a group does not reveal its under-18 leader to an adult', async () => {
    const group = await createGroup(await createMember(server, { age: 15 }), { minAge: 13 });
    const adult = await createMember(server);
    await sendReport(adult, 'group', group, { shouldBlock: true });
    assert.equal((await getPreview(adult, 'group', group)).person, null);
    assert.deepEqual((await adult.get('/blocks')).items, []);
});

test("a private group's preview does not name its leader to an outsider", async () => {
    const group = await createGroup(await createMember(server), { type: 'private' });
    assert.equal((await getPreview(await createMember(server), 'group', group)).person, null);
});

test('a member cannot report their own message', async () => {
    const { subject, message } = await createConversation();
    await assert.rejects(sendReport(subject, 'message', message), { code: 'own_content' });
});

test('the reason "other" needs details', async () => {
    const { reporter, message } = await createConversation();
    await assert.rejects(sendReport(reporter, 'message', message, { reason: 'other', details: ' ' }), /what happened/);
});

test('reports have a daily cap', async () => {
    const { reporter, message } = await createConversation();
    await consumeQuota(server.context, REPORT_QUOTA, reporter.id, REPORT_QUOTA.limit);
    await assert.rejects(sendReport(reporter, 'message', message), { status: 429 });
});

test('a closed report and its files are deleted after 30 days', async () => {
    const { reporter, message } = await createConversation(buildPdfUpload());
    const report = await sendReport(reporter, 'message', message);
    await decideReport(moderator, report);
    server.clock.advanceBy(29 * DAY_MS);
    await server.runJob('deleteExpiredReports');
    const { evidence } = await getReport(moderator, report);

    server.clock.advanceBy(DAY_MS);
    await server.runJob('deleteExpiredReports');
    await server.runDueJobs();
    await assert.rejects(getReport(moderator, report), { status: 404 });
    assert.equal(existsSync(getStoragePath(server.context, evidence[0].file.id)), false);
});

test('a closed report keeps nothing of an erased subject', async () => {
    const { reporter, subject } = await createConversation();
    const report = await sendReport(reporter, 'user', subject, { details: 'Sid was rude' });
    await decideReport(moderator, report);
    await eraseMember(subject);
    assert.doesNotMatch(JSON.stringify(await getReport(moderator, report)), /Sid/);
    assert.deepEqual(await listConversation(report), []);
});

test("a closed report loses an erased reporter's words and keeps the evidence", async () => {
    const { reporter, message } = await createConversation();
    const report = await sendReport(reporter, 'message', message, { details: 'It upset me' });
    await decideReport(moderator, report);
    await eraseMember(reporter);
    const { details, evidence } = await getReport(moderator, report);
    assert.deepEqual([details, evidence[0].text], ['', 'Original text']);
});

test("an open report keeps an erased subject's messages until it is decided", async () => {
    const { reporter, subject, message } = await createConversation();
    const report = await sendReport(reporter, 'message', message);
    await eraseMember(subject);
    assert.deepEqual(await listConversation(report), [['Original text', null]]);
    await decideReport(moderator, report);
    assert.deepEqual(await listConversation(report), []);
});
