import { LEVEL_LABELS, LEVELS } from '@sevenish/core/hobbies/schemas';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { FieldFrame } from '../common/FieldFrame';
import { HobbyIcon } from '../common/HobbyIcon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

/** Sets the optional level of each `{ name, level }` in `value`. Tapping the chosen level clears it. */
export const HobbyLevelsField = ({ label, value, onChange, error }) => {
    const styles = useStyles();
    const setLevel = (hobby, level) => onChange(value.map((other) => (other === hobby ? { ...hobby, level } : other)));

    const renderLevel = (hobby, level) => {
        const isSelected = hobby.level === level;
        return (
            <Touchable
                key={level}
                role="radio"
                aria-checked={isSelected}
                onPress={() => setLevel(hobby, isSelected ? null : level)}
                style={[styles.segment, isSelected && styles.selectedSegment]}
            >
                <AppText variant="caption" color={isSelected ? 'onBrand' : 'text'} isBold>
                    {LEVEL_LABELS[level]}
                </AppText>
            </Touchable>
        );
    };

    return (
        <FieldFrame label={label} error={error}>
            <Column gap={12}>
                {value.map((hobby) => (
                    <Column key={hobby.name} gap={6}>
                        <Row>
                            <HobbyIcon hobbyName={hobby.name} size={20} />
                            <AppText numberOfLines={1} style={styles.name}>
                                {hobby.name}
                            </AppText>
                        </Row>
                        <Row role="radiogroup" aria-label={`${hobby.name} level`} gap={0} wraps style={styles.segments}>
                            {LEVELS.map((level) => renderLevel(hobby, level))}
                        </Row>
                    </Column>
                ))}
            </Column>
        </FieldFrame>
    );
};

const useStyles = createThemedStyles((colors) => ({
    name: { flex: 1 },
    segments: { borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: colors.field },
    segment: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 4,
        borderRadius: MIN_TOUCH_SIZE / 2,
    },
    selectedSegment: { backgroundColor: colors.brandText },
}));
