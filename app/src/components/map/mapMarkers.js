import { CLUSTER_SIZE, MapCluster } from './MapCluster';
import { getLabelBox, MapLabel } from './MapLabel';
import { getPinBox, MapPin } from './MapPin';

// A marker is what a canvas draws: `{ key, point, width, height, anchorY, zIndex, content, label, onPress }`.
// Android rasterizes `content` once, so `key` includes everything that changes its appearance.

const Z_INDEXES = { label: 0, pin: 1, cluster: 2, selectedPin: 3 };

export const buildPinMarker = (pin, { isSelected, onPress }) => ({
    key: `pin:${pin.id}:${pin.hobbyName}:${isSelected}`,
    point: pin.point,
    ...getPinBox(isSelected),
    zIndex: isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin,
    content: <MapPin pin={pin} isSelected={isSelected} />,
    label: pin.label,
    onPress,
});

export const buildClusterMarker = ({ point, pins }, { onPress }) => ({
    key: `cluster:${pins[0].id}:${pins.length}`,
    point,
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    anchorY: 0.5,
    zIndex: Z_INDEXES.cluster,
    content: <MapCluster pins={pins} />,
    label: `${pins.length} pins here`,
    onPress,
});

/** `offsetsY` lists the vertical offsets from `point` that layOutLabels may use, in order of preference. */
export const buildLabelMarker = ({ id, point, text, variant, offsetsY = [0] }) => ({
    key: `${variant}:${id}:${text}`,
    point,
    ...getLabelBox(text, variant),
    anchorY: 0.5,
    zIndex: Z_INDEXES.label,
    content: <MapLabel text={text} variant={variant} />,
    offsetsY,
});
