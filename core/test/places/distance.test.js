import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDistance, getDestinationPoint, getDistanceKm } from '@sevenish/core/places/distance';
import { snapToHomeCell } from '@sevenish/core/places/homeCell';
import fc from 'fast-check';

const createRangeArbitrary = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
const pointArbitrary = fc.record({ lat: createRangeArbitrary(90), lng: createRangeArbitrary(180) });

const EDGE_POINTS = [
    { lat: 90, lng: 180 },
    { lat: -90, lng: -180 },
    { lat: 0, lng: 180 },
];

const assertForAllPoints = (predicate) =>
    fc.assert(fc.property(pointArbitrary, predicate), {
        seed: 1,
        numRuns: 2000,
        examples: EDGE_POINTS.map((point) => [point]),
    });

test('London is 344 km from Paris', () => {
    assert.equal(Math.round(getDistanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 })), 344);
});

test('a distance across the 180th meridian takes the short way', () => {
    assert.equal(Math.round(getDistanceKm({ lat: -16.8, lng: 179.95 }, { lat: -16.8, lng: -179.95 })), 11);
});

test('a distance reads "<1 km" under 1,000 m and is otherwise rounded', () => {
    assert.deepEqual([0, 0.999, 1, 2.49, 2.5].map(formatDistance), ['<1 km', '<1 km', '1 km', '2 km', '3 km']);
});

test("a home is within 350 m of its cell's centre", () => {
    assertForAllPoints((point) => getDistanceKm(point, snapToHomeCell(point)) < 0.35);
});

test('snapping a stored home again does not move it', () => {
    assertForAllPoints((point) => assert.deepEqual(snapToHomeCell(snapToHomeCell(point)), snapToHomeCell(point)));
});

test('homes 100 m from the same centre are indistinguishable', () => {
    assertForAllPoints((point) => {
        const center = snapToHomeCell(point);
        for (const bearingDegrees of [0, 90, 180, 270]) {
            assert.deepEqual(snapToHomeCell(getDestinationPoint(center, 0.1, bearingDegrees)), center);
        }
    });
});

test('homes 3 km apart still read "3 km" after snapping', () => {
    assertForAllPoints((point) => {
        const otherPoint = getDestinationPoint(point, 3, 45);
        return formatDistance(getDistanceKm(snapToHomeCell(point), snapToHomeCell(otherPoint))) === '3 km';
    });
});
