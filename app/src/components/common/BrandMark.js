import Svg, { Path } from 'react-native-svg';
import mark from '../../constants/brandMark.json';
import { useTheme } from '../../contexts/ThemeContext';

/** The Sevenish mark for use on the brand gradient: a speech bubble holding a 7 with a tilde for its bar. */
export const BrandMark = ({ size = 88 }) => {
    const { colors } = useTheme();
    return (
        <Svg aria-hidden width={size} height={size} viewBox={mark.viewBox}>
            <Path d={mark.bubblePath} fill={colors.onGradient} />
            <Path
                d={mark.sevenPath}
                fill="none"
                stroke={colors.actionGradient[0]}
                strokeWidth={mark.sevenStrokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
};
