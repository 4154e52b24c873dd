import { toCamera, toRegion } from '@sevenish/core/map/viewport';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Circle } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../../contexts/ThemeContext';
import { toCoordinate, toPoint } from './coordinates';
import { NativeMarker } from './NativeMarker';

const CAMERA_ANIMATION_MS = 300;

export const NativeCanvas = ({ viewport, targetCamera, circles, markers, isInteractive, onPress, onCameraChange }) => {
    const { isDark } = useTheme();
    const isMotionReduced = useReducedMotion();
    const mapRef = useRef(null);
    const [initialRegion] = useState(() => toRegion(viewport));
    const [isReady, setIsReady] = useState(false);

    const animateCamera = useEffectEvent((camera) => {
        const durationMs = isInteractive && !isMotionReduced ? CAMERA_ANIMATION_MS : 0;
        mapRef.current.animateToRegion(toRegion({ ...viewport, ...camera }), durationMs);
    });

    useEffect(() => {
        if (isReady) {
            animateCamera(targetCamera);
        }
    }, [isReady, targetCamera]);

    const handlePress = ({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
            onPress?.(toPoint(nativeEvent.coordinate));
        }
    };

    return (
        <NativeMapView
            ref={mapRef}
            initialRegion={initialRegion}
            userInterfaceStyle={isDark ? 'dark' : 'light'}
            liteMode={!isInteractive}
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
            // Clustering and label layout assume a flat map with north at the top.
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onMapReady={() => setIsReady(true)}
            onPress={handlePress}
            // Google Maps reports a tap on a park or a cafe only through this event.
            onPoiClick={handlePress}
            onRegionChangeComplete={(region) => onCameraChange(toCamera(region, viewport.width))}
            style={StyleSheet.absoluteFill}
        >
            {circles.map(({ key, center, radiusKm, ...appearance }) => (
                <Circle key={key} center={toCoordinate(center)} radius={radiusKm * 1000} {...appearance} />
            ))}
            {markers.map((marker) => (
                <NativeMarker key={marker.key} marker={marker} />
            ))}
        </NativeMapView>
    );
};
