import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { LIGHT_COLORS } from '../../constants/theme';

const SIZE = 208;
const QUIET_ZONE_MODULE_COUNT = 4;

const buildModulePath = (rows) =>
    rows.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');

/** Dark on light in both themes, because many scanners cannot read an inverted code. */
export const QrCode = ({ text, label }) => {
    const { size: moduleCount, data } = useMemo(
        () => encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT }),
        [text],
    );
    return (
        <View accessible role="img" aria-label={label}>
            <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
                <Rect width={moduleCount} height={moduleCount} rx={2} fill={LIGHT_COLORS.card} />
                <Path d={buildModulePath(data)} fill={LIGHT_COLORS.text} />
            </Svg>
        </View>
    );
};
