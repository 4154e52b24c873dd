import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { layOutLabels } from '../../src/map/labelLayout.js';
import { getRoundLengthKm } from '../../src/map/scale.js';
import { getResultRadiusKm, hasMovedFromSearch } from '../../src/map/searchArea.js';
import { fitUnobstructedCamera } from '../../src/map/unobstructedCamera.js';
import {
    fitCamera,
    getRevealingCamera,
    getViewRadiusKm,
    projectPoint,
    toCamera,
    toRegion,
    unprojectPosition,
} from '../../src/map/viewport.js';
import { getDestinationPoint } from '../../src/places/distance.js';

const SIZE = { width: 400, height: 600 };
const CENTER = { lat: 51.45, lng: -2.59 };

const buildViewport = (center, radiusKm) => ({ ...fitCamera({ center, radiusKm }, SIZE), ...SIZE });

const assertClose = (actual, expected, tolerance = 1e-6) =>
    assert.ok(Math.abs(actual - expected) <= tolerance, `Expected ${actual} to be within ${tolerance} of ${expected}`);

const viewport = buildViewport(CENTER, 10);

test('projectPoint inverts unprojectPosition, also across the 180th meridian', () => {
    const centers = fc.record({ lat: fc.integer({ min: -80, max: 80 }), lng: fc.constantFrom(-180, -2, 0, 179.99) });
    const positions = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });
    const property = fc.property(centers, positions, (center, position) => {
        const randomViewport = buildViewport(center, 50);
        const { x, y } = projectPoint(randomViewport, unprojectPosition(randomViewport, position));
        assertClose(Math.hypot(x - position.x, y - position.y), 0);
    });
    fc.assert(property, { seed: 1 });
});

test('a fitted circle ends just inside the shorter side', () => {
    assertClose(projectPoint(viewport, getDestinationPoint(CENTER, 10, 90)).x, 380, 0.5);
});

test('getViewRadiusKm inverts fitCamera', () => {
    assertClose(getViewRadiusKm(viewport), 10);
});

test('a native region converts back to the same zoom', () => {
    assertClose(toCamera(toRegion(viewport), SIZE.width).zoom, viewport.zoom);
});

test('a native region across the 180th meridian has the same zoom', () => {
    const region = toRegion(viewport);
    assertClose(toCamera({ ...region, longitudeDelta: region.longitudeDelta - 360 }, SIZE.width).zoom, viewport.zoom);
});

test('a visible point needs no camera move', () => {
    assert.equal(getRevealingCamera(viewport, CENTER, 200), null);
});

test('a point under the bottom inset is centred above it', () => {
    const point = unprojectPosition(viewport, { x: 50, y: 500 });
    assertClose(projectPoint({ ...getRevealingCamera(viewport, point, 200), ...SIZE }, point).y, 200);
});

test('scale lengths round down to 1, 2 or 5 times a power of ten', () => {
    assert.deepEqual(
        [10, 20, 80, 100, 200].map((maxPixels) => getRoundLengthKm(viewport, maxPixels)),
        [0.5, 1, 2, 5, 10],
    );
});

const label = { point: CENTER, width: 60, height: 20, offsetsY: [0, 40] };
const marker = { point: CENTER, width: 44, height: 44 };

test('a label moves to its next offset to avoid a marker', () => {
    const [movedLabel] = layOutLabels(viewport, { labels: [label], markers: [marker], reservedBounds: [] });
    assertClose(projectPoint(viewport, movedLabel.point).y, 340);
});

test('a label with no free offset is omitted', () => {
    assert.equal(layOutLabels(viewport, { labels: [label, label], markers: [marker], reservedBounds: [] }).length, 1);
});

const listVisibleKeys = (labels) =>
    layOutLabels(viewport, { labels, markers: [], reservedBounds: [] }).map(({ key }) => key);

const fallbackLabel = { ...label, key: 'fallback', fallbackForKey: 'town' };

test('a fallback label replaces a label outside the viewport', () => {
    const distantLabel = { ...label, key: 'town', point: getDestinationPoint(CENTER, 50) };
    assert.deepEqual(listVisibleKeys([distantLabel, fallbackLabel]), ['fallback']);
});

test('a fallback label is omitted while its primary label is visible', () => {
    assert.deepEqual(listVisibleKeys([{ ...label, key: 'town' }, fallbackLabel]), ['town']);
});

const coveredBounds = { left: 340, right: 400, top: 0, bottom: 150 };

function fitAroundMarker(point) {
    const obstruction = { markers: [{ ...marker, point }], coveredBounds };
    return { ...fitUnobstructedCamera({ center: CENTER, radiusKm: 10 }, SIZE, obstruction), ...SIZE };
}

test('a fit moves a marker clear of the covered bounds', () => {
    const point = unprojectPosition(viewport, { x: 350, y: 40 });
    assert.ok(projectPoint(fitAroundMarker(point), point).x + marker.width / 2 <= coveredBounds.left);
});

test('a fit with no covered marker keeps its zoom', () => {
    assert.equal(fitAroundMarker(CENTER).zoom, viewport.zoom);
});

const circle = { center: CENTER, radiusKm: 25 };

test('the view radius fits the farthest result', () => {
    assert.equal(getResultRadiusKm(circle, [{ point: CENTER }, { point: getDestinationPoint(CENTER, 6.5) }]), 7);
});

test('the view radius leaves out an outlier among many results', () => {
    const items = [...Array(12).fill(2.5), 20].map((distanceKm) => ({
        point: getDestinationPoint(CENTER, distanceKm),
    }));
    assert.equal(getResultRadiusKm(circle, items), 3);
});

test('a short move matters only to a truncated result', () => {
    const movedViewport = buildViewport(getDestinationPoint(CENTER, 2), 3);
    assert.equal(hasMovedFromSearch(movedViewport, circle, { isTruncated: false }), false);
    assert.equal(hasMovedFromSearch(movedViewport, circle, { isTruncated: true }), true);
});
