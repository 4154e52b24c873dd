import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPlanText } from '../../src/moderation/planText.js';

const ANA = { id: 'ana', displayName: 'Ana' };
const BEN = { id: 'ben', displayName: 'Ben' };

const MEETUP = {
    title: 'Chess',
    startsAt: '2027-07-06T18:00:00Z',
    endsAt: '2027-07-06T20:00:00Z',
    timeZone: 'Europe/London',
    venueLabel: 'Harbour café',
    point: { lat: 51.4545, lng: -2.5879 },
    goingCount: 2,
    previewAttendees: [ANA, BEN],
    hosts: [ANA, BEN],
};

const buildText = (overrides, viewerTimeZone = 'Europe/London') =>
    buildPlanText({ ...MEETUP, ...overrides }, { viewerId: ANA.id, viewerTimeZone });

test('a plan gives the time, the place, its coordinates and the other person', () => {
    assert.deepEqual(buildText().split('\n').slice(1, -1), [
        'When: Tue 6 Jul, 19:00 to 21:00',
        'Where: Harbour café',
        'Coordinates: 51.45450, -2.58790',
        'With: Ben',
    ]);
});

test('a plan that ends on another day gives both dates', () => {
    assert.match(buildText({ endsAt: '2027-07-07T00:00:00Z' }), /19:00 to Wed 7 Jul, 01:00/);
});

test("a plan in another time zone names the venue's zone", () => {
    assert.match(buildText({}, 'America/Chicago'), /19:00 to 21:00 \(London time\)/);
});

test('a plan for a larger event names only its hosts', () => {
    const text = buildText({ goingCount: 8, hosts: [{ id: 'cy', displayName: 'Cy' }] });
    assert.match(text, /Hosted by: Cy/);
    assert.doesNotMatch(text, /Ben/);
});
