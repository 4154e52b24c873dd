import { getKmPerPixel, projectPoint, unprojectPosition } from '@sevenish/core/map/viewport';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { Touchable } from '../common/Touchable';

const NO_TRANSLATION = { translationX: 0, translationY: 0 };
// Below Android's touch slop of 8, so that the map takes a drag before a surrounding ScrollView does.
const MIN_PAN_DISTANCE = 6;

const getTranslatedCenter = (viewport, { translationX, translationY }) =>
    unprojectPosition(viewport, { x: viewport.width / 2 - translationX, y: viewport.height / 2 - translationY });

function renderCircle(viewport, { key, center, radiusKm, fillColor, strokeColor, strokeWidth }) {
    const { x, y } = projectPoint(viewport, center);
    const radius = radiusKm / getKmPerPixel({ center, zoom: viewport.zoom });
    return (
        <Circle key={key} cx={x} cy={y} r={radius} fill={fillColor} stroke={strokeColor} strokeWidth={strokeWidth} />
    );
}

function renderMarker(viewport, { key, point, width, height, anchorY, zIndex, content, label, onPress }) {
    const { x, y } = projectPoint(viewport, point);
    const position = { position: 'absolute', left: x - width / 2, top: y - height * anchorY, zIndex };
    return onPress ? (
        <Touchable key={key} aria-label={label} onPress={onPress} style={position}>
            {content}
        </Touchable>
    ) : (
        <View key={key} style={[position, styles.decoration]}>
            {content}
        </View>
    );
}

/** A canvas that needs no map library, for when the platform's own is unavailable. */
const SchematicCanvas = ({ viewport, targetCamera, circles, markers, isInteractive, onPress, onCameraChange }) => {
    const [translation, setTranslation] = useState(NO_TRANSLATION);
    const draggedViewport = { ...viewport, center: getTranslatedCenter(viewport, translation) };

    // This canvas does not animate, so it reaches `targetCamera` at once.
    const reportCamera = useEffectEvent((camera) => onCameraChange(camera));
    useEffect(() => {
        reportCamera(targetCamera);
    }, [targetCamera]);

    const panGesture = Gesture.Pan()
        .enabled(isInteractive)
        .runOnJS(true)
        .minDistance(MIN_PAN_DISTANCE)
        .onUpdate(({ translationX, translationY }) => setTranslation({ translationX, translationY }))
        .onEnd((event) => {
            setTranslation(NO_TRANSLATION);
            onCameraChange({ center: getTranslatedCenter(viewport, event), zoom: viewport.zoom });
        });
    const tapGesture = Gesture.Tap()
        .withTestId('map-tap')
        .enabled(isInteractive)
        .runOnJS(true)
        .onStart((event) => onPress?.(unprojectPosition(viewport, event)));

    return (
        <View style={styles.canvas}>
            <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
                <View aria-hidden collapsable={false}>
                    <Svg width={viewport.width} height={viewport.height}>
                        {circles.map((circle) => renderCircle(draggedViewport, circle))}
                    </Svg>
                </View>
            </GestureDetector>
            {markers.map((marker) => renderMarker(draggedViewport, marker))}
        </View>
    );
};

export const SCHEMATIC_PROVIDER = { Canvas: SchematicCanvas, hasBasemap: false, attribution: '© GeoNames' };

const styles = StyleSheet.create({
    // The zIndex creates a stacking context, which keeps the markers below the map's controls.
    canvas: { position: 'absolute', inset: 0, zIndex: 0 },
    decoration: { pointerEvents: 'none' },
});
