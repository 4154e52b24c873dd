import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describePoint } from '../../src/places/describePoint.js';
import { getDestinationPoint } from '../../src/places/distance.js';

const TOWN = { name: 'Bristol', point: { lat: 51.45, lng: -2.59 } };

const CASES = [
    { distanceKm: 0.02, bearingDegrees: 0, expectedText: 'Centre of Bristol' },
    { distanceKm: 0.4, bearingDegrees: 350, expectedText: '400 m north of Bristol' },
    { distanceKm: 0.999, bearingDegrees: 180, expectedText: '1 km south of Bristol' },
    { distanceKm: 2.34, bearingDegrees: 225, expectedText: '2.3 km south-west of Bristol' },
];

for (const { distanceKm, bearingDegrees, expectedText } of CASES) {
    test(`${distanceKm} km at ${bearingDegrees} degrees reads "${expectedText}"`, () => {
        assert.equal(describePoint(getDestinationPoint(TOWN.point, distanceKm, bearingDegrees), TOWN), expectedText);
    });
}
