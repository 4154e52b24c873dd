import { getExpansionCamera } from '@sevenish/core/map/clusterCamera';
import { layOutLabels } from '@sevenish/core/map/labelLayout';
import { clampZoom, MAX_ZOOM } from '@sevenish/core/map/viewport';
import { useTheme } from '../../contexts/ThemeContext';
import { useLabelTowns } from '../../hooks/map/useLabelTowns';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { usePinClusters } from '../../hooks/map/usePinClusters';
import { getControlBounds, MapControls } from './MapControls';
import { buildLayers } from './mapLayers';
import { getLegendBounds, MapLegend } from './MapLegend';
import { buildClusterMarker, buildPinMarker } from './mapMarkers';
import { getPinBox } from './MapPin';

const NO_PINS = [];
const DEFAULT_VIEW_RADIUS_KM = 2;
// Without streets, a static map must be wide enough to show the outline of a town.
const MIN_STATIC_SCHEMATIC_RADIUS_KM = 4;

/**
 * The body of MapView once its `size` is known. `provider` comes from the platform: `Canvas` draws circles and
 * markers, `hasBasemap` is true if it also draws streets, and `attribution` is null if it shows its own.
 */
export const MapContent = ({
    provider: { Canvas, hasBasemap, tileUrl, attribution },
    size,
    label = 'Map',
    center,
    radiusKm,
    viewRadiusKm = radiusKm ?? DEFAULT_VIEW_RADIUS_KM,
    pins = NO_PINS,
    selectedPinId,
    bottomInset = 0,
    isInteractive = true,
    zoomsOnScroll = false,
    onPress,
    onPinsPress,
    onViewportChange,
    onRecenter,
}) => {
    const { colors, isDark } = useTheme();
    const minViewRadiusKm = hasBasemap || isInteractive ? 0 : MIN_STATIC_SCHEMATIC_RADIUS_KM;
    const { viewport, targetCamera, moveCamera, resetCamera, recordCamera } = useMapCamera({
        area: { center, radiusKm: Math.max(viewRadiusKm, minViewRadiusKm) },
        markers: isInteractive ? pins.map(({ point }) => ({ point, ...getPinBox(false) })) : [],
        coveredBounds: getControlBounds(size),
        focusPoint: pins.find((pin) => pin.id === selectedPinId)?.point,
        bottomInset,
        size,
    });
    const towns = useLabelTowns(viewport, { isEnabled: !hasBasemap });
    const clusters = usePinClusters(pins, viewport);

    const buildMarker = (cluster) => {
        const selectPins = onPinsPress ? () => onPinsPress(cluster.pins) : undefined;
        if (cluster.pins.length === 1) {
            const [pin] = cluster.pins;
            return buildPinMarker(pin, { isSelected: pin.id === selectedPinId, onPress: selectPins });
        }
        const expandCluster = () => moveCamera(getExpansionCamera(cluster, size));
        const canExpand = isInteractive && cluster.expansionZoom <= MAX_ZOOM;
        return buildClusterMarker(cluster, { onPress: canExpand ? expandCluster : selectPins });
    };

    const handleCameraChange = (camera) => {
        recordCamera(camera);
        onViewportChange?.({ ...camera, ...size });
    };

    const handleRecenter = () => {
        resetCamera();
        onRecenter?.();
    };

    const handleZoom = (step) => moveCamera({ center: viewport.center, zoom: clampZoom(viewport.zoom + step) });

    const markers = clusters.map(buildMarker);
    const lonePins = clusters.filter((cluster) => cluster.pins.length === 1).map((cluster) => cluster.pins[0]);
    const layers = buildLayers({ viewport, center, radiusKm, towns, lonePins, hasBasemap, isInteractive }, colors);
    const reservedBounds = [getLegendBounds(size), ...(isInteractive ? [getControlBounds(size)] : [])];
    const labels = layOutLabels(viewport, {
        labels: layers.labels,
        markers: [...markers, ...layers.obstacles],
        reservedBounds,
    });

    return (
        <>
            <Canvas
                // Google Maps reads its colour scheme only when the view is created.
                key={isDark}
                label={label}
                tileUrl={tileUrl}
                viewport={viewport}
                targetCamera={targetCamera}
                circles={layers.circles}
                markers={[...labels, ...markers]}
                isInteractive={isInteractive}
                zoomsOnScroll={zoomsOnScroll}
                onPress={onPress}
                onCameraChange={handleCameraChange}
            />
            {attribution === null ? null : <MapLegend viewport={viewport} attribution={attribution} />}
            {isInteractive ? <MapControls onZoom={handleZoom} onRecenter={handleRecenter} /> : null}
        </>
    );
};
