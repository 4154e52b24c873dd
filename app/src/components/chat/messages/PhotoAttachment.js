import { useNavigation } from '@react-navigation/native';
import { clamp } from '@sevenish/core/common/numbers';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { RemoteImage } from '../../common/RemoteImage';
import { Touchable } from '../../common/Touchable';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

/** A photo in a bubble. `file` has a `url` once it is sent, and a local `uri` before. */
export const PhotoAttachment = ({ file, onOpenMenu }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const aspectRatio = clamp(file.width / file.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
    return (
        <Touchable
            aria-label="Open photo"
            onPress={file.url ? () => navigation.navigate('Photo', { fileId: file.id }) : onOpenMenu}
            onLongPress={onOpenMenu}
            style={[styles.frame, { aspectRatio }]}
        >
            {file.url ? (
                <RemoteImage path={file.url} style={StyleSheet.absoluteFill} />
            ) : (
                <Image source={file.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            )}
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    frame: {
        width: 240,
        maxWidth: '100%',
        marginTop: 4,
        borderRadius: 12,
        overflow: 'hidden',
        backgroundColor: colors.outline,
    },
}));
