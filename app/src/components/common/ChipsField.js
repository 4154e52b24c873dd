import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import { Row } from './Row';

/**
 * `options` are `{ value, label, icon, hobbyName }`. With `isMultiple`, `value` is an array.
 * With `isScrollable`, any number of options takes one line.
 */
export const ChipsField = ({
    label,
    options,
    value,
    onChange,
    isMultiple = false,
    isScrollable = false,
    error,
    hint,
}) => {
    const isSelected = (optionValue) => (isMultiple ? value.includes(optionValue) : value === optionValue);

    const toggleValue = (optionValue) =>
        isSelected(optionValue) ? value.filter((other) => other !== optionValue) : [...value, optionValue];

    const chips = (
        <Row wraps={!isScrollable} role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
            {options.map(({ value: optionValue, ...chipProps }) => (
                <Chip
                    key={String(optionValue)}
                    role={isMultiple ? 'checkbox' : 'radio'}
                    isSelected={isSelected(optionValue)}
                    onPress={() => onChange(isMultiple ? toggleValue(optionValue) : optionValue)}
                    {...chipProps}
                />
            ))}
        </Row>
    );

    return (
        <FieldFrame label={label} error={error} hint={hint}>
            {isScrollable ? (
                <ScrollView
                    horizontal
                    keyboardShouldPersistTaps="handled"
                    style={styles.scrollView}
                    contentContainerStyle={styles.scrollContent}
                >
                    {chips}
                </ScrollView>
            ) : (
                chips
            )}
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    scrollView: { marginHorizontal: -GUTTER },
    scrollContent: { paddingHorizontal: GUTTER },
});
