import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPlainText, toMentionToken } from '@sevenish/core/chat/mentions';
import { MAX_PINNED_COUNT } from '@sevenish/core/chat/schemas';
import { DAY_MS } from '@sevenish/core/common/durations';
import { sendMessage } from '@sevenish/dev/client/messages';
import {
    createConnectedMembers,
    createGroupThread,
    createPrivateThread,
    listMessages,
    sendNumberedMessages,
} from '@sevenish/test/scenarios/chat';
import { buildPdfUpload, buildPhotoUpload } from '@sevenish/test/scenarios/files';
import { buildProfile } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const { db } = server.context;
const [ana, ben, stranger] = await createConnectedMembers(server, ['Ana', 'Ben', 'Stranger']);

const createThread = () => createPrivateThread(server, ana, ben);
const getBodies = (page) => page.items.map((message) => message.body);
const listRevisions = (message) =>
    db
        .selectFrom('messageRevisions')
        .select(['body', 'fileId'])
        .where('messageId', '=', message.id)
        .orderBy('id')
        .execute();

async function sendAttachment(threadId, upload, body = '') {
    const file = await ana.uploadFile('attachment', upload);
    return sendMessage(ana.socket, threadId, body, { fileId: file.id });
}

test('history pages run from the newest message to the oldest', async () => {
    const threadId = await createThread();
    await sendNumberedMessages(ana.socket, threadId, 3);
    const firstPage = await ben.get(`/threads/${threadId}/messages`, { limit: 2 });
    const lastPage = await ben.get(`/threads/${threadId}/messages`, { limit: 2, cursor: firstPage.nextCursor });
    assert.deepEqual([getBodies(firstPage), getBodies(lastPage), lastPage.nextCursor], [['3', '2'], ['1'], null]);
});

test('an edit reaches connected members', async () => {
    const message = await sendMessage(ana.socket, await createThread(), 'At six');
    const edited = await ana.patch(`/messages/${message.id}`, { body: 'At seven' });
    const event = await ben.socket.waitForEvent('message.changed', (changed) => changed.message.id === message.id);
    assert.equal(edited.body, 'At seven');
    assert.deepEqual(event.message, edited);
});

test('the changes since a number include an edit and the reply that quotes it', async () => {
    const threadId = await createThread();
    const original = await sendMessage(ana.socket, threadId, 'At six');
    const reply = await sendMessage(ben.socket, threadId, 'Fine', { replyToId: original.id });
    await ana.patch(`/messages/${original.id}`, { body: 'At seven' });
    const changes = await ben.get(`/threads/${threadId}/changes`, { since: reply.changeNumber });
    assert.deepEqual(getBodies(changes), ['At seven', 'Fine']);
    assert.equal(changes.items[1].replyTo.body, 'At seven');
});

test("a member can neither edit nor delete another's message", async () => {
    const message = await sendMessage(ana.socket, await createThread(), 'Mine');
    await assert.rejects(ben.patch(`/messages/${message.id}`, { body: 'Yours' }), { status: 403 });
    await assert.rejects(ben.delete(`/messages/${message.id}`), { status: 403 });
});

test('a reply cannot quote a message of another thread', async () => {
    const secret = await sendMessage(ana.socket, await createThread(), 'Secret');
    const ownThreadId = await createGroupThread(server, { moderator: stranger });
    await assert.rejects(sendMessage(stranger.socket, ownThreadId, 'Look', { replyToId: secret.id }), { status: 422 });
});

test('no member can read the text or file of a deleted message', async () => {
    const threadId = await createThread();
    const message = await sendAttachment(threadId, buildPdfUpload(), 'Regrettable');
    await sendMessage(ben.socket, threadId, 'Really?', { replyToId: message.id });
    await ana.delete(`/messages/${message.id}`);
    assert.doesNotMatch(JSON.stringify(await listMessages(ben, threadId)), /Regrettable|rules\.pdf/);
    assert.deepEqual(getBodies(await ben.get(`/threads/${threadId}/search`, { query: 'regret' })), []);
    assert.equal((await ana.fetchResponse(message.attachmentUrl)).status, 404);
});

test('edits and deletions keep the text and file as evidence for 29 days', async () => {
    const message = await sendAttachment(await createThread(), buildPdfUpload(), 'First');
    await ana.patch(`/messages/${message.id}`, { body: 'Second' });
    await ana.delete(`/messages/${message.id}`);
    server.clock.advanceBy(29 * DAY_MS);
    await server.runJob('deleteExpiredRevisions');
    const fileId = message.attachment.id;
    assert.deepEqual(await listRevisions(message), [
        { body: 'First', fileId },
        { body: 'Second', fileId },
    ]);
});

test("a deleted message's evidence and file are erased after 30 days", async () => {
    const message = await sendAttachment(await createThread(), buildPdfUpload());
    await ana.delete(`/messages/${message.id}`);
    server.clock.advanceBy(30 * DAY_MS);
    await server.runJob('deleteExpiredRevisions');
    assert.deepEqual(await listRevisions(message), []);
    assert.deepEqual(await db.selectFrom('files').select('id').where('id', '=', message.attachment.id).execute(), []);
});

