import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { SOLID_HUES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Avatar } from '../common/Avatar';
import { HobbyIcon } from '../common/HobbyIcon';
import { Icon } from '../common/Icon';

const WIDTH = 44;
const HEIGHT = 52;
const TIP_Y = 48;
const SELECTED_SCALE = 1.25;

const OUTLINES = {
    round: 'M22 48C19 42 5 35 5 22a17 17 0 0 1 34 0c0 13-14 20-17 26Z',
    square: 'M22 48l-7-9a10 10 0 0 1-10-10V15A10 10 0 0 1 15 5h14a10 10 0 0 1 10 10v14a10 10 0 0 1-10 10Z',
};

export function getPinBox(isSelected) {
    const scale = isSelected ? SELECTED_SCALE : 1;
    return { width: WIDTH * scale, height: HEIGHT * scale, anchorY: TIP_Y / HEIGHT };
}

export const getPinColor = (pin, colors, hues = SOLID_HUES) =>
    pin.hobbyName ? hues[describeHobby(pin.hobbyName).category] : colors.brand;

function renderSymbol(pin, width) {
    if (pin.person) {
        return <Avatar person={pin.person} size={width * 0.66} />;
    }
    if (pin.hobbyName) {
        return <HobbyIcon hobbyName={pin.hobbyName} size={width * 0.45} color="onGradient" />;
    }
    return <Icon name="ellipse" size={width * 0.3} color="onGradient" />;
}

export const MapPin = ({ pin, isSelected }) => {
    const { colors } = useTheme();
    const { width, height } = getPinBox(isSelected);
    return (
        <View aria-hidden style={{ width, height }}>
            <Svg width={width} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
                <Ellipse cx={WIDTH / 2} cy={TIP_Y + 0.5} rx={8} ry={3} fill={colors.scrim} opacity={0.4} />
                <Path
                    d={OUTLINES[pin.shape ?? 'round']}
                    fill={getPinColor(pin, colors)}
                    stroke={colors.onGradient}
                    strokeWidth={2}
                    strokeLinejoin="round"
                />
            </Svg>
            <View style={[styles.symbol, { width, height: width }]}>{renderSymbol(pin, width)}</View>
        </View>
    );
};

const styles = StyleSheet.create({
    symbol: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
