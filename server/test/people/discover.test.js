import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { runInTransaction } from '@sevenish/server/platform/database/transactions';
import { runHooks } from '@sevenish/server/platform/registry';
import { createBond } from '@sevenish/test/scenarios/bonds';
import { createGroupThread } from '@sevenish/test/scenarios/chat';
import { buildProfile, createMember, createMembers, getPointKmAway } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

beforeEach(() => server.context.db.deleteFrom('users').execute());

const listCards = async (viewer, params) => (await viewer.get('/discover', params)).items;
const listIds = async (viewer, params) => (await listCards(viewer, params)).map((card) => card.id);
const createPair = (viewerProfile, otherProfile) =>
    Promise.all([createMember(server, viewerProfile), createMember(server, otherProfile)]);

test('a card shows the rounded distance, shared hobbies and shared free times', async () => {
    const [viewer] = await createPair(
        { hobbies: ['Tennis', 'Chess'], freeTimes: ['tue-evening', 'sat-morning'] },
        { hobbies: ['Padel', 'Tennis'], freeTimes: ['tue-evening', 'sun-morning'], homePoint: getPointKmAway(3) },
    );
    const [{ distanceLabel, sharedHobbies, sharedFreeTimes }] = await listCards(viewer);
    assert.deepEqual(
        [distanceLabel, sharedHobbies.map((hobby) => hobby.name), sharedFreeTimes],
        ['3 km', ['Tennis'], ['tue-evening']],
    );
});

test('members are ordered by shared hobbies, then by distance', async () => {
    const viewer = await createMember(server, { hobbies: ['Tennis', 'Chess'] });
    const far = await createMember(server, { homePoint: getPointKmAway(9) });
    const near = await createMember(server, { homePoint: getPointKmAway(2) });
    const alike = await createMember(server, { hobbies: ['Tennis', 'Chess'], homePoint: getPointKmAway(20) });
    assert.deepEqual(await listIds(viewer), [alike.id, near.id, far.id]);
});

test('the default radius is 25 km', async () => {
    const [viewer, inside] = await createPair({}, { homePoint: getPointKmAway(24) });
    await createMember(server, { homePoint: getPointKmAway(26) });
    assert.deepEqual(await listIds(viewer), [inside.id]);
});

test('two members at the same point read "<1 km"', async () => {
    const [viewer] = await createPair();
    assert.equal((await listCards(viewer))[0].distanceLabel, '<1 km');
});

test('members on either side of the 180th meridian find each other', async () => {
    const [west, east] = await createPair(
        { homePoint: { lat: -16.8, lng: 179.95 } },
        { homePoint: { lat: -16.8, lng: -179.95 } },
    );
    assert.deepEqual([await listIds(west), await listIds(east)], [[east.id], [west.id]]);
});

test('an under-18 joins the adults on their 18th birthday', async () => {
    const [adult, minor] = await createPair({}, { age: 17, discoverable: true });
    assert.deepEqual([await listIds(adult), await listIds(minor)], [[], []]);
    server.clock.advanceBy(365 * DAY_MS);
    assert.deepEqual([await listIds(adult), await listIds(minor)], [[minor.id], [adult.id]]);
});

test('turning discoverability off hides a member at once', async () => {
    const [viewer, other] = await createPair();
    await other.patch('/me/privacy', { discoverable: false });
    assert.deepEqual(await listIds(viewer), []);
});

test('an edit of hobbies changes who is found', async () => {
    const [viewer, other] = await createPair({}, { hobbies: ['Chess'] });
    await other.put('/me/profile', buildProfile({ hobbies: ['Tennis'] }));
    assert.deepEqual(await listIds(viewer), [other.id]);
});

test('a member who asked for deletion is neither listed nor viewable', async () => {
    const [viewer, other] = await createPair();
    await runInTransaction(server.context, async (tx) => {
        await tx.db.updateTable('users').set({ deletionRequestedAt: new Date() }).where('id', '=', other.id).execute();
        await runHooks(tx, 'user.changed', { userId: other.id });
    });
    assert.deepEqual(await listIds(viewer), []);
    await assert.rejects(viewer.get(`/members/${other.id}`), { status: 404 });
});

test('age is shown only after the member allows it', async () => {
    const [viewer, other] = await createPair({}, { age: 41 });
    assert.equal((await listCards(viewer))[0].age, null);
    await other.patch('/me/privacy', { showAge: true });
    assert.equal((await listCards(viewer))[0].age, 41);
});

test("no response holds another member's address, birth date or point", async () => {
    const [viewer, other] = await createPair({}, { homePoint: getPointKmAway(3, 90), showAge: true });
    const responses = [
        await createBond(other, viewer),
        await viewer.get('/discover'),
        await viewer.get('/bonds'),
        await viewer.get(`/members/${other.id}`),
    ];
    const { email, birthDate, homePoint } = other.user;
    for (const secret of [email, birthDate, homePoint.lat, homePoint.lng]) {
        assert.ok(!JSON.stringify(responses).includes(String(secret)), `A response contains ${secret}`);
    }
});

test('a cursor does not hold its position in readable form', async () => {
    const [viewer] = await createMembers(server, 3);
    const { items, nextCursor } = await viewer.get('/discover', { limit: 1 });
    assert.ok(!Buffer.from(nextCursor, 'base64url').includes(items[0].id));
});

test("a truncated cursor or another member's cursor is refused", async () => {
    const [viewer, other] = await createMembers(server, 3);
    const { nextCursor } = await viewer.get('/discover', { limit: 1 });
    await assert.rejects(listIds(viewer, { cursor: nextCursor.slice(4) }), { status: 422 });
    await assert.rejects(listIds(other, { cursor: nextCursor }), { status: 422 });
});

test("an undiscoverable member's distance is shown only to their bonds", async () => {
    const [viewer, other] = await createPair({}, { discoverable: false });
    assert.equal((await viewer.get(`/members/${other.id}`)).distanceLabel, null);
    await createBond(viewer, other);
    assert.equal((await viewer.get(`/members/${other.id}`)).distanceLabel, '<1 km');
});

test("a blocked member cannot open the blocker's profile", async () => {
    const [blocker, blocked] = await createPair();
    await blocker.post('/blocks', { blockedId: blocked.id });
    await assert.rejects(blocked.get(`/members/${blocker.id}`), { status: 404 });
});

test("a blocker sees the blocked member's profile without a distance", async () => {
    const [blocker, blocked] = await createPair();
    await blocker.post('/blocks', { blockedId: blocked.id });
    const { isBlocked, distanceLabel } = await blocker.get(`/members/${blocked.id}`);
    assert.deepEqual([isBlocked, distanceLabel], [true, null]);
});

test("an adult stranger cannot open an under-18's profile", async () => {
    const [adult, minor] = await createPair({}, { age: 15, discoverable: true });
    await assert.rejects(adult.get(`/members/${minor.id}`), { status: 404 });
});

test("an adult in an under-18's group sees neither their age nor their place", async () => {
    const [adult, minor] = await createPair({}, { age: 15, discoverable: true, showAge: true });
    await createGroupThread(server, { moderator: adult, members: [minor] });
    const { age, cityLabel, distanceLabel } = await adult.get(`/members/${minor.id}`);
    assert.deepEqual([age, cityLabel, distanceLabel], [null, null, null]);
});
