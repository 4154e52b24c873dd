import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceKm } from '@sevenish/core/places/distance';
import { ApiClient } from '@sevenish/dev/client/ApiClient';
import { CITY_CENTER, generateEmail, readLatestCode } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

async function signInWithoutProfile() {
    const email = generateEmail();
    await server.anonymous.post('/auth/code', { email });
    const { token } = await server.anonymous.post('/auth/verify', { email, code: readLatestCode(server, email) });
    return new ApiClient(server.url, token);
}

const newcomer = await signInWithoutProfile();

async function searchTownLabels(query) {
    const { items } = await newcomer.get('/towns', { query });
    return items.map((town) => `${town.name}, ${town.regionLabel}`);
}

const FIRST_RESULTS_BY_QUERY = {
    '  BRISTOL ': 'Bristol, England, United Kingdom',
    brist: 'Bristol, England, United Kingdom',
    'Bristol, UK': 'Bristol, England, United Kingdom',
    'bristol u.k.': 'Bristol, England, United Kingdom',
    'Bristol, TN': 'Bristol, Tennessee, United States',
    'portland maine': 'Portland, Maine, United States',
    'London, Ontario': 'London, Ontario, Canada',
    'Bath, Somerset': 'Bath, England, United Kingdom',
    'sao paulo': 'São Paulo, Brazil',
    lodz: 'Łódź, Poland',
    München: 'Munich, Germany',
    'saint albans': 'St Albans, England, United Kingdom',
    'stoke on trent': 'Stoke-on-Trent, England, United Kingdom',
    'King’s Lynn': "King's Lynn, England, United Kingdom",
    york: 'York, England, United Kingdom',
};

for (const [query, expectedLabel] of Object.entries(FIRST_RESULTS_BY_QUERY)) {
    test(`"${query}" finds ${expectedLabel} first`, async () => {
        const [firstLabel] = await searchTownLabels(query);
        assert.equal(firstLabel, expectedLabel);
    });
}

test('towns with the same name and region get distinct labels', async () => {
    const labels = await searchTownLabels('Newport, England');
    assert.ok(labels.includes('Newport, Near Telford, England, United Kingdom'));
    assert.equal(new Set(labels).size, labels.length);
});

for (const query of ['', ' , ', '.*', 'qqqzzz']) {
    test(`"${query}" finds no town`, async () => {
        assert.deepEqual(await searchTownLabels(query), []);
    });
}

test('a query above the maximum length is refused', async () => {
    await assert.rejects(searchTownLabels('a'.repeat(101)), { status: 422 });
});

test("a suburb belongs to its city although a village's centre is nearer", async () => {
    const ashtonGate = { lat: 51.44, lng: -2.63 };
    assert.equal((await newcomer.get('/towns/nearest', ashtonGate)).name, 'Bristol');
});

test('a town beside a foreign city keeps its own country', async () => {
    const kehl = { lat: 48.573, lng: 7.815 };
    assert.equal((await newcomer.get('/towns/nearest', kehl)).country, 'DE');
});

test('labels are the towns within the radius, largest first', async () => {
    const { items } = await newcomer.get('/towns/labels', { ...CITY_CENTER, radiusKm: 20 });
    assert.deepEqual([items[0].name, items[1].name], ['Bristol', 'Bath']);
    assert.ok(items.every((town) => getDistanceKm(CITY_CENTER, town.point) <= 20));
});

test('a radius without towns gets the nearest one as its label', async () => {
    const { items } = await newcomer.get('/towns/labels', { lat: -23.5, lng: 133.88, radiusKm: 12 });
    assert.equal(items.length, 1);
});

test('the number of labels is bounded', async () => {
    const { items } = await newcomer.get('/towns/labels', { ...CITY_CENTER, radiusKm: 20_000 });
    assert.equal(items.length, 100);
});

test('a point has its IANA time zone', async () => {
    assert.deepEqual(await newcomer.get('/time-zone', { lat: 41.88, lng: -87.63 }), { timeZone: 'America/Chicago' });
});

test('a latitude out of range is refused', async () => {
    await assert.rejects(newcomer.get('/time-zone', { lat: 91, lng: 0 }), { status: 422 });
});
