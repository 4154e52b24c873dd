import { View } from 'react-native';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Row';

export const SetupProgress = ({ stepIndex, stepCount }) => {
    const styles = useStyles();
    return (
        <Row gap={4}>
            {Array.from({ length: stepCount }, (_, index) => (
                <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
            ))}
            <AppText variant="caption" color="quiet" style={styles.label}>
                Step {stepIndex + 1} of {stepCount}
            </AppText>
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.outline },
    reachedSegment: { backgroundColor: colors.brand },
    label: { marginLeft: 8 },
}));
