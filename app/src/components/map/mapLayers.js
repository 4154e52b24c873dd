import { getRoundLengthKm } from '@sevenish/core/map/scale';
import { getKmPerPixel, isPointInViewport } from '@sevenish/core/map/viewport';
import { formatLength } from '@sevenish/core/places/describePoint';
import { getDestinationPoint, getDistanceKm } from '@sevenish/core/places/distance';
import { estimateTownRadiusKm } from '@sevenish/core/places/townExtent';
import { buildLabelMarker } from './mapMarkers';

// A layer is `{ circles, labels }`. A circle is `{ key, center, radiusKm, fillColor, strokeColor, strokeWidth }`.
// Lengths without a unit are in pixels.

const EMPTY_LAYER = { circles: [], labels: [] };
const CENTER_DOT_RADIUS = 6;
const RING_COUNT = 8;
const MAX_RING_SPACING = 110;
const MIN_TOWN_RADIUS = 2.5;
const OUTSKIRTS_SCALE = 1.45;
const MIN_CITY_POPULATION = 80_000;
const MAX_TOWN_LABEL_COUNT = 20;
const TOWN_OFFSETS_Y = [0, 14, -14];
// Pins and the search's centre dot gather in a city's centre, so its name is always offset.
const CITY_OFFSETS_Y = [18, -18, 36, -36, 54, -54, 72, -72, 108, -108, 144, -144];
const CAPTION_OFFSETS_Y = [16, -59];

const buildCircle = (circle) => ({ fillColor: 'transparent', strokeColor: 'transparent', strokeWidth: 0, ...circle });

function buildDistanceLabel({ center, radiusKm }, viewport, variant) {
    // Labels follow the map's longer axis, away from the controls.
    const bearingDegrees = viewport.width > viewport.height ? 270 : 0;
    const point = getDestinationPoint(center, radiusKm, bearingDegrees);
    return buildLabelMarker({ id: radiusKm, point, text: formatLength(radiusKm), variant });
}

function buildRadiusLayer({ center, radiusKm, hasBasemap }, viewport, colors) {
    const fillColor = hasBasemap ? colors.map.radiusOnBasemap : colors.map.radiusOnGround;
    const outline = { key: 'radius', center, radiusKm, fillColor, strokeColor: colors.brand, strokeWidth: 2 };
    const centerDot = {
        key: 'center',
        center,
        radiusKm: CENTER_DOT_RADIUS * getKmPerPixel(viewport),
        fillColor: colors.brand,
        strokeColor: colors.onGradient,
        strokeWidth: 2,
    };
    return { circles: [outline, centerDot], labels: [buildDistanceLabel(outline, viewport, 'radius')] };
}

function buildRingLayer(center, viewport, colors) {
    const spacingKm = getRoundLengthKm({ center, zoom: viewport.zoom }, MAX_RING_SPACING);
    const rings = Array.from({ length: RING_COUNT }, (_, index) =>
        buildCircle({
            key: `ring:${index}`,
            center,
            radiusKm: (index + 1) * spacingKm,
            strokeColor: colors.map.ring,
            strokeWidth: 1,
        }),
    );
    return { circles: rings, labels: rings.map((ring) => buildDistanceLabel(ring, viewport, 'ring')) };
}

function buildTownLabel({ id, point, name, population }) {
    return population >= MIN_CITY_POPULATION
        ? buildLabelMarker({ id, point, text: name, variant: 'city', offsetsY: CITY_OFFSETS_Y })
        : buildLabelMarker({ id, point, text: name, variant: 'town', offsetsY: TOWN_OFFSETS_Y });
}

/** Draws each of `towns` as a disc sized by its population, and names the largest. */
function buildTownLayer(towns, viewport, colors) {
    const minRadiusKm = MIN_TOWN_RADIUS * getKmPerPixel(viewport);
    const buildDiscs = (scale, fillColor) =>
        towns.map((town) =>
            buildCircle({
                key: `town:${town.id}:${scale}`,
                center: town.point,
                radiusKm: scale * Math.max(minRadiusKm, estimateTownRadiusKm(town)),
                fillColor,
            }),
        );
    return {
        circles: [...buildDiscs(OUTSKIRTS_SCALE, colors.map.outskirts), ...buildDiscs(1, colors.map.town)],
        labels: towns
            .filter((town) => isPointInViewport(viewport, town.point, 0))
            .slice(0, MAX_TOWN_LABEL_COUNT)
            .map(buildTownLabel),
    };
}

/** A static map cannot be panned to a town's name, so it names the town at its `center` below the pin. */
function buildCenterTownLabel(center, towns) {
    const getGapKm = (town) => getDistanceKm(center, town.point) - estimateTownRadiusKm(town);
    const [town] = [...towns].sort((left, right) => getGapKm(left) - getGapKm(right));
    const distanceKm = Math.ceil(getDistanceKm(center, town.point));
    const text = getGapKm(town) <= 0 ? town.name : `${formatLength(distanceKm)} from ${town.name}`;
    const label = buildLabelMarker({
        id: 'center',
        point: center,
        text,
        variant: 'caption',
        offsetsY: CAPTION_OFFSETS_Y,
    });
    return { ...label, fallbackForKey: buildTownLabel(town).key };
}

const buildCaptionLabel = ({ id, point, caption }) =>
    buildLabelMarker({ id, point, text: caption, variant: 'caption', offsetsY: CAPTION_OFFSETS_Y });

/** Returns the map's `circles` from bottom to top, its `labels` in descending priority, and `obstacles` for them. */
export function buildLayers({ viewport, center, radiusKm, towns, lonePins, hasBasemap, isInteractive }, colors) {
    const townLayer = hasBasemap ? EMPTY_LAYER : buildTownLayer(towns, viewport, colors);
    const ringLayer = hasBasemap ? EMPTY_LAYER : buildRingLayer(center, viewport, colors);
    const radiusLayer = radiusKm ? buildRadiusLayer({ center, radiusKm, hasBasemap }, viewport, colors) : EMPTY_LAYER;
    const captions = lonePins.filter((pin) => pin.caption).map(buildCaptionLabel);
    const needsCenterLabel = !hasBasemap && !isInteractive && towns.length > 0;
    const centerLabels = needsCenterLabel ? [buildCenterTownLabel(center, towns)] : [];
    return {
        circles: [...townLayer.circles, ...ringLayer.circles, ...radiusLayer.circles],
        labels: [...radiusLayer.labels, ...captions, ...townLayer.labels, ...centerLabels, ...ringLayer.labels],
        obstacles: radiusKm ? [{ point: center, width: 2 * CENTER_DOT_RADIUS, height: 2 * CENTER_DOT_RADIUS }] : [],
    };
}
