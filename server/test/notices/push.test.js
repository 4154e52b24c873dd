import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, mock, test } from 'node:test';
import { NOTICE_CATEGORIES } from '@sevenish/core/notices/categories';
import { signInDirectly } from '@sevenish/dev/client/members';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { muteCategory, sendTestNotice } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const sendNotification = mock.fn();
const server = await startSuiteServer({ parts: { pushSender: { sendNotification } } });

beforeEach(() => sendNotification.mock.resetCalls());

const listPushes = () => sendNotification.mock.calls.map((call) => call.arguments[0]);
const listPushedTokens = () => listPushes().flatMap((push) => push.devices.map((device) => device.token));

async function registerDevice(client, token = randomUUID()) {
    await client.post('/push-tokens', { token, platform: 'ios' });
    return token;
}

async function pushTestNotice(member, options) {
    await sendTestNotice(server, [member], options);
    await server.runDueJobs();
}

test('every declared notice kind has a known category', () => {
    const kinds = Object.entries(server.context.registry.getEntries('noticeKinds'));
    const invalidKinds = kinds.filter(([, { category }]) => !NOTICE_CATEGORIES.includes(category));
    assert.deepEqual(invalidKinds, []);
});

test('a push carries the text and path of its notice', async () => {
    const member = await createMember(server);
    await registerDevice(member);
    await pushTestNotice(member, { text: 'Court 3 tonight', path: 'plans' });
    const [{ notification }] = listPushes();
    assert.deepEqual([notification.body, notification.path], ['Court 3 tonight', 'plans']);
});

test('every signed-in device of the recipient gets the push', async () => {
    const member = await createMember(server);
    const secondSession = await signInDirectly(server, member.email);
    const tokens = [await registerDevice(member), await registerDevice(secondSession)];
    await pushTestNotice(member);
    assert.deepEqual(listPushedTokens().sort(), tokens.sort());
});

test("a new token replaces the session's earlier one", async () => {
    const member = await createMember(server);
    await registerDevice(member);
    const newToken = await registerDevice(member);
    await pushTestNotice(member);
    assert.deepEqual(listPushedTokens(), [newToken]);
});

test('a signed-out device gets no push', async () => {
    const member = await createMember(server);
    await registerDevice(member);
    await member.post('/auth/sign-out');
    await pushTestNotice(member);
    assert.deepEqual(listPushes(), []);
});

test("a token that another member registers stops getting the first member's pushes", async () => {
    const [firstMember, secondMember] = await createMembers(server, 2);
    await registerDevice(secondMember, await registerDevice(firstMember));
    await pushTestNotice(firstMember);
    assert.deepEqual(listPushes(), []);
});

test('a category muted in the app is not pushed', async () => {
    const member = await createMember(server);
    await registerDevice(member);
    await muteCategory(member, 'groups', 'app');
    await pushTestNotice(member, { category: 'groups' });
    assert.deepEqual(listPushes(), []);
});

test('an empty token is refused', async () => {
    await assert.rejects(registerDevice(await createMember(server), ''), { status: 422 });
});
