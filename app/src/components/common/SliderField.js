import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** The step buttons give exact values, which a thumb on a long range cannot, and serve keyboards. */
export const SliderField = ({ label, value, onChange, min, max, step = 1, formatValue = String, error, hint }) => {
    const { colors } = useTheme();
    return (
        <FieldFrame label={label} valueLabel={formatValue(value)} error={error} hint={hint}>
            <Row>
                <IconButton
                    icon="remove"
                    variant="tinted"
                    label={`Decrease ${label}`}
                    disabled={value <= min}
                    onPress={() => onChange(Math.max(min, value - step))}
                />
                <Slider
                    aria-label={label}
                    aria-valuemin={min}
                    aria-valuemax={max}
                    aria-valuenow={value}
                    value={value}
                    onValueChange={onChange}
                    minimumValue={min}
                    maximumValue={max}
                    step={step}
                    minimumTrackTintColor={colors.brand}
                    maximumTrackTintColor={colors.outline}
                    thumbTintColor={colors.brand}
                    style={styles.slider}
                />
                <IconButton
                    icon="add"
                    variant="tinted"
                    label={`Increase ${label}`}
                    disabled={value >= max}
                    onPress={() => onChange(Math.min(max, value + step))}
                />
            </Row>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
