import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Like the native view, it becomes ready after mounting and reports each region that it moves to. */
const MapView = ({ ref, onMapReady, ...props }) => {
    useImperativeHandle(ref, () => ({ animateToRegion: (region) => props.onRegionChangeComplete(region) }));
    const reportReady = useEffectEvent(() => onMapReady());
    useEffect(() => {
        reportReady();
    }, []);
    return <View testID="native-map" {...props} />;
};

export default MapView;

export const Marker = (props) => <View {...props} />;

export const Circle = (props) => <View testID="native-circle" {...props} />;
