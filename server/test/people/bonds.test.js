import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { sendMessageAs } from '@sevenish/dev/client/messages';
import { BOND_REQUEST_QUOTA } from '@sevenish/server/people/bonds/bondActions';
import { runInTransaction } from '@sevenish/server/platform/database/transactions';
import { consumeQuota } from '@sevenish/server/platform/quotas';
import { runHooks } from '@sevenish/server/platform/registry';
import { createBond } from '@sevenish/test/scenarios/bonds';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

const sendRequest = (requester, addressee, note) => requester.post('/bonds', { addresseeId: addressee.id, note });
const listIds = async (member, path, params) => (await member.get(path, params)).items.map((item) => item.id);
const listBodies = async (member, threadId) =>
    (await member.get(`/threads/${threadId}/messages`)).items.map((message) => message.body);

async function createRequest(note) {
    const [requester, addressee] = await createMembers(server, 2);
    return { requester, addressee, bond: await sendRequest(requester, addressee, note) };
}

async function createBondedPair() {
    const [requester, addressee] = await createMembers(server, 2);
    return { requester, addressee, bond: await createBond(requester, addressee) };
}

test('a request is outgoing for its sender and incoming for its addressee', async () => {
    const { requester, addressee, bond } = await createRequest();
    assert.deepEqual(await listIds(addressee, '/bonds', { status: 'pending', direction: 'incoming' }), [bond.id]);
    assert.deepEqual(await listIds(requester, '/bonds', { status: 'pending', direction: 'incoming' }), []);
    assert.deepEqual(await requester.get('/bonds/counts'), { incoming: 0, outgoing: 1, accepted: 0 });
});

test('accepting gives both members one private thread', async () => {
    const { requester, addressee, bond } = await createBondedPair();
    assert.deepEqual(await listIds(requester, '/threads'), [bond.threadId]);
    assert.deepEqual(await listIds(addressee, '/threads'), [bond.threadId]);
});

test("the request's note becomes the first message", async () => {
    const { addressee, bond } = await createRequest('Fancy a hit on Tuesday?');
    const { threadId } = await addressee.post(`/bonds/${bond.id}/accept`);
    assert.deepEqual(await listBodies(addressee, threadId), ['Fancy a hit on Tuesday?']);
});

test('a second request is refused while the first is pending', async () => {
    const { requester, addressee } = await createRequest();
    await assert.rejects(sendRequest(requester, addressee), { status: 409, code: 'request_pending' });
});

test('a request between bonded members is refused', async () => {
    const { requester, addressee } = await createBondedPair();
    await assert.rejects(sendRequest(requester, addressee), { status: 409, code: 'already_bonded' });
    await assert.rejects(sendRequest(addressee, requester), { status: 409, code: 'already_bonded' });
});

test('simultaneous requests to each other make one bond and one thread', async () => {
    const [first, second] = await createMembers(server, 2);
    await Promise.all([sendRequest(first, second), sendRequest(second, first)]);
    assert.deepEqual(await first.get('/bonds/counts'), { incoming: 0, outgoing: 0, accepted: 1 });
    assert.equal((await listIds(second, '/threads')).length, 1);
});

test('of a simultaneous accept and cancel, exactly one succeeds', async () => {
    const { requester, addressee, bond } = await createRequest();
    const results = await Promise.allSettled([
        addressee.post(`/bonds/${bond.id}/accept`),
        requester.post(`/bonds/${bond.id}/cancel`),
    ]);
    assert.deepEqual(results.map((result) => result.status).sort(), ['fulfilled', 'rejected']);
});

test('only the addressee can accept', async () => {
    const { requester, bond } = await createRequest();
    const stranger = await createMember(server);
    await assert.rejects(requester.post(`/bonds/${bond.id}/accept`), { status: 403 });
    await assert.rejects(stranger.post(`/bonds/${bond.id}/accept`), { status: 404 });
});

test('a request to oneself is refused', async () => {
    const member = await createMember(server);
    await assert.rejects(sendRequest(member, member), { status: 422, code: 'own_account' });
});

test('a declined request blocks a new one for 30 days', async () => {
    const { requester, addressee, bond } = await createRequest();
    await addressee.post(`/bonds/${bond.id}/decline`);
    server.clock.advanceBy(29.5 * DAY_MS);
    await assert.rejects(sendRequest(requester, addressee), { code: 'recently_declined', message: /in 1 day\./ });
    server.clock.advanceBy(0.5 * DAY_MS);
    assert.equal((await sendRequest(requester, addressee)).status, 'pending');
});

test('the member who declined can send a request at once', async () => {
    const { requester, addressee, bond } = await createRequest();
    await addressee.post(`/bonds/${bond.id}/decline`);
    assert.equal((await sendRequest(addressee, requester)).status, 'pending');
});

test("cancelling a request withdraws the addressee's notice", async () => {
    const { requester, addressee, bond } = await createRequest();
    assert.equal((await listNotices(addressee, 'bond.requested')).length, 1);
    await requester.post(`/bonds/${bond.id}/cancel`);
    assert.deepEqual(await listNotices(addressee, 'bond.requested'), []);
});

