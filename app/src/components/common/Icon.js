import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../contexts/ThemeContext';

/** A decorative Ionicons glyph. `color` is a theme colour's name or a value taken from the theme. */
export const Icon = ({ name, size = 20, color = 'text', style }) => {
    const { colors } = useTheme();
    return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
};
