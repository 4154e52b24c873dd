import createIconSet from '@expo/vector-icons/createIconSet';
import { describeHobby } from '@sevenish/core/hobbies/catalog';
import glyphMap from '../../assets/icons/hobbyIcons.json';
import font from '../../assets/icons/hobbyIcons.ttf';
import { useTheme } from '../../contexts/ThemeContext';

const HobbyFont = createIconSet(glyphMap, 'hobby-icons', font);

export const loadHobbyFont = () => HobbyFont.loadFont();

/** A hobby's decorative glyph, in its family's hue unless `color` is given. */
export const HobbyIcon = ({ hobbyName, size = 16, color, style }) => {
    const { colors } = useTheme();
    const { icon, category } = describeHobby(hobbyName);
    const iconColor = colors[color] ?? color ?? colors.hues[category];
    return <HobbyFont aria-hidden name={icon} size={size} color={iconColor} style={style} />;
};
