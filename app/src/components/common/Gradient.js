import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../contexts/ThemeContext';

/** The brand gradient. Content on it uses the `onGradient` colour. */
export const Gradient = (props) => <LinearGradient colors={useTheme().colors.actionGradient} {...props} />;
