import { View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { IconButton } from '../common/IconButton';

const MARGIN = 12;

export const getControlBounds = ({ width }) => ({
    left: width - MARGIN - MIN_TOUCH_SIZE,
    right: width,
    top: 0,
    bottom: MARGIN + 3 * MIN_TOUCH_SIZE,
});

export const MapControls = ({ onZoom, onRecenter }) => (
    <View style={useStyles().controls}>
        <IconButton icon="add" label="Zoom in" color="text" onPress={() => onZoom(1)} />
        <IconButton icon="remove" label="Zoom out" color="text" onPress={() => onZoom(-1)} />
        <IconButton icon="locate" label="Recentre the map" onPress={onRecenter} />
    </View>
);

const useStyles = createThemedStyles((colors) => ({
    controls: {
        position: 'absolute',
        top: MARGIN,
        right: MARGIN,
        borderRadius: 12,
        backgroundColor: colors.card,
        boxShadow: colors.shadow,
    },
}));
