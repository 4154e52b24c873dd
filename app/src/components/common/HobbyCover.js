import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { SOLID_HUES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { HobbyIcon } from './HobbyIcon';
import { RemoteImage } from './RemoteImage';

/** A picture drawn from a hobby's hue and icon, under the photo at `photoUrl` if there is one. */
export const HobbyCover = ({ hobbyName, photoUrl, height = 160, style }) => {
    const { colors } = useTheme();
    const backgroundColor = SOLID_HUES[describeHobby(hobbyName).category];
    return (
        <View aria-hidden style={[styles.cover, { height, backgroundColor }, style]}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 400 160"
                preserveAspectRatio="xMidYMid slice"
                style={StyleSheet.absoluteFill}
            >
                <G fill={colors.onGradient}>
                    <Circle cx={200} cy={80} r={60} opacity={0.16} />
                    <Circle cx={10} cy={10} r={110} opacity={0.1} />
                    <Circle cx={400} cy={170} r={120} opacity={0.1} />
                    <Circle cx={305} cy={40} r={6} opacity={0.45} />
                    <Circle cx={48} cy={124} r={8} opacity={0.35} />
                </G>
                <G fill="none" stroke={colors.onGradient} strokeWidth={1.5}>
                    <Circle cx={200} cy={80} r={112} opacity={0.25} />
                    <Circle cx={200} cy={80} r={158} opacity={0.15} />
                </G>
            </Svg>
            <HobbyIcon hobbyName={hobbyName} size={height * 0.45} color="onGradient" />
            {photoUrl ? <RemoteImage path={photoUrl} style={StyleSheet.absoluteFill} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
