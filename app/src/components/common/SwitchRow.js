import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { SettingsRow } from './SettingsRow';

/** A SettingsRow that is one switch as a whole. The track is drawn, since a nested Switch would be a second control. */
export const SwitchRow = ({ icon, title, description, value, onChange, disabled }) => {
    const styles = useStyles();
    return (
        <SettingsRow
            role="switch"
            aria-checked={Boolean(value)}
            icon={icon}
            title={title}
            description={description}
            disabled={disabled}
            onPress={() => onChange(!value)}
            trailing={
                <View style={[styles.track, value && styles.activeTrack]}>
                    <View style={styles.thumb} />
                </View>
            }
        />
    );
};

const useStyles = createThemedStyles((colors) => ({
    track: { width: 48, padding: 3, borderRadius: 14, alignItems: 'flex-start', backgroundColor: colors.inactiveTrack },
    activeTrack: { alignItems: 'flex-end', backgroundColor: colors.brand },
    thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onGradient },
}));
