import { View } from 'react-native';
import { createThemedStyles } from '../../../contexts/ThemeContext';

/** A bar inside the member's own bubble. `fraction` is from 0 to 1. */
export const UploadProgress = ({ fraction = 0 }) => {
    const styles = useStyles();
    const percent = Math.round(fraction * 100);
    return (
        <View accessible role="progressbar" aria-label="Upload" aria-valuenow={percent} style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    track: { height: 4, marginVertical: 2, borderRadius: 2, backgroundColor: colors.onGradientTint },
    bar: { height: 4, borderRadius: 2, backgroundColor: colors.onGradient },
}));
