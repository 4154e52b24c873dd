import { View } from 'react-native';
import { getTint } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { describeThreshold } from '../../utils/proposals/labels';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Row } from '../common/Row';

/** How close the best option, with `yesCount` votes, is to `threshold`. */
export const ThresholdProgress = ({ threshold, yesCount }) => {
    const styles = useStyles();
    const missingCount = threshold.yesCount - yesCount;
    const percentage = Math.min(100, (100 * yesCount) / threshold.yesCount);
    return (
        <Column gap={4} style={styles.progress}>
            <AppText variant="small" isBold>
                {describeThreshold(threshold)}
            </AppText>
            <Row>
                <View style={styles.track}>
                    <View style={[styles.fill, { width: `${percentage}%` }]} />
                </View>
                <AppText variant="caption" color="brandText" isBold>
                    {missingCount > 0 ? `${missingCount} more needed` : 'Needs an organiser to pick'}
                </AppText>
            </Row>
        </Column>
    );
};

const useStyles = createThemedStyles((colors) => ({
    progress: { marginBottom: 4 },
    track: { flex: 1, borderRadius: 4, backgroundColor: getTint(colors.brand) },
    fill: { height: 8, borderRadius: 4, backgroundColor: colors.brand },
}));
