import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDestinationPoint } from '@sevenish/core/places/distance';
import { addHours, createEvent } from '@sevenish/test/scenarios/events';
import { addMembers, createGroup } from '@sevenish/test/scenarios/groups';
import { createMember } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

let areaCount = 0;

/** Creates a viewer and an organiser far from those of every other test. */
async function createArea(homePoint = { lat: 10, lng: 5 * areaCount }) {
    areaCount += 1;
    const viewer = await createMember(server, { homePoint });
    const organiser = await createMember(server, { homePoint });
    const getPointToEast = (distanceKm) => getDestinationPoint(homePoint, distanceKm, 90);
    return {
        viewer,
        organiser,
        getPointToEast,
        addGroup: (name, { distanceKm = 1, ...overrides } = {}) =>
            createGroup(organiser, { name, point: getPointToEast(distanceKm), ...overrides }),
        addEvent: (title, { distanceKm = 2, ...overrides } = {}) =>
            createEvent(organiser, { title, point: getPointToEast(distanceKm), ...overrides }),
        listTitles: async (params) => (await viewer.get('/map', params)).items.map((item) => item.title),
    };
}

test('a group 30 km away appears at a radius of 40 km but not 20 km', async () => {
    const { addGroup, listTitles } = await createArea();
    await addGroup('Distant', { distanceKm: 30 });
    assert.deepEqual(await listTitles({ radiusKm: 20 }), []);
    assert.deepEqual(await listTitles({ radiusKm: 40 }), ['Distant']);
});

test('groups and events are merged, nearest first', async () => {
    const { addGroup, addEvent, listTitles } = await createArea();
    await addGroup('Third', { distanceKm: 9 });
    await addEvent('Second', { distanceKm: 5 });
    await addGroup('First', { distanceKm: 1 });
    assert.deepEqual(await listTitles(), ['First', 'Second', 'Third']);
});

test('events at one point are in the order of their start', async () => {
    const { addEvent, listTitles } = await createArea();
    const { startsAt } = await addEvent('First');
    await addEvent('Third', { startsAt: addHours(startsAt, 48), endsAt: addHours(startsAt, 49) });
    await addEvent('Second', { startsAt: addHours(startsAt, 24), endsAt: addHours(startsAt, 25) });
    assert.deepEqual(await listTitles(), ['First', 'Second', 'Third']);
});

test('a search around another point still measures distances from home', async () => {
    const { viewer, addGroup, getPointToEast } = await createArea();
    await addGroup('Local');
    await addGroup('Distant', { distanceKm: 80 });
    const { items } = await viewer.get('/map', getPointToEast(78));
    assert.deepEqual(
        items.map((item) => [item.title, item.distanceLabel]),
        [['Distant', '80 km']],
    );
});

test('the radius extends across the 180th meridian', async () => {
    const { addGroup, listTitles } = await createArea({ lat: -16.8, lng: 179.99 });
    await addGroup('Taveuni', { distanceKm: 10 });
    assert.deepEqual(await listTitles(), ['Taveuni']);
});

test('the kind filter selects groups or events', async () => {
    const { addGroup, addEvent, listTitles } = await createArea();
    await addGroup('Club');
    await addEvent('Match');
    assert.deepEqual(await listTitles({ kind: 'group' }), ['Club']);
    assert.deepEqual(await listTitles({ kind: 'event' }), ['Match']);
});

test('the group type filter keeps only groups of that type', async () => {
    const { addGroup, addEvent, listTitles } = await createArea();
    await addGroup('Private club', { type: 'private' });
    await addGroup('Public club');
    await addEvent('Match');
    assert.deepEqual(await listTitles({ groupType: 'private' }), ['Private club']);
});

test('the hobby filter ignores case and spacing', async () => {
    const { addGroup, addEvent, listTitles } = await createArea();
    await addGroup('Tennis club');
    await addGroup('Chess club', { hobby: 'Chess' });
    await addEvent('Blitz', { hobby: 'Chess' });
    assert.deepEqual(await listTitles({ hobby: ' CHESS ' }), ['Chess club', 'Blitz']);
});

