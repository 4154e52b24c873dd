import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, SECOND_MS } from '@sevenish/core/common/durations';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { listNotices, muteCategory, sendTestNotice } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { withdrawNotices } from '../../src/notices/sendNotice.js';
import { runInTransaction } from '../../src/platform/database/transactions.js';
import { runHooks } from '../../src/platform/registry.js';

const server = await startSuiteServer();
const { db } = server.context;

const listTexts = async (member) => (await listNotices(member)).map((notice) => notice.text);
const getUnreadCount = async (member) => (await member.get('/notices/unread-count')).count;

const insertBlock = (blocker, blocked) =>
    db.insertInto('blocks').values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: new Date() }).execute();

test('a notice has its text, path and actor, and starts unread', async () => {
    const [recipient, actor] = await createMembers(server, 2);
    await sendTestNotice(server, [recipient], { actor, text: '{actor} joined', path: 'bonds' });
    const [notice] = await listNotices(recipient);
    assert.deepEqual(
        [notice.text, notice.path, notice.actor.id, notice.isRead],
        ['Member 2 joined', 'bonds', actor.id, false],
    );
});

test('the actor gets no notice of their own action', async () => {
    const actor = await createMember(server);
    await sendTestNotice(server, [actor], { actor });
    assert.deepEqual(await listNotices(actor), []);
});

test('a duplicated recipient gets one notice', async () => {
    const member = await createMember(server);
    await sendTestNotice(server, [member, member], { collapseKey: randomUUID() });
    assert.equal(await getUnreadCount(member), 1);
});

test('a rolled-back transaction leaves no notice', async () => {
    const member = await createMember(server);
    const transaction = runInTransaction(server.context, async (tx) => {
        await sendTestNotice({ context: tx }, [member]);
        throw new Error('rollback');
    });
    await assert.rejects(transaction, /rollback/);
    assert.deepEqual(await listNotices(member), []);
});

test("the recipient's socket receives the notification", async () => {
    const member = await createMember(server);
    const socket = await member.openSocket();
    await sendTestNotice(server, [member], { text: 'Court 3 tonight', path: 'plans' });
    const { notification } = await socket.waitForEvent('notice.created');
    assert.deepEqual(
        [notification.title, notification.body, notification.path],
        ['Groups', 'Court 3 tonight', 'plans'],
    );
});

test('a text longer than the bus payload limit is truncated in the notification', async () => {
    const member = await createMember(server);
    const socket = await member.openSocket();
    await sendTestNotice(server, [member], { text: '🎾'.repeat(4000) });
    assert.equal((await socket.waitForEvent('notice.created')).notification.body, '🎾'.repeat(240));
});

test('only urgent notices arrive from a blocked actor', async () => {
    const [recipient, actor] = await createMembers(server, 2);
    await insertBlock(recipient, actor);
    await sendTestNotice(server, [recipient], { actor, text: 'Ordinary' });
    await sendTestNotice(server, [recipient], { actor, text: 'Urgent', isUrgent: true });
    assert.deepEqual(await listTexts(recipient), ['Urgent']);
});

test("a block deletes the actor's earlier notices, except urgent ones", async () => {
    const [recipient, actor] = await createMembers(server, 2);
    await sendTestNotice(server, [recipient], { actor, text: 'Ordinary' });
    await sendTestNotice(server, [recipient], { actor, text: 'Urgent', isUrgent: true });
    await runHooks(server.context, 'block.created', { blockerId: recipient.id, blockedId: actor.id });
    assert.deepEqual(await listTexts(recipient), ['Urgent']);
});

test("a kind's expandData is called once per page and feeds getText", async (testContext) => {
    const member = await createMember(server);
    const expandData = testContext.mock.fn((context, dataList) =>
        dataList.map((data) => ({ ...data, text: `${data.text}!` })),
    );
    await sendTestNotice(server, [member], { category: 'tasks', text: 'First', expandData });
    await sendTestNotice(server, [member], { category: 'tasks', text: 'Second', expandData });
    expandData.mock.resetCalls();
    assert.deepEqual((await listTexts(member)).sort(), ['First!', 'Second!']);
    assert.equal(expandData.mock.callCount(), 1);
});

test('an inactive user gets no notice', async () => {
    const member = await createMember(server);
    await db.updateTable('users').set({ suspendedAt: new Date() }).where('id', '=', member.id).execute();
    await sendTestNotice(server, [member], { isUrgent: true });
    await db.updateTable('users').set({ suspendedAt: null }).where('id', '=', member.id).execute();
    assert.deepEqual(await listNotices(member), []);
});

