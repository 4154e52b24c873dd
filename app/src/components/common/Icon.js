import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';

/** A decorative Ionicons glyph. `color` is a theme colour's name or a value taken from the theme. */
export const Icon = ({ name, size = 20, color = 'text', style }) => {
    const { colors } = useTheme();
    const { IconFont } = usePlatform();
    return <IconFont aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
};