test('an unknown hobby matches nothing', async () => {
    const { addGroup, listTitles } = await createArea();
    await addGroup('Club');
    assert.deepEqual(await listTitles({ hobby: 'Cloud counting' }), []);
});

test('the age filter matches ranges that overlap, bounds included', async () => {
    const { addGroup, listTitles } = await createArea();
    await addGroup('Club', { minAge: 25, maxAge: 35 });
    assert.deepEqual(await listTitles({ minAge: 18, maxAge: 24 }), []);
    assert.deepEqual(await listTitles({ minAge: 18, maxAge: 25 }), ['Club']);
    assert.deepEqual(await listTitles({ minAge: 35, maxAge: 60 }), ['Club']);
    assert.deepEqual(await listTitles({ minAge: 36, maxAge: 60 }), []);
});

test("a members-only event appears only to the group's members", async () => {
    const { viewer, organiser, addGroup, addEvent, listTitles } = await createArea();
    const group = await addGroup('Club');
    await addEvent('Training', { groupId: group.id });
    assert.deepEqual(await listTitles({ kind: 'event' }), []);
    await addMembers(organiser, group, [viewer]);
    assert.deepEqual(await listTitles({ kind: 'event' }), ['Training']);
});

test('an invitation-only event is hidden from other members', async () => {
    const { addEvent, listTitles } = await createArea();
    await addEvent('Dinner', { visibility: 'invited' });
    assert.deepEqual(await listTitles(), []);
});

test('a closed group has no pin', async () => {
    const { organiser, addGroup, listTitles } = await createArea();
    const group = await addGroup('Club');
    await organiser.post(`/groups/${group.id}/close`);
    assert.deepEqual(await listTitles(), []);
});

test('a cancelled event has no pin', async () => {
    const { organiser, addEvent, listTitles } = await createArea();
    const event = await addEvent('Match');
    await organiser.post(`/events/${event.id}/cancel`);
    assert.deepEqual(await listTitles(), []);
});

test('a series has one pin', async () => {
    const { addEvent, listTitles } = await createArea();
    const event = await addEvent('Weekly match', { frequency: 'weekly' });
    assert.ok(event.seriesId);
    assert.deepEqual(await listTitles(), ['Weekly match']);
});

test('an event carries its level', async () => {
    const { viewer, addEvent } = await createArea();
    await addEvent('Social doubles', { level: 'casual' });
    assert.equal((await viewer.get('/map')).items[0].level, 'casual');
});

test('an event that has started is marked live', async () => {
    const { viewer, addEvent } = await createArea();
    const event = await addEvent('Match');
    server.clock.setNow(new Date(addHours(event.startsAt, 1)));
    assert.equal((await viewer.get('/map')).items[0].isLive, true);
});

test('a finished event has no pin', async () => {
    const { addEvent, listTitles } = await createArea();
    const event = await addEvent('Match');
    server.clock.setNow(new Date(event.endsAt));
    assert.deepEqual(await listTitles(), []);
});

test('a result above the limit keeps the nearest items and is marked truncated', async () => {
    const { viewer, addGroup, addEvent } = await createArea();
    await addGroup('Far', { distanceKm: 9 });
    await addEvent('Near');
    const { items, isTruncated } = await viewer.get('/map', { limit: 1 });
    assert.deepEqual([items.map((item) => item.title), isTruncated], [['Near'], true]);
});

test('a result exactly at the limit is not marked truncated', async () => {
    const { viewer, addGroup } = await createArea();
    await addGroup('Club');
    assert.equal((await viewer.get('/map', { limit: 1 })).isTruncated, false);
});

for (const params of [{ radiusKm: 201 }, { limit: 201 }, { lat: 10 }, { minAge: 40, maxAge: 30 }]) {
    test(`the parameters ${JSON.stringify(params)} are refused`, async () => {
        const viewer = await createMember(server);
        await assert.rejects(viewer.get('/map', params), { status: 422 });
    });
}
