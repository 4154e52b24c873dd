import { View } from 'react-native';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';

export const StepIndicator = ({ labels, currentIndex }) => {
    const styles = useStyles();
    return (
        <Row
            accessible
            role="img"
            aria-label={`Step ${currentIndex + 1} of ${labels.length}: ${labels[currentIndex]}`}
            gap={4}
        >
            {labels.map((label, index) => (
                <Column key={label} gap={6} style={styles.step}>
                    <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
                    <AppText
                        variant="caption"
                        color={index === currentIndex ? 'brandText' : 'quiet'}
                        isBold={index === currentIndex}
                        isCentered
                        numberOfLines={1}
                        maxFontSizeMultiplier={1}
                    >
                        {label}
                    </AppText>
                </Column>
            ))}
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    step: { flexGrow: 1, flexShrink: 1 },
    bar: { height: 6, borderRadius: 3, backgroundColor: colors.outline },
    reachedBar: { backgroundColor: colors.brand },
}));
