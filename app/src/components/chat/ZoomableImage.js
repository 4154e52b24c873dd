import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RemoteImage } from '../common/RemoteImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** An image at an API `path` that fills its parent. Pinch or double-tap zooms it, and dragging moves it. */
export const ZoomableImage = ({ path, label }) => {
    const { width, height } = useWindowDimensions();
    const scale = useSharedValue(1);
    const offset = useSharedValue({ x: 0, y: 0 });

    const clampOffset = ({ x, y }) => {
        'worklet';
        const overflow = (scale.get() - 1) / 2;
        return { x: clamp(x, -width * overflow, width * overflow), y: clamp(y, -height * overflow, height * overflow) };
    };

    const gesture = Gesture.Simultaneous(
        Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
        Gesture.Pan().onChange(({ changeX, changeY }) =>
            offset.set(clampOffset({ x: offset.get().x + changeX, y: offset.get().y + changeY })),
        ),
        Gesture.Tap()
            .numberOfTaps(2)
            .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
    );

    const zoomStyle = useAnimatedStyle(() => {
        const { x, y } = clampOffset(offset.get());
        return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
    });

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.viewport}>
                <Animated.View style={[styles.filling, zoomStyle]}>
                    <RemoteImage path={path} label={label} contentFit="contain" style={styles.filling} />
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    filling: { flex: 1 },
});
