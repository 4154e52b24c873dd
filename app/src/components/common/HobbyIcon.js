import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';

/** A hobby's decorative glyph, in its family's hue unless `color` is given. */
export const HobbyIcon = ({ hobbyName, size = 16, color, style }) => {
    const { colors } = useTheme();
    const { HobbyFont } = usePlatform();
    const { icon, category } = describeHobby(hobbyName);
    const iconColor = colors[color] ?? color ?? colors.hues[category];
    return <HobbyFont aria-hidden name={icon} size={size} color={iconColor} style={style} />;
};
