import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { StyleSheet } from 'react-native';
import { getTint, MAX_CONTROL_FONT_SCALE, SOLID_HUES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { HobbyIcon } from '../common/HobbyIcon';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const HobbyTile = ({ hobbyName, isSelected, onPress }) => {
    const { colors } = useTheme();
    const { category } = describeHobby(hobbyName);
    const color = isSelected ? colors.onGradient : colors.hues[category];
    const backgroundColor = isSelected ? SOLID_HUES[category] : getTint(color);
    return (
        <Touchable
            role="checkbox"
            aria-label={hobbyName}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.tile, { backgroundColor }]}
        >
            <HobbyIcon hobbyName={hobbyName} size={30} color={color} />
            <AppText
                variant="caption"
                color={color}
                isBold
                isCentered
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.name}
            >
                {hobbyName}
            </AppText>
            {isSelected ? <Icon name="checkmark-circle" size={18} color={color} style={styles.checkmark} /> : null}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        minHeight: 80,
        padding: 4,
        borderRadius: 16,
    },
    name: { alignSelf: 'stretch' },
    checkmark: { position: 'absolute', top: 6, right: 6 },
});
