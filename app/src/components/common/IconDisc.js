import { StyleSheet, View } from 'react-native';
import { getTint } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';

export const IconDisc = ({ icon, size = 40, color = 'brand' }) => {
    const { colors } = useTheme();
    const backgroundColor = getTint(colors[color] ?? color);
    return (
        <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
            <Icon name={icon} size={size / 2} color={color} />
        </View>
    );
};

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center' },
});