test("the requester's acceptance notice opens the thread", async () => {
    const { requester, bond } = await createBondedPair();
    const [notice] = await listNotices(requester, 'bond.accepted');
    assert.ok(notice.path.endsWith(`threads/${bond.threadId}`));
});

test('removing a bond closes its thread for both members', async () => {
    const { requester, addressee, bond } = await createBondedPair();
    await requester.delete(`/bonds/${bond.id}`);
    assert.deepEqual(await listIds(requester, '/threads'), []);
    await assert.rejects(sendMessageAs(addressee, bond.threadId, 'Hello?'), { status: 404 });
});

test('members who bond again get their conversation back', async () => {
    const { requester, addressee, bond } = await createBondedPair();
    await sendMessageAs(requester, bond.threadId, 'Good game');
    await addressee.delete(`/bonds/${bond.id}`);
    const { threadId } = await createBond(addressee, requester);
    assert.deepEqual(await listBodies(addressee, threadId), ['Good game']);
});

test('blocking removes the bond and hides the thread', async () => {
    const { requester, addressee } = await createBondedPair();
    await addressee.post('/blocks', { blockedId: requester.id });
    assert.deepEqual(await listIds(requester, '/bonds'), []);
    assert.deepEqual(await listIds(requester, '/threads'), []);
    assert.deepEqual(await listIds(addressee, '/threads'), []);
});

test('a block prevents requests in both directions', async () => {
    const [blocker, blocked] = await createMembers(server, 2);
    await blocker.post('/blocks', { blockedId: blocked.id });
    await assert.rejects(sendRequest(blocked, blocker), { status: 404 });
    await assert.rejects(sendRequest(blocker, blocked), { status: 404 });
});

test('unblocking empties the block list and allows requests again', async () => {
    const [blocker, blocked] = await createMembers(server, 2);
    await blocker.post('/blocks', { blockedId: blocked.id });
    assert.deepEqual(await listIds(blocker, '/blocks'), [blocked.id]);
    await blocker.delete(`/blocks/${blocked.id}`);
    assert.deepEqual(await listIds(blocker, '/blocks'), []);
    assert.equal((await sendRequest(blocked, blocker)).status, 'pending');
});

test('an adult and an under-18 cannot send each other requests', async () => {
    const [adult, minor] = await Promise.all([createMember(server), createMember(server, { age: 17 })]);
    await assert.rejects(sendRequest(adult, minor), { code: 'request_not_allowed' });
    await assert.rejects(sendRequest(minor, adult), { code: 'request_not_allowed' });
});

test('a bond survives an 18th birthday', async () => {
    const [older, younger] = await Promise.all([createMember(server, { age: 17 }), createMember(server, { age: 16 })]);
    const { threadId } = await createBond(older, younger);
    server.clock.advanceBy(365 * DAY_MS);
    assert.equal((await older.get(`/members/${younger.id}`)).bond.threadId, threadId);
});

test("a pending request cannot be accepted after its sender's 18th birthday", async () => {
    const [older, younger] = await Promise.all([createMember(server, { age: 17 }), createMember(server, { age: 14 })]);
    const bond = await sendRequest(older, younger);
    server.clock.advanceBy(365 * DAY_MS);
    await assert.rejects(younger.post(`/bonds/${bond.id}/accept`), { code: 'request_not_allowed' });
});

test('requests past the daily cap are refused until the next day', async () => {
    const [requester, addressee] = await createMembers(server, 2);
    await consumeQuota(server.context, BOND_REQUEST_QUOTA, requester.id, BOND_REQUEST_QUOTA.limit);
    await assert.rejects(sendRequest(requester, addressee), { status: 429 });
    server.clock.advanceBy(DAY_MS);
    assert.equal((await sendRequest(requester, addressee)).status, 'pending');
});

test('a deletion request cancels pending requests', async () => {
    const { requester, addressee } = await createRequest();
    await runInTransaction(server.context, (tx) =>
        runHooks(tx, 'user.deletionRequested', { userId: requester.id, successorIdsByGroupId: {} }),
    );
    assert.deepEqual(await listIds(addressee, '/bonds'), []);
});

test('bonds are paged newest first', async () => {
    const [member, first, second] = await createMembers(server, 3);
    const olderBond = await createBond(member, first);
    const newerBond = await createBond(second, member);
    const firstPage = await member.get('/bonds', { limit: 1 });
    assert.equal(firstPage.items[0].id, newerBond.id);
    assert.deepEqual(await listIds(member, '/bonds', { limit: 1, cursor: firstPage.nextCursor }), [olderBond.id]);
});

test('a search of bonds ignores case and accents', async () => {
    const { requester } = await createBondedPair();
    const bond = await createBond(requester, await createMember(server, { displayName: 'Zoë Clarke' }));
    assert.deepEqual(await listIds(requester, '/bonds', { query: 'ZOE' }), [bond.id]);
});
