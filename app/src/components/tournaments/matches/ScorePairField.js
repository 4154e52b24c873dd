import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../../constants/theme';
import { createThemedStyles, useTheme } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Row';

const MAX_DIGIT_COUNT = 4;

/** One score field under each side of the scoreboard. `value` is a pair of texts. */
export const ScorePairField = ({ label, sides, value, onChange }) => {
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    const [focusedIndex, setFocusedIndex] = useState(null);

    const renderInput = (sideIndex) => (
        <View style={styles.side}>
            <TextInput
                aria-label={`${label}: ${sides[sideIndex].label}`}
                value={value[sideIndex]}
                onChangeText={(text) => {
                    if (/^\d*$/.test(text)) {
                        onChange(value.map((score, index) => (index === sideIndex ? text : score)));
                    }
                }}
                onFocus={() => setFocusedIndex(sideIndex)}
                onBlur={() => setFocusedIndex((index) => (index === sideIndex ? null : index))}
                placeholder="–"
                placeholderTextColor={colors.quiet}
                inputMode="numeric"
                maxLength={MAX_DIGIT_COUNT}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                selectTextOnFocus
                cursorColor={colors.brand}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                style={[styles.input, focusedIndex === sideIndex && styles.focusedInput]}
            />
        </View>
    );

    return (
        <Row gap={4}>
            {renderInput(0)}
            <AppText variant="caption" color="quiet" isBold isCentered style={styles.label}>
                {label}
            </AppText>
            {renderInput(1)}
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    side: { flex: 1, alignItems: 'center' },
    label: { minWidth: 64 },
    input: {
        width: 80,
        height: 56,
        borderWidth: 2,
        borderRadius: 12,
        borderColor: colors.outline,
        backgroundColor: colors.field,
        color: colors.text,
        fontSize: 24,
        fontWeight: '700',
        textAlign: 'center',
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    focusedInput: { borderColor: colors.brand },
}));
