import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { Chip } from '../common/Chip';

/** One choice from a single scrolling line of chips. It spans the gutters of its parent. */
export const ChipScroller = ({ label, options, value, onChange }) => (
    <ScrollView
        role="radiogroup"
        aria-label={label}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
    >
        {options.map((option) => (
            <Chip
                key={String(option.value)}
                role="radio"
                label={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
            />
        ))}
    </ScrollView>
);

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, marginHorizontal: -GUTTER },
    chips: { gap: 8, paddingHorizontal: GUTTER },
});
