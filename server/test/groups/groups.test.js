import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDestinationPoint } from '@sevenish/core/places/distance';
import { buildPhotoUpload } from '@sevenish/test/scenarios/files';
import { createGroup, createGroupWithMembers, joinGroup } from '@sevenish/test/scenarios/groups';
import { createMember } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const adult = await createMember(server);

/** Follows `nextCursor` with a page size of 2 and returns every group's name. */
async function listNames(member, path, params) {
    const names = [];
    let cursor = null;
    do {
        const page = await member.get(path, { ...params, cursor, limit: 2 });
        names.push(...page.items.map((group) => group.name));
        cursor = page.nextCursor;
    } while (cursor);
    return names;
}

/** Creates a group for each of `groupInputs` around `homePoint`, and returns a member who lives there. */
async function createArea(homePoint, groupInputs) {
    for (const { distanceKm = 2, ...overrides } of groupInputs) {
        await createGroup(adult, { point: getDestinationPoint(homePoint, distanceKm, 90), ...overrides });
    }
    return createMember(server, { homePoint, hobbies: ['Chess'] });
}

test('the creator leads the group and counts as a member', async () => {
    const { role, leaderId, memberCount } = await createGroup(adult);
    assert.deepEqual({ role, leaderId, memberCount }, { role: 'leader', leaderId: adult.id, memberCount: 1 });
});

test('an adult cannot create a group only for under-18s', async () => {
    await assert.rejects(createGroup(adult, { minAge: 13, maxAge: 17 }), { code: 'only_for_minors' });
});

test('an adult cannot edit a group into one only for under-18s', async () => {
    const group = await createGroup(adult, { minAge: 13 });
    await assert.rejects(adult.patch(`/groups/${group.id}`, { maxAge: 17 }), { code: 'only_for_minors' });
});

test('a minor cannot create a group only for adults', async () => {
    await assert.rejects(createGroup(await createMember(server, { age: 15 })), { code: 'only_for_adults' });
});

test('a business group needs a business account', async () => {
    await assert.rejects(createGroup(adult, { type: 'business' }), { code: 'business_required' });
});

test('a group cannot be edited into a business group', async () => {
    const group = await createGroup(adult);
    await assert.rejects(adult.patch(`/groups/${group.id}`, { type: 'business' }), { code: 'business_type_fixed' });
});

test('an edit keeps the fields that it omits', async () => {
    const group = await createGroup(adult, { membersCreateEvents: false });
    assert.deepEqual(await adult.patch(`/groups/${group.id}`, { name: 'Net Gains' }), { ...group, name: 'Net Gains' });
});

test('an edit of one age limit is checked against the stored other limit', async () => {
    const group = await createGroup(adult, { maxAge: 30 });
    await assert.rejects(adult.patch(`/groups/${group.id}`, { minAge: 31 }), { status: 422 });
});

test('the size limit cannot go below the member count', async () => {
    const { group, leader } = await createGroupWithMembers(server, 2);
    await assert.rejects(leader.patch(`/groups/${group.id}`, { maxMembers: 2 }), { code: 'limit_below_member_count' });
});

test('a cover is downloadable by outsiders until it is removed', async () => {
    const outsider = await createMember(server);
    const cover = await adult.uploadFile('groupCover', await buildPhotoUpload());
    const group = await createGroup(adult, { coverFileId: cover.id });
    assert.equal((await outsider.fetchResponse(group.coverUrl)).status, 200);

    await adult.patch(`/groups/${group.id}`, { coverFileId: null });
    assert.equal((await outsider.fetchResponse(group.coverUrl)).status, 404);
});

test('a closed group leaves its members’ lists and cannot be joined', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 1);
    await leader.post(`/groups/${group.id}/close`);
    assert.deepEqual(await listNames(members[0], '/groups'), []);
    await assert.rejects(joinGroup(members[0], group), { status: 404 });
});

test('my groups lists requests first, then memberships by name', async () => {
    const member = await createMember(server);
    for (const name of ['cycling', 'Archery', 'Bridge']) {
        await createGroup(member, { name });
    }
    await joinGroup(member, await createGroup(adult, { name: 'Zumba', type: 'private' }));
    assert.deepEqual(await listNames(member, '/groups'), ['Zumba', 'Archery', 'Bridge', 'cycling']);
});

test('nearby groups come nearest first within the radius, across the 180th meridian', async () => {
    const groupInputs = [30, 12, 3, 18].map((distanceKm) => ({ name: `${distanceKm} km`, distanceKm }));
    const viewer = await createArea({ lat: -16.8, lng: 179.95 }, groupInputs);
    assert.deepEqual(await listNames(viewer, '/groups/nearby', { radiusKm: 20 }), ['3 km', '12 km', '18 km']);
});

test('paging returns each of the groups at one point once', async () => {
    const expectedNames = ['Aa', 'Bb', 'Cc', 'Dd', 'Ee'];
    const viewer = await createArea(
        { lat: 10, lng: 10 },
        expectedNames.map((name) => ({ name })),
    );
    assert.deepEqual((await listNames(viewer, '/groups/nearby')).sort(), expectedNames);
});

test('nearby groups can be limited to the viewer’s hobbies', async () => {
    const viewer = await createArea({ lat: 20, lng: 20 }, [{ name: 'Rooks', hobby: 'Chess' }, { name: 'Aces' }]);
    assert.deepEqual(await listNames(viewer, '/groups/nearby', { onlyMyHobbies: true }), ['Rooks']);
});

test('nearby groups can be limited to those that admit the viewer’s age', async () => {
    const homePoint = { lat: 25, lng: 25 };
    await createArea(homePoint, [
        { name: 'From 15', minAge: 15 },
        { name: 'From 16', minAge: 16 },
    ]);
    const viewer = await createMember(server, { homePoint, age: 15 });
    assert.deepEqual(await listNames(viewer, '/groups/nearby', { onlyMyAge: true }), ['From 15']);
});

test('search matches words of the name, hobby and area in any order, case and accent', async () => {
    const viewer = await createArea({ lat: 30, lng: 30 }, [{ name: 'Café Knights', hobby: 'Chess' }, { name: 'Aces' }]);
    assert.deepEqual(await listNames(viewer, '/groups/nearby', { query: ' CHESS harbour cafe' }), ['Café Knights']);
});

test('search reads LIKE wildcards as text', async () => {
    const viewer = await createArea({ lat: 40, lng: 40 }, [{ name: '100% Padel' }, { name: 'Aces' }]);
    assert.deepEqual(await listNames(viewer, '/groups/nearby', { query: '%' }), ['100% Padel']);
});

test('search finds a match that is behind more than a thousand nearer groups', async () => {
    const homePoint = { lat: -30, lng: -60 };
    const viewer = await createArea(homePoint, [{ name: 'Zither Circle', distanceKm: 20 }]);
    const { hobbyId } = await createGroup(adult);
    const nearerGroup = {
        ...homePoint,
        hobbyId,
        name: 'Nearer',
        type: 'public',
        areaLabel: 'Square',
        minAge: 18,
        maxAge: 99,
        maxMembers: 2,
        createdAt: new Date(),
    };
    await server.context.db.insertInto('groups').values(Array(1100).fill(nearerGroup)).execute();
    assert.deepEqual(await listNames(viewer, '/groups/nearby', { query: 'zi' }), ['Zither Circle']);
});