test('an erased actor reads "Deleted user"', async () => {
    const [recipient, actor] = await createMembers(server, 2);
    await sendTestNotice(server, [recipient], { actor, text: '{actor} joined' });
    await db.deleteFrom('users').where('id', '=', actor.id).execute();
    assert.deepEqual(await listTexts(recipient), ['Deleted user joined']);
});

test('muting a category in the app hides only that category', async () => {
    const member = await createMember(server);
    await muteCategory(member, 'groups', 'app');
    await sendTestNotice(server, [member], { category: 'groups', text: 'Muted' });
    await sendTestNotice(server, [member], { category: 'bonds', text: 'Enabled' });
    assert.deepEqual(await listTexts(member), ['Enabled']);
});

test('a category that is enabled again delivers new notices', async () => {
    const member = await createMember(server);
    await muteCategory(member, 'groups', 'app');
    await member.patch('/notice-settings', { category: 'groups', channel: 'app', isEnabled: true });
    await sendTestNotice(server, [member], { category: 'groups' });
    assert.equal(await getUnreadCount(member), 1);
});

test('a notice replaces the earlier one with the same collapseKey', async () => {
    const member = await createMember(server);
    const collapseKey = randomUUID();
    await sendTestNotice(server, [member], { collapseKey, text: 'First' });
    await sendTestNotice(server, [member], { collapseKey, text: 'Second' });
    assert.deepEqual(await listTexts(member), ['Second']);
});

test('skipIfUnread notifies only the recipients who read the earlier notice', async () => {
    const [reader, nonReader] = await createMembers(server, 2);
    const options = { collapseKey: randomUUID(), skipIfUnread: true };
    await sendTestNotice(server, [reader, nonReader], { ...options, text: 'First' });
    await reader.post('/notices/read');
    await sendTestNotice(server, [reader, nonReader], { ...options, text: 'Second' });
    assert.deepEqual([await listTexts(reader), await listTexts(nonReader)], [['Second'], ['First']]);
});

test('concurrent notices with one collapseKey leave one per recipient', async () => {
    const members = await createMembers(server, 4);
    const collapseKey = randomUUID();
    const recipientLists = [members, members.toReversed(), members, members.toReversed()];
    await Promise.all(recipientLists.map((recipients) => sendTestNotice(server, recipients, { collapseKey })));
    assert.deepEqual(await Promise.all(members.map(getUnreadCount)), [1, 1, 1, 1]);
});

test('withdrawNotices deletes the notice of the given users only', async () => {
    const members = await createMembers(server, 2);
    const collapseKey = randomUUID();
    await sendTestNotice(server, members, { collapseKey });
    await withdrawNotices(server.context, { userIds: [members[0].id], collapseKey });
    assert.deepEqual(await Promise.all(members.map(getUnreadCount)), [0, 1]);
});

test('reading a notice changes neither other notices nor other recipients', async () => {
    const members = await createMembers(server, 2);
    await sendTestNotice(server, members);
    await sendTestNotice(server, members);
    const [notice] = await listNotices(members[0]);
    await members[0].post(`/notices/${notice.id}/read`);
    assert.deepEqual(await Promise.all(members.map(getUnreadCount)), [1, 2]);
});

test('the inbox pages from newest to oldest', async () => {
    const member = await createMember(server);
    for (const text of ['First', 'Second', 'Third']) {
        server.clock.advanceBy(SECOND_MS);
        await sendTestNotice(server, [member], { text });
    }
    const firstPage = await member.get('/notices', { limit: 2 });
    const secondPage = await member.get('/notices', { limit: 2, cursor: firstPage.nextCursor });
    const texts = [...firstPage.items, ...secondPage.items].map((notice) => notice.text);
    assert.deepEqual([texts, secondPage.nextCursor], [['Third', 'Second', 'First'], null]);
});

test('notices expire after 60 days', async () => {
    const member = await createMember(server);
    await sendTestNotice(server, [member], { text: 'Old' });
    server.clock.advanceBy(59 * DAY_MS);
    await sendTestNotice(server, [member], { text: 'Recent' });
    server.clock.advanceBy(DAY_MS);
    await server.runJob('deleteExpiredRows');
    assert.deepEqual(await listTexts(member), ['Recent']);
});