test("an edited message's file outlives its evidence", async () => {
    const message = await sendAttachment(await createThread(), buildPdfUpload());
    await ana.patch(`/messages/${message.id}`, { body: 'The rules' });
    server.clock.advanceBy(30 * DAY_MS);
    await server.runJob('deleteExpiredRevisions');
    assert.equal((await ben.fetchResponse(message.attachmentUrl)).status, 200);
});

test("only the thread's members can download an attachment", async () => {
    const { attachmentUrl } = await sendAttachment(await createThread(), await buildPhotoUpload());
    assert.equal((await ben.fetchResponse(attachmentUrl)).status, 200);
    assert.equal((await stranger.fetchResponse(attachmentUrl)).status, 404);
});

test("a member cannot attach another's upload", async () => {
    const file = await ana.uploadFile('attachment', buildPdfUpload());
    await assert.rejects(sendMessage(ben.socket, await createThread(), '', { fileId: file.id }), { status: 404 });
});

test('photos and documents are listed apart', async () => {
    const threadId = await createThread();
    await sendAttachment(threadId, await buildPhotoUpload(), 'The court');
    await sendAttachment(threadId, buildPdfUpload(), 'The rules');
    assert.deepEqual(getBodies(await ben.get(`/threads/${threadId}/attachments`, { type: 'image' })), ['The court']);
    assert.deepEqual(getBodies(await ben.get(`/threads/${threadId}/attachments`, { type: 'document' })), ['The rules']);
});

test("a member's new reaction replaces their earlier one", async () => {
    const { id } = await sendMessage(ana.socket, await createThread(), 'We won');
    await ana.put(`/messages/${id}/reaction`, { emoji: '👍' });
    await ben.put(`/messages/${id}/reaction`, { emoji: '👍' });
    const { reactions } = await ben.put(`/messages/${id}/reaction`, { emoji: '🎉' });
    assert.deepEqual(reactions, [
        { emoji: '👍', userIds: [ana.id] },
        { emoji: '🎉', userIds: [ben.id] },
    ]);
});

test('pinned messages are listed until they are unpinned', async () => {
    const threadId = await createThread();
    const [first, second] = await sendNumberedMessages(ana.socket, threadId, 2);
    await ben.put(`/messages/${first.id}/pin`, { isPinned: true });
    await ben.put(`/messages/${second.id}/pin`, { isPinned: true });
    await ana.put(`/messages/${first.id}/pin`, { isPinned: false });
    assert.deepEqual(getBodies(await ana.get(`/threads/${threadId}/pins`)), ['2']);
});

test('a pin beyond the limit is refused', async () => {
    const [extra, ...messages] = await sendNumberedMessages(ana.socket, await createThread(), MAX_PINNED_COUNT + 1);
    await Promise.all(messages.map(({ id }) => ana.put(`/messages/${id}/pin`, { isPinned: true })));
    await assert.rejects(ana.put(`/messages/${extra.id}/pin`, { isPinned: true }), { code: 'too_many_pins' });
});

test('a mention follows a change of name', async () => {
    const [renamed] = await createConnectedMembers(server, ['Old Name']);
    const threadId = await createPrivateThread(server, ana, renamed);
    await sendMessage(ana.socket, threadId, `Hi ${toMentionToken(renamed.id)}!`);
    await renamed.put('/me/profile', buildProfile({ displayName: 'New Name' }));
    assert.equal(getPlainText((await listMessages(ana, threadId))[0]), 'Hi @New Name!');
});

test('a mention of someone outside the thread reveals no name', async () => {
    const message = await sendMessage(ana.socket, await createThread(), `Hi ${toMentionToken(stranger.id)}`);
    assert.deepEqual([message.body, message.mentions], ['Hi @member', []]);
});

test("an erased author's text stays, and the message and its quote read Deleted user", async () => {
    const [erased] = await createConnectedMembers(server, ['Erased']);
    const threadId = await createGroupThread(server, { moderator: ana, members: [erased] });
    const original = await sendMessage(erased.socket, threadId, 'See you there');
    await sendMessage(ana.socket, threadId, `Bye ${toMentionToken(erased.id)}`, { replyToId: original.id });
    await db.deleteFrom('users').where('id', '=', erased.id).execute();
    const [message, reply] = await listMessages(ana, threadId);
    assert.deepEqual(
        [message.body, message.sender.displayName, reply.replyTo.sender.displayName, reply.body],
        ['See you there', 'Deleted user', 'Deleted user', 'Bye @Deleted user'],
    );
});

test('a stranger gets 404 from every route of a thread', async () => {
    const threadId = await createThread();
    const { id } = await sendMessage(ana.socket, threadId, 'Private');
    const lists = [
        '',
        '/messages',
        '/changes?since=0',
        '/search?query=pr',
        '/pins',
        '/members',
        '/attachments?type=image',
    ];
    const requests = [
        ...lists.map((path) => stranger.get(`/threads/${threadId}${path}`)),
        stranger.put(`/threads/${threadId}/mute`, { isMuted: true }),
        stranger.get(`/messages/${id}/readers`),
        stranger.patch(`/messages/${id}`, { body: 'Edited' }),
        stranger.put(`/messages/${id}/reaction`, { emoji: '👍' }),
        stranger.put(`/messages/${id}/pin`, { isPinned: true }),
        stranger.delete(`/messages/${id}`),
    ];
    await Promise.all(requests.map((request) => assert.rejects(request, { status: 404 })));
});
