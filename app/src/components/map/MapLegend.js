import { getRoundLengthKm } from '@sevenish/core/map/scale';
import { getKmPerPixel } from '@sevenish/core/map/viewport';
import { formatLength } from '@sevenish/core/places/describePoint';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

const HEIGHT = 28;
const MAX_SCALE_WIDTH = 72;

export const getLegendBounds = ({ width, height }) => ({ left: 0, right: width, top: height - HEIGHT, bottom: height });

/** The scale bar and the data `attribution`, along the bottom edge of the map. */
export const MapLegend = ({ viewport, attribution }) => {
    const styles = useStyles();
    const lengthKm = getRoundLengthKm(viewport, MAX_SCALE_WIDTH);
    return (
        <Row style={styles.legend}>
            <Row aria-hidden gap={6} style={styles.item}>
                <View style={[styles.scaleBar, { width: lengthKm / getKmPerPixel(viewport) }]} />
                <AppText allowFontScaling={false} isBold style={styles.text}>
                    {formatLength(lengthKm)}
                </AppText>
            </Row>
            <AppText allowFontScaling={false} style={[styles.item, styles.text, styles.attribution]}>
                {attribution}
            </AppText>
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    legend: {
        position: 'absolute',
        left: 6,
        right: 6,
        bottom: 0,
        minHeight: HEIGHT,
        justifyContent: 'space-between',
        pointerEvents: 'none',
    },
    item: { paddingHorizontal: 6, borderRadius: 8, backgroundColor: colors.map.legend },
    text: { fontSize: 10, lineHeight: 16, color: colors.map.label },
    attribution: { flexShrink: 1 },
    scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.map.label },
}));
